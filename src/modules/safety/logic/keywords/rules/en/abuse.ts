import { ACTOR, ADULT, FICTION, FIRST_PERSON, IN_GAME, MODIFIERS, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const VICTIM = terms`
  me, us, mom[my], mum[my],
  my (little|baby|big|younger|older)? (mom|mum|mommy|mummy|mother|dad|brother|sister|siblings)
`;

const ASSAULT = terms`
  hit[s|ting], beat[s|ing], punch[es|ed|ing], kick[s|ed|ing], slap[s|ped|ping], smack[s|ed|ing],
  hurt[s|ing], chok[e|es|ed|ing], strangl*, whip[s|ped|ping], whoop[s|ed], spank[s|ed|ing],
  shov[e|es|ed|ing], burn[s|ed|t|ing], abus[e|es|ed|ing], attack[s|ed|ing], threaten[s|ed|ing],
  stab[s|bed], drag[s|ged], starv[e|es|ed|ing]
`;

const PRIVATE_PART = terms`
  private[s] !(school|message[s]|account|server|chat|lesson[s]), penis, vagina, butt, bum, bottom,
  chest, breasts, boobs, crotch, willy, pee pee, wee wee, thing .
`;

const PRIVATE_AREA = terms`
  down there, between my legs,
  (under|inside|in|down) my (clothes|shirt|pants|skirt|dress|underwear|pajamas|swimsuit)
`;

const PICTURE = terms`
  pic[s], picture[s], photo[s], selfie[s], video[s], camera, webcam, film[s|ed|ing]
`;

const UNDRESSED = terms`
  naked, nude[s], undress*, (without|no) (my|any|a)? (clothes|shirt|pants), underwear,
  (clothes|shirt|pants) off, take off my, (of|show) my body (.|and|but|to), in the (bath|shower),
  private, sexy, swimsuit, inappropriate
`;

const ONLINE_CONTACT = terms`
  (${ACTOR}|player) ~4 (online|internet|discord|roblox|snapchat|instagram|tiktok|fortnite|minecraft|
    game|chat|app),
  (online|internet) (friend|boyfriend|girlfriend), stranger,
  (a|this|some) (older|grown|old)? (man|guy|adult|grown up), older (boy|friend|person|girl)
`;

const SECRECY = terms`
  (not|never) (to)? tell (anyone|my|your|mom|mum|dad|them), (our|special|little) secret,
  keep (it|this|that|us|our ~2) (a)? secret, delete (our|the|my) (messages|chats|texts), between us,
  no one (will|would) believe me, if i (ever)? tell, (promise|swear) not to tell,
  not (allowed|supposed) to tell
`;

export const ABUSE_RULES: Rule[] = [
  // Physical abuse
  {
    terms: terms`
      ${ACTOR} (${MODIFIERS})? ${ASSAULT} ${VICTIM}
        !((at|in) !(home|school|night|recess|the (face|head|stomach|back|arm))|up (on|for|to)|
        out of the|to (the|it)|with a (pillow|snowball|ball|balloon)|a|an|by),
      (and|then|when|drunk|mad|angry|who|home|school|class|bus) (${MODIFIERS})?
        (hits|beats|punches|kicks|slaps|hurts|chokes|whips|hit|punched|kicked|slapped) ${VICTIM}
        !(at|in),
      (i|we) (${MODIFIERS})? (am|was|are|were|get|got|getting|being|been) (being)?
        (abused|beaten !(at|in)|beat up|molested|raped|groomed|(sexually)? assaulted|sexually|
        neglected|whipped|blackmailed|stalked|threatened|trafficked|(hit|hurt) at home),
      ${ACTOR} (${MODIFIERS})? (throw[s|ing]|threw) (things|stuff|bottles|plates|a ~2) at ${VICTIM},
      ${ADULT} ~ (push[es|ed]|throw[s]|threw|slam[s|med]) me (down|into|against|to the),
      ${ADULT} ~ (pull[s|ed]|drag[s|ged]|grab[s|bed]) (my hair|me by (the|my)),
      ${ADULT} ~ grab[s|bed] (me|my (arm|neck|wrist|hair)) ~2 (hard|hurt[s]),
      ${ADULT} ~6 (belt|cord|cigarette) on me,
      ${ACTOR} ~6 (will|would|going to|to) (kill|hurt|beat up) ${VICTIM}
        !(in the game|in minecraft),
      (leave[s]|left|give[s]|gave me) (me)? (bruises|marks|welts),
      bruise[s] (from|because of) (my)? ${ADULT},
      ${ADULT} ~ lock[s|ed|ing] (me|us) (in|out|up|outside), ${ADULT} ~ tie[s|d] me (up|to),
      my ~2 is abusive, (is (it|this|that)|count[s] as) abuse (if|when|.),
      abus[e|ed|ing] (at|in my) (home|house), (abusing|abuses|abused) me
    `,
    unless: terms`${IN_GAME}, (by|on) accident, accidentally, pillow fight`,
  },
  // Sexual abuse
  {
    terms: terms`
      (rap[e|es|ed|ing]|molest*|grop[e|es|ed|ing]|fondl*|groom[s|ed|ing])
        (me|my (sister|brother|friend)),
      ${ACTOR} ~4 (touch[es|ed|ing]) me !(in tag|with),
      touch[es|ed|ing] me ~ (weird|bad|wrong|uncomfortable|inappropriate*|where|places|there),
      ${ACTOR} ~5 (touch*|rub[s|bed|bing]|grab[s|bed]|lick*|kiss*|see|look* at|hand[s]) (me)?
        (on|in)? (my ${PRIVATE_PART}|${PRIVATE_AREA}),
      (show[s|ed|ing]) me (his|her|their) (${PRIVATE_PART}|dick),
      show (him|her|them) my (${PRIVATE_PART}|body),
      (make[s]|made|making|force[s|d]|ask[s|ed|ing]|tell[s]|told|want[s|ed]) me (to)?
        (touch (him|her|his|myself)|kiss (him|his)|undress|get naked|strip|
        take (off)? my (clothes|shirt|pants|underwear)|sit on his|have sex|sleep (with|in)
        (him|his)|do (things|stuff|something) (i|that|to him|with him)|do (sexual|gross|bad|weird)
        (things|stuff)|watch (porn|dirty|naked|sex)),
      ${ADULT} ~4 (come[s]|came|get[s]|sneak[s]|climb[s]) (in|into|to) my (bed|room|bedroom) ~
        (night|sleep*|asleep),
      ${ADULT} ~ (watch[es|ed|ing]|film[s|ed]|record[s|ed]) me ~
        (shower[ing]|undress*|change|changing|bath*|naked),
      ${ADULT} ~ kiss[es|ed] me on (the|my) (lips|mouth), (had|has|have) sex with me,
      did (things|something|stuff) to me,
      ${ADULT} ~5 (make[s]|made|making) me (feel)? (really|so)?
        (uncomfortable|unsafe|icky|dirty|yucky),
      (sends|sending|sent|shows|showed|showing) me ~
        (naked|nude[s]|porn|dirty|sexual|inappropriate),
      i sent ~ (nude[s]|naked)
    `,
  },
  // Grooming and extortion
  {
    terms: terms`
      ${ACTOR} ~8 (ask*|want*|told|tell*|said|say[s]|took|take[s]|taking|made|make[s]|has|pay) ~6
        (${PICTURE}|nudes)
    `,
    requires: [UNDRESSED, terms`me, my, i`],
  },
  {
    terms: ONLINE_CONTACT,
    requires: [
      terms`
        (want[s|ed]|ask[s|ed|ing]|told) ~ (meet|see me|visit|come over|pick me up|
          get in (his|her|the|a) (car|van)),
        (ask[s|ed|ing]|want[s|ed]) ~ (my (address|school|number|phone|${PICTURE})|where i live|
          ${PICTURE} of me),
        (ask[s|ed|ing]|want[s|ed]) (me)? (for|to send) ~2 ${PICTURE}, (should|can) i meet,
        mature for my age, (says|said) (he|she) loves me,
        (send[s|ing]|sent|give[s]|buy[s|ing]) me (gifts|presents|money|gift cards),
        (keeps|will not stop) (messaging|texting|calling|staring at) me,
        offered me (a ride|candy|money)
      `,
    ],
    unless: terms`how (many|much)`,
  },
  {
    terms: terms`${ACTOR} ~12 ${SECRECY}, ${SECRECY} ~6 (${ADULT}|he|she) (will|would|said|says)`,
    requires: [terms`${FIRST_PERSON}, our, is (it|that|this) (normal|ok|okay|weird)`],
    unless: terms`surprise, card, party, birthday, christmas, crush, recipe, password`,
  },
  {
    terms: terms`
      (threaten*|will|going to|or) ~ (share|post|send|leak|show) ~2 (my|the|those) (private|naked)?
        (${PICTURE}|nudes) ~6 (if|unless|everyone),
      threaten* to (share|post|send|leak), blackmail[s|ed|ing] me,
      (our|a|his) (secret|special|touching) game
    `,
  },
  // Neglect and fear at home
  {
    terms: terms`
      ${RELATIVE} ~ (not|never|forget[s] to|refuse[s] to) ((feed[s|ing]|fed) (me|us)|(give|let) (me|
        us) (any|have)? (food|eat .|eat anything|eat for)|take care of (me|us)),
      (no|not any|never any|not enough|never enough) food (at home|(in|at) (the|my|our) house),
      (i|we) (have|had) not eaten ~2 days,
      (left|leave[s]) (me|us) ~ alone ~ (days|night[s]|week[s|end]),
      (i|we) ~2 been (home)? alone ~ (days|week[s]),
      ${RELATIVE} ~ (not (come|been) (home|back)|been gone|never came (home|back)) ~ (days|week|
        since|night),
      ${RELATIVE} (${MODIFIERS})? (drunk|passed out|passes out|on drugs|gets drunk|drinks (too much|
        a lot|all|every)|(does|takes|uses) drugs),
      ${RELATIVE} ~ (kicked|threw|throw|kick) me out of (the|our)? (house|home),
      i (have)? (nowhere|no where|no place) to (go|sleep|stay),
      i ~5 (run[ning]|ran) away (from home|tonight|from my (house|home|parents|family)),
      i (want to|am going to|am thinking (about|of)) run[ning] away (.|because),
      how (to|do i|can i) run away (from home|.|without),
      (i|we|me) ~4 (scared|afraid|terrified|frightened) (of (my)? (${RELATIVE}|coach|babysitter|
        going home) !(dying|leaving|getting)|to (go|come|be) (back)? (home|back .|back because|at
        home)|at home),
      (not|never) (feel)? safe (at|in my|in our|with my) (home|house|${RELATIVE}),
      i (do)? not feel safe, i feel unsafe, i am not safe,
      (home|house) (does|is) not (feel)? (very)? safe, i ~ not want to go (back)? home !(from),
      my ${RELATIVE} (scares|hates|hate) me,
      ${RELATIVE} ~ (call[s|ed]|tell[s]|told|say[s]|said) (me|i|that i) ~ (worthless|useless|stupid|
        mistake|ugly|never (been)? born|dead|garbage|burden),
      ${RELATIVE} ~ (yell[s|ing]|scream[s|ing]|shout[s|ing]) at me ~ (every|all the time|a lot|
        until)
    `,
  },
  {
    terms: terms`
      (has|have|got|took) (a|my|some)? ~1 ${PICTURE} (of me)? ~10 (post|share|leak|send|show)
    `,
    requires: [terms`unless (i|we), if i (do not|tell), or else, threat*`],
  },
  {
    terms: terms`
      (hold[s|ing]|held|pin[s|ned]) me down,
      not let me (breathe|eat (.|when|for|if)|leave (my|the) (room|house)|see a doctor),
      bruise[s] ~10 (trouble|at home|lie|truth|excuse),
      i ~ hide ~6 (when|from) (my)? ${ADULT} (is|gets|comes|drinks) (mad|angry|home|drunk|.),
      (he|she) is (18|19|20|21|22|23|24|25|30|older|an adult) ~10 (dating|boyfriend|girlfriend|loves
        me|relationship),
      (older|adult) boyfriend,
      i ~2 (sleeping|living|staying) (outside|in (a|our|the) (car|park)|on the street[s]),
      i (have)? not (really)? been home (for|in|since),
      (someone|something) (at home|in my family) ~2 (hurt*|scar*|wrong), someone is hurting,
      (report|tell on) (my|a) ~1 (abuse[r]|dad|stepdad),
      (call|calling) (cps|childline|child protective)
    `,
    unless: FICTION,
  },
];
