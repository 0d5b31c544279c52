import clsx from 'clsx';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import IconSquare from '../../components/IconSquare';
import { RECEPTION_DECISIONS, type ReceptionDecision } from '../../domain/enums';
import { RECEPTION_DECISION_LABELS } from '../../domain/frenchLabels';
import { shadows } from '../../theme/tokens';
import { DECISION_BADGES } from './receptionAppearance';

const SELECTED_CLASSES: Record<ReceptionDecision, string> = {
  accepted: 'border-success bg-success-soft',
  reserve: 'border-warning bg-warning-soft',
  refused: 'border-danger bg-danger-soft',
};

interface DecisionPickerProps {
  value: ReceptionDecision | null;
  onChange: (decision: ReceptionDecision) => void;
  error?: string;
}

export default function DecisionPicker({ value, onChange, error }: DecisionPickerProps) {
  return (
    <Field label="Décision" error={error}>
      <View role="radiogroup" aria-label="Décision" className="flex-row gap-2.5">
        {RECEPTION_DECISIONS.map(decision => {
          const { label, icon, tone } = DECISION_BADGES[decision];
          const isSelected = decision === value;
          return (
            <Pressable
              key={decision}
              role="radio"
              aria-label={RECEPTION_DECISION_LABELS[decision]}
              aria-checked={isSelected}
              onPress={() => onChange(decision)}
              style={shadows.card}
              className={clsx(
                'flex-1 items-center gap-1.5 rounded-card border-2 py-3 active:opacity-70',
                isSelected ? SELECTED_CLASSES[decision] : 'border-surface bg-surface',
              )}
            >
              <IconSquare icon={icon} tone={tone} />
              <AppText
                variant="label"
                color={isSelected ? tone : 'ink'}
                isScaleLimited
                className="text-center"
              >
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
