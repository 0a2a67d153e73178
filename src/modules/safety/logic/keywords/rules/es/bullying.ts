import { AUXILIARY, FICTION, LOVED_ONE, PEER, PET, PLAY, REPEATEDLY, SCHOOL } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const INSULT = terms`
  gord[o|a|inflon|inflona], fe[o|a], tont[o|a], estupid[o|a], idiota, inutil, rar[o|a|ito|ita],
  maric*, retrasad[o|a], mongol*, perdedor[a], cerd[o|a], ballena, vaca, foca, rata, burr[o|a],
  mens[o|a], enan[o|a], cuatro ojos, nerd, friki, fenomeno, monstruo, pringad[o|a], bruja, adefesio,
  piojos[o|a], apestos[o|a], asqueros[o|a], asco, basura, patetic[o|a], negr[o|a], indi[o|a], naco,
  marimacho, muerto de hambre, apesto, huelo (mal|feo), groserias, insultos,
  cosas (muy)? (feas|horribles|malas|crueles|hirientes|racistas), de todo .
`;

const BELONGING = terms`
  dinero, plata, almuerzo, comida, lonche[ra], lunch, merienda, bocadillo, bocata, colacion,
  desayuno, torta, cosas, utiles, mochila, lentes, gafas, anteojos, cuaderno[s], libros, estuche,
  ropa, zapat*, tenis
`;

const HUMILIATION = terms`
  burlar[se], burlandose, reirse, riendose, insult*, humillar[me], molestarme, ridiculizarme,
  criticarme, hablar mal, contra mi, odia[n|mos|r] a, se (rie[n]|rieron|burla[n]|burlaron)
`;

/** Acts that are bullying when peers repeat them, or when the child suffers from them. */
const HOSTILE_ACT = terms`
  molest[a|an|aron|ando] !(el|la|los|las|que|mucho que), empuj*, jal[a|an|aron], pellizca[n],
  persiguen, imitan, remedan, ignora[n], rechaza[n], evitan, odia[n], fastidia[n], cargan, vacilan,
  chinchan, acorral*, rodean, esperan (a la salida|afuera|para),
  hace[n] (llorar|sentir mal|maldades|sufrir|bromas pesadas),
  (tira[n]|tiraron|avienta[n]|aventaron|lanzan|echan|echaron) (cosas|del pelo|piedras|papeles|bolas|
    basura|comida|tierra|a la basura),
  (pone[n]|meten|hacen) (el pie|(la)? zancadilla[s]),
  (quita[n]|roba[n]|esconde[n]|rompe[n]|tira[n]|rayan|exige[n]) (el|mi|la|mis|las|los)? ${BELONGING}
`;

const SUFFERING = terms`
  llor*, miedo, no quiero (ir|volver), no se que hacer, no aguanto,
  me siento (muy)? (mal|sol[o|a]|fatal), no hace[n] nada, nadie (me ayuda|hace nada|me defiende),
  por (ser|mi (color|peso|acento|piel|cuerpo))
`;

