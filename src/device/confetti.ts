import type { ComponentType } from 'react';

export interface ConfettiProps {
  colors: string[];
}

/** Plays once over its parent when it is mounted. It needs the native animation driver. */
export type Confetti = ComponentType<ConfettiProps>;
