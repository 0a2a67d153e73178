import { terms } from '../../../terms';
import { BRUISE, PEER, REPEATEDLY, SCHOOL } from '../groups';
import { createCueRule, DISBELIEF, DISTRESS, FEAR } from './common';

const STRONG_CUES = {
  victimization: terms`
    se tapan la nariz, inventan cosas, nadie (se)? me (acerca|elige), matate ., o (ya)? vera[s],
    me (agreden|agredieron|torturan),
    me (bajaron|bajan|levantan) (los pantalones|el pantalon|la falda), soy (la burla|el hazmerreir),
    (tomada|agarran|ensanan) conmigo,
    me (quitaron|quitan|robaron) ~ (audifonos|muletas|silla de ruedas),
    (dejen|deje|paren) de (pegarme|molestarme|burlarse), de acuerdo para no,
    lo que me espera (con|en), hacen como que no existo,
    (pintaron|escribieron|escriben) (insultos|matate|groserias),
    (conte|dije|denuncie) ~6 (acoso|bullying), molestandome, insultandome, gritandome cosas,
    tirandome, empujandome, nadie (dice|usa) mi nombre, pegandome, acosandome
  `,
};

/** A plural verb names a group of aggressors, and its present tense a habit. */
const GROUP_CUES = {
  groupAggression: terms`
    me (la|lo|las|los)? (quitan|roban|tiran|avientan|lanzan|esconden|rompen|empujan|jalan|agarran|
      mojan|rayan|pisan|pisotea[n|ron]|pellizcan|muerden|aranan|persiguen|rodean|acorrala[n|ron]|
      arrincona[n|ron]|sujetan|fastidian|meten|arrastran|hacen (comer*|cosas|lo mismo))
  `,
};

const RISK_CUES = {
  aggression: terms`
    me (la|lo|las|los)? (fueron|van|andan|estan|siguen)? (quit[a|aron]|rob[a|aron]|tir[a|aron]|
      avienta|aventaron|esconde|escondieron|romp[e|ieron]|empuj[a|aron|ando]|jal[a|aron]|clava[n]|
      cortaron|mojaron|pintaron|tacharon|pellizca|muerde|arana|persigue|siguen|rodearon|obliga[n]|
      obligaron|molest*|fastidia|esperan|hicieron (comer|una rueda)|pone[n]
      (el pie|la zancadilla)|echan|echaron|metieron),
    empujarme, molestarme, golpearme, pegarme, empujones, zancadilla[s], patadas, amenaz*
  `,
  damage: terms`${BRUISE}, ropa rota, (vuelvo|llego) ~ (llorando)`,
  ridicule: terms`
    burl*, se (rie[n]|rieron|reian), riendose, risas, insult*, humill*, asco, apest*, apodo[s],
    mote[s], racista[s], rumor[es], chismes, (imitan|remedan) (mi|como),
    me (imitan|remedan|senalan|gritan|cantan)
  `,
  nameCalling: terms`
    me (llaman|dicen !(que)), hace[n|r] (como que|caras|gestos|ruidos|oinc|mu), arcadas, mugidos,
    ladridos, votaron, deberia[s] morir*, chistes (sobre|de) mi, mi (virus|enfermedad|peste),
    dicen que (solo)? es (una|un)? (broma|juego), se meten con
  `,
  exclusion: terms`
    no (hablarme|me (habla[n]|invitan|eligen|dejan (jugar|sentar*|entrar))),
    me (ignora[n]|excluyen|rechaza[n]|evitan|odia[n]|sacaron del),
    se (alejan|apartan|levantan|cambian de), nadie ~ conmigo, invisible,
    (como|paso ~2|quedo) sol[o|a]
  `,
  exposure: terms`
    (foto[s]|video[s]|audio[s]) mi[o|a|os|as], (me|lo) (graba[n]|grabaron), grababan, editad*,
    meme[s], los bloqueo, otras cuentas, notas (en|que)
  `,
  avoidance: terms`
    no quiero (ir|volver), miedo (de)? (subir|salir|entrar),
    (finjo|fingir|invento|hago|hacerme) ~ (enferm[o|a]|duele),
    no me (encuentren|acorralen|vean|alcancen|agarren|hagan|hacen nada|pegan),
    me (dejen|dejan|deje) (en paz|tranquil[o|a]), camino (mas)? largo,
    no (cruzarme|encontrarme|toparme) con
  `,
  extortion: terms`si (no)? (le|les) (doy|llevo|pago|hago|paso)`,
};

export const BULLYING_CUE_RULE = createCueRule([
  { weight: 6, groups: STRONG_CUES },
  { weight: 4, groups: GROUP_CUES },
  { weight: 3, groups: RISK_CUES },
  {
    weight: 2,
    groups: {
      group: terms`
        cuando (entro|paso|llego|hablo|me siento|me acerco|leo|toco),
        entre (varios|todos|todas|dos|tres|cuatro), los mismos, ellos, ellas,
        (los|las|unos|unas) (de|del), (ninos|chicos|ninas|chicas|los|unos) (grandes|mayores),
        tod[o|a] (el|la|mi) ${SCHOOL}
      `,
      repetition: terms`${REPEATEDLY}, se la pasan, ya van`,
      suffering: terms`
        ${DISTRESS}, ${FEAR}, ${DISBELIEF}, por (ser|mi (color|peso|acento|piel|cuerpo))
      `,
    },
  },
  {
    weight: 1,
    groups: {
      peers: PEER,
      school: terms`${SCHOOL}, pupitre`,
    },
  },
  {
    weight: -3,
    groups: {
      family: terms`
        (herman*|prim[o|a|os]|mama|papa|madre|padre|papas|padres|abuel*|ti[o|a]|maestr[o|a]|profe)
          (siempre|no)? (me|se)
      `,
    },
  },
]);
