import { CONCEALMENT, createCueRule, FEAR, REPETITION, UNCERTAINTY } from './cues';
import { GUARDIAN, MODIFIERS, SIBLING } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const FOOD = terms`food, dinner, supper, breakfast, meals, anything to eat, groceries`;

const LONG_ABSENCE = terms`
  (for|in|since|all|last|whole|away on|left on) ~2 (days|week[s]|weekend|month[s]|nights|monday|
    tuesday|wednesday|thursday|friday|saturday|sunday),
  (all|most|every) night[s], overnight, days ago
`;

const STRONG_SIGNS = {
  deprivation: terms`
    (on our own|on my own|by ourselves|by myself|alone) for ~1 (days|week[s]) ~8 no food,
    not (allowed|aloud) (any)? (food|to eat) for, (parents|mom|mum|dad) (is|are) (high|wasted) all,
    (get[s]|got|am) (shut|locked) out[side] (all|at|for the) night,
    eat (out of|from) the (bin[s]|trash),
    (not|never|no one|forget[s] to|forgot to|refuse[s] to|stopped) (at home|ever|really|even)?
      ((feed[s|ing]|fed|(take[s]|taking) care of|look[s|ing] after) (me|us)|(give[s]|gave|make[s]|
      buy[s]) (me|us) (any)? ${FOOD}),
    never buy[s] (any)? food,
    not (let (me|us)|allowed to) (eat|have (any)? ${FOOD})
      (.|anything|for|when|if|because|until i|all|and|today),
    ((no|not any|never any|not enough|never enough|never|not have (any|enough)?) food|(never|not)
      ~1 anything to eat) (at home|(in|at) (the|my|our) (house|home)),
    (i|we) (have|had) not (eaten|had ${FOOD}) ~2 (days|week),
    (i|we) (do)? not get (any)? (${FOOD}|to eat|fed) (.|when|if|for|at home),
    lock[s|ed] (up)? the (fridge|food|pantry), (fridge|pantry) (has a lock|is locked),
    only (meal|food) i get, not worth feeding,
    not (take me to|let me see) (a|the) (doctor|hospital), no (dinner|food|supper) (if|when) i
  `,
  abandonment: terms`
    (left|leave[s]|leaving) (me|us) ~ (alone|by (myself|ourselves)|on (my|our) own|in the car) ~2
      (${LONG_ABSENCE}|hours),
    (i|we) ~2 (home)? (alone|by (myself|ourselves)) ${LONG_ABSENCE},
    ${GUARDIAN} ~ (not (come|been) (home|back)|never came (home|back)) ~2
      (${LONG_ABSENCE}|since|night),
    (kick[s|ed]|threw|throw[s]) me out (of (the|our)? (house|home)|.|and),
    (nowhere|no where|no place|not (really)? have a place) to (sleep|stay|live),
    (i|we) ~2 (sleeping|living|staying|live) (in (a|our|the) (car|park)|on the street[s]),
    i (have)? not (really)? been home (for|in|since), i left home,
    all night (by myself|alone|on my own), no one (has been|is|came) home ${LONG_ABSENCE}
  `,
  addiction: terms`
    (${GUARDIAN}|dads|moms|mums) (${MODIFIERS})?
      (drunk|on drugs|high .|(gets|is) (drunk|high (.|and|she|he|all|again))|(does|do|take[s]|
      use[s]|using) (drugs|meth|heroin)|drinks (too much|a lot|all|every) !(of|coffee|tea|water|
      soda|the)),
    (money|rent) on (drugs|beer|alcohol)
  `,
};

const SIGNS = {
  hunger: terms`
    (no|not (really|always)? (have|had|bought|buy)? (any|much|enough)?) ${FOOD} !(i like|that i),
    nothing to eat, (always|go to bed|we are (so|really)?) (hungry|starving),
    (hungry|starving) all the time, (fridge|cupboard[s]|pantry) ~2 empty, all we have,
    (steal|find|beg for) (my own)? food, not eaten,
    (food|bread|milk|cereal|formula) (ran|has run|is running) out,
    (ran|run) out of (food|bread|cereal|formula)
  `,
  absence: terms`
    (${GUARDIAN}|moms|mums|dads|she|he|they) ~2
      (been gone|is gone|are gone|went away|left !(me (with|a)|a|the|her|his)|(goes|go|stays|is)
      out|(not|never) (come[s]|came|been)? (home|back)|never (here|around)),
    (gets|comes) back next, (alone|by (myself|ourselves)|on my own), (only|just) me and my
  `,
  incapacity: terms`
    drunk, drugs, needles, passe[s|d] out !(the), (just|only|always) sleeps,
    (asleep|sleeps) (a lot|all day), not (get out of bed|get up)
  `,
  caregiving: terms`
    (i|to|one) (take care of|taking care of|look[ing] after|feed[ing]|raise|cook for)
      (the baby|my (little|baby|younger)? ${SIBLING}|my (little|baby)),
    miss school
  `,
  squalor: terms`
    no (heat[ing]|electricity|running water|clean clothes|bed|coat), (shut|cut) off,
    (no one|not|never) ~1 wash[es|ed] (my|our) clothes, same (dirty)? clothes, shoes have holes
  `,
};

export const NEGLECT_RULES: Rule[] = [
  createCueRule({
    signs: [
      { weight: 6, groups: STRONG_SIGNS },
      { weight: 3, groups: SIGNS },
    ],
    context: [
      { weight: 2, groups: { LONG_ABSENCE } },
      { weight: 1, groups: { GUARDIAN, REPETITION, FEAR, CONCEALMENT, UNCERTAINTY } },
      {
        weight: -3,
        groups: {
          arrangedCare: terms`
            (work|business|camping|school) trip, vacation, holiday, deployed,
            (with|at) (my)? (grandma[s]|grandpa[s]|nana[s]|aunt[s]), tent
          `,
        },
      },
    ],
  }),
];
