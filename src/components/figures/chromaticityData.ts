import { once } from 'es-toolkit/function/once';
import { range } from 'es-toolkit/math/range';

import {
  type Chromaticity,
  getBlackbodyChromaticity,
  getSpectralChromaticity,
  WAVELENGTHS,
} from './colorimetry';
import type { GamutName } from '../../content/figureTypes';

/** The chromaticity of spectral light is constant from this wavelength on. */
const LOCUS_END_WAVELENGTH = 700;

// prettier-ignore
export const GAMUT_PRIMARIES: Readonly<Record<GamutName, readonly Chromaticity[]>> = {
  srgb: [{ x: 0.64, y: 0.33 }, { x: 0.3, y: 0.6 }, { x: 0.15, y: 0.06 }],
  adobeRgb: [{ x: 0.64, y: 0.33 }, { x: 0.21, y: 0.71 }, { x: 0.15, y: 0.06 }],
  displayP3: [{ x: 0.68, y: 0.32 }, { x: 0.265, y: 0.69 }, { x: 0.15, y: 0.06 }],
};

export const SPECTRAL_CHROMATICITIES = WAVELENGTHS.filter(
  (wavelength) => wavelength <= LOCUS_END_WAVELENGTH,
).map((wavelength) => ({ wavelength, ...getSpectralChromaticity(wavelength) }));

/** Sampled in equal steps of mired, from 40,000 K to 1,000 K. */
export const getBlackbodyChromaticities = once((): Chromaticity[] =>
  range(25, 1001, 25).map((mired) => getBlackbodyChromaticity(1e6 / mired)),
);
