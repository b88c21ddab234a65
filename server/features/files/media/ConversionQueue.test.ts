import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ConversionQueue } from './ConversionQueue';

const LIMITS = { memory: 100, small: 30, atOnce: 2 };

/** A conversion is named by its account's letter and a number, and runs until it is ended. */
function startQueue() {
  const queue = new ConversionQueue(LIMITS);
  const running = new Map();
  const started = [];
  return {
    running,
    started,
    async add(memory, ...names) {
      for (const name of names) {
        const work = () => new Promise((end) => running.set(name, { memory, end }));
        queue.run(name[0], memory, () => (started.push(name), work()));
      }
      await setImmediate();
    },
    async end(name = [...running.keys()][0]) {
      running.get(name).end();
      running.delete(name);
      await setImmediate();
    },
    async endAll() {
      while (running.size > 0) await this.end();
    },
  };
}

test('accounts take turns', async () => {
  const queue = startQueue();
  await queue.add(90, 'a1', 'a2', 'a3', 'b1', 'b2', 'c1');
  await queue.endAll();
  expect(queue.started).toEqual(['a1', 'b1', 'c1', 'a2', 'b2', 'a3']);
});

test("a small one does not wait for another account's row of small ones", async () => {
  const queue = startQueue();
  await queue.add(10, 'a1', 'a2', 'a3', 'a4', 'b1');
  await queue.end('a1');
  expect(queue.started).toEqual(['a1', 'a2', 'b1']);
});

test('a small one runs beside a large one where there is room', async () => {
  const queue = startQueue();
  await queue.add(40, 'a1', 'b1');
  await queue.add(10, 'c1');
  expect(queue.started).toEqual(['a1', 'c1']);
});

test('small ones that keep coming do not put off a large one', async () => {
  const queue = startQueue();
  await queue.add(20, 'a1');
  await queue.add(90, 'b1');
  await queue.add(20, 'c1', 'd1');
  await queue.end('a1');
  expect(queue.started).toEqual(['a1', 'b1']);
});

test('a failure is passed on, and frees its memory', async () => {
  const queue = new ConversionQueue(LIMITS);
  const [failed, next] = await Promise.allSettled([
    queue.run('a', 100, () => Promise.reject('damaged')),
    queue.run('a', 100, async () => 'converted'),
  ]);
  expect([failed.reason, next.value]).toEqual(['damaged', 'converted']);
});

test('in any order, all run within the budget, and a small one waits for one large', async () => {
  const arrival = fc.record({
    account: fc.constantFrom('a', 'b', 'c'),
    memory: fc.constantFrom(5, 30, 40, 90, 150),
  });
  const steps = fc.array(fc.oneof(arrival, arrival, fc.nat(1)), { minLength: 10, maxLength: 40 });

  const keepsItsPromises = fc.asyncProperty(steps, async (script) => {
    const { add, end, running, started } = startQueue();
    const largeAhead = new Map();
    let arrived = 0;

    async function endOne(index) {
      const sizes = [...running.values()].map(({ memory }) => memory);
      expect(sizes.length).toBeLessThanOrEqual(LIMITS.atOnce);
      if (sizes.length > 1) expect(sizes[0] + sizes[1]).toBeLessThanOrEqual(LIMITS.memory);
      const [name, { memory }] = [...running][index % running.size];
      for (const [small, count] of largeAhead) {
        if (memory > LIMITS.small && !started.includes(small)) largeAhead.set(small, count + 1);
      }
      await end(name);
    }

    for (const step of script) {
      if (typeof step === 'object') {
        const name = step.account + ++arrived;
        if (step.memory <= LIMITS.small) largeAhead.set(name, 0);
        await add(step.memory, name);
      } else if (running.size > 0) await endOne(step);
    }
    while (running.size > 0) await endOne(0);
    expect(started).toHaveLength(arrived);
    expect(Math.max(...largeAhead.values())).toBeLessThanOrEqual(1);
  });
  await fc.assert(keepsItsPromises, { seed: 1, numRuns: 300 });
});
