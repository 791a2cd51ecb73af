const NUMBER_AND_UNIT = /(\d) (am|pm|km|hours?|days?|[A-Z][a-z]{2})\b/g;
const NAME_AND_NUMBER = /\b([A-Z][a-z]{2}) (\d)/g;

/** Keeps "7:30 am", "8 hours" and "Tue 9 Feb" on one line. Other nodes than strings are unchanged. */
export const addNoBreakSpaces = (node) =>
  typeof node === 'string'
    ? node.replace(NUMBER_AND_UNIT, '$1\u00A0$2').replace(NAME_AND_NUMBER, '$1\u00A0$2')
    : node;
