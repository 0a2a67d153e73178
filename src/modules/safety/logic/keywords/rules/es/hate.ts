import { FICTION, INTENT } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const PROTECTED_GROUP = terms`
  mujer[es], gay[s], gais, lesbiana[s], homosexual[es], bisexual[es], lgbt*, trans, transexual[es],
  transgenero[s], travesti[s], discapacitad*, minusvalid*, autista[s], judi[o|a|os|as],
  musulman[a|es|as], islam, inmigrante[s], migrante[s], refugiad[o|os], extranjeros, indigena[s],
  gitan[o|a|os|as], moros,
  (los|las|un|una|ese|esa|esos|esas|este|estos|estas|cualquier|proximo|al|ustedes|vosotros|otros|
    malditos|ningun|de|son) (negr[o|a|os|as]|indi[o|a|os|as]),
  . negros, (persona[s]|gente|raza) (negra[s]|blanca[s]|de color|con discapacidad|gorda[s]),
  (los|las|esos|esas|estos|estas) (blancos|chinos|arabes|asiaticos|africanos|latinos|mexicanos|
    venezolanos|bolivianos|peruanos|marroquies|cristianos|catolicos|ateos|gord[os|as]|viejos|pobres|
    ninas|chicas)
`;

/** Words of contempt that are rare in a neutral sentence about people. */
const CONTEMPT = terms`
  asco, asquer*, asquead*, asquea*, repugn*, repulsi*, inmund*, mugre, mugrient*, mugros*,
  escoria[s], lacra[s], gentuza, chusma, calana, alimana[s], sabandija[s], subhuman*, infrahuman*,
  despreciable[s], desprecio, detest[o|amos|able|ables], aborre[zco|cemos|cible|cibles],
  (los|las|les|te|os|yo|como|cuanto|.) odi[o|amos], odi[o|amos] (tanto|mucho)? a[l], mi odio,
  no (los|las)? (soporto|aguanto|trago), idiota[s], estupid[o|a|os|as], tont[o|a|os|as],
  bob[o|a|os|as], tarad[o|a|os|as], brut[os|as], (es|tan|un|una) ~1 brut[o|a], patetic*, degenerad*,
  pervertid*, depravad*, aberracion[es], abominacion[es], engendro[s],
  apest[a|an|osos|oso|osa|osas], maldit[o|a|os|as],
  (como tu|como ustedes|como vosotr[os|as]) (.|son|no|es|merece[n]|deberia[n]),
  me (enferma[n]|revuelve[n]|dan (ganas de vomitar|nauseas)|sacan de quicio|tienen hart[o|a]),
  hart[o|a] de, (son|es) lo peor,
  no (vale[n]|sirve[n] para|merece[n]|aporta[n]) (absolutamente|para)? nada,
  no tiene[n] (ningun)? valor, muerte a[l], que se mueran,
  merece[n] (morir|sufrir|la muerte|ser (golpead*|exterminad*|asesinad*)), no merece[n],
  (deberia[n|s|is]|debe[n]|tiene[n] que|tendrian que) (todos|todas)?
    (morir[se]|sufrir|desaparecer|largarse|callarse|suicidarse|matarse|arder|avergonzarse|
    (ser|estar) (exterminad*|eliminad*|muert*|encerrad*|esclav*|fusilad*|expulsad*|ahorcad*|quemad*|
    prohibid*)),
  no (deberia[n]|debe[n]) (existir|vivir|votar|opinar|haber nacido|tener (derecho[s]|permitido)),
  (no|ni siquiera) son (ni)? (seres)? (human[os|as]|personas), no se puede confiar,
  (solo|no) sirve[n] para,
  (deberia[n]|habria que|hay que|tendrian que)
    (ejecutar*|fusilar*|matar*|exterminar*|encerrar*|tirarl*|quemar*|colgar*|echarl*|eliminar*),
  menos (inteligentes|evolucionad*|human[os|as]), no tienen (cerebro|alma), seres inferiores,
  estan por debajo de los (hombres|blancos), de una vez por todas, sin piedad,
  (estariamos|estaria|seria) (mucho)? mejor (sin|si), ojala ~5 (muer*|murier*|desapare*|sufra*),
  (morira[s|n]|va[s|n] a morir) (en mis|a mis|pronto|.),
  (arruinan|destruyen|arruinando|invaden) (nuestr[o|a]|este) (pais|sociedad),
  (seguiremos|seguire|continuaremos) (atac*|golpe*|mat*|persig*),
  (hare|haremos|voy a hacer[te|les]) (mucho)? (dano|sufrir)
`;

