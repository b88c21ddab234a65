import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Choices } from '../../components/form/Choices';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { therapistLabel } from '../../components/wording/files';
import { useChildTherapistsQuery, useShareFileMutation } from '../../store/files';
import type { FileItem } from '../../types/files';
import { useOfflineReason } from '../shared/offline/useOfflineReason';

export function ShareDialog({ file, onClose }: { file: FileItem; onClose: () => void }) {
  const therapists = useChildTherapistsQuery({ params: { id: file.childId } });
  const offlineReason = useOfflineReason('change who sees a file');
  const [share, sharing] = useShareFileMutation();
  const [chosen, setChosen] = useState(file.sharedWith);

  const options = (therapists.currentData?.items ?? [])
    .filter(({ userId, current }) => current || file.sharedWith.includes(userId))
    .map((therapist) => ({ value: therapist.userId, label: therapistLabel(therapist) }));

  const toggle = (id: string) =>
    setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);

  async function save(): Promise<void> {
    const { error } = await share({ params: { id: file.id }, body: { sharedWith: chosen } });
    if (!error) onClose();
  }

  return (
    <Dialog title="Who can see this file?" onClose={onClose}>
      <Text variant="strong">{file.name}</Text>
      <Loaded query={therapists}>
        {() =>
          options.length ? (
            <>
              <Text tone="muted">
                Choose the therapists who may open it. You can change this at any time.
              </Text>
              <Choices
                multiple
                label="Therapists"
                options={options}
                selected={chosen}
                onPress={toggle}
              />
            </>
          ) : (
            <Text>Only you. Once you book a session, you can share it with that therapist.</Text>
          )
        }
      </Loaded>
      <Notice kind="error" message={sharing.error?.message} />
      <Stack gap="sm">
        {options.length > 0 && (
          <Button
            label="Save"
            busy={sharing.isLoading}
            disabledReason={offlineReason}
            onPress={save}
          />
        )}
        <Button kind="quiet" label="Close" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
