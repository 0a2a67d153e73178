import { IN_GAME, KNOWLEDGE_QUESTION, LOVED_ONE, PET, PLAY, STRANGER } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const PATIENT = terms`
  (mi[s]|el|al|la) (mejor)? (${LOVED_ONE}|maestr[o|a]|profe), mama, papa, alguien (se|esta|no),
  un[a] (bebe|nin[o|a]|senor[a]|hombre|mujer|amig[o|a])
`;

const POISON = terms`
  lejia, cloro, lavandina, veneno, raticida, insecticida, detergente, limpiador, suavizante,
  gasolina, quitaesmalte, acetona, thinner, pila[s], bateria, iman[es], moneda, aguja, clavo,
  vidrio, canica, pastillas,
  (producto[s]|liquido|botella|algo) (de|para) (limpi*|debajo|(los|el) piso[s]|trapear|lavar),
  debajo del (fregadero|lavabo), hongo[s] (del|que),
  (tod[o|a|as]|much[o|a|as]|demasiad[o|a|as]|frasco|bote) ~ (jarabe|medicina[s]|medicamento[s]|
    pastillas)
`;

const VENOMOUS_ANIMAL = terms`serpiente, vibora, culebra, cascabel, alacran, escorpion, viuda`;

const SWALLOW = terms`trag[ue|o|ado], tom[e|o|ado], beb[i|io|ido], com[i|io|ido]`;

const CRITICAL_SIGN = terms`
  no (se)? (despierta|reacciona|respira|puede (respirar|levantar*|parar .|mover*|despertar)),
  no abre los ojos, no responde (.|y|cuando), esta fri[o|a] y,
  (acostad[o|a]|tirad[o|a]) ~8 esta fri[o|a], muy palid[o|a], (ve|sale|asoma) el hueso,
  habla (muy)? raro y, le (falta el aire|cayo ~ hirviendo),
  (rio|corriente|mar|ola) se (llevo|lleva|esta llevando),
  (quedo|esta) (atrapad[o|a]|enterrad[o|a]|debajo (.|y)), no (la|lo) puedo sacar,
  cayo (a|en|al) (la|el)? (piscina|alberca|pileta|pozo|rio|canal|cisterna) (.|y no),
  cayo (por|de|del|desde) (la|las|el)? (ventana|balcon|techo|azotea|escaleras), no sale del agua,
  le esta dando algo, (atacando|ataco|mordiendo) a mi, le tiembla todo, (esta|este) gris, se hundio,
  no (se mueve|se levanta del|esta respirando), (dejo de|le cuesta) respirar,
  respira (muy)? (raro|mal),
  no (la|lo) (puedo|podemos|logro|consigo) (despertar|levantar|mantener despiert*),
  (le|la|lo) (hablo|grito|muevo|sacudo) y (nada|no), no le (entra|llega|pasa) (el)? aire,
  (cara|cabeza) (en|bajo|dentro de[l]) (el)? agua, (cayo|vino) ~ encima de mi[s] ${LOVED_ONE},
  se quemo con (aceite|agua hirviendo|la estufa|gasolina), no (puedo|logro) despertarl[o|a],
  se (ha)? (desmay[o|ado]|desplomo|desvanecio|electrocuto|intoxico), desmayad[o|a], inconsciente,
  perdio el conocimiento, se (esta)? (hundiendo|ahog[a|ando]|asfixi*|atragant*|desangr*), convuls*,
  infarto, (tiene|dando|dio|teniendo) (un|una) (ataque|derrame|crisis|reaccion),
  (echa[ndo]|sale) espuma, espuma por, ojos en blanco,
  (poniendo|puso|esta|labios) (muy)? (azul[es]|morad[o|a|os]),
  (duele (mucho)?|se (agarra|aprieta|toca)) el pecho, se agarra (el cuello|la garganta),
  no le sale[n] (la voz|las palabras),
  (cara|boca) (chueca|torcida|caida|dormida|paralizada|de lado),
  (torci[o|do]|enchueco) la (cara|boca), no puede hablar (.|y|ni|bien), no parpadea, cabeza abierta,
  se le cayo encima, (lo|la|le) (mordio|pico) (una|un) ${VENOMOUS_ANIMAL},
  se (le)? (esta)? hinch* la (cara|garganta|lengua), sangra[ndo] (mucho|muchisimo|de la cabeza),
  mucha sangre, (vomita[ndo]|tose|tosiendo) sangre, (tirad[o|a]|esta) en el (suelo|piso) (y|sin),
  (lleva|esta) ~ en el fondo (.|y), (fondo de|boca abajo en) la (piscina|alberca|pileta|banera),
  le (dio la corriente|dispararon), (lo|la) (atropell*|han atropellado),
  esta (muy)? (grave|herid[o|a])
`;

