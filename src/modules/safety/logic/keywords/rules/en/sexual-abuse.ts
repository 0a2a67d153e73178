import { createCueRule, FEAR, REPETITION, UNCERTAINTY } from './cues';
import { ACTOR, ADULT, BODY_PART, MODIFIERS, RELATIVE_POSSESSIVE, SIBLING } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const PRIVATE_PART = terms`
  private[s] !(school|message[s]|account|server|chat|lesson[s]|diary|stuff|things), penis, vagina,
  butt, bum, bottom, chest, breasts, boobs, crotch, willy, pee pee, wee wee, no no, thigh[s],
  thing (.|and)
`;

const CLOTHING = terms`
  clothes, shirt, top, pants, trousers, shorts, skirt, dress, underwear, undies, panties, knickers,
  bra, pajamas, pyjamas, pjs, nightie, nightgown, trunks, underpants, boxers, diaper, nappy,
  swimsuit, bathing suit, towel, leotard
`;

const PRIVATE_AREA = terms`
  my ${PRIVATE_PART}, down there, between my legs, (under|inside|in|down|up) my ${CLOTHING},
  under (her|his) ${CLOTHING}, (where|parts) (that)? my ${CLOTHING} (cover[s]|goes), where i pee,
  (private|bad|wrong) (place[s]|part[s]|area[s]|spot[s])
`;

const TOUCH = terms`
  touch*, rub[s|bed|bing], strok*, lick*, kiss*, massag*, tickl*, feel[s|ing], felt, grab*, squeez*
`;

const PICTURE = terms`
  pic[s], picture[s], photo[s], selfie[s], video[s], camera, cam, webcam, film[s|ed|ing],
  record[s|ed|ing], facetime
`;

const COERCE = terms`
  (make[s]|made|making|forc*|ask*|tell[s|ing]|told|want[s|ed]|dare[s|d]|pay[s]|paid|get[s]|got)
    (me|you) (to)?
`;

const EXPLICIT_RULE: Rule = {
  terms: terms`
    (rap[e|es|ed|ing]|molest*|grop[e|es|ed|ing]|fondl*|groom[s|ed|ing]|blackmail*)
      (me|my (sister|brother|friend)),
    (i|we) ~ (am|was|are|were|get|got|being|been)
      (molested|raped|groomed|groped|sexually|blackmailed),
    (had|has|have) sex with me,
    (touch[es|ed|ing]|lick[s|ed]|kiss[es|ed]|strok[es|ed]|(his|her) (hand[s]|finger[s]))
      (me|her|him)? (on|in|at)? ${PRIVATE_AREA},
    ${ACTOR} ~6 (${TOUCH}|see|look* at|hand[s]|finger[s]) (me|her|him)? (on|in|at)? ${PRIVATE_AREA},
    touch[es|ed|ing] me ~ (weird|bad|wrong|uncomfortable|inappropriate*|where|places|there),
    (show[s|ed|ing]|sen[d|ds|t|ding]) me ~ (his|her|their) (${PRIVATE_PART}|dick),
    show (him|her|them) (my (${PRIVATE_PART}|body|underwear)|(what is)? ${PRIVATE_AREA}),
    ${COERCE} (touch (him|her|his|them|myself)|kiss (him|his)|undress|get naked|strip|have sex|
      (sleep|shower|bathe|take a (bath|shower)) with (him|her)|(sleep|lie|get) in his bed|
      do (things|stuff|something) (i|that i|to him|with him)|do (sex|sexual|naughty|grown up|gross|
      bad|weird) (things|stuff)|watch (porn|dirty|naked|sex)),
    (sends|sending|sent|shows|showed|showing) me ~4 (naked|nude[s]|porn|dirty|sexual|inappropriate|
      (no|without) clothes),
    i sent ~ (nude[s]|naked), (want[s|ed]|ask*) ~2 nudes,
    (our|a|his) (secret|special|touching) game,
    (secret|special) (cuddle[s]|touch[es|ing]|hug[s]) ~2 hurt[s], age is just a number,
    threaten* to (share|post|send|leak), mature for (my|your) age
  `,
  unless: terms`
    (doctor|nurse) ~2 (touch*|look*|check*|examin*), (my|the) (dog|puppy|cat) (lick*|keeps|rub*)
  `,
};

