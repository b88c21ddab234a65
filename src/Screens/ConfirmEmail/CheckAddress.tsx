import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useRequestConfirmationMutation } from '../../store/accounts';

interface Props {
  email: string;
  onSent: () => void;
  onChangeAddress: () => void;
}

export function CheckAddress({ email, onSent, onChangeAddress }: Props) {
  const [requestCode] = useRequestConfirmationMutation();
  const submission = useSubmit(useForm(), () => requestCode().unwrap().then(onSent));

  return (
    <Page footer={<SubmitButton label="Email me a code" submission={submission} />}>
      <Text>
        With a confirmed address you can get reminders by email, and get back in if you forget your
        password.
      </Text>
      <Card>
        <Text tone="muted">Is this right?</Text>
        <Text variant="heading">{email}</Text>
        <Button kind="secondary" label="Change the address" onPress={onChangeAddress} />
      </Card>
    </Page>
  );
}
