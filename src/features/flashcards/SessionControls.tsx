import Award from 'lucide-react-native/icons/award';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Activity, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { selectCatalog, selectProgressById } from '../../application/selectors/records';
import { Button } from '../../components/Button';
import { Celebration } from '../../components/Celebration';
import { CorrectIcon } from '../../components/CorrectIcon';
import { Footer } from '../../components/Footer';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { screenStyles } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useTapGuard } from '../../components/useTapGuard';
import { isNew } from '../../domain/progress';
import type { PendingItem } from '../../domain/sessionStep';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { ReportButton } from '../report/ReportButton';
import { getFaceLabel } from './cardText';
import type { CardSession } from './useCardSession';

const CELEBRATION_RADIUS = 72;

type SessionControlsProps = Readonly<{ item: PendingItem; cardSession: CardSession }>;

/** The hint and the buttons below the stack. Also announces each face as it appears. */
export function SessionControls({ item, cardSession }: SessionControlsProps): ReactNode {
  const { flippedIndexes, masteredCardId, flipCard, submitGrade } = cardSession;
  const flipped = flippedIndexes.includes(item.index);
  const deferredFlipped = useDeferredValue(flipped);
  const { t } = useTranslation();
  const language = useLanguage();
  const { getFlashcard } = useAppSelector(selectCatalog);
  const gradable = useAppSelector((state) => !isNew(selectProgressById(state).get(item.itemId)));
  const guardTap = useTapGuard(`${item.index}/${gradable}`);
  useAnnouncement(getFaceLabel(getFlashcard(item.itemId), flipped, language));

  return (
    <>
      <Row gap={0} style={[screenStyles.column, styles.hintRow]}>
        {masteredCardId !== null ? (
          <View key={masteredCardId} style={[styles.hint, styles.centered]}>
            <Pill
              icon={Award}
              color="success"
              label={t('flashcards.session.mastered', {
                name: getFlashcard(masteredCardId).front[language],
              })}
            />
            <Celebration radius={CELEBRATION_RADIUS} />
          </View>
        ) : (
          <Text variant="detail" color="secondaryText" centered style={styles.hint}>
            {t(gradable ? 'flashcards.session.gradeHint' : 'flashcards.session.flipHint')}
          </Text>
        )}
        <View style={styles.reportSlot}>
          <Activity mode={flipped && deferredFlipped ? 'visible' : 'hidden'}>
            <ReportButton itemId={item.itemId} />
          </Activity>
        </View>
      </Row>
      <Footer>
        {gradable ? (
          <Row>
            <Button
              flex
              variant="tonal"
              icon={RotateCcw}
              label={t('flashcards.session.again')}
              onPress={() => guardTap(() => submitGrade(item, false))}
            />
            <Button
              flex
              icon={CorrectIcon}
              label={t('flashcards.session.gotIt')}
              onPress={() => guardTap(() => submitGrade(item, true))}
            />
          </Row>
        ) : (
          <Button
            label={t('flashcards.session.showAnswer')}
            onPress={() => guardTap(() => flipCard(item))}
          />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  hintRow: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  hint: { flex: 1, marginLeft: sizes.touchTarget },
  centered: { alignItems: 'center' },
  reportSlot: { width: sizes.touchTarget },
});
