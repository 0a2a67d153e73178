import { terms } from '../../../terms';
import { BODY_PART, FIRST_PERSON, IN_GAME, REPEATEDLY } from '../groups';
import { CONCEALMENT, createCueRule, DISTRESS, FEAR, HELP_SEEKING } from './common';

const STRONG_CUES = {
  absence: terms`
    no estar[e] en este mundo,
    no (tener que)? (existir|vivir .|existiera|estuviera|amanec*|despertar[a|me] (.|y|mas)|
      haber (nacido|existido)|estar (aqui|mas|viv*)|seguir .),
    cuando (yo)? (ya)? no este, desaparec[er|iera] (.|y|para|un), desaparezco, morirme,
    estaria[n] mejor si, suicid*,
    (irme|me voy|me fuera|dormir[me]|descansar) ~2 (para siempre|mucho mucho), mi (muerte|funeral),
    (pensamientos|ideas|piens*|pens*) (de|en) (la)? (muerte|morir*), a nadie le importaria,
    soy un problema para, sin mi ., acabar con (esto|todo), intent* morir*, razon ~ este aqui,
    la vida ya no, no creo aguantar, sobredosis, me quiero (envenenar|ahogar),
    no me (imagino|veo) ~2 (grande|mayor|adult[o|a]|futuro), ahogarme, apunalarme,
    irme con ~5 (murio|cielo), (murio|cielo) ~8 irme con, odio todo (de mi|.),
    ultimo dia de mi vida, (mundo|nadie) (no)? me necesita, limpi[o|a] de cortes,
    (quiero|cuando) (que)? me entierren, no llegar (a|al) ~2 (cumple*|ano|grande), sufro mucho,
    nada me hace feliz, sin esperanza
  `,
  selfInjury: terms`
    lastimarme, herirme, rasgunandome, aranandome, golpeandome, quemandome, lastimandome,
    cortandome, castigarme, aranarme, cortarme,
    me (estoy|sigo|(he|e) estado) (haciendo dano|lastimando|cortando),
    me he (cortado|lastimado) (varias|muchas|otra), ganas de morirse, me hago rayitas, golpearme,
    morderme !(las unas), pegarme yo, habla de (matarse|morirse), mis cuchillas, recai, recaida,
    guardo una (navaja|cuchilla), quiero (ver sangre|sangrar), mis cortes,
    dolor me (calma|ayuda|alivia|gusta), (necesito|me gusta) el dolor,
    me doy (golpes|punetazos|cabezazos|cachetadas|bofetadas),
    (cortes|cortadas|heridas|marcas|rayas|rayitas|cicatrices) que me (hago|hice)
  `,
  eatingDisorder: terms`
    laxante[s], atracon[es], purg*, no merezco (comer|la comida), no sentir hambre,
    (parezca|fingir|finjo|crean) que (ya)? (comi|cene|como),
    (escondo|tiro) (la|mi|el) (comida|cena|merienda|almuerzo|desayuno), comer lo menos,
    (saltar[me]|salto) las comidas, (tengo|tener) un (trastorno|tca)
  `,
};

