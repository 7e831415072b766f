import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { SnackbarHost } from './SnackbarHost';

interface ScreenSnackbarHostProps {
  hasFooter: boolean;
}

/** Shows the snackbar above the focused screen's footer, floating button or home bar. */
export function ScreenSnackbarHost(props: ScreenSnackbarHostProps) {
  const isInsideNavigator = use(NavigationContext) !== undefined;
  return isInsideNavigator ? <FocusedHost {...props} /> : null;
}

function FocusedHost({ hasFooter }: ScreenSnackbarHostProps) {
  const isTabScreen = use(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const stackOffset = SPACING.md + (hasFooter ? 0 : bottom);
  const bottomOffset = isTabScreen ? FLOATING_BUTTON_CLEARANCE : stackOffset;
  return useIsFocused() ? <SnackbarHost layer="screen" bottomOffset={bottomOffset} /> : null;
}
