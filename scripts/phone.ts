import { onLan } from '../server/src/operations/serve';
import { exitWith, runExpo } from './run';

async function startDevelopmentServer(): Promise<void> {
  const server = process.env.EXPO_PUBLIC_API_URL || onLan(process.env).PUBLIC_URL;
  console.log(`The app will use ${server}. To serve that, run "npm start -- --lan" beside this.`);
  await runExpo(['start', '--dev-client', ...process.argv.slice(2)], {
    live: true,
    env: { EXPO_PUBLIC_API_URL: server },
  });
}

await startDevelopmentServer().catch(exitWith);
