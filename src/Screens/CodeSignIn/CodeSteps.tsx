import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { EmailField } from '../../components/form/AccountFields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../store/accounts';
import { useAppSelector } from '../../store/hooks';
import { accountRoutes, type Signed } from '../../types/accounts';
import { CodeForm } from '../shared/CodeForm';

interface Props {
  intro: string;
  submitLabel: string;
  onSigned: (signed: Signed) => void | Promise<void>;
}

/** Asks for an address, and then for the code that was mailed to it. */
export function CodeSteps({ intro, submitLabel, onSigned }: Props) {
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const [email, setEmail] = useState<string>();
  const typedEmail = useAppSelector((state) => state.auth.typedEmail);
  const form = useForm({
    resolver: zodResolver(accountRoutes.requestCode.body),
    defaultValues: { email: typedEmail ?? '' },
  });
  const submission = useSubmit(form, async (body) => {
    await requestCode({ body }).unwrap();
    setEmail(body.email);
  });

  if (email) {
    return (
      <CodeForm
        intro={`If ${email} is the confirmed address of an account, a code is on its way there.`}
        help="No email? Look in your spam folder. If you never confirmed your address, use your password, or ask the school for a link."
        submitLabel={submitLabel}
        onCode={async (code) => onSigned(await verifyCode({ body: { email, code } }).unwrap())}
        onResend={() => requestCode({ body: { email } }).unwrap()}
        onChangeAddress={() => setEmail(undefined)}
      />
    );
  }
  return (
    <Page footer={<SubmitButton label="Email me a code" submission={submission} />}>
      <Text>{intro}</Text>
      <EmailField control={form.control} name="email" onSubmit={submission.submit} />
    </Page>
  );
}
