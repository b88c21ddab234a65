import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { canJoinAgain } from '../../rules/callState';
import type { VideoProvider } from '../../services/video/VideoService';
import type { CallAccess, CallEnding, Sending } from '../../types/calls';
import type { ApiFailure } from '../../types/errors';
import { CallMessage } from './CallMessage';
import { LiveCall } from './LiveCall';
import { CANNOT_JOIN, endings } from './wording';

interface Props {
  provider: VideoProvider;
  /** Must keep its identity: a new function joins anew. */
  join(): Promise<CallAccess>;
  onHangUp?(): void;
  /** The way out, offered whenever there is no call. */
  exit?: ReactNode;
}

type Step =
  | { name: 'joining' }
  | { name: 'live'; access: CallAccess }
  | { name: 'refused'; failure: ApiFailure }
  | { name: 'ended'; ending: CallEnding };

/** Joins a call, holds it, and explains its end. Mute and camera-off last through a new try. */
export function CallVisit({ provider, join, onHangUp, exit }: Props) {
  const [step, setStep] = useState<Step>({ name: 'joining' });
  const [sending, setSending] = useState<Sending>({ microphone: true, camera: true });
  const isJoining = step.name === 'joining';
  const joinAgain = () => setStep({ name: 'joining' });

  useEffect(() => {
    if (!isJoining) return;
    let isCurrent = true;
    join().then(
      (access) => isCurrent && setStep({ name: 'live', access }),
      (failure: ApiFailure) => isCurrent && setStep({ name: 'refused', failure }),
    );
    return () => void (isCurrent = false);
  }, [isJoining, join]);

  const onEnd = useCallback(
    (ending: CallEnding) => {
      setStep({ name: 'ended', ending });
      if (ending === 'left') onHangUp?.();
    },
    [onHangUp],
  );

  switch (step.name) {
    case 'joining':
      return (
        <CallMessage title="Joining…" detail="This takes a moment.">
          {exit}
        </CallMessage>
      );
    case 'refused':
      return (
        <CallMessage title={CANNOT_JOIN} detail={step.failure.message}>
          <Button label="Try again" onPress={joinAgain} />
          {exit}
        </CallMessage>
      );
    case 'ended':
      return (
        <CallMessage {...endings[step.ending]}>
          {canJoinAgain(step.ending) && <Button label="Join again" onPress={joinAgain} />}
          {exit}
        </CallMessage>
      );
    case 'live':
      return (
        <LiveCall
          provider={provider}
          access={step.access}
          sendingAtStart={sending}
          onSetDevice={(device, on) => setSending((before) => ({ ...before, [device]: on }))}
          onRetry={joinAgain}
          onEnd={onEnd}
        />
      );
  }
}
