import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectRemainingAllowance } from '../../application/selectors/records';
import { Card } from '../../components/Card';
import { Meter } from '../../components/Meter';
import { Note } from '../../components/Note';
import { Row } from '../../components/Row';
import { DAILY_ALLOWANCE } from '../../domain/allowance';
import { ITEM_KINDS } from '../../domain/items';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';

export function AllowanceCard(): ReactNode {
  const { t } = useTranslation();
  const remaining = {
    question: useAppSelector((state) => selectRemainingAllowance(state, 'question')),
    card: useAppSelector((state) => selectRemainingAllowance(state, 'card')),
  };
  return (
    <Card style={styles.card}>
      <Row spread gap={spacing.edge} style={styles.meters}>
        {ITEM_KINDS.map((itemKind) => (
          <Meter
            key={itemKind}
            label={t(`home.allowance.${itemKind}`)}
            valueText={t('home.allowance.remaining', { count: remaining[itemKind] })}
            value={remaining[itemKind]}
            total={DAILY_ALLOWANCE[itemKind]}
            color="secondaryText"
            style={styles.meter}
          />
        ))}
      </Row>
      {(remaining.question === 0 || remaining.card === 0) && (
        <Note>{t('home.allowance.usedUp')}</Note>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  meters: { rowGap: spacing.sm },
  meter: { flexGrow: 1, flexBasis: 132 },
});
