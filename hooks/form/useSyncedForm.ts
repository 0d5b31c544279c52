import { useForm, type FieldValues } from 'react-hook-form';

/** A form whose untouched fields follow values, so that a save does not revert a colleague's change. */
export function useSyncedForm<Values extends FieldValues>(values: Values) {
  return useForm({
    values,
    resetOptions: {
      keepDirtyValues: true,
      keepDirty: true,
      keepErrors: true,
      keepIsSubmitted: true,
    },
  });
}
