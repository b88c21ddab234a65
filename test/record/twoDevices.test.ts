import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startSignIn } from '../../server/features/accounts/signIns';
import { merge, withSent } from '../../src/rules/merge';
import { NO_NOTE, noteShape, revisedNote } from '../../src/rules/noteValues';
import { ask } from '../../src/store/ask';
import { draftQueued, draftTyped } from '../../src/store/state/draftsSlice';
import { refreshSaved } from '../../src/store/offline/refreshSaved';
import { savedNotes } from '../../src/store/endpoints/Saved';
import { sendDraft, sendWaitingDrafts } from '../../src/store/offline/sendDraft';
import { noteRoutes } from '../../src/types/notes';
import { openDevice } from '../support/device';
import { MONDAY_MORNING } from '../support/school';
import { at, startingSession } from '../support/sessions';
import { useSchool } from '../support/useSchool';

const school = await useSchool();
const origin = await school.listen();

const step = fc.record({
  device: fc.constantFrom(0, 1),
  action: fc.constantFrom(
    'summary',
    'homeActivities',
    'save',
    'save',
    'sync',
    'sync',
    'offline',
    'lostReply',
    'online',
    'restart',
  ),
});

/** A therapist at one device. She only ever adds words, and keeps both sides of a clash. */
async function therapistAt(person, id) {
  const device = await openDevice(origin, person);
  const params = { id };
  const dispatch = (action) => device.store.dispatch(action);
  const draft = () => device.store.getState().drafts.byId[id];

  /** As the editor opens: on the draft, or else on the saved copy. */
  function opened() {
    const note = savedNotes(device.store.getState().saved)[0];
    const basis = note ? revisedNote(note) : NO_NOTE;
    return draft() ?? { id, kind: 'note', title: 'Note', values: basis.values, basis };
  }

  async function save() {
    if (!draft()?.values.summary) return;
    const { values, basis } = draft();
    dispatch(draftQueued({ ...draft(), basis: withSent(basis, values) }));
    const delivery = await dispatch(sendDraft(id));
    const newer =
      delivery.code === 'stale' &&
      (await dispatch(ask(noteRoutes.note, { params })).then(revisedNote, () => null));
    if (newer) {
      const merged = merge(noteShape, basis, values, newer.values).resolve({
        summary: 'both',
        homeActivities: 'both',
      });
      dispatch(draftTyped({ ...draft(), values: merged, basis: newer }));
      await save();
    }
  }

  return {
    ...device,
    draft,
    save,
    type(field, word) {
      const { values, ...rest } = opened();
      dispatch(draftTyped({ ...rest, values: { ...values, [field]: `${values[field]} ${word}` } }));
    },
    sync: () => dispatch(sendWaitingDrafts()).then(() => dispatch(refreshSaved('newNotes'))),
  };
}

async function play(steps) {
  school.clock.set(MONDAY_MORNING);
  const { therapist, session } = await startingSession(school);
  const signIn = () =>
    school.db.transaction((tx) => startSignIn(tx, therapist.user, school.clock.now()));
  const devices = [
    await therapistAt(await signIn(), session.id),
    await therapistAt(await signIn(), session.id),
  ];
  const typed = [];

  for (const { device: index, action } of steps) {
    const device = devices[index];
    if (action === 'summary' || action === 'homeActivities') {
      typed.push(`<${typed.length}>`);
      device.type(action, typed.at(-1));
    } else if (action === 'offline') device.network.fail('offline');
    else if (action === 'lostReply')
      device.network.fail('lostReply', { route: noteRoutes.saveNote, times: 1 });
    else if (action === 'online') device.network.mend();
    else await device[action]();
  }

  for (const device of devices) {
    device.network.mend();
    device.type('summary', 'end');
    await device.save();
    expect(device.draft()).toBeUndefined();
    await device.close();
  }
  const { summary, homeActivities } = await school.call(therapist, noteRoutes.note, at(session));
  expect(typed.filter((word) => !`${summary} ${homeActivities}`.includes(word))).toEqual([]);
}

test('two devices edit one note, on and off line, and no word is lost', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40, size: 'max' }), play),
    { seed: 7, numRuns: 40 },
  );
});
