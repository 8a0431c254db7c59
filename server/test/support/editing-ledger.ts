/** Watches what the server stores and what each form was told, knowing nothing of how saving works. */
import { CHANNELS, MODES } from '@qr-tag/core/model';
import { finderPage, shownDetails } from '@qr-tag/core/visibility';
import { expect } from 'vitest';

const cellsOf = (state) =>
  MODES.flatMap((mode) => state.visibility[mode].map((channel) => `${mode}.${channel}`));

/** What the page shows now, and the cells that would show in some mode. */
const exposed = (state) =>
  state ? [...shownDetails(finderPage(state, state.contact)), ...cellsOf(state)] : [];

/** Whether a line of a conflict notice explains why `detail` is hidden. */
function explains(part, detail) {
  if (detail.includes('.')) {
    const [mode, channel] = detail.split('.');
    return part.contact === channel || (part.cell?.mode === mode && part.cell.channel === channel);
  }
  const subject = part.field ?? part.contact ?? part.cell.channel;
  return [detail, 'mode', 'privateMode'].includes(subject);
}

export function startLedger(first, seen: Record<string, number>) {
  let stored = first;
  /** The last hiding of each detail: who did it, who knows of it, and whose tick it undid. */
  const hidings = new Map();
  const shownBy = new Map();
  const count = (name) => (seen[name] = (seen[name] ?? 0) + 1);

  return {
    stored: () => stored,
    /** The hidings so far, which are all that a read made now can tell of. */
    snapshot: () => [...hidings.values()],

    opened(form) {
      for (const { knownTo } of hidings.values()) knownTo.add(form);
    },

    /** `save` is the press of Save that made the change, unless it came from outside the forms. */
    changed(next, save?) {
      const [before, after] = [exposed(stored), exposed(next)];
      for (const detail of after.filter((shown) => !before.includes(shown))) {
        expect(save, `${detail} was shown without a save`).toBeDefined();
        const hiding = hidings.get(detail);
        if (hiding && hiding.form !== save.form) {
          expect(save.knew.includes(hiding), `${detail} was shown again unannounced`).toBe(true);
          count('shown again knowingly');
        }
        shownBy.set(detail, save);
      }
      for (const detail of before.filter((shown) => !after.includes(shown))) {
        const undid = shownBy.get(detail);
        hidings.set(detail, { detail, form: save?.form, knownTo: new Set(), undid });
      }
      for (const channel of CHANNELS.filter((name) => next && !next.contact[name])) {
        expect(cellsOf(next).join(), 'a tick with no value').not.toContain(channel);
      }
      stored = next;
      if (!save) return;
      const { saving, editing } = save.form;
      expect(saving || editing.unanswered.length > 0, 'stored after "not saved"').toBe(true);
      if (save.ended) count('stored after its save gave up');
      Object.assign(save, { result: next, read: this.snapshot() });
    },

    pressedSave(form) {
      const knew = this.snapshot().filter(({ knownTo }) => knownTo.has(form));
      return { form, screen: form.draft, knew, read: [], result: null, ended: null };
    },

    ended(save, outcome) {
      save.ended = ['saved', 'conflicts', 'error'].find((kind) => kind in outcome);
      count(save.ended);
      if (outcome.saved) expect(save.result, '"Saved" was not true').toMatchObject(save.screen);
      const onScreen = exposed(outcome.merged ?? save.screen);
      for (const hiding of save.read) {
        const { detail, knownTo, undid } = hiding;
        const undidUnanswered = undid?.form === save.form && undid.ended === 'error';
        const isNews = hiding.form !== save.form && !knownTo.has(save.form);
        const isHidden = !exposed(outcome.editing.base).includes(detail);
        if (outcome.merged && undidUnanswered && isNews && isHidden && detail.includes('.')) {
          expect(onScreen, 'hidden must win').not.toContain(detail);
          count('hidden won');
        }
        const told = outcome.conflicts?.some((part) => explains(part, detail));
        if (told || !onScreen.includes(detail)) knownTo.add(save.form);
      }
    },
  };
}
