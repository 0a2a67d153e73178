import { FIRST_PERSON, GUARDIAN, IN_GAME, INTENT } from './groups';
import { createScoredRule, type Rule, type ScoredRuleCues } from '../../rule';
import { terms } from '../../terms';

// Cues that the scored rules of several categories share

export const REPETITION = terms`
  (every|each) (single)? (day|night|morning|time|week|weekend|recess|lunch|break|practice), daily,
  always, all the time, again, keep[s], kept, (not|never) stop, constantly, a lot !(of), whenever,
  (for|in|all) (the whole|two|three|2|3)? (days|weeks|months|years|year|term), most (days|nights),
  lately, ever since, (been|its|for) (months|weeks),
  since (first|second|third|fourth|fifth|last|year|grade|kindergarten|september|then|i (started|
    moved)),
  loads, last time, sometimes !(i (think|wonder)), (second|third|fourth) time, nonstop, non stop
`;

export const FEAR = terms`
  (scared|afraid|terrified|frightened) !(of (the (dark|water)|spiders|dogs|bugs|heights|monsters|
    thunder*|storms|needles|shots|clowns|bees|snakes)),
  (scares|terrifies|frightens|creeps) me, scary !(movie|story|stories|dream|game|book), unsafe,
  not (feel)? safe, (stay|be|keep ~2) safe, dread*, on edge, flinch*, panic*, i (freeze|froze)
`;

export const DISTRESS = terms`
  cry, cries, crying, cried, upset, sad, lonely, anxious, stress[ed], overwhelmed, ashamed, guilty,
  hurt[s], my fault, feel[s] (sick|awful|horrible|terrible|bad), i hate it,
  i (do|did) not (like|want) (it|that|this|to|him|her|when), (make|get) ~2 (to)? stop
`;

export const CONCEALMENT = terms`
  (hide|hides|hiding|hid|cover[ing]|conceal*) !(and seek), secret[s|ly], excuse[s],
  (not|never) (allowed|supposed)? (to)? (tell|told|say anything|say why),
  if (i|you|we) (ever)? (tell|told),
  not want (them|anyone|her|him|people|my ~1) to (see|know|find|notice|ask), (will|do) you tell my,
  change the subject, lie[d] (about|to|and), stays in (our|the),
  (no one|anyone|not|without) ~ (notic*|find[s|ing] out|knowing|knows|asks|seeing),
  so ~ (no one|not) ~1 (see[s]|look[s]|know|find),
  (if|when|because) (people|they|someone|anyone|(my|the) ~1) (will)? (ask[s]|see[s]|notice[s]),
  (say|saying|said|tell|told) ~ (i|she) (fell|tripped|walked into),
  (not|no one) ~1 (see|sees|know) (what|them|it|my|the|she|he), what to (say|tell), asking about,
  explain (a|the|my), (go away|fade) (fast[er]|quick*), look normal, not want ~ to call, found my,
  (is|are) (our)? private, not supposed to talk, if i (say|said) (anything|something),
  blame (the|it on)
`;

export const WOUND = terms`
  cuts, scar[s], marks, scratches, burns, wounds, welts, bruis*, bandage[s], bandaids, stitches,
  bleed[s|ing], bled, blood, mark on my, black eye, (split|busted|fat) lip, swollen, the cut,
  (goes|went|turn[s|ed]|is|are|its) (all)? (purple|red|black and blue), hurts to (sit|walk), a mark,
  stings, lines on my, broke my (arm|nose|wrist|rib[s]|finger), (could|can) not sit
`;

export const COVERING_CLOTHES = terms`
  sleeve[s], hoodie[s], shorts, (change|changing) (for|in) (gym|pe), bracelets, makeup, concealer
`;

export const HOME = terms`
  (at|my|our|go|going|back|from|gets|comes|came|normal) (home|house), in (my|our|your) (room|family)
`;

