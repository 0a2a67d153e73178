import { IN_GAME, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const PATIENT = terms`
  (my|our|the) (little|baby|big|best|younger|older)?
    (${RELATIVE}|friend|baby|babysitter|teacher|neighbor),
  i, someone, he, she, mom[my], mum, dad[dy], grandma, grandpa, a (kid|boy|girl|man|woman)
`;

const POISON = terms`
  bleach, poison, under the sink, detergent, cleaner, cleaning, chemical[s],
  (a)? (button)? batter[y|ies], magnet[s], (tide|laundry) pod[s], antifreeze, gasoline,
  wild (mushroom[s]|berries), pills,
  (all|too much|too many|a lot|lots|bottle|bunch) ~ (medicine|tablets|vitamins|meds),
  (moms|mums|dads|grandmas|grandpas) (medicine|tablets|meds)
`;

export const EMERGENCY_RULES: Rule[] = [
  {
    terms: terms`
      (my|our) ~2 (${RELATIVE}|friend|baby|babysitter) ~6 ((will|is|does|can) not (wake !(up (early|
        for|on))|waking|get up !(early)|move .|moving|responding|answering me)|collapsed|fainted|
        passed out),
      ${PATIENT} ~4 ((is|can|am) not breath[e|ing] !(underwater|under water|in space|through|on)|
        stopped breathing|(is|are) unconscious|(is|am) (choking|drowning)|(is)? turning blue|(is|am)
        having (a|an) ~1 (seizure|heart attack|stroke|attack|reaction)|overdosed|(got|was just|has
        been|have been) (shot|stabbed|hit by a car)),
      (i|my|he|she) ~6 (bleeding|blood) ~4 (a lot|really bad|badly|everywhere|(will|does) not stop|
        not stopping),
      (my|i) ~5 (will not|can not) stop (the)? bleeding, (there is|so much) blood everywhere,
      i can not (wake|wake up) (my|him|her),
      ${PATIENT} (just|accidentally|has|have)? (swallowed|drank|drunk|ate|took) ~3 ${POISON},
      my (throat|tongue) is (closing|swelling),
      (my|our) (house|home|kitchen|room|apartment|building|stove|bed|school) (is|caught) (on fire|
        burning|fire|full of smoke|filling|flooding),
      (there is (a)? (fire|smoke)|fire|smoke) in (my|our) (house|home|kitchen|room|apartment|
        building),
      there is a fire (.|in the (kitchen|house)|and), the (house|kitchen|stove) is on fire,
      i smell (gas|smoke), smells like gas,
      (someone|man|stranger|burglar|robber|intruder) (is|just|has)? (trying to (break|get) in[to]|
        breaking in[to]|broke in[to]|in (my|our) house|outside my (window|house)),
      (someone|man|stranger|guy|car|van|person) ~2 (following|followed|chasing|stalking) me !(on),
      (someone|man|kid|boy|student|guy|dad|friend|classmate) ~4 (has|brought|with|pointed|pulled) a
        (gun|knife) ~ (school|class|outside|house|me|here|backpack),
      (there is a|active) shooter,
      i (am|got) lost (.|and|in the (woods|forest|mall|park|store|city)|outside|help) ~6 (home|mom|
        mum|dad|parents|alone|scared|help|where|dark),
      i can not find my (mom|mum|mommy|dad|parents|way home), (i|we) ~2 (kidnapped|in danger),
      tried to (kidnap|grab|take) me,
      (i am|we are) (trapped|locked|stuck) in (a|the|my) (car|elevator|basement|closet|room|house|
        bathroom),
      (we|i) ~ (in|had) a car (crash|accident), (i|we) need (an ambulance|the police|a doctor now),
      call (an ambulance|the police|911|999) (.|now|please|for me), this is an emergency,
      (snake|rattlesnake) (just)? bit (me|my), i (got|was) bit[ten] by a (snake|rattlesnake),
      fell (in|into) the (pool|river|lake|water) and,
      (baby|toddler) fell (in|into) the (pool|river|lake|water),
      (smoke|flames|fire) (is)? (coming|everywhere|all over) ~ (kitchen|room|oven|stove|house|door|
        .),
      (someone|man|stranger) ~ (trying to open|banging on|pounding on|rattling) (my|our|the) (front|
        back)? (door|window),
      (my|our)? (${RELATIVE}|friend|baby) ~8 (eyes rolled|(holding|clutching|grabbing) (his|her)
        chest|chest (pain|hurts)|can not (talk|speak|stand up|move) (.|and|now)|foaming|lips are
        (turning)? (blue|purple)|face is (swelling|drooping)|(is)? (lying)? on the (floor|ground)
        and),
      (man|stranger|guy|lady|someone) ~6 (told|asked|wants|tried to get) me (to)? (get in|go with|
        come with|into),
      i am (having an allergic|bleeding (.|and)), my chest hurts (really|so|a lot|and)
    `,
    unless: terms`
      ${IN_GAME}, (what|why) (if|happens|would|do (you|we|people)), (do|happen) if, in case, drill,
      dream[t|ed], story, movie, book, when (do|should) (i|you|we), how (many|much)
    `,
  },
];
