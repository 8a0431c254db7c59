import type { FinderPage } from '@qr-tag/core/model';
import { html } from '../html';
import type { Html } from '../html';
import type { ServedWords, Words } from '../languages';
import { chatPath } from '../paths';
import type { Scene } from '../scene';
import { contactList } from './contact';
import { actionComplaint, icon, leadsTo, productMark } from './parts';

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

function waitingInChat(code: string, count: number, news: string, action: string): Html | false {
  return (
    count > 0 &&
    html`<a ${leadsTo(code, 'chat')} class="waiting">
      <b class="count">${count}</b>
      <span><b>${news}</b> <small>${action}</small></span>
    </a>`
  );
}

/** Only the script knows of messages that failed. */
export function tagScreen(words: Words, { code, page, chat, complaints }: Scene, failed = 0): Html {
  return html`<main id="tag">
    ${productMark()}
    <div class="hero">
      ${!page.lost && html`<p class="disc">${icon('thanks')}</p>`}
      <p class="muted">${words.thanks}</p>
      <h1 tabindex="-1" class="${page.name.length > 30 && 'long'}"><bdi>${page.name}</bdi></h1>
      <div aria-live="polite">
        ${waitingInChat(code, chat?.unread ?? 0, words.newReply, words.readReply)}
        ${waitingInChat(code, failed, words.notSent, words.retry)}
        ${page.lost && lostNotice(words, page.lost)}
      </div>
      <form id="open" method="${chat ? 'get' : 'post'}" action="${chatPath(code)}">
        <button class="primary" data-action="open">${icon('chat')}${words.messageOwner}</button>
      </form>
      ${actionComplaint(words, complaints)}
      <p class="hint">${words.anonymous}</p>
    </div>
    ${contactList(words, page.contact)}
  </main>`;
}

/** These never change, so they are part of the page's fixed end, and the script leaves them be. */
export function threeSteps(words: ServedWords): Html {
  return html`<aside>
    <ol class="rows">
      <li><p>${words.sayWhere}</p></li>
      <li><p>${words.ownerAlerted}</p></li>
      <li>
        <p>
          <span>${words.noWait}<small>${words.byEmail}</small></span>
        </p>
      </li>
    </ol>
  </aside>`;
}

/** Never the item's name, since link previews and browser history show the title. */
export function titleOf(words: Words, unread: number): string {
  return unread > 0 ? `(${unread}) ${words.newReply}` : words.title;
}
