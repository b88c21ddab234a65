import { LinkDialog } from '../../../components/account/LinkDialog';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { useConfirm } from '../../../components/ui/ConfirmProvider';
import { Notice } from '../../../components/ui/Notice';
import { Section } from '../../../components/ui/Section';
import { t } from '../../../locales/messages';
import { useMakePasswordLinkMutation } from '../../../store/endpoints/staff';
import type { User } from '../../../types/accounts';

export function PasswordHelp({ account }: { account: User }) {
  const confirm = useConfirm();
  const [makeLink, { data: link, error, isLoading, reset }] = useMakePasswordLinkMutation();
  const { id, displayName, emailConfirmedAt } = account;

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: t('Is it really {name} who asks?', { name: displayName }),
      message: [
        t(
          'Whoever has the link can open this account and all that it holds. Check in person, or on a phone number that the school already has.',
        ),
        ...(emailConfirmedAt
          ? []
          : [t('An email proves nothing here, since the address is not confirmed.')]),
      ].join(' '),
      yes: t('Make the link'),
      no: t('Not now'),
    });
    if (agreed) await makeLink({ params: { id } });
  }

  return (
    <Card actions={<Button label={t('Make a password link')} busy={isLoading} onPress={ask} />}>
      <Section
        title={t('Locked out?')}
        hint={t(
          'A one-time link lets them choose a new password, and signs them out everywhere else. They are told that you made one.',
        )}
      >
        <Notice kind="error" message={error?.message} />
      </Section>
      {link && (
        <LinkDialog
          title={t('Password link')}
          advice={t('Give this to {name} and nobody else.', { name: displayName })}
          link={link}
          onClose={reset}
        />
      )}
    </Card>
  );
}
