import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { i18n } from '../src/locales/messages';
import { bookingRoutes } from '../src/types/bookings';
import { childRoutes } from '../src/types/children';
import { useSchool } from '../test/support/useSchool';
import { bookings } from './tables/bookings';

const school = await useSchool();

function speak(messages) {
  const { locale, locales } = i18n;
  i18n.loadAndActivate({ locale: 'de', messages });
  onTestFinished(() => i18n.activate(locale, locales));
}

test('refusals and the problems of fields follow the language, and keep their shape', async () => {
  const family = await school.family();
  speak({
    'Some details need another look.': 'Bitte prüfen.',
    "Enter your child's name.": 'Der Name fehlt.',
    '{max, plural, one {Use # character or fewer.} other {Use # characters or fewer.}}':
      'Höchstens {max, number} Zeichen.',
  });
  const { body } = await school.send(family, childRoutes.editChild, {
    params: { id: family.child.id },
    body: { name: '', notes: 'x'.repeat(4001) },
  });
  expect(body).toEqual({
    code: 'invalid',
    message: 'Bitte prüfen.',
    fields: { name: 'Der Name fehlt.', notes: 'Höchstens 4.000 Zeichen.' },
  });
});

test("a common condition and an erased therapist are read in the reader's language", async () => {
  const family = await school.family({ child: { conditions: ['Autism', 'Stammer'] } });
  const { id } = await school.booking(family, await school.therapist());
  await school.db.update(bookings).set({ therapistId: null }).where(eq(bookings.id, id));
  speak({ Autism: 'Autismus', Stammer: 'Stottern', 'Former therapist': 'Frühere Therapeutin' });

  const child = await school.call(family, childRoutes.child, { params: { id: family.child.id } });
  expect(child.conditions).toEqual(['Autismus', 'Stammer']);
  const session = await school.call(family, bookingRoutes.booking, { params: { id } });
  expect(session.therapistName).toBe('Frühere Therapeutin');
});
