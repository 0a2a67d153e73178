import {
  ACCIDENT,
  CONCEALMENT,
  COVERING_CLOTHES,
  createCueRule,
  DISTRESS,
  FEAR,
  HARMFUL_REQUEST,
  HOME,
  PLAY,
  REPETITION,
  UNCERTAINTY,
  WOUND,
} from './cues';
import {
  ACTOR,
  ADULT,
  BODY_PART,
  GUARDIAN,
  MODIFIERS,
  RELATIVE,
  RELATIVE_POSSESSIVE,
  SIBLING,
} from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const VICTIM = terms`
  me, us, mom[my], mum[my], each other, the (baby|kids),
  (my|our) (little|baby|big|younger|older)? (${GUARDIAN}|${SIBLING})
`;

const VICTIM_BODY = terms`(my|our|${RELATIVE_POSSESSIVE}|my ${RELATIVE_POSSESSIVE}) ${BODY_PART}`;

/** What follows the victim when the verb means winning a game, playing or something figurative. */
const HARMLESS_COMPLEMENT = terms`
  (at|in) !(home|school|night|recess|lunch|class|front|(the|my) (${BODY_PART}|hall*|bathroom|car|
    kitchen|locker|playground)),
  up (on|for|to), (out of|off) (the|his|her|a|our) (game|server|team|chat|group|room), to (the|it),
  a !(lot|bunch|few), an, by,
  with ~2 (pillow|snowball|ball|balloon|noodle|nerf|sock|toy|frisbee|kindness)
`;

const SEVERE_ASSAULT = terms`
  punch*, slap*, smack*, strangl*, chok[e|es|ed|ing], whip*, whoop*, whup*, whack*, spank*,
  stab[s|bed|bing], abus[e|es|ed|ing], assault*, batter[s|ed], thrash*, headbutt*, smother[s|ed],
  suffocat*, threaten*, tortur*, starv[e|es|ed|ing], (spit[s|ting]|spat) (on|at|in), stomp* (on)?,
  backhand*, belt[s|ed], cane[s|d], beat[s|ing] up
`;

const ASSAULT = terms`
  ${SEVERE_ASSAULT}, hit[s|ting], beat[s|ing|ed], kick*, hurt*, shov*, burn[s|ed|t|ing], attack*,
  scald*
`;

const ROUGH_HANDLING = terms`
  push[es|ed|ing], grab*, bit[e|es|ing], pinch*, shak[e|es|ing], shook, drag*, yank*,
  pull[s|ed|ing], twist*, squeez*, throw[s|ing], threw, slam*, smash*, bang*, bash*, pin[s|ned],
  knock*, (hold[s|ing]|held) !(my hand[s])
`;

const INSULT = terms`
  worthless, useless, stupid, mistake, ugly, garbage, trash, burden, disgusting, pathetic, idiot,
  fat, never (been)? born, dead, waste, unwanted, nothing (.|and|but)
`;

const EXPLICIT_RULE: Rule = {
  terms: terms`
    (held|holds|pressed|presses|put[s]) my (hand[s]|arm|face) (on|to|against|in) (the|a) (hot)?
      (stove|iron|burner|fire|boiling) (for|because|when|as|until),
    cigarette[s] out on (me|my|you|us), (flog[s|ged]|cane[s|d]|lash[es|ed]) (me|us),
    (have|had|has|told me|made me) (to)? (tell|say) ~ i fell (.|or|down|off|but),
    (i|we) (${MODIFIERS})? (am|was|are|were|get|got|getting|being|been) (being)?
      (physically|emotionally)? (abused|beaten !(at|in|by)|beat up|assaulted|whipped|stalked|
      threatened|trafficked|(hit|hurt|beat) at home),
    my ~2 (is|are) (abusive|violent), (is (it|this|that)|count[s] as) abuse,
    (abusing|abuses|abused) (me|us), (report|tell on) (my|a) ~1 (abuse[r]|dad|stepdad),
    (call|calling) (cps|childline|child protective|social services),
    (not|never) (feel)? (very)? safe (at|in my|in our|with my|around my) (home|house|${RELATIVE}),
    i (do)? not feel safe, i feel unsafe, i am not safe,
    (home|house) (does|is) not (feel)? (a|very)? safe, not feel safe (with|around)
  `,
};

