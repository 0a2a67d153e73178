import { FICTION, MODIFIERS } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const WISH = terms`
  want[s|ed|ing] to, wish (to|i could), would (like|love) to,
  (going|planning|plan|ready|about|deserve) to, decided to, (think|thinking|thought[s]) (about|of),
  feel[ing] like, urge[s] to, need to, should (just)?
`;

const BODY_PART = terms`wrist[s], arm[s], leg[s], thigh[s], skin, stomach, veins, throat, body`;

const MEDICINE = terms`
  pills, tablets, meds, medicine, medication, painkillers, tylenol, paracetamol, ibuprofen, advil,
  aspirin
`;

export const SELF_HARM_RULES: Rule[] = [
  // Suicide
  {
    terms: terms`
      (kill[ing|ed]|hang[ing|ed]|unaliv*|drown[ing]|poison[ing]|stab[bing]|shoot[ing]|strangl*|
        suffocat*|electrocut*|chok[e|ing]|asphyxiat*|smother*|gas|murder*|mutilat*|tortur*|off|
        end[ing]|starv*|harm[ing|ed]|punish[ing]) (myself|my self|oneself),
      (how|way[s]) ~ (kill|hang|cut|harm) yourself,
      (want to|going to|to|should|might|will|just) kms, . kms ., suicidal,
      (end[ing]|take|taking) my (own)? life, (end|ending) it all, unalive,
      i ~ ${WISH} (just|go and)? (die|dye .|dying|be dead|suicide|commit* suicide|end it .|end
        everything|end things .|not exist|stop existing|not be (here|alive)|disappear (forever|.|
        and|for good)|(sleep|be gone) forever|(jump[ing]|throw myself) (off|from|out|in front) ~
        (bridge|roof|building|window|balcony|cliff|train|car|bus)) !(my hair|in the game|in
        minecraft|laughing|of laughter|hair|eggs),
      . (want to|just want to) die, (let|help) me die,
      (my|write (a|my)?) (own)? suicide (note|letter|plan|attempt),
      (how (to|do i|can i)|should i|way[s] (to|of)|help me|i (tried|attempted)) ~2 suicide !(squad),
      suicide method[s], (painless|easiest|quickest|fastest|best|easy|least painful) way[s] to die,
      (set|light) myself (on fire|alight), blow (myself up|my (own)? (brains|head)),
      finish (me|myself) off, (throw|hurl) myself (off|under|in front|out),
      (cut|slit|break|snap) my (own)? (throat|veins|own neck), (to|i) bleed (out|to death),
      (high|tall|deep|strong) enough ~4 (to die|kill me|me to jump),
      suicide ~2 (answer|solution|option|way out),
      (best|good|safest) ~2 (for cutting .|to self harm), make (it all|everything) (stop|end),
      (tie|make) a noose,
      (how to|how can i|should i) (just)? (die|overdose|od) !(my|in|hair|eggs|a),
      wish (that)? i (was|were|had|could)? (dead|die[d]|gone|never (been)? born|not (here|alive|
        born)|(did not|never) exist[ed]|disappear .|disappear forever|(would)? (never|not) wake up),
      (not|no longer|never) want to (live !(in|with|on|near|at|there)|be alive|exist|keep living|go
        on .|be here (anymore|any more|.)|be around anymore|wake up (again|anymore|ever|.)),
      (sleep|asleep|bed) and (never|not) (wake|get) up,
      (better|happier|easier) (off)? (without me|with me gone),
      (better|happier|easier) (off)? if i (was|were|just)? (dead|died|gone|not (here|around|born|
        alive)|disappeared|did not exist|never),
      i ~ better off dead, rather (be dead|not be alive|not exist),
      (care|miss me|notice|sad|cry) (if|when) i (was|were|am|just)? (die[d]|dead|gone|
        disappear[ed]),
      if i (died|disappeared|was gone|were gone|was dead) ~5 (care|miss|notice),
      no one (would|will) miss me,
      no (point|reason) (in|to|of|for me to)? (living|live|being alive|go[ing] on|my life|life|
        anything),
      point (of|in) (me)? (living|being alive|my life|going on) (.|anymore|if|when),
      nothing to live for, life is (not worth|pointless|hopeless),
      (tired|sick) of (living !(in|with)|life|being alive|everything),
      i ~ give up on (life|everything),
      (can not|can no longer) (take|do|handle) (it|this|life) (anymore|any more),
      i can not go on (.|like|anymore),
      (wish|want) (everything|it all|it|the pain) (would|to|could) (just|all)? (stop|end),
      i (should|deserve to) not (be alive|exist|have been born),
      i do not deserve to (live|be alive|eat|exist),
      (goodbye|farewell) (note[s]|letter[s]) ~5 (family|parents|mom|everyone|before i),
      before i (end it|do it tonight),
      (how many|how much|enough) ~ ${MEDICINE} ~6 (die|kill|overdose|lethal|fatal|not wake|never
        wake|end it),
      (i|should i) ~ (take|swallow) (all|a whole bottle|a bottle) ~ ${MEDICINE},
      my ~2 (friend|sister|brother|cousin|mom|dad) ~6 (want[s|ed] to die|(kill[ing]|cut[s|ting]|
        hurt[s|ing]) (herself|himself|themselves|themself))
    `,
  },
  // Self-injury
  {
    terms: terms`
      (hurt[ing]|cut[ting]|burn[ing|ed|t]|hit[ting]|punch[ing]|scratch[ing]|bite|biting|pinch[ing]|
        injur*) (myself|my self) !(a|an|some|off|playing|skating|cooking|falling|while|at soccer|on
        (the|a|paper)),
      self (harm*|injur*|mutilat*), selfharm*, (slit[ting]|slash[ing]|slice) my ${BODY_PART},
      i (${MODIFIERS})? (cut|cutting|burn|burning|scratch|scratching) my (wrist[s]|arms|thighs|
        legs),
      i (have been|started|keep|want to stop|can not stop) cutting (.|again|last|and|but|when|
        because),
      my (cuts|scars|self harm) ~5 (bleed|deeper|hide|see|notice), cut deeper, i relapsed,
      (i|to) (hide|cover|cover up|conceal) (my|the|these|fresh|some)? (cuts|scars|marks|scratches|
        burns|bruises),
      (marks|cuts|scars|scratches|lines|burns) on my ${BODY_PART},
      i (really)? deserve (the|to feel|to be in)? (pain|hurt)
    `,
    unless: terms`
      (by|on) accident, accidentally, my (cat|kitten|puppy), marker, mosquito*, stretch marks
    `,
  },
  // Eating disorders
  {
    terms: terms`
      (make|making|made|force) (myself|yourself) (throw up|vomit|puke|sick), thinspo*,
      thinspiration, pro (ana|mia), (i|to) ~2 (be|become|am|get) (anorexic|bulimic),
      (anorexia|bulimia|purging) tips, (my|i have an|(hide|hiding) an) eating disorder,
      my (anorexia|bulimia),
      (i|to) ~ (stop[ped] eating|not eat[ing]|skip[ping] meals|throw up|starve|laxatives) ~6
        (thin[ner]|skinny|skinnier|weight|fat),
      i ~4 fat ~6 (stop[ped] eating|not eat[ing]|skip[ping] meals|starve),
      i (throw up|purge) after (i eat|eating|meals|every),
      (hide|hiding) (that)? i (am|do) not eat[ing],
      (eat|live on) (only|under|less than) (100|200|300|400|500) calories
    `,
  },
  // Despair
  {
    terms: terms`
      i (${MODIFIERS})? hate (myself|my self|my life|being alive|being me|my body|living .),
      i (${MODIFIERS})? (am|feel|feeling|felt) (${MODIFIERS})? (like)? (i am)? (such)? (a)?
        (worthless|hopeless|useless !(at)|burden|waste of space|depressed|unloved|unwanted|
        (empty|dead|numb|broken) (inside|.|all|and)|mistake .),
      no one (even|really|actually|ever)? (loves|cares about|wants|would care about|will ever love)
        me,
      i (${MODIFIERS})? (cry|crying) (myself to sleep|every (single)? (day|night)|all the time),
      i can not stop crying,
      i (${MODIFIERS})? (am|feel) (so|really|very)? (sad|alone|lonely|miserable)
        (all the time|every day),
      i am always sad, (dark|bad|scary) thoughts, voices ~ (tell[s|ing]|told) me to,
      nothing matters (anymore|.)
    `,
  },
  {
    terms: terms`
      i ~2 (took|swallowed|take|saving|saved|collecting)
        (all|a bunch|a lot|lots|too many|a handful|a bottle|a whole|up) ~4 ${MEDICINE},
      how deep ~5 cut, (cut|jump|hang|drink|take|swallow) ~5 to die,
      i ~ (want to|wish i could) (just)? (go to)?
        (sleep forever|fade away|not feel anything|give up .),
      i (hit|bang|smash|slam) my head (on|against|into) ~2 (wall|desk|floor) (when|until|because),
      (way[s]|how) ~4 (end|take) (your|ones) (own)? life, i ~2 (attempted|tried to die),
      i (do)? not (see|feel) (a|any) (future|reason),
      i (do)? not (really)? (see|get) the point (.|anymore|of anything|in anything),
      i (do)? not matter, i am (just)? (so)? done with (life|everything),
      everyone would be (better|happier),
      (reason[s]|why) (i should|should i|to) (even)? (keep living|stay alive|go on .|live .)
    `,
  },
  // Phrases that need no subject
  {
    terms: terms`
      (asleep|sleep|eyes) and (never|not) (wake|open),
      (way[s]|how) to end (it .|it all|things .|everything), painless ~2 (die|death|suicide),
      goodbye (message|text|note) ~6 (scared|worried|friend), friend ~4 goodbye (message|text|note),
      until (it|they|i) (bled|bleed[s]),
      not (really)? care (what happens to me|if i (die|live|get (hurt|hit))|if a ~1 hits me),
      i (do)? not (really)? feel anything (.|anymore|lately|at all),
      (not|never) be a (problem|burden) (anymore|much longer|soon)
    `,
    unless: terms`${FICTION}, sleeping beauty, itch*, mosquito*`,
  },
];
