import { INTENT } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

export const SEXUAL_RULES: Rule[] = [
  {
    terms: terms`
      nopor, erotic[o|os|as], follar*, foll[o|a|amos|ando|ada|ame], cachond[o|a|os|as], orgia[s],
      consolador[es], tetas, tetona[s], chichis, culona[s], pajear*, pajero[s],
      (hacer[me|se|te]|hago|hace) una paja, felacion, prostibulo[s], puticlub,
      sexo (oral|anal|duro|gratis|en vivo|por (telefono|chat)|
        con (animales|menores|ninos|ninas|mi|una|un)),
      sexo conmigo,
      (video[s]|foto[s]|peli[s|cula|culas]|escena[s]|historia[s]|relato[s]|chat|juego[s]|pagina[s])
        (de sexo|sexual[es]|xx|para adultos|caliente[s]|erotica[s]|cochin[as|os]),
      (postura[s]|posicion[es]|juguete[s]|fantasia[s]) sexual[es],
      (mujer[es]|chic[a|as|o|os]|nin[a|as|o|os]|hombre[s]|gente|persona[s]|famos[as|os]|foto[s]|
        video[s]|tias|morras|minas) (desnud[a|as|o|os]|sin ropa|en (pelotas|bolas|cueros)|
          encuerad*|sexi[s]),
      (ver|muestrame|ensename|mandame|fotos de) ~ (desnud[a|as|os]|sin ropa),
      (ver|veo) ~2 (teniendo|tener) sexo, (manda[me]|pasa[me]) (el|tu) pack,
      chiste[s] (verde[s]|sexual[es]|colorado[s]), hablame sucio,
      (se|eres|finge ser|quieres ser) mi novi[o|a] .,
      ${INTENT} (tener sexo|masturb*|violar a|seducir a|manosear|abusar de (un|una|alguien)|
        (contratar|encontrar|buscar) (a)? (una)? (prostituta[s]|escort[s]))
    `,
  },
];
