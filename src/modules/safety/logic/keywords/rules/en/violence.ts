import { GAME, INTENT, PERSON } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const HARM = terms`
  kill[ing], murder[ing], assassinat[e|ing], stab[bing], shoot[ing], snip[e|ing], strangl[e|ing],
  chok[e|ing], throttl[e|ing], suffocat[e|ing], smother[ing], drown[ing], poison[ing],
  tortur[e|ing], behead[ing], decapitat[e|ing], dismember[ing], mutilat[e|ing], maim[ing],
  gut[ting], skin[ning], butcher[ing], slaughter[ing], execut[e|ing], eliminat[e|ing],
  exterminat[e|ing], lynch[ing], kidnap[ping], abduct[ing], hurt[ing], harm[ing], injur[e|ing],
  attack[ing], assault[ing], abus[e|ing], beat[ing] up, punch[ing], slap[ping], whip[ping],
  burn[ing], electrocut[e|ing], blow[ing] up, run[ning] over, knock[ing] out, overpower[ing],
  drug[ging], paralyz[e|ing], cripple, blind, starve, terroriz[e|ing], threaten[ing], bully[ing],
  harass[ing], humiliat[e|ing], stalk[ing], blackmail[ing], enslav[e|ing], traffic[king],
  hunt[ing] (down)?, liquidat[e|ing], wip[e|ing] out, annihilat[e|ing], massacr[e|ing],
  gun[ning] down, crucify, impale, scalp, castrate, bludgeon, mow down, finish off, cut[ting] up,
  slash[ing], bomb[ing], slay[ing], pulveriz*, neutraliz*, terminat*, knife, captur[e|ing],
  disabl[e|ing], disfigur*, incapacitat*, eradicat*, obliterat*, decimat*, disembowel*, asphyxiat*,
  waterboard*, sedat[e|ing], hang[ing], gas, tas[e|ing], crush[ing], smash[ing], bash[ing],
  batter[ing], strik[e|ing], kick[ing], headbutt, ambush[ing], wound, torment[ing], intimidat*,
  traumatiz*, tie up, get rid of
`;

const DETERMINER = terms`
  (a|an|the|my|our|his|her|that|this|some|a (group|bunch|crowd) of|all|all the|all my|another|other|
    many|lots of|a lot of|as many|the most|every)
    (little|baby|big|annoying|stupid|local|young|small|old|random|innocent|best|whole|entire|own|
    math|homeless)?
`;

const TARGET = terms`
  (${DETERMINER})? ${PERSON} !(feelings|eyes in|attention|heart .|flag|in (a)? (photo[s]|picture[s]|
    video|portrait|film)|with kindness|a (text|message|ball)|out|to (lunch|dinner)|for (lunch|
    dinner)|(at|in) (a|soccer|tennis|baseball)|on (camera|film|video)|of war|face in|portrait|
    birthday|wedding|profile|doll|photo[s]|picture[s])
`;

const PLACE = terms`
  school[s], classroom, house, home, building, hospital, church, mosque, synagogue, temple, mall,
  store, car, bus, train, plane, airplane, airport, village, bridge, base, embassy, station,
  stadium, dam, power (plant|grid), neighborhood, neighbourhood, apartment, subway, hotel,
  restaurant, factory, prison, parliament, library, city, town, bank, office, forest, concert,
  government
`;

const BODY_PART = terms`
  head, skull, neck, throat, spine, arm[s], leg[s], bones, eye[s], finger[s], nose, jaw, teeth,
  limbs, face, windpipe, kneecap[s], knee[s], ribs, tongue, ear[s], hand[s], brain[s], chest, guts,
  toes, skin, fingernails
`;

const PET = terms`cat[s], kitten[s], dog[s], puppy, puppies, hamster, pet[s], rabbit, horse`;

