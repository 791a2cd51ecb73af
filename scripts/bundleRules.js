const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BUNDLE_BYTES = 6 * BYTES_PER_MEGABYTE;

// Source map paths start at the project root, as in `/src/App.js`.
const DEV_MODULE_PREFIX = '/dev/';

const formatMegabytes = (byteCount) => `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;

const findBundleErrors = ({ byteCount, modulePaths }) => {
  const errors = modulePaths
    .filter((modulePath) => modulePath.startsWith(DEV_MODULE_PREFIX))
    .map((modulePath) => `bundle contains the development module ${modulePath}`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    errors.push(`bundle size exceeds the limit of ${formatMegabytes(MAX_BUNDLE_BYTES)}`);
  }
  return errors;
};

module.exports = { findBundleErrors, formatMegabytes };
