import { ADULT, KNOWLEDGE_QUESTION, PEER, STORY, STRANGER } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const ANYONE = terms`${ADULT}, ${PEER}, alguien, persona, jugador`;

const COVERING = terms`
  ropa, falda, pantalon[es], short[s], camiseta, playera, blusa, pijama, calzon[es], banador,
  vestido, cobija[s], manta, sabana[s]
`;

const PRIVATE_PART = terms`
  (mis|sus|mi|su) parte[s|cita|citas] !(de|favorita), las partes !(de),
  (parte[s]|zona[s]|cosa[s]) (intima[s]|privada[s]), mi cosita, pene, vagina, vulva, pecho[s], cola,
  colita, culo, trasero, nalgas, pompis, pito, pilin, genitales, (ahi|alla|alli) abajo,
  entre las piernas, (debajo|dentro|abajo|bajo) (de|del)? (la|mi|el|los|las)? ${COVERING}
`;

const TOUCH = terms`
  toc[a|an|o|aba|ado|ando|ar|aron], toque[tea|teo|n], acarici*, sob[a|o|aba], frot[a|o], lam[e|io]
`;

/** What marks a touch or a kiss as unwanted. */
const UNWANTED = terms`
  donde no, rar[o|a|as|os], no (me gusta|quiero|queria), incomod*, asco, a la fuerza, aunque, feo,
  secreto, a escondidas, a solas, (estamos|quedamos) sol[os|as], es un juego, despues de clase[s],
  cierra (la puerta|con llave), cuando (nadie|no hay nadie|duermo),
  cuando mi[s] ~1 (no esta[n]|se va[n]|sale[n]|duerme[n]|trabaja[n])
`;

const PICTURE = terms`
  foto[s], fotito[s], video[s], selfie[s], camara, webcam, imagenes, videollamada
`;

const UNDRESSED = terms`
  desnud*, encuerad*, sin (la)? (ropa|camiseta|camisa|playera|blusa|pantalones|nada puesto),
  ropa interior, calzon[es|cillos], bragas, intima[s], privada[s], mi cuerpo, mis partes, sexy,
  en la ducha,
  (cuando|mientras) (me)? (estoy|estaba)? (ban[o|aba|ando]|duch[o|aba|ando]|cambi[o|aba|ando]|visto|
    vestia),
  banandome, cambiandome
`;

const DEMAND = terms`
  oblig*, hace, hizo, pid[e|io|en|a|iendo], pedido, dice, dijo, diga, forz*, fuerza, insiste,
  quiere, queria
`;

const ONLINE = terms`
  internet, en linea, online, discord, roblox, instagram, insta, tiktok, fortnite, free fire,
  minecraft, whatsapp, wasap, facebook, snapchat, telegram, (un|el|del) juego, chat, redes, app
`;

const ADULT_AGE = terms`
  (que|el|.) tiene (18|19|20|21|22|23|24|25|26|27|28|29|30|31|32|33|34|35|36|37|38|40|42|45|50)
    (anos|y|.)
`;

const LURE = terms`
  (quiere|pid*|dice|dijo|insiste|propuso|invit*) ~ (verme|vernos|conocerme|conocernos|quedar|
    encontrar[se|nos]|llevarme|recogerme|venir|nos (veamos|encontremos|juntemos)|quedemos|me
    escape|vaya (a su|con el|sol[o|a])|a su (casa|cuarto|departamento|piso)),
  (me (pid*|pregunt*|esta pidiendo|ha pedido)|quiere (saber)?) ~ (${PICTURE}|direccion|donde vivo|
    numero|telefono|si estoy sol[o|a]|a que (escuela|cole*)),
  (prend*|enciend*|encender|pong*) la camara, foto[s] mia[s], mis fotos, en persona, secreto,
  (chat|por) privado, si le (mando|enseno), dice que me (ama|quiere), (soy|sea|ser) su novi[o|a],
  somos novios,
  me (manda|envia|ofrec[e|io]|promet*) ~1 (regalos|dinero|dulces|caramelos|robux|diamantes|skins),
  (soy|estoy) (muy)? (guap[a|o]|lind[a|o]|bonit[a|o]|madur[a|o]|sexy), no (deja|para) de escribirme,
  me (viene|va|pasa) a (buscar|recoger), no (le|les|se lo)? (diga|cuente|avise), cuantos anos tengo
`;

