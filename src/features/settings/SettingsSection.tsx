import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme/tokens';

type SettingsSectionProps = Readonly<{ title: string; children: ReactNode }>;

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
