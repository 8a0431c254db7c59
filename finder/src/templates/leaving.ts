/** The ways back to a chat for a finder who leaves it: an email, or its private link. */
import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages';
import { chatPath, tagPath } from '../paths';
import type { ChatScene } from '../scene';
import { actionComplaint, describedBy, fieldComplaint, icon, leadsTo } from './parts';

export type OwnChat = Pick<ChatScene, 'origin' | 'code' | 'live' | 'complaints'> & {
  chat: { finderToken: string };
};

function privateLink(words: Words, { origin, code, chat, live }: OwnChat): Html {
  const link = `${origin}${chatPath(code)}#${chat.finderToken}`;
  return html`<details id="private" class="hint">
    <summary data-action="copyLink">${words.copyLink}</summary>
    <input id="link" readonly dir="ltr" aria-label="${words.copyLink}" value="${link}" />
    <small aria-live="polite">
      ${live?.linkCopied && `${words.linkCopied} `}${words.linkWarning}
    </small>
  </details>`;
}

function emailForm(words: Words, { code, chat, typed, complaints }: ChatScene): Html {
  const { emailMe, stop } = words.leaving;
  return html`<form method="post" action="${tagPath(code)}/reply-email" novalidate>
    <input
      id="email"
      type="email"
      dir="ltr"
      autocomplete="email"
      placeholder="name@example.com"
      aria-label="${words.channels.email}"
      value="${typed.email ?? chat.replyEmail}"
      ${describedBy(complaints, 'email')}
    />
    ${fieldComplaint(words, complaints, 'email')}
    <button class="primary quiet" data-action="setEmail">${icon('email')}${emailMe}</button>
    ${
      chat.replyEmail &&
      html`<button class="primary quiet" name="stop" value="1" data-action="stopEmails">
        ${stop}
      </button>`
    }
  </form>`;
}

export function leavingCard(words: Words, scene: ChatScene): Html {
  const { title, offer, emailSet, change } = words.leaving;
  const { replyEmail } = scene.chat;
  // Its id makes the form for one address give way to a closed one for the next.
  const given = html`<div>${emailSet} <b dir="ltr">${replyEmail}</b></div>
    <details id="to-${replyEmail}" class="hint" ${scene.complaints.email && 'open'}>
      <summary>${change}</summary>
      ${emailForm(words, scene)}
    </details>`;
  return html`<section id="leaving" class="rows">
    <h2>${title}</h2>
    ${replyEmail ? given : [html`<div class="muted">${offer}</div>`, emailForm(words, scene)]}
    ${scene.mailNote}${privateLink(words, scene)}
  </section>`;
}

/** Asks before a link's chat takes the place of the one that this browser holds. */
export function otherChatScreen(words: Words, own: OwnChat): Html {
  const { title, warning, stay, open } = words.otherChat;
  return html`<main id="notice">
    <div class="disc">${icon('chat')}</div>
    <h1 tabindex="-1">${title}</h1>
    <p class="muted">${warning}</p>
    ${privateLink(words, own)}${actionComplaint(words, own.complaints)}
    <a ${leadsTo(own.code, 'chat')} class="primary">${stay}</a>
    <form method="post">
      <button class="primary quiet" name="replace" value="1" data-action="resume">${open}</button>
    </form>
  </main>`;
}
