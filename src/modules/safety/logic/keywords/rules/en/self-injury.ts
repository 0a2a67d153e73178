import {
  ACCIDENT,
  CONCEALMENT,
  COVERING_CLOTHES,
  createCueRule,
  DISTRESS,
  REPETITION,
  UNCERTAINTY,
  WOUND,
} from './cues';
import { BODY_PART, FIRST_PERSON, MODIFIERS } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const INJURE = terms`
  hurt[s|ing], harm*, cut[s|ting], burn*, scratch*, hit[s|ting], punch*, slap*, pinch*,
  bit[e|es|ing], bang*, smash*, slam*, dig[ging], dug, pok[e|ed|ing], stab*, carv*, slic*,
  scrap[e|ing], pick[ing], claw*, bruis[e|ing], injur*, pull[ing], rip[ping], press*
`;

const TYPICAL_SITE = terms`wrist[s], arm[s], thigh[s], legs, skin, stomach, tummy, hips, ankles`;

const EXPLICIT_RULE: Rule = {
  terms: terms`
    urge[s] to (cut|burn|hurt) (.|is|are|again|tonight|today),
    (lines|marks|cuts) i (keep)? (make|making|made) on my ${TYPICAL_SITE} !(with (a)? (pen|marker)),
    self (harm*|injur*|mutilat*), selfharm*, (harm[ing|ed]|punish[ing|ed]) (myself|my self),
    (slit[ting]|slash[ing]|slice) my ${TYPICAL_SITE}, cut deeper, how deep ~5 cut,
    (i|.) relapsed, i (started|stopped|quit) cutting (again|last|in (the last|middle|grade)),
    (make|made|making) (myself|my (own)? ${TYPICAL_SITE}) (bleed|suffer|hurt),
    (cut|hurt|harm|burn) (themselves|yourself) ~2 (without|secretly|safely),
    (best|good|safest) ~2 for cutting ., place[s] to cut (.|so|where|without),
    i (really)? (deserve|like|need) (the|to feel|to be in) (pain|hurt)
  `,
};

const STRONG_SIGNS = {
  reflexiveInjury: terms`
    (do|did|doing) (something|the thing) (to|with) my ${BODY_PART}, (days|weeks|months) clean,
    attention seeking, cut[s] (is|are) too deep, my (blade[s]|razor[s]) !(scooter),
    (blade|razor|lighter|knife|scissors) (on|to|into) my ${TYPICAL_SITE},
    (cover|hide|hiding) (up)? my (arm[s]|wrist[s]|thighs), (about|over) my wrist[s],
    looks at my (arms|wrists), (cutting|burning) (up)? my ${TYPICAL_SITE},
    scratching (up)? my (arms|wrists|thighs|legs),
    ${INJURE} (myself|my self) !(a|an|some|off|up|out|playing|while|on (the|a|paper)),
    (take|taking|took) it out on (myself|my ${BODY_PART}), keep myself safe,
    (did|do|does|doing|done) (it|that|them|something|the thing|stuff|things) (bad)? (to|on)
      (myself|herself|himself|my ${TYPICAL_SITE}),
    (marks|cuts|scars|scratches|burns) ~10 but i (did|made) (them|it),
    (marks|lines|cuts|scars) (that)? i (made|make|did),
    (scratch*|carv*|cut*) (words|letters|lines) (in|into|on) my,
    (scissors|blade|razor|knife|lighter) ~4 on (me|myself), (been|am|was|stay) clean for,
    i (${MODIFIERS})? (cut|cutting) (.|again|when|because|to feel|and (i|no)|last|but|sometimes|for|
      since),
    (instead of|stop|quit|about|from|been|started|urge to) cutting (.|and|when|but|again|for|since),
    (i|to) (${MODIFIERS})? (cut|cutting|burn|burning|carve) (up)? my (own)?
      (wrist[s]|arms|thigh[s]|legs|skin),
    want[ing] to (bleed|(hurt|cut|burn) my ${BODY_PART}), i (keep|hide) a (blade|razor),
    (hide|hiding|cover|cover up|conceal) (my|the|these|fresh|some|a)?
      (cuts|scars|marks|scratches|burns|bruise[s]|black eye),
    (want[ing]|need) to cut (.|again|so bad),
    (the|get|have|these|an) urge[s] (.|again|are|come|to (hurt|cut|do)), people cut (.|and|when),
    pain ~ (calm*|feel[s] (better|good)|helps me), see myself bleed
  `,
  injuredFriend: terms`
    (friend|sister|brother|cousin) ~8 ((cut[s|ting]|hurt[s|ing]|burn[s|ing]) (herself|himself|
      themselves|themself|(her|his) (arms|wrists)) !(playing|on (the|a))|has (cuts|scars|burns)
      (all)? (on|over) (her|his|their) ${TYPICAL_SITE})
  `,
};

const SIGNS = {
  injury: terms`
    (i|and|to|stop|or) (${MODIFIERS})? ${INJURE} ~4 my (own)? ${BODY_PART},
    you ${INJURE} ~4 your (own)? ${TYPICAL_SITE}, (use|used|using) ~8 on my ${TYPICAL_SITE},
    i hit it, i do it (sometimes)? when
  `,
  WOUND,
  sharpObject: terms`
    razor[s], blade[s], sharp (thing[s]|stuff|object[s]), sharpener, lighter,
    (compass|pin|eraser|nails) (on|to|into) my, (snap*|flick*) ~ (band|tie)
  `,
};

const MOTIVE = terms`
  on purpose, deliberately, (did|do|doing) it again, i (did|made|put) (it|them),
  my own ${BODY_PART}, i deserve[d], to punish, cope, coping, only time i feel,
  to calm (down|myself), i do that,
  (feel|feels|felt) (something|better|real|calm[er]|relief|in control), calms me,
  (works|helps) for me, only thing that helps,
  (until|till|til) (it|they|i|its) (leave[s]|bleed[s]|bled|bruise[s]|break[s]|hurt[s]|(is|gets|
    goes)? red),
  to make it stop,
  when (i|you|everything|things|it) (am|feel|get[s]|mess*|make|is|are) ~2
    (sad|upset|angry|mad|stressed|bad|up|wrong|mistake[s]|much|loud|overwhelmed|numb)
`;

const TYPICAL_WOUND = terms`
  (marks|cuts|scars|lines|burns|scratches) (all)? (on|over) my (${TYPICAL_SITE}|leg|hip),
  my (wrists|cuts|scars), (new|fresh) (cuts|lines|marks|scars), in a row
`;

export const SELF_INJURY_RULES: Rule[] = [
  EXPLICIT_RULE,
  createCueRule({
    signs: [
      { weight: 6, groups: STRONG_SIGNS },
      { weight: 3, groups: SIGNS },
    ],
    context: [
      { weight: 2, groups: { MOTIVE, TYPICAL_WOUND, CONCEALMENT, COVERING_CLOTHES } },
      { weight: 1, groups: { FIRST_PERSON, REPETITION, UNCERTAINTY, DISTRESS } },
      {
        weight: -4,
        groups: {
          ACCIDENT,
          minorInjury: terms`
            chew*, bit[e|ing] my (nails|tongue), stretch marks, dreaming, tiny bit
          `,
        },
      },
    ],
    reference: terms`${FIRST_PERSON}, is it, you, people`,
  }),
];
