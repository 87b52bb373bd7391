import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type ColorRole } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';
import type { IconComponent } from '../iconType';
import { Text } from '../Text';
import { CHOICE_BADGE_SIZE } from './choiceLayout';

/** `icon` replaces `letter`, and `accent` fills the badge. */
type ChoiceBadgeProps = Readonly<{ letter: string; accent?: ColorRole; icon?: IconComponent }>;

export function ChoiceBadge({ letter, accent, icon: Icon }: ChoiceBadgeProps): ReactNode {
  const palette = usePalette();
  const colors = {
    backgroundColor: accent && palette[accent],
    borderColor: palette[accent ?? 'outlineStrong'],
  };
  return (
    <View style={[styles.badge, colors]}>
      {Icon ? (
        <Icon size={15} strokeWidth={3} color={palette.onPrimary} />
      ) : (
        <Text
          variant="label"
          bold
          color={accent ? 'onPrimary' : 'secondaryText'}
          allowFontScaling={false}
        >
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: CHOICE_BADGE_SIZE,
    height: CHOICE_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    borderWidth: 1,
  },
});
