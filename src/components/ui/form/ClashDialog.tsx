import { useState } from 'react';
import { t } from '../../../locales/messages';
import type { Clash, Side } from '../../../types/revisions';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Fact } from '../Fact';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { Choices, type Option } from './Choices';

interface Props {
  clashes: Clash[];
  onChoose: (choices: Record<string, Side>) => void;
  onClose: () => void;
}

function sidesOf({ mine, theirs }: Clash): Option<Side>[] {
  const both = mine?.prose && mine.text && theirs?.text;
  return [
    { value: 'mine', label: t('Keep mine') },
    { value: 'theirs', label: t('Keep the saved one') },
    ...(both ? [{ value: 'both', label: t('Keep both') } as const] : []),
  ];
}

/** Shows both versions of whatever was changed in two places, and asks which stays. */
export function ClashDialog({ clashes, onChoose, onClose }: Props) {
  const [choices, setChoices] = useState<Record<string, Side>>({});
  return (
    <Dialog title={t('This was also changed elsewhere')} onClose={onClose}>
      <Text>
        {t('Choose what to keep. All the other changes, yours and the saved ones, are kept.')}
      </Text>
      {clashes.map((clash) => (
        <Stack key={clash.key}>
          <Text variant="strong">{clash.label}</Text>
          <Fact label={t('Mine')} value={clash.mine?.text || t('None')} />
          <Fact label={t('Saved')} value={clash.theirs?.text || t('None')} />
          <Choices
            label={t('Version of {name}', { name: clash.label })}
            options={sidesOf(clash)}
            selected={[choices[clash.key]]}
            onPress={(side) => side && setChoices({ ...choices, [clash.key]: side })}
          />
        </Stack>
      ))}
      <Stack gap="sm">
        <Button
          label={t('Continue')}
          disabledReason={
            clashes.every(({ key }) => choices[key]) ? undefined : t('Choose a version first')
          }
          onPress={() => onChoose(choices)}
        />
        <Button kind="quiet" label={t('Back to editing')} onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
