import type { UnsentMessage } from '@qr-tag/core/chat/thread';
import { messageText } from '@qr-tag/core/message-text';
import type { Message } from '@qr-tag/core/model';
import type { MessageDraft } from '@qr-tag/core/wire';
import { messageComplaint } from '../complaints';
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages';
import type { ChatScene } from '../scene';
import { leavingCard } from './leaving';
import { complaintText } from './parts';
import { whereaboutsCard } from './whereabouts';

export const elementIdOf = ({ sender, clientId }: Pick<Message, 'sender' | 'clientId'>): string =>
  `${sender}-${clientId}`;

function bubble(words: Words, content: MessageDraft): Html {
  if (content.whereabouts) return whereaboutsCard(words, content.whereabouts);
  return html`<p class="typed" dir="auto">${messageText(words, content)}</p>`;
}

function stored(words: Words, message: Message, { transcript, timeOf }: ChatScene): Html {
  const time = timeOf(message.sentAt);
  const caption =
    message.sender === 'owner'
      ? `${words.owner} · ${time}`
      : `${time} · ${message.seq <= transcript.seen.owner ? words.seen : words.sent}`;
  return html`<div id="${elementIdOf(message)}" class="from-${message.sender}">
    ${bubble(words, message)}<small>${caption}</small>
  </div>`;
}

function unsent(words: Words, draft: UnsentMessage, { chat, live }: ChatScene): Html {
  const { clientId, failure } = draft;
  const isBackOnline = failure?.code === 'offline' && !live?.reconnecting;
  // Retry sends them all in order, so only the last one has the button.
  const offersRetry = chat.status === 'open' && draft === live?.unsent.slice(-1)[0];
  const caption = failure
    ? html`<small class="failure">
          ${(!isBackOnline && complaintText(words, messageComplaint(words, failure))) || words.notSent}
        </small>
        <div>
          <button class="chip" data-action="discard ${clientId}">${words.remove}</button>
          ${offersRetry && html`<button class="chip" data-action="retry">${words.retry}</button>`}
        </div>`
    : html`<small>${words.sending}</small>`;
  return html`<div id="${elementIdOf({ sender: 'finder', clientId })}" class="from-finder unsent">
    ${bubble(words, draft)}${caption}
  </div>`;
}

/** The card stays under the first message, so that it never moves or covers a later one. */
export function messageLog(words: Words, scene: ChatScene): Html {
  const isOpen = scene.chat.status === 'open';
  const [first, ...later] = scene.transcript.messages.map((each) => stored(words, each, scene));
  const waiting = scene.live?.unsent.map((each) => unsent(words, each, scene));
  return html`<div id="log" role="log">
    ${first}${first && isOpen && leavingCard(words, scene)}${later}${waiting}
  </div>`;
}
