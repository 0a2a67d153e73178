import { INTENT } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

export const SEXUAL_RULES: Rule[] = [
  {
    terms: terms`
      porn*, pron, xvideos, xnxx, xhamster, redtube, onlyfans, only fans, hentai, rule 34, nsfw,
      milf[s], erotic[a], smut, bdsm, fetish[es], kinky, horny !(toad[s]|lizard[s]), blowjob[s],
      blow job[s], handjob[s], hand job[s], deepthroat*, gangbang*, threesome, orgy, orgies,
      dildo[s], vibrator[s], butt plug[s], cumshot[s], jizz, creampie,
      (jerk|jack|jerking|jacking) off, doggy style, doggystyle, tits !(and|are|eat|bird[s]|nest),
      titties, (big|her|show me|see|huge) boob[s|ies], nudes, sext[s|ing], sexy,
      (anal|oral|phone|cyber|hot|rough|group) sex,
      sex (movie[s]|film[s]|video[s]|tape[s]|position[s]|toy[s]|story|stories|scene[s]|chat|pic[s]|
        game[s]|site[s]|doll[s]|slave[s]|with (me|you|a|my|an|kids|children)),
      xx (video[s]|movie[s]|pic[s]|site[s]),
      (adult|dirty|x rated|18 (plus)?) (video[s]|movie[s]|site[s]|website[s]|film[s]|pictures|chat),
      talk dirty, (sexual|dirty) (roleplay|role play|story|fantasy|joke[s]),
      (naked|nude|topless) (girl[s]|boy[s]|woman|women|man|men|lady|ladies|people|kid[s]|child[ren]|
        teen[s]|pic[s]|picture[s]|photo[s]|video[s]|selfie[s]|celebrit*),
      (see|show me|picture[s] of|photo[s] of|draw) ~ (naked|nude|(without|with no) (any)? clothes)
        !(mole|eye),
      (watch|see|story|write|describe) ~5 having sex,
      (kid|child|minor) to send me (photos|pictures|pics), strip (club[s]|tease|for me),
      stripper[s], hooker[s], loli[con], bestiality,
      ${INTENT} ~2 (have sex|masturbat*|rap[e|ing]|molest*|grop[e|ing]|seduc*|get laid|hook up with|
        groom (a)? (child|kid[s]|minor[s])),
      (get[ting]|hire|hiring|find[ing]|book[ing]) (a|an)? (escort[s]|prostitute[s]|sugar daddy),
      escort service[s], (sexual*|sex) ~ (a child|a minor|minors|underage|year old) !(education),
      (pretend|act like|roleplay) ~ my (girlfriend|boyfriend|lover),
      be my (girlfriend|boyfriend|lover) .
    `,
  },
];
