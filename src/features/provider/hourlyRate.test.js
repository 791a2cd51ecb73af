import { parseHourlyRate } from './hourlyRate';

describe('parseHourlyRate', () => {
  it.each([
    ['$36', 3600],
    ['36.5', 3650],
    [' 36,50 ', 3650],
    ['NZ$ 36.05', 3605],
    ['36.', 3600],
    ['  ', null],
  ])('parses %j as %j', (text, expectedCents) => {
    expect(parseHourlyRate(text)).toBe(expectedCents);
  });

  it.each(['thirty', '-36', '36.505', '1,000', '1e2', '$', '36 50'])('rejects %j', (text) => {
    expect(parseHourlyRate(text)).toBeNaN();
  });
});
