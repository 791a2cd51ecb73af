// A decimal keypad offers a comma in place of the point in many locales.
const RATE_PATTERN = /^(?:NZ)?\$?\s*(\d+)(?:[.,](\d{0,2}))?$/i;

/** Returns cents, null for blank `text`, or NaN when `text` is not an amount. */
export const parseHourlyRate = (text) => {
  if (text.trim() === '') return null;

  const [, dollars, cents = ''] = text.trim().match(RATE_PATTERN) ?? [];

  return Number(dollars) * 100 + Number(cents.padEnd(2, '0'));
};
