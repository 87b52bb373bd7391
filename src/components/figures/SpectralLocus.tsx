import { curveCatmullRom, line } from 'd3-shape';
import { type ReactElement, useId } from 'react';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import {
  projectChromaticity,
  projectLength,
  SPECTRAL_LOCUS,
  WAVELENGTH_TICKS,
} from './chromaticityLayout';
import { createPolylinePath } from './geometry';
import { figureColors } from '../../theme/tokens';

const LOCUS_PATH = `${line().curve(curveCatmullRom)(SPECTRAL_LOCUS.map(({ x, y }) => [x, y]))}Z`;
const TICKS_PATH = WAVELENGTH_TICKS.map((tick) => createPolylinePath(tick.line)).join('');

// SVG has no mesh gradient, so radial gradients over a green base approximate the color regions.
// They are illustrative: most of the diagram lies outside sRGB.
const BASE_COLOR = '#5FD37C';
const COLOR_REGIONS = [
  { x: 0.08, y: 0.3, radius: 0.3, color: '#4FD5E6' },
  { x: 0.48, y: 0.5, radius: 0.25, color: '#F7EA55' },
  { x: 0.39, y: 0.13, radius: 0.29, color: '#F07BDC' },
  { x: 0.59, y: 0.39, radius: 0.17, color: '#FF9F4A' },
  { x: 0.69, y: 0.26, radius: 0.22, color: '#FA5F5F' },
  { x: 0.13, y: 0.06, radius: 0.21, color: '#628BF7' },
  { x: 0.21, y: 0, radius: 0.13, color: '#9470F0' },
  { x: 0.32, y: 0.33, radius: 0.18, color: '#FFFFFF' },
];

/** The area enclosed by the spectral locus and the purple boundary. */
export function SpectralLocus(): ReactElement {
  const idPrefix = useId();
  return (
    <>
      <Defs>
        {COLOR_REGIONS.map(({ radius, color, ...chromaticity }, index) => {
          const { x, y } = projectChromaticity(chromaticity);
          return (
            <RadialGradient
              key={index}
              id={`${idPrefix}${index}`}
              gradientUnits="userSpaceOnUse"
              cx={x}
              cy={y}
              r={projectLength(radius)}
            >
              <Stop offset={0.1} stopColor={color} />
              <Stop offset={0.4} stopColor={color} stopOpacity={0.75} />
              <Stop offset={0.78} stopColor={color} stopOpacity={0.16} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          );
        })}
      </Defs>
      <Path d={LOCUS_PATH} fill={BASE_COLOR} />
      {COLOR_REGIONS.map((_, index) => (
        <Path key={index} d={LOCUS_PATH} fill={`url(#${idPrefix}${index})`} />
      ))}
      <Path
        d={LOCUS_PATH + TICKS_PATH}
        fill="none"
        stroke={figureColors.secondaryText}
        strokeLinejoin="round"
      />
    </>
  );
}
