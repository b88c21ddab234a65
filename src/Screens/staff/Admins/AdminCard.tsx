import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Notice } from '../../../components/ui/Notice';
import { Row, Stack } from '../../../components/ui/Stack';
import { Caption, Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import { useRemoveAdminMutation } from '../../../store/endpoints/staff';
import { useUser } from '../../../store/hooks';
import type { User } from '../../../types/accounts';

const person = { flexGrow: 1, flexShrink: 1, flexBasis: 260 } as const;

export function AdminCard({ admin }: { admin: User }) {
  const confirm = useConfirm();
  const [remove, { error, isLoading }] = useRemoveAdminMutation();
  const { id, displayName, email } = admin;
  const isMe = useUser()?.id === id;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t('Remove {name}?', { name: displayName }),
      message: t(
        'Their account is deleted and they are signed out at once. Their replies to tickets stay. Their unused invitations stop working, and so do all unused password links.',
      ),
      yes: t('Remove admin'),
      no: t('Keep them'),
    });
    if (agreed) await remove({ params: { id } });
  }

  return (
    <Card>
      <Row wrap>
        <Row style={person}>
          <Avatar name={displayName} />
          <Stack grow style={{ gap: 2 }}>
            <Text variant="strong">
              {isMe ? t('{name} (you)', { name: displayName }) : displayName}
            </Text>
            <Caption>{email}</Caption>
            {isMe && <Caption>{t('Only another admin can remove you.')}</Caption>}
          </Stack>
        </Row>
        {!isMe && (
          <Button
            kind="danger"
            label={t('Remove')}
            accessibilityLabel={t('Remove {name}', { name: displayName })}
            busy={isLoading}
            onPress={ask}
          />
        )}
      </Row>
      <Notice kind="error" message={error?.message} />
    </Card>
  );
}
