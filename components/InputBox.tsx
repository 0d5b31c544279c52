import clsx from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts } from '../theme/tokens';
import { MAX_FONT_SCALE } from './AppText';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function getBorderClass(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) {
    return 'border-2 border-danger';
  }
  return isFocused ? 'border-2 border-primary' : 'border border-outline p-px';
}

export default function InputBox({
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-input',
        props.readOnly ? 'bg-subtle' : 'bg-surface',
        getBorderClass(isInvalid, isFocused),
      )}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // iOS scrolls a multiline field above the keyboard only when the field does not scroll itself.
        scrollEnabled={false}
        style={styles.input}
        className={clsx(
          'min-w-0 flex-1 px-3.5 text-input',
          props.multiline ? 'min-h-20 py-3' : 'min-h-[50px]',
        )}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The surrounding border indicates the focus.
  input: { fontFamily: fonts.medium, color: colors.ink, outlineStyle: 'solid', outlineWidth: 0 },
});
