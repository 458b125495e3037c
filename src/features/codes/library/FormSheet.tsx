import { type ComponentProps, type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { runAfterDismissal } from '@/ui/dialogQueue';
import { Sheet } from '@/ui/Sheet';

/** A `Sheet` that asks before it closes while `isDirty`. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...props
}: ComponentProps<typeof Sheet> & { isDirty: boolean }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...props} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <ConfirmSheet
          title={t('Leave without saving?')}
          message={t('Your changes to the code library are not saved.')}
          confirmLabel={t('Leave')}
          isDestructive
          onConfirm={() => runAfterDismissal(onClose)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
