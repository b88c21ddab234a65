import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { t } from '../../locales/messages';
import { credentials } from '../../services/credentials';
import { Checkbox } from '../ui/form/Checkbox';

/** Only browsers ask. A phone belongs to its user, and always stays signed in. */
export function KeepSignedIn() {
  const { tabs } = credentials;
  const [kept, setKept] = useState(false);
  // On focus, since a screen above this one may have asked too.
  useFocusEffect(useCallback(() => tabs?.keepNext(kept), [tabs, kept]));
  if (!tabs) return null;
  return (
    <Checkbox label={t('Keep me signed in on this device')} checked={kept} onChange={setKept} />
  );
}
