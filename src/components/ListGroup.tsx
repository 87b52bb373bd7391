import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { radius } from '../theme/tokens';

type ListGroupItemProps = Readonly<{ index: number; count: number; children: ReactNode }>;

/** One row of a bordered group. Use it directly in the `renderItem` of a virtualized list. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
    </View>
  );
}

/** Draws its children as one card, with a divider between rows. */
export function ListGroup({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  item: {
    backgroundColor: palette.surface,
    borderColor: palette.outline,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
