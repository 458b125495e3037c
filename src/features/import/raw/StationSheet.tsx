import { type ReactElement, useState } from 'react';

import type { StationAnswer } from '@/application/import/raw/rawAnswers';
import type { MissingStation } from '@/application/import/raw/SetupResolver';
import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { PointPicker } from '@/features/points/PointPicker';
import { MAX_POINT_NAME_LENGTH } from '@/model/point';
import { orderAxes } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

interface StationSheetProps {
  station: MissingStation;
  onAnswer: (answer: StationAnswer) => void;
  onClose: () => void;
}

/** Takes the coordinates and orientation of a station that the file lacks. */
export function StationSheet({ station, onAnswer, onClose }: StationSheetProps): ReactElement {
  const { setup, answer, hasPrevious } = station;
  const typedStation = typeof answer === 'object' ? answer : undefined;
  const { axisOrder } = useDisplayFormat();
  const [name, setName] = useState(typedStation?.name ?? station.name);
  const [isPicking, setIsPicking] = useState(false);
  const form = useNumberForm(
    {
      e: { kind: 'length', initialValue: typedStation?.position.e },
      n: { kind: 'length', initialValue: typedStation?.position.n },
      z: { kind: 'length', isOptional: true, initialValue: typedStation?.position.z },
      instrumentHeight: { kind: 'length', initialValue: (typedStation ?? setup).instrumentHeight },
      bearing: { kind: 'bearing', isOptional: true, initialValue: typedStation?.bearing },
    },
    ({ e, n, z, instrumentHeight, bearing }) =>
      onAnswer({
        name: name.trim() || station.name,
        position: { e, n, z },
        instrumentHeight,
        bearing,
      }),
  );

  if (isPicking) {
    return (
      <PointPicker
        title={t('Station')}
        mode="single"
        onPick={([{ name: pointName, e, n, z }]) => {
          setName(pointName);
          form.fillFields({ ...form.values, e, n, z });
        }}
        onClose={() => setIsPicking(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('Station {name}', { name: station.name })}
      actions={
        <Button
          label={t('Use this station')}
          variant="primary"
          isExpanded
          onPress={form.submitForm}
        />
      }
      onClose={onClose}
    >
      <Row isWrapping>
        <Button label={t('Project point')} onPress={() => setIsPicking(true)} />
        <Button label={t('Assume')} onPress={() => onAnswer('assumed')} />
        {hasPrevious && (
          <Button label={t('As the setup before')} onPress={() => onAnswer('previous')} />
        )}
      </Row>
      <TextField
        label={t('Name')}
        value={name}
        maxLength={MAX_POINT_NAME_LENGTH}
        onChangeText={setName}
      />
      <Pair>
        {orderAxes(
          axisOrder,
          <NumberField key="e" {...form.getFieldProps('e')} label={t('Easting')} />,
          <NumberField key="n" {...form.getFieldProps('n')} label={t('Northing')} />,
        )}
      </Pair>
      <Pair>
        <NumberField {...form.getFieldProps('z')} label={t('Elevation')} />
        <NumberField {...form.getFieldProps('instrumentHeight')} label={t('Instrument height')} />
      </Pair>
      <NumberField
        {...form.getFieldProps('bearing')}
        label={t('Bearing to {name}', { name: setup.pointings[0].name })}
        hint={t(
          'Leave it blank to orient on a known point that was sighted, or else as the instrument was.',
        )}
      />
    </Sheet>
  );
}
