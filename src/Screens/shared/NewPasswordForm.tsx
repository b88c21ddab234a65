import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { PasswordField } from '../../components/form/AccountFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { accountRoutes } from '../../types/accounts';

/** The page that replaces a forgotten password. */
export function NewPasswordForm({ onSave }: { onSave: (password: string) => Promise<unknown> }) {
  const form = useForm({
    resolver: zodResolver(accountRoutes.resetPassword.body.omit({ token: true })),
    defaultValues: { password: '' },
  });
  const submission = useSubmit(form, ({ password }) => onSave(password));

  return (
    <Page footer={<SubmitButton label="Save password" submission={submission} />}>
      <Text>Saving a new password signs you out on every other device.</Text>
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmit={submission.submit}
      />
    </Page>
  );
}
