import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';

import type { CalibrationEdit } from '@/application/georeference/planCalibrationEdit';
import { t } from '@/core/message';
import { applyHeightCorrection } from '@/domain/gnss/correctHeights';
import { isObserved } from '@/domain/gnss/observedPoint';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { usePoints } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { MIN_HEIGHT_CHANGE } from '@/features/location/CalibrationWarning';
import { POLE_HEIGHT_RULE } from '@/features/measurement/heightOptions';
import { MeasurementStatus } from '@/features/measurement/MeasurementStatus';
import { useMeasurement } from '@/features/measurement/useMeasurement';
import { PointPicker } from '@/features/points/PointPicker';
import type { CalibrationPair } from '@/model/georeference';
import { getKnownLevel, MAX_POINT_NAME_LENGTH } from '@/model/point';
import { Button, IconButton } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { NumberField } from '@/ui/NumberField';
import { showErrorToast } from '@/ui/overlay/toast';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

import { GridFields, PickPointButton } from '../CoordinateInputs';
import { describeObservation } from '../labels';
import { useCoordinateFields } from '../useCoordinateFields';

interface PairSheetProps {
  /** Null adds a pair. */
  pair: CalibrationPair | null;
  defaultName: string;
  /** Resolves to true on success, which closes the sheet. */
  onSave: (edit: CalibrationEdit) => Promise<boolean>;
  onClose: () => void;
}

type ObservationSource = Pick<CalibrationPair, 'observation' | 'observedPointId'>;

export function PairSheet({ pair, defaultName, onSave, onClose }: PairSheetProps): ReactElement {
  const format = useDisplayFormat();
  const points = usePoints(useCurrentProject().id).data;
  const measurement = useMeasurement('receiver');
  const fields = useCoordinateFields(pair ?? {});
  const [name, setName] = useState(pair?.name ?? defaultName);
  const [source, setSource] = useState<ObservationSource | null>(pair);
  const [controlPointId, setControlPointId] = useState(pair?.controlPointId);
  const [isPickingObservation, setIsPickingObservation] = useState(false);
  const isSavingRef = useRef(false);
  const observedPoint = points?.findById(source?.observedPointId ?? '');
  // A mark that was taken from a stored point follows that point's pole height.
  const hasOwnPoleHeight =
    pair !== null && source?.observation === pair.observation && !observedPoint;
  const poleForm = useNumberForm({
    poleHeight: { ...POLE_HEIGHT_RULE, initialValue: pair?.observation.poleHeight },
  });

  async function savePair(): Promise<void> {
    // A benchmark has only an elevation. Any other mark needs both grid coordinates.
    const isBenchmark = fields.isBlank('e') && fields.isBlank('n') && !fields.isBlank('z');
    const usedKeys = (['e', 'n', 'z'] as const).filter((key) =>
      key === 'z' ? !fields.isBlank(key) : !isBenchmark,
    );
    if (!fields.validateFields(usedKeys)) return;
    if (hasOwnPoleHeight && !poleForm.validateFields(['poleHeight'])) return;
    const poleHeight = poleForm.values.poleHeight ?? 0;
    const isPoleCorrected =
      hasOwnPoleHeight && Math.abs(poleHeight - pair.observation.poleHeight) > MIN_HEIGHT_CHANGE;
    const observation = source
      ? applyHeightCorrection(source.observation, isPoleCorrected ? { poleHeight } : {})
      : await measurement.measurePosition();
    if (!observation) return;
    if (isBenchmark && observation.rawHeight === null) {
      showErrorToast(t('This GPS position has no height to calibrate'));
      return;
    }
    const observedPointId = source?.observedPointId ?? null;
    // The observation is kept for a retry if the save fails.
    setSource({ observation, observedPointId });
    const { e, n, z } = fields.values;
    const values = { name: name.trim() || defaultName, observation, observedPointId, e, n, z };
    if (await onSave({ kind: 'saveMark', pairId: pair?.id, values: { ...values, controlPointId } }))
      onClose();
  }

  async function submitPair(): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    await savePair().finally(() => (isSavingRef.current = false));
  }

  const action = (
    <Button
      label={source ? t('Save mark') : t('Measure here')}
      icon={source ? undefined : Crosshair}
      variant="primary"
      isExpanded
      disabledReason={source ? null : measurement.disabledReason}
      onPress={submitPair}
    />
  );
  return (
    <Sheet
      title={pair ? t('Edit {name}', { name: pair.name }) : t('Add a mark')}
      actions={action}
      onClose={onClose}
    >
      <Section
        title={t('Known values')}
        accessory={
          <PickPointButton
            onPick={(point) => {
              fields.fillFields({ e: point.e, n: point.n, z: getKnownLevel(point) });
              setControlPointId(point.id);
              setName(point.name);
            }}
          />
        }
      >
        <TextField
          label={t('Name')}
          maxLength={MAX_POINT_NAME_LENGTH}
          value={name}
          onChangeText={setName}
        />
        <GridFields fields={fields} />
        <NumberField
          label={t('Elevation')}
          hint={t('Optional. For a benchmark, give only the elevation.')}
          {...fields.getFieldProps('z')}
        />
      </Section>
      <Section title={t('GPS position')}>
        {source ? (
          <ListRow
            title={observedPoint?.name ?? t('Measured on the mark')}
            detail={describeObservation(source.observation, format)}
            accessory={
              <IconButton
                label={t('Clear the GPS position')}
                icon={X}
                onPress={() => setSource(null)}
              />
            }
          />
        ) : (
          <>
            <MeasurementStatus />
            <Button
              label={t('Use a captured point')}
              icon={MapPin}
              onPress={() => setIsPickingObservation(true)}
            />
          </>
        )}
        {hasOwnPoleHeight && (
          <NumberField label={t('Pole height')} {...poleForm.getFieldProps('poleHeight')} />
        )}
      </Section>
      {isPickingObservation && (
        <PointPicker
          title={t('Point captured on the mark')}
          mode="single"
          isEligible={isObserved}
          emptyMessage={t('Stand on the mark and use Measure here.')}
          onPick={([{ id, observation }]) => setSource({ observedPointId: id, observation })}
          onClose={() => setIsPickingObservation(false)}
        />
      )}
      {measurement.sheet}
    </Sheet>
  );
}