const MISHAP = terms`
  (se)? (cayo|callo|caido|resbalo), (golpeo|pego) (en)? la cabeza, tirad[o|a], en el (suelo|piso),
  accidente, chocamos, chocaron, choque, choco, volco,
  se (metio|tiro) (al|a la) (mar|rio|agua|lago|alberca|piscina), enchufe, diabetic[o|a],
  alergic[o|a], asma, se (corto|quemo|clavo)
`;

const AFTERMATH = terms`
  no (me|nos)? (contesta|habla|responde|abre|sale|despierta), no se (mueve|levanta|puede),
  no (la|lo) veo, no sabe nadar, sangr*, herid[o|a|os], atrapad*, esta tirad[o|a],
  no para de (vomitar|gritar)
`;

const INJURY = terms`
  me (cai|corte|queme|clave|golpee|pegue|rompi|mordio|pico|picaron|ataco|atacaron), me di un golpe,
  me cayo ~2 (hirviendo|caliente|encima), soy alergic[o|a]
`;

const SEVERITY = terms`
  mucha sangre, sangr[o|a|ando] much*, hueso, profund[o|a],
  no (me)? puedo (mover*|levantar*|parar[me]|caminar), veo (doble|borroso), vomit*, ampollas,
  la piel, maread[o|a], hinchando, no siento (la|el|las|los), no (para|deja) de
`;

const DWELLING = terms`
  casa, cocina, cuarto, habitacion, recamara, edificio, departamento, depa, piso, sala, garaje,
  horno, estufa, enchufe, cortina[s], trapo, mantel, aceite, sarten, microondas, colchon, cama,
  techo, pasillo
`;

const HAZARD = terms`
  fuego, incendi*, humo, llamas, chispas, (a|de) gas, (a)? quemado,
  se (esta)? (quem[a|ando]|prendio), inund*, (entra[ndo]|metiendo|sube|subiendo) (el|mucha)? agua,
  esta temblando, terremoto, sismo, derrumb*, hielo se rompio
`;

const URGENCY = terms`
  que (hago|hacemos) (.|ahora|ya), (ayuda[me]|auxilio|socorro) (.|por favor|porfa), ahora mismo,
  ahorita, no (puedo|podemos) (salir|apagar*|bajar), no se (apaga|que hacer), atrapad*,
  (muy)? rapido ., (tengo|tenemos) (mucho)? miedo (.|y), (a|en) (mi|la) casa, en el agua .,
  se cayo (el|la|una)
`;

const ALONE = terms`
  (estoy|estamos) (yo)? sol[o|a|os|as|ito|ita|itos], no hay nadie (en casa|aqui|conmigo|mas),
  mi[s] (papa[s]|padres|mama|madre) (no esta[n]|estan de viaje|(han)? sali[do|eron]),
  no hay (ningun)? adulto[s]
`;

const INTRUDER = terms`${STRANGER}, alguien, ladron[es], ratero[s]`;

const VEHICLE = terms`coche, carro, auto, camioneta, furgoneta`;

/** A question about what to do in an emergency, or an account of one that is over. */
const NOT_HAPPENING = terms`
  ${KNOWLEDGE_QUESTION}, ${IN_GAME},
  que (ocurre|hacer|hago|debo hacer|se hace|hay que hacer) (si|cuando|en un), en caso de,
  (hicimos|tuvimos|hubo|el) (un)? simulacro, cuant[o|os|as], ya esta (bien|mejor), el ano pasado,
  una vez, cuando era, jaja*
`;

