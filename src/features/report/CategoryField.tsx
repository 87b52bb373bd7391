import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RadioCard } from '../../components/RadioCard';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { REPORT_CATEGORIES } from '../../domain/errorReport';
import type { ReportDraft } from '../../domain/reportDraft';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';

export function CategoryField({ control }: Readonly<{ control: Control<ReportDraft> }>): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <>
      <SectionLabel>{t('report.category')}</SectionLabel>
      <View role="radiogroup" aria-label={t('report.category')} style={styles.grid}>
        {REPORT_CATEGORIES.map((category) => (
          <RadioCard
            key={category}
            checked={field.value === category}
            onPress={() => field.onChange(category)}
            style={styles.option}
          >
            <Text centered>{t(`report.categories.${category}`)}</Text>
          </RadioCard>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
});
