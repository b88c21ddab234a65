import { t } from '../../../locales/messages';
import { useAppDispatch } from '../../../store/hooks';
import { beginSignIn } from '../../../store/signIn';
import { CodeSteps } from './CodeSteps';

export function CodeSignInScreen() {
  const dispatch = useAppDispatch();
  return (
    <CodeSteps
      intro={t(
        'If you have confirmed your address, we will email you a code that signs you in, with no password.',
      )}
      submitLabel={t('Sign in')}
      onSigned={(signed) => dispatch(beginSignIn(signed))}
    />
  );
}
