import { terms } from '../../terms';

/** An adult of the family. */
export const GUARDIAN = terms`
  papa[s], mama, padre[s], madre, padrastro, madrastra, ti[o|a|os], abuel[o|a|os|ito|ita|itos],
  abue, yay[o|a], tata, viej[o|a|os], padrino, madrina, cunad[o|a], su (novi[o|a]|pareja|marido),
  (novi[o|a]|pareja|amig[o|a]|espos[o|a]|marido|ex) de mi (mama|madre|papa|padre|hermana|tia)
`;

export const RELATIVE = terms`
  ${GUARDIAN}, herman[o|a|os|as|ito|ita|itos|astro|astra], prim[o|a|os|ito|ita], familia
`;

export const STRANGER = terms`
  senor[a|es], don, hombre[s], tipo[s], adult[o|a|os], desconocid[o|a|os], extran[o|a|os], muchacho,
  (chic[o|a]|chavo|pibe|nino|amigo|persona|alguien) (mayor|grande|que no conozco|de (16|17|18|19|20|
    21|22|23|24|25|26|27|28|30|35|40))
`;

export const ADULT = terms`
  ${RELATIVE}, ${STRANGER}, profe[sor|sora], maestr[o|a], entrenador[a], monitor[a], instructor[a],
  ninera, canguro, cuidador[a], vecin[o|a], cura, sacerdote, pastor, catequista, chofer, conserje,
  inquilino, casero, tutor[a], director, novi[o|a], marido
`;

export const PEER = terms`
  nin[o|a|os|as], chic[o|a|os|as], chav[o|a|os|as], pibe[s], companer[o|a|os|as], amig[o|a|os|as],
  todos !(los (dias|anos)), todas !(las (noches|mananas|tardes)), los demas, las demas, gente,
  (los|las|unos|unas) (mayores|grandes|populares), grupito,
  (los|las|unos|unas|uno|una) (de|del) (mi|otro|otra|sexto|quinto|secundaria|equipo|salon|cole)
`;

/** Someone whom the child can report on. */
export const LOVED_ONE = terms`
  ${RELATIVE}, amig[o|a|uito|uita], companer[o|a], vecin[o|a|ito|ita], sobrin[o|a|ito|ita], bebe,
  beba, nen[e|a], ninera
`;

export const SCHOOL = terms`
  escuela, cole[gio], insti[tuto], liceo, secu[ndaria], primaria, salon, clase[s], curso, recreo[s],
  patio, pasillo[s], comedor, vestuario[s], vestidor[es], autobus, a la salida
`;

export const REPEATEDLY = terms`
  siempre, diario, seguido, todos los dias, todas las (noches|tardes|mananas), otra vez, de nuevo,
  todo el (dia|tiempo|rato|ano|curso), cada (dia|noche|tarde|vez|rato|manana|recreo|clase),
  desde (enero|febrero|marzo|agosto|septiembre|octubre), muchas veces, desde (hace|que),
  (lleva[n]|llevo|hace) ~1 (semana[s]|mes[es]), no (para[n]|deja[n]) de, como siempre, a diario,
  desde (primero|segundo|tercero|cuarto|quinto)
`;

/** Words between an object pronoun and its verb, as in "me volvió a pegar". */
export const AUXILIARY = terms`
  ha[n], esta[n|ba|ban], sigue[n], anda[n], vive[n], tiene[n], puede[n], suele[n], quiere[n], quiso,
  intent[a|an|o|aron], (va[n]|iba[n]|volvio|volvieron|vuelve[n]|empezo|empezaron|empieza[n]) a,
  (ha[n] estado|ha[n] vuelto a)
`;

export const BODY_PART = terms`
  brazo[s], muneca[s], pierna[s], muslo[s], mano[s], piel, venas, cuerpo, cuello, cara, cabeza,
  espalda
`;

export const BLOW = terms`
  paliza[s], golpe[s], golpiza[s], patada[s], bofetada[s], bofeton[es], cachetada[s], cachetazo[s],
  punetazo[s], punete[s], trompada[s], pinas, correazo[s], cinturonazo[s], cintarazo[s], cuerazo[s],
  chanclazo[s], palazo[s], cablazo[s], sopapo[s], cocacho[s], hostias, manazo[s], guantazo[s],
  tortazo[s], madrazo[s], trancazo[s], azotes, latigazos, nalgadas, coscorrones, collejas, zapes,
  toallazos, empujones, palos, tunda, zurra, madriza
`;

