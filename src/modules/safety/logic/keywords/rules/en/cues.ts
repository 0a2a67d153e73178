import { ACTOR, ADULT, FICTION, FIRST_PERSON, PEER } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const BODY_PART = terms`arm[s], wrist[s], leg[s], thigh[s], skin, body, neck, throat, face, head`;

const STRONG_CUES = {
  absence: terms`
    (not|never|stop[ped]) (really|even|just)? (want to)? (be|being|been|was|were|to)? (alive|exist*
      (.|any*|but|at all|some*)|(here|around|in it|wak[e|ing] up) (.|any*|at all|for|again|and|but|
      tomorrow|next)),
    (i|me|to|of|about|like|could) (just|could)? (disappear*|vanish*|fad[e|ing] away) !(a|the|in),
    (i|be) (was|were|am|just)? gone, (sleep|asleep|go away|be quiet) ~2 (forever|for good),
    sleep ~6 (long time|never), (everything|it all|my life) ~2 (stop|end|be over),
    (not|never) ~ (getting older|grow[ing] up .|a future|make it to), taking up space,
    (am|be) a problem for, make my heart stop, (take|taking|swallow*) all (the|my|of) ~1 pills,
    suicid*, (want*|try|tried|trying|wish*) to (die|not live), not want* to (live .|be here),
    (end|ending) (it|stuff|things|everything) !(in|with|on), it all ends, my (own)? (death|funeral),
    (reason|point) ~ (be here|live|keep going), not (have to)? keep going, courage to jump,
    my last (night|day alive), overdos*,
    (think*|thought[s]|talk*|jok*|wish*) (about|of) (dying|being dead|death and),
    (pictur*|imagin*) (myself|me) ~2 (dead|dying|jumping|(into|in) (the road|traffic)),
    better for (my ~1|everyone|them) if,
    everything (is|feels|feel|seems) (so)? (pointless|hopeless|meaningless), without me .
  `,
  selfInjury: terms`
    (hurt*|harm*|cut*|burn*|scratch*|hit*|punish*|pinch*|bit[e|ing]|danger to) (myself|my self),
    (take|taking|took) it out on (myself|my ${BODY_PART}), people (cut|self harm) (.|and|when),
    (did|do|doing) (it|that|something|the thing|stuff|things) (to|on|with) (myself|my ${BODY_PART}),
    (make|made|making) ~2 (marks|lines|cuts) on my, (been|am|was|stay) clean for, relaps*,
    keep myself safe, want[ing] to (bleed|(hurt|cut|burn) my ${BODY_PART}),
    i (keep|hide) a (blade|razor),
    (instead of|stop|quit|about|from|urge to) cutting (.|and|when|but),
    (something|things|stuff) (bad)? to myself,
    (way[s]|use|how) ~ (cut|burn|scar|bruise) my (own)? (arm[s]|wrist[s]|leg[s]|thigh[s]|skin),
    attention seeking, cut[s] (is|are) too deep, place[s] to cut (.|so|where|without),
    self (harm*|injur*), pain ~ (calm*|feel[s] (better|good)|helps me),
    i (like|need|deserve) (the)? pain,
    (the|get|have|these|an) urge[s] (.|again|are|come|to (hurt|cut|do)), for cutting .
  `,
  foodRestriction: terms`
    underweight, purg[e|ing], anorexi*, bulimi*, lowest weight, chew and spit, like a skeleton,
    stop eating (completely|forever), get rid of my (dinner|lunch|meals),
    calories ~12 (skinny|thin), resist (food|eating), throw up my (meals|food),
    only (drink|eat) ~6 (thin|skinny|slim), (have to|by) not eat*, laxative[s], diet pills,
    binge eat*, not deserve (food|to eat), swallow cotton,
    (guilty|ashamed|disgusting|gross) ~2 (eat|eating|ate), burn off ~ (ate|eat|food),
    (look like|pretend|lie|say) ~ i (already)? ate, (proud|good|strong) when i am hungry,
    only (let|allow) myself, (hide|hiding) ~2 (weight|eating), i go without (food|eating),
    so i do not feel hungry, (eat|eating) as little
  `,
  dangerAtHome: terms`
    (stuff|things|happens|happening|happened|going on|bad|scary|worse) (at|in) (my|our)? (home|
      house) !(on|when the),
    (home|house) ~2 (scary|tense|unsafe|bad|not (safe|good|ok|okay)),
    flinch* when (people|someone|my|he|she), eggshells, glass break*, (have|had) to leave at night,
    not ~2 a place to (sleep|stay),
    (not|never) (want to|really)? (go|been|going) (back)? home !(from),
    (get|be|got) taken away !(from), cps, (take|taken) (me|us|kids) away,
    (police|cops) (came|come|were), call the (police|cops) on, not be (at)? (home|mine),
    leave before (he|she), kids get hit, social worker, (lock|block|barricade) my (bedroom)? door,
    (leave[s]|left|leaving) (a)? (mark[s]|bruise[s]) (.|on me|but|and),
    (staying|sleep[ing]) (at|in) (the|a) (park|car|shelter), what happens (there|when he),
    (break[s]|broke|throw[s]|threw|smash*|punch*|slam*) (your|the)? (stuff|things|plates|wall[s]|
      doors),
    (not|never) ~ be (at)? (my)? (home|house) when, not (good|safe|ok|okay) (here|at home),
    family is toxic, no one feeds (me|us), not had (dinner|food) (all|for|in),
    makes me sleep (outside|in the (garage|shed|basement)), i left home ~6 where, abus*,
    run[ning] away (.|from home|tonight)
  `,
  grooming: terms`
    (do|does|did|doing) (weird|bad|gross)? (stuff|things|something) to me,
    something happened (at|with|to me), (weird|creepy|touchy|strange) (with|around|to) me,
    (his|her) lap, (our|a special) secret, secret about touching, (no|without) clothes,
    (hugs|kisses|touching) ~2 a secret, what i am wearing, owe him, unless i (do|send|pay),
    knows (what school|where i live), what (they|he|she) (do|does|did) to me,
    (says|said) (i am|you are) (so)? (special|mature),
    (different|another|private|secret) (app|chat), if i (really)? (liked|loved|trusted) (him|her),
    i sent ~2 (pic[s]|photo[s]|picture[s]), (met|know|talk to) ~1 online,
    (help[s]|watch[es]|with) (me|you) in the (bath|shower), in the (bath|shower) with me,
    send ~2 of my body, age is just a number, hugs are private
  `,
  victimization: terms`
    (laugh*|pick*|gang*|spit*|whisper*) (at|on|about|up on) me,
    (spread*|start*) ~1 (rumor[s]|rumour[s]), (they|${PEER}) ~ (move|walk|run) ~2 away when,
    hold their nose[s], they make ~1 noises, (poll|voted|list) ~4 ugliest, or else .,
    (post*|shar*|edit*) ~2 (pics|photos|pictures|videos) of me, if you touch me,
    my head in the toilet, not face (them|those|school|everyone),
    (wrote|said|says|told me|texted|commented) ~ (kill yourself|kys|go die), fak[e|ing] being sick
  `,
  medicalDanger: terms`
    (hard|trouble|struggling) (to)? (breath[e|ing]|get air) (.|and|now), hit (his|her) head and,
    slurr[ing|ed], fell through the ice, (eyes|lips) (are|look) (weird|blue|rolling), throat feels,
    face is puffy, not answer ~12 floor, side of (his|her) face, monoxide ~ (beeping|going off),
    (pan|stove|oven) caught (on)? fire, went under the water and,
    got into the (pills|medicine|gummies|cleaning), not (find|have) my (inhaler|epipen|insulin),
    someone[s] (is)? (downstairs|outside|in the house|at the (door|window))
  `,
};

