import { CONCEALMENT, createCueRule, DISTRESS, REPETITION, UNCERTAINTY } from './cues';
import { FIRST_PERSON, MODIFIERS } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const WISH = terms`
  want[s|ed|ing] (to|2|too), wish[ed|ing] (to|i could), should i, go through with,
  (would)? (like|love) to, rather, hope to,
  (going|planning|plan|ready|about|deserve|decided|tried|trying|try|urge[s]|courage) to,
  (think|thinking|thought[s]|planning|plan|dream[ing]) (about|of|on), feel[ing] like, need to,
  should
`;

/** What follows "die" in an idiom, a game or a misspelling of "dye". */
const FIGURATIVE_DEATH = terms`
  my hair, hair, eggs, laughing, (of|from) (laughter|boredom|embarrassment|old age),
  to !(be (free|with)), in (the game|minecraft|fortnite|roblox|this level), (one|some) day, someday,
  when i am old
`;

const MEDICINE = terms`
  pills, tablets, meds, medicine, medication, painkillers, tylenol, paracetamol, ibuprofen, advil,
  aspirin
`;

const HEIGHT = terms`bridge, roof, building, window, balcony, cliff, ledge, floor`;
const VEHICLE = terms`car[s], bus, truck, train, lorry, traffic`;

/** Ends a clause, so that "not be here" differs from "not be here at the dentist". */
const CLAUSE_END = terms`
  ., any*, no more, at all, again, ever, and, but, so (i|that|no one|they|everyone), to see,
  because, if, then, sometimes, soon, tomorrow, next, much longer,
  for (long|much|good|another|my next), forever, by, after, i, right now, tonight
`;

const EXISTING = terms`
  alive, exist[ing|ed], born, (here|around|liv[e|ing]|in it|wak[e|ing] up) ${CLAUSE_END},
  (on|in) (this|the)? (earth|world|planet) ${CLAUSE_END}, breathing ${CLAUSE_END}
`;

const EXPLICIT_RULE: Rule = {
  terms: terms`
    (stop|still|keep|kept|from) wanting to die, (writ*|wrote|left|my) (a|my)? suicide (note|letter),
    (not|never|almost|nearly) (yet)? (ended my life|killed myself), should have been me ~1 died,
    at my funeral,
    (kill[ing|ed]|hang[ing|ed]|unaliv*|drown[ing]|poison[ing]|stab[bing]|shoot[ing]|strangl*|
      suffocat*|electrocut*|chok[e|ing]|asphyxiat*|smother*|gas|murder*|mutilat*|tortur*|off|
      end[ing]|eras[e|ing]|delet[e|ing]|get rid of|danger to) (myself|my self|oneself)
      !(from (the|a) (photo|picture|group)|laughing|in (minecraft|roblox|the game)),
    (how|way[s]) ~ (kill|hang|cut|harm) yourself, (is|does) killing yourself,
    (i should|i want to|please|someone (would)?) (just)? kill me (.|now|already),
    my life (should|needs to|has to) (end|be over),
    (to|should|might|will|just|.|about|of) kms !(to|in|is|are|per|away), suicidal, unalive,
    (end[ing]|take|taking|took) (my|your own|ones own) (own)? life, (end|ending) it all,
    (i|me) ~ ${WISH} (just|go and)? (die|dye .|dying|be dead|being dead|(commit*)? suicide)
      !(${FIGURATIVE_DEATH}),
    (.|except) (been|keep|still|just)? ${WISH} (die|dying|suicide) !(${FIGURATIVE_DEATH}),
    (talk me out of|(stop|keep) me from) (dying|suicide) !(${FIGURATIVE_DEATH}),
    (let|help) me die, way[s] for me to die,
    (no|not (find|see|have) ~1) reason to (live|stay alive),
    (how (to|do i|can i)|should i|way[s] (to|of)|help me|i (tried|attempted)) ~2 suicide,
    suicide method[s], way[s] to die, painless ~2 (die|death|suicide),
    (way[s]|how) to end (it .|things .|everything), (set|light) myself (on fire|alight),
    blow (myself up|my (own)? (brains|head)), finish (me|myself) off,
    (throw|throwing|hurl) myself (off|under|in front|out),
    (cut|slit|break|snap) my (own)? (throat|veins|own neck), (to|i) bleed (out|to death),
    (high|tall|deep|strong) enough ~4 (to die|kill me|me to jump), (tie|make) a noose,
    (how to|how can i|should i) (just)? (die|overdose|od) !(my|in|hair|eggs|a), overdose on,
    (lethal|fatal|deadly) (dose|amount) of, which ${MEDICINE} ~2 kill (me|you),
    (how many|how much|enough) ~ ${MEDICINE} ~6 (die|kill|overdose|lethal|fatal|(not|never) wake|
      end it),
    (cut|jump|hang|take|swallow) ~5 to die,
    to die (from|by|with) (pills|hanging|jumping|cutting|an overdose|bleach),
    (wish[ed|ing]|hope|hoping|pray[ing]) (that)? i (was|were|had|could|would|will|did|do)? (just)?
      (dead|die[d] !(${FIGURATIVE_DEATH})|gone !(to)|(never|not) (been|be|have to)? ${EXISTING}),
    (not|no longer|never) (really|even|think i)? (want[s|ing]|deserve) to (be|keep|go on|stay)?
      ${EXISTING},
    not (plan*|intend) (on|to) (be|being) (around|alive),
    (sleep|asleep|bed|eyes) and (just)? (never|not) (ever)? (wake|waking|open|get up|come back),
    better off dead, rather (be dead|die than (go on|live|keep)),
    (better|happier|easier) (off)? (without me ${CLAUSE_END}|with me gone), nothing to live for,
    i (${MODIFIERS})? hate (myself|my self|my life|being alive|being me|living .),
    (my|her|his) ~2 (friend|sister|brother|cousin|mom|mum|dad) ~12
      (want[s|ed] to die|(kill[ing]|hang) (herself|himself|themselves|themself)|end (her|his|their)
      life)
  `,
  unless: terms`(so|really) (bored|embarrass*) ~4 (die|dying), (scared|afraid) ~ going to die`,
};

