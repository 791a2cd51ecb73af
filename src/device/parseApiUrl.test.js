import { parseApiUrl } from './parseApiUrl';

describe('parseApiUrl', () => {
  it('removes surrounding spaces and trailing slashes', () => {
    expect(parseApiUrl(' https://example.com/api/ ')).toBe('https://example.com/api');
  });

  it.each([undefined, '', 'https://', 'example.com', 'http://example.com'])(
    'rejects %p by default',
    (value) => {
      expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
    },
  );

  it('accepts an http URL with allowHttp', () => {
    expect(parseApiUrl('http://localhost:3000', { allowHttp: true })).toBe('http://localhost:3000');
  });
});