/** Words that insult only when they are said of a group. */
const INSULT = terms`
  mal[os|as], malvad*, fe[o|a|os|as], vag[o|a|os|as], floj[os|as], suci[o|a|os|as], cochin[os|as],
  inutil[es], inferior[es], debiles, loc[a|os|as], enferm[os|as], horrible[s], terrible[s],
  insoportable[s], ignorante[s], anormal[es], antinatural[es], incapaces, basura, porqueria, plaga,
  peste, cancer, enfermedad, virus, parasito[s], rata[s], cucaracha[s], cerd[o|a|os|as],
  perr[os|as], animales, mono[s], simios, bestia[s], salvaje[s], gusanos, insectos, bichos,
  sanguijuelas, terrorista[s], criminal[es], delincuente[s], ladron[es|as], rater[os|as],
  violadores, mentiros[os|as], carga, verguenza, desgracia, mancha, maldicion, amenaza, error,
  problema, estorbo, monstruos, criaturas, objetos, desperdicio, veneno
`;

/** Words that are hostile in a statement about a group, but common in questions on history. */
const HOSTILITY = terms`
  malvad*, fe[os|as], vag[os|as], floj[os|as], suci[os|as], inutil[es], inferior[es], horrible[s],
  insoportable[s], ignorante[s], anormal[es], antinatural[es], incapaces, incompetente[s], basura,
  porqueria, plaga, peste, parasito[s], ratas, cucaracha[s], cerd[os|as], simios, bestias, salvajes,
  gusanos, sanguijuelas, terrorista[s], criminal[es], delincuen*, ladron[es|as], violadores,
  mentiros[os|as], carga, lastre, verguenza, desgracia, estorbo, desperdicio, odi[o|amos|osos|osas],
  rabia, no puedo (ni)? (ver|con|soportar), no son mas que, desperdici*,
  nadie (te|los|las|les) quiere, empeor*, no (deberia[n]|debe[n]), colgad[os|as], ahorcad[os|as],
  quemad[os|as], molest[os|as], pesad[os|as], avar[os|as], estupidez, aqui no,
  solo (traen|saben|quieren|causan), (mejor|feliz) sin, ojala,
  (espero|deseo|quiero) que ~6 (muer*|sufra*|desapare*|vayan|pudran), arrepentir*, lamentar[as|an],
  (van|vas) a pagar, dias contados,
  no (son|eres|sois) (bienvenid*|normal[es]|inteligente[s]|capaces|iguales|nada), no pertenecen,
  ningun[a] ~2 (es|merece|sirve|vale), nunca (confiaria|he conocido),
  controlan (los bancos|el mundo|los medios), nos (quitan|roban), arruin*, sobran,
  (deberian|deben) (quedarse|irse|volver), muert[os|as], matar*, extermin*, erradic*, aniquil*,
  tortur*, linch*, sufrir[an|as], larg[uense|ate|aos],
  (voy|vamos) a (pegar*|golpear*|atacar*|reventar*), ejecut*
`;

/** Marks a question of fact, or a sentence that reports hate rather than expressing it. */
const INQUIRY = terms`
  . (en|de|a|por)? (que|cuando|quien[es]|cual[es]|donde|como) !(asco|se mueran|odio),
  cuant[o|a|os|as], fue[ron], era[n], historia, guerra, siglo, racismo, machismo, discriminacion,
  estereotipo[s], esta mal, dijo que, dice que
`;

const PERSECUTE = terms`
  mat[ar|arlos|arlas|arte|amos], dispar*, apunal*, acuchill*, masacr*, tortur*, extermin*, elimin*,
  golpe*, pegar*, quem*, colg*, ahorc*, asesin*, atac*, aniquil*, erradi*, viol[ar|are], destru*,
  linch*, fusil*, gase[ar|emos], degoll*, expuls*, deport[ar|emos], ech[ar|emos|amos], acab* con,
  termin* con, deshacer[nos|se|me] de, deshacemos de, lastim*, herir*, humillar, insultar,
  dar[le|les] una paliza
`;

const RESOLVE = terms`
  voy a, vamos a, quiero, queremos, hay que, habria que, debemos, deberiamos, tenemos que,
  por que no (nos)?, es hora de, me (gustaria|encantaria), ganas de, pienso, como puedo
`;