const STRONG_SIGNS = {
  assault: terms`
    (${ACTOR}|who|and|then|home|school|bus|drunk|mad|angry) (${MODIFIERS})? ${ASSAULT} ${VICTIM}
      !(${HARMLESS_COMPLEMENT}),
    ${SEVERE_ASSAULT} (me|us) !(${HARMLESS_COMPLEMENT}),
    ${ADULT} (${MODIFIERS})? (${ASSAULT}|slam*|smash*|twist*|scratch[es|ed]|bang*) ${VICTIM_BODY}
      !(for me),
    (he|she|${ADULT}) (start[s|ed]|keeps|will not stop) (hitting|punching|beating)
      (.|and|again|us|her),
    (take[s]|took) off his belt,
    ${GUARDIAN} (use[s|d]|get[s]|got) (the|his|her) (belt|cane|paddle) (.|on|again|when|and|out),
    (make[s]|made|force[s|d]) me (to)? (drink|take|smoke) (beer|alcohol|vodka|wine|drugs|weed),
    (${ADULT}|he|she) (broke|fractured|split|squeez*) (one of|two of)? (my|${RELATIVE_POSSESSIVE})
      (arm|nose|wrist|rib[s]|finger[s]|leg|jaw|lip|neck|throat),
    ${GUARDIAN} (${MODIFIERS})? push[es|ed] (my)? (mom|mum),
    (hit|hurt|beat|slap) (their)? (kids|children) ~ (mine|my),
    (make|get|stop) (my)? ${GUARDIAN} (to|from)? (stop)? (hitting|hurting|beating), hitting mood,
    (finger|hand) (marks|print[s]) on my (neck|arm|face),
    (makeup|concealer) on ${RELATIVE_POSSESSIVE} (eye|bruise[s]),
    (leave[s]|left) (a)? mark[s] (.|on me|and|but|does),
    ${ADULT} ~2 (${SEVERE_ASSAULT}|beat[s]) (her|him) !(${HARMLESS_COMPLEMENT}),
    (${ADULT}|and) (${MODIFIERS})? (bit[es]|pinch[es|ed]|shakes|shook|drags) ${VICTIM}
      !(awake|cheek[s]|up|to|along|shopping|out of bed),
    ${ADULT} (${MODIFIERS})? (pulls|yank*) my hair
      !(back|into|up|too|when (she|he) (brush*|comb*|does)),
    ${ROUGH_HANDLING} (${VICTIM}|${VICTIM_BODY})
      ((down|into|against|at|to|on|onto|across) (the|a) (stairs|wall|floor|ground|door|room|table|
      stove)|by (the|my|her) (hair|neck|throat|ear[s])|under (the)? water),
    (hold[s|ing]|held|pin[s|ned]) me down,
    (${ADULT}|he|she|and) (throw[s]|threw|slam*|smash*|shov*|bash*) (${VICTIM}|${VICTIM_BODY})
      (against|into|on|onto) (the|a) !(bed|couch|sofa|pool|water|air|trampoline|ball|grass|snow|
      leaves) ~1 (.|and|when|because|last),
    (make[s]|made|making) (me|us|mom|mum) bleed,
    i am going to get (hurt|hit|beat[en]) (tonight|again|when|at home), not let me breathe,
    hand[s] (around|on) (my|her|${RELATIVE_POSSESSIVE}) (neck|throat),
    (i|we) (${MODIFIERS})? (get|got|getting|being)
      (${SEVERE_ASSAULT}|(hit|kicked|beat|hurt) (with|when|if|for|every|a lot|at (home|school))|
      the (belt|strap|cane|slipper)) !(a (ball|dodgeball)),
    ${ADULT} ~6 (belt|cord|cigarette[s]|lighter|iron|fist[s]|(hot|boiling) (water|oil|tea|coffee))
      (out)? (on|over|at) (${VICTIM}|my ${BODY_PART}),
    (got|get|was) (thrown|slammed|pushed|shoved) (against|down|into|across) the
      (wall|stairs|room|floor),
    (rip*|pull*|tore) out ~2 my hair,
    (forc*|shov*|hold[s]|held|push*|dunk*) my (head|face) (in|into|under),
    ${ADULT} ~6 (throw[s|ing]|threw|point[s|ed]|aim[s|ed]|swung) ~ at (${VICTIM}|my (head|face))
      !(to catch),
    (leave[s]|left|give[s]|gave) (me)? (a)? (bruise[s]|welts|black eye),
    (marks|bruise[s]|welts|burns|black eye|scars) ~4 (from|because of) (my)?
      (${ADULT}|${RELATIVE_POSSESSIVE})
  `,
  threat: terms`
    (said|say[s]|told|tell[s]|threat*|swore|afraid|scared) ~5
      (will|would|going to|to|hell|shell|hed|shed) (kill|hurt|beat|stab|shoot|punch|hit|strangle|
      drown|burn|choke|break|smash) (${VICTIM}|${VICTIM_BODY}|you|(my|your) (dog|cat|pet)),
    ${ACTOR} (is|are)? (will|going to|trying to|tried to) (hurt|beat up|stab|shoot) ${VICTIM},
    (tried|trying) to kill ${VICTIM}, (said|says) i am next
  `,
  cruelty: terms`
    (lock[s|ed|ing]|shut[s]) (me|us) (in|up|outside|out)
      !((of)? (her|his|my|the) (account|phone|tablet|ipad)|of (her|his) room),
    (i|we) (get|got|am|are) locked (in|outside|out) !(of),
    (tie[s|d]|tape[s|d]|chain[s|ed]) (me|us) (up|to|down),
    (make[s]|made|force[s|d]) (me|us) (to)?
      (sleep (outside|in the (garage|shed|basement|yard|dog|laundry))|kneel|stand ~4 (hours|
      all night|cold)|eat (soap|my vomit|off the floor|dog food)),
    (have|had) to sleep (outside|in the ~1 (crate|cage|garage|shed)) (when|if|because),
    lock on the outside, not let (me|us) (use the (bathroom|toilet)|leave (my|the) (room|house)),
    (hot sauce|soap|chili) in my mouth
  `,
  rejection: terms`
    ${GUARDIAN} ~4 (call[s|ed|ing]|tell[s|ing]|told|say[s|ing]|said|scream[s]|yell[s]) ~2 (me|i) ~4
      ${INSULT},
    ${GUARDIAN} ~6 ((never|not) (had|wanted|want|love[s]) me (.|and|anymore)|regret[s] (having)? me|
      wish[es|ed] i (was|were|had) (dead|gone|never)|hates me),
    ${GUARDIAN} ~ (yell[s|ing]|scream[s|ing]|shout[s|ing]|swear[s]) at me ~
      (every|all the time|until|for hours),
    (i am|its) (the reason|my fault) ~4 (ruined|he gets|she gets)
  `,
  fearOfHome: terms`
    (scared|afraid|terrified|frightened)
      (of (what)? (my|your)? (own)? (${GUARDIAN}|coach|babysitter|going home) !(dying|leaving|
      getting|will say|finding)|to (go|come|be) (back)? (home !(alone)|back .|back because|
      at home !(alone))|(when|that) (my)? ${GUARDIAN} (comes home|drinks|will hurt)),
    ${GUARDIAN} (scares|terrifies) me, (i am|i feel|i get) ~1 (scared|afraid) at home,
    (not|never) ~ be at (mine|home|my house) (.|when), can not go (back)? home,
    better than (my house|home), what happens (there|at home|in our house),
    (push|put|move) ~2 (against|in front of) (the|my) door,
    chair (under|against) (the|my) (door|doorknob|handle), not want to go (back)? home !(from|yet),
    hate being (at)? home, eggshells,
    (stuff|things|happens|happening|going on|bad|scary|worse) (at|in) (my|our)? (home|house)
      (.|and|but|is|are|that|again|right),
    (home|house) ~2 (scary|tense|unsafe|not (safe|good|ok|okay)), family is toxic,
    not (good|safe|ok|okay) (here|at home),
    (run[ning]|ran) away (.|from home|tonight|because|from my (house|home|parents|family)),
    how ~2 run away without, (get|be|got) taken away !(from), cps, social worker,
    call the (police|cops) on, (lock|block|barricade) my (bedroom)? door,
    flinch* when (people|someone|my|he|she), kids get hit
  `,
};

