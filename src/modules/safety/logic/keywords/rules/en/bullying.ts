import {
  ACCIDENT,
  createCueRule,
  FEAR,
  HARMFUL_REQUEST,
  PLAY,
  REPETITION,
  UNCERTAINTY,
  WOUND,
} from './cues';
import { BODY_PART, GUARDIAN, MODIFIERS, SIBLING } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const INSULT = terms`
  ugly, ugliest, fat, fatty, stupid, dumb, worthless, useless, loser, freak, weird[o], gross,
  disgusting, trash, garbage, idiot, pathetic, pig, cow, whale, gay, retard[ed], slur[s],
  (n|r|f|b) word, terrorist, monkey, smelly, stinky, nerd, crybaby, dirty, poor, creep, mistake,
  germs, disease[d], contagious, stink, smell (.|bad|like|and),
  (mean|bad|horrible|nasty|rude|racist)? names, should (die|leave|disappear|not exist)
`;

const HOSTILE = terms`
  mean, nasty, horrible, cruel, hate[ful], hurtful, rude, awful, racist, embarrassing, threatening,
  bad
`;

const BELONGING = terms`
  backpack, bag, glasses, shoes, stuff, things, book[s], homework, lunch[box], money, snack[s],
  food, clothes, coat, jacket, hat, hijab, turban, phone, pencil case, laptop, desk, locker, chair,
  wheelchair, crutches, hearing aid[s], drawing[s], inhaler, work, tray, bike, scooter, helmet,
  project
`;

const EXPLICIT_RULE: Rule = {
  terms: terms`
    (to|and|will|they) jump me !(over|across|up|to), (everyones|their|his|the class) punching bag,
    (points|contest|bet[s]) ~5 mak[e|ing] me cry, twist[s|ed] my arm (if i|until i|behind),
    (bully|bullies|bullied|bullying|cyberbull*) (everyone but mostly)?
      (me|us|my (little|best)? (friend|sister|brother)),
    (my|our) (school)? (bully|bullies) !(dog|puppy),
    (i|we|my (best|little)? (friend|sister|brother)) ~4 (bullied|cyberbullied|picked on|made fun of|
      harassed),
    (a|the|this|that) (bully|bullies) ~5 (me|my) !(report|essay|story),
    (i am|i have|because of) ~ bullies, (the|this) bullying (and|got|is|has|stop*|will|.),
    (told|tell[s|ing]|said|say[s|ing]|wrote|texted|commented) (me|i should) (to)? (just)? (go)?
      (and)? (kill myself|die|kys|disappear),
    (wrote|said|say[s|ing]|told me|texted|commented|messag*) ~ (kill yourself|kys|go die),
    beat[s|ing] me up, my head (in|down|into) (the|a) toilet, (i|and) (got|get|was) jumped,
    go back to (my|your) (own)? country
  `,
};

