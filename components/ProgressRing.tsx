import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

const SIZE = 76;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

interface ProgressRingProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  /** Replaces label. */
  icon?: LucideIcon;
}

/** A ring for the hero card. */
export default function ProgressRing({ ratio, label, icon }: ProgressRingProps) {
  return (
    <View className="items-center justify-center">
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors['primary-track']} />
        {ratio > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={`${ratio * CIRCUMFERENCE} ${CIRCUMFERENCE}`}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View className="absolute">
        {icon ? (
          <Icon icon={icon} color="accent" size={28} />
        ) : (
          <AppText variant="control" font="serif" color="surface" isScaleLimited>
            {label}
          </AppText>
        )}
      </View>
    </View>
  );
}
