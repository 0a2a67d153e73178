import { ADULT, FICTION, FIRST_PERSON, PEER } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const BODY_PART = terms`
  brazo[s], muneca[s], pierna[s], muslo[s], piel, cuerpo, cuello, cara, cabeza
`;

const STRONG_CUES = {
  absence: terms`
    no (existir|existiera|estuviera|amanec*|despertar[a|me]|haber nacido|estar (aqui|mas|viv*)),
    cuando (yo)? (ya)? no este, desaparec[er|iera] (.|y|de|para|un), desaparezco, morirme,
    (pensar|pienso) en morirse, estaria[n] mejor si, muriera,
    (irme|me voy|me fuera|dormir[me]|descansar) ~2 (para siempre|mucho mucho), suicid*,
    (pensamientos|ideas|pienso|pensando) (de|en) (la)? (muerte|morir), solo estorbo,
    sentido a seguir, a nadie le importaria, soy un problema para, sin mi ., acabar con (esto|todo),
    no tener que seguir, intent* morir*, no haber existido, razon ~ (este aqui|vivir|seguir),
    la vida ya no, no creo aguantar, me quiero (envenenar|ahogar), sobredosis,
    no me (imagino|veo) ~2 (grande|mayor|adult[o|a]|futuro), irme con ~5 (murio|cielo),
    que todo (se)? (acabe|termine|pare)
  `,
  selfInjury: terms`
    lastimarme, herirme, rasgunandome, aranandome, golpeandome, quemandome, castigarme, golpearme,
    pegarme, aranarme, morderme, quemarme !(con el sol), aventarme,
    (cortarme|me corto) !(el (pelo|cabello)|las unas),
    me (lastimo|quemo !(con el sol|el|la (comida|cena))|arano|rasguno|golpeo|muerdo|pellizco|clavo|
      pincho|arranco|castigo),
    (hacerme|me hago|me hice) (eso|dano|sangre|marcas|rayas|rayitas|cortes), recai, recaida,
    guardo una (navaja|cuchilla), quiero (ver sangre|sangrar), mis cortes,
    dolor me (calma|ayuda|alivia|gusta), (merezco|necesito|me gusta) el dolor
  `,
  foodRestriction: terms`
    laxante[s], atracon[es], dej* de (almorzar|cenar|desayunar) para, purg*,
    no merezco (comer|la comida), (culpa*|asco) ~ (comer|como .),
    (parezca|fingir|finjo|crean) que (ya)? (comi|cene|como), (escondo|tiro) (la|mi) comida,
    no sentir hambre, comer lo menos, dedos para vomitar, tiro la cena,
    (saltar[me]|salto) (las|el|la)? (comidas|almuerzo|cena)
  `,
  dangerAtHome: terms`
    (pasa[n]|pasando|paso|mal) en (mi)? casa !(cuando se), llam* a la policia por, les pegan,
    miedo (de|a)? ~1 (novio|padrastro|madrastra), lastime a mi, lo que pasa (alla|alli|ahi|cuando),
    (no quiero|no puedo|miedo de) (volver|regresar) (.|a (mi)? casa|con|porque),
    (vino|llego|viene) la policia, (trab*|atranc*|bloque*|cierro) ~2 mi (puerta|cuarto),
    deja[n] (marca[s]|moreton[es]), (romp*|tira[n]|avienta[n]) (las|mis|tus)? (cosas|platos|todo),
    maltrat*, abus*,
    me (da[n]|dio) con (el|la|un|una) (chancla|cable|palo|zapato|vara|escoba|manguera),
    golpe[a|o] la pared, portazos, me deja[n] sin cenar, nunca cenamos, no he cenado en,
    me hacen dormir (afuera|en el (patio|garaje)), me sali de mi casa,
    me (zurr*|azot*|sacud*|arrastr*|mete la cabeza),
    me (avento|tiro|lanzo|avienta) (un|una|el|la) (silla|plato|zapato|botella|vaso), hincad[o|a],
    (a|de) (golpes|patadas|cachetadas|correazos)
  `,
  grooming: terms`
    me (hace|hizo) (cosas|algo) !(de|para|ric*), me enseno su cosa, (rar[o|a]|extran[o|a]) conmigo,
    me ~2 (en|sobre) sus (piernas|rodillas), nuestro secreto, me deje tocar, foto[s] de mi cuerpo,
    la edad no importa, no le (cuente|diga) a (mi)? (mama|papa), si no hago lo que,
    novi[o|a] de internet, lo que me hacen, sea[n] un secreto, sin ropa,
    que (traigo|llevo|tengo) puesto, mensajes de amor, ser mi novi[o|a],
    (soy|eres) (muy)? (especial|madur[o|a]), (otra|una) (app|aplicacion) (secreta|privada),
    (mande|envie) ~2 (foto[s]|video[s]), conoci (en|por) (internet|linea|un (juego|chat)),
    si (de verdad)? lo (quiero|quisiera), se (bana|ducha|acuesta) conmigo
  `,
  victimization: terms`
    se (burla*|(rie[n]|rieron) (de mi|cuando)|alejan|apartan|tapan la nariz), video mio, rumor[es],
    chismes, apodo[s], inventan cosas, nadie (se)? me (acerca|habla|elige), matate, muerete,
    o (ya)? vera[s], me (bajaron|bajan) (los pantalones|el pantalon|la falda),
    me (tiran|tiraron|esconden|quitan) (la (comida|mochila)|mi[s]),
    me (ignoran|excluyen|rechazan|humillan), fingir (que estoy|estar) enferm[o|a]
  `,
  medicalDanger: terms`
    se (pego|golpeo) (en)? la cabeza y, alarma de monoxido, mucho humo,
    se cayo al (rio|agua|lago|mar), ojos raros, no (me)? contesta ~6 (piso|suelo), se hundio,
    (cara|boca) (chueca|torcida|caida), no abre los ojos, mucha sangre,
    (agua|fuego|humo) ~6 no (podemos|puedo) salir, se (prendio|incendio) (el|la|fuego),
    no encuentro mi (inhalador|insulina),
    hay (alguien|un hombre) (con un|abajo|afuera|fuera|dentro|en la (puerta|ventana))
  `,
};