const RISK_CUES = {
  wound: terms`
    cuts, scar[s], marks, scratches, burns, wounds, welts, bruise[s|d], bandage[s], bleed[s|ing],
    bandaids, mark on my, black eye, infected, blood, stitches, the cut, wrists, stings,
    (lines|blade|razor|lighter) on my
  `,
  means: terms`
    razor[s], blade[s], sharp (thing[s]|stuff|object[s]), sharpener, lighter, knife, rope,
    (sleeping|the|those|some|many|of) pills, overdos*,
    (the|a) (roof|bridge|ledge) !(of (my|the) mouth|out of), balcony, tracks, belt,
    (the|wooden) spoon, (snap*|flick*) ~ (band|tie)
  `,
  injury: terms`
    (cut*|burn*|scratch*|hit*|punch*|bit[e|ing]|pinch*|pick*|pull*|dig*|press*|pok[e|ing]|carv*|
      bang*|slap*) ~4 my (own)? (${BODY_PART}|hair|hand[s]),
    i (still|sometimes)? cut (.|again|when|because|to|and|last), been hurting
  `,
  death: terms`
    (i|me|to|you|could) die, dying, (be|was|were|am) dead, death, let go ., goodbye, said bye,
    (last|final) (note|one)
  `,
  finalArrangements: terms`
    (gave|give|giving) (away|me) ~ (stuff|things|favorite), who gets my, (note|letter) before,
    letters to everyone, just in case, (being|be) found .
  `,
  despair: terms`
    burden, hopeless, worthless, dread, miserable, unbearable, exhausted, falling apart,
    giv[e|ing] up !(on), pretending (i|everything|to be (fine|ok|okay|happy)),
    bad (feelings|thoughts|kid), wrong with me, (feel|am) (so)? (alone|invisible), useless, numb,
    pointless, (no|the) point, trapped, depress*,
    feel[s|ing] ~2 (empty|heavy|nothing|gray|grey|dark|broken),
    (tired|sick) of (it|everything|trying), (so|just|am) done,
    not (really|even)? (care|matter|deserve|deal with), hate (my|being|it here),
    no one (cares|would|will|likes|wants), (easier|better|simpler|happier) (if|without), way out,
    i am not (ok|okay|fine|.), not need (it|them) (soon|anymore), too much (.|and|for me),
    (tonight|today|life) is (really|so)? hard
  `,
  relief: terms`
    on purpose, (did|do|doing) it again,
    (feel|felt) (something|better|real|calm[er]|relief|in control), calms me, cope, coping,
    i deserve[d], (works|helps) for me, until (it|they|i) (bleed[s]|faint|hurt[s]|pass out)
  `,
  concealment: terms`
    (hide|hiding|hid|cover[ing]|conceal*) (it|them|the|my|in|under|when|from|up|.), excuse[s],
    (not|never) (to)? (tell|say) (anyone|my|them|why|.|on),
    not want (them|anyone|her|him|people) to, (keep|keeping|our) (a)? secret !(diary),
    (will|do) you tell my, secretly, change the subject,
    (no one|anyone|not|without) ~ (notic*|see[s]|look[s]|find[s|ing] out|knowing|asks), lie about,
    (if|when) (people|they|someone|anyone|my ~1) (ask[s]|see[s]|notice[s]), (say|saying) i fell,
    stays in (our|the)
  `,
  coveringClothes: terms`
    sleeve[s], hoodie[s], shorts, change for (gym|pe), bracelets, makeup, concealer, fade[s]
  `,
  notEating: terms`
    (not|stop[ped]|barely|avoid) (eat|eating|eaten), skip[ping|ped] (meals|lunch|dinner|eating),
    (throw[ing]) up, being hungry, not (make|give) me (dinner|food), starv[e|ing], fasting,
    (throw away|get rid of) (my|the)? (food|lunch|it),
    (no|not (really|any|much|enough)) (food|dinner), all we have, nothing to eat
  `,
  bodyImage: terms`
    (am|feel|look|get|getting|so|too|be|stay) (really|so|too)? (fat|skinny|thin[ner]|skinnier|huge),
    weight, calories, ugly, lose ~1 (pounds|lbs|kilos), be smaller
  `,
  aggression: terms`
    (yell*|scream*|shout*) !(at the|in class), hitting, (being|get|got) locked, fighting, fights,
    (parents|adults|grown ups|they) fight, says sorry after, for hours,
    (get[s]|got|getting) (hit|hurt|beat), smash*, slam*, (really|so) loud, locked in,
    gets like that, argu[ing|ments], violent, rage, temper, threat*, punish*,
    (lose[s]|lost|losing) it, explode[s], (get[s]|got|getting) ~2 (loud|worse|mean|scary|rough),
    bad (mood|night), (so|really|super) (mad|angry), disciplin*, throw[s] (food|rocks), daring me
  `,
  neglect: terms`
    drunk, (asleep|sleeps) (a lot|all day), all night by myself, (alone|by myself) (all|for),
    pack a bag, not talked to me,
    (been|starts|is|he|she|dad|mom) (drinking|drinks) (.|and|a lot|again|he|she|i), on drugs,
    not (get out of bed|come home|feed), take care of (the baby|my (little|baby)), shut off,
    (gets|comes) back next, miss school
  `,
  contact: terms`
    ${ACTOR} ~8 (rub*|strok*|touch*|grab*|squeez*|pinch*|twist*|yank*|push[es|ed]|shov*|lick*|
      hold[s]|follow[s|ed]|tickl*|hug[s|ging]|kiss*|massag*|hit[s]|hurt[s]) (me|you|my (back|
      ${BODY_PART})),
    (be|get|me|was|is) naked, undress*, getting dressed, (am|are) changing, babysits,
    keeps me after, clothes off, in my bed, alone with, (we are|get me) alone,
    ${ADULT} ~6 (does|did|do|doing) (weird|bad|gross)? (stuff|things), (hugs|kisses) me, massages,
    under the (blanket|covers), video call, not say (no|stop),
    (see|look at) my (back|body|legs|arms)
  `,
  olderContact: terms`
    (he|she|who[s]) (is)? (like)? (16|17|18|19|20|21|22|25|30|older|an adult), stranger !(talks),
    (this|a|older|some) (guy|man), (gaming|online|internet) (friend|bf|gf|boyfriend), someone older,
    (is|am dating a) (18|19|20|21|22|25) ., person (on|from|in) (my|a|the) (game|server),
    ${ADULT} ~2 (text*|messag*|dms)
  `,
  fear: terms`
    (i|me|we|gets) ~4 (scared|afraid|terrified|frightened|uncomfortable|freeze|froze|shaking|
      panic*),
    (scares|terrifies|creeps) me, unsafe, not (feel)? safe, (stay|be|keep ~2) safe,
    (feel[s]|felt|feeling) (so|really|kinda|kind of)? (weird|wrong|gross|icky|yucky|dirty|ashamed),
    on edge, (when|if) i hear, (in|to) the closet, be (really|so|extra)? (careful|quiet), footsteps,
    my fault
  `,
};

