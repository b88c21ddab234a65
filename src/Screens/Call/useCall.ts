import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useReducer, useState } from 'react';
import { callState, initialCallState } from '../../rules/callState';
import type { Call, VideoProvider } from '../../services/video/VideoService';
import type { CallAccess, CallState, Sending } from '../../types/calls';

/** Keeps the screen on until the returned function is called. A refusal only lets it dim. */
function keepAwake(tag: string): () => void {
  const active = activateKeepAwakeAsync(tag);
  active.catch(() => undefined);
  // Waiting for the grant matters when someone hangs up before it arrives.
  return () => void active.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

/** Holds one call for as long as the component is mounted. */
export function useCall(
  provider: VideoProvider,
  access: CallAccess,
  sendingAtStart: Sending,
): { state: CallState; call: Call | null } {
  const [state, report] = useReducer(callState, sendingAtStart, initialCallState);
  const [call, setCall] = useState<Call | null>(null);
  const [sending] = useState(sendingAtStart);

  useEffect(() => {
    const started = provider.start(access, sending, report);
    const letSleep = keepAwake(access.roomId);
    setCall(started);
    return () => {
      started.close();
      letSleep();
    };
  }, [provider, access, sending]);

  return { state, call };
}
