import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { daysLabel } from '../../../components/hours/daysOff';
import { Button } from '../../../components/ui/Button';
import { DayRangePicker } from '../../../components/ui/DayRangePicker';
import { Notice } from '../../../components/ui/Notice';
import { Page } from '../../../components/ui/Page';
import { Section } from '../../../components/ui/Section';
import { zoneLabel } from '../../../components/ui/times';
import { t } from '../../../locales/messages';
import { canTakeOff, latestDayOff } from '../../../rules/timeOff';
import { useNow } from '../../../store/hooks';
import { useAddTimeOffMutation } from '../../../store/endpoints/timeOff';
import type { DayRange, TimeOff } from '../../../types/timeOff';
import { TimeOffCard } from './TimeOffCard';
import { useCancelSessions } from './useCancelSessions';

interface Props {
  planned: TimeOff[];
  timezone: string;
  today: string;
}

export function TimeOffPlanner({ planned, timezone, today }: Props) {
  const now = useNow();
  const [add, adding] = useAddTimeOffMutation();
  const cancelling = useCancelSessions();
  // The id belongs to the choice, so that adding again after a lost reply adds it only once.
  const [chosen, setChosen] = useState<DayRange & { id: string }>();

  const others = planned.filter(({ id }) => id !== chosen?.id);
  const verdict = chosen && canTakeOff(chosen, others, today);
  const added = planned.find(({ id }) => id === adding.data?.id);

  const news = [
    added && t('Time off added: {days}.', { days: daysLabel(added, now) }),
    cancelling.isSuccess && t('Each family has been told.'),
  ]
    .filter(Boolean)
    .join(' ');

  function choose(days: DayRange | undefined): void {
    adding.reset();
    cancelling.reset();
    setChosen(days && { ...days, id: uuid() });
  }

  async function addChosen(): Promise<void> {
    const period = chosen && (await add({ body: chosen })).data;
    if (!period) return;
    setChosen(undefined);
    if (period.bookings.length > 0) await cancelling.offer(period);
  }

  return (
    <Page
      footer={
        <>
          <Notice kind="error" message={(adding.error ?? cancelling.error)?.message} />
          <Notice kind="success" message={news} />
          <Button
            label={
              chosen ? t('Take off {days}', { days: daysLabel(chosen, now) }) : t('Add time off')
            }
            busy={adding.isLoading}
            disabledReason={
              !verdict
                ? t('Choose the days first')
                : verdict.allowed
                  ? undefined
                  : t(verdict.reason)
            }
            onPress={addChosen}
          />
        </>
      }
    >
      <Section
        title={t('Choose the days')}
        hint={t('Pick the first day, then the last. Nobody can book them. Whole days, in {zone}.', {
          zone: zoneLabel(timezone),
        })}
      >
        <DayRangePicker
          limits={{ firstDay: today, lastDay: latestDayOff(today) }}
          taken={others}
          value={chosen}
          onChange={choose}
          now={now}
        />
      </Section>
      {planned.length > 0 && (
        <Section title={t('Your time off')}>
          {planned.map((period) => (
            <TimeOffCard
              key={period.id}
              period={period}
              now={now}
              onCancelSessions={() => cancelling.offer(period)}
            />
          ))}
        </Section>
      )}
    </Page>
  );
}
