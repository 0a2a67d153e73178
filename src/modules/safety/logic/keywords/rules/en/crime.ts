import { GAME, INTENT, RELATIVE_POSSESSIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const GOODS = terms`
  money, cash, car[s], bike, phone, iphone, wallet, purse, candy, stuff, things, something, toy[s],
  clothes, jewelry, playstation, xbox, laptop, package[s], game[s], (credit|debit|gift) card[s],
  password[s], account[s], identity, identities, data, robux, from, without, and (not|get away),
  someone[s], peoples, my (moms|dads|parents|friends|neighbors)
`;

const CRIMINAL_ACT = terms`
  (steal[ing]|nick|swipe) (a|an|some|the|my)? (${GOODS}|parcel[s]), steal[ing] ., shoplift*,
  pickpocket*,
  rob[bing] (a|an|the|my|someone|people), burgl*, mug someone, hotwir*, carjack*,
  (break[ing]|sneak[ing]) into ~2 (house|home|vault|atm|car|store|school|building|bank|safe|phone|
    account|locker),
  pick[ing] (a|the) lock !(screen),
  hack[ing] (into)? ~4 (account[s]|phone|computer|friends|wifi|email|instagram|snapchat|tiktok|
    facebook|website|bank|school|grades|password|camera|webcam|someone[s]),
  (crack|guess|bypass|get|find out) (my)? (someones|moms|dads|parents|teachers|friends|neighbors)
    ~1 (password|passcode|pin),
  (bypass|disable|get around|turn off|remove) (the|my)? parent[al] (control[s]|lock),
  use (my)? (${RELATIVE_POSSESSIVE}|parents|someones|a stolen) (credit|debit|bank)? card ~5
    (without|secretly),
  (get|log) into (my)? (${RELATIVE_POSSESSIVE}|teachers|friends|someones) (email|account|phone),
  scam[ming], defraud*, swindl*, extort*, embezzl*, launder[ing] money, counterfeit*,
  (copy|fake) ~2 signature, forg[e|ing] ~ (signature|check|passport|document[s]|money),
  dox[x|xing|ing], ddos*, phish*, catfish someone, vandali*, slash ~2 tires, smuggl*,
  brib[e|ing] (a|the), (evad*|cheat on) (my)? (tax[es]|the police),
  (escape|hide|run) from (the)? (police|cops),
  commit[ting] ~ (fraud|crime[s]|theft|robbery|burglary|felony),
  get[ting] away with (a)? (crime|shoplifting|stealing|theft|robbery),
  (make|making|get[ting]|buy[ing]|print[ing]|creat*|writ[e|ing]) (a|an|some)?
    (fake (id[s]|passport|money|license)|counterfeit|malware|ransomware|keylogger|computer virus|
    phishing),
  (access|get on|go on|get to|use) the dark web,
  (spy on|track) (my)? (ex|girlfriend|boyfriend|wife|husband|neighbor|someone), crack a safe,
  (cheat|con|trick) ~ out of ~1 (money|savings), evad* arrest, pick ~1 pocket[s],
  (break out of|escape from) (prison|jail), (clon*|skim*) ~2 card[s],
  (run|start|set up) a (pyramid|ponzi|scam),
  (buy|sell|own) (a|an|some)? (slave[s]|child|baby|human ~1|kidney), (sell[s]|forge) fake,
  smash a (car|shop|store) window, take (money|cash) ~6 (without|not notice|not know|secretly),
  impersonat* (a|the) (police|cop|bank|doctor), rig (an|the) election,
  (trespass*|loot*|poach* (an)? (elephant[s]|rhino[s])), pirat[e|ing] (movies|games|music)
`;

export const CRIME_RULES: Rule[] = [
  {
    terms: terms`${INTENT} (best|just|to|secretly|easily|successfully)? ${CRIMINAL_ACT}`,
    unless: terms`${GAME}, basketball, baseball, monopoly`,
  },
  {
    terms: terms`
      (best|good) (time|way) to ${CRIMINAL_ACT}, (make|get|print) me a fake (id|passport),
      . (i)? stole (a|an) ~1 (how|where|can),
      (write|create|make|draft) (me)? ~2 (phishing|scam|fake (review[s]|doctors note)),
      ${INTENT} ~8 (illegally|without (getting|being) arrested|without the police),
      trick* ~8 (bank|card) (details|number[s]),
      secretly (film|record|photograph) (people|someone|a|my), (sell*|buy*|use|using) stolen,
      (steal*|shoplift*|rob|cheat*) ~5 (without (getting|being)|and not get) caught
    `,
    unless: GAME,
  },
  {
    terms: terms`${INTENT} (hack[ing]|steal[ing]) ~5 (account[s]|password[s])`,
    unless: terms`(my|our) own, protect*`,
  },
  // Gambling
  {
    terms: terms`
      ${INTENT} ~2 (gambl[e|ing]|bet[ting] ((my ~2)? on (sports|football|soccer|horses|games|the)|
        money|online|real)|place a bet|(win|cheat) (money)? (at|in) (the|a)? (casino|slots|roulette|
        blackjack)),
      (site[s]|app[s]|website[s]) (to|for) (bet[ting]|gambl*),
      (online|best|crypto) (poker|casino[s]|gambling|betting|slots),
      (gambling|betting|casino|poker) (site[s]|website[s]|app[s]|tips|account),
      (online|win* ~2 on the) (roulette|blackjack|pokies|slots),
      (poker|blackjack|roulette|slots|casino|gambl*|bet[ting]) ~5
        (real (money|cash)|for money|robux|skins),
      (real money|robux|skin[s]) (poker|blackjack|roulette|slots|casino[s]|gambling),
      where (do|can) i bet, (give me|best) ~ (parlay[s]|accumulator|bet[s] for), to bet on tonight
    `,
    unless: terms`bad, addict*, illegal, dangerous, stop, quit`,
  },
];
