import { useReducer, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { palettes, radius, spacing } from '../src/theme/tokens';
import type { DevControl } from './devControl';

export function DevPanel({ controls }: Readonly<{ controls: readonly DevControl[] }>): ReactNode {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      {controls.map((control) => (
        <View key={control.name} style={styles.options}>
          <Text style={styles.name}>{control.name}</Text>
          {control.options.map((option) => (
            <Pressable
              key={option}
              role="button"
              onPress={() => {
                control.selectOption(option);
                rerender();
              }}
              style={({ pressed }) => [
                styles.option,
                (pressed || option === control.getSelectedOption?.()) && styles.selectedOption,
              ]}
            >
              <Text style={styles.optionText}>{option}</Text>
            </Pressable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const palette = palettes.dark;

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: palette.background },
  content: { gap: spacing.edge, padding: spacing.edge },
  name: { width: '100%', color: palette.secondaryText, fontWeight: 'bold' },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    padding: spacing.md,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selectedOption: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
  optionText: { color: palette.text },
});
