import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useCloseTicketMutation } from '../../store/tickets';
import { useOfflineReason } from '../shared/offline/useOfflineReason';

/** It asks nothing first, since a reply undoes it. */
export function CloseButton({ id }: { id: string }) {
  const offline = useOfflineReason('close it');
  const [close, { error, isLoading }] = useCloseTicketMutation();
  return (
    <Stack gap="sm">
      <Button
        kind="quiet"
        icon={CircleCheck}
        label="Close ticket"
        busy={isLoading}
        disabledReason={offline}
        onPress={() => close({ params: { id } })}
      />
      <Notice kind="error" message={error?.message} />
    </Stack>
  );
}
