import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { Button } from '../../components/Button';
import { video } from '../../services/video/video';
import { useJoinMutation } from '../../store/calls';
import { useUser } from '../../store/hooks';
import type { ScreenProps } from '../../types/navigation';
import { useNavigator } from '../shared/useNavigator';
import { CallVisit } from './CallVisit';
import { HandOff } from './HandOff';

export function CallScreen({ route }: ScreenProps<'Call'>) {
  const { id } = route.params;
  const navigator = useNavigator();
  const isTherapist = useUser()?.role === 'therapist';
  const [requestJoin] = useJoinMutation();
  const join = useCallback(() => requestJoin({ params: { id } }).unwrap(), [requestJoin, id]);

  // A screen that is covered or sliding away stays mounted, and must not stay on the air.
  if (!useIsFocused()) return null;

  const goBack = () => (navigator.canGoBack() ? navigator.goBack() : navigator.replace('Home'));
  const writeNote = () => navigator.replace('WriteNote', { id });
  const back = <Button kind="quiet" label="Back" onPress={goBack} />;

  return video.mode === 'handOff' ? (
    <HandOff key={id} bookingId={id} browser={video}>
      {isTherapist && <Button kind="secondary" label="Write note" onPress={writeNote} />}
      {back}
    </HandOff>
  ) : (
    <CallVisit
      key={id}
      provider={video}
      join={join}
      onHangUp={isTherapist ? writeNote : goBack}
      exit={back}
    />
  );
}
