import clsx from 'clsx';
import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, fonts, type ColorName } from '../theme/tokens';

type FontName = keyof typeof fonts;

const variantStyles = {
  tab: { sizeClass: 'text-tab', font: 'medium' },
  badge: { sizeClass: 'text-badge', font: 'bold' },
  caption: { sizeClass: 'text-caption', font: 'regular' },
  label: { sizeClass: 'text-caption', font: 'bold' },
  body: { sizeClass: 'text-body', font: 'regular' },
  strong: { sizeClass: 'text-body', font: 'bold' },
  control: { sizeClass: 'text-control', font: 'bold' },
  heading: { sizeClass: 'text-heading', font: 'serif' },
  title: { sizeClass: 'text-title', font: 'serif' },
  figureSmall: { sizeClass: 'text-figure-sm', font: 'serif' },
  figure: { sizeClass: 'text-title', font: 'serif' },
  figureLarge: { sizeClass: 'text-figure-lg', font: 'serif' },
  figureExtraLarge: { sizeClass: 'text-figure-xl', font: 'serif' },
  keypad: { sizeClass: 'text-keypad', font: 'serif' },
} satisfies Record<string, { sizeClass: string; font: FontName }>;

export const MAX_FONT_SCALE = 1.5;
const LIMITED_FONT_SCALE = 1.1;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variantStyles;
  color?: ColorName;
  /** Overrides the variant's font. */
  font?: FontName;
  /** For text in a fixed-size control: it follows the system text size only up to 110 %. */
  isScaleLimited?: boolean;
}

function AppText({
  variant = 'body',
  color = 'ink',
  font,
  isScaleLimited,
  className,
  style,
  ...props
}: AppTextProps) {
  const { sizeClass, font: defaultFont } = variantStyles[variant];
  return (
    <Text
      maxFontSizeMultiplier={isScaleLimited ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
      testID={isScaleLimited ? 'scale-limited-text' : undefined}
      className={clsx(sizeClass, className)}
      style={[{ fontFamily: fonts[font ?? defaultFont], color: colors[color] }, style]}
      {...props}
    />
  );
}

export default memo(AppText);
