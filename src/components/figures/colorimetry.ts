import { CIE_SPECTRA, MIN_WAVELENGTH, WAVELENGTH_STEP } from './cieData';
import type { StandardSpectrum } from '../../content/figureTypes';

export type Chromaticity = Readonly<{ x: number; y: number }>;

/** Planck's second radiation constant, in nm·K. */
const SECOND_RADIATION_CONSTANT = 1.4388e7;
const REFERENCE_WAVELENGTH = 560;

export const WAVELENGTHS = CIE_SPECTRA.xBar.map(
  (_, index) => MIN_WAVELENGTH + index * WAVELENGTH_STEP,
);

export function getSpectrumValue(spectrum: StandardSpectrum, wavelength: number): number {
  const value = CIE_SPECTRA[spectrum][(wavelength - MIN_WAVELENGTH) / WAVELENGTH_STEP];
  if (value === undefined) {
    throw new RangeError(`wavelength must be a multiple of 5 in 380..780, got ${wavelength}`);
  }
  return value;
}

function getPlanckRadiance(kelvin: number, wavelength: number): number {
  return wavelength ** -5 / Math.expm1(SECOND_RADIATION_CONSTANT / (wavelength * kelvin));
}

/** Returns a blackbody's relative power, normalized like the CIE illuminants to 100 at 560 nm. */
export function getBlackbodyPower(kelvin: number, wavelength: number): number {
  return (
    100 * (getPlanckRadiance(kelvin, wavelength) / getPlanckRadiance(kelvin, REFERENCE_WAVELENGTH))
  );
}

function computeChromaticity(
  getTristimulusValue: (spectrum: StandardSpectrum) => number,
): Chromaticity {
  const x = getTristimulusValue('xBar');
  const y = getTristimulusValue('yBar');
  const total = x + y + getTristimulusValue('zBar');
  return { x: x / total, y: y / total };
}

export function getSpectralChromaticity(wavelength: number): Chromaticity {
  return computeChromaticity((spectrum) => getSpectrumValue(spectrum, wavelength));
}

export function getBlackbodyChromaticity(kelvin: number): Chromaticity {
  return computeChromaticity((spectrum) =>
    WAVELENGTHS.reduce(
      (total, wavelength) =>
        total + getBlackbodyPower(kelvin, wavelength) * getSpectrumValue(spectrum, wavelength),
      0,
    ),
  );
}
