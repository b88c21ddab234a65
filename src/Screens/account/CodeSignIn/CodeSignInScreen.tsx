import { useAppDispatch } from '../../../store/hooks';
import { beginSignIn } from '../../../store/signIn';
import { CodeSteps } from './CodeSteps';

export function CodeSignInScreen() {
  const dispatch = useAppDispatch();
  return (
    <CodeSteps
      intro="If you have confirmed your address, we will email you a code that signs you in, with no password."
      submitLabel="Sign in"
      onSigned={(signed) => dispatch(beginSignIn(signed))}
    />
  );
}
