import type { LucideProps } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactNode } from 'react';

import { useLanguage } from '../locales/hooks';

/** In Japanese a circle marks a correct answer, and a check mark reads as wrong. */
export function CorrectIcon(props: LucideProps): ReactNode {
  return useLanguage() === 'ja' ? <Circle {...props} /> : <Check {...props} />;
}
