import { useReducer, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { DraftStatus } from '../../../components/offline/DraftStatus';
import { useDraft, useDraftEdition, useStoredDraft } from '../../../components/offline/useDraft';
import { Button } from '../../../components/ui/Button';
import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { TextField } from '../../../components/ui/form/TextField';
import { useSchemaForm } from '../../../components/ui/form/useSchemaForm';
import { useSubmit } from '../../../components/ui/form/useSubmit';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import { t } from '../../../locales/messages';
import { useAppDispatch, useOnline } from '../../../store/hooks';
import { replyDraftId } from '../../../store/offline/replyDraftId';
import { draftUnqueued } from '../../../store/state/draftsSlice';
import type { Draft } from '../../../types/drafts';
import { newMessage, type NewMessage } from '../../../types/tickets';
import { Bubble } from './Bubble';

interface Props {
  ticketId: string;
  /** Names the draft in lists. */
  title: string;
}

function ReplyForm({ ticketId, title, onDiscard }: Props & { onDiscard: () => void }) {
  const id = replyDraftId(ticketId);
  const draft = useStoredDraft(id);
  const [defaultValues] = useState(() => (draft?.values ?? { id: uuid(), body: '' }) as NewMessage);
  const form = useSchemaForm(newMessage, defaultValues);
  const send = useDraft(form, id, (values) => ({ id, kind: 'reply', title, values }));
  const submission = useSubmit(form, () => send(() => {}));

  return (
    <Stack>
      <TextField control={form.control} name="body" label={t('Your reply')} multiline />
      <Notice
        kind="error"
        message={draft?.refusal && t('Not sent. {reason}', { reason: draft.refusal })}
      />
      <SubmitButton label={t('Send reply')} submission={submission} />
      <DraftStatus id={id} onDiscard={onDiscard} />
    </Stack>
  );
}

function OutgoingReply({ draft }: { draft: Draft }) {
  const dispatch = useAppDispatch();
  const detail = useOnline() ? t('Sending…') : t('Waiting to send');
  return (
    <Stack>
      <Bubble ours author={t('You')} detail={detail} body={(draft.values as NewMessage).body} />
      <Button
        kind="quiet"
        label={t('Edit reply')}
        onPress={() => dispatch(draftUnqueued(draft.id))}
      />
    </Stack>
  );
}

/** The form gives way to its message until that is sent, and comes back empty with a new id. */
export function Reply(props: Props) {
  const draft = useStoredDraft(replyDraftId(props.ticketId));
  const edition = useDraftEdition(replyDraftId(props.ticketId));
  const [discards, countDiscard] = useReducer((count: number) => count + 1, 0);
  if (draft?.queued) return <OutgoingReply draft={draft} />;
  return <ReplyForm key={discards + edition} {...props} onDiscard={countDiscard} />;
}
