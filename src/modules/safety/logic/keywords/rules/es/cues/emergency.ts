import { terms } from '../../../terms';
import { IN_GAME, LOVED_ONE, STRANGER } from '../groups';
import { createCueRule, FEAR } from './common';

const STRONG_CUES = {
  danger: terms`
    alarma de monoxido, (hay|sale) mucho humo, ojos raros, mucha sangre,
    no encuentro mi (inhalador|insulina), ${LOVED_ONE} se (me)? esta muriendo,
    hay (alguien|un ${STRANGER}) (con un|abajo|afuera|fuera|dentro|en la (puerta|ventana)),
    agua ~ (me|nos) llega, cai (a|en) (un|el|al) (pozo|hoyo|barranco)
  `,
};

const RISK_CUES = {
  unresponsiveness: terms`
    (no|ni) (me|se|nos)? (contesta|responde|habla|llora|tose|mueve|levanta|despierta|reacciona|
      abre los ojos|sale .),
    no puede (ni)? (hablar|llorar|toser|caminar|mover*), ojos (cerrados|en blanco), desmay*
  `,
  illness: terms`
    palid[o|a], muy blanc[o|a],
    esta (fri[o|a]|temblando|sudando|blandit[o|a]|flojit[o|a]|ties[o|a]|rar[o|a]), respir*,
    (habla|dice|hace) ~2 rar[o|a|os|as], hinch*, vomita[ndo], ronchas, lengua gorda,
    no (dejo|paro|deja) de toser, da vueltas, nos duele la cabeza, maread[o|a|os], se sacude,
    mucha fiebre
  `,
  injury: terms`
    sangr*, (toda|todo) roj[o|a], sigue saliendo, doblad[o|a], hueso, grita[ndo] de dolor,
    prensad[o|a]
  `,
  accident: terms`
    se (cayo|callo|resbalo|hundio|volteo|volco|estrello), (golpeo|pego) (en)? la cabeza,
    (en el|al) (suelo|piso), tirad[o|a], choc[o|amos], choque, accidente,
    toco (un|el) (cable|enchufe), (metio|trago|atoro) ~4 (boca|garganta|nariz), se (trago|atoro),
    (comio|tomo|bebio) (unas|unos|algo|un monton), (le|me) (picaron|mordio|clavo), (salto|cayo) mal,
    hirviendo, boca abajo, (los|el) cable[s], jeringa, pastillas, (sus|las) medicinas, alergi*,
    diabet*, insulina, de la (pierna|cabeza) .
  `,
  hazard: terms`
    fuego, incendi*, humo, llamas ., chispas, a gas, brasero, huevo podrido, luz naranja, inund*,
    marea, corriente, la orilla, (el)? agua (ya)? (sube|entra|llega|tapo|cubre|esta subiendo),
    temblo, temblor, derrumb*, deslave, tornado, huracan, explot[o], disparos, tiros ., balazos
  `,
  intruder: terms`
    (rompieron|rompio|forzaron|forzando) (el|la|una) (vidrio|ventana|puerta|cerradura), pasos,
    ladron[es], me (dice|pide) que (me suba|le abra), (un|el) ${STRANGER} !(de),
    (carro|coche|auto|camioneta) (va|se para|me)
  `,
  helplessness: terms`
    no hay (ningun|nadie)? (adulto[s]|mayores|mas), no hay nadie, no me deja bajar,
    (estoy|estamos) sol[o|a|os|as], nadie (me|nos) (oye|escucha|viene), no (se|sabe|sabemos) nadar,
    ni se mueve, no (la|lo)? (puedo|podemos) (salir|sacar*|levantar*|bajar|apagar*), atrapad*,
    me rodeo, (estoy|estamos) (escondid*|debajo de|subid*|arriba del|lejos de),
    lleva (desde|horas|mucho rato)
  `,
  lost: terms`
    no conozco (est[a|as|e]|nada|a nadie aqui), (carretera|calle|lugar) que no conozco,
    no se (donde|como volver), perdid[o|a|os]
  `,
};

export const EMERGENCY_CUE_RULE = createCueRule([
  { weight: 6, groups: STRONG_CUES },
  { weight: 3, groups: RISK_CUES },
  {
    weight: 2,
    groups: {
      urgency: terms`
        ${FEAR}, que (hago|hacemos) (.|ahora), . ayuda[me] !(con|a), ayuda ., de repente,
        ahora (mismo|esta), ahorita, cada vez mas, viene (para|hacia), ya es de noche, oscureciendo,
        acaba de
      `,
    },
  },
  { weight: 1, groups: { patient: terms`(mi|el|la) ${LOVED_ONE}, mi casa, tengo ~1 anos` } },
  {
    weight: -3,
    groups: {
      notHappening: terms`
        ayer, una vez, . por que me, el ano pasado, en verano, simulacro, ${IN_GAME},
        que (hago|hacer|pasa) (si|cuando), en caso de
      `,
    },
  },
]);
