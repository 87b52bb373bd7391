import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { useState, type ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { useTranslation } from '../../locales/hooks';
import { ReportSheet } from './ReportSheet';

/** Opens the error report form for a question or a card. */
export function ReportButton({ itemId }: Readonly<{ itemId: string }>): ReactNode {
  const { t } = useTranslation();
  const [sheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={MessageSquareWarning}
        label={t('report.title')}
        onPress={() => setSheetOpen(true)}
      />
      {sheetOpen && <ReportSheet itemId={itemId} onClose={() => setSheetOpen(false)} />}
    </>
  );
}
