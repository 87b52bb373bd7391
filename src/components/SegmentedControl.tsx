import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { radius, sizes, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value> = Readonly<{
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  /** `tab` switches the content below it; `radio` sets a value. */
  role?: 'tab' | 'radio';
}>;

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {values.map((value) => {
        const selected = value === selectedValue;
        const selectionState =
          role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
        return (
          <Touchable
            key={value}
            role={role}
            {...selectionState}
            onPress={() => onChange(value)}
            style={[styles.segment, selected && styles.selectedSegment]}
          >
            <Text
              bold
              centered
              color={selected ? 'onPrimary' : 'secondaryText'}
              style={styles.label}
            >
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.button,
    backgroundColor: palette.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.option,
  },
  selectedSegment: { backgroundColor: palette.primary },
  label: { fontSize: 14 },
}));
