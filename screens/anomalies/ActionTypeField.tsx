import { useState } from 'react';
import ChoiceChips from '../../components/ChoiceChips';
import Field from '../../components/Field';
import { useIsShortWindow } from '../../components/keypad/useIsShortWindow';
import type { CorrectiveActionType } from '../../domain/enums';
import { listActionChoices } from './correctiveActionChoices';
import ScrollingChips from './ScrollingChips';

const LABEL = 'Qu’avez-vous fait ?';

interface ActionTypeFieldProps {
  value: CorrectiveActionType;
  onChange: (value: CorrectiveActionType) => void;
}

/** In a short window the choices take one row, which keeps the suggested phrases in view. */
export default function ActionTypeField({ value, onChange }: ActionTypeFieldProps) {
  // The initial value comes first, so it is visible without scrolling.
  const [choices] = useState(() => listActionChoices(value));
  const chipsProps = { label: LABEL, choices, value, onChange };
  return useIsShortWindow() ? (
    <Field label={LABEL}>
      <ScrollingChips {...chipsProps} />
    </Field>
  ) : (
    <ChoiceChips {...chipsProps} />
  );
}
