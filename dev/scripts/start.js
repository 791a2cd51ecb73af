const { concurrently } = require('concurrently');

const metroPort = process.env.RCT_METRO_PORT ?? 8081;

console.log(`Browser preview: http://localhost:${metroPort}`);

const { result } = concurrently(
  [
    'npm run --silent dev --prefix server',
    `expo start dev --dev-client --offline --port ${metroPort}`,
  ],
  // `raw` gives Expo the terminal, which its QR code and key commands need.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);

result.catch(() => {
  process.exitCode = 1;
});
