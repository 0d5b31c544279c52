import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clampTransform, scaleTransform } from './zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const IDENTITY = { scale: 1, x: 0, y: 0 };

/** Fills the window. A pinch or a double tap zooms, and a drag pans. */
export default function ZoomableImage({ uri }: { uri: string }) {
  const viewport = useWindowDimensions();
  const transform = useSharedValue(IDENTITY);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(scaleTransform(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const factor = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming({ ...scaleTransform(IDENTITY, factor, { x, y }, viewport) }));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} className="absolute inset-0 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          <Image
            source={{ uri }}
            accessible
            aria-label="Photo en plein écran"
            resizeMode="contain"
            // By default Android decodes a local file at the size of its view, which blurs a zoom.
            resizeMethod="scale"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
