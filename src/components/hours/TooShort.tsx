import { Notice } from '../ui/Notice';
import { clockLabel, WEEKDAYS } from '../ui/times';
import type { AvailabilityBlock } from '../../types/availability';

interface Props {
  blocks: Pick<AvailabilityBlock, 'weekday' | 'startMinute' | 'endMinute'>[] | undefined;
  sessionMinutes: number | undefined;
}

/** Names the hours that offer families nothing. */
export function TooShort({ blocks = [], sessionMinutes = 0 }: Props) {
  const spans = blocks
    .filter(({ startMinute, endMinute }) => endMinute - startMinute < sessionMinutes)
    .map(
      ({ weekday, startMinute, endMinute }) =>
        `${WEEKDAYS[weekday]} ${clockLabel(startMinute)} to ${clockLabel(endMinute)}`,
    );
  if (spans.length === 0) return null;
  const others = spans.length > 1 ? ` and ${spans.length - 1} more` : '';
  return (
    <Notice
      kind="warning"
      message={`No ${sessionMinutes}-minute session fits in ${spans[0]}${others}, so families cannot book then.`}
    />
  );
}
