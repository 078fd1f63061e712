// Runs the server on the local network, and the Expo dev server pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { readSettings } from '../server/src/settings';

const localAddress = Object.values(networkInterfaces())
  .flat()
  .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
const { port, publicUrl = localAddress && `http://${localAddress}:${port}` } = readSettings(process.env);
if (!publicUrl) {
  console.error('This computer is on no network. Join the same Wi-Fi as the phone, or set PUBLIC_URL');
  process.exit(1);
}

const server = spawn(process.execPath, ['dist/server/main.js', 'serve', ...process.argv.slice(2)], {
  env: { HOST: '0.0.0.0', LOG_LEVEL: 'warn', ...process.env, PUBLIC_URL: publicUrl },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const expo = spawn('npm start -- --go', {
  cwd: 'mobile',
  env: { ...process.env, PORT: undefined, EXPO_PUBLIC_API_URL: publicUrl },
  shell: true,
  stdio: 'inherit',
});

for (const child of [server, expo]) {
  child.on('exit', (code) => {
    process.exitCode ??= code ?? 0;
    server.kill();
    expo.kill();
  });
}
