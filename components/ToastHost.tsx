import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { layout, shadows } from '../theme/tokens';
import AppText from './AppText';
import Icon from './Icon';

export interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: options,
    visibilityTime: options.action || options.isError ? 6000 : 2200,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function renderToast({
  text1,
  isVisible,
  hide,
  props: { isError, action },
}: ToastConfigParams<ToastOptions>) {
  if (!isVisible) {
    return null;
  }
  return (
    <View
      style={[shadows.floating, !action && styles.passThrough]}
      className="mx-5 min-h-12 max-w-md flex-row items-center gap-2 rounded-hero bg-ink px-4"
    >
      <Icon
        icon={isError ? TriangleAlert : CircleCheck}
        color={isError ? 'gauge-danger' : 'gauge-ok'}
      />
      <AppText font="semibold" color="surface" className="shrink py-3">
        {text1}
      </AppText>
      {action && (
        <Pressable
          role="button"
          className="min-h-12 justify-center pl-3 active:opacity-60"
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="strong" color="accent">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}

export default function ToastHost() {
  return (
    <Toast config={{ message: renderToast }} topOffset={useSafeAreaInsets().top + layout.gap} />
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'none' } });
