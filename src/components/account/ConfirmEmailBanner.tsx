import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';
import { t } from '../../locales/messages';
import { useNavigator } from '../navigation/useNavigator';
import { Icon } from '../ui/Icon';
import { LinkRow } from '../ui/LinkRow';
import { Pinned } from '../ui/Pinned';
import { Text } from '../ui/Text';
import { column, radius, space, useColors, useNarrow } from '../ui/theme';
import { useNeedsConfirming } from './useNeedsConfirming';

const box = {
  paddingHorizontal: space.md,
  paddingVertical: space.xs,
  borderRadius: radius.field,
} as const;

export function ConfirmEmailBanner() {
  const navigator = useNavigator();
  const { fill, ink } = useColors().tints.sky;
  const narrow = useNarrow();
  if (!useNeedsConfirming()) return null;

  return (
    <Pinned>
      <View style={[column, { paddingHorizontal: space.lg, paddingBottom: space.sm }]}>
        <View style={[box, { backgroundColor: fill }]}>
          <LinkRow
            picture={<Icon icon={Mail} color={ink} />}
            onPress={() => navigator.navigate('ConfirmEmail')}
          >
            <Text variant="label" color={ink}>
              {narrow ? t('Confirm email') : t('Confirm your email address')}
            </Text>
            {!narrow && (
              <Text variant="small" color={ink}>
                {t('So that the school can reach you.')}
              </Text>
            )}
          </LinkRow>
        </View>
      </View>
    </Pinned>
  );
}
