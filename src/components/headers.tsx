import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../locales/hooks';
import { spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Row } from './Row';
import { screenStyles } from './Screen';
import { Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** `children` is shown at the end of the header. */
type HeaderProps = Readonly<{ title: string; children?: ReactNode }>;

/** The large title of a tab. */
export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <Row spread style={[screenStyles.column, styles.tabHeader]}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function BackHeader({ title, children }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const narrow = useIsNarrowWindow();
  return (
    <Row gap={0} style={[screenStyles.column, styles.bar]}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      <Text role="heading" variant={narrow ? 'subheading' : 'heading'} style={styles.flexible}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

type CloseHeaderProps = Readonly<{
  onClose: () => void;
  center?: ReactNode;
  progress?: Readonly<{ value: number; total: number }>;
  children?: ReactNode;
}>;

/** The header of a session or a result: a close button, a centered status and a progress bar. */
export function CloseHeader({ onClose, center, progress, children }: CloseHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <Row gap={0} style={[screenStyles.column, styles.bar]}>
        <View style={styles.flexible}>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        {center}
        <Row gap={0} style={[styles.flexible, styles.actions]}>
          {children}
        </Row>
      </Row>
      {progress && <ProgressBar {...progress} style={styles.progress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: { paddingHorizontal: spacing.edge, paddingTop: spacing.md, paddingBottom: 10 },
  bar: { minHeight: 56, paddingHorizontal: spacing.sm },
  flexible: { flex: 1 },
  actions: { justifyContent: 'flex-end' },
  progress: { height: 4, borderRadius: 0 },
});
