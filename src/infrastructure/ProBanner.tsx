import type { ReactNode } from 'react';

import type { AdSlotProps } from '../application/services/pro';
import { Row } from '../components/Row';
import { screenStyles } from '../components/Screen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTranslation } from '../locales/hooks';
import { createStylesHook } from '../theme/createStylesHook';
import { sizes, spacing } from '../theme/tokens';

/** The production `AdSlot`: a first-party banner, which is the same for every learner. */
export function ProBanner({ onOpenPro }: AdSlotProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={() => onOpenPro()} style={styles.banner}>
      <Row style={[screenStyles.column, styles.content]}>
        <Text variant="label" color="secondaryText" style={styles.tag}>
          {t('pro.ad.tag')}
        </Text>
        <Row spread style={styles.texts}>
          <Text variant="detail">{t('pro.ad.message')}</Text>
          <Text variant="detail" color="primary" bold>
            {t('pro.title')}
          </Text>
        </Row>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: { backgroundColor: palette.primaryContainer },
  content: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.xs,
  },
  tag: {
    paddingHorizontal: spacing.xs,
    borderRadius: 4,
    borderWidth: 1,
    borderColor: palette.secondaryText,
  },
  texts: { flex: 1 },
}));
