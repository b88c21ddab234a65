import Bell from 'lucide-react-native/icons/bell';
import { View } from 'react-native';
import { useNavigator } from '../../components/navigation/useNavigator';
import { useFresh } from '../../components/requests/useFresh';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { makeStyles, useColors } from '../../components/ui/theme';
import { i18n, t } from '../../locales/messages';
import { useUnreadQuery } from '../../store/endpoints/notifications';

const MOST_SHOWN = 9;

export function InboxButton() {
  const navigator = useNavigator();
  const styles = useStyles();
  const { onAccent } = useColors();
  const count = useFresh(useUnreadQuery()).data?.count ?? 0;
  const shown =
    count > MOST_SHOWN ? t('{most, number}+', { most: MOST_SHOWN }) : i18n.number(count);

  return (
    <View>
      <IconButton
        icon={Bell}
        label={
          count > 0
            ? t('{count, plural, other {Notifications, {shown} unread}}', { count, shown })
            : t('Notifications')
        }
        onPress={() => navigator.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.mark}>
          <Text variant="strong" color={onAccent} maxFontSizeMultiplier={1.3} style={styles.count}>
            {shown}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: {
    position: 'absolute',
    top: 1,
    start: 24,
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.ground,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  count: { fontSize: 13, lineHeight: 18 },
}));
