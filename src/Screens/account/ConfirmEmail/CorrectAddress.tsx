import { EmailField, PasswordField } from '../../../components/account/AccountFields';
import { Button } from '../../../components/ui/Button';
import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { useSchemaForm } from '../../../components/ui/form/useSchemaForm';
import { useSubmit } from '../../../components/ui/form/useSubmit';
import { Page } from '../../../components/ui/Page';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import { useCorrectEmailMutation } from '../../../store/endpoints/accounts';
import { accountRoutes, type User } from '../../../types/accounts';

interface Props {
  email: string;
  intro?: string;
  submitLabel?: string;
  onSaved: (user: User) => void;
  onCancel: () => void;
}

export function CorrectAddress({
  email,
  intro = t('You will sign in with the new address from now on.'),
  submitLabel = t('Save and send a code'),
  onSaved,
  onCancel,
}: Props) {
  const [correct] = useCorrectEmailMutation();
  const form = useSchemaForm(accountRoutes.changeEmail.body, { email, password: '' });
  const submission = useSubmit(form, (body) => correct({ body }).unwrap().then(onSaved));

  return (
    <Page footer={<SubmitButton label={submitLabel} submission={submission} />}>
      <Text>{intro}</Text>
      <EmailField control={form.control} name="email" onSubmit={() => form.setFocus('password')} />
      <PasswordField control={form.control} name="password" onSubmit={submission.submit} />
      <Button kind="quiet" label={t('Keep the address')} onPress={onCancel} />
    </Page>
  );
}
