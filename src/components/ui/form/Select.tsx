import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Platform, View, type ViewStyle } from 'react-native';
import { Icon } from '../Icon';
import { space, useColors } from '../theme';
import { useControlStyles } from './controlStyles';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

// A browser's own arrow is tiny and touches the edge, so one is drawn in its place.
const underArrow = { appearance: 'none', textOverflow: 'ellipsis', paddingEnd: space.xxl };
const arrow = { position: 'absolute', end: space.sm, pointerEvents: 'none' } as const;

/** The platform's own picker. */
export function Select<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const styles = useControlStyles();
  const colors = useColors();
  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.ink}
      style={Platform.OS === 'web' ? [styles.box, underArrow] : { color: colors.ink }}
      // iOS shows a wheel, whose full height would push the form off a small screen.
      itemStyle={{ height: 112, fontSize: 17, color: colors.ink }}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
  if (Platform.OS === 'web') {
    return (
      <View style={{ justifyContent: 'center' }}>
        {picker}
        <View style={arrow}>
          <Icon icon={ChevronDown} color={colors.ink} />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.box as ViewStyle, { paddingHorizontal: 0, paddingVertical: 0 }]}>
      {picker}
    </View>
  );
}
