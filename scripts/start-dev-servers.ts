import concurrently from 'concurrently';

const PHONE_PORT = process.env.PHONE_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const env = { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_BONJOUR: '0' };

console.log(`Phone development build: http://localhost:${PHONE_PORT} (choose this server in the installed build)`);
console.log(`Browser preview:         http://localhost:${PREVIEW_PORT}\n`);

const { result } = concurrently(
  [
    { name: 'phone', command: `expo start --dev-client --port ${PHONE_PORT}`, env },
    { name: 'preview', command: `expo start dev --web --port ${PREVIEW_PORT}`, env },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
