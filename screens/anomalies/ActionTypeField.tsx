import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import ChoiceChips from '../../components/ChoiceChips';
import Field from '../../components/Field';
import type { CorrectiveActionType } from '../../domain/enums';
import { listActionChoices } from './correctiveActionChoices';
import ScrollingChips from './ScrollingChips';

const LABEL = 'Qu’avez-vous fait ?';
/** In a shorter window the choices take one row, which keeps the suggested phrases in view. */
const WRAPPING_MIN_HEIGHT = 800;

interface ActionTypeFieldProps {
  value: CorrectiveActionType;
  onChange: (value: CorrectiveActionType) => void;
}

export default function ActionTypeField({ value, onChange }: ActionTypeFieldProps) {
  // The initial value comes first, so it is visible without scrolling.
  const [choices] = useState(() => listActionChoices(value));
  const chipsProps = { label: LABEL, choices, value, onChange };
  return useWindowDimensions().height < WRAPPING_MIN_HEIGHT ? (
    <Field label={LABEL}>
      <ScrollingChips {...chipsProps} />
    </Field>
  ) : (
    <ChoiceChips {...chipsProps} />
  );
}
