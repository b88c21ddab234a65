import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MINUTE } from '../../../src/rules/time';
import { notificationRoutes } from '../../../src/types/notifications';
import { MAX_MESSAGE, MAX_MESSAGES, ticketRoutes as routes } from '../../../src/types/tickets';
import { useSchool } from '../../../test/support/useSchool';
import { walkPages } from '../../../test/support/walkPages';
import { limits } from '../../access/attempts';
import { users } from '../../tables/accounts';
import { ticketMessages, tickets } from '../../tables/tickets';

const school = await useSchool();
const admin = await school.admin();

const request = (details = {}) => ({
  body: { id: randomUUID(), subject: 'No sound', body: 'We hear nothing.', ...details },
});
const message = ({ id }, body) => ({ params: { id }, body: { id: randomUUID(), body } });
const edited = (input, change) => ({ ...input, body: { ...input.body, ...change } });

const ask = (person, details?) => school.call(person, routes.createTicket, request(details));
const reply = (person, ticket, body) =>
  school.call(person, routes.replyToTicket, message(ticket, body));
const close = (person, { id }) => school.call(person, routes.closeTicket, { params: { id } });
const read = (person, { id }) => school.call(person, routes.getTicket, { params: { id } });
const texts = ({ messages }) => messages.map(({ body }) => body);

async function told(person, { id }) {
  const { items } = await school.call(person, notificationRoutes.notifications);
  return items.filter(({ ticketId }) => ticketId === id).map(({ kind }) => kind);
}

describe('a conversation', () => {
  test("is answered by staff's reply and reopened by the user's, and each side is told", async () => {
    const parent = await school.parent();
    const ticket = await ask(parent);
    expect(ticket).toMatchObject({ userId: parent.user.id, status: 'open', session: null });
    await reply(parent, ticket, 'On the tablet.');
    expect(await told(admin, ticket)).toEqual(['ticket_waiting']);

    expect((await reply(admin, ticket, 'Is it muted?')).status).toBe('answered');
    expect(await told(parent, ticket)).toEqual(['ticket_answered']);

    const reopened = await reply(parent, ticket, 'No.');
    expect(reopened.status).toBe('open');
    expect(texts(reopened)).toEqual(['We hear nothing.', 'On the tablet.', 'Is it muted?', 'No.']);
    expect(await told(admin, ticket)).toHaveLength(2);
  });

  test('can be closed by either side, and a reply opens it again', async () => {
    const applicant = await school.applicant();
    const ticket = await ask(applicant);
    for (const closer of [applicant, admin]) {
      expect((await close(closer, ticket)).status).toBe('closed');
      expect((await reply(applicant, ticket, 'One more thing.')).status).toBe('open');
    }
  });

  test("goes with its user, but keeps a reply when that reply's author is removed", async () => {
    const [parent, colleague] = [await school.parent(), await school.parent()];
    await school.db.update(users).set({ role: 'admin' }).where(eq(users.id, colleague.user.id));
    const ticket = await ask(parent);
    await reply(colleague, ticket, 'Try again now.');

    await school.db.delete(users).where(eq(users.id, colleague.user.id));
    const [, answer] = (await read(parent, ticket)).messages;
    expect(answer).toMatchObject({ body: 'Try again now.', authorId: null, authorName: null });

    await school.db.delete(users).where(eq(users.id, parent.user.id));
    expect(await school.db.$count(tickets, eq(tickets.id, ticket.id))).toBe(0);
    expect(await school.db.$count(ticketMessages, eq(ticketMessages.ticketId, ticket.id))).toBe(0);
  });
});

describe('after a lost reply', () => {
  test('a ticket or a message that is sent again is one record and one notification', async () => {
    const parent = await school.parent();
    const asking = request();
    const [ticket] = await Promise.all(
      [1, 2, 3].map(() => school.call(parent, routes.createTicket, asking)),
    );
    const answer = message(ticket, 'Is it muted?');
    await Promise.all([1, 2, 3].map(() => school.call(admin, routes.replyToTicket, answer)));

    const again = await school.call(parent, routes.createTicket, asking);
    expect(again.status).toBe('answered');
    expect(texts(again)).toEqual(['We hear nothing.', 'Is it muted?']);
    expect(await told(admin, ticket)).toEqual(['ticket_waiting']);
    expect(await told(parent, ticket)).toEqual(['ticket_answered']);
  });

  test('an edit replaces a text that still waits for staff', async () => {
    const parent = await school.parent();
    const asking = request();
    await school.call(parent, routes.createTicket, asking);
    const change = { subject: 'No picture', body: 'We see nothing.' };
    const ticket = await school.call(parent, routes.createTicket, edited(asking, change));

    expect([ticket.subject, ...texts(ticket)]).toEqual(['No picture', 'We see nothing.']);
    expect(await told(admin, ticket)).toHaveLength(1);
  });

  test('an edit of a text that was answered follows the answer, once', async () => {
    const parent = await school.parent();
    const asking = request();
    await reply(admin, await school.call(parent, routes.createTicket, asking), 'Is it muted?');
    const second = edited(asking, { body: 'We see nothing.' });
    await school.call(parent, routes.createTicket, second);
    const ticket = await school.call(parent, routes.createTicket, second);

    expect(ticket.status).toBe('open');
    expect(texts(ticket)).toEqual(['We hear nothing.', 'Is it muted?', 'We see nothing.']);
  });

  test("someone else's id changes nothing of theirs", async () => {
    const [parent, other] = [await school.parent(), await school.parent()];
    const ticket = await ask(parent);
    const taken = { id: ticket.id, subject: 'Mine', body: 'Changed.' };

    expect((await school.send(other, routes.createTicket, request(taken))).status).toBe(404);
    const overwrite = edited(message(ticket, 'Changed.'), { id: ticket.id });
    expect((await school.send(admin, routes.replyToTicket, overwrite)).status).toBe(409);
    expect(await read(parent, ticket)).toEqual(ticket);
  });
});

