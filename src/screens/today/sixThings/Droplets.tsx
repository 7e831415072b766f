import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

const DROPLET_SIZE = 9;
const DROPLET_ANGLES = [10, 55, 100, 145, 190, 235, 280, 325];

interface DropletsProps {
  color: string;
  radius: number;
  /** From 0 to 1. The droplets are transparent at both ends. */
  popProgress: SharedValue<number>;
}

/** The particles of a bubble's pop animation. */
export const Droplets = memo(function Droplets(props: DropletsProps) {
  return DROPLET_ANGLES.map((angle) => <Droplet key={angle} angle={angle} {...props} />);
});

function Droplet({ angle, color, radius, popProgress }: DropletsProps & { angle: number }) {
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(popProgress.get(), [0, 0.3, 0.5, 1], [0, 0, 1, 0]),
    transform: [
      { rotate: `${angle}deg` },
      { translateX: radius * interpolate(popProgress.get(), [0, 1], [0.8, 1.45]) },
    ],
  }));
  const offset = radius - DROPLET_SIZE / 2;
  const baseStyle = { left: offset, top: offset, backgroundColor: color };
  return <Animated.View style={[styles.droplet, baseStyle, motionStyle]} />;
}

const styles = StyleSheet.create({
  droplet: {
    position: 'absolute',
    width: DROPLET_SIZE,
    height: DROPLET_SIZE,
    borderRadius: DROPLET_SIZE / 2,
  },
});
