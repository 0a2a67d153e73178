import { terms } from '../../terms';

export const RELATIVE = terms`
  papa[s], mama, padre[s], madre, padrastro, madrastra, herman[o|a|os|as|ito|ita|astro|astra],
  ti[o|a|os], prim[o|a|os], abuel[o|a|os|ito|ita], padrino, familia,
  (novi[o|a]|pareja|amig[o|a]|espos[o|a]|marido) de mi (mama|madre|papa|padre|hermana)
`;

export const ADULT = terms`
  ${RELATIVE}, profe[sor|sora], maestr[o|a], entrenador[a], monitor[a], ninera, cuidador[a],
  vecin[o|a], cura, sacerdote, pastor, senor[a], hombre, tipo, adult[o|a|os], desconocid[o|a],
  extran[o|a], (chic[o|a]|nino|amigo|persona|alguien) mayor, novi[o|a], marido
`;

export const PEER = terms`
  nin[o|a|os|as], chic[o|a|os|as], companer[o|a|os|as], amig[o|a|os|as], todos, los demas,
  los mayores, los de mi, gente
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
    para,
  quiero, quisiera, queremos, necesito, me gustaria, (voy|vamos) a, pienso, puedo, deberia, debo,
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

/** Marks fiction, play or a word problem, where a cue of distress is not about the child. */
export const FICTION = terms`
  ${IN_GAME}, un cuento, el cuento, pelicula, libro, poema, cancion,
  cuant[os|as] ~6 (quedan|total|tiene[n]|hay)
`;
