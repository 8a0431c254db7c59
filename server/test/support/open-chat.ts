import type { TestServer } from './test-server';

/** An owner, a tag, and a finder who has scanned it and opened the chat. */
export async function openChat(server: TestServer, fields = {}) {
  const { owner, tag } = await server.ownerWithTag(fields);
  const finder = server.finder(tag);
  await finder.scan();
  const chat = await finder.startChat();
  const setStatus = (status: string) => owner.patch(`/chats/${chat.id}`, { status });
  return { owner, tag, finder, chat, setStatus };
}