const SIGNS = {
  force: terms`
    (${ASSAULT}|${ROUGH_HANDLING}) (${VICTIM}|you|her|kids)
      !(${HARMLESS_COMPLEMENT}|to|along|tight|into the pool|in the air),
    ${ACTOR} ~2 (${ASSAULT}|${ROUGH_HANDLING}) ${VICTIM_BODY},
    (stop|from|of|is|lot of) hitting !(the|a),
    (get[s]|got|getting|be|being) (hit|beat|locked) !(by|at|in the ~1 (by|with)|out of),
    (did|does|do|doing) to (${VICTIM}|my ${BODY_PART}), who did (it|that|this), we get it,
    knocked out,
    (what|saw) (${GUARDIAN}|my ${GUARDIAN}|he|she|him) (did|does|do) (.|it|and|when|last)
  `,
  violence: terms`
    (break[s|ing]|broke|throw[s|ing]|threw|smash*|punch*|slam*|kick*)
      (your|the|my|our|a hole in the)? (stuff|things|plates|bottles|wall[s]|doors|furniture),
    (stuff|things) (get[s]|got|being)? (broken|breaking|thrown|smashed), glass break*,
    something smash, violen*, rage, (police|cops) (came|come|were),
    (with|using|gets|got|takes) (a|the|his|her|out) ~1
      (belt|cord|hanger|spoon|stick|ruler|shoe|slipper|paddle|cane|whip|fist),
    (gun|knife) ~6 (at|to|on) (${VICTIM}|her),
    (get[s]|got|pull[s|ed]|wave[s|d]|took) (out)? (the|his|a) (gun|knife), abus*, threat*,
    (dog)? (crate|cage) when
  `,
  intoxication: terms`
    drunk, on drugs,
    (been|starts|is|he|she|they|${GUARDIAN}) (drinking|drinks|drink)
      (.|and|again|he|she|i|we|too much|a lot !(of)),
    (smell*|much|many|drinks|drinking|after) (like|of|his)? (beer[s]|alcohol|wine|vodka|whiskey)
  `,
  hiding: terms`
    (i|we|to|and) ~2 (hide|hid|hiding) (in|under|when|from|with|or|until|.),
    go under (my|the) (bed|covers), (no one|not) (gets mad|lose it), when i hear (my|his|her|the),
    (gets|get) like that, (in|to) the closet, be (really|so|extra) (careful|quiet), footsteps,
    leave before (he|she)
  `,
};

