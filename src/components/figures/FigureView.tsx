import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChromaticityDiagram } from './ChromaticityDiagram';
import { ContrastComparison } from './ContrastComparison';
import type { FigureProps } from './figureProps';
import { getAccessibilityLabel } from './figureLabel';
import { FigureNote } from './FigureNote';
import { HueCircle } from './HueCircle';
import { Spectrum } from './Spectrum';
import { Swatches } from './Swatches';
import { ToneMap } from './ToneMap';
import { figureColors, radius, spacing } from '../../theme/tokens';

function FigureDrawing({ figure, ...props }: FigureProps): ReactElement {
  switch (figure.kind) {
    case 'swatches':
      return <Swatches figure={figure} {...props} />;
    case 'contrastComparison':
      return <ContrastComparison figure={figure} {...props} />;
    case 'hueCircle':
      return <HueCircle figure={figure} {...props} />;
    case 'toneMap':
      return <ToneMap figure={figure} {...props} />;
    case 'spectrum':
      return <Spectrum figure={figure} {...props} />;
    case 'chromaticity':
      return <ChromaticityDiagram figure={figure} {...props} />;
  }
}

/** Draws any figure, with its caption, across the width of its parent. */
export const FigureView = memo(function FigureView(props: FigureProps): ReactElement {
  const { figure, language } = props;
  return (
    <View
      style={styles.frame}
      accessible
      role="img"
      aria-label={getAccessibilityLabel(figure, language)}
      accessibilityIgnoresInvertColors
    >
      <FigureDrawing {...props} />
      {figure.caption && (
        <View style={styles.caption}>
          <FigureNote text={figure.caption[language]} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radius.option, backgroundColor: figureColors.background },
  caption: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
