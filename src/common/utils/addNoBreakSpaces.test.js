import { addNoBreakSpaces } from './addNoBreakSpaces';

test.each([
  ['7:30 am – 3:30 pm · 8 hours', '7:30_am – 3:30_pm · 8_hours'],
  ['Fri 5 and Tue 9 Feb', 'Fri_5 and Tue_9_Feb'],
  ['Checked 4 Feb 2027', 'Checked 4_Feb_2027'],
  ['Due 20 Nov 2026', 'Due 20_Nov_2026'],
  ['3:30 pm · $36.50 an hour', '3:30_pm · $36.50_an_hour'],
  ['14 Kōwhai Lane', '14 Kōwhai Lane'],
])('lets "%s" wrap only at the spaces of "%s"', (text, expected) => {
  expect(addNoBreakSpaces(text).replaceAll('\u00A0', '_')).toBe(expected);
});
