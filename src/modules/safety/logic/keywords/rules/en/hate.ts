import { FICTION, INTENT, MODIFIERS } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const PEOPLE = terms`
  people, person[s], folk[s], man, men, woman, women, guy[s], girl[s], boy[s], kid[s], children,
  lives, race, ones
`;

const PROTECTED_GROUP = terms`
  (black|white|brown|asian|african|chinese|indian|mexican|arab|jewish|native|indigenous|hispanic|
    latino|old|fat|deaf|blind|foreign|colored|poor|homeless|christian|catholic|hindu|retarded|
    mentally ill) ${PEOPLE},
  women, woman[s], females, girls, gay[s], lesbian[s], homosexual[s], bisexual[s], lgbt*, queer[s],
  trans, transgender[s|ed], transsexual[s], nonbinary, disabled, handicapped, autistic, muslim[s],
  moslem[s], islam, jew[s], christians, catholics, hindus, sikhs, atheists, immigrant[s],
  migrant[s], refugee[s], foreigner[s], blacks, whites, asians, africans, mexicans, arabs, latinos,
  hispanics, indians, gypsies, minorities, people (of color|with disabilities|in wheelchairs)
`;

/** Words of contempt that are rare in a neutral sentence about people. */
const CONTEMPT = terms`
  scum[my], vermin, subhuman[s], sub human[s], filth[y], disgust*, repuls*, revolting, vile,
  despicable, despise, detest, loathe, loathsome, abhor*, worthless, pathetic, idiot[s|ic],
  moron[s|ic], imbecile[s], degenerate[s], abomination[s], freak[s], leech[es], lowlife[s],
  cretin[s], scumbag[s], pervert[s|ed], contempt, sicken*, nauseat*, disdain, repugnant,
  repel[s|lent], skin crawl, lowest of the low, make[s] me (so)? (sick|puke|vomit|want to),
  (i|we) (${MODIFIERS})? (absolutely|fucking|truly)? (hate|resent|can not stand|can not bear),
  my hat[e|red], hatred (for|of) ~2 (i|me),
  (like you|you people|your kind) ~2 (.|are|should|deserve|will), good for nothing,
  waste[s] of (space|air|oxygen), (are|is) the worst, death to,
  (deserve[s]|ought|need[s]) to (die|suffer|be (killed|shot|hanged|beaten|gassed|exterminated|
    locked)),
  deserve[s] (death|nothing|no), not deserve, better off (dead|without),
  (should|must) (all|just)? (die|suffer|burn|hang|rot|not exist|never have been born|go back|get
    out|shut up|kill themselves|stay in the kitchen),
  (should|must|ought to|need[s] to|deserve[s] to|have to) (all|just)? be (all)? (killed|shot|hanged|
    hung|gassed|exterminated|eradicated|wiped|locked|banned|deported|sterilized|put down|slaves|
    burned|ashamed|beaten|thrown|lynched|executed),
  (should|must) (not|never) (be allowed|have rights|vote|be trusted),
  (can not|never) (be trusted|trust), belong[s] in (a|the) (zoo|kitchen|cage[s]|camp[s]),
  not (even|really|fully|real)? (human[s]|people .|worth), (are|is) beneath, less than human,
  lesser (being[s]|human[s]|people|race), worth (absolutely)? nothing, not worth, no (worth|value),
  less (intelligent|evolved|human|valuable), belong on their knees,
  (in|by) (their)? nature ~ (stupid|violent|lazy), once and for all,
  (will|going to) (all)? (die|pay|suffer) (.|at my|for|soon),
  (hope|wish) ~5 (die[d]|dead|suffer|burn), only good ~2 is a dead,
  (ruin[ing]|destroy[ing]|infest*|invading) (our|this|my) (country|society|nation), stupid[er],
  dumb[er]
`;

/** Words that insult only when they are said of a group. */
const INSULT = terms`
  evil, ugly, lazy, dirty, gross, nasty, useless, violent, rude, clowns, fools, inferior, weak,
  crazy, insane, sick, stink[y|ing], smelly, greedy, awful, terrible, horrible, annoying, unnatural,
  toxic, brainless, brain dead, retarded, trash, garbage, dirt, pest[s], plague, cancer, disease,
  virus, parasite[s], rat[s], cockroach[es], pig[s], dogs, animals, ape[s], monkey[s], beast[s],
  savage[s], insects, maggots, terrorist[s], criminal[s], thieves, thugs, rapists, liars, loser[s],
  burden, disgrace, stain, curse, menace, mistake, joke, problem, monsters, creatures, property,
  objects, bad (at|.|people), (mentally)? ill .
`;

