import type { FinderPage } from '@qr-tag/core/model';
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages/en';
import { chatPath } from '../visit';
import type { Visit } from '../visit';
import { contactList } from './contact';
import { icon, problemLine } from './parts';

function lostNotice(words: Words, { message, reward }: NonNullable<FinderPage['lost']>): Html {
  return html`<section class="plea">
    <h2>${icon('alert')}${words.lost}</h2>
    ${message && html`<p class="typed" dir="auto">${message}</p>`}
    ${
      reward &&
      html`<p>
        <b>${words.reward} <bdi>${reward}</bdi></b>
      </p>`
    }
  </section>`;
}

function waitingReply(words: Words, code: string, unread: number): Html {
  return html`<a class="waiting" href="${chatPath(code)}" data-action="open">
    <b class="count">${unread}</b>
    <span><b>${words.newReply}</b> <small>${words.readReply}</small></span>
  </a>`;
}

export function tagScreen(words: Words, { code, page, chat, problem }: Visit): Html {
  return html`<main id="tag">
    <p class="muted">${words.thanks}</p>
    <h1 tabindex="-1" class="${page.name.length > 30 && 'long'}"><bdi>${page.name}</bdi></h1>
    <div id="news" aria-live="polite">
      ${chat && chat.unread > 0 && waitingReply(words, code, chat.unread)}
      ${page.lost && lostNotice(words, page.lost)}
    </div>
    <form id="open" method="${chat ? 'get' : 'post'}" action="${chatPath(code)}">
      <button class="primary" data-action="open">${icon('chat')}${words.messageOwner}</button>
    </form>
    ${problemLine(problem)}
    <p class="hint">${words.anonymous}</p>
    ${contactList(words, page.contact)}
  </main>`;
}

/** Never the item's name, since link previews and browser history show the title. */
export function titleOf(words: Words, unread: number): string {
  return unread > 0 ? `(${unread}) ${words.newReply}` : words.title;
}
