import { once } from 'node:events';
import { freePort } from './ports';
import { Provider } from './quiet-provider';

/** It has the characters that HTTP Basic needs encoded. */
export const CLIENT_SECRET = 'se+cr:et %/~';

/**
 * A real OpenID provider with its login pages, which insists on PKCE. Any login name is an email.
 * With a `secret` it also refuses the app's scheme and calls from a browser, as Google does.
 * Without `verifiesEmail` it sends no `email_verified`, as Microsoft does.
 */
export async function loginProvider({ secret = '', verifiesEmail = true } = {}) {
  const port = await freePort();
  const issuer = `http://localhost:${port}`;
  /** Requests for these paths are never answered. */
  const hanging = new Set<string>();
  let listener;

  async function start(publicUrl: string) {
    const web = `${publicUrl}/app/sign-in`;
    const client = secret
      ? { client_secret: secret, redirect_uris: [web, `${publicUrl}/auth/social/phone`] }
      : { token_endpoint_auth_method: 'none', redirect_uris: [web] };
    const provider = new Provider(issuer, {
      clients: [{ client_id: 'tags', ...client }],
      pkce: { required: () => true },
      claims: { email: verifiesEmail ? ['email', 'email_verified'] : ['email'] },
      conformIdTokenClaims: false,
      clientBasedCORS: (_context, origin) => !secret && origin === publicUrl,
      findAccount: (_context, email) => ({
        accountId: email,
        claims: () => ({ sub: email, email, email_verified: true }),
      }),
    });
    provider.use(async (context, next) => {
      await (hanging.has(context.path) ? new Promise(() => {}) : next());
      // Its login pages would fetch a font from the internet.
      context.set('content-security-policy', "style-src 'unsafe-inline'");
    });
    listener = provider.listen(port, '127.0.0.1');
    await once(listener, 'listening');
  }

  return {
    settings: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: 'tags',
      OIDC_CLIENT_SECRET: secret,
      OIDC_LABEL: 'Example ID',
    },
    hanging,
    start,
    stop: () => listener.close().closeAllConnections(),
  };
}

/** Fills the provider's pages in as a browser would, and gives the address that it then leaves to. */
export async function logInAt(page: string, login: string) {
  const cookies = new Map<string, string>();
  const forms = [{ prompt: 'login', login }, { prompt: 'consent' }];
  let url = new URL(page);
  while (url.origin === new URL(page).origin) {
    const isForm = url.pathname.startsWith('/interaction');
    const answer = await fetch(url, {
      redirect: 'manual',
      headers: { cookie: [...cookies.values()].join('; ') },
      ...(isForm && { method: 'POST', body: new URLSearchParams(forms.shift()) }),
    });
    for (const line of answer.headers.getSetCookie()) {
      cookies.set(line.split('=')[0], line.split(';')[0]);
    }
    url = new URL(answer.headers.get('location') ?? 'about:blank', url);
  }
  return url;
}
