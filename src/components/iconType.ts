import type { LucideProps } from 'lucide-react-native';
import type { ComponentType } from 'react';

export type IconComponent = ComponentType<LucideProps>;
