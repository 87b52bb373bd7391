import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { durations } from '../theme/tokens';

/** Fades in when it is shown. A fade is not motion, so it also runs under reduced motion. */
export function FadeInView({ style, ...props }: ViewProps): ReactNode {
  return <Animated.View style={[style, styles.fadeIn]} {...props} />;
}

const styles = css.create({
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: durations.feedback },
});
