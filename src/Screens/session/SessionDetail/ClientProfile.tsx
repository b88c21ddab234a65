import { ChildFacts } from '../../../components/children/ChildFacts';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { useFresh } from '../../../components/requests/useFresh';
import { Card } from '../../../components/ui/Card';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Loaded } from '../../../components/ui/Loaded';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import { useChildQuery } from '../../../store/endpoints/children';

export function ClientProfile({ childId, now }: { childId: string; now: number }) {
  const navigator = useNavigator();
  const child = useFresh(useChildQuery({ params: { id: childId } }));

  if (child.error?.code === 'not_found') {
    return (
      <Notice
        message={t(
          "You can see a child's profile while you have a session with them that is coming or under 90 days past, unless the family has deleted it.",
        )}
      />
    );
  }
  return (
    <Loaded query={child}>
      {(data) => (
        <Card>
          <ChildFacts child={data} now={now} />
          <LinkRow onPress={() => navigator.navigate('ClientRecord', { id: childId })}>
            <Text variant="strong" tone="accent">
              {t('Progress and earlier notes')}
            </Text>
          </LinkRow>
        </Card>
      )}
    </Loaded>
  );
}