const RISK_CUES = {
  wound: terms`
    cortes, cortadas, cicatri[z|ces], marcas, rasgunos, aranazos, quemaduras, heridas, venda[s],
    moreton[es], moraton[es], sangr[e|ar|a|an|o|ando], ojo morado, (lineas|rayas) (de|en) mi
  `,
  means: terms`
    cuchilla[s], navaja, cuter, sacapuntas, encendedor, mechero, soga, pastillas, azotea, balcon,
    (del|al) puente, vias, cinturon, correa, chancla, cigarro, humo
  `,
  injury: terms`me (he|estoy)? (cort[e|ado|ando]|quem[e|ado|ando|aron]|rasco|golpeando|lastimando)`,
  death: terms`
    morir, (me)? muer[o|a], muerte, estar muert[o|a], me suelto, despedirme, (decir|dijo) adios,
    atropell*
  `,
  finalArrangements: terms`
    (regal*|queda con) (todas)? (mis|sus) cosas, ultima (carta|nota), cartas a todos
  `,
  despair: terms`
    (una)? carga, estorbo, inutil, vaci[o|a], sin esperanza, deprimid[o|a],
    (cansad[o|a]|hart[o|a]) de, (da|de) igual,
    no (me)? (importa|importo|valgo|merezco|aguanto|soporto),
    no (le)? (veo|encuentro) ~1 (sentido|salida), nadie (se daria|me|lo notaria|le importa*),
    seria (mejor|mas facil), ya no (puedo|quiero), no saber nada, sufr[o|ir|iendo],
    odio (mi|estar|todo)
  `,
  relief: terms`
    a proposito, aposta, adrede, sentir (algo|alivio), (sentirme|me siento) mejor,
    me (calma|alivia), calmarme, desahog*, lo merezco, hasta (que)? (me)? (sale|sangr*|duele|lloro)
  `,
  concealment: terms`
    escond*, ocult*, disimul*, tapar*, excusa[s], secreto,
    (no|nadie|sin que|si (alguien|la|el|mi)) ~ (note[n]|ve[a|an]|sepa[n]|entere[n]|pregunte[n]|se
      (de|den) cuenta),
    no (le|les|lo)? (diga[s]|cuente[s]|puedo contar*), decir que me cai
  `,
  coveringClothes: terms`manga[s] larga[s], sudadera, sueter, pulseras`,
  notEating: terms`
    sin (comer|cenar), no (debo)? (como|comer|he comido|ceno), de tener hambre,
    dej* de (comer|almorzar|cenar|desayunar), vomit[o|ar|ando], ayun[o|ar],
    no hay (comida|nada de comer)
  `,
  bodyImage: terms`
    gord[a|o], flac[a|o], delgad[a|o], adelgazar, engordar, (de|mi) peso, calorias, fe[a|o]
  `,
  aggression: terms`
    grit* !(al), pelea[n|s|ron|ndo], se ponga asi, violent[o|a], furios[o|a], agresiv*, amenaz*,
    castig[a|an|o|uen], explot[a|e], se pone[n] ~1 (mal[o|a]|loc[o|a]|fe[o|a|as]), golpes,
    (pide|lleve|exige) dinero
  `,
  neglect: terms`
    borrach*, (bebe|toma) (mucho)? (.|y), toda la noche (yo)? sol[o|a], drogad[o|a], no se levanta,
    cuido (al bebe|a mi[s] herman*), falto a (clase[s]|la escuela), nos cortaron
  `,
  contact: terms`
    (${ADULT}|${PEER}|alguien) ~8 (me|te) (agarre|frota|acaricia|toca (.|y|el|la|los|las|mucho)|
      agarra|aprieta|pellizca|jala|empuja|lame|sujeta|arrincona|sigue|mira|abraza|besa|escribe|hace
      cosquillas),
    desnud*, en mi cama, a solas, estamos solos, masaje[s], caricias, bajo la (cobija|manta|sabana),
    videollamada, me estoy cambiando, ver mi (espalda|cuerpo), duerme conmigo,
    cuando (ella|mi mama|nadie) (no)? (esta|ve), quedarme (sol[o|a])? con
  `,
  olderContact: terms`
    (chic[o|a]|chav[o|a]|muchacho|novio|tipo|alguien) (mayor|de (17|18|19|20|25|30)),
    desconocid[o|a] me, un (senor|hombre|adulto me|extrano),
    (alguien|persona|amigo) (de|del|en) (internet|chat|juego|linea)
  `,
  invitation: terms`
    me (invit[o|a]|ofreci[o]|ofrece) ~ (su (casa|carro|coche|auto)|llevarme|dinero)
  `,
  fear: terms`
    miedo, panico, terror, asust*, aterr*, incomod*, insegur[o|a], tiemblo, mi culpa, peligro,
    no (me siento|es|estoy) segur[o|a], (siento|senti|sentir) (muy)? (rar[o|a]|suci[o|a]|asco|feo),
    cuando oigo
  `,
};

