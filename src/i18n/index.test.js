import i18n from '.';

describe('i18n without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeAll(() => {
    delete Intl.PluralRules;
  });

  afterAll(() => {
    Intl.PluralRules = PluralRules;
  });

  it.each([
    [0, '0 days'],
    [1, '1 day'],
    [2, '2 days'],
  ])('translates a count of %i as %j', (count, expectedText) => {
    expect(i18n.t('common.units.days', { count })).toBe(expectedText);
  });
});
