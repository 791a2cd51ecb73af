// "Pt" stands for either of two words, and "St" can also be the start of a name being typed.
const ABBREVIATION_READINGS = [
  {},
  { mt: 'mount', st: 'saint', pt: 'point', nth: 'north', sth: 'south' },
  { pt: 'port' },
].map((expansions) => new Map(Object.entries(expansions)));

/** Lower-case words without macrons or apostrophes. Digits, such as a postcode, are dropped. */
export const splitWords = (text) =>
  text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase()
    .match(/\p{L}+/gu) ?? [];

/** The spellings that `text` can stand for, without case, macrons, punctuation or spaces. */
export function listSearchKeys(text) {
  const words = splitWords(text);
  const keys = ABBREVIATION_READINGS.map((expansions) =>
    words.map((word) => expansions.get(word) ?? word).join(''),
  );
  return [...new Set(keys)].filter(Boolean);
}
