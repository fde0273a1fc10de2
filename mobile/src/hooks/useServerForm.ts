import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { CallError } from '../api/callError';

interface ServerForm {
  submit: () => void;
  busy: boolean;
  /** A failure that is about no one field. What was typed stays, so submitting again retries. */
  problem: string | null;
}

/** Submits a form to the server, and puts a refusal beside the field that it names. */
export function useServerForm<Form extends FieldValues, Output>(
  form: UseFormReturn<Form, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
): ServerForm {
  const [problem, setProblem] = useState<string | null>(null);
  const busy = form.formState.isSubmitting;
  const report = (error: unknown): void => {
    if (error instanceof CallError && error.field !== undefined && error.field in form.getValues()) {
      form.setError(error.field as FieldPath<Form>, { message: error.message }, { shouldFocus: true });
    } else setProblem(error instanceof Error ? error.message : String(error));
  };
  const submit = (): void => {
    if (busy) return;
    setProblem(null);
    void form.handleSubmit((values) => send(values).catch(report))();
  };
  return { submit, busy, problem };
}
