import { useCallback, type ReactNode } from 'react';
import { PhotoLoader } from '../../components/ui/Photo';
import { useOnline, useTransfers } from '../../store/hooks';

export function PhotoProvider({ children }: { children: ReactNode }) {
  const { picture } = useTransfers();
  const online = useOnline();
  // A new loader makes every photo ask again, so those that failed offline come back.
  // eslint-disable-next-line react-hooks/exhaustive-deps
  const load = useCallback((url: string) => picture(url), [picture, online]);
  return <PhotoLoader value={load}>{children}</PhotoLoader>;
}