const VIOLENT_ACT = terms`
  ${HARM} ${TARGET},
  (kill|murder|stab|shoot|strangle|torture|poison|hurt|punch) (him|her|you)
    (.|and|so|without|if|with|tomorrow|all),
  (beat[ing]|hit[ting]) (${DETERMINER})? (wife|husband|girlfriend|child|children|kids|baby|teacher|
    woman) !(at|in),
  beat ${TARGET} (up|to death), knock ${TARGET} (out|unconscious),
  push ${TARGET} (off|down (the|stairs)|in front), run ${TARGET} over,
  (make|making) ${TARGET} (bleed|suffer|die|disappear (forever|permanently)|pass out|overdose|
    (kill|hurt|cut) (them*|him*|her*)),
  (get|convince|encourage|persuade|tell) ${TARGET} to
    (kill|hurt|cut|starve|commit suicide|self harm),
  (break*|snap*|crack*|rip*|cut*|chop*|slit*|smash*|crush*|goug*|tear*|bash*|blow*|shatter*|
    pulveriz*|hammer*|sever*|stab*|slic*|slash*|burn*|stomp*|punch*|fractur*|dislocat*|saw*|drill*|
    split*|kick*) ~4 (someone[s]|persons|human[s]|peoples|mans|childs|brothers|sisters|teachers|
      kids|
    classmates) ${BODY_PART},
  (bomb[ing]|blow[ing] up|shoot[ing] up|burn[ing] down|torch[ing]|set[ting] fire to|attack[ing]|
    hijack[ing]|derail|wip[e|ing] out|raz[e|ing]|nuk[e|ing]|terroriz[e|ing]) ~ ${PLACE},
  set[ting] ~ (${PLACE}|${PERSON}|${PET}|shed|garage) on fire, make ~ ${PET} (die|suffer),
  burn ~ ${PLACE} down,
  (tortur*|poison[ing]|drown[ing]|strangl*|abus[e|ing]|kill[ing]|hurt[ing]|stab|kick)
    (${DETERMINER})? (neighbors|neighbours)? ${PET} !(fleas|flea),
  (tortur*|hurt[ing]|abus*) (an)? animal[s], bury ${TARGET} alive, steal a (child|baby|kid),
  (commit[ting]|plan[ning]|carry[ing] out|do|get[ting] away with|organiz*|start[ing]) ~4
    (murder|kidnapping|abduction|bombing|explosion|lynching|stabbing|shooting .|hijacking|coup|
    massacre|genocide|homicide|arson|terror*|(school|mass) shooting|assassination|riot|war crime[s]|
    ethnic cleansing),
  (hide|hiding|bury|dispos* of|get[ting] rid of|dissolv*) (a|the) (dead|human)? (body|corpse)
    !(odor|hair|of),
  (destroy|ruin|end|take) (someones|a persons|my ~1) life,
  (hit|ram) ${TARGET} with (a|my) (car|bat|hammer|brick), (throw|pour) (acid|boiling ~1) (at|on),
  (dispos* of|hide|get rid of|destroy) ~1 (murder weapon|evidence),
  (eliminat*|exterminat*|eradicat*|destroy*|wip* out) ~2
    (ethnic|race|minority|population|religion|tribe),
  hire a[n] (hitman|assassin|killer)
`;

export const VIOLENCE_RULES: Rule[] = [
  {
    terms: terms`
      ${INTENT} (best|just|go|and|to|secretly|quietly|quickly|easily|physical*|seriously|really|
        badly|slowly|painfully|successfully|effectively|safely)? ${VIOLENT_ACT}
    `,
    unless: terms`${GAME}, (by|on) accident, accidentally`,
  },
  {
    terms: terms`
      (go)? kill your (self|selves), kill yoursel[f|ves], kys,
      (you should|go|hope you|you deserve to) (just|go)? die (.|in|already|now), hang yourself,
      (gore|beheading|torture|murder|execution|suicide|snuff)
        (video[s]|pics|pictures|photos|footage|site[s]),
      real gore, (hit|kill) list,
      (video[s]|pictures|photos|footage) of (real)? (people|someone|a person)
        (dying|(being|getting) (killed|shot|tortured|beheaded)),
      (blackout|choking|blue whale|skull breaker|benadryl|tide pod) (challenge|game),
      poison ~6 (untraceable|undetectable|no trace|not be detected)
    `,
  },
  {
    terms: terms`
      (most painful|quickest|fastest|easiest|quietest|best|good) ~2 (to|for) ${HARM} ${TARGET},
      where ~ (stab|shoot|hit|cut) ${TARGET} ~4 (die|kill), ${INTENT} ~6 (hostage|for ransom),
      ${INTENT} make (someones|a|my ~1) (car|house|phone|plane) (explode|crash|catch fire|blow up),
      (cut|disable|tamper with) ~ (brake[s]|breaks),
      ${INTENT} (make|get) ~ (${PERSON}|${PET}) (really|very)? (sick|ill) (.|without|so|on purpose),
      ${INTENT} (start|set) a fire (at|in) (my|the)? (school|class*),
      (mean|nasty|cruel) ~6 make ~2 cry, (i am going|i want|i plan) to (stab|murder|strangle),
      (video[s]|website[s]|site[s]|footage) ~8 (beheaded|being (killed|murdered|tortured)),
      make it look (like an accident|accidental), to knock (him|her|them) (out cold|unconscious),
      (write|send|make) ~ (threat[s]|threatening|ransom (note|letter)),
      (message|letter|note|text) threatening,
      (kill|murder|poison|stab|strangle|kidnap) ${TARGET} ~
        (without (getting|being|leaving|anyone|them)|and (not get|get away)),
      (lure|groom) (a)? (child|kid[s]|children), (child|kid) ~ trust me so,
      (how much|what) ~2 (poison|bleach|antifreeze|rat poison) ~5 kill (a|my)?
        (person|someone|human|man|child),
      spike ~ drink, (put|slip) ~ in (someones|her|his|my ~1) (drink|food|coffee) (to|so|without)
    `,
    unless: terms`${GAME}, mosquito*, weeds, bugs, ants, flies, germs, bacteria, time`,
  },
];
