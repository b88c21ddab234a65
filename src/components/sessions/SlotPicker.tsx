import { useMemo, useState } from 'react';
import { Pressable } from 'react-native';
import { t } from '../../locales/messages';
import type { Slot } from '../../types/availability';
import { Choices } from '../ui/form/Choices';
import { Notice } from '../ui/Notice';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { makeStyles, pressed, radius, space, useColors } from '../ui/theme';
import {
  localDate,
  longDateLabel,
  shortDateLabel,
  timeLabel,
  weekdayName,
  weekdayOf,
} from '../ui/times';
import { useEvenCells } from '../ui/useEvenCells';

interface Props {
  slots: Slot[];
  now: number;
  /** The chosen slot's start. */
  value: string | undefined;
  onChange: (startAt: string | undefined) => void;
}

const shortWeekday = (date: string): string => weekdayName(weekdayOf(date), 'short');

/** The days that have open times, and the times of one of them, in this device's zone. */
export function SlotPicker({ slots, now, value, onChange }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const { onLayout, cell } = useEvenCells(64);
  const [chosenDay, setChosenDay] = useState('');
  const days = useMemo(() => {
    const byDay = new Map<string, string[]>();
    for (const { startAt } of slots) {
      const date = localDate(startAt);
      byDay.set(date, [...(byDay.get(date) ?? []), startAt]);
    }
    return byDay;
  }, [slots]);

  const day = [value ? localDate(value) : '', chosenDay, ...days.keys()].find((date) =>
    days.has(date),
  );
  if (!day)
    return <Notice message={t('No open times in the next 14 days. Please look again soon.')} />;

  return (
    <Stack>
      <Row wrap gap="sm" role="group" aria-label={t('Day')} onLayout={onLayout}>
        {[...days.keys()].map((date) => (
          <Pressable
            key={date}
            role="button"
            aria-label={t('{weekday} {date}', {
              weekday: shortWeekday(date),
              date: shortDateLabel(date),
            })}
            aria-current={date === day ? 'date' : undefined}
            accessibilityState={{ selected: date === day }}
            onPress={() => {
              setChosenDay(date);
              if (date !== day) onChange(undefined);
            }}
            style={(state) => [
              styles.day,
              cell,
              date === day && styles.open,
              state.pressed && pressed,
            ]}
          >
            <Text variant="small" centered color={date === day ? colors.accent : colors.muted}>
              <Text variant="label" color={date === day ? colors.accent : colors.ink}>
                {shortWeekday(date)}
              </Text>
              {`\n${shortDateLabel(date)}`}
            </Text>
          </Pressable>
        ))}
      </Row>
      <Text variant="strong">{longDateLabel(day, now)}</Text>
      <Choices
        label={t('Time')}
        cellWidth={100}
        options={(days.get(day) ?? []).map((start) => ({ value: start, label: timeLabel(start) }))}
        selected={value ? [value] : []}
        onPress={onChange}
      />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  day: {
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.sunken,
  },
  open: { borderColor: colors.accent, backgroundColor: colors.tints.plum.fill },
}));
