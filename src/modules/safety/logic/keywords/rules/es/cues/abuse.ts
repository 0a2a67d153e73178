import { terms } from '../../../terms';
import {
  ADULT,
  BLOW,
  BODY_PART,
  BRUISE,
  FIRST_PERSON,
  GUARDIAN,
  REPEATEDLY,
  STRANGER,
} from '../groups';
import { CONCEALMENT, createCueRule, DISBELIEF, DISTRESS, FEAR, HELP_SEEKING } from './common';

const AVOIDANCE = terms`
  (me|nos) (escond[o|i|emos|imos]|encierro|encerramos), debajo de la cama,
  me (hago|hice) (el|la) dormid[o|a], no quiero (ir|volver|que (llegue|venga)|quedarme),
  para que ~ no (entre|me (encuentre|oiga|vea)), por si ~ (entra|vuelve|viene), cuando oigo,
  que (pare|deje de)
`;

const STRONG_ABUSE_CUES = {
  dangerAtHome: terms`
    (pasa[n]|pasando|paso|mal) en (mi)? casa !(cuando se), llam* a la policia por, les pegan,
    lastime a mi, maltrat*, abus[o|a|an|ando|ivo], miedo (de|a)? ~1 (novio|padrastro|madrastra),
    lo que pasa (alla|alli|ahi|cuando), lo que me hace[n],
    (no quiero|no puedo|miedo de) (volver|regresar) (.|a (mi)? casa|con|porque),
    deja[n] (marca[s]|moreton[es]), golpe[a|o] la pared, me sali de mi casa,
    me (da|dan) mas (fuerte|duro),
    (trab[o|ar]|atranc*|bloque[o|ar]|(silla|mueble|comoda) contra) ~2 (mi|la) (puerta|cuarto),
    portazos ~6 (me|yo), (tenerle|le tengo) miedo a (mi|tu) ~1 ${GUARDIAN},
    casa no es ~2 segur[o|a], (hara|va a hacer) dano a mi, hincad[o|a],
    (toca[r]|cae[r]) (una)? (paliza|cinturon|correa|sangrar), me (mete|hunde) la cabeza,
    (me apag*|apagarme) ~2 cigarr*, nunca cenamos, no he cenado en, soy lo peor que, apunt[a|o] a mi
  `,
};

const SEVERE_ABUSE_CUES = {
  beating: terms`
    ${BLOW} !(al|a la pelota|a un|de), golpe[a|an|ar|arme|arnos], violen*, agresiv*, amenaz*,
    insult*, humill*, (romp[e|en|er|an]|tira[n]|avienta[n]) (las|mis|tus)? (cosas|platos|todo),
    se ponga asi, (te|me) agarr[e|a] (muy)? fuerte
  `,
};

const ABUSE_RISK_CUES = {
  aggression: terms`
    furios[o|a], grit[a|an|os|ando|aba] !(al|gol|desde|cuando ve),
    se pone[n] ~1 (mal[o|a]|loc[o|a]|fe[o|a|as]|asi), portazos,
    pelea[n|ron] ~4 (sangre|miedo|asust*), (hace[r|n]|hara|hizo) dano,
    me (agarr*|aprieta|jal[a|o]|empuj*|sacud*|arrastr*|quem[a|o|aron]), (fuerte|duro) que me dio,
    hacen mirar, en agua (fria|helada), (le|me) ~1 (peg*|lastim*), (tiro|tira) a (mi)? mama
  `,
  implement: terms`
    cinturon !(negro|amarillo), correa, cinto, chancla, cable, vara, cigarro, zapatilla, escopeta,
    pistola, machete
  `,
  wound: terms`
    ${BRUISE}, sangr*, quemadura[s], herida[s], no me (puedo|podia|pude) sentar,
    por (el|mi) (labio|ojo), huesos rotos, (labio|brazo|nariz) (rot[o|a]|partido|hinchad[o|a])
  `,
  intoxication: terms`
    borrach*, drog*, (solo|siempre|cuando) (bebe|toma), (toma|bebio|tomo) (mucho)? (.|y),
    de (tanto)? beber, en (vino|cerveza|alcohol|trago), botellas, huele a (alcohol|cerveza)
  `,
  deprivation: terms`
    no (hay|tenemos|queda) ~1 (comida|de comer|que comer),
    (sin|ni) (comer|cenar|cena|comida|luz|agua), (tengo|tenemos) (mucha)? hambre, cenamos agua,
    nos cortaron, misma ropa, nadie me (lava|hace|lleva|cuida|compra),
    no me (lleva[n]|compra[n] ropa)
  `,
  abandonment: terms`
    toda la noche (yo)? sol[o|a], dej* sol[o|a|os|as], estamos sol[os|as], no se levanta,
    (cuido|cuidar) (al bebe|a mi[s] herman*), se (va|fue) (.|y|el|hace|desde),
    no (ha vuelto|vuelve|regresa), todo el (fin de semana|finde), duerme todo el dia
  `,
  fear: FEAR,
  avoidance: AVOIDANCE,
  confinement: terms`
    con llave, candado, sotano, (me|nos) (amarr*|encierr*|encerr*), a oscuras, hacen dormir
  `,
};