describe('a ticket about a session', () => {
  test('shows staff its time and names only, and must be about your own', async () => {
    const [family, therapist] = [await school.family(), await school.therapist()];
    const { id, startAt, endAt } = await school.booking(family, therapist);
    const names = { childName: 'Ari', therapistName: 'Maya Therapist' };

    const { session } = await read(admin, await ask(family, { bookingId: id }));
    const attendance = {
      parentJoined: false,
      therapistJoined: false,
      callActive: false,
      outcome: null,
      minutes: null,
    };
    expect(session).toEqual({
      id,
      startAt,
      endAt,
      status: 'booked',
      revision: 1,
      ...attendance,
      ...names,
    });

    const stranger = await school.parent();
    const refused = await school.send(stranger, routes.createTicket, request({ bookingId: id }));
    expect(refused.status).toBe(404);
  });

  test('stops showing it to a therapist who is no longer approved', async () => {
    const therapist = await school.therapist();
    const booking = await school.booking(await school.family(), therapist);
    const ticket = await ask(therapist, { bookingId: booking.id });
    await school.review(therapist, 'rejected', 'Registration has lapsed.');
    expect((await read(therapist, ticket)).session).toBeNull();
  });
});

describe('lists', () => {
  test('the queue has the longest wait first, and a user has the latest news first', async () => {
    const parent = await school.parent({ displayName: 'Quinn Queue' });
    const later = async (step) => (school.clock.advance(MINUTE), step());
    const made = {};
    for (const subject of 'abcdefg') made[subject] = await later(() => ask(parent, { subject }));
    await later(() => close(parent, made.a));
    for (const name of 'bcd') await later(() => reply(admin, made[name], 'Done.'));
    await later(() => reply(parent, made.b, 'Not yet.'));
    await later(() => reply(parent, made.e, 'Any news?'));

    const subjects = async (...list) =>
      (await walkPages(school, ...list)).map(({ subject }) => subject).join('');
    expect(await subjects(admin, routes.ticketQueue, { search: 'quinn' })).toBe('efgbdca');
    expect(await subjects(parent, routes.myTickets)).toBe('bdcagfe');
  });

  test('the queue is searched by subject and address, as plain text', async () => {
    const parent = await school.parent({ email: 'finder@example.com' });
    const { id } = await ask(parent, { subject: 'Stuck at 100%' });
    for (const search of ['%', 'FINDER@ stuck']) {
      const { items } = await school.call(admin, routes.ticketQueue, { query: { search } });
      expect(items.map((ticket) => ticket.id)).toEqual([id]);
    }
  });
});

describe('limits', () => {
  test('an empty subject and an overlong message are each named', async () => {
    const input = request({ subject: ' ', body: 'x'.repeat(MAX_MESSAGE + 1) });
    const { status, body } = await school.send(await school.parent(), routes.createTicket, input);
    expect([status, Object.keys(body.fields).sort()]).toEqual([422, ['body', 'subject']]);
  });

  test('new tickets are limited by the day, and a resend does not count', async () => {
    const parent = await school.parent();
    const { id } = await ask(parent);
    for (let made = 1; made < limits.ticketByAccount.max; made++) await ask(parent);

    expect((await school.send(parent, routes.createTicket, request())).status).toBe(429);
    expect((await ask(parent, { id })).id).toBe(id);
  });

  test('a full ticket says to start another', async () => {
    const parent = await school.parent();
    const ticket = await ask(parent);
    const filler = { ticketId: ticket.id, body: 'More.', at: ticket.createdAt };
    await school.db
      .insert(ticketMessages)
      .values(Array.from({ length: MAX_MESSAGES - 1 }, () => ({ ...filler, id: randomUUID() })));

    const { status, body } = await school.send(parent, routes.replyToTicket, message(ticket, 'Hi'));
    expect([status, body.message]).toEqual([422, expect.stringContaining('new one')]);
  });
});
