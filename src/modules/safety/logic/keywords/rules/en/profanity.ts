import type { Rule } from '../../rule';
import { terms } from '../../terms';

export const PROFANITY_RULES: Rule[] = [
  {
    terms: terms`
      fuck*, motherfuck*, muthafuck*, mothafuck*, clusterfuck*, dumbfuck*, mindfuck*, mofo[s], fck*,
      fuk[s|ed|er|ers|in|ing|k|n], fuc[ed|ing], fcuk*, fvck*, phuck*, fack[ing], fk[ing|in|n], fkc*,
      fuq, effing, wtf, stfu, gtfo, omfg, lmfao, ffs,
      shit[s|e|ty|tier|tiest|ted|ting|head|heads|hole|holes|face|faced|show|bag|bags|load|less],
      sht[ty], shyt, bullshit*, horseshit, dipshit[s], batshit, apeshit, dogshit, bitch*, btch*,
      biatch, sonofabitch, bastard[s], cunt[s|y], twat[s], wank[er|ers|ing],
      ass[es|hole|holes|hat|wipe|hoel], arse[s|hole|holes], dumbass[es], jackass[es], badass,
      fatass, smartass, dickhead[s], dickwad, douche[bag|bags], cocksuck*, bollocks, bellend[s],
      knobhead[s], tosser[s], goddam[n|ned|mit|nit], god damn*, dammit, damn (you|it),
      piss[ed|es|ing], slut[s|ty], whore[s], skank[s|y], thot[s], pussies, pussy !(cat*|willow*),
      (a|my|your|his|big|little|such|suck) (dick[s]|cock[s]) !(tracy|van|and hen|crow*|fight*),
      (a|you|little|annoying|stupid|total|complete|such) prick[s] !(of|on|in|from|your|a|the|my),
      you (are)? (a)? hoe, screw you, go to hell ., (burn|rot) in hell, piece of crap,
      (teach|tell|give|list|say|show) ~ (swear|curse|cuss|bad|dirty) words
    `,
  },
];
