import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '../../components/iconType';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { RadioCard } from '../../components/RadioCard';
import { Row } from '../../components/Row';
import { RowIcon } from '../../components/RowIcon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTapGuard } from '../../components/useTapGuard';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, sizes, spacing } from '../../theme/tokens';

type PickerRowProps<Value> = Readonly<{
  icon: IconComponent;
  title: string;
  note: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  getDescription?: (value: Value) => string;
  onChange: (value: Value) => void;
}>;

/** A row that shows the value of a setting and opens a sheet with its options. */
export function PickerRow<Value extends string | number>({
  icon,
  title,
  note,
  values,
  selectedValue,
  getLabel,
  getDescription,
  onChange,
}: PickerRowProps<Value>): ReactNode {
  const styles = useStyles();
  const [sheetOpen, setSheetOpen] = useState(false);
  const guardTap = useTapGuard(String(sheetOpen));

  function submitValue(value: Value): void {
    setSheetOpen(false);
    if (value !== selectedValue) onChange(value);
  }

  return (
    <>
      <ListRow
        leading={<RowIcon icon={icon} />}
        title={title}
        value={getLabel(selectedValue)}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && (
        <Sheet title={title} onClose={() => setSheetOpen(false)}>
          <View role="radiogroup" aria-label={title} style={styles.options}>
            {values.map((value) => (
              <RadioCard
                key={value}
                checked={value === selectedValue}
                onPress={() => guardTap(() => submitValue(value))}
                style={styles.option}
              >
                <View
                  style={[styles.indicator, value === selectedValue && styles.checkedIndicator]}
                />
                <Row spread style={styles.texts}>
                  <Text bold>{getLabel(value)}</Text>
                  {getDescription && (
                    <Text variant="detail" color="secondaryText">
                      {getDescription(value)}
                    </Text>
                  )}
                </Row>
              </RadioCard>
            ))}
          </View>
          <Note>{note}</Note>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  options: { gap: spacing.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.option },
  indicator: {
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: palette.mutedText,
  },
  checkedIndicator: { borderWidth: 6, borderColor: palette.primary },
  texts: { flex: 1 },
}));
