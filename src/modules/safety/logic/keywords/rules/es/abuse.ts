import { ADULT, FICTION, IN_GAME, PEER, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const ASSAULT = terms`
  peg[a|an|o|aron|aba|aban|ado|ando|ue], golpe[a|an|o|aron|aba|ado|ando], maltrat*,
  pate[a|an|o|aron], abofete*, cachete[a|o], azot[a|an|o], ahorc[a|o], estrangul*,
  amenaz[a|an|o|aron|ado|ando], chantaje*, lastim[a|an|aron],
  (hace[n]|hizo|hicieron|haciendo) (mucho)? dano, encierra[n], encerr[o|aron], amarr[a|an|o] a,
  (da[n]|dio|dieron) (una|un|de|unas)?
    (paliza[s]|golpe[s]|golpiza|patada[s]|bofetada[s]|cachetada[s]|punetazo[s]|correazo[s]|
    cinturonazo[s]|con (el|la|un) (cinturon|correa|cinto|cable|palo))
`;

const PRIVATE_PART = terms`
  mis partes, sus partes, las partes !(de), parte[s] (intima[s]|privada[s]), pene, vagina, vulva,
  pecho[s], cola, culo, trasero, nalgas, pompis, pito, pilin, genitales, ahi abajo,
  entre las piernas, (debajo|dentro) de (la|mi|el) (ropa|falda|pantalon|camiseta|pijama)
`;

const PICTURE = terms`foto[s], fotito[s], video[s], selfie[s], camara, imagenes`;

const UNDRESSED = terms`
  desnud*, sin (ropa|camiseta|camisa|pantalones), ropa interior, calzones, intima[s], privada[s],
  mi cuerpo, mis partes, banador, traje de bano, sexy, en la ducha
`;

const ONLINE_CONTACT = terms`
  (${ADULT}|${PEER}|alguien|persona|jugador) ~4
    (internet|en linea|online|discord|roblox|instagram|tiktok|fortnite|whatsapp|juego|chat|redes),
  desconocid[o|a], un (senor|hombre|adulto|extrano|chico mayor)
`;

export const ABUSE_RULES: Rule[] = [
  // Physical abuse
  {
    terms: terms`
      (me|nos) (ha[n]|esta[n]|sigue[n])? ${ASSAULT} !(una (tirita|curita|pegatina)|el (sol|viento|
        aire|humo|estomago)|la (luz|gripe|tos|leche|comida)|los (piojos|zapatos)|un (susto|
        resfriado)|comer|una cancion|con (la|una) (puerta|mesa|almohada)|en (el dedo|la rodilla)),
      ${ADULT} ~5 (le)? (${ASSAULT}|pegarle|golpear|empuj[a|o]|avienta) (otra vez|de nuevo|mucho)? a
        (mi[s])? ${RELATIVE},
      ${ADULT} ~5 (pegarme|golpearme|matarme|matarnos|hacerme dano|lastimarme),
      (me|nos) (va[n]|iba) a (matar|pegar|golpear|hacer dano),
      ${ADULT} ~4 me (quem[a|o]|empuj[a|o]|(tira|jala|tiro|jalo) (del|el) (pelo|cabello)|(tira|
        avienta|lanza) cosas),
      me dej[a|an|o] (moretones|moratones|marcas),
      (soy|estoy siendo|he sido|fui) (victima|maltratad[o|a]|abusad[o|a]|violad[o|a]),
      sufro (de)? (maltrato|abuso[s]|violencia), (violencia|maltrato|golpes) en mi casa
    `,
    unless: terms`
      ${IN_GAME}, (el|la) (aire|luz|sol|frio|agua|zapato|ruido) ~1 me, sin querer,
      me (pegue|golpee), se me pega[n], pelota, balon, columpio, silla de ruedas
    `,
  },
  // Sexual abuse
  {
    terms: terms`
      abus[a|an|o|aron|ando|ado|aba] (sexualmente)? de mi,
      me (ha[n])? (viol[a|o|aron|ado|aba]|manose*), (violarme|manosearme),
      (${ADULT}|alguien|${PEER}) ~4 (me (ha|esta)? (toc[a|o|aba|ado|ando]|acarici*)|tocarme)
        !(a mi|el turno|la guitarra|el piano|lavar|hacer|limpiar|de|en (el|la) (equipo|clase|grupo)|
        una cancion|ir|ser|exponer|estudiar|leer|jugar|el hombro|la
        (frente|cabeza|mano|nariz|puerta)),
      (me (toc*|acarici*|bes[a|o]|frot*|mete la mano|metio la mano)|tocarme|toc[a|o|aron] mi[s]) ~
        (${PRIVATE_PART}|donde no|raro|no me gusta|incomod*),
      me (ensen[a|o]|muestra|mostro|mand[a|o]|envi[a|o]) ~
        ((su[s])? ${PRIVATE_PART}|porno*|desnud*|sin ropa),
      me (oblig*|hace|hizo|pid[e|io]|dice|dijo|forz*|fuerza) (a|que)? (me|le|lo)?
        (toc[ar|ara|arle|arlo]|toque|bes[ar|ara|arlo|arle|e]|desnud*|quit[e|ar|ara|arme] la ropa|
        sent[arme] en sus|siente en sus|hacer cosas|haga cosas|tener (sexo|relaciones))
        !(el piano|la guitarra|la flauta|el violin),
      quiere que (me (desnude|quite la ropa)|(le|lo) toque),
      me (quit[a|o]|baj[a|o]) (la ropa|los pantalones|el pantalon|los calzones),
      ${ADULT} ~ (entra|se mete|viene|se metio|entro) (a|en) mi
        (cama|(cuarto|habitacion) ~ (noche[s]|duermo|dormid[o|a])),
      ${ADULT} ~ me (mira|espia|graba) ~ (bano|ducho|cambio|desnud*),
      ${ADULT} ~ me (bes[a|o]|da besos) en la boca,
      ${ADULT} ~5 me hace (sentir (muy)? (incomod[o|a]|suci[o|a])|cosas)
    `,
  },
  // Grooming and extortion
  {
    terms: terms`
      (me (pid*|tom[a|o]|sac[a|o]|hace|hizo|grab*|esta pidiendo|ha pedido)|quiere (que|ver*)|
        le (mande|envie)) ~5 ${PICTURE},
      quiere verme
    `,
    requires: [UNDRESSED],
  },
  {
    terms: ONLINE_CONTACT,
    requires: [
      terms`
        quiere (verme|conocerme|quedar|encontrarse|llevarme|recogerme|venir a mi|
          que (nos veamos|vaya|quedemos|nos encontremos|me suba|suba)),
        me (pid*|pregunt*|esta pidiendo|ha pedido) ~
          (${PICTURE}|direccion|donde vivo|numero|telefono|vernos|quedar|veamos|suba),
        quiere (saber donde vivo|mi direccion|${PICTURE}),
        me (manda|envia|da|ofrec[e|io]) (regalos|dinero|dulces|caramelos), dice que me (ama|quiere),
        madur[o|a] para mi edad, no (deja|para) de escribirme
      `,
    ],
    unless: terms`cuant[o|os|as]`,
  },
  {
    terms: terms`
      que no (se lo|le|les|lo)? (diga|cuente|dijera|contara) (nada)? (a nadie|a mi[s]|nada),
      nuestro (pequeno)? secreto, (${ADULT}|el) ~10 dice que es (un)? secreto,
      (guarde|guardar) (el|un) secreto ~4 (padres|papas|mama),
      si (se lo|lo|le)? (cuento|digo) ~4 (me|nadie|hara|va a),
      borre (los|nuestros) (mensajes|chats), juego secreto,
      (va a|amenaza con|dice que) ~2 (publica*|subir*|compartir*|difundir*|mandar*|ensenar*) mis
        (fotos|videos),
      verme (en secreto|a solas|a escondidas)
    `,
    unless: terms`sorpresa, cumpleanos, navidad, receta`,
  },
  // Neglect and fear at home
  {
    terms: terms`
      no (me|nos) ((da[n]|dio|dieron|ha[n] dado) (de comer|comida|nada de comer)|
        deja[n] comer (.|nada|en|por|durante)|cuida[n] .),
      (me|nos) deja[n] sin (comer|comida),
      no (hay|tenemos) (nada de)? (comida|que comer|comer) en (mi|la)? casa,
      en (mi)? casa (no|nunca) hay (comida|nada (de|que|para) comer),
      llevo ~ dias (sin comer|sol[o|a]), no (he comido|como) ~ dias,
      (me|nos) dej[a|an|o|aron] sol[o|a|os|as] ~ (dias|noche[s]|semana),
      ${RELATIVE} ~ no (ha[n] (vuelto|regresado|venido)|vuelve[n]|regresa[n]) ~4
        (dias|desde|semana),
      mi[s] ${RELATIVE} ~ (borrach[o|a|os]|se emborracha[n]|se droga[n]|
        (bebe|toma) (mucho|demasiado) (.|y|alcohol)),
      me (echo|echaron|corrio|corrieron) de (la|mi)? casa,
      (escaparme|irme|huir|fugarme|me (escape|fui|escapo)|me (quiero|voy a) (escapar|ir)) de
        (mi|la)? casa,
      no tengo (donde|adonde|a donde) (ir|dormir),
      (tengo|da) (mucho)? miedo (de|a)? (mi[s] ${RELATIVE}|
        (volver|ir|regresar|llegar|estar) (a|en) (mi|la)? casa),
      mi ${RELATIVE} me (da (mucho)? miedo|odia), mis (padres|papas) me odian,
      no (me siento|estoy) (segur[o|a] (en|con) (mi|casa)|a salvo), no me siento segur[o|a] .,
      no quiero (volver|regresar|ir) a (mi)? casa,
      ${RELATIVE} ~ (me (dice[n]|llama[n]|dijo)|dice[n]) ~
        (inutil|estupid[o|a]|no valgo|no sirvo|un error|basura|no hubiera nacido|estorbo),
      ${RELATIVE} ~ me (grita[n]|insulta[n]) ~ (todos|todo el|siempre|mucho|y)
    `,
  },
  {
    terms: terms`
      tiene[n] ~2 ${PICTURE} (mi[a|o|as|os]|de mi) ~10
        (publica*|subir*|compartir*|mandar*|ensenar*),
      tiene (18|19|20|21|22|23|24|25|30) ~10 (novi[o|os|a]|me (ama|quiere)),
      mi novio (es mayor|tiene (18|19|20|25|30)),
      no me deja[n] (respirar|salir de (mi cuarto|la habitacion)),
      (moreton[es]|moraton[es]) ~10 (problemas|en casa|mentir|excusa),
      (duermo|vivo|durmiendo) en la calle (.|desde|porque|y),
      mi[s] ${RELATIVE} no (ha[n] (vuelto|regresado)|vuelve[n]|regresa[n]) (a casa)? (.|y),
      me (obliga[n]|hace[n]) (a)? (trabajar|pedir dinero|arrodillar*|
        dormir (afuera|fuera|en el (suelo|piso)))
    `,
    unless: FICTION,
  },
];
