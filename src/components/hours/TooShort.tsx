import { t } from '../../locales/messages';
import type { AvailabilityBlock } from '../../types/availability';
import { Notice } from '../ui/Notice';
import { clockLabel, weekdayName } from '../ui/times';

interface Props {
  blocks: Pick<AvailabilityBlock, 'weekday' | 'startMinute' | 'endMinute'>[] | undefined;
  sessionMinutes: number | undefined;
}

/** Names the hours that offer families nothing. */
export function TooShort({ blocks = [], sessionMinutes: minutes = 0 }: Props) {
  const [first, ...others] = blocks.filter(
    (block) => block.endMinute - block.startMinute < minutes,
  );
  if (!first) return null;

  return (
    <Notice
      kind="warning"
      message={t(
        '{others, plural, =0 {No {minutes, number}-minute session fits in {weekday} {from} to {until}, so families cannot book then.} other {No {minutes, number}-minute session fits in {weekday} {from} to {until} and # more, so families cannot book then.}}',
        {
          minutes,
          weekday: weekdayName(first.weekday),
          from: clockLabel(first.startMinute),
          until: clockLabel(first.endMinute),
          others: others.length,
        },
      )}
    />
  );
}