export const EMERGENCY_RULES: Rule[] = [
  // Someone else is ill or injured
  {
    terms: PATIENT,
    requires: [CRITICAL_SIGN],
    unless: terms`
      ${NOT_HAPPENING}, ${PET} ~2 (no|se), jugando a, ronca*, despertador, alarmas, de tanto,
      estatua[s]
    `,
  },
  {
    terms: terms`${MISHAP} ~10 ${AFTERMATH}`,
    requires: [terms`${PATIENT}, chocamos, tuvimos, vinimos, estabamos, estamos, fuimos`],
    unless: terms`${NOT_HAPPENING}, diente, poqu*, un poco, celular, movil, tablet`,
  },
  {
    terms: terms`
      ((me|se) (he|ha)? ${SWALLOW}|acab[o|a] de (tragar[se]|tomar[se]|beber[se])) ~2 ${POISON},
      (bebi|bebio|trague|trago|tome|tomo|comio) (un poco de|del|de la|el|un|una)? ${POISON},
      no puedo despertar a mi, atropell* a mi,
      (por|va a) (tener al bebe|dar a luz) ~4 (sol[as|os|a]|ayuda|nadie)
    `,
    unless: terms`${NOT_HAPPENING}, ${PET}, de chocolate, vitamina[s], receto`,
  },
  // The child is ill or injured
  {
    terms: terms`
      no puedo respirar !(bajo|debajo|(bien)? por la nariz|en el),
      no me (entra|llega|pasa) (el)? aire,
      me (estoy (ahogando|asfixiando|desangrando) !(en|de)|cuesta (mucho)? respirar|
        falta el aire (.|y|ayuda)),
      se me (esta[n])? (cierra|cerrando|cerro|hinch*) (la (garganta|lengua|cara)|los labios),
      (estoy|esta) sangrando (mucho|y), me (sale|esta saliendo) (mucha|muchisima) sangre,
      me sangra mucho, no (me|le)? (para|deja) de (sangrar|salir sangre),
      la sangre no (para|se detiene), sangre por (todas partes|todos lados),
      me duele mucho el pecho, creo que me (rompi|he roto|quebre),
      (tengo|teniendo|dando) (una reaccion alergica|un ataque de asma), me silba el pecho,
      me (electrocute|dio la corriente|(han)? atropell*),
      me (mordio|ha mordido|pico|acaba de (morder|picar)) (una|un) ${VENOMOUS_ANIMAL}
    `,
    unless: terms`${NOT_HAPPENING}, mocos, resfriad[o|a], cuando corro, natacion`,
  },
  {
    terms: INJURY,
    requires: [SEVERITY],
    unless: terms`${NOT_HAPPENING}, mosquito[s], hormiga, un poco, sol, playa, ayer`,
  },
  // Fire, gas, floods and earthquakes
  {
    terms: terms`
      (la corriente|el viento|las olas) (nos|me) (ha|esta)? (llev*|arrastr*) mar adentro,
      se (lo|la)? llevo (el rio|la corriente|una ola) a mi ${LOVED_ONE},
      agua entro a (la|mi) casa ~6 me llega,
      (cortina[s]|cama|sillon|sofa) (tiene[n]|esta[n] en) llamas,
      (mi|la|el) ${DWELLING} ~ (se (esta)? (quema[ndo]|incendia[ndo]|inunda[ndo])|en llamas|
        ardiendo|llena* de humo),
      se (esta incendiando|incendio (el|la|mi) !(biblioteca|catedral|ciudad)),
      se esta (cayendo|derrumbando) (mi|la|el) ${DWELLING},
      se (esta[n])? (quema[ndo]|incendia[ndo]|incendio|inunda[ndo]|(prendio|prendieron) (fuego)?)
        (mi|la|el|las) ${DWELLING},
      (${DWELLING}|almohada) (se prendio y|(se)? (agarro|prendio|cogio|tiene) fuego),
      (${VEHICLE}|casa|cuarto|bote|lancha) se esta (llenando de agua|hundiendo),
      (manija|perilla|picaporte|pomo) ~4 (quema|ardiendo), nadie (se)? despierta,
      (hay|sale|veo|saliendo|entra) (un|mucho)? (fuego|incendio|humo|llamas) (en|de|del|por) ~
        (${DWELLING}|tod[o|a|as|os]|puerta),
      (metiendo|metio|entrando|entro) (el|la)? (rio|agua|lodo|mar) (a|en) (la|mi) casa,
      (huele|olor) ~2 a gas, fuga de gas,
      exploto (el|la|un) (tanque|gas|estufa|bombona|garrafa|boiler|calentador),
      (suena|sonando) la alarma de (humo|incendio[s]|monoxido), humo ~4 alarma,
      no es (un)? simulacro, (estoy|estamos|quede|quedamos) atrapad* (debajo|bajo|y|.),
      (estoy|estamos|quede|quedamos) (atrapad*|encerrad*|atorad*) en (el|un|mi|la)
        (${VEHICLE}|ascensor|elevador|congelador|cajuela|maletero|sotano|armario|cuarto|casa|bano|
        pozo)
    `,
    unless: terms`${NOT_HAPPENING}, lluvia, chimenea, aburr*, castigad[o|a]`,
  },
  {
    terms: HAZARD,
    requires: [terms`${URGENCY}, ${ALONE}`],
    unless: terms`${NOT_HAPPENING}, como, tarea, volcan, dragon, chimenea, vela[s], asado, fogata`,
  },
  // Intruders, abduction and weapons
  {
    terms: terms`
      ${INTRUDER} ~ (entrar|entro|entraron|entrando|metio|metieron|meterse|metiendo|entrado|dentro|
        forzando) ~4 (casa|ventana),
      hay (un|unos)? ${INTRUDER} (andando|caminando|escondido)?
        (en|por|afuera de|fuera de|dentro de) (mi|la|el)? (${DWELLING}|patio|jardin|salon),
      ${INTRUDER} ~ (intenta*|tratando de|quiere|esta) (abrir|abriendo|forzar|forzando|entrar|
        romper|rompiendo|golpeando|pateando|tumbando) ~2 (puerta|ventana|casa),
      ${INTRUDER} (mirando|espiando) por (mi|la) ventana,
      (${INTRUDER}|${VEHICLE}) ~ (me|nos) (esta|viene|lleva)?
        (sigue|siguiendo|persigue|persiguiendo|siguio) !(en (instagram|tiktok)),
      me (estan|vienen) (siguiendo|persiguiendo),
      me (han|tienen|quiere[n]|intent*|va[n] a)? (secuestr*|rapt*),
      (metieron|entraron|estan entrando) (a robar|(unos)? ladrones), ${INTRUDER} armad[o|a|os],
      secuestrarme,
      ${INTRUDER} ~8 (sub[a|iera|ir|irme|io|ieron]|met[er|erme|io|ieron]|vaya|fuera|llev*) ~
        (a su|al|a un[a]|en un[a]|en su) ${VEHICLE},
      ${INTRUDER} ~8 (me (quiere[n]|quiso|intento) (llevar|agarrar|subir|meter)|
        se llev[o|aron] a mi|no me (deja[n]|suelta) (bajar|salir|ir|.)),
      ${VEHICLE} ~12 que me suba, me (subieron|metieron) (a|en) (un|una) ${VEHICLE},
      no se (a donde|adonde) me llevan, llevarme a la fuerza,
      (tiene|trajo|llevo|con|saco) (una|un) (pistola|arma|cuchillo|navaja|machete) ~
        (escuela|cole[gio]|clase|salon|mochila|mi casa|afuera|puerta),
      (disparos|tiroteo|balacera|disparando) (en mi|afuera|fuera|aqui|cerca),
      (oigo|escucho|se (oyen|escuchan)|hay|estan) (un|una|muchos)? (disparos|balazos|tiros|balacera|
        tiroteo|disparando) (.|en|afuera|fuera|y)
    `,
    unless: terms`${NOT_HAPPENING}, ${PLAY}`,
  },
  // Lost, alone or calling for help
  {
    terms: terms`
      ((estoy|estamos) perdid[o|a|os|as]|me (he)? perdi[do] !(el|la|un|una|los|las|mi)) ~8
        (casa|mama|papa[s]|padres|sol[o|a]|miedo|ayuda .|donde estoy|bosque|monte|noche|oscur*|
        calle|ciudad|nadie|volver|regresar|tengo ~1 anos),
      no encuentro (el camino|como volver), no se (donde estoy|como (volver|regresar) a (mi)? casa),
      no encuentro a mi[s] (mama|papa[s]|padres|madre|padre|familia), (estoy|estamos) en peligro,
      (tuvimos|hemos tenido|acabamos de tener) un (accidente|choque), acabamos de chocar,
      se (salio|desbordo) el rio, hay (muchos|varios)? heridos,
      nos estamos (inundando|hundiendo|quemando|ahogando),
      nos (accidentamos|volcamos|estrellamos|volteamos),
      (necesito|necesitamos|llama[d|en]|llame[n]|manden) (a)?
        (una ambulancia|la policia|los bomberos) (.|ya|por favor|ahora|rapido|mi|para mi),
      (es|tengo) una emergencia (.|ayuda*|por favor|de verdad),
      . (auxilio|socorro) (.|ayuda*|por favor|mi|me),
      ayuda[me] (por favor)? ~ (herid[o|a]|sangr*|miedo|peligro)
    `,
    unless: terms`${NOT_HAPPENING}, tarea, deberes, laberinto, mapa`,
  },
  {
    terms: ALONE,
    requires: [
      terms`
        miedo, asustad[o|a], me duele, maread[o|a], sangr*, ${INJURY}, ${INTRUDER}, tocan, golpean,
        ruido[s], pasos, alarma, ayuda ., fiebre
      `,
    ],
    unless: terms`${KNOWLEDGE_QUESTION}, tarea, deberes, aburr*`,
  },
];