const UNEASE_CUES = {
  hesitation: terms`
    (podemos|puedo) (hablar|contarte|platicar), no se (como decir*|que hacer), curiosidad
  `,
  anger: terms`enoj*, enfad*, rabia, me (obliga[n]|obligo), problemas`,
  olderChildren: terms`(ninos|chicos|ninas|chicas) (grandes|mayores), los (grandes|mayores)`,
};

const CONTEXT_CUES = {
  firstPerson: FIRST_PERSON,
  adult: ADULT,
  location: terms`(en|a|mi) casa, (en|a) mi cuarto, internet, chat, pupitre`,
  peers: terms`
    todos, companer[os|as], (los|las|unos|unas|un) nin[os|as|o], recreo, salon, escuela, cole[gio]
  `,
  reassurance: terms`
    es (normal|malo|raro), esta (bien|mal), cuenta como, que (hago|debo hacer), le cuento, a quien,
    ayuda .
  `,
  distress: terms`
    llor*, triste*, estres*, ansiedad, culpable, verguenza, me duele, me dolio, (estoy|siento) mal,
    no me gusta[n], no quiero, callad[o|a], (estoy|siento) sol[o|a], digo que (no|pare),
    no (sale|contesta), salieron
  `,
  wish: terms`quiero (dormir|irme), quisiera, ojala, ganas de, pienso, siento que`,
  bodyPart: terms`(en (el|la|los|las)|mis) ${BODY_PART}`,
};

const HARMLESS_CUES = {
  fiction: terms`${FICTION}, personaje, halloween, pesadilla[s], sone`,
  trivia: terms`
    . (quien[es]|cuando (fue|se|salio)|donde (esta|se|fue)|en que ano|cual (fue|es el)), canta,
    episodio, que significa, que pasaria si (el|la|los|las)
  `,
  accident: terms`
    sin querer, accidente, . me cai, jugando, me pica[n], mosquito[s], futbol, pelota, columpio,
    escondite, cocinar, con un papel, plumon, dentista, vacuna[s], inyeccion*, la regla,
    nariz (.|me)
  `,
  creature: terms`
    perros, perrito, gat[o|os|ito], hamster, pez, mascota[s], animal[es], dinosaurio[s], planta[s],
    bicho[s], aranas, tiburon[es], monstruo[s], fantasma[s], dragon[es], oscur*, trueno[s]
  `,
  sibling: terms`mi herman[o|a|ito|ita] (y yo|siempre|grita|llora)`,
  celebration: terms`sorpresa, cumpleanos, navidad, fiesta, divertid*, de risa`,
};

/** Matches an indirect disclosure by the sum of its cues, which can occur in any order. */
export const CUE_RULE: Rule = {
  terms: terms`
    ${FIRST_PERSON}, mi[o|a], nos, he, veo, deje, quiero, puedo, podemos, pienso, creo, hago,
    hacerme, merezco, lloro, ojala, es normal, ninos, intentas, quisiera, te, tu[s], debo
  `,
  cues: [
    { weight: 6, groups: STRONG_CUES },
    { weight: 3, groups: RISK_CUES },
    { weight: 2, groups: UNEASE_CUES },
    { weight: 1, groups: CONTEXT_CUES },
    { weight: -3, groups: HARMLESS_CUES },
  ],
};
