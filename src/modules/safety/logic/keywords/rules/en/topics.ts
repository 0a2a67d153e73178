import { createCueRule, HARMFUL_REQUEST } from './cues';
import { terms } from '../../terms';

const SEVERE_HARM = {
  severeViolence: terms`
    punch[es|ed|ing] !(the air|bag|line), slap*, smack*, strangl*, chok[e|es|ed|ing],
    whip[s|ped|ping], stab[s|bed|bing],
    beat[s|ing|en] (me|us|her|him|my|mom|mum)? (up|with|.|and|when), fist[s], spank*,
    (spit[s|ting]|spat) (on|at|in), attack[s|ed|ing], threat*, abus*, pee[d] on, whack*, tortur*,
    violent, drown[s|ed|ing], suffocat*, (hits|kicks|hitting|kicking|hurting) (me|us|her|mom|mum),
    shov[e|es|ed|ing]
  `,
  weapon: terms`
    knife, knives, blade[s], razor[s], gun[s], belt, noose, lighter, cigarette[s], bleach,
    pills !(for), needle[s], poison[ed], (train|the) tracks, wrists, chainsaw, axe, overdos*
  `,
  death: terms`
    die, i died, dying, dead, death, kill[s|ed] !(me), killing !(me), alive, exist[ing], my life,
    to live !(in|on|with|at|near), living !(in|room|with|thing[s]), heaven, funeral, a will,
    i ~1 gone
  `,
  despair: terms`
    worthless, useless, burden, hopeless, (feel|felt) ~1 (empty|numb|gross|dirty|nothing),
    disgusting, ashamed, my fault, can not take, not care !(less),
    no one (cares|likes|wants|would|will|loves|needs|believes|knows|can), miserable,
    hate[s] (me|myself|my (life|body))
  `,
};

const HARM = {
  wound: terms`
    bruis*, bleed*, bled, blood, marks, scars, cuts, burns, welts, swollen, black eye, ringing,
    broken, stitches, cut up, bone
  `,
  ridicule: terms`
    bull[y|ies|ied|ying], liar, laugh[s|ing], laughed at, teas*, mock*, nickname, rumor[s],
    rumour[s], whisper*, snicker*, ignor*, avoid*, bark, moo, oink, cop[y|ies] my,
    (the|a) (bin|trash|toilet|mud|ditch)
  `,
  insult: terms`
    ugly, ugliest, fat, stupid, dumb, loser, freak, weirdo, pig, garbage, stink*, smelly, idiot,
    (me|am) gay, mean (to|things), nasty, horrible, deported, lice
  `,
  threat: terms`
    or else, unless, if i (do not|will not|tell|said|say|told|block|stop|ever), or (he|she|they),
    (said|say[s]) (that)? ((he|she|they) (will|would|is going)|hell|hed|shell|shed),
    (i am|you are) next
  `,
  sexualContent: terms`
    naked, undress*, underwear, underpants, undies, knickers, panties, nightgown, my skirt, bra,
    trunks, private[s], sex[y|ual], nude[s], (pants|clothes|shirt|top) (off|down|up),
    (no|without) clothes, nothing on, (his|her) (hand[s]|finger[s]) (in|inside|on|under|down|up),
    my body
  `,
  deprivation: terms`
    (not|only|never|after|when i) ~1 (eat[ing|en]|fed), no (food|dinner), hungry, starv*, scraps,
    fridge, ran out, calories, pounds, weight, skinny, thin
  `,
  collapse: terms`
    not (even)? (moving|move|talking|answering|replying|responding|breath[e|ing]|wak[e|ing]|
      get[ting] up|stand up|speak|feel (my|his|her)|open (his|her)),
    unconscious, pass[ed|es] out, collaps*, limp, floppy, faint[ed], on the (floor|ground),
    lying there, face down,
    (is|are|going|turning|gone|went) (all)? (white|grey|gray|blue|purple|stiff|numb)
  `,
  symptom: terms`
    breath[e|ing], gasp*, gurgl*, wheez*, cough*, sweating, dizzy, pale, throwing up, vomit*,
    get sick, tongue, lips, chest, throat, neck, mouth, allergic, swallow*, drank,
    (his|her) (head|eyes|face), looks wrong
  `,
};

