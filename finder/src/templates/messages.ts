import type { UnsentMessage } from '@qr-tag/core/chat/thread';
import type { Message } from '@qr-tag/core/model';
import type { MessageDraft } from '@qr-tag/core/wire';
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages/en';
import { failureText } from '../problems';
import type { ChatContext, Transcript } from '../visit';

function bubble(words: Words, { body, quickReply }: MessageDraft): Html {
  // A page left open across an upgrade may meet a quick reply that it has no words for.
  const text = (quickReply && words.quickReplies[quickReply]) || body;
  return html`<p class="typed" dir="auto">${text}</p>`;
}

function stored(words: Words, message: Message, time: string, seenByOwner: number): Html {
  const caption =
    message.sender === 'owner'
      ? `${words.owner} · ${time}`
      : `${time} · ${message.seq <= seenByOwner ? words.seen : words.sent}`;
  return html`<div id="${message.sender}-${message.clientId}" class="from-${message.sender}">
    ${bubble(words, message)}<small>${caption}</small>
  </div>`;
}

function unsent(words: Words, draft: UnsentMessage): Html {
  const { clientId, failure } = draft;
  const caption = failure
    ? html`<small class="failure">${failureText(words, failure, 'tooManyMessages')}</small>
        <div>
          <button class="chip" data-action="discard" value="${clientId}">${words.remove}</button>
          <button class="chip" data-action="retry" value="${clientId}">${words.retry}</button>
        </div>`
    : html`<small>${words.sending}</small>`;
  return html`<div id="finder-${clientId}" class="from-finder unsent">
    ${bubble(words, draft)}${caption}
  </div>`;
}

export function messageLog(words: Words, transcript: Transcript, context: ChatContext): Html {
  const { messages, seenByOwner } = transcript;
  return html`<div id="log" role="log">
    ${messages.map((each) => stored(words, each, context.timeOf(each.sentAt), seenByOwner))}
    ${context.live?.unsent.map((each) => unsent(words, each))}
  </div>`;
}
