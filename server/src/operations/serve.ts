import { networkInterfaces } from 'node:os';
import { reachOf } from '@qr-tag/core/reach';
import { buildApp } from '../app';
import { StartupError } from '../errors';
import { openServices } from '../services';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { drainOnSignal } from './drain';

/** Settings that let a phone on the same network reach this machine. */
export function onLan(env: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  const address = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(?:docker|br-|veth|virbr|vmnet|vboxnet|utun|tun|vEthernet)/.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, address }) => family === 'IPv4' && reachOf(`http://${address}`) === 'lan');
  if (!address && !env.PUBLIC_URL) {
    throw new StartupError('This machine is on no local network. Join one, or set PUBLIC_URL.');
  }
  return {
    ...env,
    HOST: env.HOST || '0.0.0.0',
    PUBLIC_URL: env.PUBLIC_URL || `http://${address?.address}:${env.PORT?.trim() || 3000}`,
  };
}

export async function serve(settings: Settings): Promise<void> {
  // At the default size every finder's page would be an allocation of its own.
  Buffer.poolSize = 64 * 1024;
  const services = await openServices(settings);
  await warnAboutUrl(services);
  const app = buildApp(services);
  await app.listen({ port: settings.port, host: settings.host }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${settings.port} is in use. Set PORT to another.`);
  });
  app.jobs.start();
  drainOnSignal(app, services.log);

  console.log(`QR Luggage Tag is ready. Open ${settings.publicUrl}/app to make a tag.`);
  if (!settings.smtpUrl) console.log('Mail, sign-in links included, is printed here.');
}

async function warnAboutUrl({ db, log, settings: { publicUrl } }: Services): Promise<void> {
  const others = await db
    .selectFrom('tagOrigins')
    .select('url')
    .where('url', '<>', publicUrl)
    .execute();
  for (const { url } of others) {
    log.warn(
      `Warning: PUBLIC_URL is ${publicUrl}, but tags were made under ${url}. ` +
        `Labels printed then work only while ${url} leads to this server.`,
    );
  }
  if (publicUrl.startsWith('http:') && reachOf(publicUrl) === 'public') {
    log.warn(
      'Warning: PUBLIC_URL is not https, so tokens and chats cross the internet unencrypted.',
    );
  }
}
