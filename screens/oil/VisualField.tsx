import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { useController, type Control } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import { OIL_VISUALS } from '../../domain/enums';
import { OIL_VISUAL_LABELS } from '../../domain/frenchLabels';
import { shadows } from '../../theme/tokens';
import { OIL_SHADES } from './oilAppearance';
import type { OilFormValues } from './oilForm';

interface VisualFieldProps {
  control: Control<OilFormValues>;
  /** A second tap then clears the choice. */
  isOptional?: boolean;
}

export default function VisualField({ control, isOptional }: VisualFieldProps) {
  const { field, fieldState } = useController({
    control,
    name: 'visual',
    rules: { required: !isOptional && 'Choisissez l’aspect de l’huile.' },
  });
  return (
    <Field label="Aspect" isOptional={isOptional} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Aspect" className="flex-row gap-2.5">
        {OIL_VISUALS.map(visual => {
          const isSelected = field.value === visual;
          return (
            <Pressable
              key={visual}
              role="radio"
              aria-label={OIL_VISUAL_LABELS[visual]}
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected && isOptional ? null : visual)}
              style={shadows.card}
              className={clsx(
                'flex-1 items-center rounded-card border-2 py-2.5 active:opacity-70',
                isSelected ? 'border-primary bg-primary-soft' : 'border-surface bg-surface',
              )}
            >
              <View
                className={clsx(
                  'mb-1.5 h-11 w-11 items-center justify-center rounded-full',
                  OIL_SHADES[visual].backgroundClass,
                )}
              >
                {isSelected && (
                  <Icon icon={Check} color={visual === 'good' ? 'ink' : 'surface'} size={24} />
                )}
              </View>
              <AppText variant="strong">{OIL_VISUAL_LABELS[visual]}</AppText>
              <AppText variant="caption" color="muted">
                {OIL_SHADES[visual].label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
