import type { ReactNode } from 'react';

import { useTranslation } from '../locales/hooks';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useTapGuard } from './useTapGuard';

type ConfirmSheetProps = Readonly<{
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown below the message. */
  children?: ReactNode;
}>;

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const guardTap = useTapGuard(title);
  return (
    <Sheet
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => guardTap(onConfirm)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={() => guardTap(onCancel)}
          />
        </>
      }
    >
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="secondaryText">{message}</Text>
      {children}
    </Sheet>
  );
}
