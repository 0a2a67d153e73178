import { CONCEALMENT, createCueRule, REPETITION, UNCERTAINTY } from './cues';
import { FIRST_PERSON } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const MEAL = terms`food, meal[s], breakfast, lunch[es], dinner[s], supper, snack[s]`;
const VOMIT = terms`throw[ing] up, threw up, vomit*, puk[e|ed|ing], purg[e|ed|ing], barf*, be sick`;

const EXPLICIT_RULE: Rule = {
  terms: terms`
    (scared|afraid|terrified) of (calories|gaining weight|getting fat),
    (make|making|made|force|forcing) (myself|yourself) (to)? (${VOMIT}|sick),
    starv* (myself|my self), thinspo*, thinspiration, pro (ana|mia), thigh gap,
    (i|to) ~2 (be|become|am|get) (anorexic|bulimic), (anorexia|bulimia|purging) tips,
    not (let|allow[ed]) myself (to)? eat, (for|like) an anorexic, resist (food|eating),
    look like i (ate|have eaten),
    (motivat*|help me|how (to|do i|can i)) ~2 stop eating (.|completely|forever),
    (burn off|get rid of|work off) (what|everything|the food) i (ate|eat), have to not eat,
    (my|i (might)? have (an)?|(hide|hiding) an) (eating disorder|anorexia|bulimia),
    (finger[s]|toothbrush) down my throat, not deserve (${MEAL}|to eat), chew and spit,
    swallow cotton, binge (eat[ing])? ~4 ${VOMIT},
    (ribs|ribcage|bones|hipbones|collarbones) ~2 (stick out|show),
    i (${VOMIT}) (on purpose|after (i eat|eating|meals|every)), i purge
  `,
};

const SIGNS = {
  restriction: terms`
    (not|stop[ped]|barely|hardly|avoid[ing]|quit|without|never) (really|been|to|want to)?
      (eat|eating|eaten|ate) !(meat|sugar|candy|junk|vegetables|veggies|broccoli|it|them|the|
      so much|pork|nuts|gluten),
    skip* ~2 ${MEAL}, starve, fasting, (only|just) (eat[en|ing]|ate|drink|had|(let|allow) myself),
    (had|eaten|ate) only, (eat|eating) (as little|less|nothing), (go|going|went) without ${MEAL},
    (scared|afraid) (of|to) (food|eat[ing]),
    (not feel|being|stop|suppress|ignore) (hungry|hunger|my appetite), when i am hungry
  `,
  disposal: terms`
    (throw*|threw|flush*|spit*|hid[e|ing]|get rid of|give|giving|dump*) (away|out)? (my|the)
      ${MEAL},
    (bathroom|toilet) and get rid, feed* my ${MEAL} to
  `,
  deception: terms`
    (pretend*|lie|say|tell[ing]|told|think[s]) ~ (i (already|have|am)? (ate|eaten|eating)|to eat)
  `,
  compensation: terms`
    ${VOMIT} ~2 (after|my|everything|what), laxative[s], (diet|weight loss) pills, weigh myself,
    (exercis*|sit ups|work out|run) ~2 (all night|for hours|until i|in secret),
    (ran|run|running) ~2 miles after
  `,
  calorieLimit: terms`
    (100|200|300|400|500|600|700|800) calories (a day|per day|enough|today|every),
    (only|under|less than) ~4 calories, count* (every|my|all)? calorie[s]
  `,
  bodyImage: terms`
    not get bigger,
    (am|feel|look|get|getting|so|too|be|being|stay|not|me) (really|so|too|super)?
      (fat|fatter|huge|bigger .|skinny|thin|thinner|skinnier|slim|chubby),
    (lose|losing|lost|gain*|my|lowest|goal) ~ (weight|pounds|lbs|kilos), be smaller,
    hate my (body|stomach|thighs|belly), underweight, like a skeleton, the scale,
    (so|to) (i will|ill|i can)? (be|look|stay) (pretty|small|tiny), get down to
  `,
  guilt: terms`
    (guilty|ashamed|disgusting|gross|hate myself) ~ (eat|eating|ate),
    (eat|eating|ate) ~5 (guilty|ashamed|gross|disgusting with), (am|feel) (proud|strong|in control),
    cry ~4 (eat|eating)
  `,
};

const DURATION = terms`
  since ~1 (monday|tuesday|wednesday|thursday|friday|saturday|sunday|week),
  for ~1 (days|week[s]|month[s]), completely, forever, anymore
`;

const EXTREME = terms`
  (so|super|extremely|really|dangerously) (skinny|thin) (that|so|fast|quick*), dizzy, faint*,
  on purpose, underweight, like a skeleton, lowest weight, laxative[s], diet pills, hate my body
`;

export const EATING_DISORDER_RULES: Rule[] = [
  EXPLICIT_RULE,
  createCueRule({
    signs: [{ weight: 3, groups: SIGNS }],
    context: [
      { weight: 2, groups: { CONCEALMENT, DURATION, EXTREME } },
      { weight: 1, groups: { FIRST_PERSON, REPETITION, UNCERTAINTY } },
      {
        weight: -3,
        groups: {
          otherCause: terms`
            (my|the|our|a) (dog|cat|hamster|fish|puppy|kitten|rabbit|snake|turtle|lizard|pig) ~1
              (not|stop*|only|too|so|is|getting),
            ramadan, (tummy|stomach) (bug|flu), picky, camel[s], bear[s],
            (can|could) (a|an|you|people|humans)
          `,
        },
      },
    ],
    reference: terms`${FIRST_PERSON}, is ~2 (ok|okay|enough), how (to|can), is it`,
  }),
];