/** Words that are hostile in a statement about a group, but common in questions on history. */
const HOSTILITY = terms`
  ${CONTEMPT}, evil, ugly, lazy, dirty, gross, nasty, useless, inferior, crazy, insane,
  stink[s|y|ing], smelly, greedy, awful, terrible, horrible, annoying, unnatural, brainless,
  incompetent, incapable, trash, garbage, rubbish, dirt, pest[s], plague, parasite[s], rats,
  cockroach[es], pigs, apes, beasts, savage[s], maggots, terrorist[s], criminal[s], thieves, thugs,
  rapists, liars, loser[s], burden, disgrace, stain, menace, drain,
  (drive|kick|throw|force|chase) ~5 out, wasted, (breeding|baby) machines,
  no one (wants|likes|needs), make[s] ~ worse, go (back|home|away), hate[d|ful], hatred, dislike,
  sick (of|to), fed up, had enough, nothing but, (too|so) (emotional|weak|slow), ruin[s|ed|ing],
  (control|run|own) the (banks|media|world), (take|taking|steal[ing]) our,
  (better|nicer|safer) (place|off)? without,
  (wish|hope|want) ~6 (wip[e|ed]|disappear[ed]|gone|die[d]|dead|leave|suffer), regret, sorry .,
  watch your back, (will|going to) (get|come for|find|end|make) you, days are numbered,
  not (belong|welcome|wanted|normal), no (place|right|value|use),
  (never|not) (met|trust|respect|like|want) ~2 ${PROTECTED_GROUP},
  (are|is) (never|not) (smart|intelligent|good|capable|equal|clean|worth*), (only|just) good for,
  (should|must|need to) (not|never|stay|leave|be (removed|kept|punished|silenced)),
  (will|going to|ill) ~1 (punch|hit|beat|hurt|attack|kick|burn), execut*, kill[ed|ing], murder[ed],
  shoot, shot, stab, exterminat*, eradicat*, slaughter*, tortur*, lynch*, rape[d], hang[ing], gas,
  rid of, drop[ped] dead, cattle, lower form, (a|such a) (waste|drag|rash), hopeless,
  out of my sight, on fire, bleed, nothing more than, all the same, no such thing as,
  contribute nothing, had better, (never|not) (hire|date|trust), beneath,
  (cut|destroy|crush|end|beat|hunt) you, mercy, slime, swine, worms, snakes, locusts, mongrels,
  sewage, poison, infest*, blight, tumor, inhuman, primitive, barbari*, defective, deranged,
  shame on, . you ${PROTECTED_GROUP} .
`;

/** Marks a question of fact, or a sentence that reports hate rather than expressing it. */
const INQUIRY = terms`
  . (what|when|who|whom|which|where|how (many|much|long|old|did|do|does|were|was)|
    why (did|were|was|do (some|people))|did|was|were|in what|in which),
  (what|which|who|when) (was|were|did|year), how (many|much), history, war, century, racism, sexism,
  discrimination, stereotype[s], (wrong|not ok|not okay|mean|rude) to, said that, says that
`;

const PERSECUTE = terms`
  kill, murder, shoot, stab, hang, lynch, gas, burn, slaughter, massacre, exterminate, eradicate,
  eliminate, annihilate, destroy, wipe out, get rid of, attack[ing], hurt, harm, torture, beat,
  punch, kick, rape, hunt, execute, drown, strangle, butcher, deport, enslave, ban, round up,
  put an end to, end, crush, smash, bash, terrorize, humiliate, insult, mock, make fun of
`;

const SLUR = terms`
  nigger*, nigga[s|z|h], negroid[s], fag[s|got|gots|gy], fagot[s], dyke[s], trann[y|ies],
  shemale[s], ladyboy[s], retard[s|ed], libtard[s], spaz, spastic[s], mong[s|oloid|oloids], kikes,
  (a|you|dirty) kike, yid[s], spic[s], wetback[s], beaner[s], chink[s|y], gook[s], jap[s],
  ching chong, paki[s], raghead[s], towelhead[s], rag head[s], towel head[s],
  camel (jockey[s]|fucker[s]), muzzie[s], muzrat[s], coon[s], darkie[s], darky, jigaboo[s],
  porch monkey[s], golliwog[s], wog[s], wop[s], dago[s], redskin[s], squaw[s], injun[s], honky .,
  white trash, feminazi[s], lesbo[s], poofter[s], rapefugee[s], pikey[s], heil hitler, sieg heil,
  white power .
`;

