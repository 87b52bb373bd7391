import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAppSelector } from '../../application/hooks';
import { selectIsPro } from '../../application/selectors/records';
import { BrandWheel } from '../../components/BrandWheel';
import { Button } from '../../components/Button';
import { Celebration } from '../../components/Celebration';
import { Footer } from '../../components/Footer';
import { CloseHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { useTranslation } from '../../locales/hooks';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing, typography } from '../../theme/tokens';
import { BenefitList } from './BenefitList';
import { PurchaseFooter } from './PurchaseFooter';
import { usePrice } from './usePrice';

export function ProScreen({ navigation }: StackScreenProps<'Pro'>): ReactNode {
  const { t } = useTranslation();
  const shortWindow = useIsShortWindow();
  const wheelSize = shortWindow ? 64 : 156;
  // A short window has no room for the price and its terms. The Buy button still shows the price.
  const offerTagline = t(shortWindow ? 'pro.terms' : 'pro.tagline');
  const isPro = useAppSelector(selectIsPro);
  const [openedAsPro] = useState(isPro);
  const { price, reloadPrice } = usePrice();
  const title = t(isPro ? 'pro.purchased.title' : 'pro.title');
  useAnnouncement(title);

  return (
    <Screen
      header={<CloseHeader onClose={navigation.goBack} />}
      footer={
        isPro ? (
          <Footer>
            <Button label={t('pro.purchased.action')} onPress={navigation.goBack} />
          </Footer>
        ) : (
          <PurchaseFooter price={price} onReloadPrice={reloadPrice} />
        )
      }
    >
      <View style={styles.content}>
        <View>
          <BrandWheel size={wheelSize} />
          {isPro && !openedAsPro && <Celebration radius={wheelSize * 0.7} />}
        </View>
        <View>
          <Text role="heading" variant="title" centered>
            {title}
          </Text>
          <Text color="secondaryText" centered>
            {isPro ? t('pro.purchased.tagline') : offerTagline}
          </Text>
        </View>
        <BenefitList purchased={isPro} />
        {!isPro && !shortWindow && (
          <View>
            {price.status === 'loading' && (
              <ActivityIndicator aria-label={t('pro.priceLoading')} style={styles.priceIndicator} />
            )}
            {price.status === 'loaded' && (
              <Text variant="title" centered>
                {price.text}
              </Text>
            )}
            <Text variant="detail" color="secondaryText" centered>
              {t('pro.terms')}
            </Text>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  priceIndicator: { height: typography.title.lineHeight },
});
