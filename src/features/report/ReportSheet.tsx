import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { queueReport, waitForDelivery } from '../../application/reports';
import { selectCatalog } from '../../application/selectors/records';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { useIsShortWindow } from '../../components/useIsShortWindow';
import { getItemKind } from '../../content/catalog';
import { findDraftError, hasComment, type ReportDraft } from '../../domain/reportDraft';
import { useTranslation } from '../../locales/hooks';
import { createStylesHook } from '../../theme/createStylesHook';
import { radius, spacing } from '../../theme/tokens';
import { CategoryField } from './CategoryField';
import { CommentField } from './CommentField';

const EMPTY_DRAFT: ReportDraft = { category: null, comment: '' };

type ReportSheetProps = Readonly<{ itemId: string; onClose: () => void }>;

export function ReportSheet({ itemId, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const shortWindow = useIsShortWindow();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const itemKind = getItemKind(useAppSelector(selectCatalog), itemId);
  const [confirmingDiscard, setConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({ defaultValues: EMPTY_DRAFT });
  const [category, comment] = useWatch({ control, name: ['category', 'comment'] });
  const draft = { category, comment };
  const draftError = findDraftError(draft);

  async function sendReport(submittedDraft: ReportDraft): Promise<void> {
    const reportId = dispatch(queueReport(itemId, submittedDraft));
    // After a failed save the form stays open with its text.
    if (reportId === null) return;
    onClose();
    showToast(t(`report.outcomes.${await dispatch(waitForDelivery(reportId))}`));
  }

  if (confirmingDiscard) {
    return (
      <ConfirmSheet
        destructive
        title={t('report.discard.title')}
        message={t('report.discard.message')}
        confirmLabel={t('report.discard.confirm')}
        cancelLabel={t('report.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setConfirmingDiscard(false)}
      />
    );
  }

  // The comment is in the footer, so that it and Send stay above the keyboard.
  const footer = (
    <>
      <CommentField control={control} draftError={draftError} />
      <Button
        label={t('report.send')}
        disabled={draftError !== undefined}
        loading={formState.isSubmitting}
        onPress={handleSubmit(sendReport)}
      />
    </>
  );
  return (
    <Sheet
      title={t('report.title')}
      footer={footer}
      onClose={hasComment(draft) ? () => setConfirmingDiscard(true) : onClose}
    >
      <Row spread accessible style={!shortWindow && styles.idRow}>
        <Text variant="detail" color="secondaryText">
          {t(`report.idLabels.${itemKind}`)}
        </Text>
        <Text variant="detail" bold>
          {itemId}
        </Text>
      </Row>
      <CategoryField control={control} />
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  idRow: {
    padding: spacing.md,
    borderRadius: radius.option,
    backgroundColor: palette.surfaceInset,
  },
}));