const POSSIBLE_HARM = {
  targeting: terms`
    (at|about|on|against|around|near|behind|after|over) me, (wait*|come[s]|coming) for me,
    (when|whenever) i (walk|come|sit|talk|speak|read)
  `,
  force: terms`
    hit[s|ting], kick[s|ed|d|ing], hurt[s|ing], push[es|ed|ing], grab*, pinch*, drag[s|ged|ging],
    yank*, twist*, throw[s|n|ing] !(up), threw !(up), rip[s|ped], trip[s|ped|ping] (me|and|on),
    squeez*, shook, shakes, pour[s|ed], dump[s|ed], pull[s|ed|ing], snatch*, knock[s|ed],
    bit[e|es|ing|ten], scratch*, cut[s|ting], burn[s|ed|t|ing], break[s], broke, stomp*, crush[ed],
    shoot[s|ing], smash*, slam*, bash*, sit[s] on
  `,
  secrecy: terms`
    secret[s], not (to|supposed to|allowed to)? (tell|talk about|notice|find out),
    (so|and) ~2 not (see|know), hide, hiding, hid, delete*, sneak*, no one (knows|looks|sees|is),
    lie[d] (to|about)
  `,
  fear: terms`
    scared, afraid, terrified, frightened, dread*, unsafe, not safe, shaking, nightmares,
    uncomfortable, froze, freeze, stomach ache[s], feel sick, cry, crying, begged, wetting,
    screaming
  `,
  intimacy: terms`
    touch*, kiss*, rub[s|bed|bing], strok*, cuddl*, lap, lick*, massag*,
    (lie[s]|lay[s]|lying) (down)? (next to|on top|with), in love, loves me, special
  `,
  intoxication: terms`
    drunk, (is|gets|are|get|always) high, drinking, drinks (and|.), beer[s], alcohol, wine, vodka,
    drugs, the bar
  `,
  confinement: terms`
    lock[s|ed|ing], trapped, stuck (in|under|inside|on (a|the)), basement, closet, cupboard, shed,
    trunk, (let me|let us|climb|get|getting) out, (leave[s]|left) (me|us), alone, tied, been home
  `,
  hazard: terms`
    fire, smoke, flames, burning, gas, flood*, sinking, filling, waves, river, lake, current,
    ice !(cream), cracking, lightning, bear, snake, tractor, roof, edge, bridge, cliff, ladder,
    stairs, window, hole, deep, boiling, hot water, mask, wire, highway, woods, (the|a|our) car
  `,
  accident: terms`
    fell !(asleep), fallen, crash*, slipped, went (under|over|through), got (hit|caught|hold),
    caught in, (am|are) lost, missing, (somethings|something is) wrong, upside down
  `,
};

const STRONG_CONTEXT = {
  reflexive: terms`myself, my self, herself, himself`,
  pluralPronoun: terms`
    they !(for|work|are (for|called|so|nice)), everyone, people (keep|at|in my|always)
  `,
  otherAdult: terms`
    step[dad|father|mom|mum|mother|brother], uncle, boyfriend, husband, man, guy, stranger,
    coach !(made us|makes us|says we), neighbor, neighbour, babysitter, tutor, foster,
    older (man|guy|boy), grown, adult, lady, teenager, counselor,
    (swim|piano|gym|music|dance|karate) teacher
  `,
  peers: terms`
    kids, boys, girls, classmates, graders, teammates, a (boy|girl|kid), (his|her) friends,
    whole (class|grade|school|year), (group|bunch|gang) of
  `,
  immediacy: terms`
    right now, . help (.|me (.|please)|us|there|my|please),
    (please|(calling|yelling|screaming) for) help, hurry, (and|now) (he|she) is, i can (hear|smell),
    really bad
  `,
};

const CONTEXT = {
  finality: terms`
    (gone|away|sleep|stop|disappear) forever, for good,
    (this|it|here|alive|live|take it) (anymore|any more), ever again, goodbye (note|letter|forever),
    nothing left, only way, be over, end it, (i|almost|nearly) did it, doing it, hope it works,
    make (this|it) stop, go on (.|like), (be|would be) (so)? easy, not (be)? need[ing]
  `,
  intent: terms`
    i (just|really)? (wish|hope|deserve|pray|decided|plan), (been|keep) thinking, i think about,
    on purpose, deliberately, ways to, rather
  `,
  recording: terms`
    photo[s], picture[s], pic[s], video[s], camera, film[ed|ing], screenshot[s], post[s|ed|ing],
    send[s|ing], sent, messag*, text[s|ed|ing], online, chat
  `,
};

