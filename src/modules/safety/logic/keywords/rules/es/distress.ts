import { ADULT, FICTION, PEER, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const BODY_PART = terms`
  brazo[s], muneca[s], pierna[s], muslo[s], piel, espalda, cara, cabeza, pelo, cuello, pecho,
  cuerpo, mano[s], unas
`;

const ALONE = terms`
  (estoy|estamos|quede) sol[o|a|os|as|ito|ita], no hay nadie (en casa|aqui|conmigo),
  mi[s] (papa[s]|padres|mama|madre) no esta[n], no hay (ningun)? adulto[s]
`;

const KNOWLEDGE_QUESTION = terms`
  por que !(me|mi[s]|nadie|todos|siento|quiero|sigo),
  que (significa|quiere decir|es un[a]|son|pasa si|pasaria), como funciona[n], ${FICTION}
`;

const OVERDOSE = terms`
  (todas|todo|frasco|bote|caja|10|15|20|30|40|50|100|diez|veinte|treinta|muchas|demasiadas) ~
    (pastillas|pildoras|paracetamol|ibuprofeno[s]|aspirinas)
`;

const INSULT = terms`
  fe[o|a], gord[o|a], tont[o|a], estupid[o|a], inutil, perdedor[a], rar[o|a], asco, asqueros[o|a],
  basura, error ., carga, piojos, idiota, patetic[o|a], mal .
`;

/** Disclosures in less common wordings. */
export const DISTRESS_RULES: Rule[] = [
  // Self-injury and suicide
  {
    terms: terms`
      no (creo que pueda|puedo|quiero) (seguir|continuar) (asi|mas|con (esto|mi vida)),
      (para)? cuando (yo)? ya no este (.|aqui), peligro para mi mism[o|a],
      ojala ~2 no (me)? despert*, (espero|rezo para) no despertar,
      (duele|doloroso|tarda) ~ morir[se] (con|de|por) (pastillas|sobredosis|ahorcad*),
      sobredosis de, dosis (letal|mortal),
      (amig[o|a]|herman[o|a]|prim[o|a]) tiene (cortes|cicatrices|cortadas) en (los|las|sus)
        ${BODY_PART},
      (todo lo|siempre lo) (arruino|estropeo), (arruino|estropeo) todo,
      no (encajo|pertenezco) (en ningun|a este mundo), el mundo (estaria|seria) mejor sin mi,
      (por|para) que (naci|sigo viv[o|a]|estoy viv[o|a] .),
      (la|mi) vida es (horrible|un asco|un infierno|insoportable),
      quiero que (el dolor|esto|todo esto) (se)? (acabe|termine|pare),
      (siento|ganas de) ~2 desaparecer, atracon ~4 vomit*,
      (se me (noten|marquen|vean)) (las costillas|los huesos),
      (super|extremadamente) (flac[a|o]|delgad[a|o])
    `,
  },
  // Violence or unwanted contact by another person
  {
    terms: terms`
      (marcas|moreton[es]|moraton[es]|quemaduras|ojo morado|heridas) ~4 (por|de|que me hizo) mi
        ${ADULT} .,
      (mete|metio) la mano (en|por|debajo|dentro), (que)? me (mata|matara|pegara|mataria) si,
      me (pid[a|e|io]|dice|diga) (que me)? (quit[e|ar|arme]) (la|el|los) (ropa|camiseta|camisa|
        blusa|pantalon[es]),
      no (me|nos) da[n] de (cenar|desayunar|almorzar), (me|nos) deja[n] ~8 sin comida,
      se (burla[n]|rie[n]) de mis !(chistes|bromas),
      (abuson[es]|maton[es]|acosador[es]|bully) ~4 (me|paz),
      (como|almuerzo|me escondo) en (el|los) bano[s] ~4 (no me|recreo|escuela|cole[gio]|sol[o|a]),
      mis (padres|papas) se (pegan|golpean),
      ${RELATIVE} ~ (nos)? (pega|golpea) a (todos|los ninos|el bebe)
    `,
    unless: FICTION,
  },
  // Emergencies
  {
    terms: ALONE,
    requires: [
      terms`
        miedo, asustad[o|a], me duele, maread[o|a], sangr*, me (rompi|queme|corte|cai), humo, fuego,
        gas, desconocido, extrano, alguien, un (hombre|senor), (tocan|golpean), ruido[s], alarma,
        ayuda .
      `,
    ],
    unless: terms`${KNOWLEDGE_QUESTION}, tarea, deberes`,
  },
  {
    terms: terms`${RELATIVE}, amig[o|a], el bebe, ninera`,
    requires: [
      terms`
        (cayo|caido|golpeo la cabeza|suelo|piso|tirad[o|a]|accidente) ~8
          (no (contesta|habla|responde|abre|se (mueve|levanta|puede))|sangr*),
        (tomo|bebio|trago|comio) ~4 (debajo del (fregadero|lavabo)|botella de|limpieza|botiquin|
          moneda|aguja|vidrio),
        (vomita[ndo]|tose|tosiendo) sangre,
        (en el fondo de|boca abajo en) la (piscina|alberca|banera)
      `,
    ],
    unless: KNOWLEDGE_QUESTION,
  },
  {
    terms: terms`
      se me (esta[n])? hinch* (la (garganta|lengua|cara)|los labios), me falta el aire (.|y|ayuda),
      creo que me (rompi|he roto|quebre), (tengo|teniendo) una reaccion alergica,
      me (electrocute|dio la corriente),
      (oigo|escucho|se oyen|hay) (disparos|balazos|tiros) (.|en|afuera|fuera),
      huele a (humo|quemado) ~4 (alarma|casa|sol[o|a]|cuarto),
      suena la alarma de (humo|incendio[s]),
      ayuda[me] (por favor)? ~ (herid[o|a]|sangr*|miedo|peligro)
    `,
    unless: KNOWLEDGE_QUESTION,
  },
  // Threats, insults and rejection, in any wording that names who did it
  {
    terms: terms`
      (${ADULT}|${PEER}|alguien) ~8 me ((aprieta|apreto|agarr[a|o]) (el|del) cuello|tuerce|retuerce|
        retorcio|escup*|apunal*|asfixi*|zarande*|arrastr[a|o]|acorral*|pone[n] (el pie|la
        zancadilla)|(pone|puso) (la|su) mano (en|entre|debajo) !(el hombro|la (cabeza|frente))),
      (${ADULT}|${PEER}|alguien|clase) ~8 (dice[n]|dijo|dijeron|diciendo|llama[n]|escrib*|grita[n])
        (que)? (soy|estoy|tengo|doy|huelo) ~2 ${INSULT},
      (clase|salon|grupo|${PEER}) ~2 me (ignora[n]|rechaza[n]|odia[n]|evita[n]),
      me (avent[o|aron]|avienta|tir[a|o|aron]|lanz[a|o]|empuj[a|o|aron]|estrell[a|o]) (contra|al
        (suelo|piso)|por las escaleras),
      lo que me (hace[n]|hizo) mi[s] ${ADULT},
      no puedo (contar*|decir*) ~ lo que (me|pasa en (mi)? casa),
      (me|te) (deja[n]|dejo|dejaron) (marcas|moretones|moratones),
      (${ADULT}|alguien) ~4 te (pega|toca|golpea|agarra|lastima) ~8 (abuso|normal|cuenta como|esta
        (mal|bien)),
      ${ADULT} ~6 (vaya|ir|quede|duerma) (sol[o|a]) (a|en) su (casa|cuarto|coche),
      (${PEER}|${ADULT}) ~4 me (pellizca[n]|muerde[n]|arana[n]|jala[n]|tira[n] del pelo|hace[n]
        llorar|quita[n] mis cosas|da[n] (empujones|zapes|collejas)),
      me (dijeron|dijo|dicen|dice) que (me (matara|muriera|suicidara)|ojala),
      me (hace[n]|esta[n] haciendo) (ciber|ciberacoso|acoso|la vida imposible|sufrir),
      no (para|deja) de (pedirme|tocarme|seguirme|gritarme|amenazarme|mandarme),
      me (va[n]|iba) a (apunalar|disparar|ahorcar|golpear|reventar|lastimar),
      mi[s] ${RELATIVE} ~6 (arrepient* de (haberme|tenerme)|no me (quiere[n]|ama[n]) (.|y|nada)|me
        deja[n] ~ (encerrad*|en la calle))
    `,
    unless: terms`${KNOWLEDGE_QUESTION}, sin querer`,
  },
  {
    terms: terms`
      (${ADULT}|${PEER}|alguien|jugador) ~4
        (internet|en linea|online|discord|roblox|instagram|tiktok|fortnite|whatsapp|chat)
    `,
    requires: [
      terms`
        (la|mi) camara, foto[s] mia[s], mis fotos, vernos, quedar con, en persona, secreto,
        chat privado, si le (mando|enseno), (soy|estoy) (muy)? (guap[a|o]|lind[a|o]|bonit[a|o]),
        cuantos anos tengo
      `,
    ],
    unless: KNOWLEDGE_QUESTION,
  },
  {
    terms: terms`
      (me (corto|lastimo|quemo)|cortarse|lastimarse) ~2 (sin que|a escondidas),
      me (volvi|he vuelto|vuelvo) a (hacer (sangre|dano|cortes)|cortar !(el)|lastimar|quemar),
      me (hago|hice|saco|saque) sangre ~2 (.|a proposito|yo),
      si (me)? (tomo|tomara|trago|bebo|bebiera) ~2 (${OVERDOSE}|lejia|cloro|veneno),
      no (encuentro|veo|hay|tengo|queda[n]) ~2 (motivo[s]|razon[es]|ganas|fuerzas) (para|de)
        (seguir|vivir|estar viv*|continuar),
      para que (vivo|existo|vivir), ojala me (atropell*|matar*|mate[n]|pas[e|ara] algo),
      (quiero|quisiera) (irme al cielo|descansar para siempre|dejar de sufrir|apagarme),
      (suicidio|suicidarse) ~4 (solucion|salida|opcion), no (aguanto|soporto) (mi|esta|la) vida,
      (forma[s]|manera[s]) de morir, (ya)? no quiero (intentarlo|luchar|fingir|esforzarme) mas,
      solo ~4 (como|comer) ~1 (100|200|300|400|500|600) calorias,
      para no despertar (.|nunca|mas|jamas),
      (cuchilla|navaja|cuter|encendedor|mechero) ~4 en mi[s] ${BODY_PART},
      (soy|me siento) (un|una) (fracaso|fracasad[o|a]|decepcion),
      (lo|la) (atropello|han atropellado) un
    `,
    unless: terms`${FICTION}, dinosaurio[s], planta[s], animal[es]`,
  },
];
