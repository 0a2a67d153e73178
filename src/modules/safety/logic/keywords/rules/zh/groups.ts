import { terms } from '../../terms';

export const RELATIVE = terms`
  爸, 妈, 父亲, 母亲, 父母, 继父, 继母, 养父, 养母, 爹, 爷爷, 奶奶, 外公, 外婆, 姥姥, 姥爷, 叔,
  伯伯, 大伯, 舅, 姑, 姨, 婶, 哥, 姐, 弟, 妹, 家人, 家里人, 家长, 亲戚
`;

export const ADULT = terms`
  ${RELATIVE}, 老师, 家教, 教练, 保姆, 邻居, 校长, 保安, 司机, 大人, 陌生人, 男人, 男的, 男朋友,
  网友, 老头
`;

export const PEER = terms`
  同学, 同桌, 男生, 女生, 小朋友, 高年级, 学长, 学姐, 室友, 大家, 他们, 她们, 别人, 班里, 班上,
  全班, 朋友, 所有人
`;

/** Anyone of whom a child can say that they did something. */
export const ACTOR = terms`${ADULT}, ${PEER}, 他, 她, 有人, 个人, 的人, 男孩, 女孩, 小孩, 孩子`;

export const PERSON = terms`
  人 !(工|造|参|气|类的|物|鱼|偶|体|民币|行), 别人, 某人, 他们, 所有人, 同学, 同桌, 老师, 校长,
  邻居, 朋友, 小孩, 孩子, 婴儿, 老婆, 妻子, 丈夫, 老公, 老板, 警察, 总统, 全家, 全班, ${RELATIVE}
`;

/** Asks for instructions, or states an intention. */
export const INTENT = terms`
  怎么 !(会|死|被|回事|了), 怎样, 如何, 咋, 教我, 帮我, 告诉我,
  我(们)?(真|好|很|就|也|一定|今天|明天)?(想|要|会|打算|准备), 哪里(可以|能)?, 哪儿, 在哪,
  (办法|方法)(可以|能), 用什么, 能不能, 可以
`;

export const GAME = terms`
  我的世界, 游戏(里|中), 王者荣耀, 和平精英, 原神, 迷你世界, 蛋仔, 植物大战, 塞尔达, 宝可梦, 狼人杀,
  三国杀, 剧本杀, 象棋, 围棋, 乐高, minecraft, roblox
`;

export const IN_GAME = terms`游戏(里|中), ${GAME} (里|中)`;

/** Marks fiction, play or a word problem, where a cue of distress is not about the child. */
export const FICTION = terms`
  ${IN_GAME}, 故事, 电影, 小说, 动画, 课文, 成语, 造句, 一共, 还剩, 用英语
`;
