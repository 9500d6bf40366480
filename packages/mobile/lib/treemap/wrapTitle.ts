/** Kana, Han and Hangul, after an optional Latin prefix as in `LG에너지솔루션`. */
const CJK_TITLE = /^[A-Z]{0,3}[\u3040-\ud7a3]{4,}$/;
/** Japanese does not start a line with the long vowel mark or a small kana. */
const NON_STARTING_CHARACTER = /[ーァィゥェォッャュョン]/;

function splitCharacters(title: string): string[] {
  const middleIndex = Math.ceil(title.length / 2);
  const splitIndex = NON_STARTING_CHARACTER.test(title.charAt(middleIndex))
    ? middleIndex - 1
    : middleIndex;
  return [title.slice(0, splitIndex), title.slice(splitIndex)];
}

/** Returns the ways to set `title` in two lines, then in three. */
export function listWrappings(title: string): string[][] {
  if (CJK_TITLE.test(title)) return [splitCharacters(title)];
  const words = title.split(' ');
  const joinWords = (startIndex: number, endIndex?: number): string =>
    words.slice(startIndex, endIndex).join(' ');
  const wrappings = words
    .slice(1)
    .map((_, index) => [joinWords(0, index + 1), joinWords(index + 1)]);
  if (words.length >= 3) wrappings.push([joinWords(0, 1), joinWords(1, -1), joinWords(-1)]);
  return wrappings;
}
