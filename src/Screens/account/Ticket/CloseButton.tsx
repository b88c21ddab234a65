import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useOfflineReason } from '../../../components/offline/useOfflineReason';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import { msg, t } from '../../../locales/messages';
import { useCloseTicketMutation } from '../../../store/endpoints/tickets';
import type { SupportTicket } from '../../../types/tickets';

/** It asks nothing first, since a reply undoes it. */
export function CloseButton({ ticket: { id, revision } }: { ticket: SupportTicket }) {
  const offline = useOfflineReason(msg('You need a connection to close it'));
  const [close, { error, isLoading }] = useCloseTicketMutation();
  return (
    <Stack gap="sm">
      <Button
        kind="quiet"
        icon={CircleCheck}
        label={t('Close ticket')}
        busy={isLoading}
        disabledReason={offline}
        onPress={() => close({ params: { id }, body: { baseRevision: revision } })}
      />
      <Notice
        kind="error"
        message={
          error?.code === 'stale'
            ? t('Not closed, because there is a new message. Please read it first.')
            : error?.message
        }
      />
    </Stack>
  );
}
