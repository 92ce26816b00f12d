import { type ReactNode, useEffect } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_ZOOM = 5;
const SWIPE_DISTANCE = 64;
export const CLOSE_UP_ZOOM = 2.5;

type ZoomableImageProps = {
  uri: string;
  label: string;
  zoom: number;
  onZoom: (zoom: number) => void;
  /** A sideways swipe while not zoomed: 1 for the next picture, -1 for the one before. */
  onSwipe: (step: number) => void;
};

function within(value: number, limit: number): number {
  'worklet';
  return Math.max(-limit, Math.min(limit, value));
}

/** Fills its parent. Pinch or tap twice to zoom, and drag to look around. */
export function ZoomableImage({ uri, label, zoom, onZoom, onSwipe }: ZoomableImageProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });
  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(Math.max(1, Math.min(MAX_ZOOM, scale.get() * scaleChange))))
    .onEnd(() => scheduleOnRN(onZoom, scale.get()));
  const drag = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      const spare = (scale.get() - 1) / 2;
      const { x, y } = offset.get();
      offset.set({ x: within(x + changeX, spare * width), y: within(y + changeY, spare * height) });
    })
    .onEnd(({ translationX }) => {
      const isSwipe = zoom === 1 && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(() => scheduleOnRN(onZoom, zoom > 1 ? 1 : CLOSE_UP_ZOOM));

  const placed = useAnimatedStyle(() => {
    const spare = (scale.get() - 1) / 2;
    const { x, y } = offset.get();
    return {
      transform: [
        { translateX: within(x, spare * width) },
        { translateY: within(y, spare * height) },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}>
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, placed]}>
          <Image accessible aria-label={label} source={{ uri }} resizeMode="contain" style={{ flex: 1 }} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
