import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useFormSubmit } from './useFormSubmit';

/** useFormSubmit with a second button, which saves and goes on to the next record. */
export function useSeriesSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values, hasNext: boolean) => Promise<void>,
) {
  const hasNextRef = useRef(false);
  const submission = useFormSubmit(form, values => onValid(values, hasNextRef.current));

  function startSubmission(hasNext: boolean): void {
    hasNextRef.current = hasNext;
    submission.submitForm();
  }

  return {
    ...submission,
    submitForm: () => startSubmission(false),
    submitAndContinue: () => startSubmission(true),
  };
}
