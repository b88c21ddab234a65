import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { i18n, t } from '../../locales/messages';
import { includesDay } from '../../rules/timeOff';
import type { DayRange } from '../../types/timeOff';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles, MIN_TARGET, pressed, radius, useColors } from './theme';
import { datePart, longDateLabel, MONDAY_FIRST, weekdayName, weekdayOf } from './times';

interface Props {
  /** The days that can be chosen from. */
  limits: DayRange;
  /** Days that are marked, and cannot be chosen. */
  taken: readonly DayRange[];
  value: DayRange | undefined;
  onChange: (days: DayRange | undefined) => void;
  now: number;
}

const monthOf = (date: string): string => date.slice(0, 7);

function dayOf(month: string, day: number, monthsLater = 0): string {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthsLater, day);
  return date.toISOString().slice(0, 10);
}

/** Weeks from Monday, filled out with days of the neighbouring months. */
function weeksOf(month: string): string[][] {
  const weeks: string[][] = [];
  const firstMonday = 1 - ((weekdayOf(month) + 6) % 7);
  for (let monday = firstMonday; monthOf(dayOf(month, monday)) <= month; monday += 7) {
    weeks.push(MONDAY_FIRST.map((_, index) => dayOf(month, monday + index)));
  }
  return weeks;
}

/** One tap chooses a day, a second stretches it to a range, and a third starts again. */
function afterTap(value: DayRange | undefined, day: string): DayRange | undefined {
  if (!value || value.firstDay !== value.lastDay) return { firstDay: day, lastDay: day };
  if (day === value.firstDay) return undefined;
  return day < value.firstDay ? { ...value, firstDay: day } : { ...value, lastDay: day };
}

export function DayRangePicker({ limits, taken, value, onChange, now }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const [month, setMonth] = useState(monthOf(limits.firstDay));
  const turn = (months: number) => setMonth(monthOf(dayOf(month, 1, months)));

  function renderDay(day: string) {
    if (monthOf(day) !== month) return <View key={day} style={styles.cell} />;
    const isTaken = taken.some((days) => includesDay(days, day));
    const isChosen = value !== undefined && includesDay(value, day);
    const disabled = isTaken || !includesDay(limits, day);
    const date = longDateLabel(day, now);
    const label = isChosen ? t('{date}, chosen', { date }) : date;
    return (
      <Pressable
        key={day}
        role="button"
        aria-label={isTaken ? t('{date}, taken', { date }) : label}
        disabled={disabled}
        onPress={() => onChange(afterTap(value, day))}
        style={(state) => [
          styles.cell,
          styles.day,
          !disabled && styles.open,
          isChosen && styles.chosen,
          isTaken && styles.taken,
          state.pressed && pressed,
        ]}
      >
        <Text
          variant={isChosen ? 'strong' : 'body'}
          color={disabled ? colors.muted : isChosen ? colors.onAccent : colors.ink}
          maxFontSizeMultiplier={1.4}
          style={disabled && styles.struck}
        >
          {i18n.number(Number(day.slice(8)))}
        </Text>
      </Pressable>
    );
  }

  return (
    <Stack gap="xs">
      <Row>
        <View style={styles.arrow}>
          {month > monthOf(limits.firstDay) && (
            <IconButton
              icon={ChevronLeft}
              label={t('Previous month')}
              repeats
              onPress={() => turn(-1)}
            />
          )}
        </View>
        <Text variant="strong" centered aria-live="polite" style={styles.cell}>
          {datePart(month, { month: 'long', year: 'numeric' })}
        </Text>
        <View style={styles.arrow}>
          {month < monthOf(limits.lastDay) && (
            <IconButton
              icon={ChevronRight}
              label={t('Next month')}
              repeats
              onPress={() => turn(1)}
            />
          )}
        </View>
      </Row>
      <Row gap="xs" aria-hidden>
        {MONDAY_FIRST.map((weekday) => (
          <Text
            key={weekday}
            variant="label"
            tone="muted"
            maxFontSizeMultiplier={1}
            centered
            style={styles.cell}
          >
            {weekdayName(weekday, 'short')}
          </Text>
        ))}
      </Row>
      {weeksOf(month).map((week) => (
        <Row key={week[0]} gap="xs">
          {week.map(renderDay)}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  arrow: { width: MIN_TARGET, height: MIN_TARGET },
  cell: { flex: 1 },
  day: {
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  open: { backgroundColor: colors.sunken },
  chosen: { backgroundColor: colors.accent },
  taken: { backgroundColor: colors.tints.marigold.fill },
  struck: { textDecorationLine: 'line-through' },
}));
