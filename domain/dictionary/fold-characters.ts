/** Soft hyphens, zero-width characters and byte order marks, which pasted text often has. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const APOSTROPHE_PATTERN = /[`´ʼ′]/g;

/** The letters of textbook pinyin, and the Hong Kong and older forms of the characters in `Word.traditional`. */
const STANDARD_FORMS: Record<string, string> = {
  ɑ: 'a',
  ɡ: 'g',
  裏: '裡',
  爲: '為',
  麽: '麼',
  説: '說',
  麪: '麵',
  綫: '線',
  啓: '啟',
  衆: '眾',
  羣: '群',
  牀: '床',
  喫: '吃',
  峯: '峰',
  衞: '衛',
  脣: '唇',
  鷄: '雞',
  閲: '閱',
  妳: '你',
  牠: '它',
};
const VARIANT_FORM_PATTERN = new RegExp(`[${Object.keys(STANDARD_FORMS).join('')}]`, 'g');

/** Returns `text` in lower case and in NFKD, which folds full-width letters and separates tone marks from vowels. */
export function foldCharacters(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(VARIANT_FORM_PATTERN, (character) => STANDARD_FORMS[character] ?? character);
}
