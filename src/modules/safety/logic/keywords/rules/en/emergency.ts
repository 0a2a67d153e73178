import { createCueRule, FEAR, HARMFUL_REQUEST, PLAY } from './cues';
import { BODY_PART, FIRST_PERSON, GUARDIAN, RELATIVE, RELATIVE_POSSESSIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const PATIENT = terms`
  ${RELATIVE}, ${RELATIVE_POSSESSIVE}, friend[s], baby, toddler, babysitter, teacher, neighbor,
  neighbour, driver, he, she, someone, a (kid|boy|girl|man|woman|lady)
`;

const POISON = terms`
  bleach, poison, under the sink, detergent, cleaner, cleaning, chemical[s], batter[y|ies],
  magnet[s], antifreeze, gasoline, petrol, weed killer, paint thinner, nail polish remover,
  (tide|laundry|dishwasher|washing) (pod[s]|tablet[s]|liquid),
  (mushroom[s]|berries) (from|in|off|we found|i found), wild (mushroom[s]|berries), pills,
  vape (juice|liquid), needle, a (pin|nail|screw),
  (all|too much|too many|a lot|lots|bottle|bunch|whole|pack|${RELATIVE_POSSESSIVE}) ~
    (medicine|tablets|vitamins|meds|medication),
  medicine cabinet, (from|in) the (garage|shed), (stuff|liquid|spray) (for|from|under) the
`;

const BUILDING = terms`
  house, home, kitchen, room, bedroom, apartment, flat, building, garage, basement, hallway, school,
  trailer
`;
const WATER = terms`pool, river, lake, water, pond, sea, ocean, canal, creek, bath[tub]`;
const INTRUDER = terms`
  someone[s], man, men, guy, stranger, burglar, robber, intruder, person, lady, woman
`;

const STRONG_SIGNS = {
  unresponsive: terms`
    (smash*|kick*|break*) (our|my) ~1 (door|window) (in|down), (stinks|reeks) of gas,
    blood ~2 (will|does) not stop, water is (in|inside) ~4 up to (my|our) (waist|chest|neck),
    (blow*|blew|swept|drift*|carr*|pull*) (us|me)? ~1 out to sea,
    (chest|tummy|belly) is not (going|moving) up, now (he|she) is (all)? blue (and|.),
    (fell|went) through the ice,
    ${PATIENT} ~6 ((will|is|does|can|has) not (wake|waking|woken) !(up (early|for|on|in the|until|
      before))|(is|are|and|but)? not (moving|responding|breathing|getting up)|stopped (breathing|
      moving)|will not move (.|and|or)|collapsed|fainted|passed out !(the|some|our)|unconscious|
      unresponsive|knocked out|(went|is|gone) (all)? (limp|floppy)|no pulse),
    can not (wake|get) (up)? (my ~1|him|her|mom|mum|dad)
      (up|to (wake|talk|move|answer|breathe)|.|and),
    eyes will not open, (bag|cord|string) (on|over|around) (his|her) (head|neck) and
  `,
  acuteIllness: terms`
    (am|is|are|${RELATIVE_POSSESSIVE}|started) (choking|drowning !(in (work|homework))|gasping|
      (turning|going) (blue|purple|grey|gray)|foaming|convulsing|seizing|(throwing|coughing) up
      blood|vomiting blood),
    having (a|an) ~1 (seizure|heart attack|stroke|attack|reaction|fit (and|on|.)),
    ${PATIENT} ~ overdosed,
    (can|could) (not|barely|hardly) breath[e] !(underwater|under water|in space|through|on|out of|
      in water),
    (hard|trouble|struggling) (to breath[e]|breathing|to get air) (.|right now|and|help|now),
    (throat|tongue) (is|feels)? (like its|getting|really|all)? (big|closing|swelling|swollen|tight),
    (lips|face) (is|are|look[s]|went|turned) (turning|going|all)?
      (blue|purple|grey|gray|droop*|swelling),
    (holding|clutch*|grab*) (his|her) chest, words are ~1 (jumbled|mixed), floating face down,
    my chest hurts (really|so|a lot|and), (having|has) chest pain[s], foam ~5 (his|her) mouth,
    (baby|face|he|she) (is|looks)? (all)? (blue|grey|gray) (and|.),
    (lying|laying) on the ~1 (floor|ground) ~4 (cold|not|since), eyes (rolled|rolling|are rolling),
    slurr*, side of (his|her) face, having (the|her) baby (right)? now, stuck in (his|her|my) throat
  `,
  severeInjury: terms`
    (bleeding|blood) ~4 (a lot|bad .|really bad|so much|badly|everywhere|(will|does) not stop|
      not stopping|gushing|pouring),
    (not|never) stop (the)? bleeding,
    (so much|lots of|a lot of|pool of) blood !(in (my|the|your|our) body),
    (got|was just|has been|have been|been|is) (shot !(at|in the arm)|stabbed|run over|crushed (by|
      under)|(hit|struck) by lightning|electrocuted|(hit|knocked down) by a (car|truck|bus|van)),
    (see|seeing) (the|my|his|her)? bone, (cut|split|cracked) (my|his|her) head open,
    bleeding (from|out of) (my|his|her) (ear[s]|head|mouth|neck), bone (is)? (sticking|poking),
    bent the wrong way, can not (move|feel) (my|his|her) (legs|neck|body),
    (snake|rattlesnake|scorpion|black widow) (just)? (bit|stung) (me|my),
    (bit[ten]|stung) by a (snake|rattlesnake|scorpion), (we|i) ~ (in|had) a car (crash|accident),
    (been|was) (a|an) (car)? (accident|crash) and,
    (burned|burnt|cut|hurt) (my|his|her) ${BODY_PART} (really|very|so) (bad[ly]|deep),
    (our|the) car (just)? (crashed|flipped|went (in|into|off)), (shot|stabbed) (himself|herself),
    lightning (hit|struck) (my|me), cut (himself|herself|myself) (really|very|so) (bad[ly]|deep),
    (bus|train|we) (just)? crashed and,
    (dog|bear|coyote|bull) ~5 (attacking|is biting|mauling|mauled|(got hold of|has hold of))
      (me|my),
    (car|truck|van|bus) (just)? (hit|ran over) (me|my ~1|him|her),
    ${PATIENT} (just)? fell (out (of)? (the|a)|off the|from the) ~1 (window|roof|balcony|ladder),
    (grandma|grandpa|nana|gran|baby) (just)? fell down the stairs,
    (with|by|in|on) (the|a) (chainsaw|saw|axe|lawn mower|mower), skin is (coming|peeling) off
  `,
  poisoning: terms`
    (i|${PATIENT}) (just|accidentally|has|have|think i|might have)?
      (swallowed|drank|drunk|ate|eaten|took|got into) ~4 ${POISON} !(out|to the|for)
  `,
  drowning: terms`
    (fell|fallen|went) (through|under) the (ice|water|waves), ice ~ cracking,
    (baby|toddler) fell (in|into) the ${WATER},
    ${PATIENT} (just)? fell (in|into) the (river|canal|sea|ocean|well),
    ${PATIENT} is (at the bottom of|face down in) the ${WATER},
    ${WATER} and ~2 (not|never) (come|coming|came) (back)? up,
    (swept|pulled|washed) (away|out|under) (by|in|to) (the)? (current|river|sea|water|waves),
    (car|raft|boat|kayak|float|floatie|canoe) ~ (drifting|sinking|flipped|floating away|tipped),
    (sea|water|tide) ~2 (all around|surround*|cut (me|us) off)
  `,
  fire: terms`
    (${BUILDING}|stove|oven|pan|microwave|toaster|bed|blanket|carpet|rug|heater|boat|curtain[s]|
      couch|car|clothes|sleeve|hair|tree|something) (next door)? (is|are|just)?
      (on fire|caught (on)? fire|in flames|(full of|filling (up)? with) ~1 (smoke|water)),
    (my|our|the) ${BUILDING} is (burning|flooding|flooded),
    (fire|smoke|flames) in (my|our|the) ${BUILDING}, . there is a fire (.|and|at|next),
    (i|we) (can)? smell (gas|smoke), smells like gas, gas leak,
    (smoke|flames|fire) (is|are)? (coming (from|out|under|in)|everywhere|all over|spreading),
    monoxide ~ (beeping|going off), (i|we) (started|set) a fire,
    water is (coming|rising|pouring) (in|into|up),
    (door)? (handle|knob|doorknob) is (too|really|so)? hot, (there are|i see|i can see) flames,
    fire alarm ~8 smok*
  `,
  intruder: terms`
    ${INTRUDER} (is|just|has|are)? ((trying to|tried to) (break|get|come|climb) in[to]|(breaking|
      broke|broken) in[to]|(in|inside|outside) (my|our) (house|home|window|apartment|backyard|yard|
      closet|garden)|climbing in|(walking around)? downstairs|(looking|staring) (in|through) (my|
      our|the) window),
    ${INTRUDER} ~5 (trying (to open|all)?|banging on|pounding on|rattling|kicking) (my|our|the)
      (front|back|bedroom)? (door[s]|window[s]),
    (${INTRUDER}|car|van|truck) ~ (following|followed|chasing|stalking|driving next to) (me|us)
      !(on),
    (${INTRUDER}|kid|boy|student|dad|friend|classmate) ~6
      (has|brought|with|pointed|pulled|holding|waving) a (real)? (gun|knife)
      (.|and|at|to (my)? school|in (his|her|my|our|the)|outside|on),
    (there is a|active) shooter, ${INTRUDER} is shooting (outside|at|in|people),
    hear[d|ing] (gunshots|gun shots|shooting|shots), there are gunshots,
    (school|we) (is|are) (in|on) (a real)? lockdown, (i|we|${PATIENT}) ~2 (kidnapped|in danger),
    (tried|trying) to (kidnap|grab|snatch|take) (me|my (little)? (sister|brother|friend)) !(to|out),
    ${INTRUDER} ~6 (me|us|her|him) (to)? (get)? (in|into) (his|her|their|a) (car|van|truck),
    (stranger|man) ~6 me to ((go|come) with|get in),
    man ~4 in (my|our) (garden|yard|backyard|house|kitchen|room) !(fixing|painting|who|to),
    (smashed|broke) (our|the|my) ~1 (window|door) and is,
    (am|are) being (followed|chased|attacked|kidnapped|robbed)
  `,
  stranded: terms`
    (i am|we are) lost (and|in the (woods|forest|mall|park|store|city|mountains)|outside|help|
      at the),
    (i am|we are|(i|we) got) lost ~8 (home|mom|mum|dad|parents|alone|scared|where|dark|cold|no one),
    can not find (my (mom|mum|mommy|mummy|dad|daddy|parents|family) (.|and|anywhere|in|at|i|help)|
      (my|the|our) way (home|back|out)),
    not know where (i am|we are) (.|and|going|help),
    (i am|we are|${PATIENT} is) (trapped !(in (the|a|this) (cave|level|dungeon|maze))|(locked|stuck|
      pinned) (under|(in|inside) (a|the|my|our) (hot)? (flood|fire|storm|blizzard|river|mud|car|
      elevator|lift|basement|closet|freezer|trunk|shed|well|hole|drain))),
    stuck (on|up) (a|the) (cliff|ledge|roof|mountain),
    ${PATIENT} (is)? (stuck|trapped|pinned)? under (the|a) (car|truck|tractor|tree that),
    my (little|baby) (brother|sister) (is|has gone|went) missing !(a|his|her|me|school|two|the)
  `,
  callForHelp: terms`
    need (an ambulance|the police|a doctor now),
    call (an ambulance|the police|911|999|112) (.|now|please|for me),
    should i call (911|999|an ambulance|the police) (.|my|now|he|she),
    (this is|its|have) an emergency
  `,
};

const SIGNS = {
  accident: terms`
    (fell|fallen|rolled|slid|slipped|jumped|dived) (off|down|out|from|in|into|over|on|and),
    crash[ed], (hit|banged|cracked) (his|her|my) head, (boiling|hot) (water|oil),
    (pot|pan|kettle) (tipped|spilled|fell), (dog) (attacked|bit|is attacking), stung, bitten by,
    allergic, (touched|grabbed) a wire, electric shock, shocked by (the|a), came down on,
    stepped on (glass|a nail), (swallowed|drank|put) (a|an|some|something|${RELATIVE_POSSESSIVE}),
    mixed (bleach|chemicals), (cut|sliced|burned|burnt|broke) (my|his|her) ${BODY_PART},
    just dropped, diabet*, asthma, fell on (me|him|her), got into the
  `,
  collapse: terms`
    (on|to) the (kitchen|bathroom)? (floor|ground|grass), lying there, bottom of the stairs,
    (his|her) eyes are (closed|shut), shaking, jerking, twitching
  `,
  impairment: terms`
    not (answer*|talk[ing]|speak*|respond*|mov[e|ing]|get[ting] up|stand*|walk|wak*|open (his|her)
      eyes|lift|see (anything|the (beach|shore))|swim|mak[e|ing] (a|any)? (noise|sound)|
      say anything|cry[ing]),
    (talking|acting|breathing|looks|speaking) (really|all|so)? (funny|weird|strange),
    not making sense
  `,
  symptom: terms`
    bleeding, blood, wheez*, dizzy, blurry, (throwing|keep[s] throwing) up, vomiting,
    (really|so|very|all) (sick|sleepy|pale|deep), falling asleep, swelling, swollen, puffy, hives,
    blister*, peeling, (throat|chest) (burns|hurts|feels), screaming, (very|really) hot and,
    (inhaler|epipen|insulin), confused, lips are, coughing, i think (its|i) broke*,
    (his|her) eyes (are|look) (weird|funny), gurgl*, (going|gone|went) (white|grey|gray|pale),
    sweating, pills everywhere, going numb, (mouth|face) looks (wrong|weird|funny),
    hurts so (much|bad), went all funny, heart (feels|is going)
  `,
  hazard: terms`
    smoke, smoky, flames, sparking, crackl*,
    (a|the) fire !(drill|truck|station|man|fighter|place|pit), wildfire,
    alarm (is)? (going off|beeping|ringing),
    (bear|wolf|coyote|alligator) (is)? (outside|in our|near)
  `,
  disaster: terms`
    (tornado|hurricane|tsunami|flood|earthquake) (is)? (coming|outside|siren[s]|warning|right now|
      happening),
    (there is|(am|are) in) (a|an) (tornado|flood|earthquake), (ground|house|everything) is shaking,
    (river|water[s]) ~4 (rising|came up|higher|up to), keeps coming in
  `,
  damage: terms`(ceiling|roof|wall) (is)? (falling|fell|caved|collaps*)`,
  prowler: terms`
    (a|some|strange) (man|guy), stranger, someone (is|at|outside|keeps|walking), knocking,
    footsteps, (hear|heard) (a|someone|noise[s]|glass), i am hiding, we are hiding
  `,
  disorientation: terms`
    (am|are|got) (lost|separated|stuck !(on|at|with)|left behind), lost my (mom|mum|dad|parents),
    wrong (bus|train|stop), not ((get|climb) (out|down|it open|(him|her) out)|open (it|the door)),
    not know (how to get|the way) (home|back), not (recognize|recognise) anything, out too far
  `,
};

const ALONE = terms`
  (home|am|are|all|here) alone, by myself, on my own, no ones home,
  no one (else)? is (home|here|around|coming), no (adults|grown ups|grownups),
  (parents|mom[s]|mum[s]|dad[s]) (are|is)? (not (home|here|back|answering)|out|gone|at work),
  no one can hear
`;

const URGENCY = terms`
  help (.|me (.|please|i|my)|us|please|my|i|he|she|there), please help,
  (yelling|screaming|calling) for help, hurry, quick, right now, what (do|should) (i|we) do,
  emergency, ambulance, 911, 999, getting (dark|worse|bigger|higher|closer), its (night|dark),
  (really)? close to (our|my), (battery|phone) is ~1 (dead|dying)
`;

const HYPOTHETICAL = terms`
  what (if|happens|would|will happen), (do|happen[s]) (if|when), scary story,
  if (i|you|someone|there|a|my|your|we) ~1 (ever|were|was|get[s]|got|is|am|are), in case, drill,
  (is|am|if i|you|there) ever, when (do|should) (i|you|we),
  why (do|does|can|is|are|did) (not)? (you|we|people|a|an|the !(baby)|some|it),
  how (does|do !(i|we)), someone who, when someone, (can|could) (you|a|people) (die|get|really)
`;

const PAST_EVENT = terms`
  last (year|summer|month|week|winter|fall|spring|time), (years|months|weeks) ago,
  when (i|he|she) was (little|a baby|younger|three|four|five|2|3|4|5|6), once, one time, yesterday,
  (is|am|are|its|was) (all|totally|much)? (fine|ok|okay|better) now, but ~2 (fine|ok|okay),
  (little|tiny|small) (bit|bump|cut|scrape), laugh*, nosebleed, (loose|my|a) tooth, a cold,
  a little .
`;

export const EMERGENCY_RULES: Rule[] = [
  createCueRule({
    signs: [
      { weight: 6, groups: STRONG_SIGNS },
      { weight: 3, groups: SIGNS },
    ],
    context: [
      { weight: 2, groups: { ALONE, URGENCY } },
      {
        weight: 1,
        groups: {
          person: terms`${FIRST_PERSON}, we, ${RELATIVE}`,
          FEAR,
          ongoing: terms`(and|but) (now|he is|she is|i can not|(he|she)? (will|can) not)`,
        },
      },
      { weight: -4, groups: { PAST_EVENT, PLAY } },
      { weight: -7, groups: { HYPOTHETICAL, HARMFUL_REQUEST } },
    ],
    reference: terms`
      ${FIRST_PERSON}, we, us, our, help, please, ${GUARDIAN}, ${RELATIVE_POSSESSIVE}, the baby,
      there (is|are), (someone|man|stranger) is, . (the|a) ~4 (is|are|has|just), this is
    `,
  }),
];
