import { KeepSignedIn } from '../../../components/account/KeepSignedIn';
import { NewAccountFields } from '../../../components/account/NewAccountFields';
import { useBeginSignIn } from '../../../components/account/useBeginSignIn';
import { WorkingLink } from '../../../components/account/WorkingLink';
import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { useSchemaForm } from '../../../components/ui/form/useSchemaForm';
import { useSubmit } from '../../../components/ui/form/useSubmit';
import { Page } from '../../../components/ui/Page';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import { useSetupMutation } from '../../../store/endpoints/accounts';
import { accountRoutes } from '../../../types/accounts';
import type { ScreenProps } from '../../../types/navigation';

export function SetupScreen({ route }: ScreenProps<'Setup'>) {
  return (
    <WorkingLink token={route.params?.token}>
      {({ token }) => <SetupForm token={token} />}
    </WorkingLink>
  );
}

function SetupForm({ token }: { token: string }) {
  const [setup] = useSetupMutation();
  const begin = useBeginSignIn();
  const form = useSchemaForm(accountRoutes.setup.body.omit({ token: true }), {
    displayName: '',
    email: '',
    password: '',
  });

  const submission = useSubmit(form, (values) => begin(setup({ body: { ...values, token } })));

  return (
    <Page footer={<SubmitButton label={t('Create admin account')} submission={submission} />}>
      <Text>
        {t(
          "This account runs the service for your school. It approves therapists, answers support tickets and completes deletion requests. It cannot read children's notes, goals or files.",
        )}
      </Text>
      <NewAccountFields control={form.control} onSubmit={submission.submit} />
      <KeepSignedIn />
    </Page>
  );
}