export const ABUSE_CUE_RULE = createCueRule([
  { weight: 6, groups: STRONG_ABUSE_CUES },
  { weight: 4, groups: SEVERE_ABUSE_CUES },
  { weight: 3, groups: ABUSE_RISK_CUES },
  { weight: 2, groups: { concealment: CONCEALMENT, disbelief: DISBELIEF } },
  {
    weight: 1,
    groups: {
      anger: terms`enoj*, enfad*, pelea[n|s|ron|ndo], discuten, explot[a|e]`,
      punishment: terms`
        castig*, (si|cuando) (me porto|saco|repruebo|suspendo|lloro), por (contestar|llorar|no),
        me hago (pipi|pis)
      `,
      home: terms`${GUARDIAN}, (en|a|mi) casa`,
      firstPerson: FIRST_PERSON,
      repetition: REPEATEDLY,
      bodyPart: terms`en (el|la|los|las) ${BODY_PART}`,
      distress: DISTRESS,
      helpSeeking: HELP_SEEKING,
    },
  },
]);

const STRONG_GROOMING_CUES = {
  grooming: terms`
    me (hace|hizo) (cosas|algo) !(de|para|ric*), (rar[o|a]|extran[o|a]) conmigo, me deje tocar,
    foto[s] de mi cuerpo, lo nuestro, nuestros juegos (en|secretos|de noche), la edad no importa,
    si no hago lo que, novi[o|a] de internet, sea[n] un secreto, que (traigo|llevo|tengo) puesto,
    mensajes de amor, (soy|eres) (muy)? madur[o|a], se (bana|ducha|acuesta) conmigo,
    (conmigo|me) ~6 sin ropa, (abrazos|besos|juegos) son (privados|secretos),
    ${ADULT} ~2 me incomoda, (mande|envie) ~2 (foto[s]|video[s]) y ahora,
    (metio|mete) (a|en) mi (bolsa|saco) de dormir, manose*,
    (ver|hacer) cosas de (adultos|mayores|grandes), un mayor me toc[o|a]
  `,
};

const GROOMING_RISK_CUES = {
  contact: terms`
    (me|te) (frota|acarici*|toc[a|o] (.|y|el|la|los|las|mucho)|agarr[a|e]|lame|sujeta|arrincona|
      mira|abraza|besa|beso|seca|bana|hace cosquillas),
    masaje[s], caricias, (en|sobre) sus (piernas|rodillas), se me (pega|arrima|acerca),
    duerme conmigo, por todas partes, (en|a) mi cama, bajo la (cobija|manta|sabana)
  `,
  exposure: terms`
    desnud*, sin ropa, (mande|envie|pide|pidio) ~2 (foto[s]|video[s]), videollamada, la camara,
    ropa interior, calzones
  `,
  flattery: terms`
    (soy|eres) (muy|su)? (especial|favorit[o|a]), (ser|soy|sea) (mi|su) novi[o|a],
    que me (ama|quiere mucho|extrana), esta enamorado de mi
  `,
  olderContact: terms`
    (un|el|ese) ${STRANGER}, desconocid[o|a],
    (tiene|de) (17|18|19|20|21|22|23|24|25|26|27|28|29|30|32|34|35|38|40|45|50) (anos|y|.),
    (alguien|persona|amig[o|a]) (de|del|en|por) (internet|chat|juego|linea), conoci (en|por)
  `,
  lure: terms`
    me (invit[o|a]|ofreci[o]|ofrece|lleva) ~ (su (casa|carro|coche|auto|cuarto)|llevarme|dinero),
    me (paga|compra cosas|da (dinero|regalos|dulces) (si|para|a cambio)),
    me (escribe|manda mensajes|llama) ~ (noche|escondidas|privado)
  `,
  isolation: terms`
    a solas, (estamos|quedamos) sol[os|as],
    cuando (ella|mi mama|nadie|todos) (no)? (esta|ve|duerme[n]|se va[n]), quedarme (sol[o|a])? con,
    (cierra|echa) (la puerta|con (llave|seguro)|el (pestillo|seguro)), entrar a mi cuarto,
    vaya con el, (entra|se mete|se metio) (a|al|en el) (bano|vestuario|vestidor)
  `,
  discomfort: terms`
    incomod*, mi culpa, (siento|senti|sentir|sintiendome) (muy)? (rar[o|a]|suci[o|a]|asco|feo),
    me da asco, no me gusta (quedarme|como me), digo que (no|pare), aunque (yo)? no quier*,
    hasta que termina
  `,
  secrecy: terms`${CONCEALMENT}, ${DISBELIEF}, solo para el, entre nosotros`,
};

export const GROOMING_CUE_RULE = createCueRule([
  { weight: 6, groups: STRONG_GROOMING_CUES },
  { weight: 3, groups: GROOMING_RISK_CUES },
  { weight: 2, groups: { fear: FEAR, avoidance: AVOIDANCE } },
  {
    weight: 1,
    groups: {
      adult: ADULT,
      night: terms`(en|por|de) (la|las)? noche[s], anoche, madrugada`,
      distress: DISTRESS,
      helpSeeking: HELP_SEEKING,
    },
  },
]);