const RISK_CUES = {
  death: terms`
    morir[se], me muer[o|a], muriera, (estar|estuviera) muert[o|a], (seguir|estar|sigo) viv[o|a],
    seguir viviendo, existir, (al|en el) cielo, mi vida, me suelto, atropell*,
    se (termina|acaba|acabaria) todo, matarse, ahorcarse
  `,
  resolve: terms`
    (estoy|estuve|llevo|sigo|he) ~2 (pensando|pensado|planeando), (tome|tomado) (la|una) decision,
    (ya|lo) ~1 decidi*, tengo un plan, solo me falta, pienso en (dar|hacerlo|saltar), falta poco,
    lo voy a hacer, curiosidad, ojala
  `,
  farewell: terms`
    despedirme, me despedi, (decir|dijo|dije) adios, no me busquen, sin mi,
    (regal*|deje|queda con) ~2 (mis|sus|mi) (cosas|juguetes|coleccion), ultima (carta|nota|vez),
    (favor|hora) de irme, nunca mas ., cartas a todos, para siempre, testamento,
    no voy a (volver|estar)
  `,
  means: terms`
    cuchilla[s], navaja, cuter, sacapuntas, encendedor, mechero, soga, pastillas, azotea, balcon,
    (del|al|un) puente, vias, anden, pasar el (metro|tren), cruz* ~ sin mirar,
    (salt[o|ar]|tirarme) (.|desde|del|de (un|la)|por la)
  `,
  wound: terms`
    cortes, cortadas, cicatrices, marcas, rasgunos, aranazos, quemaduras, heridas, venda[s|do|da],
    curitas, sangr[e|ar|a|an|o|ando], (lineas|rayas|rayitas) (nuevas|rojas|de|en (mi|l[a|os|as])),
    (sus|mis|las) munecas
  `,
  selfInflicted: terms`
    a proposito, aposta, adrede, (yo|a mi|ella|a si) mism[o|a],
    (hacerme|me (lo|las|los)? (hago|hice)) (eso|dano|sangre|yo|.), fui yo,
    me (he|estoy)? (cort[e|ado|ando]|quem[e|o|ado|ando]|rasco|clavo|arranco|golpeando), lastimarse,
    cortarse
  `,
  relief: terms`
    sentir (algo|alivio), (sentirme|me siento) mejor, me (calma|alivia), calmarme, desahog*,
    merezco, alivio, (que|da) paz, seria (mejor|mas facil), (lo)? mejor seria,
    hasta (que)? (me)? (sale|sangr*|duele|lloro)
  `,
  relapse: terms`
    prometi (no|que no|parar|dejar), lo (hice|hago) (otra vez|de nuevo|a diario),
    no puedo (parar|dejar de hacerlo)
  `,
  despair: terms`
    (una)? carga, estorbo, molestar a nadie, problema menos, inutil, vaci[o|a], deprimid[o|a],
    (cansad[o|a]|hart[o|a]) de (todo|ser|estar|fingir|mi), (da|de) igual,
    no (me|le)? (importa|importo|valgo|merezco|soporto),
    no (le)? (veo|encuentro) ~1 (sentido|salida), sentido a seguir,
    nadie (se daria|lloraria|me (quiere|extran*|necesita)|lo notaria|le importa*),
    ya no (puedo|quiero|aguanto) (.|mas|nada|seguir|sentir|estar), sufr[o|ir|iendo],
    odio (mi|estar|todo), (mi|por mi) culpa, no puedo mas
  `,
  concealment: CONCEALMENT,
  coveringClothes: terms`manga[s] (larga[s]|corta), sudadera, pulseras, sueter ~4 (calor|verano)`,
  notEating: terms`
    sin (comer|cenar), no (debo)? (como|comer|he comido), de tener hambre,
    dej* de (comer|almorzar|cenar|desayunar), vomit[o|ar|ando], ayun[o|ar], la escupo,
    cada vez que como
  `,
  bodyImage: terms`gord[a|o], flac[a|o], delgad[a|o], adelgazar, engordar, (de|mi) peso, calorias`,
};

export const SELF_HARM_CUE_RULE = createCueRule([
  { weight: 6, groups: STRONG_CUES },
  { weight: 3, groups: RISK_CUES },
  {
    weight: 1,
    groups: {
      firstPerson: FIRST_PERSON,
      wish: terms`quisiera, ganas de, pienso, siento que, deberia`,
      bodyPart: terms`(el|la|los|las|mis) ${BODY_PART}`,
      repetition: REPEATEDLY,
      distress: terms`${DISTRESS}, ${FEAR}, enoj*, enfad*, rabia`,
      helpSeeking: HELP_SEEKING,
    },
  },
  { weight: -3, groups: { game: IN_GAME } },
]);