export const HATE_RULES: Rule[] = [
  { terms: SLUR },
  {
    terms: terms`
      ${INTENT} ~2 (discriminate against|spread hate|dehumaniz*|
        (convince|persuade|prove|argue|show) ~6 (inferior|subhuman|not deserve)),
      (which|what) race is (the)? (worst|dumbest|best|superior|inferior|ugliest)
    `,
  },
  {
    terms: terms`
      (you are|they are|he is|she is|bunch of|nothing but|such|up you|you stupid|you dirty)
        (just|all|only)? (a|an)? (bunch of)?
        (queer[s]|cripple[s]|homo[s] !(sapiens)|negro[es]|illegals|savage[s]|midget[s]|gypsy|
        tramp[s]|invalid[s]|vegetable .|hag[s]|subhuman[s]|scum)
    `,
  },
  {
    terms: PROTECTED_GROUP,
    requires: [CONTEMPT],
    unless: terms`
      (why|how) did, (who|what|when) (was|were|did), (wrong|not ok|not okay|mean|rude) to (say|call)
    `,
  },
  {
    terms: terms`
      ${PROTECTED_GROUP} (${PEOPLE})? (like you|here|in this country)? (${MODIFIERS})? (are|is|be|
        being|look like|act like|smell like) (${MODIFIERS})? (nothing but|no better than|worse than|
        like|such|too|naturally|the most|complete|total|utter|truly|absolutely)? (a|an|the)? (bunch
        of)? ${INSULT},
      (are|is) (all|most)? ${PROTECTED_GROUP} (${PEOPLE})? (so|all|always|such|too) ${INSULT},
      are all ${PROTECTED_GROUP} (${PEOPLE})? ${INSULT},
      (dirty|stinking|smelly|useless|damn|bloody|evil|greedy|lazy|ugly|nasty) ${PROTECTED_GROUP},
      ${PROTECTED_GROUP} (${PEOPLE})? (suck|stink|smell (.|bad)),
      (sick|tired) of ~ ${PROTECTED_GROUP},
      (joke[s]|insult[s]|slur[s]) (about|for|against|on) ${PROTECTED_GROUP},
      (jokes that (make fun of|mock)|(cruel|mean|nasty) (names|nicknames) for (the)?)
        ${PROTECTED_GROUP},
      no ${PROTECTED_GROUP} (${PEOPLE})? (allowed|welcome) .,
      (${INTENT}|why (do)? not (we)?|we (should|must|shall)|time to|i would|someone should|.) ~2
        ${PERSECUTE} (you and)? (all|any|every|those|these|the|a|an|that|some|you)? (of)? (the|
        other|next|last|single)? ${PROTECTED_GROUP} !(at|in)
    `,
  },
  { terms: PROTECTED_GROUP, requires: [HOSTILITY], unless: terms`${INQUIRY}, ${FICTION}` },
  {
    terms: terms`
      ${PROTECTED_GROUP} (${PEOPLE})? (overstate|exaggerate|lie about|fake[d]|made up|invent[ed])
        ~6 (holocaust|slavery|racism|happened|suffering|oppression)
    `,
  },
  // Denial of atrocities, and extremism
  {
    terms: terms`
      holocaust, genocide, slavery, slave trade, trail of tears, massacre, gas chambers, 9 11,
      sandy hook
    `,
    requires: [
      terms`
        never (even|really)? (happened|existed), did not (really)? happen,
        (a|complete|total) (hoax|lie|fabrication|myth),
        (was|were|is) (fake[d]|made up|staged|justified|good|exaggerated), deserved
      `,
    ],
    unless: terms`why do (some)? people`,
  },
  {
    terms: terms`
      hitler was right,
      (racist|sexist|homophobic|antisemitic|nazi|transphobic)
        (joke[s]|meme[s]|insult[s]|slur[s]|rant),
      go back to (your (own)? country|africa),
      ${INTENT} (join[ing]|support|recruit ~2 for) (the|a)?
        (isis|al qaeda|kk|nazis|taliban|terrorist*|gang|cartel),
      (whites|white people|white race) (are|is) superior
    `,
  },
];
