import { useState, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Figure } from '../../content/figureTypes';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { FigureView } from '../figures/FigureView';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { useIsShortWindow } from '../useIsShortWindow';

const SHORT_WINDOW_FIGURE_HEIGHT = 180;
const ZOOM_PERCENTS = [100, 150, 200] as const;

/** A figure that opens enlarged on a tap. It shrinks when pressed, since a ripple would tint it. */
export function ZoomableFigure({ figure }: Readonly<{ figure: Figure }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const maxHeight = useIsShortWindow() ? SHORT_WINDOW_FIGURE_HEIGHT : undefined;
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t('question.enlargeFigure')}
        onPress={() => setEnlarged(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <FigureView figure={figure} language={language} maxHeight={maxHeight} />
      </Pressable>
      {enlarged && <FigureSheet figure={figure} onClose={() => setEnlarged(false)} />}
    </>
  );
}

function FigureSheet({
  figure,
  onClose,
}: Readonly<{ figure: Figure; onClose: () => void }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const window = useWindowDimensions();
  const [zoomPercent, setZoomPercent] = useState<number>(100);
  const width = ((Math.min(window.width, sizes.contentWidth) - 2 * spacing.xs) * zoomPercent) / 100;
  return (
    <Sheet
      title={t('question.figure')}
      onClose={onClose}
      footer={
        <SegmentedControl
          label={t('question.zoom')}
          values={ZOOM_PERCENTS}
          selectedValue={zoomPercent}
          getLabel={(percent) => `${percent}%`}
          onChange={setZoomPercent}
        />
      }
    >
      <ScrollView horizontal style={styles.viewport}>
        <View style={{ width }}>
          <FigureView figure={figure} language={language} maxHeight={width} />
        </View>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewport: { marginHorizontal: spacing.xs - spacing.edge },
  pressed: { transform: [{ scale: 0.985 }] },
});
