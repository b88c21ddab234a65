import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { PasswordField } from '../../components/form/AccountFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useResetPasswordMutation } from '../../store/accounts';
import { accountRoutes } from '../../types/accounts';
import type { ScreenProps } from '../../types/navigation';
import { useBeginSignIn } from '../shared/useBeginSignIn';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const [reset] = useResetPasswordMutation();
  const begin = useBeginSignIn();
  const form = useForm({
    resolver: zodResolver(accountRoutes.resetPassword.body.omit({ token: true })),
    defaultValues: { password: '' },
  });
  const token = route.params?.token ?? '';
  const submission = useSubmit(form, (values) => begin(reset({ body: { ...values, token } })));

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
