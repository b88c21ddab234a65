import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { TextField } from '../../../components/ui/form/TextField';
import { useSchemaForm } from '../../../components/ui/form/useSchemaForm';
import { useSubmit } from '../../../components/ui/form/useSubmit';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import { t } from '../../../locales/messages';
import { useChangeNameMutation } from '../../../store/endpoints/accounts';
import { accountRoutes } from '../../../types/accounts';

interface Props {
  name: string;
  hasBadge: boolean;
  onClose: () => void;
}

export function NameDialog({ name, hasBadge, onClose }: Props) {
  const [change] = useChangeNameMutation();
  const form = useSchemaForm(accountRoutes.changeName.body, { displayName: name });
  const submission = useSubmit(form, (body) => change({ body }).unwrap().then(onClose));

  return (
    <Dialog title={t('Change your name')} onClose={onClose}>
      {hasBadge && (
        <Notice
          kind="warning"
          message={t(
            'Changing your name removes your verified badge until the school has checked it again.',
          )}
        />
      )}
      <TextField
        control={form.control}
        name="displayName"
        label={t('Your name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submission.submit}
      />
      <Stack gap="sm">
        <SubmitButton label={t('Save name')} submission={submission} />
        <Button kind="quiet" label={t('Cancel')} onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