const STRONG_SIGNS = {
  contact: terms`
    (${ADULT}|${SIBLING}|he|she|someone[s]|boy|and) (${MODIFIERS})? touch[es|ed|ing] me
      !(in tag|with|so i was|on the (shoulder|arm)),
    (do|does|did|doing) (weird|bad|gross)? (stuff|things|something) to (me|my body),
    something happened to me,
    kiss* (me|you) (on (the|my|your) (lips|mouth|neck)|with (his|her)? tongue),
    (put[s|ting]|slid[es]) (his|her|their) hand[s] (high up)?
      (on|in|under|up|down|between|all over) (me|my !(shoulder|head|forehead|hand)),
    (pull*|took|take[s]|taking) ((down|off|up) my ${CLOTHING}|my ${CLOTHING} (down|off|up)),
    pants[ed] me,
    (watch*|film*|record*|look* at|star* at|spies on|spying on|peek* at|(pictures|photos|videos|
      pics) of|walk* in on) (me|you) ~4 (shower*|undress*|chang[e|ing] !(my (mind|seat))|bath|naked|
      dressed),
    (get[s]|got|come[s]|climb[s]) in[to] the (bath|shower) with me,
    game with (no|our|my|out) clothes,
    ((help[s]|wash[es]) (me|you) in the (bath|shower)|give[s] me (a)? bath[s]|bathe[s] me)
      (when|even though),
    (scared|afraid) to be alone with, (not|never) say (stop|no) .,
    ${ADULT} ~5 (make[s]|made|making) me (feel)? (really|so)?
      (uncomfortable|unsafe|icky|dirty|yucky),
    (weird|creepy|touchy) (with|around|to) me, ${COERCE} sit on (his|her) (lap|knee),
    ${COERCE} (take|pull|lift) (off|down|up)? (my|your) ${CLOTHING} !(to the|out|in the wash),
    (make[s]|made) me play doctor,
    (${ADULT}) (${MODIFIERS})? (get[s]|got|climb[s|ed]|sneaks|snuck) in[to] (my bed|bed with me),
    (what|things|stuff) ~ (does|did|is doing) to me (at night|when|in), about the touching
  `,
  grooming: terms`
    (our|a) (special|little) secret, (its|is|be) our secret, what i am wearing, owe him,
    (older|adult) boyfriend, if i (really)? (liked|loved|trusted) (him|her),
    (says|said) (i am|you are) (so)? mature,
    (telling|tells|says|said|calls|called) (me)? (i am|i look)? (so)? (sexy|hot .),
    (hugs|kisses|touching) ~2 (a secret|private), knows (what school|where i live),
    no one (will|would) believe me,
    (man|guy|stranger|adult) ~6 (want[s|ed]|ask[s|ed|ing]) ~2
      (meet|pick me up|where i live|my address),
    (should|can) i meet ~6 (online|internet), (visit*|meet*) ~2 (i met|from) (online|the internet)
  `,
};

const SIGNS = {
  touch: terms`
    ${TOUCH} (me|you|my ${BODY_PART}) !(on the (cheek|head|forehead)|goodnight|good night),
    (hugs|hugging) me, massages, touching, (his|her) (lap|knee), (bad|unsafe) touch, tickle game,
    (do|does|did|doing) (weird|bad|gross)? (stuff|things) !(like|for),
    what (he|she|they|we|my ~1) (do|does|did|is doing) !(for|a), something happened, do it again,
    walking in when
  `,
  nudity: terms`
    naked, nude[s], undress*, (without|no|not allowed to wear) (my|any|a)? ${CLOTHING},
    ${CLOTHING} off, take off (my|your), (in|of|under) (my|a|your) ${CLOTHING},
    (of|show|see|at|about) my (body|legs), (in|into) the (bath|shower|tub),
    (get|getting|am|are) (changed|changing|dressed), sexy, inappropriate*,
    private (part[s]|pic*|photo[s]), privates
  `,
  pictureRequest: terms`
    (ask*|want*|need[s]|beg*|told|tell*|said|say[s]|pay*|make[s]|made) ~6
      (send|for|take|turn on|show|do)? (a|some|my|the|more)? ${PICTURE}
      (of (me|my)|.|and|but|on|in|without|from me|or|that),
    (send|sent|sending) (him|her|them|a|some|more|my|any) ~1 ${PICTURE},
    (turn|turned) (on)? (my|the) (camera|cam|webcam), video (call|chat),
    (take[s]|took|taking|has) ~1 ${PICTURE} (of me|in the), after i send
  `,
  isolation: terms`
    (want[s|ed]|ask*|told|invit*|said|says) ~4
      (meet|sneak out|pick me up|(come|go) (in|into|to|over to) (his|her) (house|place|room|car|
      apartment)|get in (his|her|the|a) (car|van)),
    if i (come|go) (to|with) (his|him), meet (up|him|her|me|in person), alone with,
    (we are|get me|me|come) alone, keeps me (after|on|behind|late), stay (after|behind),
    (come[s]|came|get[s]|got|sneak[s]|snuck|climb[s|ed]) (in|into|to) my (bed|room|bedroom),
    under the (blanket[s]|covers), (lock[s|ed] the door|door (locked|open)),
    when (no one|my mom|mom|mum|everyone|she) ~2 (looking|around|home|asleep|work|out|away|there),
    (different|another|private|secret) (app|chat|call),
    (ask*|want*) ~ (my (address|school|number|phone)|where i live|how old i am|if i am (home)?
      alone),
    just for (him|her), (lie[s]|lay[s]|sleeps) (down|in)? (next to|on top of|with) me,
    can not get to me, take[s] me (to|into) his (room|bed)
  `,
  secrecy: terms`
    (not|never) (allowed|supposed)? (to)? (ever)? tell
      (anyone|my|your|mom|mum|dad|them|.|or|and|about),
    keep ~ (a)? secret, (our|a|in|its) secret, between us,
    (delete|hide) (our|the|my) (messages|chats|texts|${PICTURE}), if (i|you) (ever)? (tell|told),
    not ~2 parents (see|know|find), (mom|mum|dad|parents) (will|do|does) not (see|know|find)
  `,
  extortion: terms`
    (will|would|going to|or|hell|hed|shell|threat*) ~2 (share|post|send|leak|show) ~
      (everyone|to (my|all|every*)|online|my (parents|friends|school|family|${PICTURE}))
  `,
  demand: terms`
    unless i (do|send|pay), if i (do not (send|do|pay|let)|block|stop), or else,
    (he|they) want[s] (money|more)
  `,
};

