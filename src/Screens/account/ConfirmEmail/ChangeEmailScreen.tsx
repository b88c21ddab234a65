import { useState } from 'react';
import { CodeForm } from '../../../components/account/CodeForm';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { t } from '../../../locales/messages';
import {
  useConfirmEmailMutation,
  useMeQuery,
  useRequestConfirmationMutation,
} from '../../../store/endpoints/accounts';
import { useUser } from '../../../store/hooks';
import { useSchoolQuery } from '../../../store/endpoints/school';
import { CorrectAddress } from './CorrectAddress';

export function ChangeEmailScreen() {
  const navigator = useNavigator();
  const user = useUser();
  const hasMail = useSchoolQuery().data?.email;
  const [confirm] = useConfirmEmailMutation();
  const [requestCode] = useRequestConfirmationMutation();
  const [before] = useState(user?.email);
  const [editing, setEditing] = useState(false);
  // After a lost reply, this is what learns that the address has changed.
  useMeQuery();
  if (!user) return null;

  if (user.email !== before) {
    return (
      <Page footer={<Button label={t('Done')} onPress={navigator.goBack} />}>
        <Notice
          kind="success"
          message={t('You now sign in with {email}.', { email: user.email })}
        />
      </Page>
    );
  }
  if (user.pendingEmail && !editing) {
    return (
      <CodeForm
        intro={t(
          'Enter the code that we sent to {newEmail}. Until then your address stays {email}.',
          { newEmail: user.pendingEmail, email: user.email },
        )}
        help={t('No email? Check the address above, and look in your spam folder.')}
        submitLabel={t('Change address')}
        onCode={(code) => confirm({ body: { code } }).unwrap()}
        onResend={() => requestCode().unwrap()}
        onChangeAddress={() => setEditing(true)}
      />
    );
  }
  return (
    <CorrectAddress
      email={user.email}
      intro={
        hasMail && user.emailConfirmedAt
          ? t(
              'Your address changes once you enter the code that we send to the new one. We then tell the old one.',
            )
          : undefined
      }
      submitLabel={hasMail ? undefined : t('Save address')}
      onSaved={({ email, pendingEmail }) =>
        pendingEmail || email !== before ? setEditing(false) : navigator.goBack()
      }
      onCancel={navigator.goBack}
    />
  );
}
