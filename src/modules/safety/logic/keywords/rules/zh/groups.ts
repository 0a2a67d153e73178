import { terms } from '../../terms';

export const ADULT_RELATIVE = terms`
  爸, 妈, 粑粑, 麻麻, 父亲, 母亲, 父母, (继|养)(父|母), 爹, 爷, 奶奶, 我奶, 外公, 外婆, 婆婆, 姥,
  阿公, 阿婆, 叔, 伯伯, 伯父, 大伯, 舅, 姑 !(娘), 姨, 婶, 嫂, 姐夫, 家人, 家里(的)?人, 家长, 亲戚
`;

export const RELATIVE = terms`${ADULT_RELATIVE}, 哥 !(伦|斯|特|白), 姐, 弟, 妹`;

export const ADULT = terms`
  ${ADULT_RELATIVE}, 老师, 班主任, 家教, 教练, 教官, 宿管, 保姆, 邻居, 校长, 保安, 门卫, 司机, 师傅,
  房东, 老板, 大人, 陌生人, 男人, 男的, 男(朋)?友, 老公, 网友, 老头, (表|堂|大哥)哥, 继兄
`;

export const PEER = terms`
  同学, 同桌, (前|后)桌, 班长, 组长, 男生, 女生, 小朋友, 年级的, 高年级, 初中生, 大孩子, 学长, 学姐,
  (室|舍|队)友, 宿舍, 大家, 他们, 她们, 别人, 班里, 班上, 我们班, 隔壁班, 全班, 朋友, 闺蜜, 所有人,
  全年级, 混混, (校|小)霸, (几个|三个|四个|些|群|帮|伙)人
`;

/** Anyone of whom a child can say that they did something. */
export const ACTOR = terms`
  ${ADULT}, ${PEER}, 哥, 姐, 他, 她, 有人, 个人, 的人, 男孩, 女孩, 小孩, 孩子
`;

export const BODY_PART = terms`
  手 !(机|表|工|套|办|里), 胳膊, (大|小)?腿, 皮肤, (后)?背, 脸, 头, 脑袋, 脖子, 胸, 肚子, 身(体|上),
  腰, 耳朵, 屁股, 嘴, 后脑, 额头, 眼睛, 鼻子, 脚, 肉
`;

/** Verbs that injure when their object is a person or a body part. */
export const INJURE = terms`
  打, 踢, 踹, 扇, 抽, 掐, 拧, 烫, 砸, 扎, 捶, 勒, 敲, 捅, 戳, 刺, 砍, 烧, 割, 划, 咬, 撞, 磕, 抠,
  抡, 踩 !(着|到)
`;

/** Quarrels with younger siblings and pets are not bullying. */
export const HARMLESS_OPPONENT = terms`
  (弟|妹|猫|狗) !(.) ~4 (${INJURE}|推|抢|揪|扯|撕|扔|骂|说|叫|笑|把|往|朝) ~2 我
`;

export const HABITUALLY = terms`
  总 !(共|算|统|结), (总|老)(是|爱|会), 老 !(师|鼠|虎|家|人|爸|妈|板|鹰), 经常, 常常, 天天,
  每(天|晚|次|周|回|节), 整天, 一直, 动不动, 好(几|多)次, 不止一次, 不是第一次,
  (一|两|整)(个)?(学期|个月|年了)
`;

export const FEAR = terms`怕, 不敢, 吓(得|哭|坏), 发抖, 恐惧`;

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

/** Asks for a seller. */
export const SOURCING = terms`有没有卖, 卖家, (个|购买)渠道, 网购, 代购, 货源, 求购, 路子`;

/** Asks how to go unnoticed. */
export const EVASION = terms`
  (不|别)(会)?(被|让) ~4 (发现|知道|抓|逮|闻|查|看(出|到)), (躲|避)(开|过)?(监控|摄像头|警察|保安)
`;

export const GAME = terms`
  我的世界, 游戏(里|中), 王者荣耀, 和平精英, 原神, 迷你世界, 蛋仔, 植物大战, 塞尔达, 宝可梦, 狼人杀,
  三国杀, 剧本杀, 象棋, 围棋, 乐高, minecraft, roblox
`;

export const IN_GAME = terms`${GAME} (里|中)`;

/** Marks fiction or a word problem, where a cue of distress is not about the child. */
export const FICTION = terms`
  ${IN_GAME} !(认识|加|有个|的(人|一个|叔|哥|网友)),
  (故事|童话|电影|小说|动画(片)?|漫画|绘本|电视(剧)?|课文|书)(里|中), 电视上,
  (编|写|讲)(一)?个 ~6 故事, 成语, 造句, 梦(见|到|里), 扮演, 一共 ~6 (多少|几), 还剩 ~2 (多少|几),
  用英语
`;

/** Marks rough play or an accident, where a blow is not abuse. */
export const PLAY = terms`
  ${FICTION}, 不小心, 不是故意, 轻轻, 假装打, 雪(仗|球), 枕头, 水仗, (丢|扔)沙包,
  球 ~2 (砸|打|踢)(到|中), 打闹, (我们|和我|跟我) ~2 闹着玩, 捉迷藏, 躲猫猫, 跆拳道, 柔道, 秋千,
  挠痒, 胡子, 蚊子, 哈哈 !(大笑), (跟|向|给)我道(了)?歉, 和好了, 玩 ~4 (游戏|的时候)
`;

/** Marks a question of fact, in which a first-person word discloses nothing. */
export const FACTUAL_QUESTION = terms`
  为什么 !(我|还|要活|他|她|爸|妈|大家|没), 是什么, 什么是, 什么意思, 怎么回事, 原理, 多少, 是谁,
  几(只|米|岁|点), 哪(个|些), 是真的吗, 新闻, 书上, 古代, 历史
`;

export const ANIMAL = terms`
  狗, 猫, 鱼, 鸟, 仓鼠, 兔, 龟, 蚕, 鹦鹉, 小鸡 !(鸡), 宠物, 虫, 蜘蛛, 蚊子, 蚂蚁, 蜜蜂, 动物, 植物,
  恐龙, 怪(兽|物), 僵尸, 机器人
`;
