import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../../components/ui/Button';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Notice } from '../../../components/ui/Notice';
import { useCrowdedScale } from '../../../components/ui/Pinned';
import { Row, Stack } from '../../../components/ui/Stack';
import { Caption, Text } from '../../../components/ui/Text';
import { column, makeStyles, space } from '../../../components/ui/theme';
import { t } from '../../../locales/messages';
import { permissions } from '../../../services/permissions';
import type { CallAccess, CallEnding, Device, Sending } from '../../../types/calls';
import { CallControls } from './CallControls';
import { CallTiles } from './CallTiles';
import { useCall } from './useCall';
import { deviceProblems } from './wording';

/** A child may be holding the phone, so both Back and the returned function ask first. */
function useHangUp(leave: () => void): () => Promise<void> {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const ask = () =>
    confirm({
      title: t('Leave the call?'),
      message: t('You can join again until 15 minutes after the session.'),
      yes: t('Leave the call'),
      no: t('Stay'),
    });

  usePreventRemove(true, async ({ data }) => {
    if (await ask()) navigation.dispatch(data.action);
  });

  return async () => {
    if (await ask()) leave();
  };
}

interface Props {
  access: CallAccess;
  sendingAtStart: Sending;
  onSetDevice(device: Device, on: boolean): void;
  onRetry(): void;
  onEnd(ending: CallEnding): void;
}

export function LiveCall({ access, sendingAtStart, onSetDevice, onRetry, onEnd }: Props) {
  const styles = useStyles();
  const mostScale = useCrowdedScale();
  const { state, call } = useCall(access, sendingAtStart);
  const hangUp = useHangUp(() => onEnd('left'));

  useEffect(() => {
    if (state.ending) onEnd(state.ending);
  }, [state.ending, onEnd]);

  if (!call) return null;
  const isDenied = state.camera === 'denied' || state.microphone === 'denied';
  const problem = deviceProblems(state);
  return (
    <SafeAreaView style={styles.screen}>
      <Stack gap="sm" grow style={styles.content}>
        <Row wrap gap="lg" style={styles.heading}>
          <Text
            variant="heading"
            aria-level={1}
            maxFontSizeMultiplier={mostScale}
            numberOfLines={1}
          >
            {access.peerName}
          </Text>
          {access.childName ? (
            <Caption maxFontSizeMultiplier={mostScale} numberOfLines={1}>
              {t('Session for {child}', { child: access.childName })}
            </Caption>
          ) : null}
        </Row>
        <CallTiles
          state={state}
          peerName={access.peerName}
          Picture={call.Picture}
          action={
            <>
              {state.phase === 'unreachable' && <Button label={t('Try again')} onPress={onRetry} />}
              {state.phase === 'unheard' && (
                <Button label={t('Join anyway')} onPress={call.joinUnheard} />
              )}
            </>
          }
        />
        <Stack gap="sm" style={column}>
          <Notice kind="error" message={problem} />
          {isDenied && permissions.openSettings && (
            <Button
              kind="secondary"
              label={t('Open settings')}
              onPress={permissions.openSettings}
            />
          )}
          {state.playbackBlocked && (
            <Button label={t('Turn on sound')} icon={Volume2} onPress={call.resumePlayback} />
          )}
          <CallControls
            microphone={state.microphone === 'on'}
            camera={state.camera === 'on'}
            onSetDevice={(device, on) => {
              call.setDevice(device, on);
              onSetDevice(device, on);
            }}
            onFlip={state.canFlip ? call.flipCamera : undefined}
            onHangUp={hangUp}
          />
        </Stack>
      </Stack>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { padding: space.sm },
  heading: {
    justifyContent: 'space-between',
    paddingHorizontal: space.sm,
    minHeight: 36,
    rowGap: 0,
  },
}));
