import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use } from 'react';

import { SnackbarHost } from './SnackbarProvider';

interface ScreenSnackbarHostProps {
  /** The distance from the bottom edge of the parent view. */
  bottomOffset: number;
}

/** Shows the snackbar inside a screen while that screen has the focus. */
export function ScreenSnackbarHost(props: ScreenSnackbarHostProps) {
  const isInsideNavigator = use(NavigationContext) !== undefined;
  return isInsideNavigator ? <FocusedHost {...props} /> : null;
}

function FocusedHost({ bottomOffset }: ScreenSnackbarHostProps) {
  return useIsFocused() ? <SnackbarHost layer="screen" bottomOffset={bottomOffset} /> : null;
}
