import { execFileSync } from 'node:child_process';
import path from 'node:path';

const readReleaseCacheVersion = (apiUrl) =>
  execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    cwd: path.resolve(__dirname, '..'),
    env: { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
    stdio: 'pipe',
  });

describe('the Metro configuration', () => {
  it.each(['', 'http://api.example.com'])('refuses a release with the API URL %p', (apiUrl) => {
    expect(() => readReleaseCacheVersion(apiUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL',
    );
  });

  it('keeps a separate transform cache for each API URL', () => {
    const stagingVersion = readReleaseCacheVersion('https://staging.example.com');
    const productionVersion = readReleaseCacheVersion('https://api.example.com');

    expect(productionVersion).not.toBe(stagingVersion);
  });
});
