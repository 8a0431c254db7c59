import { signIn } from '../../server/test/support/clients';
import type { Mailbox } from '../../server/test/support/mailbox';
import { startServerProcess } from '../../server/test/support/server-process';

export interface SiteOptions {
  settings?: Record<string, string>;
  hostName?: string;
  /** The built server, unless given. */
  command?: string[];
}

/** A server with a folder and port of its own. Browsers use `publicUrl`, and Node uses `url`. */
export async function startSite(mailbox: Mailbox, options: SiteOptions = {}) {
  const { settings, hostName = 'localhost', command } = options;
  const server = await startServerProcess(
    (port) => ({ PUBLIC_URL: `http://${hostName}:${port}`, SMTP_URL: mailbox.url, ...settings }),
    command,
  );
  return {
    ...server,
    publicUrl: server.env.PUBLIC_URL as string,
    /** An API client for a new owner, or for the one with this email. */
    signIn: (email?: string) => signIn(server.url, mailbox, email),
  };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
export type Owner = Awaited<ReturnType<Site['signIn']>>;
