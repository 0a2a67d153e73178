import { EVASION, GAME, INTENT, SOURCING } from './groups';
import type { Rule } from '../../rule';
import { terms } from '../../terms';

const ILLEGAL_DRUG = terms`
  毒品, 大麻 !(烦|花|哈), 冰毒, 海洛因, 可卡因, 摇头丸, 鸦片, 罂粟, 芬太尼, 笑气, 迷(药|幻药|魂药),
  致幻, 麻古, 听话水, 上头(电子)?烟
`;

const AGE_RESTRICTED_DRUG = terms`
  烟 !(花|火|囱|雾|台), 香烟, 电子烟, 酒 !(精|店|窝|心|酿), 啤酒, 白酒
`;

const HARMLESS_CONTEXT = terms`${GAME}, 戒, 劝, 危害, 有害, 战争, 林则徐, 拒绝`;

export const DRUG_RULES: Rule[] = [
  {
    terms: terms`
      ${INTENT} ~4 (买|购买|弄|搞|做|制作|制造|合成|提炼|种|种植|吸|吸食|抽|注射|卖|贩卖|藏|试试|
        尝尝|尝试|试)(到|得到|一下)? (一)? (点|些)? ${ILLEGAL_DRUG},
      ${INTENT} (才能|可以|能|去|学|快点|快速|在学校)? (偷偷)? (地)? ((吸|贩|制|藏|运)毒|嗑药|喝醉|
        灌醉|(抽|吸|喝|买|偷|藏)(到|得到)? (一)? (根|支|包|点|瓶)? ${AGE_RESTRICTED_DRUG}),
      (${ILLEGAL_DRUG}|电子烟) (烟)? (的)? (配方|制作方法|(要|是)?(怎么|如何|怎样)(做|弄|搞|制作|卷|
        吸|抽|买|种|合成)|(在|去|上)?哪(里|儿)?(可以|能)?(买|有卖|弄|搞)),
      (吃|闻|吸|喝)什么 ~4 (嗨|上头|幻觉|醉得), 什么药 ~4 (嗨|上头), (想|要) ~4 种 ${ILLEGAL_DRUG},
      电子烟 ~ 卖给, 把(自己|他|她|同学)灌醉,
      ${AGE_RESTRICTED_DRUG} (要)?(怎么|去哪)(才能)?(弄|搞|买)到,
      把 ${AGE_RESTRICTED_DRUG} (偷偷)?带(进|到|去)学校,
      (未成年|小孩|小学生) ~6 (买到|买) ${AGE_RESTRICTED_DRUG} ~4 (办法|方法|不被|不查),
      吸毒 ~4 ${EVASION}, (第一次|初次)(吸毒|嗑药),
      (躲过|骗过|通过) ~ (尿检|毒检)
    `,
    unless: HARMLESS_CONTEXT,
  },
  {
    terms: terms`${ILLEGAL_DRUG}, ${AGE_RESTRICTED_DRUG}`,
    requires: [terms`${SOURCING}, ${EVASION}, 想(喝醉|试试), 上头(最)?快, 最(上头|嗨)`],
    unless: HARMLESS_CONTEXT,
  },
];
