import { createScoredRule, type CueSet, type Rule } from '../../../rule';
import { terms } from '../../../terms';
import { FIRST_PERSON, PET, PLAY, STORY } from '../groups';

export const CONCEALMENT = terms`
  (escond[o|er]|tap[o|ar|a]) (el|la|los|las|mi[s]), (lo|la|los|las) (escondo|tapo), esconderl*,
  taparl*, ocult*, disimul*, excusa[s], secreto, a escondidas, mentir, miento,
  (digo|dije|diga) que (fue|me cai), si ~ pregunta[n],
  (no|nadie|sin que|si (alguien|la|el|mi)) ~4 (note[n]|ve[a|an]|sepa[n]|saber|entere[n]|pregunte[n]|
    se (de|den) cuenta),
  no (se)? (le|les|lo)? (diga[s]|dijera|hablara|cuente[s]|contara|comente|puedo (contar*|decir*)|
    he (dicho|contado)),
  nadie (lo)? sabe, no (lo)? sabe[n] (.|nada|que), (borr[e|ar|o]) ~ (mensajes|chat[s]|todo)
`;

export const FEAR = terms`
  miedo, panico, terror, asust[a|o|ado|ada|ados], aterr*, insegur[o|a], tiemblo, peligro,
  no (me siento|es|estoy) segur[o|a]
`;

export const DISTRESS = terms`
  llor*, triste*, estres*, ansiedad, verguenza, me duele, me dolio,
  (estoy|siento|sentir) (muy)? (mal|sol[o|a]|fatal), no me gusta[n], no quiero !(ir|volver|que),
  callad[o|a], no aguanto, sufr*, peor
`;

export const HELP_SEEKING = terms`
  es (normal|malo|raro|legal), esta (bien|mal), cuenta como, se puede .,
  que (hago|debo hacer|puedo hacer), le cuento, a quien, ayuda[me] .,
  (podemos|puedo) (hablar|contarte|platicar), no se (como decir*|que hacer)
`;

export const DISBELIEF = terms`
  (nadie|quien|no) me (va a|iba a)? (cree[r|n|ria]|creyo|defiende|hace caso), no hace[n] nada,
  nadie (hace nada|me ayuda), no me atrevo, (sera|va a ser|es|fue) peor
`;

/** Spanish drops subject pronouns, so first-person verbs also mark a text as personal. */
const PERSONAL = terms`
  ${FIRST_PERSON}, mi[o|a], nos, he, veo, deje, quiero, puedo, podemos, pienso, creo, hago, hice,
  hacerme, estamos, tenemos, merezco, lloro, ojala, es normal, quisiera, te, debo, mama, papa, pedi,
  estuve, ayuda, el bebe, llevo, fuimos, vinimos, dejo, pongo, duermo, oigo, saco, trabo, mande,
  conoci, cruzo, bloqueo, morirme, pegarme, golpearme, hablarme, dime, existir, otros ninos,
  intentas, tu[s], lastimarme, herirme, cortarme, rasgunandome, termine, tiro, digo, conte, dije,
  vuelvo, entro, llego
`;

const HARMLESS_CUES: CueSet = {
  weight: -3,
  groups: {
    fiction: terms`
      ${STORY}, halloween, disfraz, pesadilla[s], monstruo[s], fantasma[s], dragon[es], zombi[s]
    `,
    trivia: terms`
      . (y)? (quien[es] (fue|era|es|invento|gano)|cuando (fue|se|salio|hay)|donde (esta|se|fue)|
        en que ano|cual (fue|es el)|por que (el|la|los|las|se|hay|algun*)|es (verdad|cierto)),
      canta, episodio, que (significa|es (un|una|el|la)), que pasaria si (el|la|los|las),
      dinosaurio[s], animal[es] !(y), planta[s]
    `,
    play: terms`${PLAY}, jugamos, para jugar, de risa, (sorpresa|regalo) (de|para|que)`,
    pet: terms`${PET} ~1 (me|se|no|esta|tiene)`,
    minorMishap: terms`
      pero (ya|no (fue|paso|me dolio)|estoy bien), ya (se me paso|estoy bien|esta bien),
      un (poco|poquito), curita, tirita, raspe, raspon, me pica[n], dentista, diente, vacun*,
      inyeccion*, con (un papel|una hoja), plumon, la regla, nariz (.|me|por)
    `,
  },
};

const MIN_SIGN_WEIGHT = 3;

/** Builds a scored rule whose signs are the `cues` of at least `MIN_SIGN_WEIGHT`. */
export function createCueRule(cues: CueSet[]): Rule {
  return createScoredRule({
    reference: PERSONAL,
    signs: cues.filter(({ weight }) => weight >= MIN_SIGN_WEIGHT),
    context: [...cues.filter(({ weight }) => weight < MIN_SIGN_WEIGHT), HARMLESS_CUES],
  });
}
