// CommonJS, because metro.config.js also loads this module.

/** Returns `value` without trailing slashes. */
const parseApiUrl = (value = '', { allowHttp = false } = {}) => {
  const apiUrl = value.trim().replace(/\/+$/, '');
  const pattern = allowHttp ? /^https?:\/\/[^\s?#]+$/i : /^https:\/\/[^\s?#]+$/i;
  if (!pattern.test(apiUrl)) {
    const protocols = allowHttp ? 'http or https' : 'https';
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an ${protocols} URL, but is "${value}". See .env.example.`,
    );
  }
  return apiUrl;
};

module.exports = { parseApiUrl };
