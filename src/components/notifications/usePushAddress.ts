import { useEffect, useMemo } from 'react';
import { permissions } from '../../services/permissions';
import { pushService } from '../../services/push';
import { useRegisterDeviceMutation } from '../../store/endpoints/notifications';
import { useSchoolQuery } from '../../store/endpoints/school';
import { onForeground } from './onForeground';

/**
 * Gives a function that tells the server where to push, if the user has allowed it. It gives
 * nothing where this device or the school has no push.
 */
export function usePushAddress(): (() => Promise<void>) | undefined {
  const push = pushService();
  const { data, isError, refetch } = useSchoolQuery(undefined, { skip: !push });
  // The app may have started with no network.
  useEffect(() => (isError ? onForeground(refetch) : undefined), [isError, refetch]);
  const [registerDevice] = useRegisterDeviceMutation();
  const isOffered = data?.push;

  return useMemo(() => {
    if (!push || !isOffered) return undefined;
    return async () => {
      if ((await permissions.check('notifications')) !== 'granted') return;
      // After a failure reminders still show in the app, and opening it tries again.
      const body = await push.getToken().catch(() => undefined);
      if (body) await registerDevice({ body });
    };
  }, [push, isOffered, registerDevice]);
}
