import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../shared/theme/metrics';
import { PrivateImage } from './private-image';
import { IDENTITY_TRANSFORM, type Size, applyPan, applyZoom } from './zoom-transform';

const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** Fills its parent, and responds to pinch, drag and double tap. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactElement {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [imageAspectRatio, setImageAspectRatio] = useState(1);
  const layout = { viewport, imageAspectRatio };
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, layout));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const current = transform.get();
      const target = current.scale > 1 ? IDENTITY_TRANSFORM : applyZoom(current, DOUBLE_TAP_SCALE, { x, y }, layout);
      transform.set(withTiming({ ...target }, { duration: TRANSITION_DURATION_MS }));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)} style={styles.fill}>
        <Animated.View style={[styles.fill, animatedStyle]}>
          <PrivateImage
            uri={uri}
            label={label}
            contentFit="contain"
            onLoad={({ source }) => setImageAspectRatio(source.width / source.height)}
            onError={onError}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // expo-image decodes at the size of its view, so twice the viewport keeps small print sharp when zoomed. Turning
  // downscaling off instead would let a 50-megapixel photo exceed the bitmap size that Android can draw.
  image: { position: 'absolute', inset: '-50%', transform: [{ scale: 0.5 }] },
});
