import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Size } from './geometry';

const DEFAULT_MAX_HEIGHT = 232;
const DEFAULT_MAX_SCALE = 1.1;

type FigureCanvasProps = Readonly<{ size: Size; maxHeight?: number; children: ReactNode }>;

/** Scales a viewBox of `size` to the available width, up to `maxHeight`. */
export function FigureCanvas({ size, maxHeight, children }: FigureCanvasProps): ReactElement {
  const heightLimit = maxHeight ?? Math.min(DEFAULT_MAX_HEIGHT, size.height * DEFAULT_MAX_SCALE);
  const aspectRatio = size.width / size.height;
  return (
    <View style={[styles.canvas, { maxWidth: heightLimit * aspectRatio }]}>
      <View style={{ aspectRatio }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%', alignSelf: 'center' },
});
