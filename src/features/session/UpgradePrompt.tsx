import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectRemainingAllowance } from '../../application/selectors/records';
import { Button } from '../../components/Button';
import { ProgressRing } from '../../components/ProgressRing';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useTapGuard } from '../../components/useTapGuard';
import { DAILY_ALLOWANCE } from '../../domain/allowance';
import type { ItemKind } from '../../domain/items';
import { useTranslation } from '../../locales/hooks';
import { spacing } from '../../theme/tokens';

type UpgradePromptProps = Readonly<{
  itemKind: ItemKind;
  note?: string;
  /** Something to study that needs no allowance. */
  alternative?: Readonly<{ label: string; onPress: () => void }>;
  /** Called when Pro or a new day lifts the limit. Continue what was blocked, and unmount the prompt. */
  onUnlock: () => void;
  onClose: () => void;
}>;

export function UpgradePrompt({
  itemKind,
  note,
  alternative,
  onUnlock,
  onClose,
}: UpgradePromptProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardTap = useTapGuard();
  const limit = DAILY_ALLOWANCE[itemKind];
  const unlocked = useAppSelector((state) => selectRemainingAllowance(state, itemKind) > 0);
  const handleUnlock = useEffectEvent(onUnlock);
  useEffect(() => {
    if (unlocked) handleUnlock();
  }, [unlocked]);

  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('upgrade.unlock')}
            onPress={() => guardTap(() => navigation.navigate('Pro'))}
          />
          {alternative && (
            <Button
              label={alternative.label}
              variant="tonal"
              onPress={() => guardTap(alternative.onPress)}
            />
          )}
          <Button label={t('upgrade.notNow')} variant="text" onPress={() => guardTap(onClose)} />
        </>
      }
    >
      <View style={styles.content}>
        <ProgressRing fraction={1} size={92}>
          <Text variant="heading" allowFontScaling={false}>{`${limit}/${limit}`}</Text>
        </ProgressRing>
        <Text role="heading" variant="heading" centered>
          {t(`upgrade.${itemKind}.title`)}
        </Text>
        <Text color="secondaryText" centered>
          {t(`upgrade.${itemKind}.message`, { limit })}
        </Text>
        {note !== undefined && (
          <Text variant="detail" color="secondaryText" bold centered>
            {note}
          </Text>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm },
});
