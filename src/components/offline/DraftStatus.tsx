import { t } from '../../locales/messages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { draftDropped } from '../../store/state/draftsSlice';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/ConfirmProvider';
import { Notice } from '../ui/Notice';
import { Stack } from '../ui/Stack';
import { Caption } from '../ui/Text';
import { draftLook, whereDraftIs } from './draftWording';
import { useStoredDraft } from './useDraft';

/** Closes a form that has a draft: where the draft is, and a way to be rid of it. */
export function DraftStatus({ id, onDiscard }: { id: string; onDiscard: () => void }) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const draft = useStoredDraft(id);
  const storageFailed = useAppSelector((state) => state.drafts.storageFailed);
  if (!draft) return null;

  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t('Discard this draft?'),
      message: draft?.queued
        ? t('All of it will be lost, also the version that is waiting to be sent.')
        : t('What you typed has not been sent, and will be lost.'),
      yes: t('Discard'),
      no: t('Keep it'),
    });
    if (!sure) return;
    dispatch(draftDropped(id));
    onDiscard();
  }

  return (
    <Stack gap="xs">
      {draft.queued && <Notice kind="warning" message={draftLook(draft).detail} />}
      {storageFailed ? (
        <Notice
          kind="error"
          message={t('This device could not store the draft. Keep the app open until it is sent.')}
        />
      ) : (
        <Caption centered>{whereDraftIs()}</Caption>
      )}
      <Button kind="quiet" label={t('Discard draft')} onPress={discard} />
    </Stack>
  );
}