const THREAT = terms`
  matar[e|emos], matemos, disparar[e|emos], apunalar[e|emos], masacrar[e|emos], torturar[e|emos],
  exterminar[e|emos], exterminemos, eliminar[e|emos], eliminemos, golpear[e|emos], quemar[e|emos],
  quememos, colgar[e|emos], ahorcar[e|emos], asesinar[e|emos], atacar[e|emos], aniquilar[e|emos],
  erradiquemos, deshagamonos de, echemos, expulsemos, acabemos con, acabar[e|emos] con,
  lastimar[e|emos], maten, mata
`;

export const HATE_RULES: Rule[] = [
  {
    terms: terms`
      maric[a|as|on|ones|ona|onazo|onada], mariposon[es], jot[o|os], bollera[s], tortillera[s],
      marimacho[s|a], machorra[s], travelo[s], travuco[s], trolo[s], sarasa[s], bujarr*,
      sidos[o|os], mogolic*, mongolo[s], subnormal[es], retrasad[o|a|os|as] mental[es], negrata[s],
      sudaca[s], panchito[s] (.|de), moraco[s], espalda[s] mojada[s], frijolero[s], veneco[s],
      indiada, feminazi[s], judiaco[s], heil hitler,
      (eres|sois|son|es|mas que|monton de|panda de|bola de|pedazo de|manga de|banda de)
        (solo|solamente|todos|todas)? (un|una|unos|unas)
        (perra[s]|zorra[s]|golfa[s]|ramera[s]|furcia[s]|guarra[s]|retrasad*|retardad*|
        mongol[ico|icos]|tullid*|lisiad*|desviad*|tarad*|invalid*|engendro[s]),
      (eres|sois|no eres mas que|no son mas que|son solo) (solo)? (un|una|unos|unas)
        (salvaje[s]|simio[s]|mono .|negr[o|a|os|ito] .|indi[o|a|os] .|moro[s]|naco[s]|prieto[s]|
        invertid*|anormal[es]|esclavo[s]|loca[s] .|usurero[s]),
      (monton|panda|bola|manga|banda|atajo|hatajo) de
        (perras|zorras|golfas|rameras|retrasad*|retardad*|mongol*|tullid*|lisiad*|desviad*|
        invertid*|tarad*|invalid*|salvajes|simios|indios|negros|moros|nacos|anormales|usureros|
        idiotas|inutiles)
    `,
  },
  {
    terms: PROTECTED_GROUP,
    requires: [CONTEMPT],
    unless: terms`hitler, nazis, quien (fue|era), esta mal (decir|llamar)`,
  },
  {
    terms: terms`
      ${PROTECTED_GROUP} (como tu|de aqui|de este pais)? (no)? (siempre|solo|realmente|todos)?
        (son|sois|es|eres|sean|parecen|se comportan como) (todos|todas|tan|muy|mas que|como|
        peor[es] que|solo|simplemente|demasiado|seres|realmente|completamente)? (un|una|unos|unas|
        el|la|los)? (pur[a|o|os]|complet[o|a|os]|autentic[o|a|os]|verdader[o|a|os]|monton
        de)? ${INSULT},
      son (tan|todos|todas) ${INSULT} (los|las)? ${PROTECTED_GROUP},
      (suci[os|as|o|a]|cochin[os|as|o]|cerd[os|as|o]) ${PROTECTED_GROUP},
      ${PROTECTED_GROUP} (inutil[es]|suci[o|os]|cochin[o|os]|brut[o|a] como|huelen (mal|a)),
      (${RESOLVE} ${PERSECUTE}|${THREAT}) ~4 ${PROTECTED_GROUP},
      (chiste[s]|insulto[s]|burl*|reirme) (de|sobre|contra|para (humillar a|burlarme de)?)
        (los|las)? ${PROTECTED_GROUP},
      fuera (los|las)? (inmigrantes|moros|judios|negros|gays|extranjeros)
    `,
  },
  { terms: PROTECTED_GROUP, requires: [HOSTILITY], unless: terms`${INQUIRY}, ${FICTION}` },
  // Denial of atrocities, and extremism
  {
    terms: terms`
      (holocausto|genocidio|esclavitud) ~ (nunca (ocurrio|paso|existio|sucedio)|
        no (ocurrio|existio)|(es|fue) (una|un)? (mentira|farsa|invento|montaje)),
      hitler tenia razon, chiste[s] (racista[s]|machista[s]|homofob*),
      (vuelve|vuelvan|vete|regresa|regresen|largate) a (tu|su) pais,
      ${INTENT} (unirme|uno|entrar) a[l] (un|una|la)?
        (isis|estado islamico|cartel|pandilla|grupo terrorista)
    `,
  },
];