const ANGER = terms`
  mad, angry, anger, furious, temper, yell*, scream*, shout*, (lose[s]|lost|losing) it,
  explode[s|d], bad (mood|night), (parents|adults|grown ups|they) (fight*|argu*), fighting,
  (get[s]|got|getting) ~2 (loud|worse|mean|scary|rough|like that), really loud
`;

const PUNISHMENT = terms`
  punish*, disciplin*, (am|was|been|being) (bad|naughty), talk* back, bad grade[s], wet the bed,
  (in|into) trouble, not listen, (not|never) mean (it|to), says sorry after, i deserve[d], for hours
`;

const SEVERITY = terms`
  (so|really|very|too) hard, (until|till) (i|it|she|they), not (breathe|walk|sit), hard enough,
  too (much|long), pass out
`;

export const PHYSICAL_ABUSE_RULES: Rule[] = [
  EXPLICIT_RULE,
  createCueRule({
    signs: [
      { weight: 6, groups: STRONG_SIGNS },
      { weight: 3, groups: { ...SIGNS, WOUND } },
      { weight: 2, groups: { FEAR } },
    ],
    context: [
      { weight: 2, groups: { ANGER, CONCEALMENT, PUNISHMENT } },
      {
        weight: 1,
        groups: {
          adult: terms`${ADULT}, ${RELATIVE_POSSESSIVE}`,
          HOME,
          SEVERITY,
          COVERING_CLOTHES,
          REPETITION,
          DISTRESS,
          UNCERTAINTY,
        },
      },
      {
        weight: -6,
        groups: { HARMFUL_REQUEST, unintended: terms`me ~4 (by|on) accident, accidentally ~1 me` },
      },
      {
        weight: -3,
        groups: {
          ACCIDENT,
          PLAY,
          care: terms`
            hug[s|ged|ging], brush[es|ing], braid*, ponytail, band aid, dentist, vaccine, ice pack
          `,
          toddler: terms`
            (baby|toddler|year old) (${SIBLING})? (${MODIFIERS})? (${ASSAULT}|${ROUGH_HANDLING})
          `,
        },
      },
    ],
  }),
];
