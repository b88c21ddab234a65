import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DAY, HOUR } from '../../src/rules/time';
import type { Signed } from '../../src/types/accounts';
import type { Booking } from '../../src/types/bookings';
import { fileRoutes } from '../../src/types/files';
import { notificationRoutes } from '../../src/types/notifications';
import { therapistRoutes } from '../../src/types/therapists';
import { ticketRoutes } from '../../src/types/tickets';
import type { Client } from '../../test/support/client';
import type { therapists } from './people';

const TRAIN_DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
  <rect width="800" height="600" fill="#FFF9EE"/><circle cx="680" cy="110" r="60" fill="#F6C343"/>
  <g fill="#DDE6EE"><circle cx="230" cy="170" r="30"/><circle cx="300" cy="110" r="42"/></g>
  <g stroke="#3A2E35" stroke-width="9" stroke-linejoin="round" stroke-linecap="round">
    <path d="M180 300v-80h50v80" fill="#3A2E35"/><path d="M530 400h50M40 490l720-8"/>
    <path d="M130 300h230v-90h170v220H130z" fill="#D9483B"/>
    <path d="M400 245h90v70h-90z" fill="#BFE3F5"/><path d="M580 320h160v110H580z" fill="#4C9A62"/>
    <g fill="#F6C343"><circle cx="210" cy="440" r="42"/><circle cx="440" cy="432" r="50"/>
    <circle cx="660" cy="445" r="34"/></g>
  </g></svg>`;

interface Cast {
  parent: Signed;
  admin: Signed;
  staff: Record<keyof typeof therapists, Signed>;
  joinable: Booking;
}

/** What a school gathers besides sessions: badges, a shared file, tickets and news already read. */
export async function addEverydayLife(
  { call, send }: Client,
  clock: { set(time: number): void },
  now: number,
  { parent, admin, staff, joinable }: Cast,
): Promise<void> {
  clock.set(now - 3 * DAY);
  for (const { user } of [staff.speech, staff.occupational]) {
    const body = { verified: true };
    await call(admin, therapistRoutes.reviewTherapist, { params: { id: user.id }, body });
  }

  const fileId = randomUUID();
  await send(parent, fileRoutes.uploadFile, {
    params: { id: joinable.childId!, fileId },
    query: { name: 'Leo’s big red train.png' },
    body: await sharp(Buffer.from(TRAIN_DRAWING)).png().toBuffer(),
  });
  const sharedWith = [staff.speech.user.id];
  await call(parent, fileRoutes.shareFile, { params: { id: fileId }, body: { sharedWith } });

  const ask = (who: Signed, subject: string, body: string) =>
    call(who, ticketRoutes.createTicket, { body: { id: randomUUID(), subject, body } });
  const { id } = await ask(
    parent,
    'Can a grandparent sit in?',
    'Leo is with his grandmother next week. May she join his session in my place?',
  );

  clock.set(now - 3 * HOUR);
  for (const person of [parent, admin, ...Object.values(staff)]) {
    const [latest] = (await call(person, notificationRoutes.notifications)).items;
    const body = { andEarlier: true };
    if (latest)
      await call(person, notificationRoutes.markRead, { params: { id: latest.id }, body });
  }

  clock.set(now - 2 * HOUR);
  const reply = 'She is very welcome. Join from your own phone as usual, and she can sit with Leo.';
  await call(admin, ticketRoutes.replyToTicket, {
    params: { id },
    body: { id: randomUUID(), body: reply },
  });
  await ask(
    staff.play,
    'A new certificate',
    'I have finished my sand tray course. Whom should I show the certificate to?',
  );
}
