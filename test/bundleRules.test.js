import { findBundleErrors } from '../scripts/bundleRules';

describe('findBundleErrors', () => {
  it('accepts a bundle of exactly 6 MB', () => {
    expect(findBundleErrors({ byteCount: 6_000_000, modulePaths: ['/src/App.js'] })).toEqual([]);
  });

  it('reports a bundle over 6 MB', () => {
    const errors = findBundleErrors({ byteCount: 6_000_001, modulePaths: [] });

    expect(errors).toEqual(['bundle size exceeds the limit of 6.00 MB']);
  });

  it('reports a module from dev/', () => {
    const errors = findBundleErrors({ byteCount: 1, modulePaths: ['/dev/demoApi.js'] });

    expect(errors).toEqual(['bundle contains the development module /dev/demoApi.js']);
  });

  it('accepts a library’s own dev directory', () => {
    const modulePaths = ['/node_modules/library/dev/index.js'];

    expect(findBundleErrors({ byteCount: 1, modulePaths })).toEqual([]);
  });
});
