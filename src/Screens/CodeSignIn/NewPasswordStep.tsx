import { useReplaceForgottenPasswordMutation } from '../../store/accounts';
import { useAppDispatch } from '../../store/hooks';
import { beginSignIn } from '../../store/signIn';
import type { Signed } from '../../types/accounts';
import type { ApiFailure } from '../../types/errors';
import { NewPasswordForm } from '../shared/NewPasswordForm';

interface Props {
  /** From the code. It is begun only once the password is saved, since beginning opens Home. */
  signed: Signed;
  onTooLate: () => void;
}

export function NewPasswordStep({ signed, onTooLate }: Props) {
  const dispatch = useAppDispatch();
  const [replace] = useReplaceForgottenPasswordMutation();

  const save = (password: string) =>
    replace({ signed, password })
      .unwrap()
      .then(
        () => dispatch(beginSignIn(signed)),
        (failure: ApiFailure) => {
          if (failure.code !== 'unauthenticated' && !failure.fields?.currentPassword) throw failure;
          onTooLate();
        },
      );

  return <NewPasswordForm onSave={save} />;
}
