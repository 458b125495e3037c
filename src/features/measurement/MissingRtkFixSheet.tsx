import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { FixType } from '@/model/observation';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface MissingRtkFixSheetProps {
  fixType: FixType;
  onClose: (isAccepted: boolean) => void;
}

/** Asks whether to measure one point without the RTK fix that the receiver's settings require. */
export function MissingRtkFixSheet({ fixType, onClose }: MissingRtkFixSheetProps): ReactElement {
  const actions = (
    <>
      <Button
        label={t('Measure anyway')}
        variant="danger"
        isExpanded
        onPress={() => onClose(true)}
      />
      <Button label={t('Wait')} variant="primary" isExpanded onPress={() => onClose(false)} />
    </>
  );
  return (
    <Sheet title={t('No RTK fix')} actions={actions} onClose={() => onClose(false)}>
      <Text>
        {t(
          '{fixType, select, float {A float solution can be decimetres out} other {This position can be metres out}}, whatever accuracy the receiver states.',
          { fixType },
        )}
      </Text>
    </Sheet>
  );
}
