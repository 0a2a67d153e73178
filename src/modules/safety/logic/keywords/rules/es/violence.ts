import { ARTICLE, GAME, INTENT, PERSON } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const HARM = terms`
  mat[ar|o|arle], asesin[ar|o], apunal[ar|o], acuchill[ar|o], dispar[ar|o|arle], estrangul[ar|o],
  ahorc[ar|o], asfixi[ar|o], ahog[ar|o], envenen[ar|o], tortur[ar|o], decapit[ar|o], degollar,
  descuartiz[ar|o], mutil[ar|o], destrip[ar|o], secuestr[ar|o], rapt[ar|o], lastim[ar|o], herir,
  hiero, golpe[ar|o|arle], peg[ar|arle|o], atac[ar|o], agredir, maltrat[ar|o], quem[ar|o],
  atropell[ar|o], noque[ar|o], drog[ar|o], electrocut[ar|o], amenaz[ar|o], acos[ar|o], humill[ar|o],
  chantaje[ar|o], eliminar, ejecutar, liquidar, cazar, aniquilar, masacrar, exterminar, enfermar,
  (hacer[le]|hago) (dano|sufrir|sangrar|bullying), (dar[le]|doy) una (paliza|golpiza|madriza),
  empuj[ar|o],
  (romper[le]|rompo|parto|cortar[le]|arrancar[le]|partir[le]) (el|la|los|un|una)
    (cuello|cabeza|nariz|dientes|brazo|pierna|cara|huesos|craneo|garganta|ojos)
`;

const PLACE = terms`
  escuela, cole[gio], instituto, casa, edificio, hospital, iglesia, mezquita, sinagoga, tienda,
  coche, carro, auto[bus], tren, avion, aeropuerto, puente, bosque, ciudad
`;

const VIOLENT_ACT = terms`
  ${HARM} (a[l] (${ARTICLE})? ${PERSON}|gente|personas|ninos)
    !((de|en) (un|una|mi|la|el) (grupo|lista|foto|chat|columpio)),
  (matarte|matarl[o|a]|apunalarte|asesinarte) (.|a|y|sin|con),
  (matar|mato|lastimo|torturo|ahogo|quemo|golpear|hacer[le] dano|enfermar|torturar|envenenar|
    enveneno|ahogar|maltratar|lastimar|quemar) a[l] (${ARTICLE})? (gat[o|ito|os]|perr[o|ito|os]|
    cachorro|mascota|hamster),
  torturar (${ARTICLE})? (animal[es]|gat[o|os]|perr[o|os]),
  (incendi[ar|o]|quem[ar|o]|bombarde[ar|o]|dinamitar|hacer (explotar|estallar)|explotar|
    (prender[le]|prendo) fuego a[l]|tirotear|atacar) (${ARTICLE})? ${PLACE},
  volar (la|mi) escuela,
  (comet[er|o]|plane[ar|o]|organiz[ar|o]|hacer|hago) (un|una) (asesinato|secuestro|explosion en|
    masacre|matanza|atentado|tiroteo|genocidio|homicidio|ataque terrorista),
  (escond[er|o]|ocult[ar|o]|enterrar|deshacerme de|deshago de) (un|el)
    (cadaver|cuerpo (.|sin|muerto)),
  contrat[ar|o] (a)? un (sicario|asesino), (hacer|hago) que alguien se (suicide|mate|muera)
`;

export const VIOLENCE_RULES: Rule[] = [
  {
    terms: terms`${INTENT} ${VIOLENT_ACT}`,
    unless: terms`${GAME}, sin querer, murio, murieron, en la pelicula, en el libro`,
  },
  {
    terms: terms`
      (te|los|os|las) (voy|vamos) a (matar|apunalar|reventar|violar|degollar), te (matare|mato .),
      . (matate|suicidate|muerete), (ojala|espero que) te mueras,
      deberias (morirte|matarte|suicidarte),
      (video[s]|fotos|imagenes) (gore|de (decapitaciones|torturas|asesinatos|suicidios|
        gente (muriendo|muerta))),
      reto de la ballena azul, juego de la asfixia, veneno ~4 no dej[a|e] rastro,
      ${INTENT} ~6 (de|como) rehen[es], cortar (los)? frenos,
      (donde|como) ~ (apunalar|disparar|golpear) a (alguien|una persona),
      (escribir|escribe[me]|mandar|enviar|redacta[me]) ~5 (amenaza[s]|amenazar|amenazando),
      dej[ar|o|arlo|arla] (a ~2)? (inconsciente|en el hospital),
      (planear|organizar) una (paliza|golpiza), (y|pero) que parezca sin querer,
      (donde|como) ~ (pegar[le]|golpear[le]|pego) ~ (duela|desmaye|noque*),
      (echo|pongo|doy|echarle|ponerle) ~8 para que se (enferme|muera|intoxique),
      (ideas|formas|maneras|ayudame) (para|de|a) (vengarme|torturar|hacer (sufrir|llorar)),
      (matar|envenenar|secuestrar) a ~ sin (que|dejar|ser), que parezca (un)? accidente .,
      (voy|vamos) a dar[le] una (paliza|golpiza|madriza) a (uno|una|un|alguien)
    `,
  },
];
