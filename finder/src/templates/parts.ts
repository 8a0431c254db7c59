import { html } from '../html';
import type { Html } from '../html';
import type { IconName } from '../icons';

export function icon(picture: IconName): Html {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true"><use href="#i-${picture}" /></svg>`;
}

/** Always present, since screen readers announce only changes to a region that they know. */
export function problemLine(problem: string | null): Html {
  return html`<p id="problem" role="alert">${problem}</p>`;
}
