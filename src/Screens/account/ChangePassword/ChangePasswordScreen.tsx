import { PasswordField } from '../../../components/account/AccountFields';
import { NewPasswordPage } from '../../../components/account/NewPasswordPage';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useFindOut } from '../../../components/requests/useFindOut';
import { Button } from '../../../components/ui/Button';
import { useSchemaForm } from '../../../components/ui/form/useSchemaForm';
import { useSubmit } from '../../../components/ui/form/useSubmit';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { t } from '../../../locales/messages';
import { useChangePasswordMutation } from '../../../store/endpoints/accounts';
import { accountRoutes } from '../../../types/accounts';

export function ChangePasswordScreen() {
  const navigator = useNavigator();
  const [change, { isSuccess }] = useChangePasswordMutation();
  const form = useSchemaForm(accountRoutes.changePassword.body.required(), {
    currentPassword: '',
    password: '',
  });
  const { run, doubt } = useFindOut();
  const submission = useSubmit(form, (body) => run(() => change({ body }).unwrap()));

  if (isSuccess) {
    return (
      <Page footer={<Button label={t('Done')} onPress={navigator.goBack} />}>
        <Notice
          kind="success"
          message={t('Your password is changed, and other devices are signed out.')}
        />
      </Page>
    );
  }
  return (
    <NewPasswordPage control={form.control} submission={submission} doubt={doubt}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('Current password')}
        hint={t('If you have forgotten it, sign out and choose Forgot password.')}
        onSubmit={() => form.setFocus('password')}
      />
    </NewPasswordPage>
  );
}
