const DATE_NAMES = 'Mon|Tue|Wed|Thu|Fri|Sat|Sun|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';
const NUMBER_AND_UNIT = new RegExp(`\\d (am|pm|km|an hour|hours?|days?|${DATE_NAMES})\\b`, 'g');
const NAME_AND_NUMBER = new RegExp(`\\b(${DATE_NAMES}) \\d`, 'g');

const replaceSpaces = (text) => text.replaceAll(' ', '\u00A0');

/** Keeps "7:30 am", "8 hours" and "Tue 9 Feb" on one line. Other nodes than strings are unchanged. */
export const addNoBreakSpaces = (node) =>
  typeof node === 'string'
    ? node.replace(NUMBER_AND_UNIT, replaceSpaces).replace(NAME_AND_NUMBER, replaceSpaces)
    : node;