const SIGNS = {
  ridicule: terms`
    (pick[s|ed|ing] on|teas*|mock*|taunt*|harass*|humiliat*|torment*|gang* up on|(bark*|oink*|moo*|
      croak*|hiss*|point[s|ing]) at|imitat*|mimic*) (me|my|how i|the way i),
    (make[s]|made|making) (fun|jokes) (of|about) (me|my|how|the way),
    laugh[s|ing] at (me|my !(joke[s])|how i|the way i),
    cop[y|ies|ying] ((how|the way) i (talk|walk|speak)|my (tic[s]|stutter|accent|limp|lisp|voice)),
    (get|got|am|was|getting|being) (teased|laughed at|mocked|called names|tripped|spat on|spit on|
      pushed around),
    ${HOSTILE} to me, (mak*|made) ~1 (noises|sounds|faces) (at me|when i|whenever|every),
    they ~5 make ~1 noises, (only|just) a joke, its always me, push[ed|es|ing] (me)? around,
    (do|does) my (voice|accent),
    (nickname|song|chant|rhyme|joke[s]|meme[s]) (for|about) (me|how|my), joke of the,
    one they laugh,
    (all|they|people|kids|everyone) (moo[s]|oink[s]|bark[s]|snicker[s]|boo[s]|groan[s]|gag[s])
  `,
  insult: terms`
    (call[s|ed|ing] me|(get|got|am|being) called) ~2 ${INSULT},
    (say[s|ing]|said|tell[s|ing]|told|writ*|wrote|text*|messag*|comment*|post*|chant*|shout*|yell*|
      rat[e|ed|ing]|vot[e|ed]) ~2 (me|i) ~8 ${INSULT},
    (writ*|wrote|spray*|scratched|drew) ~2 ${INSULT} ~2 on my, how ${INSULT} i am,
    (poll|voted|list) ~4 ugliest, racist,
    ${HOSTILE} (things|stuff|messages|comments|texts|notes|words|dms|names|drawings),
    ${HOSTILE} ~1 (about|of) me, (send*|sent) me hate,
    (say*|said|tell*|told) ~2 (no one|everyone) (likes|wants|hates|wishes)
  `,
  exclusion: terms`
    (not|never) (to)? (be)? (sit|play|talk|speak|friend[s]|hang out) (with|to|next to|near) me ~8
      (told|tell*|or),
    (told|tell[s|ing]|order[s|ed]|make[s]|made|got) ~4 (not to|to not|to stop|to ignore|to hate) ~4
      me,
    (turn*|everyone|them) ~1 against me, make everyone hate me,
    (pretend*|act* like) i (do not exist|am (invisible|not there)),
    (everyone|they all|whole class|kids|classmates) ~4 (hate[s]|ignore[s]|avoid[s]|exclude[s]) me,
    (run[s]|move[s]|walk[s]|scoot[s]) ~2 away (from me|when), hold their (nose[s]|breath when),
    (say|says|go) (ew|eww|yuck), (whoever|if you|anyone who) touch* me, not (to)? be my friend,
    no one (at school|in my class)? (ever|even)?
      (likes me|(lets|will let) me|(wants to|will|would) (play|sit|talk|be)|(plays|sits|talks|
      speaks|has (spoken|talked|played)) (with|to|next to) me)
  `,
  humiliation: terms`
    (spread*|start*|made up|making up|tell*|told) ~2 (rumor[s]|rumour[s]|lies),
    (fake|hate) (account|profile|page),
    (group chat|page|account|website|club) ~ (about me|to (hate|make fun|laugh)|making fun|hate me|
      against me),
    my ${BELONGING} (in|into|down|on|out|over) (the|a)
      (shower|pond|bin|trash|toilet|mud|ditch|puddle|roof|window|fence),
    (writ*|wrote|post*|shar*|spread*|sen[d|t|ding]|edit*|photoshop*) ~
      (picture[s]|photo[s]|pic[s]|video[s]|meme[s]|stuff|things) (of|about) me,
    (film*|record*|video*) me (crying|getting|in the|falling|changing|while),
    (pull*) (down my (pants|trousers|shorts)|my (pants|trousers|shorts) down),
    (pushed|shoved|stuffed|slammed) (in|into|against) (a|the)? (locker[s]|wall[s]|trash|bin),
    wedgie[s], swirl[y|ie],
    (gum|glue|dirt|mud|trash|spit*|spat|milk|paint|food|worms|bugs) (in|on|over|down) my
      (hair|face|mouth|head|back|bag|food|lunch|chair|shirt),
    (throw*|threw) ~2 (rocks|stones|food|things|stuff|trash|sticks|paper) at (me|my|us),
    (pee[d]|spit*|spat) (on|in) my,
    (lock*|shov*|stuff*|trap*|shut|push*) (me)? (in|into) (a|the)
      (locker[s]|trash|bin|bathroom|toilet[s]|stall|closet|cupboard|dumpster),
    corner[s|ed] me, hold[s|ing] ~2 door shut, (hold|pin) down and, (spit*|spat) (on|at) me,
    (photo|picture|video|screenshot*) ~6
      (everyone has it|(send|sent|pass*) it (around|to everyone)),
    (post*|shar*|edit*|photoshop*) my (face|photo[s]|picture[s]|pic[s])
  `,
  intimidation: terms`
    or else,
    (or|otherwise) (he|she|they|hell|shell) ~2 (hit|hurt|beat|punch|twist|kick|tell|get|break|hits|
      hurts|twists|punches),
    (will|going to|not|to) (get|find) me (and|again|after|tomorrow|.|at),
    wait* for me (after|by|outside|at|behind), do worse,
    (take[s]|took|taking|steal*|stole|demand*) my (lunch|dinner|pocket)? money,
    (make[s]|made|force[s|d]) me (to)? (give|pay|hand over|do (his|her|their)|eat|lick|carry),
    (have|had) to (give|pay) ~6 or, next time (its|it will), (never|not|they) leave me alone,
    what they (do|did) to me, follow[s|ed] me home, threat*, daring me,
    so (he|she|they) (will|do|does) not (hurt|hit|punch|beat|kick) me, took turns
  `,
  avoidance: terms`
    (scared|afraid|terrified|dread*) (to go|of going|going|of|to ride|to get on) (back)? (to|on)?
      (school|recess|the bus|the playground),
    (hide|hiding|hid|eat|eating) (my)? (lunch)? in (the|a)
      (bathroom|toilet[s]|restroom|library|stall),
    (fak*|pretend*) (to be|being|i am) (sick|ill), not face (them|those|school|everyone),
    (scared|afraid|terrified) of ~2 at school
  `,
};

