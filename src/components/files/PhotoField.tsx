import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useState } from 'react';
import { msg, t } from '../../locales/messages';
import { checkPhoto } from '../../rules/files';
import { useChangePhotoMutation } from '../../store/endpoints/files';
import { useTransfers } from '../../store/hooks';
import type { PickedFile } from '../../types/deviceFiles';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row, Stack } from '../ui/Stack';
import { Caption } from '../ui/Text';
import { PickButton } from './PickButton';

export const PHOTO_UNSAVED = msg(
  'The change of photo will be lost. All that is already saved stays.',
);

/** A form's photo, which like its other fields changes only on Save. */
export function usePhotoChoice(savedUrl: string | null | undefined) {
  const transfers = useTransfers();
  const [change] = useChangePhotoMutation();
  // Undefined keeps the saved photo, and null removes it.
  const [photo, setPhoto] = useState<PickedFile | null>();

  useEffect(
    () => (photo ? () => void transfers.discard(photo.uri) : undefined),
    [photo, transfers],
  );

  return {
    url: photo === undefined ? savedUrl : photo?.uri,
    isDirty: photo !== undefined,
    choose: setPhoto,
    remove: () => setPhoto(savedUrl ? null : undefined),
    /** Follows the saving of the profile. Without a child, the photo is the therapist's own. */
    async save(childId?: string): Promise<void> {
      const { error } =
        photo === undefined ? { error: undefined } : await change({ childId, photo });
      if (error)
        throw {
          message: t('The profile is saved, but not the photo. {reason}', {
            reason: error.message ?? '',
          }),
        };
    },
  };
}

interface Props {
  choice: ReturnType<typeof usePhotoChoice>;
  name: string;
  /** Says who will see the photo. */
  hint: string;
}

export function PhotoField({ choice, name, hint }: Props) {
  const transfers = useTransfers();
  const [problem, setProblem] = useState<string>();

  function take([file]: PickedFile[]): void {
    if (!file) return;
    const verdict = checkPhoto(file);
    setProblem(verdict.allowed ? undefined : t(verdict.reason));
    if (verdict.allowed) choice.choose(file);
    else void transfers.discard(file.uri);
  }

  return (
    <Stack>
      <Row gap="lg">
        <Avatar name={name} photoUrl={choice.url} size={72} />
        <Row grow wrap gap="xs">
          <PickButton
            kind="secondary"
            icon={Camera}
            label={choice.url ? t('Change photo') : t('Add a photo')}
            wanted="onePhoto"
            hint={hint}
            onPicked={take}
          />
          {choice.url && <Button kind="quiet" label={t('Remove photo')} onPress={choice.remove} />}
        </Row>
      </Row>
      {choice.isDirty && <Caption>{t('The photo changes when you save.')}</Caption>}
      <Notice kind="error" message={problem} />
    </Stack>
  );
}
