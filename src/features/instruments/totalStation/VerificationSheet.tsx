import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { SightReadings } from '@/model/fieldBook';
import { Button } from '@/ui/Button';
import { labelQuantity } from '@/ui/labelledValue';
import { Readout } from '@/ui/Readout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

interface VerificationSheetProps {
  readings: SightReadings;
  onAnswer: (isMatch: boolean) => void;
  onClose: () => void;
}

/** Most protocols do not state the zero or the sense of their circles, so the user compares the first shot. */
export function VerificationSheet({
  readings,
  onAnswer,
  onClose,
}: VerificationSheetProps): ReactElement {
  const format = useDisplayFormat();
  const values = (
    [
      [t('SD'), 'length', readings.distance],
      [t('Hz'), 'angle', readings.direction],
      [t('V'), 'angle', readings.zenith],
    ] as const
  ).flatMap(([label, kind, value]) =>
    value === null ? [] : labelQuantity(label, { kind, value }, format),
  );
  const actions = (
    <>
      <Button label={t('They differ')} isExpanded onPress={() => onAnswer(false)} />
      <Button label={t('They match')} variant="primary" isExpanded onPress={() => onAnswer(true)} />
    </>
  );
  return (
    <Sheet title={t('Check the first shot')} actions={actions} onClose={onClose}>
      <Readout values={values} />
      <Text>
        {t(
          "Compare these, and their units, with the instrument's display. V must be 90° (100 gon) for a level sight.",
        )}
      </Text>
    </Sheet>
  );
}
