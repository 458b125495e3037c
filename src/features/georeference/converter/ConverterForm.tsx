import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { msg, t } from '@/core/message';
import { validateZoneNumber } from '@/domain/geodesy/utmZone';
import { HEMISPHERE_OPTIONS } from '@/features/forms/options';
import { LocationStatus } from '@/features/location/LocationStatus';
import { type LivePosition, useLivePosition } from '@/features/location/useLivePosition';
import { Button } from '@/ui/Button';
import { Choice, type ChoiceOption } from '@/ui/Choice';
import { Column, Row } from '@/ui/layout';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';

import { GridFields, PickPointButton } from '../CoordinateInputs';
import type { ConverterInput, InputKind } from './useConverterInput';

const KIND_OPTIONS: ChoiceOption<InputKind>[] = [
  { value: 'geographic', label: msg('Lat, lon') },
  { value: 'utm', label: msg('UTM') },
  { value: 'grid', label: msg('Project grid') },
];

/** Runs the location watch only while mounted, so that permission is requested only on demand. */
function PositionRequest({
  onPosition,
}: {
  onPosition: (position: LivePosition) => void;
}): ReactElement {
  const position = useLivePosition();
  const reportPosition = useEffectEvent(onPosition);
  useEffect(() => {
    if (position) reportPosition(position);
  }, [position]);
  return <LocationStatus />;
}

export function ConverterForm({ input }: { input: ConverterInput }): ReactElement {
  const { kind, fields } = input;
  const { zoneNumber } = fields.values;
  const [isLocating, setIsLocating] = useState(false);

  function fillPosition({ fix: { latitude, longitude }, elevation }: LivePosition): void {
    setIsLocating(false);
    const z = elevation === null ? null : Number(elevation.toFixed(3));
    input.fillInput('geographic', { latitude, longitude, z });
  }

  return (
    <Column>
      <Choice
        label={t('Convert from')}
        options={KIND_OPTIONS}
        value={kind}
        onChange={input.setKind}
      />
      {kind === 'utm' && (
        <Pair>
          <NumberField
            label={t('Zone')}
            {...fields.getFieldProps('zoneNumber')}
            error={zoneNumber === null ? null : validateZoneNumber(zoneNumber)}
          />
          <Choice
            label={t('Hemisphere')}
            options={HEMISPHERE_OPTIONS}
            value={input.hemisphere}
            onChange={input.setHemisphere}
          />
        </Pair>
      )}
      {kind === 'geographic' ? (
        <Pair>
          <NumberField label={t('Latitude')} {...fields.getFieldProps('latitude')} />
          <NumberField label={t('Longitude')} {...fields.getFieldProps('longitude')} />
        </Pair>
      ) : (
        <GridFields fields={fields} labelSuffix={kind === 'utm' ? ' (m)' : ''} />
      )}
      <NumberField
        label={t('Elevation')}
        hint={t('Optional, for the height factor')}
        {...fields.getFieldProps('z')}
      />
      <Row isWrapping>
        <Button
          label={t('My position')}
          icon={LocateFixed}
          onPress={() => setIsLocating(!isLocating)}
        />
        <PickPointButton
          onPick={({ e, n, z, observation }) =>
            observation
              ? input.fillInput('geographic', { ...observation, z })
              : input.fillInput('grid', { e, n, z })
          }
        />
      </Row>
      {isLocating && <PositionRequest onPosition={fillPosition} />}
    </Column>
  );
}
