import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { evaluateTemperature, type TemperatureLimits } from '../../domain/temperature';
import { typeScale } from '../../theme/tokens';
import { tones } from '../../theme/tones';
import { getDecimalError, parseDecimal, TEMPERATURE_RANGE } from '../../utils/decimalInput';
import { formatDeviation, formatLimitsCaption } from '../../utils/temperatureLabels';
import AppText from '../AppText';
import Icon from '../Icon';
import IconButton from '../IconButton';
import { useIsShortWindow } from './useIsShortWindow';
import type { KeypadField } from './useKeypadField';

/** A longer text is scaled down to the width of this many characters. */
const FULL_SIZE_CHARACTER_COUNT = 3.6;

const FEEDBACK_ICONS = {
  neutral: Thermometer,
  success: Check,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

export interface KeypadFeedback {
  tone: keyof typeof FEEDBACK_ICONS;
  message: string;
}

interface KeypadDisplayProps {
  field: KeypadField;
  limits: TemperatureLimits;
  /** Replaces the line « Limites : … ». */
  caption?: string;
  /** Replaces the feedback that limits give to a valid value. */
  feedback?: KeypadFeedback;
}

function getFeedback({ field, limits, feedback }: KeypadDisplayProps): KeypadFeedback {
  const tempC = parseDecimal(field.text);
  const error = tempC === null ? field.error : getDecimalError(field.text, TEMPERATURE_RANGE);
  if (error) {
    // Red is kept for a value that would be saved as an alert.
    return { tone: 'warning', message: error };
  }
  if (tempC === null) {
    return { tone: 'neutral', message: 'Saisissez la température' };
  }
  const tone = evaluateTemperature(tempC, limits) === 'ok' ? 'success' : 'danger';
  return feedback ?? { tone, message: formatDeviation(tempC, limits) };
}

/** The typed temperature, its distance past limits and the delete key. */
export default function KeypadDisplay(props: KeypadDisplayProps) {
  const { field, limits, caption = formatLimitsCaption(limits) } = props;
  const { tone, message } = getFeedback(props);
  const { color, backgroundClass } = tones[tone];
  const [fullFontSize, lineHeight] = typeScale.keypad;
  const fontSize = fullFontSize * Math.min(1, FULL_SIZE_CHARACTER_COUNT / field.text.length);
  return (
    <View
      className={clsx(
        'rounded-hero px-3',
        backgroundClass,
        useIsShortWindow() ? 'pb-2.5' : 'gap-2 py-5',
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
            style={{ fontSize, lineHeight }}
          >
            {field.text || ' '}
          </AppText>
          {parseDecimal(field.text) === null && (
            <View className="h-14 w-1 rounded-full bg-primary" />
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
        <AppText variant="strong" color={color} isScaleLimited className="shrink">
          {message}
        </AppText>
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {caption}
      </AppText>
    </View>
  );
}
