import { Button } from '../Button';
import { Notice } from '../Notice';
import { Stack } from '../Stack';
import type { Submission } from './useSubmit';

export function SubmitButton({ label, submission }: { label: string; submission: Submission }) {
  return (
    <Stack gap="sm">
      <Notice kind="error" message={submission.problem} />
      <Button label={label} busy={submission.busy} onPress={submission.submit} />
    </Stack>
  );
}
