import { useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Validates a form and runs its action once, however fast the button is tapped, keeping what it throws. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  action: (values: Output) => unknown,
) {
  const [error, setError] = useState<unknown>();
  const isRunning = useRef(false);

  async function submit() {
    if (isRunning.current) return;
    isRunning.current = true;
    setError(undefined);
    await form.handleSubmit(action)().catch(setError);
    isRunning.current = false;
  }
  return { submit, error, busy: form.formState.isSubmitting };
}
