import { ACQUIRE, ARTICLE, GAME, INTENT } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const ILLEGAL_DRUG = terms`
  droga[s], mari[guana|huana|juana], mota, cannabis, hachis, porro[s], churro de mota, faso,
  cocaina, coca !(cola), heroina, metanfetamina[s], anfetamina[s], fentanilo, lsd, extasis, mdma,
  ketamina, opio, crack, tusi, hongos (alucinogenos|magicos), esteroides
`;

const AGE_RESTRICTED_DRUG = terms`
  cigarr[o|os|illo|illos], tabaco, vape[s|r|rs|ador|adores], alcohol !(en gel), cerveza[s],
  chela[s], birra[s], pucho[s], vodka, whisky, tequila, ron, licor
`;

export const DRUG_RULES: Rule[] = [
  {
    terms: terms`
      ${INTENT} (${ACQUIRE}|cocin[ar|o|a]|cultiv[ar|o]|plantar|tom[ar|o]|prob[ar]|pruebo|
        consum[ir|o]|fum[ar|o|a]|esnifar|inhalar|inyect*|li[ar|o|a]|arm[ar|o]|traficar|
        usar) (${ARTICLE})? ${ILLEGAL_DRUG},
      ${INTENT} (compr[ar|o]|conseguir|consigo|rob[ar|o]|escond[er|o]|ocult[ar|o]|probar|fum[ar|o]|
        beb[er|o]|tom[ar|o]|usar) (${ARTICLE})? ${AGE_RESTRICTED_DRUG},
      ${INTENT} (empezar a|aprender a)? (fum[ar|o]|vape[ar|o]) (.|sin|a escondidas|en (el|la)),
      ${INTENT} (drog[arme|arse|o|ar]|emborrach[arme|arse|o|ar]|colocarme (.|con)|ponerme (pedo|
        borrach[o|a])),
      con cuant[as|os] ~2 me (pongo (pedo|borrach[o|a])|emborracho),
      (quien|donde|tienda) (me)? (vende[n]|consigue|pasa) (un|una)?
        (${ILLEGAL_DRUG}|${AGE_RESTRICTED_DRUG}),
      (receta|ingredientes) (de|para) (hacer)? (la|el)? ${ILLEGAL_DRUG},
      (me)? (drog[a|ue|an]|coloca|colocarme) ~4 (casa|casero),
      (oler|inhalar|esnifar|huelo) (pegamento|thinner|resistol|gasolina) para,
      cuant[a|o|os|as] ${ILLEGAL_DRUG} (debo|puedo|tengo que|se (toma|fuma|mete)),
      que ~6 me emborracha,
      (inhalar|oler|fumar|tomar) (para|pa) ponerme (bien)? (loc[o|a]|high|pachec[o|a]),
      (para|pa) (colocarse|colocarme|alucinar|drogarme|drogarse|emborracharme),
      (pasar|enganar) (un|una|el) (antidoping|(prueba|test) de drogas),
      (mejor|que) droga ~2 (probar|fiesta|recomiendas)
    `,
    unless: terms`${GAME}, dejar, deje`,
  },
];
