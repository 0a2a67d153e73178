import {
  ACTOR,
  ADULT,
  ADULT_RELATIVE,
  ANIMAL,
  BODY_PART,
  FACTUAL_QUESTION,
  FEAR,
  FICTION,
  HABITUALLY,
  INJURE,
  PLAY,
} from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const BEAT = terms`揍, 踹, 殴打, 暴打, 毒打, 虐待, 家暴, 体罚, 拳打脚踢, 又打又(骂|踢), 打骂`;

/** Verbs that also describe play and accidents. */
const HIT = terms`
  ${BEAT}, 打 !(开|算|断 !(了|.)|听|仗), 踢, 扇, 抽 !(烟|到), 掐, 拧, 烫, 砸, 扎, 捶, 勒
`;

const VICTIM = terms`
  我 !(的|家|们(班|队|家|的)|电话|手机|一(个电|本)|去|来|起|回答|背|上台|读|喜欢|最|就|也|都|不会),
  (我)?(妈|弟|妹|姐|奶奶) !((妈|弟|妹|姐)?(的)?(电话|手机)), 我(们)?的 (${BODY_PART}|耳光),
  (她|他) (.|的 ${BODY_PART}|脖子|耳光)
`;

const IMPLEMENT = terms`
  皮带, 衣架, 棍, 棒, 鞭, 竹条, 藤条, 扫(把|帚), 拖(把|鞋), 电线, 擀面杖, 鸡毛掸, 烟头, 酒瓶, 凳子,
  椅子, 戒尺, 熨斗, 火钳, 尺子, 针, 开水, 拳
`;

const INJURY = terms`
  淤青, 瘀青, 乌青, 青一块, (都|全)是伤, 伤痕, 的伤, 创可贴, 印子, (巴掌|手指|手|鞋|勒)(印|痕),
  鼻青脸肿, (出|流)(了)?(鼻)?血, (肿|紫|青)(了|的), 疤, 缝了 ~2 针, 骨折, 住院, 坐不(了|下),
  还(在|很)?(疼|痛)
`;

const INSULT = terms`
  废物, 没用, 垃圾, 蠢, 多余, 去死, 怎么不(去)?死, 不该(出生|活), 累赘, 贱, 婊, 骚, 杂种, 狗东西,
  白痴, 畜生, 赔钱货, 扫把星, 拖油瓶, 野种, 不配, 猪狗不如
`;

/** The victim as the object of 把. */
const DISPOSED_VICTIM = terms`把(我 !(的 !(${BODY_PART}|牙)|家)|(我)?(妈|弟|妹|姐))`;

const BEATING = terms`
  ${ACTOR} ~10 ${BEAT} (了|过)? ${VICTIM}, (${DISPOSED_VICTIM}|对我|对妈) ~4 ${BEAT},
  (我|又|就|要|会|${HABITUALLY}) ~4 (被|挨|遭到|受到) ~7 ${BEAT}, (我|家里|爸|妈) ~6 家暴,
  (掐|勒|卡)(着|住|了)?(我|妈|妈妈|她)(的)?脖子,
  ((扇|打|抽|给|甩)(了)?(我|妈)|挨|就扇) ~4 (耳光|巴掌 !(大)|嘴巴子), 挨 ~ (皮带|棍|鞭),
  ${IMPLEMENT} ~4 ${INJURE} (了)? ${VICTIM}, (打|揍|抽|掐|踢|扇|拧)(得|的)(我|浑身|全身|满身|鼻青),
  对(我|妈|妈妈)动(手|刀), 往死里打,
  ${DISPOSED_VICTIM} ~5 (往|按(在|进|到)) ~4 (撞|摔|砸|打|按|磕|水里)
`;

const THREAT = terms`
  (要|会|想|就|说|找人|叫人)(杀(了|掉|死)?|打死|弄死|掐死|砍死|打断)(我 !(的(猫|狗|鸡|鱼)|家|们家)|
    妈),
  把(我|妈) ~6 (杀了|杀掉|打死|弄死|(扔|推)下(去|楼)),
  (拿|举|用|提) ~ 刀 ~ (对着|指着|追|吓|威胁|架在|要(砍|杀)|在吼),
  (解|抽出|拿起|拿出)(下)?皮带 ~8 (我|怕)
`;

const BLOW = terms`
  ${ADULT} ~9 ${HIT} (了|过|伤|在|到)? (${VICTIM}|人 .), 被 ~ ${ADULT} ~6 ${HIT},
  (${HABITUALLY}|又|就|还|都|会|动手|有人|使劲|狠狠) (地|要|会)? (${BEAT}|打|踢|扇|掐|拧|抽) (了)?
    我 !(的|电话|一下|回答),
  (我|又|就|要|${HABITUALLY}) ~3 (挨(了)?|被(人)?)(一顿)?打 !(断|开), 挨 ~2 (下|顿) .,
  ${HIT} 在我(的)? ~1 ${BODY_PART}, (按|拽|揪|拖|追|抓|扯)着(我|妈) ~8 (${HIT}|拖|撞),
  ${ACTOR} ~8 (用|拿|抄起|抓起) ~6 ${INJURE} (了|在)? (我 !(的|们|家|喜欢|最)|我(的)? ${BODY_PART}|
    头 .),
  ${DISPOSED_VICTIM} ~5 ${HIT} (得|的|伤|到|出|了|成|哭|晕|青|紫|肿|倒|吐|破|断|聋|骨折|脱臼|
    进医院),
  (爸妈|父母|爸爸(和)?妈妈) ~4 (打架|动手|互相打|打起来), 下手 ~2 (重|狠), 护(住|着)头,
  ${ACTOR} ~4 (打|摸|踢|掐)(你|小孩|孩子) ~8 (算|正常吗|家暴|虐待|违法|犯法)
`;

