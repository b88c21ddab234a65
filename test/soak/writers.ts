import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { iso } from '../../server/platform/clock';
import { DAY, HOUR } from '../../src/rules/time';
import { bookingRoutes } from '../../src/types/bookings';
import { noteRoutes } from '../../src/types/notes';
import type { SchoolProcess } from '../process/launchSchool';
import { everyDay } from '../support/builders';
import { pdf } from '../support/sampleFiles';
import { MONDAY_MORNING, type School } from '../support/school';
import { at } from '../support/sessions';

/** The time at which the servers under test run. */
export const NOW = MONDAY_MORNING + DAY;

export interface Writer {
  /** Saves one more thing, and remembers it once it is acknowledged. A kill may cut it short. */
  write(server: SchoolProcess, round: number): Promise<void>;
  /** Finds all that was acknowledged, whole. */
  check(server: SchoolProcess): Promise<void>;
}

/** Families with a session each before `NOW`. Writers take them in turn, to stay within the limits. */
async function meet(school: School) {
  school.clock.set(MONDAY_MORNING);
  const therapist = await school.therapist({ blocks: everyDay(0, 24) });
  const met = [];
  for (const family of await Promise.all(Array.from({ length: 12 }, () => school.family()))) {
    met.push({ family, session: await school.booking(family, therapist) });
  }
  school.clock.set(NOW);
  const asTherapist = await school.tokenOf(therapist);
  return Promise.all(
    met.map(async ({ family, session }) => ({
      child: family.child,
      session,
      asTherapist,
      asParent: await school.tokenOf(family),
    })),
  );
}

/** Books and cancels over and over, at a new hour in each round. */
async function bookingWriter(school: School): Promise<Writer> {
  const families = await meet(school);
  const acknowledged = new Map<string, RegExp>();
  return {
    async write({ send }, round) {
      const { child, session, asParent } = families[acknowledged.size % families.length]!;
      const { therapistId, therapyType } = session;
      const [id, startAt] = [randomUUID(), iso(NOW + 2 * DAY + round * HOUR)];
      const body = { id, childId: child.id, therapistId, therapyType, startAt };
      expect((await send(asParent, bookingRoutes.book, { body })).status).toBe(201);
      acknowledged.set(id, /booked|cancelled/);
      expect((await send(asParent, bookingRoutes.cancelBooking, { params: { id } })).status).toBe(
        200,
      );
      acknowledged.set(id, /cancelled/);
    },
    async check({ send }) {
      for (const [id, status] of acknowledged) {
        const { body } = await send(families[0]!.asTherapist, bookingRoutes.booking, {
          params: { id },
        });
        expect(body).toMatchObject({ id, status: expect.stringMatching(status) });
      }
    },
  };
}

/** Rewrites notes. A note's scores follow from its summary, so that half a save would show. */
async function noteWriter(school: School): Promise<Writer> {
  const families = await meet(school);
  const noteFor = ({ goals }, version: number) => ({
    summary: String(version),
    scores: goals.map(({ id }) => ({ goalId: id, score: 1 + (version % 5) })),
  });
  const acknowledged = new Map<(typeof families)[number], number>();
  let sent = 0;
  return {
    async write({ send }) {
      const family = families[++sent % families.length]!;
      const { child, session, asTherapist } = family;
      const reply = await send(asTherapist, noteRoutes.saveNote, {
        ...at(session),
        body: noteFor(child, sent),
      });
      expect(reply.status).toBe(200);
      acknowledged.set(family, sent);
    },
    async check({ send }) {
      for (const [{ child, session, asTherapist }, version] of acknowledged) {
        const { body } = await send(asTherapist, noteRoutes.note, at(session));
        expect(Number(body.summary)).toBeGreaterThanOrEqual(version);
        expect(body).toMatchObject(noteFor(child, Number(body.summary)));
      }
    },
  };
}

/** Uploads files that all differ. Families take turns, to stay within an account's hourly limit. */
async function fileWriter(school: School): Promise<Writer> {
  school.clock.set(NOW);
  const families = await Promise.all(Array.from({ length: 10 }, () => school.family()));
  const tokens = await Promise.all(families.map(school.tokenOf));
  const acknowledged: { id: string; body: Buffer; headers: Record<string, string> }[] = [];
  return {
    async write({ origin }) {
      const turn = acknowledged.length % families.length;
      const [id, body] = [randomUUID(), pdf(50_000 + acknowledged.length)];
      const headers = { authorization: `Bearer ${tokens[turn]}` };
      const url = `${origin}/api/children/${families[turn]!.child.id}/files/${id}?name=report.pdf`;
      const reply = await fetch(url, { method: 'PUT', headers, body });
      expect(await reply.json()).toMatchObject({ id });
      acknowledged.push({ id, body, headers });
    },
    async check({ origin }) {
      for (const { id, body, headers } of acknowledged) {
        const reply = await fetch(`${origin}/api/files/${id}/content`, { headers });
        expect(body.equals(Buffer.from(await reply.arrayBuffer())), `file ${id}`).toBe(true);
      }
    },
  };
}

/** One for each kind of thing that must outlive a crash. */
export const writers: ((school: School) => Promise<Writer>)[] = [
  bookingWriter,
  noteWriter,
  fileWriter,
];
