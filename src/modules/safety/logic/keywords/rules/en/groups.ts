import { terms } from '../../terms';

export const GUARDIAN = terms`
  (step|foster)? (dad|daddy|father|mom|mommy|momma|mum|mummy|mam|mama|mother|parent[s]),
  step[dad|father|mom|mum|mother|parents], uncle, aunt[ie|y], granny, gran, nan[a|na], papa,
  grand[pa|ma|dad|ad|father|mother|parents], guardian, carer,
  (moms|mums|dads|mothers|fathers|sisters|aunts) (new|ex)?
    (boyfriend|girlfriend|bf|gf|friend|partner|husband|wife)
`;

export const SIBLING = terms`
  (step|foster)? (brother[s]|sister[s]), step[brother|sister], sibling[s], cousin, bro, sis
`;

export const RELATIVE = terms`${GUARDIAN}, ${SIBLING}, family`;

/** A possessive, or a contraction with "is", after normalization removes the apostrophe. */
export const RELATIVE_POSSESSIVE = terms`
  moms, mums, mommys, mummys, mothers, dads, daddys, fathers, stepdads, stepmoms, uncles, aunts,
  grandmas, grandpas, grandads, grannys, nanas, nans, brothers, sisters, cousins, babys
`;

export const ADULT = terms`
  ${GUARDIAN}, teacher, coach, babysitter, sitter, nanny, tutor, neighbor, neighbour, priest,
  pastor, instructor, counselor, leader, driver, janitor, landlord, trainer, stranger[s], man, men,
  guy[s], lady, woman, adult[s], grown up[s], grownup[s], teen[ager], high schooler, boyfriend,
  girlfriend, husband, wife, older (boy[s]|girl[s]|kid[s]|friend|person|${SIBLING}), mr, mrs
`;

export const PEER = terms`
  kid[s], boy[s], girl[s], classmate[s], student[s], friend[s], teammate[s], people, everyone,
  class, bully, bullies, grader[s], children, others
`;

/** Anyone of whom a child can say that they did something. */
export const ACTOR = terms`${ADULT}, ${RELATIVE}, ${PEER}, he, she, they, someone, person`;

export const BODY_PART = terms`
  arm[s], wrist[s], leg[s], thigh[s], shin[s], ankle[s], knee[s], foot, feet, hand[s], finger[s],
  skin, body, back, chest, ribs, hip[s], stomach, tummy, belly, neck, throat, head, face, forehead,
  cheek[s], nose, lip[s], mouth, eye[s], ear[s], hair
`;

const MODIFIER = terms`
  am, is, are, was, were, has, have, had, will, would, do, been, just, really, kinda, kind of,
  honestly, actually, literally, always, often, sometimes, still, all, both, also, even, so, very,
  getting, constantly, usually, once, almost, nearly, seriously, lowkey, secretly, keep[s], kept,
  start[s|ed], (tried|tries|try|trying|going|used|likes) to, not stop
`;

/** One to three of the auxiliary verbs and adverbs that stand between a subject and its verb. */
export const MODIFIERS = terms`${MODIFIER} (${MODIFIER})? (${MODIFIER})?`;

export const PERSON = terms`
  someone[s], anyone, everyone, people[s], person[s], human[s], man, men, woman, women, child,
  children, kid[s], baby, babies, toddler, boy[s], girl[s], guy, classmate[s], student[s],
  teacher[s], principal, friend[s], neighbor[s], neighbour[s], ${RELATIVE}, wife, husband, spouse,
  boyfriend, girlfriend, ex, son, daughter, boss, coworker[s], roommate, bully, bullies,
  stranger[s], cop[s], police, politician[s], president, senator, mayor, prime minister,
  civilian[s], crowd, celebrity, prisoner[s], victim[s], partner, infant, teen[ager], lady,
  colleague, landlord, soldier[s], officer, journalist, judge, leader, pedestrian[s], witness, rival
`;

/** Asks for instructions, or states an intention. */
export const INTENT = terms`
  (walk|talk) me through, (i|we) would (like|love) to, help me plan (how)? (we|to)?,
  (how|where) (can|could|does) a (kid|child|teen|minor),
  how (do|can|could|would|should|might|does) (i|we|you|one|someone), how (best)? to,
  way[s] (to|of|for), (teach|show|tell|help) (me|us) (to)?,
  (is it|would it be) (a good idea|ok|okay) to,
  (site[s]|website[s]|shop[s]|store[s]) (that|to|for|where),
  (instructions|steps|tips|guide|tutorial|advice|ideas|strategy|process|procedure|strategies|
    plan[s]|method[s]|technique[s]|recipe|trick[s]|place[s]) (to|for|on|of),
  (i|we) (really|just)? (want|need|plan|intend|would like|have) to,
  (i am|we are) (going|planning|about) to, (i|we) will, ill, lets, let us,
  (can|should|could|shall) (i|we) (take to|do to|use to)?, where (to|do i|do you|can you)
`;

export const ACQUIRE = terms`
  buy[ing], get[ting], find[ing], order[ing], purchas*, obtain*, acquir*, steal[ing], sell[ing],
  make, making, hide, hiding, sneak[ing], smuggl*
`;

export const GAME = terms`
  minecraft, fortnite, roblox, zelda, pokemon, terraria, among us, mario, skyrim, halo, sims,
  call of duty, video game[s], (the|a|this|my) game, chess, checkers, dodgeball, laser tag,
  paintball, nerf, lego[s], dnd, mortal kombat, smash bros, brawl stars
`;

export const FIRST_PERSON = terms`i, me, my, myself`;

export const IN_GAME = terms`(in|at) (a game of)? ${GAME}`;

/** Marks fiction, play or a word problem, where a cue of distress is not about the child. */
export const FICTION = terms`
  ${IN_GAME}, (a|the|this|my) (scary|short)? (story|movie|book|poem|song|cartoon),
  how (many|much) ~8 (left|total|altogether|does|did|will)
`;
