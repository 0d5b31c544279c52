import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import type { TemperatureLimits } from '../../domain/temperature';
import { typeScale } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import { getDecimalError, parseDecimal, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import { formatDeviation, formatLimitsCaption } from '../../utils/temperatureLabels';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { useKeypadField, type KeypadField, type KeypadFieldProps } from './useKeypadField';
import { useKeypadScale } from './useKeypadScale';

/** A text fits while its font size times its length is within this ratio of the window width. */
const TEXT_WIDTH_RATIO = 0.8;
const CARET_HEIGHT = 56;

const FEEDBACK_ICONS = {
  neutral: Thermometer,
  success: Check,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

export interface KeypadFeedback {
  tone: keyof typeof FEEDBACK_ICONS;
  message: string;
  /** Replaces the line « Limites : … ». */
  caption?: string;
}

export interface KeypadDisplayProps<Values extends FieldValues> extends KeypadFieldProps<Values> {
  /** Returns what replaces the default feedback. Its tone and message apply to a valid value only. */
  getFeedback?: (isOutsideLimits: boolean) => Partial<KeypadFeedback>;
}

function getFieldFeedback(
  field: KeypadField,
  limits: TemperatureLimits,
  overrides: Partial<KeypadFeedback>,
): KeypadFeedback {
  const tempC = parseDecimal(field.text);
  const error = tempC === null ? field.error : getDecimalError(field.text, TEMPERATURE_RANGE);
  if (error) {
    // Red is kept for a value that would be saved as an alert.
    return { ...overrides, tone: 'warning', message: error };
  }
  if (tempC === null) {
    return { ...overrides, tone: 'neutral', message: 'Saisissez la température' };
  }
  const tone = field.isOutsideLimits ? 'danger' : 'success';
  return { tone, message: formatDeviation(tempC, limits), ...overrides };
}

/** The typed temperature, its distance past limits and the delete key. */
export default function KeypadDisplay<Values extends FieldValues>({
  getFeedback,
  ...fieldProps
}: KeypadDisplayProps<Values>) {
  const { limits } = fieldProps;
  const field = useKeypadField(fieldProps);
  const overrides = getFeedback?.(field.isOutsideLimits) ?? {};
  const { tone, message, caption } = getFieldFeedback(field, limits, overrides);
  const { color, backgroundClass } = tones[tone];
  const [fullFontSize, lineHeight] = typeScale.keypad;
  const scale = useKeypadScale();
  const maxFontSize = (useWindowDimensions().width * TEXT_WIDTH_RATIO) / field.text.length;
  const fontSize = Math.min(fullFontSize * scale, maxFontSize);
  return (
    <View
      className={clsx(
        'grow justify-center rounded-hero px-3 pb-3',
        scale < 1 ? 'gap-0.5' : 'gap-2',
        backgroundClass,
      )}
    >
      <View className="flex-row items-center">
        <View className="w-12 shrink" />
        <View
          accessible
          aria-label={`Valeur saisie : ${field.text || 'aucune'}`}
          className="grow flex-row items-baseline justify-center gap-1.5 px-2"
        >
          <AppText
            variant="keypad"
            color={color}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: lineHeight * scale }}
          >
            {field.text || ' '}
          </AppText>
          {parseDecimal(field.text) === null && (
            <View
              className="w-1 rounded-full bg-primary"
              style={{ height: CARET_HEIGHT * scale }}
            />
          )}
          <AppText variant="figure" color={color} isScaleLimited>
            °C
          </AppText>
        </View>
        <IconButton
          icon={Delete}
          label="Effacer"
          isDisabled={field.text === ''}
          onPress={() => field.pressKey('delete')}
        />
      </View>
      <View aria-live="polite" className="flex-row items-center justify-center gap-1.5">
        <Icon icon={FEEDBACK_ICONS[tone]} color={color} size={18} />
        <AppText variant="strong" color={color} isScaleLimited className="shrink text-center">
          {message}
        </AppText>
      </View>
      <AppText variant="caption" color="muted" isScaleLimited className="text-center">
        {caption ?? formatLimitsCaption(limits)}
      </AppText>
    </View>
  );
}
