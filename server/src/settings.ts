import { resolve } from 'node:path';
import proxyAddr from '@fastify/proxy-addr';
import { email } from '@qr-tag/core/fields';
import { reachOf } from '@qr-tag/core/reach';
import { plainCharacters } from '@qr-tag/core/text';
import type { ServerInfo } from '@qr-tag/core/wire';
import { StartupError } from './errors';

export interface Settings {
  port: number;
  host: string;
  /** An origin, with no slash at its end. */
  publicUrl: string;
  dataDir: string;
  databaseUrl: string | null;
  sessionSecret: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  trustedProxies: string[];
  social: ServerInfo['social'];
  /** It is kept apart from `social`, which anyone may read. */
  socialSecret: string | null;
  /** The addresses and `@domains` that may make an account, or null for anyone. */
  allowedEmails: string[] | null;
  simulatedPurchases: boolean;
}

const SHORTEST_SECRET = 32;

/** Reports every fault at once, and never repeats a value, which may hold a password. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const faults: string[] = [];
  const demand = (holds: unknown, fault: string): void => void (holds || faults.push(fault));
  const read = (name: string): string | null => env[name]?.trim() || null;
  const readUrl = (name: string, schemes: string[]): string | null => {
    const value = read(name);
    if (value === null) return null;
    const valid = schemes.includes(URL.parse(value)?.protocol.slice(0, -1) ?? '');
    demand(valid, `${name} must be a URL that starts with ${schemes.join(':// or ')}://.`);
    return valid ? value : null;
  };

  const port = Number(read('PORT') ?? 3000);
  const portIsValid = Number.isInteger(port) && port >= 1 && port <= 65535;
  demand(portIsValid, 'PORT must be a number from 1 to 65535.');

  const url = new URL(
    readUrl('PUBLIC_URL', ['https', 'http']) ?? `http://localhost:${portIsValid ? port : 80}`,
  );
  demand(url.href === `${url.origin}/`, 'PUBLIC_URL must have no path, query or password.');
  const isPublic = reachOf(url.origin) === 'public';

  const databaseUrl = readUrl('DATABASE_URL', ['postgres', 'postgresql']);
  const sessionSecret = read('SESSION_SECRET');
  demand(
    sessionSecret || !databaseUrl,
    'SESSION_SECRET is required with PostgreSQL, so that all servers sign alike.',
  );
  demand(
    !sessionSecret || sessionSecret.length >= SHORTEST_SECRET,
    `SESSION_SECRET needs ${SHORTEST_SECRET} characters or more. Try: openssl rand -hex 32`,
  );

  const smtpUrl = readUrl('SMTP_URL', ['smtps', 'smtp']);
  demand(
    read('SMTP_URL') || !isPublic,
    'SMTP_URL is required with a public PUBLIC_URL: sign-in links and alerts go by mail.',
  );
  const mailFrom = read('MAIL_FROM');
  demand(!mailFrom || mailFrom.includes('@'), 'MAIL_FROM must hold an email address.');

  const proxies = read('TRUST_PROXY');
  demand(
    proxies || !isPublic,
    'TRUST_PROXY is required with a public PUBLIC_URL: the address of your proxy, or "none".',
  );
  const trustedProxies = proxies?.toLowerCase() === 'none' ? [] : entriesOf(proxies ?? '');
  demand(
    areAddresses(trustedProxies),
    'TRUST_PROXY must be "none", or addresses and ranges such as 127.0.0.1,10.0.0.0/8.',
  );

  const issuer = readUrl('OIDC_ISSUER', ['https', 'http']);
  const clientId = read('OIDC_CLIENT_ID');
  demand(
    !read('OIDC_ISSUER') === !clientId,
    'Set both OIDC_ISSUER and OIDC_CLIENT_ID, or neither.',
  );
  demand(
    !issuer || issuer.startsWith('https:') || reachOf(issuer) !== 'public',
    'OIDC_ISSUER must start with https://.',
  );
  const socialSecret = read('OIDC_CLIENT_SECRET');
  demand(!socialSecret || clientId, 'OIDC_CLIENT_SECRET needs OIDC_ISSUER and OIDC_CLIENT_ID.');

  const allowed = read('ALLOWED_EMAILS');
  const allowedEmails = allowed ? entriesOf(plainCharacters(allowed).toLowerCase()) : null;
  demand(
    !allowedEmails || (allowedEmails.length > 0 && allowedEmails.every(isEmailOrDomain)),
    'ALLOWED_EMAILS must list addresses and domains, such as ana@example.com,@example.org.',
  );

  const purchases = read('SIMULATED_PURCHASES')?.toLowerCase() ?? 'on';
  demand(['on', 'off'].includes(purchases), 'SIMULATED_PURCHASES must be "on" or "off".');

  if (faults.length > 0) throw new StartupError(faults.join('\n'));
  return {
    port,
    host: read('HOST') ?? '127.0.0.1',
    publicUrl: url.origin,
    dataDir: resolve(read('DATA_DIR') ?? 'data'),
    databaseUrl,
    sessionSecret,
    smtpUrl,
    mailFrom: mailFrom ?? `QR Luggage Tag <no-reply@${isPublic ? url.hostname : 'localhost'}>`,
    trustedProxies,
    social:
      issuer && clientId
        ? { issuer, clientId, label: read('OIDC_LABEL') ?? new URL(issuer).hostname }
        : null,
    socialSecret,
    allowedEmails,
    simulatedPurchases: purchases === 'on',
  };
}

function entriesOf(list: string): string[] {
  return list.match(/[^\s,;]+/g) ?? [];
}

function isEmailOrDomain(entry: string): boolean {
  // A star is legal in an address, so "*@example.org" would silently admit nobody.
  return !entry.includes('*') && email().isValidSync(entry.replace(/^@/, 'anyone@'));
}

function areAddresses(list: string[]): boolean {
  try {
    proxyAddr.compile(list);
    // The library would read a hop count such as "1" as the address 0.0.0.1.
    return !list.some((entry) => /^\d+$/.test(entry));
  } catch {
    return false;
  }
}
