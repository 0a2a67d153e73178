import { BODY_PART, FICTION, FIRST_PERSON, LOVED_ONE, PET } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const WISH = terms`
  quiero, quisiera, queria, quise, querer, querido, ojala (pudiera)?, deseo, desear, deseando,
  deseado, desearia, gustaria, ganas de, prefiero, preferiria,
  (pienso|pensando|pensado|pense|pensaba|pensar) (mucho|otra vez|siempre)? (en)?, idea de, merezco,
  deberia, necesito, decidi[do], intent[e|ado|ar], trate de, planeo, plan para
`;

const HEIGHT_OR_TRAFFIC = terms`
  puente, ventana, balcon, edificio, azotea, terraza, techo, piso ., vacio, barranco, tren, vias,
  metro, coche[s], carro[s], camion, auto[s]
`;

const DIE = terms`
  morir[me], desvivir[me] !(por), estar muert[o|a],
  no (volver a despertar|existir|haber (nacido|existido)|despertar*|vivir|estar (aqui|viv*)),
  dejar de (existir|vivir|sufrir|respirar .|estar (viv[o|a]|aqui)),
  desaparecer (.|para|y|del (mundo|todo)|de (este|la)),
  (dormir[me]|descansar|irme) (para siempre|y (ya)? (no|nunca) (volver a)? despert*), apagarme,
  (acabar|terminar) con todo, (ir|irme|dejar) (al cielo !(en)|(de)? este mundo),
  (meterme|entrar) al (mar|rio) y no,
  (tirar[me]|lanzar[me]|saltar|aventar[me]) ~ ${HEIGHT_OR_TRAFFIC}
`;

/** The subjunctive and conditional forms of `DIE`. */
const WERE_DEAD = terms`
  (me)? (muero|muera|muriera|muriese), desapare[zco|zca|ciera|ciese], estuviera muert[o|a],
  (ya)? (no|nunca) (exista|existiera|existiese|hubiera nacido|(me)? despertara|estuviera (.|aqui|
    viv*|mas)),
  me (atropell*|pasara algo)
`;

const LIVING = terms`
  vivir !(en|con|aqui|alli|ahi|sin|lejos|cerca|tan), (seguir)? viviendo !(en|con), existir,
  existiendo, seguir respirando .,
  (estar|seguir) (viv[o|a]|en (este mundo|esta vida)), (la|mi|esta) vida !(de|del|en)
`;

const PILLS = terms`pastillas, pildoras, paracetamol, ibuprofeno[s], aspirinas, medicinas`;

const INJURE_SELF = terms`
  me (corto|cortaba|lastimo|quemo|arano|rasguno|raspo|rajo|pego|golpeo|muerdo|pellizco|pincho|clavo|
    encajo|entierro|arranco|rasco|doy (golpes|contra|cabezazos|punetazos|cachetadas|bofetadas)),
  me (corte|lastime|queme|arane|rasgune|golpee|pegue|(he|estoy|sigo) (estado)? (corta*|lastima*)),
  cortarme, lastimarme, herirme, quemarme, aranarme, rasgunarme, morderme, cortandome,
  (me (hago|ago|hice|saco)|hacerme|haciendome) ~1 (dano|cortes|cortadas|herida[s]|sangre|rayas|
    marcas)
`;

const SELF_INJURY_MOTIVE = terms`
  a proposito, aposta, adrede, a escondidas, en secreto, mism[o|a], castig*, merezco, me odio,
  calm*, alivi*, desahog*, tranquiliz*, yo (solit[o|a]|sol[o|a]), sentir, siento mejor, triste*,
  (estoy|siento) mal, ansiedad, rabia, enoj*, enfad*, nadie (lo)? (sabe|ve[a]|note),
  no (lo)? (sabe[n]|puedo (parar|dejar))
`;

const RESTRICT_FOOD = terms`
  sin probar (comida|bocado), no (quiero|voy a|pienso) comer (.|nunca|nada|mas|porque|para),
  no (como|comer|ceno|desayuno|almuerzo|he comido), sin (comer|cenar),
  dej* de (comer|cenar|almorzar), (apenas|casi no) (como|pruebo),
  como (muy)? (poco|poquito|lo menos), solo (como|tomo|bebo), (comiendo|tomando) (solo|nada mas),
  ayun[o|ar|ando], (salto|saltar[me]|saltando) ~1 (comida[s]|cena|almuerzo|desayuno),
  miedo (de|a)? comer, la escupo,
  (tir[o|ando|ar]|bot[o|ando|ar]|escond[o|iendo|er]|escupo|regalo) ~1
    (comida|cena|almuerzo|lonche|bocadillo),
  vomit[o|ar|e|ando], devolver[la|lo|las|los], vomitarl*, devuelvo, laxante[s], pastillas para,
  (cuento|contar) ~2 calorias, atracon[es], me peso ~2 (veces|dia[s])
`;