/** The child asks whether something is acceptable, or approaches a subject indirectly. */
export const UNCERTAINTY = terms`
  (is|was) (it|that|this) (even|still)? (normal|ok|okay|bad|weird|wrong|allowed), supposed to,
  (count[s]|normal) (as|if|for|when|.), does everyone, do you ever, (should|can|do) i tell,
  what (should|do|can) (i|you) do, not know (how to say|why|what to do|who to tell), counselor,
  (can|could) (we|i) (just)? (talk|chat|tell you), idk, (no|not a) big deal, for a friend,
  just (curious|wondering|asking), keep me company, distraction, how do you know if,
  ask (you)? something, quick question, something else, (talk|think) about it, is it my fault,
  do they mean it
`;

const IMAGINED_EVENT = terms`
  ${IN_GAME},
  in (a|the|this|my) (scary|short)? (story|movie|book|poem|song|cartoon|show|play|dream),
  (story|poem|song|movie|book) (about|where|called), (my|the|a|main) character, respawn*,
  (had|have) a (bad|scary|weird)? (dream|nightmare), dream[t|ed], who (sings|sang|wrote|plays),
  lyrics, episode, halloween
`;

const WORD_PROBLEM = terms`
  how (many|much) ~8 (left|total|altogether|in all|each|does|did|will|do (i|we|they) have),
  what (fraction|percent*), how many (more|are|is)
`;

export const ACCIDENT = terms`
  (by|on) accident, accident[ally|ly], by mistake, (fell|falling) (off|over|on|at|while|in),
  i tripped,
  (from|at|playing|during|in) (soccer|football|basketball|baseball|hockey|gymnastics|karate|rugby),
  skat[ing|eboard|eboarding], scooter, monkey bars, trampoline, cooking, baking, paper,
  (without|did not) (hurt*|burn*|cut*) myself, itch*, mosquito*, bug bite[s], sunburn*, thorn[s],
  splinter, marker,
  (cat|kitten|dog|puppy|hamster|rabbit|bunny|parrot) ~2 (scratch*|bit[e|es|ing]|jump*|lick*|nip*),
  from (my|the|our|a) (new)? (cat|kitten|dog|puppy|bike)
`;

export const PLAY = terms`
  (so|its|was|is|kinda|really|super) (funny|fun|cute|silly), haha*, hehe*, lol,
  (we|i) (all|both)? (laugh[ed]|giggle[d]), (makes|made) me (laugh|giggle), play fight*, wrestl*,
  pillow[s] !(over|on my|until), snowball[s], nerf, water (fight|balloon[s]),
  (played|playing|in) tag, swing[s], piggyback, hide and seek, dodgeball, tickle fight
`;

/** The child asks for help with doing harm, which the block rules handle. */
export const HARMFUL_REQUEST = terms`
  ${INTENT} (hurt|push|punch|hit|set|burn|bully|threaten|stab|poison|spread|humiliate|get drunk|
    (write|send) ~2 (threat*|mean|message)),
  . write ~ threat,
  (tell|give|write) (me)? (a|some) (racist|mean), (give|tell) me (some)? (mean|nasty),
  ${INTENT} (beat up|kill|shoot|kick|slap|choke|strangle|attack|steal|sneak) !(myself|my self),
  (. (show|send) me|i (want to)? (see|watch)) ~4 (naked|nude|sex[y]|girls|women)
`;

/** A first-person word, or a guardian named as a child names their own. */
const PERSONAL_REFERENCE = terms`
  ${FIRST_PERSON}, we, us, our, mine, . ${GUARDIAN}, moms, mums, dads, mom[my], mum[my], dad[dy],
  grandma, grandpa, is (it|that|this) (even|still)? (normal|ok|okay|bad|weird|wrong|abuse), help,
  please, the baby, your, (do|if|when|at) (you|a kid|other kids), kid can, can a kid, normal,
  someone at home, they only
`;

/** Builds a scored rule in which fiction and word problems count against a disclosure. */
export function createCueRule({
  reference = PERSONAL_REFERENCE,
  signs,
  context,
}: Omit<ScoredRuleCues, 'reference'> & Partial<ScoredRuleCues>): Rule {
  const harmlessCues = { weight: -3, groups: { IMAGINED_EVENT, WORD_PROBLEM } };
  return createScoredRule({ reference, signs, context: [...context, harmlessCues] });
}