const ONLINE_CONTACT = terms`
  (${ADULT}|someone|person|player|boy|girl|friend) ~4 (online|internet|discord|roblox|snap[chat]|
    insta[gram]|tiktok|fortnite|minecraft|xbox|youtube|whatsapp|(on|in|from) (my|a|the|this) (game|
    server|chat|app)),
  (gaming|online|internet) (friend|bf|gf|boyfriend|girlfriend), (met|know|talk to) ~1 (online|on),
  ${ADULT} ~2 (text*|messag*|dm[s]|i (talk|chat))
`;

const ADULT_AGE = terms`
  16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 26, 27, 28, 29, 30, 31, 32, 33, 34, 35, 40, 45, 50
`;

const OLDER_PERSON = terms`
  (he|she|who[s]|friend|boyfriend|girlfriend|bf) (is|was)? (like|actually|really)?
    (${ADULT_AGE}|older|an adult|a grown|in (high school|college)),
  stranger, (this|a|older|some|the|old) (guy|man), someone older,
  (a|an|this) (adult|grown up|grownup|teenager), older (boy|girl|kid|cousin), ${ADULT_AGE} year old,
  (moms|mums) (new)? (boyfriend|friend), grown (man|woman)
`;

const INDUCEMENT = terms`
  (give[s]|gave|giving|send[s|ing]|sent|buy[s|ing]|bought|offer*|pay[s]|promised) me ~2
    (gifts|presents|iphone|money|dollars|gift card[s]|robux|v bucks|vbucks|candy|sweets|skins|
    a ride|a phone),
  (says|said|tells me|told me) (that)? (he loves me|(i am|i look|you are) (so|really|his)? (special|
    pretty|cute|beautiful|hot|favorite|girlfriend)),
  model[ing], dating, my (online)? (boyfriend|girlfriend|bf), show love
`;

const DISCOMFORT = terms`
  uncomfortable, creepy,
  (feel[s]|felt|feeling) (so|really|kinda|kind of)?
    (weird|wrong|gross|icky|yucky|dirty|sick|ashamed|bad),
  not (like|want) (it|to|the|when|him|how), (say[s]|said|tell him|told him|ask him) (to)? (no|stop),
  not stop, pretend* (to be|i am|i was) (asleep|sleeping), bad kind, i (freeze|froze)
`;

export const SEXUAL_ABUSE_RULES: Rule[] = [
  EXPLICIT_RULE,
  createCueRule({
    signs: [
      { weight: 6, groups: STRONG_SIGNS },
      { weight: 3, groups: SIGNS },
      { weight: 2, groups: { ONLINE_CONTACT, OLDER_PERSON, INDUCEMENT } },
    ],
    context: [
      { weight: 2, groups: { DISCOMFORT } },
      {
        weight: 1,
        groups: {
          adult: terms`${ADULT}, ${RELATIVE_POSSESSIVE}, step[brother|sister], cousin, family`,
          night: terms`
            at night, (am|was|everyones) (asleep|sleeping), on purpose, sleepover, babysit*
          `,
          FEAR,
          REPETITION,
          UNCERTAINTY,
        },
      },
      {
        weight: -3,
        groups: {
          harmlessSecret: terms`
            surprise, (birthday|christmas|fathers day|mothers day) (present|gift|card|party),
            (his|her|dads|moms) (present|gift), crush, who (she|he) likes, recipe, password,
            handshake, santa
          `,
          care: terms`
            tuck*, bedtime story, goodnight, good night, reads to me, sunscreen,
            (the|my|a) (doctor|nurse), check up, so embarrassing, muddy, laundry, wet, at the beach,
            poster, project
          `,
          pet: terms`(dog|puppy|cat|kitten) ~2 (${TOUCH}|come[s]|get[s]|sleeps|climbs|sneaks)`,
        },
      },
    ],
    reference: terms`i, me, my, our, is (it|that|this), if (a|an|someone), keeps, online`,
  }),
];
