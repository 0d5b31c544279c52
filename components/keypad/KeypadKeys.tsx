import clamp from 'lodash/clamp';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { shadows } from '../../theme/tokens';
import AppText from '../AppText';
import { KEY_ROWS, type KeypadKey } from './keypadInput';

const KEY_LABELS: Partial<Record<KeypadKey, string>> = { sign: 'Changer le signe', ',': 'Virgule' };

const MIN_KEY_HEIGHT = 48;
const MAX_KEY_HEIGHT = 88;
/** The height of a key relative to that of the window. */
const KEY_HEIGHT_RATIO = 0.071;

function KeypadKeys({ onKeyPress }: { onKeyPress: (key: KeypadKey) => void }) {
  const windowHeight = useWindowDimensions().height;
  const height = clamp(Math.round(windowHeight * KEY_HEIGHT_RATIO), MIN_KEY_HEIGHT, MAX_KEY_HEIGHT);
  return (
    <View className="gap-2 pb-1">
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} className="flex-row gap-2">
          {keys.map(key => (
            <Pressable
              key={key}
              role="button"
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => onKeyPress(key)}
              style={[shadows.card, { height }]}
              className="flex-1 items-center justify-center rounded-2xl bg-surface active:bg-primary-soft"
            >
              <AppText variant="figure" font="medium" isScaleLimited>
                {key === 'sign' ? '+/−' : key}
              </AppText>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

export default memo(KeypadKeys);
