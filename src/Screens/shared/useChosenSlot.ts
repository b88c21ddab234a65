import { useState } from 'react';
import type { Slot } from '../../types/availability';

interface Sending {
  isLoading: boolean;
  error?: { code?: string };
  reset: () => void;
}

/** The chosen start, or at first `suggested`. It is dropped when a fresh list no longer has it. */
export function useChosenSlot(
  slots: Slot[] | undefined,
  { isLoading, error, reset }: Sending,
  suggested?: string,
): [startAt: string | undefined, choose: (startAt: string | undefined) => void] {
  const [choice, setChoice] = useState<{ startAt: string | undefined }>();
  const chosen = choice ? choice.startAt : suggested;
  // After a lost reply the time may be gone because this session holds it, so it stays chosen.
  const unanswered = isLoading || error?.code === 'offline' || error?.code === 'unavailable';
  const stillOpen = slots?.some((slot) => slot.startAt === chosen);

  function choose(startAt: string | undefined): void {
    reset();
    setChoice({ startAt });
  }

  return [stillOpen || unanswered ? chosen : undefined, choose];
}
