import { minBy } from 'es-toolkit';

import type { Level } from '@/domain/content/level';
import type { LexiconEntry } from './lexicon';

/** The contexts (`#` is the word) in which a word has its second sense. Elsewhere it has its first. */
const SECOND_SENSE_CONTEXTS: Record<string, RegExp> = {
  两: /[二三四五六八半]#[^个天年]/,
  点: /(?<![\d一二三四五六七八九十两几零这那么有]|[快慢早晚多少好大小买吃喝])#(?:[了菜餐单的头击开燃火不]|外卖|一|什么)/,
  会: /(?:[个场次完]|[要天午]的)#(?:[，。？！吗上要]|$)|[在，]#[上后前]/,
  本: /(?<![一二三四五六七八九十两几这那哪每多百千万\d])#[店市厂校院馆站次届想该应地文公]/,
  喂: /#[^，！？]/,
  等: /、.*#|#(?:因素|方面|问题|地区|原因)/,
  花: /^(?!.*(?:[钱元块]|时间).*#[了在完光得])(?!.*#.{0,6}(?:[钱元块年月天百千万]|时间|小时|分钟|[工功]夫|精力|力气|心思))(?!.*#(?:[了光费掉]|不了|[这那]么[大多长]))/,
  面: /[碗吃煮种汤肉蛋和]#/,
  站: /#(?:[在着到了得好住不直稳队满]|起来|出来|上|一会)|[别要]#/,
  过去: /(?:^|[，。；：\n比和跟与到在是考去记])#(?![了吧！]|.{0,2}[看找接拿帮])|(?<![走跑飞])#的/,
  才: /[有之]#[，。的]/,
  该: /#(?:产品|服务|公司|地区|项目|研究|[市校厂书项])/,
  省: /#(?:[了下去钱电水油时力事点着]|不少|很多|一)/,
  生: /[是吃]#的|#[菜肉鱼水]/,
  称: /#(?:一|重|出|了)|一#/,
  所: /(?<![一二三四五六七八九十两几这那哪每多百某\d])#/,
  副: /(?<![一二三四五六七八九十两几这那哪每\d])#[校院主总经部市教局队组]/,
  批: /[没不]#|#[了下]/,
  之: /#为|[称总言随]#/,
};

/** The contexts in which a word that is also a surname is the surname: after 姓 or 老, or before a title or 家的. */
const SURNAME_CONTEXT =
  /[姓老]#|(?<![\d一二三四五六七八九十两几这那哪每])#(?:老师|先生|女士|小姐|经理|医生|大夫|教授|校长|师傅|阿姨|叔叔|爷爷|奶奶|同学|律师|主任|博士|教练|导演|馆长|大爷|家的)/;

/** Chooses among entries with the same spelling and reading, such as the verb and the noun 花. */
export function selectSense(entries: LexiconEntry[], context: string, level: Level): LexiconEntry | undefined {
  const name = entries.find((entry) => entry.kind === 'name');
  if (name && SURNAME_CONTEXT.test(context)) {
    return name;
  }
  const inLevelWords = entries.filter((entry) => entry.kind === 'word' && entry.level <= level);
  const secondSense = inLevelWords.find(
    ({ hanzi, sense }) => sense === 2 && SECOND_SENSE_CONTEXTS[hanzi]?.test(context),
  );
  return secondSense ?? minBy(inLevelWords, ({ sense }) => sense ?? 0) ?? entries[0];
}
