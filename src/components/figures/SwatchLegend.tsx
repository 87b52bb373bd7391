import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FigureLegend } from './FigureLegend';
import { SwatchStrip } from './SwatchStrip';

type SwatchLegendProps = Readonly<{
  entries: readonly Readonly<{ text: string | undefined; colors: readonly string[] }>[];
}>;

export function SwatchLegend({ entries }: SwatchLegendProps): ReactElement {
  return (
    <FigureLegend
      entries={entries.map(({ text, colors }) => ({
        text,
        sample: <SwatchStrip colors={colors} style={styles.sample} />,
      }))}
    />
  );
}

const styles = StyleSheet.create({
  sample: { width: 18, height: 12, padding: 0 },
});
