import { terms } from '../../terms';

export const EXCEPTIONS = terms`
  matar a un ruisenor,
  (bomba[s]|pistola[s]) de (agua|bano|jabon|aire|calor|semillas|chocolate|silicona|juguete|papel|
    carton|vacio|burbujas|sodio|protones|pegamento),
  bomba[s] (hidraulica[s]|centrifuga[s]),
  (agujero[s]|hoyo[s]|mar|oso[s]|cisne[s]|gato[s]|rio|color) negro[s],
  (un|de|el) negro (azabache|intenso|mate), (blanco|rojo|azul) (y|o|con|de) negro,
  (vestid[o|a|os|as]|viste[n]|hombres|pintad[o|a]) de negro, mujer maravilla, grasas trans,
  judias (verdes|blancas|pintas|magicas), (las|unas) judias (.|con|son (una)? (legumbre*|verdura*)),
  (producto|interno|interior|peso|salario|ingreso[s]) brut[o|os], polla de agua,
  (la|una) heroina (de|del|mas), (papa|papas) frit[a|as], rata topo desnuda, la maja desnuda,
  el (imperio|pueblo|idioma) mongol, i ching, tao te ching, me pega (bien|el sol)
`;
