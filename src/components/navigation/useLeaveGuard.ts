import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { t } from '../../locales/messages';
import { guardPageExit } from '../../services/pageExit';
import { useConfirm } from '../ui/ConfirmProvider';

/** Asks before typed text is left behind. Returns how to leave unasked, once it is saved. */
export function useLeaveGuard(
  unsaved: boolean,
  message = t('What you changed here will be lost.'),
): (leave: () => void) => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leaving =
      saved.current ||
      (await confirm({
        title: t('Leave without saving?'),
        message,
        yes: t('Leave'),
        no: t('Keep editing'),
      }));
    if (leaving) navigation.dispatch(data.action);
  });

  useEffect(() => (unsaved ? guardPageExit() : undefined), [unsaved]);

  return (leave) => {
    saved.current = true;
    leave();
  };
}
