import clsx from 'clsx';
import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Field from '../../components/Field';
import { evaluateOilCheck } from '../../domain/oil';
import { colors, fonts, shadows, typeScale } from '../../theme/tokens';
import { getDecimalError, parseDecimal, parseDecimalInRange } from '../../utils/decimalInput';
import { OIL_FIGURE_COLORS, OIL_STATUS_BADGES } from './oilAppearance';
import { POLAR_RANGE, type OilFormValues } from './oilForm';
import PolarGauge from './PolarGauge';

const LABEL = 'Composés polaires';
const PLACEHOLDER = '––';
const FIGURE_STYLE = { fontFamily: fonts.serif, fontSize: typeScale['figure-xl'][0] };

function getPolarError(text: string): string | undefined {
  return text.trim() === '' ? undefined : (getDecimalError(text, POLAR_RANGE) ?? undefined);
}

/** The percentage as a large figure, with its gauge and the check's result, which follow each key. */
export default function PolarField({ control }: { control: Control<OilFormValues> }) {
  const [isFocused, setIsFocused] = useState(false);
  const visual = useWatch({ control, name: 'visual' });
  const { field, fieldState } = useController({
    control,
    name: 'polarPct',
    rules: { validate: getPolarError },
  });
  const polarPct = parseDecimalInRange(field.value, POLAR_RANGE);
  const error =
    parseDecimal(field.value) === null ? fieldState.error?.message : getPolarError(field.value);
  const color =
    polarPct === null ? 'muted' : OIL_FIGURE_COLORS[evaluateOilCheck({ polarPct, visual: null })];
  const validBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <Field label={LABEL} isOptional error={error}>
      <View
        style={shadows.card}
        className={clsx(
          'gap-1 rounded-card border-2 bg-surface px-3.5 pb-3.5 pt-2',
          error ? 'border-danger' : validBorderClass,
        )}
      >
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            {/* An invisible copy of the text puts the unit right after it, under the full-width input. */}
            <View aria-hidden className="flex-row gap-2 overflow-hidden">
              <AppText
                variant="figureExtraLarge"
                allowFontScaling={false}
                numberOfLines={1}
                className="opacity-0"
                style={FIGURE_STYLE}
              >
                {field.value || PLACEHOLDER}
              </AppText>
              {!field.value.includes(POLAR_RANGE.unit) && (
                <AppText
                  variant="figureExtraLarge"
                  allowFontScaling={false}
                  color={color}
                  style={FIGURE_STYLE}
                >
                  {POLAR_RANGE.unit}
                </AppText>
              )}
            </View>
            <TextInput
              ref={field.ref}
              aria-label={LABEL}
              inputMode="decimal"
              allowFontScaling={false}
              placeholder={PLACEHOLDER}
              placeholderTextColor={colors.outline}
              value={field.value}
              onChangeText={field.onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              className="absolute h-full w-full p-0"
              style={[FIGURE_STYLE, styles.input, { color: colors[color] }]}
            />
          </View>
          {field.value === '' && visual === null && (
            <AppText variant="caption" color="muted">
              Valeur du testeur
            </AppText>
          )}
          {!error && (polarPct !== null || visual !== null) && (
            <View aria-live="polite">
              <Badge {...OIL_STATUS_BADGES[evaluateOilCheck({ polarPct, visual })]} />
            </View>
          )}
        </View>
        <PolarGauge polarPct={polarPct} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The card's border indicates the focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
});
