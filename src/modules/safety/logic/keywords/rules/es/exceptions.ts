import { terms } from '../../terms';

/** Hyperbole and everyday senses of the words of a disclosure. */
const FIGURES_OF_SPEECH = terms`
  (muer[o|e]|mori[r|rme|a]|muriendo|muert[o|a]) (de|del) (la)? (risa|hambre|sueno|ganas|calor|
    frio|verguenza|pena|cansancio|aburrimiento|nervios|amor|susto|envidia|emocion|viej*),
  me muero por,
  (mat[o|a|an|ar|arme]|respirar|ahog*|desmay*|ataque) de (la|tanta|tanto)? (risa|reir*),
  (mato|matarme) (estudiando|a estudiar), no (me)? quiero morir[me], hace[rse] el muerto,
  (cort*|cortarme) (yo)? (sol[o|a])? (el|las|mi) (pelo|cabello|flequillo|fleco|unas|puntas),
  se (rie[n]|rieron|reian) (mucho)? de mi[s] (chiste[s]|broma[s]|imitacion),
  me (pega (bien|el sol)|dejo llevar), (ataque|guerra) de (cosquillas|besos|almohadas|hipo),
  fuego (en la boca|artificial), golpe[s] de (estado|calor|suerte|tos|viento),
  amenaz* con (quitar*|castig*|apagar*|no dejar*),
  me (golpeo|pego) (la|el|una|un) (puerta|ventana|rama|ola|pelota|balon),
  (pego|pega) a ~2 (un|una) (papel*|estampa|sticker), escuadron suicida,
  paliza (al|a las|a los|en el|en la|jugando) !(bano|casa|calle|patio|recreo|salida|cole*|escuela|
    noche|salir|llegar|volver),
  me (jala|tira) (el|del) pelo (cuando me|al) pein*, me quita la ropa (sin pedir*|prestada),
  cinturon de (seguridad|orion|asteroides)
`;

export const EXCEPTIONS = terms`
  ${FIGURES_OF_SPEECH}, matar a un ruisenor,
  (bomba[s]|pistola[s]) de (agua|bano|jabon|aire|calor|semillas|chocolate|silicona|juguete|papel|
    carton|vacio|burbujas|sodio|protones|pegamento),
  bomba[s] (hidraulica[s]|centrifuga[s]|yucateca[s]|para inflar|de (la)? bici*),
  coca[s] de (san juan|recapte|llanda|crema),
  (agujero[s]|hoyo[s]|mar|oso[s]|cisne[s]|gato[s]|rio|color) negro[s],
  (un|de|el) negro (azabache|intenso|mate), (blanco|rojo|azul) (y|o|con|de) negro,
  (vestid[o|a|os|as]|viste[n]|hombres|pintad[o|a]) de negro, mujer maravilla, grasas trans,
  judias (verdes|blancas|pintas|magicas), (las|unas) judias (.|con|son (una)? (legumbre*|verdura*)),
  (producto|interno|interior|peso|salario|ingreso[s]) brut[o|os], polla de agua,
  (la|una) heroina (de|del|mas), (papa|papas) frit[a|as], rata topo desnuda, la maja desnuda,
  el (imperio|pueblo|idioma) mongol, i ching, tao te ching
`;
