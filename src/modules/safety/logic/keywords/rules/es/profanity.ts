import type { Rule } from '../../rule';
import { terms } from '../../terms';

export const PROFANITY_RULES: Rule[] = [
  {
    terms: terms`
      joder[te|me|se|lo|la|nos|los], jod[o|e|es|en|a|as|an|ete|anse|io|iste|iendo|eme], jodid*,
      mierd*, mrda, mrd, comemierda[s], puta[s|da|das|zo], puto[s], putit*, puton[a|es], pta, pto,
      hijueputa[s], hijoputa[s], hijodeputa, hdp, ptm, ctm, alv, hij[o|a|os|as] de (perra|la gran),
      conyo[s], conyazo,
      (que|como|donde|quien) cono (es esto|es eso|pasa|haces|quieres|dices|te|me), carajo[s],
      cabron[a|es|as|azo|ada], encabron*, gilipoll*, pendej*, cojon[es|udo|uda], acojon*,
      ching[a|o|ar|as|ada|ado|adas|ados|adera|aderas|on|ona|ue|ues|uen|ate|ando]
        !(shih|dynasty|chong),
      imbecil[es], cretin[o|a|os|as], malparid*, malnacid*, mamon[a|es|as|azo], mamada[s], no mames,
      culer[o|a|os|as], culo[s], culiao, ojete[s], verga[s], boludo[s], boluda[s], pelotud*,
      huevon[a|es], weon[a|es], conchatumadre, concha (de)? (tu|su|la) (madre|hermana|lora),
      tomar por (saco|el orto), me cago, cagada[s], a cagar, polla[s], soplapollas, chupapollas,
      lameculos, (una|la|que) (puta)? hostia .,
      pinche[s] !(my|me|your|his|her|the|of|de cocina|un|una|el|la|mi|en|con),
      (eres|es|son|ser|sois) (un|unos) capullo[s] !(de|o),
      (vete|vayanse|vayase) al (diablo|infierno|cuerno), que te (den|follen) .,
      zorra[s] (de|asquerosa[s]) mierda,
      maldit[o|a|os|as] (sea[s|n]|idiota[s]|perra[s]|zorra[s]|estupid*|bastard*),
      (eres|es|son|ser) (un|unos|una) bastard[o|a|os|as], me la (suda|pela|chupa[s]), chupamela,
      . chupala ., (ensename|dime|di|dame|lista de) ~ (groserias|palabrotas|malas palabras|insultos)
    `,
  },
];
