import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { SightReadings } from '@/model/fieldBook';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { labelQuantity } from '@/ui/labelledValue';
import { Readout } from '@/ui/Readout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const METRIC_FORMAT = { lengthUnit: 'm', angleFormat: 'dms' } as const;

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
  const quantities = (
    [
      [t('SD'), 'length', readings.distance],
      [t('Hz'), 'angle', readings.direction],
      [t('V'), 'angle', readings.zenith],
    ] as const
  ).flatMap(([label, kind, value]) => (value === null ? [] : { label, kind, value }));
  const values = quantities.map((quantity) => labelQuantity(quantity.label, quantity, format));
  // Some protocols need the instrument in metres and DMS, whatever the project's units.
  const [projectText, metricText] = [format, { ...format, ...METRIC_FORMAT }].map((textFormat) =>
    quantities.map((quantity) => formatQuantity(quantity, textFormat)).join(' · '),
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
      {metricText !== projectText && (
        <Text variant="strong">
          {t('In metres and degrees: {readings}', { readings: metricText })}
        </Text>
      )}
      <Text>
        {t(
          "Compare these, and their units, with the instrument's display. V must be 90° (100 gon) for a level sight.",
        )}
      </Text>
    </Sheet>
  );
}
