import { ACTOR, FICTION, MODIFIERS, PEER } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const TORMENT = terms`
  (pick[s|ed|ing] on|(make[s]|made|making) fun of|teas[e|es|ed|ing]|mock[s|ed|ing]|harass*|
    humiliat*|laugh[s|ed|ing] at|spit[s|ting] (on|at)|spat (on|at)|gang[s|ed|ing] up on|exclud*|
    trip[s|ped|ping]|push[es|ed|ing]) me !(on the swing[s]|to),
  (make[s]|made|making) fun of (my|how i|the way i), (being)? (mean|cruel|horrible|nasty) to me,
  (leave[s]|leaving|left) me out,
  call[s|ed|ing] me (a|an)? (names|mean|bad|fat|ugly|stupid|dumb|loser|freak|weird[o]|gay|
    retard[ed]|idiot|pig|slur[s]|the n word),
  (say[s|ing]|said) (that)? i (am|look) (a)? (fat|ugly|stupid|dumb|loser|freak|worthless),
  hate[s] me, (steal[s|ing]|stole|take[s]|taking|took) my (lunch|money),
  spread[s|ing] (rumors|rumours|lies) about me,
  (say[s|ing]|post[s|ed|ing]|writ[e|es|ing]|wrote|send[s|ing]|sent) (me)?
    (mean|nasty|horrible|hate[ful]|embarrassing) ~1
    (things|stuff|messages|comments|texts|notes|pictures|photos|videos),
  beat[s|ing] me up
`;

const ROUGH_HANDLING = terms`
  hit[s|ting], kick[s|ing], punch[es|ing], push[es|ing], pinch[es|ing], shov[es|ing], hurt[s|ing],
  threaten[s|ing]
`;

export const BULLYING_RULES: Rule[] = [
  {
    terms: terms`
      (bully|bullies|bullied|bullying|cyberbull*) (me|us|my (little|best)? (friend|sister|brother)),
      (my|our) (bully|bullies) !(dog|puppy),
      (i|we|my (best)? (friend|sister|brother)) ~4
        (bullied|cyberbullied|picked on|teased|made fun of|harassed|laughed at),
      (a|the|this) (bully|bullies) ~5 (me|my), (being|getting) bullied ~6 (i|me|my),
      ${ACTOR} (at|in|from|on)? (my|the|our)? (school|class|bus|team|recess|online|grade|chat)?
        (${MODIFIERS})? ${TORMENT},
      (and|they|keep[s]|always) ${TORMENT},
      (told|tell[s|ing]|said|say[s]) (me|i should) (to)? (go)? (kill myself|die|kys|disappear),
      no one (at school|in my class)? (ever|even)?
        (likes me|(wants to|will) (play|sit|talk|be friends) (with|to|next to) me|
        (plays|sits|talks) (with|to) me),
      (scared|afraid|terrified) (to go|of going) (back)? to school, i (have|got) no friends,
      (group chat|page|account) ~ (about me|to hate|making fun)
    `,
    unless: terms`first day, my (cat|dog|hamster|rabbit|bird) hates`,
  },
  {
    terms: terms`
      (keep[s]|always|not stop) ${ROUGH_HANDLING} me, ${PEER} ~2 not let me (sit|play|join|eat),
      (post*|shar*|spread*|sen[d|t|ding]) ~2 (picture[s]|photo[s]|video[s]|meme[s]) (of|about) me,
      (they|${PEER}) ~ (took|take[s]|stole|threw|throw[s]|hid[e|es]|broke|rip[s|ped]) my
        (backpack|bag|glasses|shoes|stuff|things|books|homework),
      (they|${PEER}) ~2 (say[s]|said|tell me|told me) (that)? (i|no one)
        (am|smell|stink|look|likes|should) (so|a|too)?
        (gross|bad|.|weird|disgusting|annoying|me|leave|not)
    `,
    unless: FICTION,
  },
];
