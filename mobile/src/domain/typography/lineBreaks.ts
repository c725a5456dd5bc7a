/** Invisible, and forbids a line break on either side in Android's and iOS's text layout. */
const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00A0';

const KOREAN_OR_JAPANESE = /[ぁ-ヿ一-鿿가-힣]/;
/** A unit is a run of katakana, one of the longer counters or one kanji: "1月19日", "3セット". */
const JAPANESE_QUANTITY =
  /(?:午前|午後|約)?(?:[\d０-９][\d０-９,.:]*(?:[ァ-ヺー]+|[時日週分年]間|[かヶ]月|[日回]目|人前|[一-鿿つ]))+/g;
const SPACE_BEFORE_UNIT = /(\d) (?=(?:kcal|[km]?g|[kc]m|ml|lb|oz)\b)/g;
/** Only beside Hangul, so that an emoji sequence stays intact. */
const HANGUL_BOUNDARY = /[가-힣](?=\S)|[!-~](?=[가-힣])/g;

/** Replaces each space in `text` with a no-break space. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Keeps each number in a Japanese or Korean `text` on one line with its unit. */
export function joinQuantities(text: string): string {
  if (!KOREAN_OR_JAPANESE.test(text)) return text;
  return text
    .replace(JAPANESE_QUANTITY, (quantity) => [...quantity].join(WORD_JOINER))
    .replace(SPACE_BEFORE_UNIT, `$1${NO_BREAK_SPACE}`);
}

/** Makes Korean `text` wrap only at its spaces. */
export function joinKoreanWords(text: string): string {
  return text.replace(HANGUL_BOUNDARY, `$&${WORD_JOINER}`);
}
