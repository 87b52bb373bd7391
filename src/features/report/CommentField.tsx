import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { TextInput, useWindowDimensions } from 'react-native';

import { Row } from '../../components/Row';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MAX_COMMENT_LENGTH } from '../../domain/errorReport';
import type { DraftError, ReportDraft } from '../../domain/reportDraft';
import { useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { MAX_FONT_SCALE, radius, spacing, typography } from '../../theme/tokens';
import { usePalette } from '../../theme/usePalette';

/** Leaves room for Send above the keyboard on a small phone. */
const WINDOW_HEIGHT_FRACTION = 0.12;

type CommentFieldProps = Readonly<{ control: Control<ReportDraft>; draftError?: DraftError }>;

export function CommentField({ control, draftError }: CommentFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const { value, onChange } = useController({ control, name: 'comment' }).field;
  // The input is uncontrolled, because setting `value` interrupts Japanese composition on iOS.
  const [initialValue] = useState(value);
  const lengths = { length: value.length, maxLength: MAX_COMMENT_LENGTH };
  const tooLong = draftError === 'tooLong';
  const detailColor = tooLong ? 'error' : 'secondaryText';
  useAnnouncement(tooLong ? t('report.problems.tooLong', lengths) : '');

  return (
    <>
      <Row spread>
        <SectionLabel>{t('report.comment')}</SectionLabel>
        <Text variant="detail" color={detailColor} aria-label={t('report.commentLength', lengths)}>
          {`${lengths.length} / ${lengths.maxLength}`}
        </Text>
      </Row>
      {/* No `maxLength`: it would cut Japanese text before its conversion shortens it. */}
      <TextInput
        multiline
        aria-label={t('report.comment')}
        placeholder={t('report.commentPlaceholder')}
        placeholderTextColor={palette.mutedText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        defaultValue={initialValue}
        onChangeText={onChange}
        style={[styles.input, tooLong && styles.invalidInput, { height }]}
      />
      <Text variant="detail" color={detailColor} style={styles.draftError}>
        {draftError && t(`report.problems.${draftError}`, lengths)}
      </Text>
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  input: {
    ...typography.body,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.option,
    backgroundColor: palette.surfaceInset,
    color: palette.text,
    includeFontPadding: false,
    textAlignVertical: 'top',
  },
  invalidInput: { borderColor: palette.error, outlineColor: palette.error },
  // Keeps its line when empty, so that the form does not move under the learner's finger.
  draftError: { minHeight: typography.detail.lineHeight },
}));