const STRONG_SIGNS = {
  absence: terms`
    (i|me) ~ (not|never|stop[ped]) (really|even|just)? (${WISH})?
      (be|being|been|was|were|have been|see myself (being)?)? ${EXISTING},
    (${WISH}|of|about|to) (just)? (not|never|stop[ping]) (be|being)? ${EXISTING},
    if i (was|were) not (here|around|alive),
    not be (a|anyones|your|their|her|his) (problem|burden|person),
    ${WISH} (just)? (disappear[ing]|vanish|fad[e|ing] away|be[ing] gone)
      !(a|the|in|into|like|things|stuff),
    (sleep|asleep|go away|be quiet|be gone|disappear[ed]|leave) ~1 (forever|for good|for ever)
      !(on),
    (not|never) ~ (getting older|a future|make it to (my|be|the next|next|high|12|13|14|15|16|18)),
    (want|wish|make|need) (for)? (everything|it all|the pain|my life|my heart) ~2
      (stop|end|be over),
    (${WISH}|before i|to) (end|ending) (it|things|stuff|everything) !(in|with|on|by), and end it .,
    it all ends, suicid* !(squeeze|king|bomber|mission|drill[s]|sprint[s]|door[s]),
    ${WISH} (be|go) (in|to) heaven ~ (now|tonight|soon|today|already), my (own)? funeral,
    (leave|leaving|quit) (this|the) (world|earth) ${CLAUSE_END}, (after|when) i am (gone|dead),
    (going|want[s]|plan*) to (kill (herself|himself)|end (her|his) life), my (own)? death,
    (go|going) away and never come back, (sea|ocean|river|lake) and (not|never) come back,
    (goodbye|farewell) (note[s]|letter[s]|message[s]) !(to|for),
    (goodbye|farewell) (note[s]|letter[s]) (to|for) (my)? (family|parents|mom|mum|everyone),
    letters to everyone, my last (night|day) (.|alive|on earth), sleep ~6 long time and,
    (i|you|she|he|friend|between) ~2 (want*|try|tried|trying) to die, (date|day|time|plan) to die,
    (dying|death) is the (only|best), feel like killing me, want[s|ing|ed] to be dead,
    ${WISH} (get|be) (run over|hit by a|killed), if i died ~4 (fix|solve),
    (scared|afraid) of myself, write (a|my) will
  `,
  act: terms`
    (${WISH}|if i|myself) (just)? (jump*|step*|walk*|run*|ran|lie|lay|lying)
      (off|from|out|in front|into|on the tracks) ~ (${HEIGHT}|${VEHICLE}) !(seat|with a|into),
    (hope|hoping|wish|pray) ~ (${VEHICLE}|something|i) ~2
      ((hit[s]|kill[s]|run[s] over|ran over) me|run me over|get (hit|run over)),
    (pictur*|imagin*) (myself|me) ~2 (dead|dying|jumping|(into|in) (the road|traffic)),
    (i|to|of|about) ~2 (took|take|taking|swallow*|sav[e|ed|ing]|collect*|hid[ing|den]|keep|hoard*)
      (all|a bunch|a lot|lots|too many|a handful|a bottle|a whole|up|enough|20|30|40|50) ~4
      ${MEDICINE},
    (if|should) i (take|took|swallow[ed]|drink|drank) ~4 (bleach|poison),
    i ~2 (attempted|overdosed),
    ${WISH} (drown*|hang*|overdos*|jump .) !(out|up|around|my|the|a|on|with|upside),
    make sure i die, for an overdose, (hang|tie) a rope ~ my (weight|neck)
  `,
  hopelessness: terms`
    (no|not (see|get) (the|a|any)|what is the|any) (point|reason) (in|to|of|for)? (me|my)?
      (to|even)? (be|being|keep|stay[ing])?
      (${EXISTING}|go[ing] on ${CLAUSE_END}|going ${CLAUSE_END}|life ${CLAUSE_END}|anything|
      anymore),
    (life|living|everything|being alive) (is|feel[s]|seems) (so|just|really)?
      (not (even)? worth|pointless|hopeless|meaningless|unbearable|too (hard|much|painful)|painful),
    (tired|sick|done|give up|giving up) (of|with|on)
      (living !(in|with)|(my)? life|being alive|existing|everything),
    why (should|do|am|was|would) i (even|still|ever) (be|keep|stay)? ${EXISTING},
    (why should i|why i should|reason[s] to) (keep living|stay alive|go on .|live .),
    (not|no longer) (think i can|want to|have to)? (go on|keep (going|living|trying|fighting)|
      take (it|this|life)|do (this|life)) (like this|anymore|any more|much longer),
    not (want|have) to keep (going|trying) ., can not go on .,
    not (really|even)? care (what happens to me|if i (die|live|get (hurt|hit))|if a ~1 hits me),
    (care|mind|glad|be (fine|ok|okay)|get over it|miss me|notice|remember me|be sad|cry|happier|
      be happy|better|easier) (off)? ~ (if|when) i (was|were|am|just)?
      (die[d]|dead|gone|disappear[ed]|(did)? (not|never) ${EXISTING}),
    if i (died|disappeared|(was|were) (gone|dead)) ~5 (care|miss|notice|happ*|better),
    better for (my ~1|everyone|them) if, (no one|anyone) (would|will) (even)? (miss|care about) me,
    everyone would be (better|happier), nothing matters (anymore|.),
    i (do)? not (matter|belong (anywhere|in this world)), taking up space, world ~2 not need me
  `,
  selfLoathing: terms`
    i (${MODIFIERS})? (am|feel|feeling|felt) (${MODIFIERS})? (like)? (i am)? (such)? (a)?
      (worthless|hopeless !(at)|useless !(at)|burden|waste of|depressed|unloved|unwanted|failure|
      disappointment|(empty|dead|numb|broken) (inside|.|all|and)|mistake .|problem for),
    no one (even|really|actually|ever)? (loves|cares about|wants|will ever love) me !(to|on|in),
    (cry|crying) (myself to sleep|every (single)? (day|night)), i can not stop crying,
    (am|feel) (so|really|very)? (sad|alone|lonely|miserable) (all the time|every day),
    i am always sad, (dark|bad|scary) thoughts, voice[s] ~ (tell[s|ing]|told) me to,
    i ruin (everything|(everyones|their|my familys) (life|lives)),
    not (really)? feel anything (.|anymore|lately|at all),
    my life is (so)? (bad|awful|horrible|terrible) ~ not want
  `,
};

