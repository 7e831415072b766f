import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { MAX_QUANTITY } from '../domain/limits.generated';
import { createStylesHook } from '../theme/themeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is counted, for the buttons' labels. */
  itemName: string;
  value: number;
  /** Reports a step instead of a value, so that quick taps add up before the next render. */
  onStep(delta: 1 | -1): void;
  minValue?: number;
  maxValue?: number;
}

export function Stepper({
  itemName,
  value,
  onStep,
  minValue = 0,
  maxValue = MAX_QUANTITY,
}: StepperProps) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <Touchable
        aria-label={`One less ${itemName}`}
        disabled={value <= minValue}
        onPress={() => onStep(-1)}
        style={styles.button}
      >
        <Icon glyph={Minus} color="primary" size={16} />
      </Touchable>
      <Text variant="amount" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <Touchable
        aria-label={`One more ${itemName}`}
        disabled={value >= maxValue}
        onPress={() => onStep(1)}
        style={styles.button}
      >
        <Icon glyph={Plus} color="primary" size={16} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.input,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The digits overlap the buttons' empty edges, which keeps the control narrow.
  value: { minWidth: spacing.xl, marginHorizontal: -spacing.sm, pointerEvents: 'none' },
}));
