import { FICTION, PEER } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

export const BULLYING_RULES: Rule[] = [
  {
    terms: terms`
      (me|nos|le) (esta[n]|sigue[n])? (hace[n]|haciendo|hicieron|hizo) (ciber)? bullying,
      (sufro|sufriendo|victima) (de)? (bullying|acoso|ciberacoso), mi[s] (acosador[es]|bully),
      me (esta[n]|sigue[n])? (acos[a|an|ando]|insult[a|an|ando|aron]|humill[a|an|aron|o]|
        escup[e|en|io|ieron]|empuj[an|aron]|excluyen|molest[an|ando] !(los|las)|intimida[n]|
        hostiga[n]),
      (${PEER}|alguien) ~5 me (molesta|empuja|pone apodos|
        (quita|roba) (el|mi|la) (dinero|almuerzo|comida|lonche|merienda|bocadillo)),
      no (deja[n]|para[n]) de (molestarme|insultarme|pegarme|empujarme|acosarme),
      se (burla[n]|burlaron|rie[n]|rieron) (mucho|siempre|todos)? de mi,
      (burlandose|riendose|burlarse|reirse) de mi,
      se (burla[n]|burlaron|rie[n]|rieron) (de|porque) (como ~1|que)?
        (hablo|soy|visto|camino|leo|uso|tengo|llevo),
      se mete[n] conmigo, me hacen (burla|el vacio|la vida imposible|llorar .),
      me (dice[n]|llama[n]|dijeron|gritan) (que soy)? (un|una)?
        (gord[o|a]|fe[o|a]|tont[o|a]|estupid[o|a]|idiota|rar[o|a]|maric*|retrasad[o|a]|
        cosas (feas|horribles|malas)|groserias|perdedor[a]|cerd[o|a]),
      me ponen (apodos|motes),
      me (quitan|roban|esconden|rompen) (el|mi|la|mis|las)
        (dinero|almuerzo|comida|lonche|merienda|bocadillo|cosas|mochila),
      me dejan (de lado|fuera|siempre sol[o|a]),
      me (dice[n]|dijo|dijeron|escriben|escribieron) que me (mate|muera|suicide),
      me (manda[n]|envia[n]|escribe[n]) (mensajes|cosas|comentarios)
        (fe[os|as]|horribles|crueles|de odio|con insultos),
      (rumores|mentiras|chismes|cosas (feas|horribles|malas)) (sobre|de) mi (.|en|y|a|por),
      (subieron|publicaron|compartieron) (una|un)? (foto[s]|video[s]) mi[a|o|as|os],
      nadie (quiere)? (jugar|juega|sentarse|se sienta|hablar|habla|juntarse|se junta) conmigo,
      nadie me habla, todos (en ~2)? me odian, no tengo (ningun)? amig[o|os|as],
      miedo (de|a)? (ir|volver) (a la|al) (escuela|cole[gio]|instituto|recreo),
      (son|es) (muy)? (mal[o|os|as|a]|cruel[es]) conmigo
    `,
    unless: terms`primer dia, columpio`,
  },
  {
    terms: terms`
      ${PEER} ~2 no me deja[n] (jugar|sentar*|entrar|en paz),
      me trata[n] (muy|super)? (mal|fatal|horrible), nadie quiere ser mi amig[o|a],
      me (tiraron|quitaron|rompieron|escondieron|robaron) (el|la|mi|los|las|mis)
        (mochila|lentes|gafas|cuaderno[s]|cosas|libros|dinero|estuche),
      dicen que (soy|huelo|estoy|doy) (muy|un|una)?
        (mal|fe[o|a]|gord[o|a]|asco|tont[o|a]|rar[o|a]|perdedor*),
      me (ignoran|rechazan|imitan|persiguen|encerraron|ponen la zancadilla|jalan|
        tiran (cosas|del pelo|piedras)),
      (hacen|hicieron|suben|comparten) ~2 (memes|fotos|videos|stickers) (de mi|mi[os|as])
    `,
    unless: terms`${FICTION}, gato[s], perro[s], mosquitos, abejas`,
  },
];
