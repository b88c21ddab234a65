import { useState } from 'react';
import { t } from '../../../locales/messages';
import type { Signed } from '../../../types/accounts';
import { CodeSteps } from './CodeSteps';
import { NewPasswordStep } from './NewPasswordStep';

export function ForgotPasswordScreen() {
  const [signed, setSigned] = useState<Signed>();
  const [tooLate, setTooLate] = useState(false);

  function startAgain(): void {
    setTooLate(true);
    setSigned(undefined);
  }

  if (signed) return <NewPasswordStep signed={signed} onTooLate={startAgain} />;
  return (
    <CodeSteps
      intro={
        tooLate
          ? t('That code has run out. Ask for a new one to choose your password.')
          : t(
              'If you have confirmed your address, we will email you a code, and you can choose a new password. If you never did, ask the school for a password link.',
            )
      }
      submitLabel={t('Continue')}
      onSigned={setSigned}
    />
  );
}
