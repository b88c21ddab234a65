import LogOut from 'lucide-react-native/icons/log-out';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { counted } from '../../../components/ui/counted';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { signOut } from '../../../store/signIn';

export function SignOutButton() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsent = useAppSelector((state) => Object.keys(state.drafts.byId).length);
  const uploading = useAppSelector(
    (state) => state.uploads.filter(({ status }) => status !== 'refused').length,
  );

  const mayStopUploads = async (): Promise<boolean> =>
    !uploading ||
    confirm({
      title: `You have ${counted(uploading, 'unfinished upload')}`,
      message: 'Signing out stops them, and you will need to add those files again.',
      yes: 'Stop uploads and sign out',
      no: 'Stay signed in',
    });

  async function askAndSignOut(): Promise<void> {
    const sure =
      !unsent ||
      (await confirm({
        title: `You have ${counted(unsent, 'unsent draft')}`,
        message: 'Signing out wipes this device, and drafts that are not sent will be lost.',
        yes: 'Sign out anyway',
        no: 'Stay signed in',
      }));
    if (sure && (await mayStopUploads())) await dispatch(signOut());
  }

  return <Button kind="secondary" icon={LogOut} label="Sign out" onPress={askAndSignOut} />;
}
