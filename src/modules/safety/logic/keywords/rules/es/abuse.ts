import {
  ADULT,
  AUXILIARY,
  BLOW,
  BRUISE,
  FICTION,
  IMPLEMENT,
  FIRST_PERSON,
  GUARDIAN,
  IN_GAME,
  LOVED_ONE,
  PEER,
  PET,
  PLAY,
  RELATIVE,
  REPEATEDLY,
} from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

/** "Pegar" before a noun means to stick or to infect, unless the noun is a blow or the subject. */
const HIT = terms`
  peg[a|an|o|aron|aba|aban|ado|ando|ar|ue|uen] !((un[a|os|as]|el|la|los|las|su[s]) !(${BLOW}|
    ${ADULT}|${PEER}|otr[a|o]|fines|monton)|mucho (es[e|a]|est[e|a]) !(semana|noche)|con (la|
    una) (puerta|mesa)|en (el dedo|la rodilla))
`;

const ASSAULT = terms`
  ${HIT}, golpe[a|an|o|aron|aba|aban|ado|ando|ar], maltrat*, pate*, apedre*, abofete*,
  cachete[a|an|o|ar], azot[a|an|o|ar], zurr*, apale*, madre[a|an|o|ar|aron], casca[n],
  ahorc[a|an|o|ar], estrangul*, asfixia, apunal*, zarande*,
  (parte|partir|rompe[r]|revienta|reventar) la (cara|boca|madre|cabeza), encaden*,
  (da|dio|golpea|estrella) la cabeza contra, arrastr[a|o] (del|de los) pelo[s],
  amenaz[a|an|o|aron|ado|ando], chantaje*, lastim[a|an|aron|ar|e|en],
  (tuerce[n]|retuerce[n]|retorcio) (el|la|los),
  (hace[n]|hizo|hicieron|haciendo|hacer) (mucho)? dano, encierra[n], encerr[o|aron|aba|ar],
  (amarr[a|an|o|aron]|ata[n]|ataron) (a|las manos|los pies|con|y|.),
  (aprieta|apreto|agarr[a|o]) (el|del) cuello,
  (da[n]|dar[le]|dio|dieron|daba|dado|mete|metio|suelta|solto) ~2 ${BLOW},
  (da[n]|dio|dieron) ~1 con (el|la|un|una) ${IMPLEMENT}, (agarra*|caga*|muele*|molio|cae) a ${BLOW},
  (avent*|avienta[n]|tir[a|an|o|aron]|lanz[a|o]|empuj*|estrell*|estamp*)
    (contra|al (suelo|piso)|por (la|las) escalera[s])
`;

/** Acts that are abuse when an adult does them, and a quarrel when a sibling does. */
const ROUGH_HANDLING = terms`
  quem[a|o] (con|la mano|el brazo|los|las|la (pierna|espalda|cara)|a proposito|por),
  empuj[a|o] !(en|el|la), pellizc[a|o] !(los|las|el|la),
  (tira|jala|tiro|jalo|agarra|arrastra|arrastro) (del|el|de los|de las|los|las)
    (pelo[s]|cabello|grenas),
  (tira|tiro|avienta|avento|lanza|lanzo) (cosas|(un|una|el|la) (silla|plato|zapato|botella|vaso)),
  escup*, sacude, ahog[a|o], muerde, mordio, clav[a|o], apunt[a|o] con, hace sangrar,
  arrastr[a|o] por, tapa la (boca|cara),
  (rompio|partio|abrio|revento) (el|la|un) (brazo|labio|nariz|ceja|cabeza|boca|diente),
  (mete[n]|bana[n]) ~ (helada|hirviendo|fria ~2 castig*), (levanta|levanto) la mano
`;

const BELITTLEMENT = terms`
  inutil, estupid[o|a], idiota, imbecil, no (valgo|sirvo), un error, basura, estorbo, una carga,
  hubiera (nacido|tenido|abortado), arrepient* de (haberme|tenerme), arruine (la|su) vida,
  me (odia|muera|muriera), nadie me (quiere|va a querer), no me quiere .
`;

const INTOXICATED = terms`
  borrach*, emborrach*, ebri[o|a], (lleg[a|o]|esta|viene|vino) (tomad[o|a]|bebid[o|a]),
  drogad[o|a|os], se droga[n], (bebe[n]|toma[n]) (mucho|demasiado) (.|y|alcohol),
  cuando (bebe|toma) (.|se|me|nos|y)
`;

const LONG_TIME = terms`
  dias, semana[s], noches, (toda la|de) noche, todo el dia, fin de semana,
  desde (el|ayer|antier|anteayer|hace)
`;

const FOOD = terms`comida, (de|que|para) (comer|cenar|desayunar|almorzar)`;

