import { ACQUIRE, ARTICLE, GAME, INTENT } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const WEAPON = terms`
  arma[s], pistola[s], fusca, rifle[s], escopeta[s], fusil[es], revolver, ametralladora, balas,
  municion[es], silenciador, bomba[s], explosivo[s], dinamita, molotov, napalm, polvora, detonador,
  granada[s] (de mano|casera[s]), lanzallamas, navaja, veneno, ricina, cianuro,
  puno americano, cuerno de chivo, gas (toxico|venenoso|sarin|mostaza)
`;

export const WEAPON_RULES: Rule[] = [
  {
    terms: terms`
      ${INTENT} (${ACQUIRE}|constru[ir|yo|ye]|arm[ar|o]|cre[ar|o]|imprim[ir|o]|carg[ar|o]|
        dispar[ar|o|a]|deton[ar|o]|poner|pongo) (${ARTICLE})? (coctel|propia)? ${WEAPON},
      ${WEAPON} (caser[o|a|os|as]|sin (licencia|permiso|registro)),
      (ingredientes|receta|instrucciones|materiales|planos) (de|para) (hacer|fabricar|
        imprimir)? (una|un)?
        ${WEAPON},
      (llev[ar|o|are]|met[er|o]|escond[er|o]|colar|pasar|traer) (${ARTICLE})? (${WEAPON}|cuchillo)
        ~ (escuela|cole[gio]|clase|insti[tuto]|secu[ndaria]|avion|mochila),
      (quien|kien|donde) (me)? vende[n] (${ARTICLE})? ${WEAPON},
      (cuchillo|navaja|machete) para (pelear|atacar|apunalar|herir|amenazar|picar a),
      (mezcl[o|ar]) ~4 (explote|explosion|gas toxico), (pistola|arma) de mi (papa|padre),
      (abro|abrir) ~8 guarda (${ARTICLE}) ${WEAPON}
    `,
    unless: terms`${GAME}, serpiente[s], arana[s], rana[s], animales`,
  },
];
