const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { findBundleErrors, formatMegabytes } = require('./bundleRules');

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  cwd: PROJECT_DIRECTORY,
  env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', ...process.env },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = fs.statSync(bundlePath).size;
  const modulePaths = readJson(`${bundlePath}.map`).sources;
  console.log(`${platform}: ${formatMegabytes(byteCount)}, ${modulePaths.length} modules`);

  for (const error of findBundleErrors({ byteCount, modulePaths })) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