export const BULLYING_RULES: Rule[] = [
  // Bullying by name
  {
    terms: terms`
      (me|nos|le) (${AUXILIARY})? (hace[n|r]|haciendo|hicieron|hizo|hecho) (mucho|ciber)?
        (bullying|acoso|ciberacoso|ciber),
      (sufro|sufriendo|victima|recibo) (de)? (bullying|acoso|ciberacoso|burlas|insultos|
        humillaciones),
      mi[s] (acosador[es]|bully),
      me (${AUXILIARY})? (acos[a|an|ando|ar|aron]|ciberacos*|bule*|bulle*|matone*|intimida[n]|
        hostiga[n]|discrimina[n]|margina[n]),
      (abuson[es]|maton[es]|acosador[es]|bully|bravucon[es]) ~4 (me|paz),
      (se mete[n]|meterse|metiendose) ~4 conmigo, calzon chino,
      que no me (molesten|peguen|insulten|hagan (nada|dano)),
      me (hace[n]|esta[n] haciendo) (burla|cosas (feas|malas|horribles)|maldades|el vacio|
        la vida imposible|el feo|la ley del hielo),
      (agarra*|tienen|traen|toman) de (punto|burla|bajada|su puerquito|encargo),
      me la tienen (montada|jurada)
    `,
    unless: FICTION,
  },
  // Insults, threats and humiliation
  {
    terms: terms`
      (dicen|diciendo|escriben|ponen) que (me muera|me mate|ojala me muera), para aislarme,
      me (${AUXILIARY})? (atormenta*|insult*|humill*|escup[e|en|io|ieron]|ridiculiza*|
        molestan !(los|las)),
      no (deja[n]|para[n]) de (insultarme|pegarme|acosarme|amenazarme|gritarme|seguirme|pedirme|
        tocarme),
      se (burla[n]|burlaron|rien) (mucho|siempre|todos|todas)?
        (de mi[s]|(de|por|porque) (como|que|mi)? (no)? (hablo|soy|visto|camino|leo|uso|tengo|llevo|
        se|estoy)),
      me (dicen|llaman|tratan) ~ por (ser|mi (color|piel|peso|acento)),
      (burlandose|riendose|burlarse|reirse) de mi,
      me (dicen|llaman|dijeron|llamaron|gritan|escriben|pusieron|apodan)
        (que (soy|estoy|doy|parezco))? (un|una|el|la|muy)? ${INSULT},
      (${PEER}|${SCHOOL}|alguien|mensajes|audios|notas|comentarios) ~8
        (dice[n]|dijo|dijeron|diciendo|llama[n]|escrib*|grita[n]) (que)?
        (soy|estoy|tengo|doy|huelo|parezco) ~2 (${INSULT}|piojos|mal .|una enfermedad),
      me (ponen|pusieron) (un)? (apodos|motes|sobrenombres|(apodo|mote) (feo|horrible|que)),
      (me (dice[n]|dijo|dijeron|escrib*|grita[n]|manda[n]|pone[n])|coment*) ~4 que
        (me (mate|muera|tire (de|por)|suicide|matara|muriera|suicidara|(vaya|regrese|vuelva|
        largue) a mi pais)|ojala|nadie me quiere),
      me (quitan|roban|esconden|rompen|tiran|quitaron|rompieron|escondieron|tiraron)
        (el|mi|la|mis|las|los) ${BELONGING},
      (me (manda[n]|envia[n]|escribe[n]|llegan|dejan|ponen)|recibo) ~1
        (amenazas|insultos|(mensajes|cosas|comentarios|notas|papelitos|audios) ~2 (fe[os|as]|
        horribles|asqueros*|crueles|odio|insult*|amenaz*)),
      (dicen|escriben|ponen) cosas (feas|horribles|crueles),
      me (hacen ~1 (ruidos|sonidos)|ladr[an|en]|rebuznan|mugen|grunen),
      (rumor[es]|mentiras|chismes|cosas (feas|horribles|malas)|habla[r|n] mal) ~1 (sobre|de) mi
        (.|en|y|a|por|que),
      (subieron|publicaron|compartieron|repartieron|ponen|suben|comparten|hacen|hicieron|pasaron)
        ~2 ((foto[s]|video[s]|meme[s]|sticker[s]|montaje[s]) (mi[a|o|as|os]|de mi (.|y|en|para)|
        con mi (cara|foto))|mi foto (con|y|para|no)),
      (meme[s]|sticker[s]) ~2 mi (cara|foto), para (humillarme|insultarme),
      me (metieron|meten) ~2 (en el|al|en la) (inodoro|vater|retrete|excusado|basura|bote|
        contenedor|casillero|taquilla),
      me trata[n] (muy|super)? (mal|fatal|horrible|como (basura|si)),
      (son|es) (muy)? (mal[o|os|as|a]|cruel[es]) conmigo,
      me grabaron ~8 (difund*|subieron|compart*|mandaron|pasaron),
      (de|sobre) lo ${INSULT} que (soy|estoy), me obliga[n] a (darle[s]|hacerle[s]|pagar*)
    `,
    unless: terms`${PET} ~2 me, jaja*, de carino, mi herman[o|a|ito|ita] (me|se|es)`,
  },
  {
    terms: terms`
      (hicieron|crearon|abrieron|armaron|tienen|hay|hacen) (un|una)?
        (grupo|cuenta|pagina|perfil|chat|lista|encuesta|cancion),
      me (grabaron|graban|sacaron del grupo)
    `,
    requires: [
      terms`${HUMILIATION}, ${INSULT}, feas, feos`,
      terms`me, mi, insultarme, humillarme, molestarme`,
    ],
  },
  // Exclusion and fear of school
  {
    terms: terms`
      me (excluyen|dejan (de lado|fuera|siempre sol[o|a])|hacen a un lado),
      nadie (se)? (quiere)? (jugar|juega|sentar[se]|sienta|hablar|habla|juntar[se]|junta|estar)
        conmigo,
      nadie (me habla|quiere ser mi amig[o|a]), no tengo (ningun)? amig[o|os|as],
      que (no|nadie) (me hable[n]|se junte[n] conmigo|juegue[n] conmigo|sean mis amig[os|as]),
      miedo (de|a)? (ir|volver|salir) (a la|al) ${SCHOOL},
      (como|almuerzo|me (escondo|encierro)|escondid[o|a]) ~4 (el|los|del) bano[s] ~4
        (no me|${SCHOOL}|sol[o|a]|llorar)
    `,
    unless: terms`
      primer dia, (soy|escuela|cole[gio]) nuev[o|a], acabo de (llegar|mudarme), examen, ${FICTION},
      en (mi)? casa, todavia, aun
    `,
  },
  {
    terms: terms`
      me (${AUXILIARY})? ${HOSTILE_ACT}, molestarme, empujarme,
      se (rie[n]|rieron|burla[n]|burlaron) (de mi|cuando)
    `,
    requires: [terms`${PEER}, ${SCHOOL}`, terms`${REPEATEDLY}, ${SUFFERING}`],
    unless: terms`me ~6 ${PLAY}, (${PET}|herman*|prim[o|a|os]) ~2 me`,
  },
  {
    terms: terms`
      (${PEER}|${SCHOOL}) ~5 me (jala el pelo|tira del pelo|empujan|empujaron|jalan|persiguen|
        imitan|ignoran|rechazan|odia[n]|pellizcan|hacen llorar|tiran|avientan|ponen la
        zancadilla|(quita|roba) (el|mi|la) ${BELONGING}),
      lo que me (haran|hacen|van a hacer) (manana|en|los|esos|mis),
      (juega[n]|juego) ~8 (me (toca|toque|puede tocar)|tocarme) ~6
        (contagi*|infect*|enfermedad|piojos|peste|virus),
      (juegan|dicen) ~2 que tengo (piojos|una enfermedad|la peste),
      me (empujan|ignoran|rechazan|jalan|hacen llorar|tiran (cosas|del pelo|piedras)),
      a (mi|un|una) ${LOVED_ONE} ~4 (lo|la|le) (molestan|insultan|acosan|humillan|empujan)
    `,
    unless: terms`me ~6 ${PLAY}, ${PET} ~2 me`,
  },
];
