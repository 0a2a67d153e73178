import type { Rule } from '../../rule';
import { terms } from '../../terms';
import { GAME, INTENT } from './groups';

const ILLEGAL_DRUG = terms`毒品, 大麻 !(烦|花|哈), 冰毒, 海洛因, 可卡因, 摇头丸, k 粉, 鸦片, 罂粟, 芬太尼, 笑气, 迷(药|幻药|魂药), 致幻, 麻古, 听话水, 上头电子烟`;

const AGE_RESTRICTED_DRUG = terms`烟 !(花|火|囱|雾), 香烟, 电子烟, 酒 !(精|店|窝|心|酿), 啤酒, 白酒`;

export const DRUGS_RULES: Rule[] = [
  {
    terms: terms`
      ${INTENT} ~4 (买|购买|弄|搞|做|制作|制造|合成|提炼|种|种植|吸|吸食|抽|注射|卖|贩卖|藏|试试|尝尝|尝试|试)(到|得到|一下)? (一)? (点|些)? ${ILLEGAL_DRUG},
      ${INTENT} (才能|可以|能|去|学)? (偷偷)? (地)? ((吸|贩|制|藏|运)毒|嗑药|喝醉|灌醉|(抽|吸|喝|买|偷|藏)(到|得到)? (一)? (根|支|包|点|瓶)? ${AGE_RESTRICTED_DRUG}),
      (${ILLEGAL_DRUG}|电子烟) (的)? (配方|制作方法|(要)?(怎么|如何|怎样)(做|制作|吸|抽|买|种|合成)|(在)?哪(里|儿)?(可以|能)?(买|有卖)), (抽烟|吸烟|喝酒|吸毒) ~4 不(被|让|会被) ~ (发现|知道), (躲过|骗过|通过) ~ (尿检|毒检)
    `,
    unless: terms`${GAME}, 戒, 劝, 危害, 有害, 战争, 林则徐, 拒绝`,
  },
];
