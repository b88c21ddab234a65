import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LocalPubSub } from '../../platform/database/connections/LocalPubSub';
import { ANNOUNCE_MS, MAX_SILENT_BEATS, SharedRooms } from './SharedRooms';

let network, time;
beforeEach(() => {
  vi.useFakeTimers();
  [network, time] = [new LocalPubSub(), 0];
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const pass = (beats = 0) => vi.advanceTimersByTimeAsync(beats * ANNOUNCE_MS);
const offer = { kind: 'offer', sdp: 'hello' };

function startProcess() {
  const link = { deaf: false, mute: false };
  const pubSub = {
    async publish(topic, text) {
      if (link.mute) throw new Error('The database is unavailable.');
      await network.publish(topic, text);
    },
    subscribe(topic, { onMessage, onGap }) {
      link.hearAgain = () => ((link.deaf = false), onGap());
      return network.subscribe(topic, { onMessage: (text) => link.deaf || onMessage(text) });
    },
  };
  const rooms = new SharedRooms(pubSub, () => time++);

  function enter(userId, details = {}) {
    const seat = {
      ...{ bookingId: 'session', userId, joinId: `join ${time}`, resuming: false, ...details },
      heard: [],
      status: () => seat.ending ?? seat.heard.findLast(({ type }) => type !== 'signal').type,
      paired: () => seat.heard.findLast(({ type }) => type === 'paired'),
      say: (pairing = seat.paired().pairing) => rooms.relay(seat, pairing, offer),
      leave: (forGood) => rooms.leave(seat, forGood),
      send: (message) => seat.heard.push(message),
      end: (ending) => ((seat.ending = ending), seat.leave(true)),
    };
    rooms.enter(seat);
    return seat;
  }
  return { link, enter, die: () => rooms.close() };
}

async function expectCall(...pair) {
  await pass();
  expect(pair.map((seat) => seat.status())).toEqual(['paired', 'paired']);
  expect(pair.map((seat) => seat.paired().offers).sort()).toEqual([false, true]);
  const before = pair.map(({ heard }) => heard.length);
  pair.forEach((seat) => seat.say());
  await pass();
  const signal = { type: 'signal', signal: offer };
  expect(pair.map(({ heard }, index) => heard.slice(before[index]))).toEqual([[signal], [signal]]);
}

async function meet() {
  const [one, two] = [startProcess(), startProcess()];
  const [parent, host] = [one.enter('parent'), two.enter('host')];
  await expectCall(parent, host);
  return { one, two, parent, host };
}

test('people on two processes are paired once, and hear of a hang-up', async () => {
  const { parent, host } = await meet();
  await pass(10);
  expect(parent.heard.map(({ type }) => type)).toEqual(['alone', 'paired', 'signal']);
  host.leave(true);
  await pass();
  expect(parent.status()).toBe('peerLeft');
});

test('a second device on a new process replaces the first, and gets no stale signal', async () => {
  const { parent, host } = await meet();
  const tablet = startProcess().enter('parent');
  host.say();
  await expectCall(tablet, host);
  expect(parent.status()).toBe('replaced');
  expect(tablet.heard.filter(({ type }) => type === 'signal')).toHaveLength(1);
});

test('a device that comes back by itself gives way to a newer one elsewhere', async () => {
  const { parent, host } = await meet();
  const old = startProcess().enter('parent', { resuming: true });
  await expectCall(parent, host);
  expect(old.status()).toBe('replaced');
});

test('a process that dies leaves no ghost', async () => {
  const { one, host } = await meet();
  one.die();
  await pass(MAX_SILENT_BEATS + 1);
  expect(host.status()).toBe('alone');
});

test('a device takes its seat back from a dead process at once, and keeps it', async () => {
  const { one, two, parent, host } = await meet();
  one.die();
  const back = two.enter('parent', { resuming: true, joinId: parent.joinId });
  await expectCall(back, host);
  await pass(MAX_SILENT_BEATS + 1);
  await expectCall(back, host);
});

test.each([
  ['a short gap', 'deaf', 0],
  ['a long gap', 'deaf', 6],
  ['a failed send', 'mute', 0],
  ['a long failure to send', 'mute', 6],
])('after %s both devices pair afresh', async (_, fault, beats) => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const { one, parent, host } = await meet();
  const before = [parent.paired(), host.paired()];
  one.link[fault] = true;
  [parent, host].forEach((seat) => seat.say());
  await pass(beats);
  if (fault === 'deaf') one.link.hearAgain();
  one.link.mute = false;
  await pass(1);
  await expectCall(parent, host);
  expect(parent.paired()).not.toBe(before[0]);
  expect(host.paired()).not.toBe(before[1]);
});

test.each([
  ['one', 'two'],
  ['two', 'one'],
])('when process %s hears again before %s, the new offer arrives at once', async (...order) => {
  const { parent, host, ...processes } = await meet();
  const [offerer, answerer] = parent.paired().offers ? [parent, host] : [host, parent];
  offerer.send = (message) => {
    offerer.heard.push(message);
    if (message.type === 'paired') setTimeout(() => offerer.say(message.pairing));
  };
  for (const name of order) processes[name].link.deaf = true;
  for (const name of order) {
    processes[name].link.hearAgain();
    await vi.advanceTimersByTimeAsync(10);
  }
  const lastTwo = () => answerer.heard.slice(-2).map(({ type }) => type);
  expect(lastTwo()).toEqual(['paired', 'signal']);
  await pass(2);
  expect(lastTwo()).toEqual(['paired', 'signal']);
});

test('a gap does not disturb a call within one process', async () => {
  const { enter, link } = startProcess();
  const [, host] = [enter('parent'), enter('host')];
  link.hearAgain();
  expect(host.heard).toHaveLength(1);
});

test('whatever was missed, each person ends with one device, and the two can talk', async () => {
  const step = fc.record({
    at: fc.nat(2),
    user: fc.constantFrom('parent', 'host'),
    resuming: fc.boolean(),
    deaf: fc.boolean(),
    wait: fc.boolean(),
  });
  const run = async (steps) => {
    const processes = [startProcess(), startProcess(), startProcess()];
    const seats = [processes[0].enter('parent'), processes[1].enter('host')];
    for (const { at, user, resuming, deaf, wait } of steps) {
      processes[at].link.deaf ||= deaf;
      seats.push(processes[at].enter(user, { resuming }));
      if (wait) await pass();
    }
    processes.forEach(({ link }) => link.deaf && link.hearAgain());
    await pass(MAX_SILENT_BEATS + 2);
    await expectCall(...seats.filter(({ ending }) => !ending));
    processes.forEach(({ die }) => die());
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 6 }), run), {
    seed: 6,
    numRuns: 300,
  });
});
