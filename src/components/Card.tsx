import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { createStylesHook } from '../theme/themeContext';

export function Card({ isPadded, style, ...props }: ViewProps & { isPadded?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { gap: spacing.sm, padding: spacing.lg },
  divider: { height: 1, marginHorizontal: spacing.md, backgroundColor: colors.border },
}));
