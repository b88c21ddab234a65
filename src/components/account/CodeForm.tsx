import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { t } from '../../locales/messages';
import { accountRoutes, CODE_MINUTES } from '../../types/accounts';
import type { ApiFailure } from '../../types/errors';
import { Button } from '../ui/Button';
import { CodeField } from '../ui/form/CodeField';
import { SubmitButton } from '../ui/form/SubmitButton';
import { useSubmit } from '../ui/form/useSubmit';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { Row, Stack } from '../ui/Stack';
import { Caption, Text } from '../ui/Text';

interface Props {
  /** Says where the code went. */
  intro: string;
  /** Says what to try when none comes. */
  help: string;
  /** Follows asking again. */
  resentMessage?: string;
  submitLabel: string;
  onCode: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onChangeAddress: () => void;
}

const sharesLine = { flexGrow: 1, flexShrink: 1 };

/** The page on which a mailed code is entered. */
export function CodeForm({
  intro,
  help,
  resentMessage = t('A new code is on its way.'),
  submitLabel,
  onCode,
  onResend,
  onChangeAddress,
}: Props) {
  const [resent, setResent] = useState<{ kind: 'success' | 'error'; message: string }>();
  const [resending, setResending] = useState(false);
  const form = useForm({
    resolver: zodResolver(accountRoutes.confirmEmail.body),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const submission = useSubmit(form, ({ code }) =>
    onCode(code).catch((failure: ApiFailure) => {
      if (failure.fields?.code) form.setValue('code', '');
      throw failure;
    }),
  );

  async function resend(): Promise<void> {
    setResent(undefined);
    setResending(true);
    form.reset();
    await onResend().then(
      () => setResent({ kind: 'success', message: resentMessage }),
      ({ message }: ApiFailure) => setResent({ kind: 'error', message }),
    );
    setResending(false);
  }

  return (
    <Page footer={<SubmitButton label={submitLabel} submission={submission} />}>
      <Text>{intro}</Text>
      <CodeField
        control={form.control}
        name="code"
        label={t('Six-digit code')}
        hint={t(
          'Type or paste it. It works for {minutes, plural, one {# minute} other {# minutes}}.',
          { minutes: CODE_MINUTES },
        )}
        onEdit={() => form.clearErrors()}
        onFull={submission.submit}
      />
      <Stack gap="sm">
        <Caption>{help}</Caption>
        {resent && <Notice {...resent} />}
        <Row wrap gap="sm">
          <Stack style={sharesLine}>
            <Button
              kind="secondary"
              label={t('Send a new code')}
              busy={resending}
              onPress={resend}
            />
          </Stack>
          <Stack style={sharesLine}>
            <Button kind="quiet" label={t('Change the address')} onPress={onChangeAddress} />
          </Stack>
        </Row>
      </Stack>
    </Page>
  );
}
