import { useMemo } from 'react';
import { useAppDispatch } from '../hooks';
import type { Transfers } from './createTransfers';

export function useTransfers(): Transfers {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_, __, { transfers }) => transfers), [dispatch]);
}
