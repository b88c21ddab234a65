import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { msg } from '../../../locales/messages';

const question = {
  title: msg('Leave the call?'),
  message: msg('You can join again until 15 minutes after the session.'),
  yes: msg('Leave the call'),
  no: msg('Stay'),
};

/** A child may be holding the phone, so both Back and the returned function ask first. */
export function useHangUp(leave: () => void): () => Promise<void> {
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(true, async ({ data }) => {
    if (await confirm(question)) navigation.dispatch(data.action);
  });

  return async () => {
    if (await confirm(question)) leave();
  };
}
