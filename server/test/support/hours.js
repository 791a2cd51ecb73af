import { parse } from 'csv-parse/sync';

import { readItems } from './api-client.js';

export const FEBRUARY_QUERY = 'startDate=2027-02-01&endDate=2027-02-28';

export const listHours = (user) => readItems(user.api.get(`/hours?${FEBRUARY_QUERY}`));

/** Returns the records of the CSV, keyed by column heading. Any line break ends one, as in Excel. */
export async function exportHours(user) {
  const { text } = await user.api.get(`/hours/export?${FEBRUARY_QUERY}`);
  return parse(text, { bom: true, columns: true, record_delimiter: ['\r\n', '\n'] });
}
