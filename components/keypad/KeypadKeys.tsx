import clsx from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../../theme/tokens';
import AppText from '../AppText';
import { KEY_ROWS, type KeypadKey } from './keypadInput';
import { useIsShortWindow } from './useIsShortWindow';

const KEY_LABELS: Partial<Record<KeypadKey, string>> = { sign: 'Changer le signe', ',': 'Virgule' };

function KeypadKeys({ onKeyPress }: { onKeyPress: (key: KeypadKey) => void }) {
  const isShortWindow = useIsShortWindow();
  const gapClass = isShortWindow ? 'gap-1.5' : 'gap-2';
  return (
    <View className={clsx(gapClass, !isShortWindow && 'pb-2')}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} className={clsx('flex-row', gapClass)}>
          {keys.map(key => (
            <Pressable
              key={key}
              role="button"
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => onKeyPress(key)}
              style={shadows.card}
              className={clsx(
                'flex-1 items-center justify-center rounded-2xl bg-surface active:bg-primary-soft',
                isShortWindow ? 'h-12' : 'h-[60px]',
              )}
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
