import type { Figure, SpectrumAxis } from '../../content/figureTypes';
import type { LocalizedText } from '../../domain/language';

export const FIGURE_NAMES: Readonly<Record<Figure['kind'], LocalizedText>> = {
  swatches: { ja: '色見本', en: 'Color swatches' },
  contrastComparison: { ja: '背景色と図の色の見本', en: 'Colors on backgrounds' },
  hueCircle: { ja: '色を環状に並べた図', en: 'Colors in a ring' },
  toneMap: { ja: '色を平面に並べた図', en: 'Colors on a chart' },
  spectrum: { ja: '波長を横軸にしたグラフ', en: 'Graph by wavelength' },
  chromaticity: { ja: 'xとyを軸にした色の図', en: 'Color diagram with x and y axes' },
};

export const AXIS_NAMES: Readonly<
  Record<SpectrumAxis | 'wavelength' | 'lightness' | 'saturation', LocalizedText>
> = {
  reflectance: { ja: '反射率（%）', en: 'Reflectance (%)' },
  transmittance: { ja: '透過率（%）', en: 'Transmittance (%)' },
  relativePower: { ja: '相対エネルギー', en: 'Relative power' },
  sensitivity: { ja: '相対感度', en: 'Relative sensitivity' },
  wavelength: { ja: '波長（nm）', en: 'Wavelength (nm)' },
  lightness: { ja: '明度', en: 'Lightness' },
  saturation: { ja: '彩度', en: 'Saturation' },
};

export const SCHEMATIC_NOTE: LocalizedText = { ja: '模式図', en: 'Schematic' };

export const LEGIBILITY_SAMPLE: LocalizedText = { ja: '案内 Aa', en: 'Info Aa' };
