import { offeredReplies } from '@qr-tag/core/quick-replies';
import type { QuickReply } from '@qr-tag/core/quick-replies';
import type { MessageDraft } from '@qr-tag/core/wire';
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages/en';
import { chatPath, tagPath } from '../visit';
import type { ChatContext, HeldChat, Transcript, Visit } from '../visit';
import { composer, quickReplyButton } from './composer';
import { messageLog } from './messages';
import { icon, problemLine } from './parts';

export interface ChatVisit extends Visit {
  chat: HeldChat;
  transcript: Transcript;
}

function privateLink(words: Words, { code, chat }: ChatVisit, { origin, live }: ChatContext): Html {
  const link = `${origin}${chatPath(code)}#${chat.finderToken}`;
  return html`<details id="private">
    <summary data-action="copyLink">${words.copyLink}</summary>
    <input id="link" readonly dir="ltr" aria-label="${words.copyLink}" value="${link}" />
    <p aria-live="polite">${live?.linkCopied && `${words.linkCopied} `}${words.linkWarning}</p>
  </details>`;
}

/** Speaks up before the first message, and from then until the owner answers. */
function guidance(words: Words, { chat, transcript }: ChatVisit, { live }: ChatContext): string {
  const { messages } = transcript;
  if (chat.status !== 'open') return '';
  if (messages.length === 0) return live?.unsent.length ? '' : words.firstHint;
  if (messages[messages.length - 1]?.sender === 'owner') return '';
  const ownTexts = messages.filter(({ sender }) => sender === 'finder');
  if (ownTexts.length > 1 && ownTexts.length < messages.length) return '';
  return live?.cookiesRefused ? words.ownerToldKeepOpen : words.ownerTold;
}

function shortcuts(words: Words, { chat, transcript }: ChatVisit, { live }: ChatContext): Html[] {
  const written: MessageDraft[] = [...transcript.messages, ...(live?.unsent ?? [])];
  // Any message already says that the item was found.
  const isSaid = (reply: QuickReply): boolean =>
    written.some(({ quickReply }) => reply === 'foundIt' || quickReply === reply);
  const buttons = offeredReplies('finder', transcript.messages)
    .filter((reply) => chat.status === 'open' && !isSaid(reply))
    .map((reply) => quickReplyButton(words, reply));
  if (live) return buttons;
  const refresh = html`<button id="refresh" class="chip" name="refresh" value="1">
    ${words.checkReplies}
  </button>`;
  return transcript.messages.length > 0 ? [refresh, ...buttons] : [...buttons, refresh];
}

function ending(words: Words, { code, chat }: ChatVisit): Html {
  return html`<p>${words.ended}</p>
    ${
      chat.status === 'closed' &&
      html`<form method="post" action="${chatPath(code)}">
        <button class="primary" data-action="start">${words.newChat}</button>
      </form>`
    }`;
}

export function chatScreen(words: Words, visit: ChatVisit, context: ChatContext): Html {
  const { code, page, chat, transcript } = visit;
  const { draft, live } = context;
  const isOpen = chat.status === 'open';
  const earlierPath = `${chatPath(code)}?before=${transcript.messages[0]?.seq}`;
  return html`<main id="chat" class="${transcript.messages.length > 0 ? 'begun' : 'blank'}">
    <header>
      <a class="round" href="${tagPath(code)}" aria-label="${words.back}" data-action="back">
        ${icon('back')}
      </a>
      <h1 id="name" tabindex="-1"><bdi>${page.name}</bdi></h1>
    </header>
    <p id="connection" role="status">${live?.reconnecting && words.reconnecting}</p>
    <section id="scroller" tabindex="0" aria-labelledby="name">
      <div>
        <div class="hint">
          <p>${words.chatPrivacy}</p>
          ${privateLink(words, visit, context)}
          ${
            transcript.hasEarlier &&
            html`<a class="chip" href="${earlierPath}" data-action="earlier">${words.earlier}</a>`
          }
        </div>
        ${messageLog(words, transcript, context)}
        <p id="guidance" aria-live="polite">${guidance(words, visit, context)}</p>
      </div>
    </section>
    <div id="ending" aria-live="polite">${!isOpen && ending(words, visit)}</div>
    ${problemLine(visit.problem)}
    ${(isOpen || draft.text !== '') && composer(words, code, draft, shortcuts(words, visit, context))}
  </main>`;
}
