import { getErrorMessage } from './errors';

describe('getErrorMessage', () => {
  it('translates a known code', () => {
    expect(getErrorMessage({ code: 'not_found' })).toBe('That’s no longer available.');
  });

  it.each([
    ['an unknown code', { code: 'added_later', message: 'column "x" is missing' }],
    ['an error without a code', new TypeError('x is not a function')],
  ])('returns the general message for %s', (_description, error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  });
});
