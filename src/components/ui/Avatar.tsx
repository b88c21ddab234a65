import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { Text } from './Text';
import { useColors, useNarrow, type Tint } from './theme';

const TINTS: Tint[] = ['sky', 'leaf', 'lilac', 'marigold', 'coral', 'plum'];

function initials(name: string): string {
  const letters = name.split(/\s+/).map((word) => [...word][0] ?? '');
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('')).toUpperCase();
}

interface Props {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

export function Avatar({ name, photoUrl, size = 56 }: Props) {
  const seed = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  const { fill, ink } = useColors().tints[TINTS[seed % TINTS.length] ?? 'plum'];
  if (useNarrow() && !photoUrl) return null;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        overflow: 'hidden',
        backgroundColor: fill,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {!name.trim() && <Icon icon={UserRound} color={ink} size={size / 2} />}
      {name.trim() ? (
        <Text
          variant="strong"
          color={ink}
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials(name)}
        </Text>
      ) : null}
      {photoUrl ? <Photo url={photoUrl} /> : null}
    </View>
  );
}
