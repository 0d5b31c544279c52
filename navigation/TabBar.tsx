import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { Pressable, StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import AppText from '../components/AppText';
import { colors, layout, radii, shadows } from '../theme/tokens';
import TabBarBackdrop from './TabBarBackdrop';

const SLIDE_TIMING = { duration: 180 };

/** Reanimated skips the animation when the system asks for reduced motion. */
function SelectionPill({ x, width }: { x: number; width: number }) {
  const animatedStyle = useAnimatedStyle(
    () => ({
      width: withTiming(width, SLIDE_TIMING),
      transform: [{ translateX: withTiming(x, SLIDE_TIMING) }],
    }),
    [x, width],
  );
  return <Animated.View style={[styles.pill, animatedStyle]} />;
}

export default function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const [tabLayouts, setTabLayouts] = useState<Record<number, LayoutRectangle>>({});
  const selectedLayout = tabLayouts[state.index];
  const bottomOffset = Math.max(insets.bottom, layout.gap);

  return (
    <>
      <TabBarBackdrop height={bottomOffset + layout.tabBarHeight} />
      <View className="absolute w-full max-w-lg self-center px-3" style={{ bottom: bottomOffset }}>
        <View
          className="rounded-full bg-surface p-1.5"
          style={[shadows.floating, { height: layout.tabBarHeight }]}
        >
          <View role="tablist" className="flex-1 flex-row">
            {selectedLayout && <SelectionPill x={selectedLayout.x} width={selectedLayout.width} />}
            {state.routes.map((route, index) => {
              const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
              const isSelected = index === state.index;
              const color = isSelected ? 'surface' : 'muted';
              return (
                <Pressable
                  key={route.key}
                  role="tab"
                  aria-label={title}
                  aria-selected={isSelected}
                  onPress={() => navigation.navigate(route.name)}
                  onLayout={({ nativeEvent }) =>
                    setTabLayouts(layouts =>
                      nativeEvent.layout.width > 0
                        ? { ...layouts, [index]: nativeEvent.layout }
                        : layouts,
                    )
                  }
                  className="min-w-12 grow items-center justify-center gap-0.5 px-1.5 active:opacity-70"
                >
                  {tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}
                  <AppText variant="tab" color={color} isScaleLimited>
                    {title}
                  </AppText>
                </Pressable>
              );
            })}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
});
