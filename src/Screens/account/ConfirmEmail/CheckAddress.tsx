import { useForm } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { useSubmit } from '../../../components/ui/form/useSubmit';
import { Page } from '../../../components/ui/Page';
import { Text } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import { useRequestConfirmationMutation } from '../../../store/endpoints/accounts';

interface Props {
  email: string;
  onSent: () => void;
  onChangeAddress: () => void;
}

export function CheckAddress({ email, onSent, onChangeAddress }: Props) {
  const [requestCode] = useRequestConfirmationMutation();
  const submission = useSubmit(useForm(), () => requestCode().unwrap().then(onSent));

  return (
    <Page footer={<SubmitButton label={t('Email me a code')} submission={submission} />}>
      <Text>
        {t(
          'With a confirmed address you can get reminders by email, and get back in if you forget your password.',
        )}
      </Text>
      <Card>
        <Text tone="muted">{t('Is this right?')}</Text>
        <Text variant="heading">{email}</Text>
        <Button kind="secondary" label={t('Change the address')} onPress={onChangeAddress} />
      </Card>
    </Page>
  );
}
