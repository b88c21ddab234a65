import * as z from 'zod';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { ChoiceField } from '../../../components/ui/form/Choices';
import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { useRevisedForm } from '../../../components/ui/form/useRevisedForm';
import { Loaded } from '../../../components/ui/Loaded';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { therapistLabel } from '../../../components/files/fileWording';
import { memberParts, valuesUnder } from '../../../rules/merge';
import { useChildTherapistsQuery, useShareFileMutation } from '../../../store/files';
import { useAsk } from '../../../store/hooks';
import { fileRoutes, type FileItem } from '../../../types/files';
import type { Revised, Shape } from '../../../types/revisions';
import { useOfflineReason } from '../../../components/offline/useOfflineReason';

const sharingForm = z.object({ sharedWith: z.array(z.string()) });
type Sharing = z.infer<typeof sharingForm>;

const sharingShape: Shape<Sharing> = {
  split: ({ sharedWith }) => memberParts('therapist ', 'Who can see it', sharedWith),
  join: (parts) => ({ sharedWith: valuesUnder(parts, 'therapist ') }),
};

const revisedSharing = ({ revision, sharedWith }: FileItem): Revised<Sharing> => ({
  revision,
  values: { sharedWith },
});

export function ShareDialog({ file, onClose }: { file: FileItem; onClose: () => void }) {
  const therapists = useChildTherapistsQuery({ params: { id: file.childId } });
  const offlineReason = useOfflineReason('change who sees a file');
  const ask = useAsk();
  const [share] = useShareFileMutation();
  const params = { id: file.id };
  const { form, submission, changes } = useRevisedForm({
    schema: sharingForm,
    shape: sharingShape,
    latest: revisedSharing(file),
    fetchLatest: () => ask(fileRoutes.file, { params }).then(revisedSharing),
    save: (sharing, baseRevision) =>
      share({ params, body: { ...sharing, baseRevision } })
        .unwrap()
        .then(onClose),
  });

  const options = (therapists.currentData?.items ?? [])
    .filter(({ userId, current }) => current || file.sharedWith.includes(userId))
    .map((therapist) => ({ value: therapist.userId, label: therapistLabel(therapist) }));

  return (
    <Dialog title="Who can see this file?" onClose={onClose}>
      <Text variant="strong">{file.name}</Text>
      {changes}
      <Loaded query={therapists}>
        {() =>
          options.length ? (
            <ChoiceField
              control={form.control}
              name="sharedWith"
              label="Therapists"
              hint="Choose those who may open it. You can change this at any time."
              options={options}
            />
          ) : (
            <Text>Only you. Once you book a session, you can share it with that therapist.</Text>
          )
        }
      </Loaded>

      <Stack gap="sm">
        {options.length > 0 && (
          <SubmitButton label="Save" submission={submission} disabledReason={offlineReason} />
        )}
        <Button kind="quiet" label="Close" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
