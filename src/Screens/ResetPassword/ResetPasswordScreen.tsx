import { useResetPasswordMutation } from '../../store/accounts';
import type { ScreenProps } from '../../types/navigation';
import { IncompleteLink } from '../shared/IncompleteLink';
import { NewPasswordForm } from '../shared/NewPasswordForm';
import { useBeginSignIn } from '../shared/useBeginSignIn';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const [reset] = useResetPasswordMutation();
  const begin = useBeginSignIn();
  const token = route.params?.token ?? '';
  if (!token) return <IncompleteLink />;
  return <NewPasswordForm onSave={(password) => begin(reset({ body: { password, token } }))} />;
}
