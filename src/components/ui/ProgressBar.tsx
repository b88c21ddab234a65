import { View } from 'react-native';
import { useColors } from './theme';

export const percentOf = (done: number, total: number): number =>
  Math.min(100, Math.floor((100 * done) / Math.max(total, 1)));

const bar = { height: 8, borderRadius: 4 } as const;

export function ProgressBar({ label, percent }: { label: string; percent: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.sunken }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}
