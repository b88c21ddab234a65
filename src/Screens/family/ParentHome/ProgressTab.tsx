import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { ProgressList } from '../../../components/notes/ProgressList';
import { AdviceBanner } from '../../../components/progress/AdviceBanner';
import { useFresh } from '../../../components/requests/useFresh';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Choices } from '../../../components/ui/form/Choices';
import { Loaded } from '../../../components/ui/Loaded';
import { Page } from '../../../components/ui/Page';
import { t } from '../../../locales/messages';
import { useChildrenQuery } from '../../../store/endpoints/children';
import type { Child } from '../../../types/children';

export function ProgressTab() {
  return (
    <Loaded query={useFresh(useChildrenQuery())}>
      {({ items }) => <Progress family={items} />}
    </Loaded>
  );
}

function Progress({ family }: { family: Child[] }) {
  const navigator = useNavigator();
  const [chosenId, setChosenId] = useState<string>();
  const child = family.find(({ id }) => id === chosenId) ?? family[0];

  if (!child) {
    return (
      <Page>
        <AdviceBanner />
        <EmptyState
          icon={ChartLine}
          tint="leaf"
          title={t('Progress will show here')}
          message={t(
            'Add your child and their goals. Each session then adds a point to the chart.',
          )}
        >
          <Button label={t('Add a child')} onPress={() => navigator.navigate('AddChild')} />
        </EmptyState>
      </Page>
    );
  }

  return (
    <ProgressList
      childId={child.id}
      header={
        family.length > 1 && (
          <Choices
            label={t('Child')}
            options={family.map(({ id, name }) => ({ value: id, label: name }))}
            selected={[child.id]}
            onPress={setChosenId}
          />
        )
      }
    />
  );
}
