import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { video } from '../../services/video/video';
import { useJoinWithTicketMutation } from '../../store/calls';
import type { CallAccess } from '../../types/calls';
import { CallMessage } from './CallMessage';
import { CallVisit } from './CallVisit';

/** Where the phone app's Join lands in the browser. The ticket stands in for a sign-in. */
export function CallTicketScreen() {
  const [ticket, setTicket] = useState<string | null>();
  const [redeem] = useJoinWithTicketMutation();
  const isFocused = useIsFocused();

  useEffect(() => (video.mode === 'inApp' ? video.watchTickets(setTicket) : setTicket(null)), []);

  // A ticket works once, so joining again reuses what it was traded for.
  const join = useMemo(() => {
    let access: CallAccess | undefined;
    return async () => (access ??= await redeem({ body: { ticket: ticket ?? '' } }).unwrap());
  }, [redeem, ticket]);

  if (ticket === undefined || !isFocused) return null;
  if (ticket && video.mode === 'inApp')
    return <CallVisit key={ticket} provider={video} join={join} />;
  return (
    <CallMessage
      title="Open the call from the app"
      detail="A link to a call works only once. Go back to the app and choose “Open the call again”."
    />
  );
}
