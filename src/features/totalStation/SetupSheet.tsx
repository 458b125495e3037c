import { type ReactElement, useState } from 'react';

import { suggestSetup } from '@/application/fieldBook/bookingDefaults';
import type { SetupInput } from '@/application/fieldBook/planSetupBatch';
import { planSetupStart } from '@/application/fieldBook/planSetupStart';
import { includeIf } from '@/core/lists';
import { msg, t } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { computeBearing } from '@/domain/geometry/plane';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useSettings } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { MAX_POINT_NAME_LENGTH } from '@/model/point';
import { formatQuantity } from '@/quantities/formatQuantity';
import { METRES_PER_UNIT, orderAxes } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { Toggle } from '@/ui/Toggle';

import { CorrectionFields, useCorrectionsForm } from './CorrectionFields';
import { PointChoice } from './PointChoice';
import { ReadingFields } from './ReadingFields';
import type { FieldBookState } from './useFieldBook';
import { useFieldBookWriter } from './useFieldBookWriter';
import { HEIGHT_RULE, useReadings } from './useReadings';

const STATION_OPTIONS = [
  { value: 'known', label: msg('Known point') },
  { value: 'free', label: msg('Free station') },
  { value: 'assumed', label: msg('Assumed') },
] as const;

/** In the project's unit. Unequal coordinates make swapped axes obvious. */
const ASSUMED_POSITION = { e: 1000, n: 5000, z: 100 };

interface SetupSheetProps extends FieldBookState {
  /** Starts on the last foresight, sighting back to the last station. */
  isNext: boolean;
  onClose: () => void;
}

