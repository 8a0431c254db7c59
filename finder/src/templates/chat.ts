import { html } from '../html';
import type { Html } from '../html';
import type { Words } from '../languages';
import { chatPath } from '../paths';
import type { ChatScene } from '../scene';
import { composer } from './composer';
import { messageLog } from './messages';
import { actionComplaint, topBar } from './parts';
import { whereaboutsScreen, whereQuestion } from './whereabouts';

function ending(words: Words, { code, chat }: ChatScene): Html {
  return html`<p>${words.ended}</p>
    ${
      chat.status === 'closed' &&
      html`<form method="post" action="${chatPath(code)}">
        <button class="primary" data-action="start">${words.newChat}</button>
      </form>`
    }`;
}

function conversation(words: Words, scene: ChatScene): Html {
  const { code, page, chat, transcript, typed, complaints, live } = scene;
  const isOpen = chat.status === 'open';
  const firstSeq = transcript.messages[0]?.seq ?? 0;
  const isAsking = isOpen && firstSeq === 0 && !(live && (live.isLoading || live.unsent[0]));
  const earlier = html`<a
    class="chip"
    href="${chatPath(code)}?before=${firstSeq}"
    data-action="earlier"
  >
    ${words.earlier}
  </a>`;
  const marker = html`<button id="unseen" class="primary" data-action="showUnseen">
    ${words.newReply}
  </button>`;
  return html`<main id="chat" class="step">
    ${topBar(words, code, page.name, 'tag')}
    <p id="connection" role="status">${live?.reconnecting && words.reconnecting}</p>
    <section id="scroller" tabindex="0" aria-labelledby="name">
      <div>
        ${isAsking && whereQuestion(words, code)}
        <div class="hint">
          <p>${words.chatPrivacy}</p>
          ${firstSeq > 1 && earlier}
        </div>
        ${messageLog(words, scene)}
      </div>
    </section>
    <div id="marker">${live && chat.unread > 0 && marker}</div>
    <div id="ending" aria-live="polite">${!isOpen && ending(words, scene)}</div>
    ${actionComplaint(words, complaints)}
    ${(isOpen || typed.body) && composer(words, scene, isAsking)}
  </main>`;
}

/** Any step of a chat. One that has ended takes no whereabouts, so it shows its messages. */
export function chatScreen(words: Words, scene: ChatScene): Html {
  const { code, page, chat, step } = scene;
  if (step === 'tag' || step === 'chat' || chat.status !== 'open') {
    return conversation(words, scene);
  }
  if (step !== 'where') return whereaboutsScreen(words, scene, step);
  return html`<main id="where" class="step">
    ${topBar(words, code, page.name, 'chat')}${whereQuestion(words, code)}
  </main>`;
}
