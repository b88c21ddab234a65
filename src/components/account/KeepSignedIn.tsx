import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Checkbox } from '../ui/form/Checkbox';
import { credentials } from '../../services/credentials';

/** Only browsers ask. A phone belongs to its user, and always stays signed in. */
export function KeepSignedIn() {
  const { tabs } = credentials;
  const [kept, setKept] = useState(false);
  // On focus, since a screen above this one may have asked too.
  useFocusEffect(useCallback(() => tabs?.keepNext(kept), [tabs, kept]));
  if (!tabs) return null;
  return <Checkbox label="Keep me signed in on this device" checked={kept} onChange={setKept} />;
}
