import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorRole } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = Readonly<{
  title: string;
  titleColor?: ColorRole;
  titleLineLimit?: number;
  subtitle?: string;
  /** Shown at the end of the row, such as the current value of a setting. */
  value?: string;
  leading?: ReactNode;
  /** Makes the row a switch, which `onPress` toggles. */
  checked?: boolean;
  onPress?: () => void;
}>;

export function ListRow({
  title,
  titleColor,
  titleLineLimit,
  subtitle,
  value,
  leading,
  checked,
  onPress,
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text bold color={titleColor} numberOfLines={titleLineLimit}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="detail" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text color="secondaryText" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );

  const isSwitch = checked !== undefined;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {isSwitch ? (
        <SwitchIndicator checked={checked} />
      ) : (
        <ChevronRight size={18} color={palette.mutedText} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
