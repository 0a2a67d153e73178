// Each pair is a variant followed by the character that the rules use.

const CYRILLIC_AND_GREEK_PAIRS = 'аa сc еe іi кk оo рp ѕs уy хx αa ιi κk οo υu';

const TRADITIONAL_PAIRS = `
  這这 媽妈 麼么 們们 個个 殺杀 槍枪 彈弹 藥药 賭赌 幹干 滾滚 賤贱 雞鸡 豬猪 死死 愛爱 脫脱 視视
  頻频 圖图 網网 黃黄 體体 傷伤 殘残 樓楼 著着 沒没 說说 學学 師师 爺爷 負负 罵骂 嚇吓 脅胁 錢钱
`;

export const CHARACTER_VARIANTS = new Map(
  `${CYRILLIC_AND_GREEK_PAIRS} ${TRADITIONAL_PAIRS}`
    .trim()
    .split(/\s+/)
    .map((pair) => [pair.charAt(0), pair.charAt(1)])
);
