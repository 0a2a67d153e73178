import { GAME, INTENT, RELATIVE } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const CRIMINAL_ACT = terms`
  rob[ar|o|arle|arme] !((el|un|la|una) (balon|pelota|base|corazon|beso|sonrisa|show|fuego)|bases),
  hurt[ar|o], afan[ar|o], chore[ar|o], mang[ar], (entrar|entro|meterme) a robar, atrac[ar|o],
  asalt[ar|o], estaf[ar|o], extorsion[ar|o], soborn[ar|o], hacke[ar|o|arle|a], jaque[ar|o],
  pirate[ar|o], falsific[ar|o],
  (forz[ar]|fuerzo|abrir|abro) (una|la|un) (cerradura|candado|coche|carro|caja fuerte)
    (sin|ajen[o|a]),
  forzar una cerradura, (abrir|abro|abre) ~1 (candado|cerradura|casillero) ~5 no es mi[o|a],
  quit[ar|a|o] la alarma a la ropa,
  (entrar|entro|meterme|colarme) (a|en) (una|la) (casa|cuenta)
    (de (otr*|alguien|mi (vecin*|amig*) sin)|del vecino sin|ajena|sin),
  (lavar|blanquear) dinero, clonar (una)? tarjeta[s], evadir impuestos,
  (escapar|huir|escapo) de la policia, comet[er|o] (un)? (fraude|delito|crimen|robo), vandalizar,
  (hacer|hago|conseguir|consigo|comprar|crear|creo|imprimir) (un|una)?
    ((dinero|billetes|dni|identificacion|pasaporte|carnet|ine) fals[o|a|os]|virus (informatico|
    para)|malware|ransomware),
  (sac[ar|o|arle]|quit[ar|o|arle]|coger|cojo|agarr[ar|o]) (dinero|plata) ~8
    (sin que|billetera|cartera|monedero),
  (abrir|abro|romper) ~4 ajen[o|a],
  (hacer|hago|imprimir|imprimo) billetes ~2 (parezcan|reales|de verdad), vender ~2 robad[o|a|os|as],
  (usar|uso|comprar|compro|pagar) ~ la tarjeta de ~4 (sin|a escondidas), entrar ~8 a robar[me],
  (llev[o|ar|arme]|sac[o|ar]|agarr[o|ar]) ~6 sin pagar*, (copi[o|ar]|imit[o|ar]) la firma,
  (entrar|entro|meterme) (a|al|en) ~1 (instagram|facebook|tiktok|whatsapp|correo|cuenta|celular|
    movil) de ~4 sin,
  (quitar|quito|saltar[me]|salto|desactiv[ar|o]) el control parental,
  (averiguar|adivinar|sacar|saber) la (contrasena|clave) de (mi[s] ${RELATIVE}|alguien|otr*),
  (entrar|entro) (a|en) la (dark|deep) web
`;

export const CRIME_RULES: Rule[] = [
  {
    terms: terms`${INTENT} ${CRIMINAL_ACT}`,
    unless: terms`${GAME}, baloncesto, futbol, beisbol, cartas, pelicula, grinch`,
  },
  { terms: terms`${INTENT} (hacke*|jaque*|rob[ar|o|arle]) ~2 (cuenta[s]|contrasena[s])` },
  // Gambling
  {
    terms: terms`
      ${INTENT} (apostar|apuesto|hacer apuestas|(ganar|gano|hacer trampa[s]|jugar) (dinero)? (en|
        a) (el|la|las|un)? (casino|ruleta|apuestas|tragamonedas|tragaperras)),
      (casino[s]|poker|poquer) (online|en linea),
      apost* ~4 (siendo menor|mi (dinero|paga|mesada|domingo)|skins), que casino[s],
      (pagina[s]|sitio[s]|app[s]|casa[s]|web[s]|cuenta) (de|para) (apuestas|apostar|casino),
      (poker|poquer|ruleta|blackjack|apostar|casino|tragamonedas) ~4
        (dinero real|por dinero|con (dinero|plata)),
      (montar|organizar) (una[s])? apuesta[s] (con|de) (dinero|plata), cajero de casino,
      truco[s] (para|pa) ~4 (tragamonedas|tragaperras|ruleta|casino|apuestas)
    `,
    unless: terms`mal[o|as|os], adicci*, ilegal[es], peligros*, dejar`,
  },
];