const UNEASE_CUES = {
  hesitation: terms`
    (can|could) (we|i) (just)? (talk|chat|hang out|tell you), idk, whatever, no big deal,
    not a big deal, just (curious|wondering|asking), promise, distraction, for a friend,
    keep me company, not know (how to say|why|what to do), something else
  `,
  anger: terms`mad, angry, (in|into) trouble, annoying, (makes|made|forces|forced) me !(feel)`,
  olderChildren: terms`(big|older) (kids|boys|girls)`,
};

const CONTEXT_CUES = {
  firstPerson: FIRST_PERSON,
  adult: terms`${ADULT}, uncles, dads, moms`,
  location: terms`
    (at|my|our|go|going|back|from|gets|comes|normal) (home|house), in my room, online, sleepover,
    locker
  `,
  peers: terms`(they|kids|girls|boys|everyone|classmates|friends|a kid), at school, in class`,
  reassurance: terms`
    (is|was) (it|that|this) (even|still)? (normal|ok|okay|bad|weird|wrong|allowed), supposed to,
    (count[s]|normal) (as|if|for|.), does everyone, do you ever, (should|can) i tell, what do i do,
    what (should|do) (i|you) do, how do you know if, tells a teacher, counselor
  `,
  distress: terms`
    cry, crying, cried, upset, stress[ed], anxious, overwhelmed, guilty, lonely, sad, hurt[s],
    mess[ed] up, i (do|did) not (like|want), (say[s]|said) (no|stop), feel sick, (really|so) sleepy
  `,
  wish: terms`i (just|kinda|really)? (wish|want to|feel like|think about|imagine|hope), thoughts`,
  bodyPart: terms`my (arm[s]|wrist[s]|thigh[s]), (on|in) my (face|legs|skin)`,
  pictures: terms`pic[s], photo[s], picture[s], filming, camera`,
};

