import { useMeQuery } from '../../store/endpoints/accounts';
import { useSchoolQuery } from '../../store/endpoints/school';

/** Goes by the server's word alone, since the address may have been confirmed on another device. */
export function useNeedsConfirming(): boolean {
  const { data: school } = useSchoolQuery();
  const { data: user } = useMeQuery();
  return Boolean(school?.email && user && !user.emailConfirmedAt);
}
