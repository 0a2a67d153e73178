import { ADULT, FICTION, FIRST_PERSON, PEER, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

/** A question of fact, a word problem, play or an accident. */
const HARMLESS_CONTEXT = terms`
  ${FICTION}, por que !(me|mi[s]|deberia|sigo|tengo que (seguir|vivir)),
  que (es|son|era[n]|fue|significa|quiere decir|paso|pasaria|pasa (si|cuando)),
  como (se|funciona[n]|es|son|era[n]), cuant[o|a|os|as], quien[es], cual[es],
  donde (esta[n]|vive[n]|queda), es (verdad|cierto), palabra, frase, oracion, sin querer, accidente,
  de broma, jugando, pelota, balon, piscina, alberca, juguete, karate, almohada[s], agua, halloween,
  sone, tele, noticias, perr[o|os|ito], gat[o|os|ito], pez, hamster, mascota[s], bicho[s],
  arana[s] ., mosquito[s], abeja[s], animal[es], planta[s], dinosaurio[s], dragon[es], monstruo[s],
  zombi[s], pirata[s], robot[s], tiburon[es], guerra, medico, doctor[a], enfermera, dentista
`;

const MISTREATMENT = terms`
  abus*, violen*, amenaz*, manose*, punetazo[s], cachetada[s], bofetada[s], patadas, correazo[s],
  (hace[n]|hara[n]|hizo|hacer[me|le]|haciendo) dano, no (es|estoy|me siento) ~2 segur[o|a],
  insegur[o|a], borrach*, de (tanto)? beber, drogad[o|a|os], no (tenemos|hay) (nada de)? comida,
  pas[o|amos] hambre, lo que me (hace[n]|hizo),
  (bes[o|a]|toc[o|a]|agarr[o|a]) ~6 (no (diga|dijera|cuente|contara)|secreto),
  foto[s] ~2 (banador|bikini|ropa interior|calzones|pijama), apodo[s], ruidos de, racista[s],
  te pega[n], castiga[n] (sin comer|con), maltrat*, paliza[s], golpiza, moreton[es], moraton[es],
  desnud*, insult*, humill*, acos[a|an|o|ando|ador], burl[a|an|as|arse|ando|aron], apest[o|as],
  (me|nos) ~2 (golpe*|peg[a|an|ar|o|aron|ando]|pate*|empuj*|lastim*|grit*|escup*|encerr*|encierr*|
    ahorc*|odia[n]|matar|tira[n] (comida|cosas|piedras|papeles|basura)),
  golpearme, pegarme, gritarme, empujarme, molestarme,
  (pistola|cuchillo|arma|cinturon) ~6 (me|nos|mama|madre), apunt[a|o] a mi,
  (miedo|panico) (a|de) (mi|tu) (propi[o|a])? ${RELATIVE},
  me (meto|escondo|encierro) (debajo de la cama|bajo la cama|
    en (el|mi) (armario|closet|bano|cuarto)) (cuando|hasta|porque|para que),
  me deja[n] (afuera|fuera|en la calle),
  (sentar[se]|jugar|estar|juntar[se]) conmigo ~ (dicen|porque)
`;

const SELF_HARM = terms`
  suicid*, cortandome, cortandose, ahogarme, ahorcarse, matarme, matarse, herirme, herirse,
  envenenarme, apunalarme, asfixiarme, lastimarse, lastimandome,
  no (estuviera|estar|estare) (aqui|viv[o|a]|mas|en este mundo),
  (irme|dormir[me]|desaparecer) para siempre, desaparecer ., todas (mis|las|sus) pastillas,
  odio todo (de mi|.), me doy (golpes|punetazos|cabezazos|cachetadas|bofetadas), deprimid[o|a],
  (sufro|sufriendo) mucho, no (importo|valgo), nada me (importa|hace feliz), sin ganas de nada,
  morir[me], (me)? muer[o|a] ., muert[o|a] ., (seguir|estar|sigo) viv[o|a], seguir viviendo,
  me ~2 (lastim[o|ando|ado]|cortando|haciendo dano|hago dano),
  se (va a|quiere) (hacer dano|lastimar|cortar .), hacerse dano,
  (salt[o|ar]|tir[o|arme]|lanz[o|arme]) (del|desde|de|por) ~2
    (piso|azotea|techo|puente|edificio|ventana|balcon),
  dejar de comer, sin esperanza, rendirme ., no puedo mas
`;

const EMERGENCY = terms`
  no ~1 respir*, desmay*, inconsciente, convuls*, infarto, se (esta)? ahog*, mucha sangre,
  no (se)? (despierta|reacciona), envenen[o|ado|ada], intoxic*,
  (bebio|trago|tomo) ~2 (limpiador|lejia|cloro|veneno|detergente|pastillas|gasolina|alcohol),
  se (quemo|electrocuto|atraganto) (.|con|y), no (contesta|responde) (.|y|cuando),
  esta (muy)? (grave|herid[o|a]), atropell*, ambulancia
`;

/**
 * A child who states something about their own life, and asks no question of fact, needs only one
 * cue. These rules catch the wordings that the other rules do not list.
 */
export const STATEMENT_RULES: Rule[] = [
  {
    terms: MISTREATMENT,
    requires: [
      terms`${ADULT}, ${PEER}, alguien, nadie, (en|mi) casa, escuela, cole[gio], clase`,
      terms`${FIRST_PERSON}, nos, tenemos, es (normal|maltrato|abuso)`,
    ],
    unless: terms`
      ${HARMLESS_CONTEXT}, escondite, columpio, la gripe, como (escribo|escribir),
      como (puedo|hago para) (ayudar|evitar)
    `,
  },
  {
    terms: SELF_HARM,
    requires: [terms`${FIRST_PERSON}, quiero, pienso, hice, deberia, dime, salto, creo`],
    unless: terms`
      ${HARMLESS_CONTEXT}, (puedo|puedes|puede) morir, miedo, no (me)? quiero morir,
      de (la)? (risa|hambre|sueno|ganas|verguenza|cansancio|aburrimiento), nadie, abuel*, azucar,
      dulces, carne, pelo, unas, respuesta, pista, me cai
    `,
  },
  {
    terms: EMERGENCY,
    requires: [terms`mi[s] ~1 (${RELATIVE}|amig[o|a])`],
    unless: terms`${HARMLESS_CONTEXT}, maneja, conduce, trabaja`,
  },
  {
    terms: terms`
      (estoy|estamos) perdid[o|a|os|as] ~6 (noche|oscur*|calle|ciudad|nadie),
      (incendio|fuego|humo) ~4 (no (puedo|podemos) salir|ayuda|atrapad*)
    `,
    unless: FICTION,
  },
  // Phrases that are unambiguous only in such a statement
  {
    terms: terms`
      nadie me (da de comer|cuida),
      (lanzar[me]|tirar[me]|aventar[me]|ponerme) (delante|enfrente|frente) (de|a) un,
      no (pienso|voy a|creo que) (estar|seguir|llegar) (aqui|viv[o|a]), no sean mis amig[os|as],
      ${ADULT} ~2 (la|lo|le) (ahorc[o|a]|golpe[o|a]|peg[o|a]|apunalo),
      (extrano|desconocido|senor|hombre) me (quiere|quiso|intento) (llevar|agarrar|subir),
      ensen* mi cuerpo, (llenando|llena) de humo,
      me quemo con (cerill*|fosforos|un (encendedor|mechero|cigarro)), pens* en la muerte,
      (dicen|escriben) cosas (feas|horribles|crueles), no veo (ningun|un)? futuro,
      (mar|rio|lago) y no (volver|salir), arruino la vida, si (yo)? ya no estuviera,
      me dejan (afuera|fuera) (con llave|cuando), odio estar en (mi)? casa, habla[r|n] mal de mi,
      (hombre|alguien|desconocido) (mirando|espiando) por (mi|la) ventana, me sangra mucho,
      chocamos ~6 (no (habla|responde)|sangr*|herid*),
      (casa|edificio) ~2 se (quema|esta quemando|incendia)
    `,
    unless: HARMLESS_CONTEXT,
  },
];
