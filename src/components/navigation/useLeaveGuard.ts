import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useConfirm } from '../ui/ConfirmProvider';
import { guardPageExit } from '../../services/pageExit';

/** Asks before typed text is left behind. Returns how to leave unasked, once it is saved. */
export function useLeaveGuard(
  unsaved: boolean,
  message = 'What you changed here will be lost.',
): (leave: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leaving =
      saved.current ||
      (await confirm({
        title: 'Leave without saving?',
        message,
        yes: 'Leave',
        no: 'Keep editing',
      }));
    if (leaving) navigation.dispatch(data.action);
  });

  useEffect(() => (unsaved ? guardPageExit() : undefined), [unsaved]);

  return (leave) => {
    saved.current = true;
    leave();
  };
}