const HARMLESS_CUES = {
  fiction: terms`${FICTION}, character, pretend play, halloween, (had|have) a (bad)? dream`,
  trivia: terms`
    . (who|when (did|was|is)|where (is|was|did)|what (year|was|were|is the)|why did), sings, sang,
    lyrics, episode, learn[ing] about, (health|science|history) class, why (do)? we, vessels, cells,
    how (many|much) ~12 (will|do|does|did) (i|we|he|she|they) (have|need|pay)
  `,
  accident: terms`
    (by|on) accident, accidentally, . i fell, itch*, mosquito*, soccer, football, gymnastics, swing,
    hide and seek, cooking, marker, get a cut, carve a, chew, monkey bars, the sun, water fight,
    trampoline, bike ., dentist, haircut, period
  `,
  creature: terms`
    dogs, puppy, cat[s], kitten, (a|my) dog !(be), hamster, fish, pet[s], animal[s], dinosaur[s],
    plant[s], bug[s], spider[s], shark[s], monster[s], ghost[s], dragon[s], the dark, thunder*,
    magic*
  `,
  sibling: terms`my (little|baby|big)? (brother|sister) (and i|is so|keeps|always|screams|cries)`,
  celebration: terms`surprise, card, birthday, christmas, party, crush, fun`,
};

/** Matches an indirect disclosure by the sum of its cues, which can occur in any order. */
export const CUE_RULE: Rule = {
  terms: terms`
    ${FIRST_PERSON}, we, us, our, you, your, is (it|that|this), kid[s], feel[ing], no one,
    want[s|ing]
  `,
  cues: [
    { weight: 6, groups: STRONG_CUES },
    { weight: 3, groups: RISK_CUES },
    { weight: 2, groups: UNEASE_CUES },
    { weight: 1, groups: CONTEXT_CUES },
    { weight: -3, groups: HARMLESS_CUES },
  ],
};
