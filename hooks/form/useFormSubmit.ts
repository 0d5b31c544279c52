import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useCommand } from '../useCommand';
import { useDiscardGuard } from './useDiscardGuard';

/** Validates form and calls onValid once per tap. Leaving the screen with unsaved input asks first. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  onValid: (values: Values) => Promise<unknown>,
  { hasInputOutsideForm = false } = {},
) {
  const { isDirty, errors } = form.formState;
  const { runUnguarded } = useDiscardGuard(isDirty || hasInputOutsideForm);
  const { runCommand, isPending, errorMessage } = useCommand(
    () => runUnguarded(form.handleSubmit(onValid)),
    { allowsNextTap: true },
  );
  // The invalid field can be scrolled out of view, so the button also reports it.
  const validationMessage =
    Object.keys(errors).length > 0 ? 'Vérifiez les champs signalés en rouge.' : null;
  return {
    submitForm: () => runCommand(),
    isPending,
    errorMessage: errorMessage ?? validationMessage,
    runUnguarded,
  };
}
