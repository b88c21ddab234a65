import { useState } from 'react';
import type { Signed } from '../../types/accounts';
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
          ? 'That code has run out. Ask for a new one to choose your password.'
          : 'We will email you a code. Then you can choose a new password.'
      }
      submitLabel="Continue"
      onSigned={setSigned}
    />
  );
}
