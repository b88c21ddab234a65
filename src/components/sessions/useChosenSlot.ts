import { useState } from 'react';
import type { Slot } from '../../types/availability';
import type { ApiFailure } from '../../types/errors';
import { useFindOut } from '../requests/useFindOut';

interface ChosenSlot {
  startAt: string | undefined;
  choose(startAt: string | undefined): void;
  /** Sends the choice. It stays fixed until it is known what became of it. */
  confirm<Result>(
    attempt: () => Promise<Result>,
    check: () => Promise<Result | undefined>,
    onDone: () => void,
  ): Promise<void>;
  busy: boolean;
  doubt: string | undefined;
  problem: string | undefined;
}

/** The chosen start, or at first `suggested`. It is dropped when a fresh list no longer has it. */
export function useChosenSlot(slots: Slot[] | undefined, suggested?: string): ChosenSlot {
  const { run, doubt } = useFindOut();
  const [choice, setChoice] = useState<{ startAt: string | undefined }>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const chosen = choice ? choice.startAt : suggested;

  return {
    // Meanwhile the time may leave the list because this very session holds it.
    startAt: busy || slots?.some((slot) => slot.startAt === chosen) ? chosen : undefined,
    choose(startAt) {
      if (busy) return;
      setProblem(undefined);
      setChoice({ startAt });
    },
    async confirm(attempt, check, onDone) {
      setProblem(undefined);
      setBusy(true);
      await run(attempt, check).then(onDone, ({ message }: ApiFailure) => setProblem(message));
      setBusy(false);
    },
    busy,
    doubt,
    problem,
  };
}
