import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getBoxCenter } from './geometry';
import { getWavelengthX, PLOT_BOX } from './spectrumLayout';
import { SvgLabel } from './SvgLabel';
import { figureColors } from '../../theme/tokens';

const BAND_BOX = { ...PLOT_BOX, y: PLOT_BOX.y + PLOT_BOX.height + 4, height: 8 };
const TICK_WAVELENGTHS = [400, 450, 500, 550, 600, 650, 700, 750];
const GRID_PATH = TICK_WAVELENGTHS.map(
  (wavelength) => `M${getWavelengthX(wavelength)},${PLOT_BOX.y}v${PLOT_BOX.height}`,
).join('');

/** Illustrative only: every spectral color lies outside sRGB. */
const BAND_STOPS = [
  [380, '#35175E'],
  [420, '#5A2DB0'],
  [460, '#2A4FDB'],
  [490, '#14AEC8'],
  [520, '#2DB34A'],
  [555, '#8FCB2A'],
  [578, '#EEDC1E'],
  [600, '#F28A1E'],
  [635, '#E02A22'],
  [700, '#A5161A'],
  [780, '#521012'],
] as const;

type WavelengthAxisProps = Readonly<{ title: string }>;

export function WavelengthAxis({ title }: WavelengthAxisProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          {BAND_STOPS.map(([wavelength, color]) => (
            <Stop
              key={wavelength}
              offset={(getWavelengthX(wavelength) - BAND_BOX.x) / BAND_BOX.width}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={GRID_PATH} stroke={figureColors.grid} strokeWidth={0.5} />
      <Rect {...BAND_BOX} fill={`url(#${gradientId})`} />
      {TICK_WAVELENGTHS.map((wavelength) => (
        <SvgLabel
          key={wavelength}
          x={getWavelengthX(wavelength)}
          y={BAND_BOX.y + 18}
          variant="tick"
          text={String(wavelength)}
        />
      ))}
      <SvgLabel x={getBoxCenter(BAND_BOX).x} y={BAND_BOX.y + 33} variant="tick" text={title} />
    </>
  );
}
