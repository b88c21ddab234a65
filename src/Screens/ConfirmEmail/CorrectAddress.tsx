import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/form/AccountFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useCorrectEmailMutation } from '../../store/accounts';
import { accountRoutes } from '../../types/accounts';

interface Props {
  email: string;
  onSaved: () => void;
  onCancel: () => void;
}

export function CorrectAddress({ email, onSaved, onCancel }: Props) {
  const [correct] = useCorrectEmailMutation();
  const form = useForm({
    resolver: zodResolver(accountRoutes.correctEmail.body),
    defaultValues: { email, password: '' },
  });
  const submission = useSubmit(form, (body) => correct({ body }).unwrap().then(onSaved));

  return (
    <Page footer={<SubmitButton label="Save and send a code" submission={submission} />}>
      <Text>You will sign in with the new address from now on.</Text>
      <EmailField control={form.control} name="email" onSubmit={() => form.setFocus('password')} />
      <PasswordField control={form.control} name="password" onSubmit={submission.submit} />
      <Button kind="quiet" label="Keep the address" onPress={onCancel} />
    </Page>
  );
}