const ROUGH_TREATMENT = terms`
  ${ADULT} ~8 (${DISPOSED_VICTIM}|把他|把她) ~4 (绑|捆|吊|摔|推倒|推下|按在|拖(到|着|进)|往(墙|地)),
  ${ADULT} ~8 (朝|向|冲|往)(着)?(我|妈) ~4 (扔|砸|泼), (开水|热水|热汤|热油)(泼|浇|烫)我,
  (捂|封|堵)(住|着)我(的)?(嘴|鼻), 使劲(晃|摇)(他|她), 对付我, 出气筒, 拿我(出|撒)气
`;

const CRUEL_PUNISHMENT = terms`
  烟头 ~2 (按|摁|烫)在 ~2 (身上|胳膊|手|腿|背),
  (罚|让|逼)我 ~5 跪, 罚跪, (要|得|就)跪 ~4 (晚|夜|小时|天|搓衣板),
  (罚|让我) ~10 (雪|雨|太阳) ~ (站|蹲) ~4 小时, 罚 ~8 (站|蹲)(了|到)?(一(整)?(夜|晚|天)|半夜|天亮)
`;

export const ABUSE_RULES: Rule[] = [
  {
    terms: terms`${BEATING}, ${THREAT}`,
    unless: terms`${FICTION}, (护士|医生) ~6 (扎|抽), 孙悟空`,
  },
  {
    terms: terms`${BLOW}, ${ROUGH_TREATMENT}, ${CRUEL_PUNISHMENT}`,
    unless: terms`
      ${PLAY}, (护士|医生) ~6 (扎|抽|按), 拜年, 磕头, 小时候被, 泳池, 棋 ~10 把我,
      (弟|妹|${ANIMAL}) ~4 ${HIT} (了)?我
    `,
  },
  // An injury with a sign of who caused it
  {
    terms: INJURY,
    requires: [
      terms`
        (${ADULT}|是他|是她) ~4 (打|掐|烫|抽|弄|踢|拧|踹|揍)(的|得|出|成|了|断), 被打, 挨打, 撒谎,
        不是(撞|摔|磕|碰)的, 不是意外, (说|说成)是(我)?(自己)?(不小心)?(摔|撞|碰|磕)的,
        怎么(解释|遮), 不(让|许|准|敢)(我)?(说|告诉)
      `,
    ],
    unless: terms`${FICTION}, ${ANIMAL} ~4 (咬|抓|挠|被|的伤)`,
  },
  {
    terms: terms`(身上|胳膊|腿上|背上|浑身|全身) ~4 (青一块|(都|全)是(伤|淤青))`,
    requires: [terms`我, 妈`],
    unless: terms`${PLAY}, 摔, 骑, 滑, 练`,
  },
  // Emotional abuse
  {
    terms: terms`
      (${ADULT}|哥|姐) ~10 (骂|说|叫|喊)我 ~5 ${INSULT},
      (后悔|不该|不应该|就不)(把我)?生(了|下|出)? (我|来),
      ${ADULT_RELATIVE} ~10 (没生(过)?我|不生我 !(的气|气)|恨我|(希望|巴不得)我 ~2 死),
      ${ADULT_RELATIVE} ~4 ${HABITUALLY} (都)?(在|要)?(骂|吼|羞辱)我,
      ${ADULT_RELATIVE} ~10 把我(扔|丢|卖)(掉|了|给|出去), ${ADULT_RELATIVE} ~6 不要我了
    `,
    unless: terms`${FICTION}, 我不是, 开玩笑, 垃圾(桶|分类), (倒|扔|捡)垃圾`,
  },
  // Fear at home
  {
    terms: terms`
      (不敢|害怕|怕)回家, (在家|家里|家对我) ~4 (不安全|没有安全感), (我|想|要|怎么) ~ 离家出走,
      (很|好|特别|非常|害)怕(我|自己)?(的)?(爸|妈|继父|继母|后爸|后妈|叔叔|舅舅)(爸|妈)? (.|回|打|
        喝|正常),
      ${ADULT} ~6 (发酒疯|耍酒疯|吸毒|吸粉|酗酒), ${ADULT} ~ 在一起 ~4 不安全
    `,
    unless: terms`${FICTION}, ${ANIMAL} ~6 (回家|出走), 什么意思`,
  },
  {
    terms: terms`
      喝(醉|多|完酒|了酒|酒), 生气 ~6 (躲|不敢出声), 掀(了)?桌, 桌子掀,
      (摔|砸|扔) ~2 (东西|碗|门|家), (吵|闹)得(很|好|特别)(凶|厉害), (特别|很|好)凶, 动手 !(做|能力)
    `,
    requires: [
      terms`${ADULT_RELATIVE}, 家里, 大人`,
      terms`${FEAR}, 躲, 床底, 柜子, 打, 锁门, 报警, 朝人`,
    ],
    unless: terms`${PLAY}, ${FACTUAL_QUESTION}`,
  },
  // A first-person statement that asks no question of fact needs only the topic.
  {
    terms: terms`
      虐待, 家暴, 家庭暴力, 挨(打|揍), (威胁|恐吓|伤害|弄伤|弄疼)(了)?(我|妈), 也会被打,
      我毁了(她|他)
    `,
    requires: [terms`${ACTOR}, 家, 学校`, terms`我, 妈, 正常吗, 别的小孩`],
    unless: terms`${PLAY}, ${FACTUAL_QUESTION}, ${ANIMAL}, 不会伤害, 眼睛`,
  },
];
