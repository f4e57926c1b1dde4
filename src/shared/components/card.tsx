import { Children, Fragment, type PropsWithChildren, type ReactElement, isValidElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';

interface CardProps extends PropsWithChildren {
  /** The first card of a screen has asymmetric corners and a top strip. */
  isFeatured?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ isFeatured = false, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFeatured && styles.featured, style]}>
      {isFeatured && <View style={styles.strip} />}
      {children}
    </View>
  );
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  featured: {
    padding: spacing.xl,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 24,
    borderBottomRightRadius: 4,
    borderBottomLeftRadius: 24,
  },
  strip: { position: 'absolute', top: -1, right: 24, width: 60, height: 4, backgroundColor: colors.primary },
  list: { paddingVertical: 0, paddingTop: 0, paddingBottom: 0, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
