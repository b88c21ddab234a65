import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { t } from '../../../locales/messages';
import { useFreeAddressMutation } from '../../../store/endpoints/staff';
import type { User } from '../../../types/accounts';
import { NO_ADDRESS } from '../../../types/staff';

export function FreeAddress({ account }: { account: User }) {
  const confirm = useConfirm();
  const [free, { error, isLoading }] = useFreeAddressMutation();
  const { id, displayName, email } = account;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t('Free {email}?', { email }),
      message: t(
        'Its real owner can then create an account with it. {name} keeps this account, its password and all its data under a temporary address, and is asked in the app for their own.',
        { name: displayName },
      ),
      yes: t('Free the address'),
      no: t('Leave it'),
    });
    if (agreed) await free({ params: { id }, body: { email } });
  }

  if (email.endsWith(NO_ADDRESS)) {
    return (
      <Notice
        kind="success"
        message={t(
          'The earlier address is free for its owner. Until {name} gives a new one, they sign in as {email} with the same password.',
          { name: displayName, email },
        )}
      />
    );
  }
  return (
    <Card
      actions={
        <Button kind="danger" label={t('Free this address')} busy={isLoading} onPress={ask} />
      }
    >
      <Section
        title={t("Is this someone else's address?")}
        hint={t('If it was typed by mistake, its real owner cannot sign up until you free it.')}
      >
        <Notice kind="error" message={error?.message} />
      </Section>
    </Card>
  );
}
