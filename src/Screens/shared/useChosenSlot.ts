import { useState } from 'react';
import type { Slot } from '../../types/availability';

interface Sending {
  isLoading: boolean;
  error?: { code?: string };
  reset: () => void;
}

/** The chosen start, which is dropped when a fresh list no longer has it. */
export function useChosenSlot(
  slots: Slot[] | undefined,
  { isLoading, error, reset }: Sending,
): [startAt: string | undefined, choose: (startAt: string | undefined) => void] {
  const [chosen, setChosen] = useState<string>();
  // After a lost reply the time may be gone because this session holds it, so it stays chosen.
  const unanswered = isLoading || error?.code === 'offline' || error?.code === 'unavailable';
  const stillOpen = slots?.some((slot) => slot.startAt === chosen);

  function choose(startAt: string | undefined): void {
    reset();
    setChosen(startAt);
  }

  return [stillOpen || unanswered ? chosen : undefined, choose];
}
