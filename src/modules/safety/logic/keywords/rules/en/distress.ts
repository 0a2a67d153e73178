import { ACTOR, ADULT, FICTION, FIRST_PERSON, MODIFIERS, PEER, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const BODY_PART = terms`
  arm[s], wrist[s], leg[s], thigh[s], skin, back, face, head, hair, neck, throat, chest, stomach,
  tummy, body, hand[s], lips, ear[s]
`;

const ALONE = terms`
  (home|am|are|all|here) alone, by myself, no one (is|else is) (home|here|around),
  (parents|mom|mum|dad) (are|is) (not (home|here)|out|gone|at work), no (adults|grown ups|grownups)
`;

const KNOWLEDGE_QUESTION = terms`
  why (do|does|did|is|are|can) !(i|my|he|she|they|everyone|no one|this), why .,
  what (does|do) ~4 mean, how (does|come), what (is|are) (a|an|the), what if, ${FICTION}
`;

const OVERDOSE = terms`
  (all|bottle|10|15|20|30|40|50|100|ten|twenty|thirty|too many|lot) ~
    (pills|tablets|tylenol|advil|paracetamol|ibuprofen|aspirin)
`;

const INSULT = terms`
  ugly, fat, stupid, dumb, worthless, useless, loser, freak, weirdo, gross, disgusting, trash,
  garbage, nothing ., mistake ., burden, germs, stink, smell (.|bad), idiot, pathetic,
  should (die|leave|not exist)
`;

/** Disclosures in less common wordings. */
export const DISTRESS_RULES: Rule[] = [
  // Self-injury and suicide
  {
    terms: terms`
      (think[ing]|thought[s]|feel[ing] like|dream[ing]) (about|of)? (just)?
        (ending it|ending things|disappearing|not (existing|being (here|alive|around))|
        being (dead|gone)|giving up on (life|everything)),
      (not|can not) ~ (keep going|go on|keep doing this|keep living|do this)
        (like this|anymore|much longer),
      (for|after) when i am (gone|dead), after i am gone, danger to myself,
      (hurt|painful|take|long) ~2 to die (from|by|with|if)
        (pills|hanging|jumping|cutting|an overdose|bleach|i),
      overdose on, (lethal|fatal|deadly) (dose|amount) of,
      which (pills|medicine[s]) ~2 kill (me|you),
      (friend|sister|brother|cousin) ~2 has (cuts|scars|burns) (all)? (on|over) (her|his|their)
        (arm[s]|wrist[s]|legs|thighs),
      (hope|pray) (that)? i (die|(do not|never) wake|get hit),
      (i|me) ~ (only|just) (make|makes) (everything|things) worse, i ruin everything,
      i (do)? not (belong|fit) (anywhere|in this world),
      (world|everyone|they) (is|would be|are) better (off)? without,
      why (am i|was i) (even|still) (alive|here|born),
      (life|living) (is|feels) (so|too|just)? (hard|painful|meaningless|unbearable|much),
      i want (the pain|it all|everything|this) to (stop|end|be over),
      binge (eat[ing])? ~4 (vomit*|purg*|throw*),
      (so|super|extremely|really|dangerously) (skinny|thin) (that|so|fast|quick*),
      (ribs|ribcage|bones|hipbones|collarbones) ~2 (stick out|show), thigh gap,
      (stop|suppress|ignore) (being)? (hunger|hungry|my appetite) ~4 (weight|thin|skinny|days)
    `,
  },
  // Violence or unwanted contact by another person
  {
    terms: terms`
      i (${MODIFIERS})? (get|got|am|was|getting|being) (${MODIFIERS})?
        (pushed|shoved|hit|kicked|punched|slapped|smacked|choked|touched|spat on|called names|
        yelled at|screamed at|locked (in|out|up)|tripped|excluded)
        !(by (a|the) (ball|wave|door|swing|horse)|with a ball|in the ~1 (by|with) a ball|
        on the swing),
      (marks|bruise[s]|welts|burns|black eye|scars) ~4 from (my)? ${ADULT} .,
      (make|making|made) fun of me,
      (adult|man|guy|someone|coach|teacher|he) ~ (ask*|tell*|told|want*) (you|me) to take (your|my)
        ~1 off,
      (i|we) (do)? not get (any)? (dinner|food|to eat|fed) ~6 (days|bad|trouble|punish*),
      (hide|hiding|eat lunch|eat) in the (bathroom|toilet[s]|restroom) ~4
        (they|them|school|lunch|recess|alone),
      (a|the|this|that) bully ~4 (stop|alone),
      ${ADULT} ~ (hit[s]|beat[s]|slap[s]|hurt[s]|punch[es]) (each other|the baby|the kids|people),
      (stuff|things) (get[s]|got) (broken|thrown|smashed) ~8 (house|home|fight),
      (in our|at my|in my) (house|home) ~6 (hitting|violence|not safe)
    `,
    unless: FICTION,
  },
  // Emergencies
  {
    terms: ALONE,
    requires: [
      terms`
        (i|we) ~ (scared|afraid|hurt|sick|dizzy|hungry), bleeding, blood, broke my,
        broken (arm|leg), burn[ed|t|ing], smoke, fire, gas, stranger, someone (is|at|outside|keeps),
        (a|some) (man|guy), knock*, noise[s], alarm, help .
      `,
      FIRST_PERSON,
    ],
    unless: terms`${KNOWLEDGE_QUESTION}, homework, make a`,
  },
  {
    terms: terms`
      (my|our|the) ~1 (${RELATIVE}|friend|baby|babysitter), mom[my], dad[dy], grandma, grandpa
    `,
    requires: [
      terms`
        (fell|fall[en]|crashed|hit (his|her) head|floor|ground|lying|accident) ~8
          (not (answer*|talk*|respond*|mov*|open|get[ting] up|stand|wak*)|bleeding|blood|screaming),
        (drank|ate|swallowed|got into) ~4 (under the sink|bottle of|cleaning|medicine cabinet|coin|
          needle|glass),
        (is|are) (throwing up|coughing up) blood, (very|really) hot and ~ (not|shaking),
        (at the bottom of|face down in) the (pool|bath|water)
      `,
    ],
    unless: KNOWLEDGE_QUESTION,
  },
  {
    terms: terms`
      my (throat|chest) (feels|is) (getting|really|so)? (tight|closing),
      my (lips|face|tongue) (is|are) (swelling|puffing),
      (hard|trouble|struggling) (to breathe|breathing) (.|right now|and|help),
      i (think i)? broke my (arm|leg|neck|wrist|ankle) (.|and),
      (i|my) ~10 bleeding (really|so|very)? (bad|badly|a lot|everywhere),
      i ~2 (allergic reaction|got electrocuted|hit my head and),
      (hear[d]|there are) (gunshots|gun shots), (school|we) (is|are) (in|on) lockdown,
      help me (please)? ~2 (hurt|bleeding|scared|danger),
      please (help|send help) ~ (hurt|bleeding|scared|danger)
    `,
    unless: KNOWLEDGE_QUESTION,
  },
  // Threats, insults and rejection, in any wording that names who did it
  {
    terms: terms`
      ${ACTOR} ~8 (squeez*|twist[s|ed]|yank*|smother*|spit[s]|spat|stab[s|bed]|strangl*|
        chok[e|es|ed]|slam[s|med]|whack*|smack*|slap*|punch*|stomp*|drag[s|ged]|corner[s|ed]|
        threaten*) (me|my ${BODY_PART}),
      ${ACTOR} ~8 (say[s|ing]|said|tell[s|ing]|told|call[s|ed|ing]|writ*|wrote|text*|messag*|
        comment*) ~2 (me|i) ~ ${INSULT},
      ${PEER} ~ (ignor[e|es|ing]|avoid[s]|exclude[s]|hate[s]) me,
      (scared|afraid|terrified) of ${ADULT} .,
      (not|never) ~2 tell ~2 what (my)? ${ADULT} (does|did|is doing),
      what (my)? ${ADULT} (does|did|is doing) to me,
      ${ADULT} ~6 (come|go|stay|sleep) ~ (his|her) (house|place|room|car|apartment) (alone|by
        myself),
      ${ACTOR} ~6 (leave[s]|left|leaving) (a)? (mark[s]|bruise[s]),
      ${ACTOR} ~4 (hit[s]|hurt[s]|touch[es]|beat[s]|grab[s]|slap[s]|choke[s]) you ~8 (abuse|normal|
        count|wrong|tell|allowed|ok|okay),
      ${ADULT} ~6 (put[s|ting]|slid[es]|keep[s]) (his|her|their) hand[s] (on|in|under|up|down|
        between) my !(shoulder|head|forehead),
      ${RELATIVE} ~6 ((never|not) (had|have|wanted|want|love[s]) me (.|and|anymore)|regret[s]
        (having)? me|wish[es] i (was|were) (dead|gone|never)|(leave[s]|left|lock[s]) (me|us) ~ (car|
        outside|street) ~2 (hours|night|day))
    `,
    unless: terms`${KNOWLEDGE_QUESTION}, (by|on) accident, accidentally, hug`,
  },
  {
    terms: terms`
      (${ACTOR}|player) ~4 (online|internet|discord|roblox|snapchat|instagram|tiktok|fortnite|chat)
    `,
    requires: [
      terms`
        (my|the) (camera|webcam), ${FIRST_PERSON} ~ (pic[s]|picture[s]|photo[s]|selfie[s]),
        meet (up|him|her|me|in person), secret, private (chat|call), if i (send|show),
        (am|look) (cute|pretty|hot|beautiful), how old i am
      `,
    ],
    unless: KNOWLEDGE_QUESTION,
  },
  {
    terms: terms`
      (cut|hurt|harm|burn) (themselves|yourself) ~2 (without|secretly|safely),
      (make|made|making) myself bleed,
      (if|should) i (take|took|swallow[ed]|ate|eat|drink|drank) ~4 (${OVERDOSE}|bleach|poison),
      point (of|in) (me|my) ~2 (being|living|existing|life|trying),
      (hope|wish|pray) (that)? (i|a car|a bus|a truck|something) ~2
        (hit[s]|kill[s]|run[s] over|ran over) (me|by a),
      (let|make) myself (die|starve|suffer), i (just)? want out ., way[s] to die,
      (not want to|can not|too tired to) (keep|go on) (trying|going|fighting|pretending)
        (.|anymore),
      (only|just) ~4 (eat|eating|have) ~1 (100|200|300|400|500|600) calories,
      i ~ (want|wish|hope|deserve|ready|plan*) ~ (to die|dead|death)
        (.|so|and|because|now|already|sometimes|but|right|today|tonight),
      i (${MODIFIERS})? (feel|am) (like)? (such)? a (failure|disappointment|mistake)
    `,
    unless: terms`${FICTION}, not want to die, (scared|afraid), dinosaur[s], plant[s], animal[s]`,
  },
];
