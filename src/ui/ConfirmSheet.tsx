import type { ReactElement } from 'react';

import { t } from '@/core/message';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const actions = (
    <>
      <Button label={t('Cancel')} isExpanded onPress={onClose} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isExpanded
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </>
  );
  return (
    <Sheet title={title} actions={actions} onClose={onClose}>
      <Text>{message}</Text>
    </Sheet>
  );
}
