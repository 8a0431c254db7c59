import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { differences, draftOf } from '@qr-tag/core/editing/draft';
import { saveDraft, startEditing } from '@qr-tag/core/editing/save';
import { CHANNELS, MODES } from '@qr-tag/core/model';
import { newTagSchema, tagEditSchema } from '@qr-tag/core/schemas';
import { gridOf, isCellLocked, isTicked } from '@qr-tag/core/visibility';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parse } from '../src/http/input';
import { findContact } from '../src/tags/contact';
import { readTag } from '../src/tags/reading';
import { createTag, editTag } from '../src/tags/saving';
import { startLedger } from './support/editing-ledger';
import { onPostgres, useTestServer } from './support/test-server';

const server = useTestServer();
const OWNERS = 20;
// The logic under test is the same on both engines, so one of them gets only a sample.
const RUNS_EACH = onPostgres ? 5 : 100;

const VALUES = {
  phone: ['+351912345678', '+14155552671'],
  email: ['me@example.com', 'work@example.com'],
  whatsapp: ['+351912345670', '+14155552670'],
  address: ['Rua Augusta 1', 'Rua do Ouro 2'],
};
const ALL_SET = Object.fromEntries(CHANNELS.map((name) => [name, VALUES[name][0]]));

const weighted = (...pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));
// The two devices must often meet in one cell, so most draws fall on the same one.
const anyChannel = weighted([3, fc.constant('phone')], [1, fc.constantFrom(...CHANNELS)]);
const anyMode = weighted([3, fc.constant('lost')], [2, fc.constantFrom(...MODES)]);
const anyEdit = weighted(
  [7, fc.record({ flip: fc.record({ mode: anyMode, channel: anyChannel }) })],
  [2, fc.record({ retype: anyChannel, value: fc.nat(2) })],
  [2, fc.record({ set: fc.record({ mode: fc.constantFrom(...MODES) }) })],
  [1, fc.record({ set: fc.record({ privateMode: fc.boolean() }) })],
  [1, fc.record({ set: fc.record({ lostMessage: fc.constantFrom('', 'Call me', 'Thanks') }) })],
  [1, fc.record({ set: fc.record({ name: fc.constantFrom('Bag', 'Case') }) })],
);
const anyFate = weighted(
  [6, fc.constant('delivered')],
  [3, fc.constant('answer lost')],
  [3, fc.constantFrom('request lost', 'request slow', 'answer slow', 'arrives after timeout')],
);
const anyStep = weighted(
  [
    20,
    fc.record({
      device: fc.nat(1),
      hearsOfChanges: fc.constantFrom(true, true, false),
      edits: fc.array(anyEdit, { maxLength: 2 }),
      fates: fc.array(anyFate, { minLength: 1, maxLength: 4 }),
    }),
  ],
  [2, fc.record({ discard: fc.nat(1) })],
  [3, fc.record({ release: fc.nat(3) })],
  [2, fc.record({ onAnotherTag: anyChannel, value: fc.nat(2) })],
  [1, fc.record({ lapse: fc.constantFrom('for good', 'then buy again') })],
);
const anyStory = fc.record({
  tag: fc.option(
    fc.record({
      mode: anyMode,
      privateMode: fc.constantFrom(false, false, true),
      visibility: fc.record({ lost: fc.subarray([...CHANNELS]) }),
    }),
  ),
  steps: fc.array(anyStep, { minLength: 6, maxLength: 14 }),
});

const isUntouched = ({ editing, draft }) =>
  editing.unanswered.length === 0 && differences(editing.base, draft).length === 0;

function edited(draft, { flip, retype, value, set }) {
  const isFlipped = ({ mode, channel }) =>
    mode === flip?.mode && channel === flip.channel && !isCellLocked(mode, channel);
  const visibility = gridOf((cell) => isTicked(draft.visibility, cell) !== isFlipped(cell));
  const contact = { ...draft.contact, ...(retype && { [retype]: VALUES[retype][value] ?? null }) };
  return { ...draft, ...set, visibility, contact };
}

/**
 * Two devices edit one tag, over a network that the story controls. Their requests go to the
 * functions behind the routes, since HTTP would take most of the time and add nothing.
 */
