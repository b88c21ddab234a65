import { useContext, useEffect } from 'react';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import { ShownErrorsContext } from '../shownErrors';
import type { Submission } from './useSubmit';

interface Props {
  label: string;
  kind?: 'danger';
  disabledReason?: string;
  submission: Submission;
}

export function SubmitButton({ submission, ...button }: Props) {
  const shown = useContext(ShownErrorsContext);
  const { busy, problem } = submission;
  useEffect(() => {
    if (problem && !busy) shown?.reveal();
  }, [shown, busy, problem]);

  return (
    <Stack gap="sm">
      <Notice kind="error" message={submission.problem} />
      <Button {...button} busy={submission.busy} onPress={submission.submit} />
    </Stack>
  );
}