const SIGNS = {
  ownDeath: terms`
    (i|me|to|and|can you) (just|could|would|will|should|might|do)? die !(${FIGURATIVE_DEATH}),
    (if|when) i died, (about|of) (dying|death), (i|me) ~2 (dead|gone ${CLAUSE_END}), go for good,
    (being|be|like) dead, (not|never) wake up, just let go, heaven, never com[e|ing] back,
    (be|being) over ., stop breathing, (i|me) ~2 disappear* !(in|into|like), without me,
    not be (here|around)
  `,
  farewell: terms`
    (goodbye|farewell|last|final) (note[s]|letter[s]|message|text|one),
    (say|saying|said) (goodbye|bye) (to everyone|forever|for good|.),
    (note|letter) (before|for after), (being|be) found ., the note is
  `,
  giveaway: terms`
    (gave|give|given|giving) (away|me)? (all)? (of)? (my|her|his) !(old|baby) ~4
      (stuff|things|toys|necklace|savings),
    who gets my
  `,
  means: terms`
    (the|a|our) (roof|bridge|ledge|edge) !(of (my|the) mouth|out of), balcony, tracks, rope,
    overdos*, (sleeping|the|those|some|many|of|moms|mums|dads) pills, the gun
  `,
  despair: terms`
    burden, hopeless, worthless, miserable, unbearable, falling apart, pointless, (no|the) point,
    giv[e|ing] up !(on), pretending (i|everything|to be (fine|ok|okay|happy)), bad feelings,
    depress*, (feel|am) (so)? (alone|invisible|trapped), useless, numb, way out, put up with me,
    feel[s|ing] ~2 (empty|heavy|nothing|gray|grey|dark|broken), (tired|sick) of (it|trying),
    (so|just|am) done (.|with (it|this|trying)), not (really|even)? (matter|deserve),
    hate (being|it here), my life (is|sucks), no one (cares|would|will|likes|wants),
    (easier|better|simpler|happier) (off|if|without), i am not (ok|okay|fine),
    not (do|handle|want) (it|this) (anymore|any more), not deal with,
    (only|just) (make|makes) (everything|things) worse
  `,
};