export function SetupSheet({ book, points, isNext, onClose }: SetupSheetProps): ReactElement {
  const format = useDisplayFormat();
  const { error, writeCommand } = useFieldBookWriter();
  const { crew } = useSettings();
  const [suggestion] = useState(() => suggestSetup(book, points, isNext, crew));
  const [kind, setKind] = useState<(typeof STATION_OPTIONS)[number]['value']>(
    points.all.length > 0 ? 'known' : 'assumed',
  );
  const [station, setStation] = useState(suggestion.station);
  const [backsight, setBacksight] = useState(suggestion.backsight);
  const [names, setNames] = useState(suggestion.newNames);
  const [prefersBearing, setPrefersBearing] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const unitLength = METRES_PER_UNIT[format.lengthUnit];
  const form = useNumberForm({
    instrumentHeight: HEIGHT_RULE,
    targetHeight: { ...HEIGHT_RULE, initialValue: suggestion.targetHeight },
    bearing: { kind: 'bearing', initialValue: 0 },
    e: { kind: 'length', initialValue: ASSUMED_POSITION.e * unitLength },
    n: { kind: 'length', initialValue: ASSUMED_POSITION.n * unitLength },
    z: { kind: 'length', isOptional: true, initialValue: ASSUMED_POSITION.z * unitLength },
  });
  const readings = useReadings({ direction: 0 });
  const correctionsForm = useCorrectionsForm(suggestion.corrections);
  const usesBearing = kind === 'assumed' || (kind === 'known' && prefersBearing);

  const checkNewName = (name: string): string | null =>
    name.trim() === ''
      ? t('Enter a name')
      : points.findByName(name)
        ? t('{name} already exists', { name })
        : null;
  const stationError =
    kind === 'known' ? (station ? null : t('Choose a point')) : checkNewName(names.station);
  const backsightError = usesBearing
    ? checkNewName(names.backsight)
    : backsight || kind === 'free'
      ? null
      : t('Choose a point');

  async function startSetup(): Promise<void> {
    setIsSubmitted(true);
    const sight = kind === 'free' ? undefined : readings.validateReadings();
    const corrections = correctionsForm.validateCorrections();
    const isValid = form.validateFields([
      'instrumentHeight',
      ...includeIf(Boolean(sight?.zenith), 'targetHeight' as const),
      ...includeIf(usesBearing, 'bearing' as const),
      ...includeIf<'e' | 'n' | 'z'>(kind === 'assumed', 'e', 'n', 'z'),
    ]);
    if (!isValid || sight === null || !corrections || stationError || backsightError) return;
    const { instrumentHeight, targetHeight, bearing, e, n, z } = form.values;
    const backsightName = (!usesBearing && backsight?.name) || names.backsight.trim();
    const input: SetupInput = {
      method: kind === 'free' ? 'freeStation' : usesBearing ? 'bearing' : 'backsights',
      stationName: (kind === 'known' && station?.name) || names.station.trim(),
      stationPosition:
        kind === 'assumed' ? { e: requireValue(e, 'e'), n: requireValue(n, 'n'), z } : undefined,
      instrumentHeight: requireValue(instrumentHeight, 'instrumentHeight'),
      bearing: usesBearing ? requireValue(bearing, 'bearing') : 0,
      corrections,
      pointings: sight
        ? [
            {
              ...sight,
              role: 'backsight',
              name: backsightName,
              code: null,
              targetHeight: targetHeight ?? 0,
            },
          ]
        : [],
    };
    if (await writeCommand((reader, projectId) => planSetupStart(reader, projectId, input)))
      onClose();
  }

  const renderPointField = (
    key: 'station' | 'backsight',
    label: string,
    isNew: boolean,
  ): ReactElement => {
    const [point, setPoint, fieldError] =
      key === 'station'
        ? [station, setStation, stationError]
        : [backsight, setBacksight, backsightError];
    const props = { label, error: isSubmitted ? fieldError : null };
    return isNew ? (
      <TextField
        {...props}
        value={names[key]}
        maxLength={MAX_POINT_NAME_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={(name) => setNames({ ...names, [key]: name })}
      />
    ) : (
      <PointChoice {...props} name={point?.name} onPick={setPoint} />
    );
  };
  const axisFields = orderAxes(
    format.axisOrder,
    <NumberField key="e" label={t('E')} isExpanded {...form.getFieldProps('e')} />,
    <NumberField key="n" label={t('N')} isExpanded {...form.getFieldProps('n')} />,
  );

  return (
    <Sheet
      title={isNext ? t('Next setup') : t('New setup')}
      actions={
        <Button label={t('Start setup')} variant="primary" isExpanded onPress={startSetup} />
      }
      onClose={onClose}
    >
      {!isNext && (
        <Choice
          label={t('Kind of station')}
          isLabelHidden
          options={STATION_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      )}
      {error && <Notice status="danger" message={error} />}
      <Pair>
        {renderPointField('station', t('Station'), kind !== 'known')}
        <NumberField
          label={t('Instrument height')}
          autoFocus={isNext}
          {...form.getFieldProps('instrumentHeight')}
        />
      </Pair>
      {kind === 'assumed' && (
        <Row isWrapping style={{ alignItems: 'flex-start' }}>
          {axisFields}
          <NumberField label={t('Elevation')} isExpanded {...form.getFieldProps('z')} />
        </Row>
      )}
      {kind === 'free' ? (
        <Text color="mutedText">
          {t('Next, sight two known points with distances, or three without.')}
        </Text>
      ) : (
        <>
          <Pair>
            {renderPointField('backsight', t('Backsight'), usesBearing)}
            <NumberField label={t('Target height')} {...form.getFieldProps('targetHeight')} />
          </Pair>
          {usesBearing && (
            <NumberField label={t('Bearing to the backsight')} {...form.getFieldProps('bearing')} />
          )}
          <ReadingFields readings={readings} instrumentUse="offered">
            <Text variant="label">
              {station && backsight && !usesBearing
                ? t('Its bearing is {bearing}. V and SD are optional, and check the setup.', {
                    bearing: formatQuantity(
                      { kind: 'bearing', value: computeBearing(station, backsight) },
                      format,
                    ),
                  })
                : t('The readings on the backsight. V and SD are optional.')}
            </Text>
          </ReadingFields>
        </>
      )}
      {kind === 'known' && !isNext && (
        <Toggle
          label={t('The backsight has only a bearing')}
          value={prefersBearing}
          onChange={setPrefersBearing}
        />
      )}
      <CorrectionFields corrections={correctionsForm} />
    </Sheet>
  );
}
