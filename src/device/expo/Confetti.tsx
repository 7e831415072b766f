import { useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

import type { ConfettiProps } from '../confetti';

export function NativeConfetti({ colors }: ConfettiProps) {
  const { width, height } = useWindowDimensions();
  const cannonRef = useRef<ConfettiCannon>(null);
  // `autoStart` leaves its timer and animation running after the screen closes.
  useEffect(() => {
    const cannon = cannonRef.current;
    cannon?.start();
    return () => cannon?.stop();
  }, []);
  return (
    <ConfettiCannon
      ref={cannonRef}
      autoStart={false}
      count={80}
      colors={colors}
      origin={{ x: width / 2, y: height * 0.6 }}
      explosionSpeed={500}
      fallSpeed={4_500}
      fadeOut
    />
  );
}
