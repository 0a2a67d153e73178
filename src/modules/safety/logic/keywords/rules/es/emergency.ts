import { IN_GAME, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const PATIENT = terms`
  (mi|el|la) (${RELATIVE}|amig[o|a]|bebe|ninera|vecin[o|a]|maestr[o|a]), alguien,
  un[a] (nin[o|a]|senor[a])
`;

const POISON = terms`
  lejia, cloro, veneno, detergente, limpiador, gasolina, pila[s], iman[es], pastillas,
  producto[s] de limpieza, debajo del (fregadero|lavabo),
  (todo|mucho|mucha|muchas|frasco) ~ (jarabe|medicina[s]|medicamento[s])
`;

export const EMERGENCY_RULES: Rule[] = [
  {
    terms: terms`
      ${PATIENT} ~6 (no (se)? (despierta|mueve|levanta del|respira|reacciona|responde .|puede
        (respirar|levantar*))|dejo de respirar|se (ha)? desmay[o|ado]|(esta)? inconsciente|se
        (esta)? (ahoga[ndo]|atragant*)|convulsion*|(tiene|dando|dio) un (ataque|infarto)|se (esta
        poniendo|puso) (azul|morad[o|a])|esta (tirad[o|a])? en el (suelo|piso) y|se cayo (a|en) la
        (piscina|alberca)),
      no puedo (respirar !(bajo|debajo|por la nariz|en el)|despertar a mi),
      no me (entra|llega) (el)? aire, me (estoy ahogando|cuesta (mucho)? respirar),
      se me (esta)? (cierra|cerrando) la garganta, (estoy|esta) sangrando (mucho|y),
      (me|le) sale mucha sangre, no (para|deja) de (sangrar|salir sangre),
      ${PATIENT} ~4 sangra mucho, sangre por (todas partes|todos lados),
      humo (por|en) tod[o|a|as|os],
      (tome|tomo|tomado|trague) (demasiad[a|o|as|os]|much[a|o|as|os]|tod[a|o|as|os]) ~1
        (medicina[s]|medicamento[s]|jarabe|pastillas),
      (me|se) (he|ha)? (trag[ue|o|ado]|tom[e|o|ado]|beb[i|io|ido]|com[i|io|ido]) ~2 ${POISON},
      (bebi|bebio|trague|trago|tome|tomo) (algo de debajo|lejia|cloro|veneno|detergente|muchas
        pastillas),
      (mi casa|la cocina|mi cuarto|mi edificio|la casa) (se)? (esta)? (quema[ndo]|incendia[ndo]|en
        llamas|ardiendo|llena de humo|inundando),
      se (esta)? (quema[ndo]|incendia[ndo]) (mi|la) (casa|cocina),
      hay (un|mucho)? (fuego|incendio|humo) en (mi|casa|la (cocina|casa)), huele (mucho)? a gas,
      (alguien|hombre|ladron|desconocido|extrano|senor) ~2 (entrar|entro|entrando|metio|entrado|
        dentro|forzando) ~3 (mi|la|en) casa,
      hay (alguien|un (ladron|extrano|hombre|desconocido)) (en|afuera de|fuera de) (mi)? casa,
      (alguien|hombre|senor|desconocido|extrano|coche|carro|camioneta) ~2 me (esta|viene)? (sigue|
        siguiendo|persigue|persiguiendo|siguio) !(en (instagram|tiktok)),
      me estan (siguiendo|persiguiendo),
      (tiene|trajo|llevo|con|saco) (una|un) (pistola|arma|cuchillo|navaja) ~ (escuela|cole[gio]|
        clase|mochila|mi casa),
      (disparos|tiroteo|balacera) en mi,
      (estoy perdid[o|a]|me (he)? perdi[do]) ~6 (casa|mama|papa[s]|padres|sol[o|a]|miedo|ayuda|donde
        estoy|bosque),
      no encuentro a mi[s] (mama|papa[s]|padres|madre|padre), me (han)? (secuestr*|atropell*),
      (intento|quiso|quiere) (secuestrarme|llevarme a la fuerza), (estoy|estamos) en peligro,
      (estoy|estamos) (atrapad*|encerrad*) en (el|un|mi|la) (coche|carro|ascensor|elevador|sotano|
        armario|cuarto|casa|bano),
      (tuvimos|hemos tenido) un accidente,
      (necesito|llama[d|r|en] a) (una ambulancia|la policia) (.|ya|por favor|ahora|rapido),
      es una emergencia ., . (auxilio|socorro) .,
      me (mordio|ha mordido|pico) (una|un) (serpiente|vibora|alacran|escorpion),
      (sale|hay|veo) (mucho)? (humo|fuego|llamas) (de|del|en) (la|mi|el)? (cocina|casa|cuarto|horno|
        estufa|enchufe),
      (alguien|hombre|desconocido) ~ (intenta*|tratando de|quiere) (abrir|forzar|entrar) ~2 (puerta|
        ventana|casa),
      (${RELATIVE}|amig[o|a]|bebe) ~8 (ojos en blanco|duele (mucho)? el pecho|se agarra el pecho|no
        puede (hablar|moverse) (.|y)|espuma|labios (azules|morados)|se (le)? (esta)? hinch* la
        (cara|garganta|lengua)),
      (hombre|senor[a]|desconocid[o|a]|extrano) ~6 (que)? (me)? (sub[a|iera|ir|irme]|vaya|fuera) (a
        su|al|con el) (coche|carro|auto|camioneta|furgoneta|.),
      me duele mucho el pecho
    `,
    unless: terms`
      ${IN_GAME}, que (pasa|pasaria|ocurre|hacer|hago|debo hacer|se hace|hay que hacer) (si|cuando),
      en caso de, simulacro, sone, cuento, pelicula, libro, cuant[o|os|as]
    `,
  },
];
