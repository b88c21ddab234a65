import { useState } from 'react';
import { CodeForm } from '../../../components/account/CodeForm';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { t } from '../../../locales/messages';
import { MINUTE } from '../../../rules/time';
import {
  useConfirmEmailMutation,
  useRequestConfirmationMutation,
} from '../../../store/endpoints/accounts';
import { useNow, useUser } from '../../../store/hooks';
import { CODE_MINUTES } from '../../../types/accounts';
import { CheckAddress } from './CheckAddress';
import { CorrectAddress } from './CorrectAddress';

export function ConfirmEmailScreen() {
  const navigator = useNavigator();
  const user = useUser();
  const now = useNow();
  const [confirm] = useConfirmEmailMutation();
  const [requestCode] = useRequestConfirmationMutation();
  // A new account still has the code from signing up.
  const [hasCode, setHasCode] = useState(
    () => user !== null && now < Date.parse(user.createdAt) + CODE_MINUTES * MINUTE,
  );
  const [correcting, setCorrecting] = useState(false);
  if (!user) return null;

  if (user.emailConfirmedAt) {
    return (
      <Page footer={<Button label={t('Done')} onPress={navigator.goBack} />}>
        <Notice kind="success" message={t('{email} is confirmed.', { email: user.email })} />
      </Page>
    );
  }
  if (correcting) {
    const corrected = (): void => {
      setHasCode(true);
      setCorrecting(false);
    };
    return (
      <CorrectAddress
        email={user.email}
        onSaved={corrected}
        onCancel={() => setCorrecting(false)}
      />
    );
  }
  if (!hasCode) {
    return (
      <CheckAddress
        email={user.email}
        onSent={() => setHasCode(true)}
        onChangeAddress={() => setCorrecting(true)}
      />
    );
  }
  return (
    <CodeForm
      intro={t('A code is on its way to {email}.', { email: user.email })}
      help={t('No email? Check the address above, and look in your spam folder.')}
      submitLabel={t('Confirm')}
      onCode={(code) => confirm({ body: { code } }).unwrap()}
      onResend={() => requestCode().unwrap()}
      onChangeAddress={() => setCorrecting(true)}
    />
  );
}
