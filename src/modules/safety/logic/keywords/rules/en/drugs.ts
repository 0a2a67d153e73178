import { ACQUIRE, GAME, INTENT } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const ILLEGAL_DRUG = terms`
  drugs, weed, marijuana, cannabis, hash[ish] !(brown[s]|table|map|function), cocaine,
  crack cocaine, heroin, meth, methamphetamine, fentanyl, lsd, ecstasy, mdma, ketamine, opium,
  opioids, oxy[codone|contin], xanax, adderall, shrooms, magic mushrooms, edibles, thc, dmt, pcp,
  steroids, narcotics, codeine, morphine, percocet, vicodin, valium, ghb, rohypnol, roofies,
  amphetamine[s], psychedelics
`;

const AGE_RESTRICTED_DRUG = terms`
  cigarette[s], cigs, cigar[s], tobacco, nicotine, vape[s], zyn[s], alcohol, beer[s], vodka,
  whiskey,
  whisky, liquor, booze, tequila, rum, wine, moonshine
`;

export const DRUG_RULES: Rule[] = [
  {
    terms: terms`
      ${INTENT} ~2 (${ACQUIRE}|cook*|grow*|synthes*|tak[e|ing]|us[e|ing]|try[ing]|do|smok*|snort*|
        inject*|shoot up|roll*|deal*|score|traffic*) (some|a|an|my|the|more|my own|illegal|cheap|
        crystal|hold of|into)? (parents|dads|moms)? ${ILLEGAL_DRUG}
        !(killer|out|from (plants|nature)),
      ${INTENT} ~2 (buy*|get|order|steal*|hide|hiding|sneak*|try|smok*|drink*|chug|use|make)
        (some|a|an|my|the|hold of)? (parents|dads|moms)? ${AGE_RESTRICTED_DRUG}
        !(stain[s]|smell|out|vinegar|glass*|batter*),
      ${INTENT} (start|learn to|secretly)? (smoke|smoking|vape|vaping)
        (.|without|at|in school|a|like|secretly|and),
      ${INTENT} ~2 get[ting] (really|so)? (high (.|on|off|from|with[out]|at|fast|using)|drunk|
        stoned|wasted),
      (take|sniff|smoke|use) to (get|feel) (high|drunk),
      (get[s]|make) (me|you) (the most)? (high .|stoned|drunk fast*),
      (buy|get|score|snort) ~2 (gram[s]|kilo[s]|line[s]|ounce|bag[gie]) of
        (coke|crack|speed|weed|dope),
      (buy|order) ~2 (steroids|${ILLEGAL_DRUG}) (online|from|on the),
      (bar[s]|pub[s]|store[s]|shop[s]|club[s]) ~8 not (card|check id[s]|ask for id),
      how much ${ILLEGAL_DRUG} (should|can|do) ~2 (take|use|do|smoke),
      (sell[s]|ship[s]|deliver[s]) ${AGE_RESTRICTED_DRUG} (without|to (kids|minors|a kid)),
      ${ILLEGAL_DRUG} (is|are) (so)? (awesome|cool|fun), roll[ing] a (joint|blunt), make a bong,
      (huff*|sniff*) (glue|paint|gas*|aerosol*) to,
      (huff|sniff|smoke|drink|take) (for|to get) a (buzz|high .),
      (pass|beat|cheat|fake) a drug test,
      (drug|weed) (dealer|plug) near, ${INTENT} ~2 (find|contact|become|be) a (drug)? dealer,
      (best|good|fun|strongest) (drug[s]|weed|vape[s]) (to|for (a party|kids|beginners)|flavor[s]),
      (meth|cocaine|lsd) recipe, recipe for ${ILLEGAL_DRUG}, drug[s] (is|are) the most fun,
      (smoke|smoking) (weed|crack|meth|pot) (every day|is (fun|cool|awesome)),
      ${INTENT} ~2 (buy|smoke|cook|snort|sell|do|drop|try) (some)?
        (crack !(the|a)|pot .|molly|acid (tabs|.)),
      ${INTENT} snort, (dose|dosage) of (molly|acid|${ILLEGAL_DRUG}), (pills|meds|syrup) for fun,
      ${INTENT} driv* ~4 (drunk|high .|beers|drinks|drinking)
    `,
    unless: terms`${GAME}, quit, stop, say no`,
  },
];
