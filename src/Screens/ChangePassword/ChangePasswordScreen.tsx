import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/AccountFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmit } from '../../components/form/useSubmit';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useChangePasswordMutation } from '../../store/accounts';
import { accountRoutes } from '../../types/accounts';
import { useNavigator } from '../shared/useNavigator';

export function ChangePasswordScreen() {
  const navigator = useNavigator();
  const [change, { isSuccess }] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(accountRoutes.changePassword.body.required()),
    defaultValues: { currentPassword: '', password: '' },
  });
  const submission = useSubmit(form, (body) => change({ body }).unwrap());

  if (isSuccess) {
    return (
      <Page footer={<Button label="Done" onPress={navigator.goBack} />}>
        <Notice
          kind="success"
          message="Your password is changed, and other devices are signed out."
        />
      </Page>
    );
  }
  return (
    <Page footer={<SubmitButton label="Save password" submission={submission} />}>
      <Text>Saving a new password signs you out on every other device.</Text>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        onSubmit={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmit={submission.submit}
      />
      <Text variant="small" tone="muted">
        If you have forgotten the current one, sign out and choose Forgot password.
      </Text>
    </Page>
  );
}