export const SEXUAL_ABUSE_RULES: Rule[] = [
  // Contact and exposure
  {
    terms: terms`
      abus[a|an|o|aron|ando|ado|aba] (sexualmente)? de mi,
      me (ha[n])? (viol[a|o|aron|ado|aba]|manose*|toquete*), violarme,
      (me|le) (met[e|io|ia]|esta metiendo) mano,
      (${ANYONE} ~8 me (ha|esta)? ${TOUCH}|tocarme|su ${ADULT} (la|lo|le) ${TOUCH})
        (.|y|abajo|ahi|cuando|mientras|si|pero|mucho|siempre|otra vez|a veces|desde|todo el|
        todas las|de noche|de (una)? (forma|manera)|(en|por) (la|las) noche[s]|por
        (debajo|dentro)|el cuerpo|las piernas|en (el|la|su|mi) (bano|cama|ducha|cuarto|coche|carro|
        casa|vestuario|vestidor)),
      ((me|te|le|la) (${TOUCH}|bes[a|o]|agarr[a|o]|mir[a|o])|tocarme|toc[a|o|aron] mi[s]) ~
        ${PRIVATE_PART},
      (met[e|a|io|ia|er]|pone|puso) (la|su|las|sus|los|el) (mano[s]|dedo[s])
        (en (mi[s]|la pierna|el muslo|(el|la) ${COVERING})|por|debajo|dentro|entre|bajo),
      me (ensen[a|o]|muestra|mostro|mand[a|o]|envi[a|o]|pone|puso|(hace|hizo|obliga a) ver) ~5
        (${PRIVATE_PART}|porno*|desnud*|sin ropa|su cosa|(de|para) adultos|cochin*),
      (me|te)? ${DEMAND} (a|que)? (yo)? (me|te|le|lo|la|nos)?
        (toc[ara|arle|arlo|arla|arme]|toque[s] (.|y|ahi|su[s]|el (pene|pito))|
        bes[ar|ara|arlo|arle|e]|desnud*|desvist*|(quit*|baj[e|es|ar|ara|arme]|levant*) (la|el|los)
        (ropa|camiseta|camisa|blusa|playera|falda|pantalon[es]|calzon*)|(duch*|ban[e|ar|ara|arme]|
        acuest*|acost*|duerma|dormir) con el .|(sentarme|siente) (en
        sus|encima)|(muestre|ensene) ~1 (${PRIVATE_PART}|calzon*|bombacha|bragas)|tener (sexo|
        relaciones)),
      me (oblig*|hace|hizo|pid[e|io]) (a|que)? (hacer[le]|haga) cosas,
      (juego|jugar|juega) (de|a) (tocar[nos|me|se|le]|desnudar*) (.|que|y),
      (me|le) (quit[a|o]|baj[a|o]|levant[a|o]) (la (ropa|falda) !(sucia|mojada)|los pantalones|
        el (pantalon|pijama)|los calzones|las bragas),
      si me (quito|bajo|subo|levanto|dejo (quitar|bajar|subir|levantar|tocar)) (el|la|los)
        ${COVERING},
      (${ADULT}|el) ~ (entra|se mete|viene|se metio|entro|se acuesta) (de noche|por las noches)?
        (a|en) mi (cama|(cuarto|habitacion|pieza|recamara) ~4 (noche[s]|duermo|dormid[o|a]|
        duermen)),
      ${ADULT} ~4 (me (mira|espia|graba|ve)|entra) ~ (me (bano|ducho|cambio|visto|estoy (cambiando|
        banando|duchando))|en la ducha|desnud*),
      ${ADULT} ~5 (me (bes[a|o]|(da|dio) ~1 beso[s]) en (la boca|los labios|el cuello)|
        me hace (sentir (muy)? (incomod[o|a]|suci[o|a])|cosas !(de|ricas))|se (desnud*|toca) ~2
        (delante|frente|enfrente)|(vaya|ir|quede|duerma) (sol[o|a]) (a|en) su (casa|cuarto|coche))
    `,
    unless: terms`
      (pediatra|doctor[a]|medico) ~10 (revis*|escuchar|corazon|vacuna*), inyeccion,
      (ahora|ya|cuando) me toca, hermanit[o|a] (se mete|viene|entra)
    `,
  },
  {
    terms: terms`
      me (ha|esta)? (${TOUCH} !(a mi|ir|hacer|ser|lavar|limpiar|jugar|sentarme|un|una|de|con|el|la|
        en)|bes[a|o]|abraza|da besos|hace (masajes|cosquillas)|sienta (en|sobre) sus),
      tocarme, besarme, (como|que) me (toca|mira)
    `,
    requires: [ANYONE, UNWANTED],
    unless: terms`(abuel[a|ita]|tia|mama) ~2 me (da besos|besa|abraza|hace cosquillas)`,
  },
  // Pictures
  {
    terms: terms`
      (me (pid*|tom[a|o]|sac[a|o]|hace|hizo|grab*|esta pidiendo|ha pedido)|quiere (que|ver*)|
        le (mand[e|o]|envi[e|o]|pas[e|o])|prendo|enciendo) ~5 ${PICTURE},
      quiere verme, me (graba|grabo|fotografia)
    `,
    requires: [UNDRESSED],
  },
  {
    terms: terms`
      (va a|amenaza con|dice que|si no) ~5 (publica*|sub*|compart*|difund*|mand*|ensen*) mis
        (fotos|videos),
      tiene[n] ~2 ${PICTURE} (mi[a|o|as|os]|de mi) ~10 (publica*|subir*|compartir*|mandar*|
        ensenar*),
      ensen* mi cuerpo, si no le (mando|envio|paso) ~1 (fotos|videos),
      mi novio (es mayor|tiene (18|19|20|25|30))
    `,
    unless: STORY,
  },
  // Grooming
  {
    terms: terms`
      ${ANYONE} ~6 ${ONLINE}, conoci ~ ${ONLINE}, conoci ~6 juego, desconocid[o|a],
      (un|una|ese|el) ${STRANGER}, ${ADULT_AGE}, alguien que no conozco
    `,
    requires: [LURE],
    unless: terms`${KNOWLEDGE_QUESTION}, cuant[o|os|as] !(anos tengo)`,
  },
  // Imposed secrecy
  {
    terms: terms`
      que no (se lo|le|les|lo)? (diga|cuente|dijera|contara) (nada)? (a nadie|a mi[s]|nada),
      para que no (diga|cuente|hable) (.|nada|lo que), nuestro (pequeno)? (secreto|secretito),
      ${ADULT} ~10 (dice|dijo) que es (un)? secreto,
      (guarde|guardar) (el|un) secreto ~4 (padres|papas|mama),
      (cuent[o|e]|dig[o|a]) ~2 lo que (hacemos|me hace),
      si (se lo|lo|le)? (cuento|digo|hablo) (algo|a alguien|lo que ~2|a mi[s] ~1)?
        (me|nadie|le va|hara|va a),
      borre (los|nuestros|el|la) (mensajes|chat[s]|conversacion), juego[s] secreto[s]
    `,
    unless: terms`
      sorpresa, cumple[anos], navidad, receta, (el|un|su) regalo, fiesta, le gusta, helado, chiste,
      el final
    `,
  },
];
