import bundle from '../../assets/content/bundle.json';
import type { ContentBundle } from './types';

/** `npm run content:build` validates the bundle, so it is not validated again at launch. */
export const bundledContent = bundle as ContentBundle;
