import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import FormTextField from '../../components/form/FormTextField';
import SegmentedControl from '../../components/SegmentedControl';
import type { Instant } from '../../domain/businessDay';
import { isSettlingReason, SETTLING_REASONS } from '../../domain/cleaningStatus';
import { CLEANING_STATUS_LABELS } from '../../domain/frenchLabels';
import { ERROR_MESSAGES } from '../../utils/errorMessages';

export interface EntryValues {
  isDone: boolean;
  /** null means the time of the save. */
  doneAt: Instant | null;
  reason: string;
  comment: string;
}

interface EntryFieldsProps {
  form: UseFormReturn<EntryValues>;
  /** False for an entry made after the deadline, which stays missed whatever its reason. */
  canSettle: boolean;
  /** Shown while « Faite » is selected. */
  children?: ReactNode;
}

const STATUS_CHOICES = [
  { value: true, label: CLEANING_STATUS_LABELS.done },
  { value: false, label: CLEANING_STATUS_LABELS.not_done },
];

const SUGGESTED_REASONS = [...SETTLING_REASONS, 'Manque de temps', 'Produit manquant'];

function getReasonHint(reason: string, canSettle: boolean): string | undefined {
  if (!canSettle) {
    return 'Le délai est dépassé : la tâche reste manquée, avec ce motif.';
  }
  if (isSettlingReason(reason)) {
    return 'Avec ce motif, la tâche n’est plus attendue.';
  }
  return reason.trim() ? 'Avec ce motif, la tâche reste à faire avant la fin du délai.' : undefined;
}

/** The fields that the task's sheet and the edit form share. */
export default function EntryFields({ form, canSettle, children }: EntryFieldsProps) {
  const { isDone, reason } = form.watch();

  function selectStatus(isNowDone: boolean): void {
    form.setValue('isDone', isNowDone, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <>
      <SegmentedControl
        label="État"
        choices={STATUS_CHOICES}
        value={isDone}
        onChange={selectStatus}
      />
      {isDone ? (
        children
      ) : (
        <FormTextField
          control={form.control}
          name="reason"
          label="Motif"
          requiredMessage={ERROR_MESSAGES.REASON_REQUIRED}
          hint={getReasonHint(reason, canSettle)}
          getSuggestions={() => SUGGESTED_REASONS}
        />
      )}
      <FormTextField
        control={form.control}
        name="comment"
        label="Commentaire"
        isOptional
        multiline
      />
    </>
  );
}
