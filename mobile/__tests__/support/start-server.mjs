// Jest's global setup: one real server and mailbox for all screen tests.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { tsImport } from 'tsx/esm/api';

const load = (path) => tsImport(`../../../${path}.ts`, import.meta.url);

export default async function startServer() {
  await (
    await load('scripts/build/incremental')
  ).build((await load('scripts/build/parts')).SERVER_PARTS);
  const { signIn } = await load('server/test/support/clients');
  const mailbox = await (await load('server/test/support/mailbox')).startMailbox();
  const { startServerProcess } = await load('server/test/support/server-process');
  const server = await startServerProcess({ SMTP_URL: mailbox.url, MAIL_FROM: 'tags@example.com' });

  // The mailbox lives in this process, so tests ask here for a signed-in owner or a mailed link.
  const owners = createServer(async (request, response) => {
    const email = request.url.slice(1);
    const { token, user } = email
      ? { token: (await mailbox.signInLink(email)).split('#token=')[1] }
      : await signIn(server.url, mailbox);
    // A worker that is busy compiling would not notice a kept connection time out.
    response.writeHead(200, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify({ token, user }));
  });
  await once(owners.listen(0, '127.0.0.1'), 'listening');

  process.env.EXPO_PUBLIC_API_URL = server.url;
  process.env.NEW_OWNER_URL = `http://127.0.0.1:${owners.address().port}`;
  globalThis.stopServer = async () => {
    owners.close();
    await server.dispose();
    await mailbox.stop();
  };
}
