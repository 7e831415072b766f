import { Appearance } from 'react-native';

import type { SystemAppearance } from '../systemAppearance';

export const nativeSystemAppearance: SystemAppearance = {
  applyAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
};
