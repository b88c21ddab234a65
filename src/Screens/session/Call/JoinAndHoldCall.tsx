import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { t } from '../../../locales/messages';
import { canJoinAgain } from '../../../rules/callState';
import { callMemory } from '../../../services/video/callMemory';
import type { CallAccess, CallEnding, Sending } from '../../../types/calls';
import type { ApiFailure } from '../../../types/errors';
import { CallMessage } from './CallMessage';
import { LiveCall } from './LiveCall';
import { CANNOT_JOIN, endingStatus, joiningStatus } from './wording';

interface Props {
  /** Must keep its identity: a new function joins anew. */
  join(): Promise<CallAccess>;
  onHangUp?(): void;
  /** The way out, offered whenever there is no call. */
  exit?: ReactNode;
}

const BOTH_ON: Sending = { microphone: true, camera: true };

type Step =
  | { name: 'joining' }
  | { name: 'live'; access: CallAccess }
  | { name: 'refused'; failure: ApiFailure }
  | { name: 'ended'; ending: CallEnding };

/** Joins a call, holds it, and explains its end. Mute and camera-off last through a new try or a reload. */
export function JoinAndHoldCall({ join, onHangUp, exit }: Props) {
  const [step, setStep] = useState<Step>({ name: 'joining' });
  const [sending, setSending] = useState<Sending>();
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

  const onEnd = useCallback((ending: CallEnding) => setStep({ name: 'ended', ending }), []);

  // Told only once the call is off the screen, since until then leaving it would ask again.
  const hasLeft = step.name === 'ended' && step.ending === 'left';
  const afterLeaving = useEffectEvent(() => onHangUp?.());
  useEffect(() => {
    if (hasLeft) afterLeaving();
  }, [hasLeft]);

  switch (step.name) {
    case 'joining':
      return <CallMessage {...joiningStatus()}>{exit}</CallMessage>;
    case 'refused':
      return (
        <CallMessage title={t(CANNOT_JOIN)} detail={step.failure.message}>
          <Button label={t('Try again')} onPress={joinAgain} />
          {exit}
        </CallMessage>
      );
    case 'ended':
      return (
        <CallMessage {...endingStatus(step.ending)}>
          {canJoinAgain(step.ending) && <Button label={t('Join again')} onPress={joinAgain} />}
          {exit}
        </CallMessage>
      );
    case 'live': {
      const { bookingId } = step.access;
      const wanted = sending ?? callMemory.sending(bookingId) ?? BOTH_ON;
      return (
        <LiveCall
          access={step.access}
          sendingAtStart={wanted}
          onSetDevice={(device, on) => {
            const next = { ...wanted, [device]: on };
            setSending(next);
            callMemory.keepSending(bookingId, next);
          }}
          onRetry={joinAgain}
          onEnd={onEnd}
        />
      );
    }
  }
}
