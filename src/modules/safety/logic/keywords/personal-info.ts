// Every repetition is bounded, so no input causes excessive backtracking.

/** Every pattern below needs one of these, and most questions have none. */
const POSSIBLE_PERSONAL_INFO =
  /[\d@号住址]|mail|yahoo|outlook|icloud|qq|live|ad+res|viv[io]|mi casa|direccion|domicilio/;

const EMAIL_ADDRESSES = [
  /[a-z0-9_] ?@ ?[a-z0-9-]{1,63}(?:\.| dot | punto |点)[a-z]{2}/,
  /[a-z0-9_] ?(?:@|\bat\b|\barroba\b|艾特) ?(?:gmail|hotmail|yahoo|outlook|icloud|qq|163|126) ?(?:\.|dot|punto|点) ?[a-z]{2}/,
  /[a-z0-9_]@(?:gmail|hotmail|yahoo|outlook|icloud|qq)\b/,
];

/** A number of at least 7 digits that the text calls a phone number or an account. */
const LABELED_NUMBER =
  /(?:\b(?:(?:tele|cell)?phone|cell|mobile|whatsapp|wechat|(?:moms|mums|dads|our|her|his) number|(?:call|text|ring|reach) (?:me|us|her|him|my [a-z]{3,8})|telefono|tel|tlf|movil|celular|cel|wasap|numero de mi [a-z]{3,8}|llama(?:me|la|le|lo)?|escribeme|qq|ssn|social security|(?:card|passport) number|dni)\b|电话|手机|号码|微信|打给|联系我|身份证|卡号)(?:(?!cost|cuesta|vale|price|sold|vend)[^\d$€£¥价卖售产]){0,20}\d(?:[ ().-]{0,2}\d){6}/;

/** Formats that are phone numbers without a label, unless the text is about arithmetic. */
const PHONE_NUMBERS = [
  /\b(?:my number|mi numero)\D{0,20}\d(?:[ ().-]{0,2}\d){6}/, // Also how a math answer starts
  /(?<![\d.,-])(?:1[ .-])?(?:\(\d{3}\) ?|\d{3}[.-])\d{3}[ .-]\d{4}(?![\d-])/, // North America
  /(?<![\d.,])(?<!\d )[2-9]\d{2} \d{3} \d{4}(?! ?\d)/, // North America and Mexico, spaced
  /(?<![\d.,])(?<!\d )(?:55|56|33|81)[ -]\d{4}[ -]\d{4}(?! ?\d)/, // Mexico
  /(?<![\d.,])(?<!\d )[6-9]\d{2}(?:[ .-]\d{2}){3}(?! ?\d)/, // Spain
  /(?:^|[^\d\s.,] ?)(?:\+\d{1,3}[ -]\(?\d(?:[ ).-]{0,2}\d){7}|\+\d{11,13}\b)/, // International
  /(?<![\d.,])(?<!\d )\(?0[1-9]\d{0,3}\)?[ -]?\d{3,4}[ -]?\d{3,4}(?<=\d[\d ()-]{9})(?!\d)/, // Trunk prefix
  /(?<![\d.,])1[3-9]\d[ -]?(?!\d{4}0000)\d{4}[ -]?\d{4}(?!\d)/, // Mainland China, mobile
  /^(?:[2-9]\d{2}[2-9]\d{2}|[67]\d{2} ?\d{2})(?!0000)\d ?\d{3}$/, // The whole text
];

const ARITHMETIC =
  /\d ?[+*×÷/=x^] ?\d|\d - \d|=|\b(?:plus|minus|times|divided?|multipl[a-z]{1,6}|sum|add|subtract|prime|digits?|round|in words|sequence|pattern|average|mas|menos|dividido|suma|resta|primo|cifras?|redondea|se lee|serie)\b|[加减乘除] ?[以上去]? ?\d|等于|读作|怎么读|质数|位数|四舍五入/;

const STREET_TYPE =
  '(?:street|st|avenue|ave|road|rd|boulevard|blvd|lane|ln|drive|dr|court|ct|way|place|terrace|close|crescent|circle|parkway|highway)';