async function play(owner, story, seen) {
  const { services } = server;
  const ownerId = owner.user.id;
  const routes = {
    create: async (body) => (await createTag(services, ownerId, parse(newTagSchema, body))).tag,
    edit: (id, body) => editTag(services, ownerId, id, parse(tagEditSchema, body)),
    readTag: (id) => readTag(services, services.db, ownerId, id),
    readContact: () => findContact(services.db, ownerId),
  };
  const withContact = async (tag) => tag && { ...tag, contact: await routes.readContact() };

  const made = story.tag && (await routes.create({ name: 'Bag', contact: ALL_SET, ...story.tag }));
  const firstContact = await routes.readContact();
  const ledger = startLedger(await withContact(made), seen);
  const clientId = randomUUID();
  const held = [];

  function openForm() {
    const tag = ledger.stored();
    const editing = startEditing(tag, tag?.contact ?? firstContact, clientId);
    const form = { editing, draft: { ...editing.base, name: tag?.name ?? 'Bag' }, saving: false };
    ledger.opened(form);
    return form;
  }

  // Requests reach the server one at a time, so that a story always plays out the same way.
  const arriving = [];
  async function runNetwork() {
    while ((await settle(), arriving.length > 0)) await arriving.shift()();
  }

  const send = (save, fate, request) =>
    new Promise((resolve, reject) => {
      const giveUp = () => reject({ code: 'offline' });
      async function arrive() {
        const body = await request().catch((error) => error.problem ?? Promise.reject(error));
        expect([undefined, 'stale_edit', 'plan_limit']).toContain(body.code);
        const isStored = body.version > (ledger.stored()?.version ?? 0);
        if (isStored) ledger.changed(await withContact(body), save);
        else if (body.version) save.read = ledger.snapshot();
        const answer = () => (body.code ? reject(body) : resolve(body));
        if (fate === 'answer slow') held.push(answer);
        else if (fate === 'answer lost') giveUp();
        else answer();
      }
      if (fate === 'request lost' || fate === 'arrives after timeout') giveUp();
      if (fate === 'request slow' || fate === 'arrives after timeout') held.push(arrive);
      else if (fate !== 'request lost') arriving.push(arrive);
    });

  function pressSave(form, [...fates]) {
    const save = ledger.pressedSave(form);
    const network = { newId: randomUUID };
    for (const [name, route] of Object.entries(routes)) {
      network[name] = (...input) => send(save, fates.shift(), () => route(...input));
    }
    form.saving = true;
    void saveDraft(network, form.editing, form.draft).then((outcome) =>
      arriving.push(() => {
        ledger.ended(save, outcome);
        const { editing, merged: draft = form.draft } = outcome;
        Object.assign(form, { editing, draft, saving: false });
      }),
    );
  }

  async function noteOutsideChange() {
    const tag = ledger.stored();
    if (tag) ledger.changed(await withContact(await routes.readTag(tag.id)));
  }

  const forms = [openForm(), openForm()];
  let hasLapsed = false;
  for (const step of story.steps) {
    if ('discard' in step) forms[step.discard] = openForm();
    else if ('release' in step) arriving.push(...held.splice(step.release % held.length, 1));
    else if ('onAnotherTag' in step) {
      const channel = step.onAnotherTag;
      await owner.patch('/me/contact', { [channel]: VALUES[channel][step.value] ?? null });
      await noteOutsideChange();
    } else if ('lapse' in step) {
      await owner.post('/billing/cancel', { immediately: true });
      await noteOutsideChange();
      hasLapsed = step.lapse === 'for good';
      if (!hasLapsed) await owner.buy('monthly');
    } else if (!forms[step.device].saving) {
      if (step.hearsOfChanges && isUntouched(forms[step.device])) forms[step.device] = openForm();
      const form = forms[step.device];
      const draft = step.edits.reduce(edited, form.draft);
      // The form asks about a tick that has no value, and this owner always switches it off.
      form.draft = draftOf(draft, draft.contact);
      pressSave(form, step.fates);
    }
    await runNetwork();
  }
  while (held.length > 0) {
    arriving.push(held.pop());
    await runNetwork();
  }
  if (ledger.stored()) await owner.delete(`/tags/${ledger.stored().id}`);
  if (hasLapsed) await owner.buy('monthly');
}

test('on any network, no save shows unannounced what was hidden elsewhere, and "Saved" is true', async () => {
  const seen = {};
  const owners = await Promise.all(Array.from({ length: OWNERS }, () => server.signIn()));
  await Promise.all(owners.map((owner) => owner.buy('monthly')));
  await Promise.all(
    owners.map((owner, index) =>
      fc.assert(
        fc.asyncProperty(anyStory, (story) => play(owner, story, seen)),
        { seed: 20270113 + index, numRuns: RUNS_EACH, endOnFailure: true },
      ),
    ),
  );
  if (onPostgres) return;
  // The stories must have reached the hard cases, or passing would prove nothing.
  for (const hardCase of [
    'saved',
    'conflicts',
    'error',
    'hidden won',
    'shown again knowingly',
    'stored after its save gave up',
  ]) {
    expect(seen[hardCase], hardCase).toBeGreaterThan(10);
  }
}, 240_000);