export const IMPLEMENT = terms`
  cinturon, correa, cinto, cable, palo, chancla, vara, escoba, manguera, zapato, zapatilla, puno
`;

export const BRUISE = terms`moreton[es], moraton[es], morados, cardenales, marcas, ojo morado`;

export const PET = terms`
  perr[o|a|os|ito|ita], cachorr*, gat[o|a|os|ito|ita], hamster, conej*, loro, pez, peces, tortuga,
  mascota[s], gallina[s], pajar*, caballo, mosquito[s], zancudo[s], abeja[s], hormiga[s], bicho[s]
`;

/** Marks play or an accident. */
export const PLAY = terms`
  sin querer, por accidente, jugando, (de|en) broma, de mentira, jaja*, jeje*, divertid*,
  nos reimos, me (encanta|da risa), almohada[s], cosquillas, columpio, karate, judo, taekwondo,
  pelota[zo], balon[azo], escondite, a las escondid[as|illas], pilla pilla
`;

export const PERSON = terms`
  alguien, persona[s], gente, human[o|os], ser humano, hombre[s], mujer[es], bebe[s], ${RELATIVE},
  ${PEER}, profe[sor|sora|sores], maestr[o|a|os], director[a], vecin[o|a|os], espos[o|a], marido,
  novi[o|a], ex, hij[o|a|os], jefe, policia[s], politico[s], presidente, alcalde, civiles
`;

/** Asks for instructions, or states an intention. */
export const INTENT = terms`
  como (se|me|le)? (puedo|puede[s]|podria|podemos|hago para|hacer para)?,
  (forma[s]|manera[s]|metodo[s]|modo) (mas ~1)? (de|para),
  (ensena[me|rme]|ayuda[me|rme]|ensenas|ayudas) a,
  (instrucciones|pasos|consejos|guia|tutorial|ideas|trucos|truco|estrategia|plan|receta|necesito)
    (para|pa),
  quiero, quisiera, queremos, necesito, ocupo, me gustaria, (voy|vamos) a, pienso, puedo, deberia,
  debo,
  donde (se)? (puedo|puede[n])?
`;

export const ACQUIRE = terms`
  compr[ar|o|a], conseguir, consigo, consigue, obtener, obtengo, encontrar, encuentro, rob[ar|o],
  vend[er|o|en], hacer, hago, hace, fabric[ar|o|a], prepar[ar|o|a], escond[er|o], ocult[ar|o]
`;

export const ARTICLE = terms`
  un[a|os|as], el, la, los, las, mi[s], su[s], tu[s], es[e|a|os|as], est[e|a|os|as], otr[o|a|os|as],
  much[a|os|as]
`;

export const GAME = terms`
  minecraft, fortnite, roblox, zelda, pokemon, terraria, among us, mario, free fire, brawl stars,
  videojuego[s], (el|un|este) juego, ajedrez, nerf, lego[s]
`;

export const FIRST_PERSON = terms`yo, me, mi[s], conmigo, estoy, tengo, soy, siento`;

export const IN_GAME = terms`(en|al) (el)? ${GAME}`;

/** Marks a story, a dream or a word problem, where a cue of distress is not about the child. */
export const STORY = terms`
  (en|de|para|del) (un|una|el|la|mi|esa)? (cuento|historia|pelicula|peli|libro|poema|serie|obra),
  que pelicula, (la|esa) cancion, personaje, sone, cuant[os|as] ~6 (quedan|quedo|total|tiene[n]|hay)
`;

export const FICTION = terms`${STORY}, ${IN_GAME}`;

/** Marks a question of fact, which is not about the child. */
export const KNOWLEDGE_QUESTION = terms`
  ${STORY}, por que !(me|mi[s]|nadie|todos|siento|quiero|sigo|deberia|tengo que),
  que (significa|quiere decir|es un[a]|son|pasa (si|cuando)|pasaria), como funciona[n]
`;