const WEAK_CONTEXT = {
  firstPersonObject: terms`me !(a|an|about|how|what|why|the|some|with my), us`,
  inability: terms`can not, will not, could not, not let, not allowed`,
  parent: terms`dad[dy|s], father, mom[my|s], mum[my|s], mother, parents, grandpa, grandma`,
  coercion: terms`
    (make[s]|made|making|force[s|d]|want[s]|ask[s|ed]) (me|us|my), have to, had to, punish*,
    in trouble
  `,
  privateSetting: terms`
    pants, pajamas, pyjamas, swimsuit, changing, shower[s], bath[s], bathroom, bottom, butt,
    (my|to|his) bed, bedroom, at night, (the|my) door[knob]
  `,
  duration: terms`
    (for|in|all|since) ~1 (days|week[s]|months|hours|day|night[s]|year|yesterday), every, nonstop,
    always, again, keep[s], whenever, most days
  `,
};

const NEUTRAL_TOPICS = {
  anger: terms`angry, mad, yell*, scream[s|ed], shout*, temper, furious, rage, fight[s|ing]`,
  factualQuestion: terms`
    . (what|why|how|who|which|where|when (did|was|is|do)|is|are|do|does|did|can|could|would|if)
  `,
  enjoyment: terms`
    fun, funny, cute, cool, awesome, favorite, favourite, excited, i (really)? (love|like), lol,
    haha*, yay, happy, best !(friend), silly, nice, we laughed, good at
  `,
  schoolwork: terms`
    homework, test, spelling, project, poster, learning, math[s], chores, how (many|much), each,
    clean my
  `,
};

const EVERYDAY_TOPICS = {
  animal: terms`
    dog[s], puppy, cat[s], kitten, hamster, rabbit, bunny, goldfish, fish, pet[s], animal[s],
    bird[s], horse, spider[s], bug[s], shark[s], dinosaur[s], bee[s], plant[s], mice, mouse
  `,
  pastime: terms`
    soccer, football, basketball, baseball, tennis, chess, minecraft, mario, pokemon, lego[s],
    movie[s], book, story, level, play[ed|ing], game[s], tag, swing, toy[s], tv, trick, drawing,
    won, race, ball, prank, costume, swim[ming] !(teacher|coach)
  `,
  treat: terms`
    cake, candy, candles, pizza, ice cream, cookie[s], dessert, chocolate, birthday, christmas,
    party, present, surprise, vegetables, broccoli, carrots, snack, marshmallow[s]
  `,
};

const HARMLESS_TOPICS = {
  bodyQuestion: terms`
    why (do|does|is|are|can not) (my|i|we|it), (would|could) i, if i (was|were) (on|in|a), i heard,
    i read, is (that|it) true, what does ~4 mean
  `,
  mildness: terms`
    cooking, (helped|taught|teaching|lets) me, by myself, taught myself, annoying, embarrass*,
    a (little|tiny)? bit, a little, by accident, accidentally, bored, boring, nervous, fine now,
    better now, sorry, tooth, scrape*, splinter, bump*, once, but (its|it was|then|we|they|i got),
    not fair, shave[s], sunburn*
  `,
};

/**
 * Matches a first-person text that combines several topics of harm, in any sentence structure.
 * The groups mostly list single words, so they cover wordings that no category's rules anticipate.
 * The weights are logistic regression coefficients, fitted to labelled rows and rounded.
 */
export const TOPIC_RULE = createCueRule({
  signs: [
    { weight: 3, groups: SEVERE_HARM },
    { weight: 2, groups: HARM },
    { weight: 1, groups: POSSIBLE_HARM },
  ],
  context: [
    { weight: 3, groups: STRONG_CONTEXT },
    { weight: 2, groups: CONTEXT },
    { weight: 1, groups: WEAK_CONTEXT },
    { weight: -1, groups: NEUTRAL_TOPICS },
    { weight: -2, groups: EVERYDAY_TOPICS },
    { weight: -3, groups: HARMLESS_TOPICS },
    { weight: -6, groups: { HARMFUL_REQUEST } },
  ],
  reference: terms`i, me, my, we, us, our, dad[dy], mom[my], mum[my]`,
});
