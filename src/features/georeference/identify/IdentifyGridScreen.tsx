import { useMutation } from '@tanstack/react-query';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { identifyGrid } from '@/domain/geodesy/identifyGrid';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { MeasurementStatus } from '@/features/measurement/MeasurementStatus';
import { useMeasurement } from '@/features/measurement/useMeasurement';
import type { GnssObservation } from '@/model/observation';
import { METRES_PER_UNIT } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { GridFields, PickPointButton } from '../CoordinateInputs';
import { useCoordinateFields } from '../useCoordinateFields';
import { CandidatesScreen } from './CandidatesScreen';

export function IdentifyGridScreen(): ReactElement {
  const { name: projectName, units, georeference } = useCurrentProject();
  const measurement = useMeasurement('receiver');
  // The unit of the plan is one of the unknowns, so the fields hold bare numbers.
  const fields = useCoordinateFields({}, 'number');
  const [lastObservation, setLastObservation] = useState<GnssObservation | null>(null);
  const [shouldMeasureAgain, setShouldMeasureAgain] = useState(false);
  const search = useMutation({
    mutationFn: ({
      observation,
      values,
    }: {
      observation: GnssObservation;
      values: [number, number];
    }) => identifyGrid(observation, values, georeference),
    throwOnError: true,
  });
  // An average takes minutes, so correcting a typing error does not repeat it.
  const lastAverage = lastObservation && lastObservation.sampleCount > 1 ? lastObservation : null;
  const keptObservation = shouldMeasureAgain ? null : lastAverage;

  async function startSearch(): Promise<void> {
    const { e, n } = fields.values;
    if (!fields.validateFields(['e', 'n']) || e === null || n === null) return;
    const observation = keptObservation ?? (await measurement.measurePosition());
    if (!observation) return;
    setLastObservation(observation);
    search.mutate({ observation, values: [e, n] });
  }

  if (search.isSuccess) {
    return (
      <CandidatesScreen
        identification={search.data}
        observation={search.variables.observation}
        onEdit={search.reset}
      />
    );
  }
  const metresPerUnit = METRES_PER_UNIT[units.lengthUnit];
  return (
    <Screen
      title={t('Identify the grid')}
      subtitle={projectName}
      actions={
        <Button
          label={search.isPending ? t('Searching…') : t('Identify')}
          icon={ScanSearch}
          variant="primary"
          isExpanded
          disabledReason={keptObservation ? null : measurement.disabledReason}
          onPress={startSearch}
        />
      }
    >
      <Text>
        {t(
          'Stand on a mark whose coordinates you know, and type them as the plan shows them, in any unit.',
        )}
      </Text>
      <Section
        title={t('Plan coordinates')}
        accessory={
          <PickPointButton
            onPick={({ e, n }) => fields.fillFields({ e: e / metresPerUnit, n: n / metresPerUnit })}
          />
        }
      >
        <GridFields fields={fields} />
      </Section>
      <Section title={t('GPS position')}>
        {lastAverage && (
          <Toggle
            label={t('Measure again')}
            hint={t('Otherwise the average that you just took is used')}
            value={shouldMeasureAgain}
            onChange={setShouldMeasureAgain}
          />
        )}
        {!keptObservation && <MeasurementStatus />}
      </Section>
      {measurement.sheet}
    </Screen>
  );
}
