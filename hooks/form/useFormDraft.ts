import { useQuery } from '@tanstack/react-query';
import { minutesInDay } from 'date-fns/constants';
import { useEffect, useId } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { showToast } from '../../components/ToastHost';
import { getElapsedMinutes, type Instant } from '../../domain/businessDay';
import { useUserServices } from '../useServices';

const DRAFT_LIFETIME_MINUTES = minutesInDay;

interface StoredDraft<Values> {
  values: Values;
  savedAt: Instant;
}

export interface FormDraft {
  /** True once storage is known to hold no values for the form. */
  isAbsent: boolean;
  /** Keeps the form's values in storage for as long as action runs. */
  runWithDraft<Result>(action: () => Promise<Result>): Promise<Result>;
}

/**
 * Android can kill the app while the camera is open. Pass the result to PhotoField, and form gets
 * its values back the next time that it opens with the same formKey.
 */
export function useFormDraft<Values extends FieldValues>(
  formKey: string,
  form: UseFormReturn<Values>,
): FormDraft {
  const { userStorage, clock } = useUserServices();
  const storageKey = `formDraft/${formKey}`;

  async function takeStoredValues(): Promise<Values | null> {
    const draft = await userStorage.readValue<StoredDraft<Values>>(storageKey);
    if (!draft) {
      return null;
    }
    await userStorage.removeValues([storageKey]);
    return getElapsedMinutes(draft.savedAt, clock.getNow()) < DRAFT_LIFETIME_MINUTES
      ? draft.values
      : null;
  }

  const { data: restoredValues } = useQuery({
    queryKey: ['formDraft', useId()],
    queryFn: takeStoredValues,
  });

  useEffect(() => {
    if (restoredValues) {
      form.reset(restoredValues, { keepDefaultValues: true });
      showToast('Votre saisie interrompue a été récupérée');
    }
  }, [form, restoredValues]);

  return {
    isAbsent: restoredValues === null,
    async runWithDraft(action) {
      const draft: StoredDraft<Values> = { values: form.getValues(), savedAt: clock.getNow() };
      await userStorage.writeValues({ [storageKey]: draft });
      try {
        return await action();
      } finally {
        await userStorage.removeValues([storageKey]);
      }
    },
  };
}
