import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureNote } from './FigureNote';
import { spacing } from '../../theme/tokens';

type FigureLegendProps = Readonly<{
  entries: readonly Readonly<{ text: string | undefined; sample: ReactElement }>[];
}>;

/** Lists the entries that have a `text`, wrapping to as many rows as they need. */
export function FigureLegend({ entries }: FigureLegendProps): ReactElement | null {
  if (entries.every(({ text }) => text === undefined)) return null;
  return (
    <View style={styles.legend}>
      {entries.map(
        ({ text, sample }, index) =>
          text !== undefined && (
            <View key={index} style={styles.entry}>
              {sample}
              <FigureNote text={text} />
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
