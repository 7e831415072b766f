import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../theme/themeContext';
import { Row, type RowProps } from './Row';

const THUMB_DIAMETER = 24;
const THUMB_TRAVEL = 20;

interface ToggleSettingRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it is one large target with one label. */
export function ToggleSettingRow({ value, onChange, ...rowProps }: ToggleSettingRowProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors, radii }) => ({
  track: {
    width: THUMB_DIAMETER + THUMB_TRAVEL + 6,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