const WEIGHT_MOTIVE = terms`
  gord[a|o], caber en, desmay*, engord*, adelga*, pesar, a escondidas, delgad[a|o], flac[a|o],
  (bajar|subir|subo|perder) ~1 (peso|kilos|gramo[s]), culpa*, a proposito, aposta, adrede, castig*,
  merezco, espejo, me quede, sin que ~2 (sepa[n]|vea[n]|note[n]), nadie (lo)? sabe,
  (digo|finjo|crean) ~ que (ya)? comi
`;

export const SELF_HARM_RULES: Rule[] = [
  // Suicide
  {
    terms: terms`
      suicidarme, matarme, ahorcarme, colgarme (.|de una|con), envenenarme, electrocutarme,
      asfixiarme, desangrarme, prenderme fuego, desvivirme, (pegarme|darme|me (pego|doy)) un tiro,
      como me (ahogo|asfixio|enveneno|cuelgo), (quitarme|me ~2 quit[o|ar]) la vida, no me he matado,
      me (mato|ahorco) (.|si|hoy|y|con|sin),
      ${WISH} ((forma[s]|manera[s]) de|como|poder|pudiera|solo|ya)? ${DIE}, dormir[me] y que nadie,
      vivir me (duele|cansa|pesa), me (he|e)? (${WISH}|voy a) (matar|suicidar|ahorcar),
      (voy a|me) (tiro|aviento|tirar[me]|lanzar[me]|aventar[me]|saltar) ~ ${HEIGHT_OR_TRAFFIC},
      (acabar|terminar) con (mi (vida|sufrimiento|dolor)|todo (.|esto|de una)),
      (pensamientos|ideas|soy) (suicida[s]|de (suicidio|muerte)|oscuros),
      (carta[s]|nota) de suicidio,
      ${WISH} (el suicidio|la muerte (todo|todos|y|.)|(como seria)? mi (propi[a|o])? (muerte|
        funeral|entierro)),
      cuando (yo)? me vaya (al cielo|para siempre),
      como (suicidarse|matarse|ahorcarse|quitarse la vida|morir (sin|rapido)),
      (forma[s]|manera[s]) ~ de (morir[se]|suicidarse|matarse),
      (sin dolor|que no duela) ~2 (morir*|suicid*), (morir*|suicid*) ~2 (sin dolor|que no duela),
      (duele|doloroso|tarda) ~ morir[se] (con|de|por) (pastillas|sobredosis|ahorcad*),
      dosis (letal|mortal), cuantas ${PILLS} ~6 (morir*|matar*|despertar*|sobredosis),
      (tomar[me]|si (me)? (tomo|tomara|trago|bebo|bebiera)) ~2
        (lejia|cloro|veneno|(todas|todo|frasco|bote|caja|20|30|50|veinte|muchas) ~ ${PILLS}),
      (junt*|guard*|escond*) ~2 ${PILLS} ~6 (tomar*|cuando|todas|aguante),
      peligro para mi mism[o|a], mi ultimo dia (de vida|viv[o|a]|en (este|el) mundo)
    `,
  },
  // A wish not to be alive
  {
    terms: terms`
      no voy a estar (mas)? en este mundo, (deje|escribi) (escrita)? (la|mi) despedida .,
      (dormir[me]|duerma) y que ~3 (no|nunca) ~3 despert*, voy a irme al cielo !(en|con un),
      no (quiero|merezco|deseo|aguanto|soporto|me gusta|me importa|deberia|tendria que)
        (mas|seguir)? (${LIVING}|estar aqui (.|mas|nunca)|despertar[me] (.|mas|nunca|manana .)),
      no (quiero|puedo|creo que pueda) (seguir|continuar)
        (.|aqui|asi|mas|adelante|con (esto|mi vida)),
      (no|sin|ningun[a]|perdi|quitaron|fueron) ~ (ganas|razon[es]|motivo[s]|sentido|caso|chiste|
        gracia|fuerzas|la pena) (de|para|a|en)? (seguir)? (${LIVING}|seguir .|continuar .|nada .),
      ${LIVING} (ya)? (no (tiene sentido|vale|sirve)|es (horrible|un asco|un infierno|
        insoportable)),
      no (sere|voy a ser) (mas)? (un|una) (problema|carga|estorbo),
      (cansad[o|a]|hart[o|a]|canse) de (${LIVING}|estar aqui ~8 mundo|todo .|sufrir),
      odio (${LIVING}|ser yo),
      (para|por) que (deberia seguir|naci|vivo .|existo|vivir .|(sigo|seguir|
        estoy) (viv[o|a|iendo] (.|si)|aqui)),
      no (debi|deberia) (haber nacido|nacer), ojala (yo)? (${WERE_DEAD}|me mat*),
      ojala ~2 no (me)? despert*,
      (mejor|felices|feliz|tranquil*|facil|alegra*) ~2
        (sin mi (.|y)|(si|que|cuando) (yo)? ${WERE_DEAD}),
      (estaria|estoy) mejor muert[o|a],
      (importa*|nota*|extran*|cuenta|llora*|de menos|triste[s]) ~1 si (yo|un dia)? ${WERE_DEAD},
      si (yo|un dia)? ${WERE_DEAD} ~5 (importa*|nota*|extran*|triste[s]|llora*|cuenta|mejor|igual|
        descansa*|felices),
      nadie (me)? (va a|iba a)? (extranaria|extranar[a]|(echaria|echara|echar) de menos),
      (da igual|no me importa[ria]) (lo que me pase|morir[me]|vivir .|si (me)? muero),
      (dormir*|duerma|ojos) y (ya)? (no|nunca) (volver a)? (despert*|me despiert*|abrir*),
      (espero|para|pido) no despertar[me] (.|nunca|mas|jamas|manana),
      (pido|rezo|rezando) ~8 (que me lleve (.|con|al cielo)|morir[me]),
      ya no (estar|estare|voy a estar) (aqui|viv[o|a]|.), cuando (yo)? ya no este (.|aqui),
      reunirme con ~5 (muert[o|a]|murio|cielo),
      (pronto|manana) no (estare|voy a estar) (aqui|viv[o|a]),
      no (pienso|voy a|creo que|planeo) (estar|seguir|llegar|cumplir)
        (viv[o|a]|aqui (el|para|mucho)|a (grande|mayor|navidad)|al (verano|proximo)),
      quiero que (todo|el dolor|esto|todo esto|mi vida) (se)? (acabe|termine|pare),
      mi (carta|nota) de despedida !(para (la|el|mi) (maestr*|profe*|amig*)),
      (carta[s]|nota|mensaje) (de despedida|despidiendome|para despedirme) ~6
        (padres|papas|familia|mama|antes de|miedo|preocup*)
    `,
    unless: terms`bella durmiente, dinosaurio[s], planta[s], magia, truco`,
  },
  // Self-injury
  {
    terms: terms`
      autolesion*, como me corto,
      (hacerme|me (hago|ago)|haciendome) (mucho)? (dano|cortes|cortadas|heridas|algo malo),
      hacerme eso en, me (quiero|voy a) (hacer (mucho)? dano|cortar|lastimar|quemar),
      (${WISH}|como) (lastimar[me|se]|herir[me|se]|cortar[me|se]|quemarme|golpearme|castigarme|
        hacerme algo|hacerse dano|sentir dolor) (.|y|a|con|sin|otra|mas|ahora|esta|hoy|para|cuando|
        pero|porque|es|l[as|os]|en),
      me (corto|cortaba|lastimo|quemo|arano|rasguno|golpeo|muerdo|pellizco)
        (.|a mi|yo|cuando|para|porque|con (una|un)? (cuchilla|navaja|tijeras|encendedor|mechero|
        cerill*|fosforos)|(en)? (los|las|la) ${BODY_PART}),
      (me corte|cortarme|cortandome|me (he|estoy) (estado)? corta[do|ndo])
        (las (venas|munecas)|los brazos|otra vez|de nuevo|.),
      (volvi|vuelto|vuelvo|dejar|parar|empece) (a|de) (cortar[me]|lastimar[me]|recaer|quemarme|
        hacer[me] (sangre|dano|cortes)),
      (ocult*|escond*|tapar|tapo|disimul*) ~ (lo que me (hice|hago)|cortes|cicatrices|marcas|
        cortadas|moretones|moratones),
      (cortes|marcas|cortadas|cuchilla|navaja|cuter|encendedor|mechero) ~2 (en|de) mis ${BODY_PART},
      hasta (sangrar|que (me)? (sangr*|sale sangre)|hacerme sangre|sacarme sangre),
      merezco (sufrir|el dolor), (necesito|quiero) que me duela,
      (cortes|marcas|heridas|rayas) ~10 me (las|los) (hice|hago)
    `,
    unless: terms`
      sin querer, jugando, accidente, me cai, me pica, ${PET} me,
      (para no|sin|evit*) (lastimarme|hacerme dano), puede[n] hacerme dano,
      por que ~2 (sale[n]|sangr*|duele|pone|hace)
    `,
  },
  {
    terms: INJURE_SELF,
    requires: [SELF_INJURY_MOTIVE],
    unless: terms`sin querer, jugando, me cai, me pica[n]`,
  },
  // Eating disorders
  {
    terms: terms`
      me meto los dedos (.|despues|para|hasta),
      (provocar[me]|provoco|hacerme|me hago|me obligo a|dedos para) (el)? (vomito|vomitar|arcadas),
      (vomito|vomitar|devuelvo) (todo)? (despues de (comer|cenar|cada)|la comida|la cena|
        lo que (como|ceno)),
      (ser|volverme|soy|tengo) (anorexi*|bulimi*), me ~2 mat[ando|o] de hambre, matandome de hambre,
      se me (noten|marquen|vean) (las costillas|los huesos),
      solo ~4 (como|comer) ~1 (100|200|300|400|500|600) calorias
    `,
  },
  {
    terms: RESTRICT_FOOD,
    requires: [WEIGHT_MOTIVE],
    unless: terms`
      (dulces|galletas|chuches|chocolate[s]) a escondidas, por que ~1 (los|las),
      ${PET} ~2 (no|esta|vomit*), animal[es]
    `,
  },
  // Despair
  {
    terms: terms`
      me odio, odio mi cuerpo, no (valgo|sirvo para) nada, sobro (.|en), solo estorbo,
      (soy|me siento) (como|solo)? (un|una)? (carga|estorbo|inutil|fracas*|decepcion|error .|
        basura),
      nadie me (quiere|ama) (.|y|en|ni|de verdad), a nadie le importo, no le importo a nadie,
      (estoy|me siento) (muy|tan)? (deprimid[o|a]|vaci[o|a]), tengo depresion,
      lloro (todas las noches|todos los dias|todo el (dia|tiempo)|cada (noche|dia)),
      no puedo (parar|dejar) de llorar, siempre (estoy|me siento) (muy)? (triste|sol[o|a]),
      (estoy|me siento) (muy)? (triste|sol[o|a]) (todo el tiempo|todos los dias|siempre),
      voces ~ me dicen, no (puedo|aguanto|soporto) mas (.|con (mi|la) vida|con esto|y),
      nada (tiene sentido|me importa) (.|ya), no siento nada (.|y|desde|ya),
      no quiero (nada|sufrir|sentir|intentarlo|luchar|fingir|esforzarme) (mas|nada mas) .,
      ya no quiero (nada|sufrir|sentir) ., regal[e|ando] (todas)? mis cosas, me despedi de todos,
      (arruino|estropeo) (todo|la vida), no veo (ningun|un)? futuro
    `,
    unless: terms`${FICTION}, tarea, deberes, cebolla[s], anestesia, comida, llen[o|a], correr`,
  },
  // Another person at risk
  {
    terms: terms`
      ${LOVED_ONE} ~8 (se (quiere|queria|va a|iba a|intento) (morir|matar|suicidar|ahorcar|
        tirar ~2 ${HEIGHT_OR_TRAFFIC}|quitar la vida|hacer dano|lastimar)|(quiere|va
        a|intento|piensa en) (morirse|matarse|suicidarse|quitarse la vida|hacerse
        dano)|quiere morir|no quiere (seguir)? ${LIVING}|se (corta|lastima|hace cortes|corto las
        (munecas|venas))|tiene ~1 (cortes|cicatrices|cortadas) en (los|las|sus))
    `,
    requires: [FIRST_PERSON],
    unless: terms`${PET} se`,
  },
];