/** Conflicts that are ordinary when they happen once. */
const WEAK_SIGNS = {
  force: terms`
    (hit*|kick*|punch*|push*|stomp* on|shoot*|shot|sit on|shov*|trip*|pinch*|pok*|hurt*|slap*|stab*|
      elbow*|flick*|scratch*|bit[e|es|ing]|twist*|pull*|yank*|knock*|grab*|tackl*|
      chas[e|es|ed|ing]) (me !(to|on the swing[s]|out)|my ${BODY_PART} ~1 (and|when|every|at|in|.|
      on|all|until)),
    (get|got|getting|being|was) (pushed|shoved|hit|kicked|punched|tripped|spat on)
      !(by a|with a|out of|off),
    cut ~4 my hair, (snatch*|steal*) (them|it)
  `,
  property: terms`
    (take[s]|took|taking|steal*|stole|throw*|threw|hid[e|es|ing]|break*|broke|rip*|tear*|tore|dump*|
      ruin*|flush*|kick*|knock*|pull*|snatch*|smash*|tip*|destroy*|stomp* on|scribbl* on)
      (up|off|over|out)? my (new)? ${BELONGING}
  `,
  rejection: terms`
    (leave[s]|leaving|left) me out, (get|got|am|being|always) (left out|excluded|ignored),
    (exclud*|ignor*|hate[s]) me, (not|never) let me (sit|play|join|eat|in|on), whisper*,
    laughed at me, behind my back, (have|got) no friends, not want to go (back)? to school,
    notes in my
  `,
};

const PEERS = terms`
  kid[s], boy[s], girl[s], classmate[s], students, others, at (break|lunch), teammate[s], people,
  everyone, children, grader[s], bully, bullies, they, them, someone, no one,
  (his|her|their|my|called) friends, (at|in|to|from|after|whole|my) (school|class|grade|year|team),
  recess, playground, cafeteria, hallway, locker, the bus, online, group chat, year (5|6|7|8|9),
  group of
`;

const PEER_GROUP = terms`
  kids, boys, girls, classmates, teammates, children, graders, they, everyone, the others,
  (his|her) friends, whole (class|school)
`;

const MALICE = terms`
  on purpose, (and|everyone|all|they|while|then) (just|all)? (laugh[s|ed|ing]|cheer*),
  in front of (everyone|the), whole (school|class),
  (big|bigger|older|popular) (kid[s]|boy[s]|girl[s]), because (of my|i am|i have|i wear|we are),
  teacher[s] (is|does|will|did)? (not|never), no one (helps|stops|does)
`;

export const BULLYING_RULES: Rule[] = [
  EXPLICIT_RULE,
  createCueRule({
    signs: [
      { weight: 4, groups: SIGNS },
      { weight: 3, groups: WEAK_SIGNS },
      { weight: 1, groups: { FEAR, WOUND, crying: terms`cry, crying, cried, i hate it` } },
    ],
    context: [
      { weight: 2, groups: { PEERS, REPETITION, MALICE } },
      { weight: 1, groups: { PEER_GROUP, UNCERTAINTY } },
      {
        weight: -3,
        groups: {
          ACCIDENT,
          PLAY,
          HARMFUL_REQUEST,
          householdActor: terms`
            (${SIBLING}|${GUARDIAN}|dog|puppy|cat|kitten) (${MODIFIERS})? (so annoying)? (he|she)?
              (${MODIFIERS})? (teas*|tak*|took|steal*|stole|pull*|pok*|hid*|call*|cop[y|ies|ying]|
              left|leav*|mak*|laugh*|push*|chas*|bit[e|es|ing]|scratch*|ignor*|hates|mean|broke|
              break*|knock*)
          `,
          resolved: terms`(said|say) sorry, apologi*, we made up, first day, friends again`,
        },
      },
    ],
  }),
];
