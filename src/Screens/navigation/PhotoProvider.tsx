import type { ReactNode } from 'react';
import { PhotoLoader } from '../../components/Photo';
import { useTransfers } from '../../store/transfers/useTransfers';

export function PhotoProvider({ children }: { children: ReactNode }) {
  return <PhotoLoader value={useTransfers().picture}>{children}</PhotoLoader>;
}
