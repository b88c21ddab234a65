import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { DraftStatus } from '../../../components/offline/DraftStatus';
import { useDraft } from '../../../components/offline/useDraft';
import { AboutSession } from '../../../components/tickets/AboutSession';
import { NotForEmergencies } from '../../../components/tickets/NotForEmergencies';
import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { TextField } from '../../../components/ui/form/TextField';
import { useSchemaForm } from '../../../components/ui/form/useSchemaForm';
import { useSubmit } from '../../../components/ui/form/useSubmit';
import { Page } from '../../../components/ui/Page';
import { t } from '../../../locales/messages';
import { useBookingQuery } from '../../../store/endpoints/bookings';
import { useNow } from '../../../store/hooks';
import { newTicket, type NewTicket } from '../../../types/tickets';

const titleOf = ({ subject }: NewTicket): string => subject.trim() || t('Message to the school');

export function TicketEditor({ start }: { start: () => NewTicket }) {
  const navigator = useNavigator();
  const now = useNow();
  const [initial] = useState(start);
  const { id, bookingId } = initial;
  const session = useBookingQuery(
    bookingId ? { params: { id: bookingId } } : skipToken,
  ).currentData;

  const form = useSchemaForm(newTicket, initial);
  const send = useDraft(form, id, (values) => ({
    id,
    kind: 'ticket',
    title: titleOf(values),
    values,
  }));
  const submission = useSubmit(form, () => send(() => navigator.popTo('Support')));

  // With the draft in the address, reloading the page brings the text back.
  useEffect(() => navigator.setParams({ draftId: id }), [navigator, id]);

  return (
    <Page footer={<SubmitButton label={t('Send')} submission={submission} />}>
      <NotForEmergencies />
      {session && <AboutSession session={session} now={now} />}
      <TextField control={form.control} name="subject" label={t('Subject')} />
      <TextField
        control={form.control}
        name="body"
        label={t('Message')}
        hint={t("The school's staff read this, and reply here in the app.")}
        multiline
      />
      <DraftStatus id={id} onDiscard={navigator.goBack} />
    </Page>
  );
}
