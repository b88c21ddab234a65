import fc from 'fast-check';
import { expect, test } from 'vitest';
import { callState, initialCallState, isMending } from './callState';

const after = (events) =>
  events.reduce(callState, initialCallState({ microphone: false, camera: true }));
const steps = (...types) => types.map((type) => ({ type }));
const muted = { type: 'peerSending', sending: { microphone: false, camera: true } };

const peerEvent = fc.constantFrom(
  ...steps('alone', 'peerLeft', 'connecting', 'connected', 'interrupted', 'unreachable'),
  muted,
);
const seeded = { seed: 1 };

test('a peer who leaves and returns is not shown as muted from their last visit', () => {
  const first = [...steps('alone', 'connecting', 'connected'), muted];
  expect(after(first).peer).toEqual(muted.sending);
  expect(after([...first, ...steps('peerLeft')])).toMatchObject({ peer: null, hasMetPeer: true });
  expect(after([...first, ...steps('connecting', 'connected')])).toMatchObject({
    phase: 'connected',
    peer: null,
  });
});

test('late news of a peer who has left changes nothing', () => {
  const alone = after(steps('connecting', 'connected', 'peerLeft'));
  for (const late of [...steps('connected', 'interrupted', 'unreachable'), muted]) {
    expect(callState(alone, late)).toBe(alone);
  }
});

test('nothing that the peer does turns a device on', () => {
  const start = [{ type: 'device', device: 'camera', state: 'denied' }];
  fc.assert(
    fc.property(fc.array(peerEvent), (events) => {
      expect(after([...start, ...events])).toMatchObject({ microphone: 'off', camera: 'denied' });
    }),
    seeded,
  );
});

test.each(['alone', 'interrupted'])('after %s the call is mending until it connects', (drop) => {
  const dropped = steps('connecting', 'connected', drop, 'connecting', 'unreachable', 'alone');
  expect(after(dropped).phase).toBe('reconnecting');
  expect(isMending(after([...dropped, ...steps('connecting', 'connected')]))).toBe(false);
  expect(after([...dropped, ...steps('peerLeft')]).phase).toBe('waiting');
});

test('a call without our server stays on screen, but not for ever', () => {
  const state = after([...steps('connecting', 'connected'), { type: 'server', reachable: false }]);
  expect([state.phase, isMending(state)]).toEqual(['connected', true]);
});

test('the offer to turn on sound outlasts a reconnection, but not the peer', () => {
  const blocked = [...steps('connecting', 'connected'), { type: 'playback', blocked: true }];
  expect(after([...blocked, ...steps('connecting', 'connected')]).playbackBlocked).toBe(true);
  expect(after([...blocked, ...steps('peerLeft')]).playbackBlocked).toBe(false);
});

test('the first ending is final', () => {
  fc.assert(
    fc.property(fc.array(peerEvent), fc.array(peerEvent), (before, later) => {
      const ended = after([...before, { type: 'ended', ending: 'replaced' }]);
      expect([...later, { type: 'ended', ending: 'lost' }].reduce(callState, ended)).toBe(ended);
    }),
    seeded,
  );
});
