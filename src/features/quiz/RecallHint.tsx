import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';

/** Marks where the answer of a recall question will appear. */
export function RecallHint(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <IconTile icon={Lightbulb} />
      <Text variant="detail" color="secondaryText" centered>
        {t('quiz.recallHint')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  hint: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outlineStrong,
  },
}));