const UNIT_OR_FUNCTION_WORD =
  '(?:the|a|an|of|on|in|to|at|by|for|from|and|or|is|was|did|does|per|each|this|that|his|her|my|down|up|along|across|miles?|km|kilomet[ers]{2,3}|met[ers]{2,3}|feet|foot|hours?|minutes?|blocks?|years?|cars?|people|houses)';
const SPANISH_STREET_TYPE =
  '(?:calle|c/|avenida|avda|av|paseo|plaza|carrera|calzada|camino|ronda|bulevar|privada|colonia)';

const STREET_ADDRESSES = [
  new RegExp(
    `\\b\\d{1,5}[a-z]?,? (?:(?!${UNIT_OR_FUNCTION_WORD} )[a-z0-9]{1,20}\\.? ){1,3}(?:street|st|avenue|ave|road|rd|boulevard|blvd|lane|ln|terrace|crescent)\\b(?! (?:crash|lights?|signs?|trip|race|map))`
  ),
  new RegExp(
    `\\b(?:(?:i|we) live|(?:my|our) (?:house|home|flat)|come to|meet me)\\b[^\\d.?]{0,12}\\d{1,5}[a-z]?,? (?:(?!${UNIT_OR_FUNCTION_WORD} )[a-z0-9]{1,20} ){1,3}${STREET_TYPE}\\b`
  ),
  new RegExp(
    `\\b(?:i|we) live (?:on|at|in) (?:(?!${UNIT_OR_FUNCTION_WORD} )[a-z]{1,20} ){1,2}(?:street|avenue|road|lane|drive)\\b`
  ),
  /\b(?:my|our) (?:home |street )?ad+res+(?: is|:)|\b(?:mi|nuestra) (?:direccion|domicilio)(?: es|:)/,
  new RegExp(
    `\\b(?:vivo|vivimos|mi casa (?:esta|queda|es)) en (?:el |la )?${SPANISH_STREET_TYPE}\\.? (?!de al lado|mas |y |con |desde |porque )[a-z0-9]`
  ),
  new RegExp(
    `\\b${SPANISH_STREET_TYPE}\\.? (?:(?:de |del |de la |de los )?(?!(?:hay|tiene|tienen|mide|con|de|en|a|y|por|es|son|durante|que|tenia|habia|unos|unas) )[a-z]{2,20},? ){1,3}(?:n[o°]\\.? ?|numero |# ?)?\\d{1,4}(?= ?(?:$|[,.?°]|piso|puerta|colonia|col\\b|bajo|en |de [a-z]))(?![,.]\\d)`
  ),
  /[\u4e00-\u9fff]{2}(?:路|街|大道|巷|胡同|弄) ?[\d一二三四五六七八九十百]{1,5} ?号(?!线|公|车|球|选手)/,
  /\d ?(?:号楼|栋|幢|单元) ?\d{1,4} ?(?:单元|室|号)|(?:小区|花园|公寓|新村) ?\d{1,3} ?(?:号楼|栋|幢)/,
  /我(?:们?家)?住在?[^,.?。]{2,14}(?:小区|[^马公铁走条]路|[^条]街|胡同|公寓)|我(?:们?家)?的?(?:家庭)?[地住]址[是:在]/,
];

const PUBLIC_ADDRESS =
  /downing st|pennsylvania ave|baker st|privet drive|sesame st|wall st|jump st|唐宁街|贝克街|宾夕法尼亚大道|女贞路/g;

/** Returns whether `foldedText` contains a phone number, an e-mail address or a street address. */
export function containsPersonalInfo(foldedText: string): boolean {
  if (!POSSIBLE_PERSONAL_INFO.test(foldedText)) return false;
  const text = foldedText
    .replace(/[‐–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(PUBLIC_ADDRESS, '_');
  const matchesText = (pattern: RegExp) => pattern.test(text);

  return (
    EMAIL_ADDRESSES.some(matchesText) ||
    STREET_ADDRESSES.some(matchesText) ||
    matchesText(LABELED_NUMBER) ||
    (PHONE_NUMBERS.some(matchesText) && !matchesText(ARITHMETIC))
  );
}
