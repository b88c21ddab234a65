import { useRef, useState } from 'react';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { t } from '../../../locales/messages';
import type { ApiFailure } from '../../../types/errors';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** To show beside the button. */
  problem: string | undefined;
}

/** Validates and sends a form. The server's refusals land beside the fields that they name. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
): Submission {
  const [refusal, setRefusal] = useState<string>();
  const sending = useRef(false);
  const { errors, isSubmitting } = form.formState;

  function showRefusal(failure: Partial<ApiFailure>): void {
    const fields = Object.entries(failure.fields ?? {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    for (const [path, message] of fields) {
      form.setError(path as Path<Values>, { message }, { shouldFocus: true });
    }
    if (!fields.length) setRefusal(failure.message ?? t('That did not work. Please try again.'));
  }

  async function submit(): Promise<void> {
    if (sending.current) return;
    sending.current = true;
    setRefusal(undefined);
    await form.handleSubmit((values) => send(values).catch(showRefusal))();
    sending.current = false;
  }

  return {
    submit: () => void submit(),
    busy: isSubmitting,
    problem:
      refusal ?? (Object.keys(errors).length ? t('Please check the marked answers.') : undefined),
  };
}
