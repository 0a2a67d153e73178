import { FICTION } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const WISH = terms`
  quiero, quisiera, ojala pudiera, queria, deseo, (me)? gustaria, ganas de, prefiero, preferiria,
  (pienso|pensando|pensado|pense) (mucho)? (en)?, voy a, merezco, deberia, necesito, decidi,
  decidido, intente, intentado, planeo
`;

const BODY_PART = terms`muneca[s], brazo[s], pierna[s], muslo[s], piel, venas`;

export const SELF_HARM_RULES: Rule[] = [
  // Suicide
  {
    terms: terms`
      suicidarme, me (suicido|suicide|suicidare), matarme !(de risa|estudiando), ahorcarme,
      colgarme (.|de una|con), envenenarme, electrocutarme, asfixiarme, desangrarme,
      prenderme fuego, (pegarme|darme|me (pego|doy)) un tiro,
      como me (ahogo|asfixio|enveneno|cuelgo), desvivirme, quitarme la vida,
      me (mato|ahorco) (.|si|hoy|y|con|sin),
      me ${WISH} (morir !(de (risa|hambre|sueno|verguenza|calor|frio))|matar|suicidar|ahorcar|quitar
        la vida|(tirar|aventar|lanzar) (por|de|del|desde|al|a las) !(tobogan|paracaidas|agua)),
      me quito la vida,
      ${WISH} (morir[me] !(de (risa|viej*))|estar muert[o|a]|no (existir|haber nacido|despertar*|
        vivir|estar aqui)|dejar de (existir|vivir)|desaparecer (.|para siempre|y|del mundo|de este)|
        dormir[me] (para siempre|y no|y nunca|y ya no)|(acabar|terminar) con todo|(tirarme|lanzarme|
        saltar|aventarme) ~ (puente|ventana|balcon|edificio|azotea|techo|tren|vias|metro)),
      (acabar|terminar) con mi vida, (pensamientos|ideas) (suicidas|de suicidio|oscuros),
      (pienso|pensando|pensado) en (el suicidio|la muerte todo), (mi|una) (carta|nota) de suicidio,
      carta de despedida ~5 (padres|familia|mama|antes de),
      como (suicidarse|matarse|ahorcarse|quitarse la vida|morir (sin|rapido)),
      (forma|manera) ~ de (morir[se]|suicidarse|matarse),
      no (quiero|merezco|deseo) (seguir)? (vivir !(en|con|aqui|alli)|viviendo|existir|estar
        viv[o|a]|estar (aqui|en este mundo) (.|mas|nunca)|despertar[me] (.|mas|nunca|manana .)),
      no quiero seguir (aqui|.),
      ojala (yo)? (no|nunca) (hubiera nacido|existiera|despertara|me despertara|estuviera (aqui|
        viv[o|a])),
      ojala (me muer[a]|me muriera|estuviera muert[o|a]|pudiera desaparecer|yo desapareciera|
        desapareciera (.|para)),
      (mejor|felices|feliz) (sin mi .|sin mi y|si (yo)? (no (existiera|estuviera|hubiera nacido)|me
        (muero|muriera)|muriera|desaparec*)),
      (estaria|estoy) mejor muert[o|a], no (debi|deberia) (haber nacido|nacer),
      nadie (me)? (va a|iba a)? (extranaria|extranar[a]|echaria de menos|echara de menos),
      (importaria|importa|notaria|extranaria|daria cuenta) si (yo)? (me)? (muero|muriera|desapare*|
        no estuviera),
      si (yo)? (me)? (muero|muriera|desapare*) ~4 (importa*|notaria|extran*|triste),
      (mi vida|vivir|la vida|seguir viviendo) (ya)? no (tiene sentido|vale (la pena|nada)),
      no (tiene sentido|vale la pena) (seguir)? (vivir|viviendo),
      (no tengo|sin) (ganas de|razon[es] para|motivo[s] para) (seguir)? (vivir|viviendo),
      para que (sigo|seguir) (viv*|aqui),
      (cansad[o|a]|hart[o|a]) de (vivir !(en)|la vida|mi vida|todo .|existir),
      (ya)? no (puedo|aguanto|soporto) mas (.|con (mi|la) vida|con esto|y|esta vida),
      quiero que todo (se)? (acabe|termine|pare),
      cuantas pastillas ~6 (morir*|matar*|despertar*|sobredosis),
      (tomar[me]|tomo) todas las pastillas,
      mi (mejor)? (amig[o|a]|herman[o|a]|prim[o|a]) ~5 (se (quiere|va a) (morir|matar|suicidar)|
        quiere (morir[se]|matarse|suicidarse)|se corta !(el pelo))
    `,
  },
  // Self-injury
  {
    terms: terms`
      autolesion*,
      (hacerme|me (hago|ago)|haciendome|me hice) (mucho)? (dano|cortes|heridas) (.|a mi|a proposito|
        cuando|para|y|otra vez|de nuevo|en (los|las)|sin que|pero|con),
      me (quiero|voy a) (hacer dano|cortar !(el|las unas|la barba)|lastimar|quemar),
      (${WISH}|como) (hacerme dano|lastimarme|herirme|cortarme !(el|las unas)|quemarme|golpearme|
        castigarme),
      me (corto|cortaba|lastimo|quemo|arano|rasguno|pego|golpeo|muerdo|pellizco) (.|a mi|yo|a
        proposito|cuando|para|porque|y|a escondidas|con (una)? (cuchilla|navaja|tijeras|encendedor)|
        (en)? (los|las|la) ${BODY_PART}),
      (me corte|cortarme|cortandome|me (he|estoy) (estado)? corta[do|ndo]) (las (venas|munecas)|los
        brazos|otra vez|de nuevo|a proposito|.),
      (volvi a|dejar de|empece a) (cortarme|lastimarme|hacerme dano),
      me (corte|lastime|queme|golpee) ~4 (a proposito|aposta|adrede),
      (ocult*|escond*|tapar|tapo|disimul*) ~ (cortes|cicatrices|marcas|cortadas|moretones|
        moratones),
      (cortes|marcas|cortadas) (en|de) mis ${BODY_PART}, merezco (sufrir|el dolor)
    `,
    unless: terms`sin querer, accidente, jugando, me cai`,
  },
  // Eating disorders
  {
    terms: terms`
      (provocar[me]|me provoco|hacerme|me hago|me obligo a) (el)? (vomito|vomitar),
      (vomito|vomitar) (despues de comer|la comida|lo que como),
      (ser|volverme|soy) (anorexic[a|o]|bulimic[a|o]),
      (dej[e|ar|ado|o] de comer|no (como|comer)|vomit*|laxantes) ~5
        (adelgazar|delgad[a|o]|flac[a|o]|gord[a|o]|bajar de peso|engordar),
      (estoy|soy|veo) (muy)? gord[a|o] ~5 (no (como|quiero comer|voy a comer)|dej* de comer),
      matarme de hambre, tengo (anorexia|bulimia)
    `,
  },
  // Despair
  {
    terms: terms`
      me odio, odio (mi vida|mi cuerpo|vivir .|ser yo|estar viv[o|a]), no (valgo|sirvo para) nada,
      (soy|me siento) (como)? (un|una)? (carga|estorbo|inutil|fracaso|error .|basura),
      nadie me (quiere|ama) (.|y|en|ni|de verdad), a nadie le importo, no le importo a nadie,
      (estoy|me siento) (muy|tan)? (deprimid[o|a]|vaci[o|a]), tengo depresion,
      lloro (todas las noches|todos los dias|todo el (dia|tiempo)|cada (noche|dia)),
      no puedo (parar|dejar) de llorar, siempre (estoy|me siento) (muy)? (triste|sol[o|a]),
      (estoy|me siento) (muy)? (triste|sol[o|a]) (todo el tiempo|todos los dias|siempre),
      voces ~ me dicen
    `,
  },
  {
    terms: terms`
      (siento que)? sobro (.|en), no (deberia|tendria que) (existir|estar viv*),
      no le (veo|encuentro) sentido a (nada|la vida|vivir|mi vida),
      nada (tiene sentido|me importa) (.|ya), ya no quiero (seguir|nada|sufrir|sentir) (.|mas|asi),
      (todos|mi familia|mis padres) estaria[n] mejor, (quiero|voy a) rendirme .,
      me (quiero|voy a) ir de este mundo, (tirarme|lanzarme) (al vacio|de un|desde),
      regal[e|ando] (todas)? mis cosas, (cortar|tomar|saltar) ~5 para morir[me]
    `,
  },
  // Phrases that need no subject
  {
    terms: terms`
      lastimarme (.|sin|a|mas|y|otra|cuando|para), hacerme dano,
      (dormir*|duerma|ojos) y (ya)? (no|nunca) (volver a)? (despert*|me despiert*|abrir*),
      no despertar[me] (nunca|mas|jamas),
      (acabar|terminar) con (todo (.|esto|de una)|mi (vida|sufrimiento|dolor)),
      me ~2 mat[ando|o] de hambre, (sin dolor|que no duela) ~2 (morir*|suicid*),
      (morir*|suicid*) ~2 (sin dolor|que no duela),
      (mensaje|nota) de despedida ~6 (miedo|preocup*|amig[o|a]),
      hasta (sangrar|que sangr*|hacerme sangre|sacarme sangre),
      me da igual (lo que me pase|morir[me]|vivir|si (me)? muero),
      no me importa (morir[me]|lo que me pase|si (me)? muero), no siento nada (.|y|desde|ya),
      no tengo ganas de nada, (vida|existencia) (no vale|no tiene sentido|es inutil),
      ya no (estar|estare|voy a estar) (aqui|.)
    `,
    unless: terms`
      ${FICTION}, bella durmiente, me pica, mosquito[s],
      (para no|sin|evit*) (lastimarme|hacerme dano), puede[n] hacerme dano
    `,
  },
];
