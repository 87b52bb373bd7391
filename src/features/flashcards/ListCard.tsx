import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import type { Flashcard } from '../../content/types';
import type { CardStatus } from '../../domain/cardStatus';
import { useLanguage, useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { ReportButton } from '../report/ReportButton';
import { getFaceLabel } from './cardText';
import { FlipView } from './FlipView';
import { GridBack, GridFront, RowBack, RowFront } from './listFaces';
import type { ListLayout } from './listLayout';

/** Half the gap between two cards. */
export const LIST_CARD_INSET = spacing.xs;

const FACES = {
  grid: { Front: GridFront, Back: GridBack },
  rows: { Front: RowFront, Back: RowBack },
};

type ListCardProps = Readonly<{
  card: Flashcard;
  status: CardStatus;
  layout: ListLayout;
  /** `undefined` before the first flip. */
  flipped: boolean | undefined;
  onFlip: (card: Flashcard, flipped: boolean) => void;
}>;

export const ListCard = memo(function ListCard(props: ListCardProps): ReactNode {
  const { card, status, layout, flipped, onFlip } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const [initiallyFlipped] = useState(flipped === true);
  const { Front, Back } = FACES[layout];
  const frontLabel = getFaceLabel(card, false, language);
  const front = (
    <Touchable
      aria-label={
        status === 'seen' ? frontLabel : `${frontLabel}, ${t(`flashcards.status.${status}`)}`
      }
      accessibilityHint={t('flashcards.flipHint')}
      onPress={() => onFlip(card, true)}
      style={[styles.button, flipped === undefined && styles.face]}
    >
      <Front card={card} status={status} />
    </Touchable>
  );
  // Most cards are never flipped, and a search mounts a screenful of them on each keystroke.
  if (flipped === undefined) return <View style={styles[layout]}>{front}</View>;

  return (
    <View style={styles[layout]}>
      <FlipView
        flipped={flipped}
        initiallyFlipped={initiallyFlipped}
        faceStyle={styles.face}
        front={front}
        back={
          <>
            <Touchable
              aria-label={getFaceLabel(card, true, language)}
              accessibilityHint={t('flashcards.flipHint')}
              onPress={() => onFlip(card, false)}
              style={styles.button}
            >
              <Back card={card} />
            </Touchable>
            <View style={styles.reportButton}>
              <ReportButton itemId={card.id} />
            </View>
          </>
        }
      />
    </View>
  );
});

const useStyles = createStylesHook((palette) => ({
  grid: { width: '50%', padding: LIST_CARD_INSET },
  rows: { padding: LIST_CARD_INSET },
  face: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
  },
  button: { flexGrow: 1 },
  reportButton: { position: 'absolute', right: 0, bottom: 0 },
}));
