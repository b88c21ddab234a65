import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { EmailField, PasswordField } from '../../components/form/AccountFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmit } from '../../components/form/useSubmit';
import { Notice } from '../../components/Notice';
import { Stack } from '../../components/Stack';
import { useLoginMutation } from '../../store/accounts';
import { accountRoutes } from '../../types/accounts';
import { useBeginSignIn } from '../shared/useBeginSignIn';

export function PasswordSignIn() {
  const [login] = useLoginMutation();
  const begin = useBeginSignIn();
  const [forgotten, setForgotten] = useState(false);
  const form = useForm({
    resolver: zodResolver(accountRoutes.login.body),
    defaultValues: { email: '', password: '' },
  });
  const submission = useSubmit(form, (body) => begin(login({ body })));

  return (
    <Stack gap="lg">
      <EmailField control={form.control} name="email" onSubmit={() => form.setFocus('password')} />
      <PasswordField control={form.control} name="password" onSubmit={submission.submit} />
      <Stack gap="xs">
        <SubmitButton label="Sign in" submission={submission} />
        <Button kind="quiet" label="Forgot password" onPress={() => setForgotten(true)} />
        {forgotten && <Notice message="Ask the school for a link to set a new password." />}
      </Stack>
    </Stack>
  );
}
