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
  { x: 0.11, y: 0.28, radius: 0.25, color: '#4FD5E6' },
  { x: 0.47, y: 0.5, radius: 0.24, color: '#F7EA55' },
  { x: 0.56, y: 0.36, radius: 0.19, color: '#FF9F4A' },
  { x: 0.37, y: 0.15, radius: 0.3, color: '#F07BDC' },
  { x: 0.48, y: 0.28, radius: 0.15, color: '#FF7C9C' },
  { x: 0.66, y: 0.27, radius: 0.23, color: '#FA5656' },
  { x: 0.16, y: 0.19, radius: 0.14, color: '#58B4F5' },
  { x: 0.14, y: 0.07, radius: 0.17, color: '#6283F7' },
  { x: 0.22, y: 0.02, radius: 0.13, color: '#9470F0' },
  { x: 0.32, y: 0.33, radius: 0.17, color: '#FFFFFF' },
];

function ColorRegions(): ReactElement {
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
    </>
  );
}

type SpectralLocusProps = Readonly<{ isMonochrome?: boolean }>;

/** The area enclosed by the spectral locus and the purple boundary. */
export function SpectralLocus({ isMonochrome }: SpectralLocusProps): ReactElement {
  return (
    <>
      {isMonochrome ? <Path d={LOCUS_PATH} fill="white" fillOpacity={0.6} /> : <ColorRegions />}
      <Path
        d={LOCUS_PATH + TICKS_PATH}
        fill="none"
        stroke={figureColors.secondaryText}
        strokeLinejoin="round"
      />
    </>
  );
}