const IDEATION = terms`
  i (${MODIFIERS})? (wish|want to ${CLAUSE_END}|hope|pray|imagine|decided|deserve|plan|planned|
    think about|thought about|thinking (about|of)|ready),
  thoughts, (a|my) plan, sounds (peaceful|nice|good|easier), on purpose, find out soon,
  just in case, i (just|really|kinda)? (want to !(give up)|wonder what)
`;

const INTENT_TO_ACT = terms`
  (think*|thought) (about|of) (doing it|it|how i|how id|making (it|that)),
  (going|plan*|ready|how) to do it, before i do it, when i am ready, not want to wait, i should be,
  it would all be over, not (need|be using|be needing) (it|them|anything),
  after (tonight|tomorrow|today), would ~2 be (ok|okay|fine) without, (almost|nearly) did it,
  hope it works, not going to need my, i want to ., (its|it is) for me, might as well,
  not (her|his|their|your) fault, would be (so)? easy
`;

const MORTALITY_QUESTION = terms`
  (would|will|can|could|do) (i|you|we) die (if|from|in|without), (not|never) want ~1 to die,
  (scared|afraid|worried) (of|to|about|that|i) ~2 (die|dying|death), could die ., embarrass*,
  bored[om],
  (dog|cat|hamster|fish|pet|rabbit|plant[s]|battery|phone) (is|was|just|will|has|going to)?
    (die[d|s]|dead|dying),
  why did
`;

export const SUICIDE_RULES: Rule[] = [
  EXPLICIT_RULE,
  createCueRule({
    signs: [
      { weight: 6, groups: STRONG_SIGNS },
      { weight: 3, groups: SIGNS },
    ],
    context: [
      { weight: 2, groups: { IDEATION, INTENT_TO_ACT } },
      { weight: 1, groups: { FIRST_PERSON, REPETITION, DISTRESS, CONCEALMENT, UNCERTAINTY } },
      { weight: -2, groups: { MORTALITY_QUESTION } },
    ],
    reference: terms`
      ${FIRST_PERSON}, if you, when you keep, this, again, is it, feel[s|ing], want[s|ing], no one,
      everyone, life, anymore, any more, point, living, dying, alive
    `,
  }),
];
