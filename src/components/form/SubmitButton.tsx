import { Button } from '../Button';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import type { Submission } from './useSubmit';

interface Props {
  label: string;
  kind?: 'danger';
  submission: Submission;
}

export function SubmitButton({ submission, ...button }: Props) {
  return (
    <Stack gap="sm">
      <Notice kind="error" message={submission.problem} />
      <Button {...button} busy={submission.busy} onPress={submission.submit} />
    </Stack>
  );
}
