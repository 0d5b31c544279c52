import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../../theme/tokens';
import AppText from '../AppText';
import { KEY_ROWS, type KeypadKey } from './keypadInput';
import { useKeypadScale } from './useKeypadScale';

const KEY_LABELS: Partial<Record<KeypadKey, string>> = { sign: 'Changer le signe', ',': 'Virgule' };
const KEY_HEIGHT = 60;
const KEY_GAP = 8;

function KeypadKeys({ onKeyPress }: { onKeyPress: (key: KeypadKey) => void }) {
  const scale = useKeypadScale();
  const height = Math.round(KEY_HEIGHT * scale);
  const gap = Math.round(KEY_GAP * scale);
  return (
    <View className="pb-1" style={{ gap }}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} className="flex-row" style={{ gap }}>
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