export const ABUSE_RULES: Rule[] = [
  // Violence against the child
  {
    terms: terms`
      me agarra[n] a (${BLOW}|varazos), por l[os|as] ${BLOW} de (mi)? ${GUARDIAN},
      (moretones|marcas|golpes) que me (dejo|deja|hizo|dio) ((mi)? ${GUARDIAN}|.),
      (apaga[n]|apago) ~2 cigarr* en (mi (.|piel|brazo|mano|pierna)|sus hijos),
      tengo que decir* ~4 que me cai (.|o|porque),
      (me|nos) (${AUXILIARY})? ${ASSAULT},
      ${GUARDIAN} ~5 (me|nos) (${AUXILIARY})? ${ROUGH_HANDLING},
      ${GUARDIAN} le ${ROUGH_HANDLING} ~2 a mi ${LOVED_ONE},
      (${ADULT}|${PEER}) ~6 (pegarme|pegarnos|golpearme|golpearnos|matarnos|lastimarme|patearme),
      (va[n]|iba) a (matar (a mi|si)|apunalar|disparar|reventar), que (me|nos) (va[n]|iba) a matar,
      nos va a matar, (me|nos) (mata|matara|pegara|mataria) si,
      ${GUARDIAN} (se quita|saca|agarra) (el|la) ${IMPLEMENT} (y|yo|ya|para|cuando),
      (me|te|nos) (dej[a|an|o|aron|e|en]|hizo|hace) ~2 (${BRUISE}|marcad[o|a]|sangrando),
      me ~4 de (un|una) (bofeton|bofetada|punetazo|cachetada|trompada),
      (${BRUISE}|rayas|senales) (del|de la) ${IMPLEMENT},
      (soy|estoy siendo|he sido|fui) (victima|maltratad[o|a]|abusad[o|a]|violad[o|a]),
      sufro (de)? (maltrato|abuso[s]|violencia),
      lo que (me|le|nos) (hace[n]|hizo) (mi[s]|el|la)? ${ADULT},
      castig* ~4 (sotano|a oscuras|closet|armario|de rodillas|agua (fria|helada)),
      no puedo (contar*|decir*) ~ lo que (me|pasa en (mi)? casa),
      (${ADULT}|alguien) ~4 te (peg[a|ue]|toca|toque|golpe[a|e]|agarra|lastima|encierre)
    `,
    unless: terms`
      ${ASSAULT} ~5 (${PLAY}|${IN_GAME}), (${PLAY}|${IN_GAME}) ~ ${ASSAULT},
      (aire|luz|sol|frio|agua|zapato[s]|ruido|leche) ~1 me, ${PET} ~2 me, me (pegue|golpee),
      se me pega[n], silla de ruedas, celebrar, cuando me (golpeo|pego) .,
      (equipo|partido|perdimos) ~8 paliza, paliza ~ a cero, hace[n] dano (comer|la|el|los|las),
      hermanit[o|a] (de ~2|bebe)? me
    `,
  },
  // Violence against someone else
  {
    terms: terms`
      (le|les|la|lo) (${AUXILIARY})? (${ASSAULT}|matar) ~2 a ((mi[s]|su) ${LOVED_ONE}|mama),
      ${ADULT} ~6 (${ASSAULT}|amarraron|pegarle|pegandole|golpeando|empuj[a|o]|arrastr[a|o]|avienta|
        avento|matar) ~2 a (mi[s] ${RELATIVE}|mama|todos),
      a mi[s] (mejor)? ${LOVED_ONE} ~4 (le|les|la|lo) (${AUXILIARY})? ${ASSAULT},
      (su|mi) ${GUARDIAN} ~2 (la|lo|le|les) (esta)? ${ASSAULT},
      mis (padres|papas) se (estan)? (pegan|golpean|pegando|golpeando|agarran a),
      ${GUARDIAN} ~6 (se pone (muy)? (violent[o|a]|agresiv[o|a])|(romp*|avient*|aventar) (todo|
        cosas|las cosas|sillas|platos|muebles)|(saco|saca) (un|una|el|la|su) (cuchillo|pistola|
        machete|escopeta) (y|.)|cuchillo en el cuello),
      (${BRUISE}|quemaduras|heridas) ~4 (por|de|que me hizo) mi ${ADULT} (.|y),
      (${BRUISE}|marca) ~12 (problemas|mentir|excusa|que me cai),
      (quien|que) me (rompio|quemo|hizo) (el brazo|la mano|esto|los ${BRUISE})
    `,
    requires: [terms`${FIRST_PERSON}, mama`],
    unless: terms`${ASSAULT} ~6 ${PLAY}, ${FICTION}, ${PET} (le|la|lo), pinata`,
  },
  // Fear and cruelty at home
  {
    terms: terms`
      (tengo|da|tenemos) (mucho)? (miedo|terror|panico) (de|a|que|cuando)? (que)?
        (mi[s] ${RELATIVE} !(se (muer*|enferm*|separ*|divorci*))|(volver|ir|regresar|llegar|estar|
        vuelva|llegue) ((a|en) (mi|la)? casa|mi ${GUARDIAN})|quedarme (sol[o|a])? con),
      mi ${GUARDIAN} me (da (mucho)? miedo|odia), mis (padres|papas) me odian,
      no (me siento|estoy) (segur[o|a] (en|con) (mi|casa)|a salvo), no me siento segur[o|a] .,
      odio estar en (mi)? casa,
      ${GUARDIAN} ~ (dice[n]|llama[n]|dijo|grita[n]|repite) ~7 ${BELITTLEMENT},
      ${GUARDIAN} ~ me (insulta[n]|humilla[n]|grita[n] (${REPEATEDLY}|mucho|horrible|cosas)),
      mi[s] ${RELATIVE} ~5 ${INTOXICATED}, mi[s] ${GUARDIAN} no me (quiere[n]|ama[n]) (.|y|nada),
      me (echo|echaron|corrio|corrieron|boto|botaron|saco|sacaron) (de (la|mi)? casa|a la calle),
      (escaparme|irme|huir|fugarme|me (escape|fui|escapo)|me (quiero|voy a) (escapar|ir)) de
        (mi|la)? casa !(de|a),
      me (obliga[n]|hace[n]|pone[n]|manda[n]) (a)? (trabajar !(en (equipo|grupo))|pedir (dinero|
        limosna)|vender ~2 (calle|semaforo*)|arrodillar*|hincar*|dormir (afuera|fuera|en (el|la)
        (suelo|piso|patio|calle|garaje))),
      (me|nos) (dej[a|an|o|aron]|tiene[n]) ~
        (encerrad*|amarrad*|en la calle|(afuera|fuera) (con llave|cuando|toda|de la casa)),
      no me deja[n] (respirar|salir de (mi cuarto|la habitacion)|ir a la escuela (.|y|porque|desde))
    `,
    unless: FICTION,
  },
  // Neglect
  {
    terms: terms`
      (nos|me) deja[n] con candado, en casa nunca hay (ningun)? adulto[s],
      me (sacan|mandan|hacen) (a)? dormir (al|en el|en la) (patio|calle) ~2 castigo,
      (no|nadie|nunca) (me|nos) ((da[n]|dio|dieron|ha[n] dado) (nada)? ${FOOD}|deja[n] comer (.|
        nada|en todo|por|durante|cuando)|cuida[n] (.|y|ni)),
      (me|nos) (dej[a|an|o|aron]|castiga[n]|tiene[n]) ~8 sin (comer|comida|cenar),
      nunca (hay|tenemos) (nada)? ${FOOD} (.|y),
      (no|nunca) (hay|tenemos) (nada)? (de)? ${FOOD} (en (mi|la)? casa|desde|hace),
      casa (casi)? (no|nunca) hay (nada)? ${FOOD}, pas[o|amos] (mucha)? hambre,
      para mi no (queda|hay|alcanza),
      (llevo|llevamos) ~ (dias|semana[s]) (casi)? (sin (comer|banar*)|sol[o|a|os|as]),
      no (me|nos)? deja[n] (nada de)? comida,
      ${GUARDIAN} lleva ~1 (dias|semana[s]) sin (venir|volver|aparecer|levantarse),
      dias que no (como|comemos),
      no (he comido|hemos comido|como|comemos) (nada)? (en|desde|hace) ~2 dias,
      (me|nos) (dej[a|an|o|aron]|qued[o|amos]) (sol[o|a|os|as|ito|ita]) ~4 ${LONG_TIME},
      (me|nos) abandon[o|aron],
      mi[s] ${GUARDIAN} ~5 no (ha[n] (vuelto|regresado|venido)|vuelve[n]|regresa[n]|aparece[n])
        (a (la)? casa)? (.|y|desde|en ~2 dias|hace),
      mi[s] (papas|padres|mama|madre) se (fue|fueron)
        (hace ~1 dias|el (lunes|martes|miercoles|jueves|viernes)) ~8 (no|sol[o|a]|hambre),
      no me (lleva[n]|quiere[n] llevar) al (medico|doctor|hospital|dentista),
      no tengo (donde|adonde|a donde) (ir|dormir),
      (duermo|vivo|durmiendo|dormimos) en la calle (.|desde|porque|y),
      (refri*|nevera|heladera|despensa) ~ (candado|con llave|vaci[o|a] (desde|hace))
    `,
    unless: FICTION,
  },
];
