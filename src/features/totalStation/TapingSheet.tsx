import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, useState } from 'react';

import { TURN_LABELS } from '@/application/fieldBook/fieldBookLabels';
import { planTaping } from '@/application/fieldBook/tapings';
import { createMarker, createPath } from '@/calculators/core/sketchParts';
import { includeIf } from '@/core/lists';
import { formatLabel, msg, t } from '@/core/message';
import { computeTapedPositions } from '@/domain/fieldBook/taping';
import { toggleCommand } from '@/domain/fieldCodes/composeCode';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { computeDistance } from '@/domain/geometry/plane';
import { useCoding } from '@/features/codes/coding/useCoding';
import { useCodeLibrary } from '@/features/codes/useCodedDrawing';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { useSettings } from '@/features/data';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { SketchView } from '@/features/sketch/SketchView';
import { suggestPointName } from '@/model/crew';
import { type TapeMeasurement, type Taping } from '@/model/fieldBook';
import {
  isPlotted,
  MAX_POINT_CODE_LENGTH,
  MAX_POINT_NAME_LENGTH,
  type PlottedPoint,
} from '@/model/point';
import type { PointList } from '@/model/pointList';
import { formatQuantity, formatRichText } from '@/quantities/formatQuantity';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { showToast } from '@/ui/overlay/toast';
import { Pair } from '@/ui/Pair';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { Toggle } from '@/ui/Toggle';

import { PointChoice } from './PointChoice';
import { useFieldBookDeletion } from './useFieldBookDeletion';
import { useFieldBookWriter } from './useFieldBookWriter';
import { DISTANCE_RULE } from './useReadings';

type Face = Extract<TapeMeasurement, { kind: 'faces' }>['faces'][number];

const KIND_OPTIONS = [
  { value: 'intersection', label: msg('Two tapes') },
  { value: 'faces', label: msg('Building faces') },
] as const;

const SIDE_OPTIONS = (['left', 'right'] as const).map((value) => ({
  value,
  label: TURN_LABELS[value],
}));

/** The taped figure, so that a wrong side or turn shows before it is stored. */
function TapingSketch({
  ends,
  measurement,
}: {
  ends: PlottedPoint[];
  measurement: TapeMeasurement;
}): ReactElement | null {
  const format = useDisplayFormat();
  const control = ends.map((point) => ({ ...point, pointId: point.id }));
  const combinedFactor =
    useProjectGrid(useCurrentProject().georeference)?.getCombinedFactor(ends[0]) ?? null;
  const outcome = computeTapedPositions({ control, combinedFactor, measurement });
  if (!outcome.ok)
    return <Notice status="warning" message={formatRichText(outcome.errors[0].message, format)} />;
  const positions = outcome.value;
  const shapes = [
    createPath('known', ends),
    createPath('result', [
      ends[1],
      ...positions,
      ...includeIf(measurement.kind === 'intersection', ends[0]),
    ]),
    ...ends.map((point) => createMarker('known', point, point.name)),
    ...positions.map((position) => createMarker('result', position, '')),
  ];
  const gap = computeDistance(positions[positions.length - 1], ends[0]) / (combinedFactor ?? 1);
  return (
    <>
      {measurement.kind === 'faces' && (
        <Text variant="strongLabel">
          {t('The last corner is {distance} from {name}.', {
            distance: formatQuantity({ kind: 'length', value: gap }, format),
            name: ends[0].name,
          })}
        </Text>
      )}
      {outcome.warnings.map(({ code, message }) => (
        <Notice key={code} status="warning" message={formatRichText(message, format)} />
      ))}
      <SketchView
        sketch={{ title: t('Taped points'), frame: { type: 'project' }, shapes }}
        format={format}
      />
    </>
  );
}

interface TapingSheetProps {
  /** The taping to correct. A new one starts from the last two points. */
  taping?: Taping;
  points: PointList;
  onClose: () => void;
}

export function TapingSheet({ taping, points, onClose }: TapingSheetProps): ReactElement {
  const format = useDisplayFormat();
  const deleteRecords = useFieldBookDeletion();
  const { error, nameError, writeCommand } = useFieldBookWriter();
  const initial = taping?.measurement;
  const { crew } = useSettings();
  const [kind, setKind] = useState(initial?.kind ?? 'intersection');
  const [pointIds, setPointIds] = useState((): [string, string] => {
    const [first = '', second = ''] =
      taping?.control.map(({ pointId }) => pointId) ?? points.all.slice(-2).map(({ id }) => id);
    return [first, second];
  });
  const [name, setName] = useState(() => suggestPointName(points, crew));
  const [typedCode, setTypedCode] = useState(taping && (taping.code ?? ''));
  const lineCode = useCoding(points, points.findById(pointIds[1])?.code ?? null).code;
  const code = typedCode ?? ((kind === 'faces' && lineCode) || '');
  const closingCode = toggleCommand(useCodeLibrary() ?? DEFAULT_CODE_LIBRARY, code, 'close').trim();
  const canClose = kind === 'faces' && closingCode.length > code.trim().length;
  const [isClosed, setIsClosed] = useState(taping?.lastCode !== undefined);
  const [side, setSide] = useState(initial?.kind === 'intersection' ? initial.side : 'left');
  const [faces, setFaces] = useState<Face[]>(initial?.kind === 'faces' ? initial.faces : []);
  const initialDistances = initial?.kind === 'intersection' ? initial.distances : [];
  const form = useNumberForm({
    first: { ...DISTANCE_RULE, initialValue: initialDistances[0] },
    second: { ...DISTANCE_RULE, initialValue: initialDistances[1] },
  });
  const faceForm = useNumberForm({ distance: DISTANCE_RULE });
  const ends = pointIds.flatMap((id) => points.findById(id) ?? []).filter(isPlotted);
  const { first, second } = form.values;
  const measurement: TapeMeasurement | null =
    kind === 'faces'
      ? faces.length > 0
        ? { kind, faces }
        : null
      : first && second
        ? { kind, distances: [first, second], side }
        : null;

  function addFace(turn: Face['turn']): void {
    const { distance } = faceForm.values;
    if (!faceForm.validateFields(['distance']) || distance === null) return;
    setFaces([...faces, { turn, distance }]);
    faceForm.fillFields({});
  }

  async function saveTaping(): Promise<void> {
    if (kind === 'faces' && (!measurement || !faceForm.isBlank('distance')))
      return showToast({ message: t('Enter the length of a face, then tap its turn') });
    if ((kind === 'intersection' && !form.validateFields(['first', 'second'])) || !measurement)
      return;
    const request = {
      tapingId: taping?.id,
      pointIds,
      firstName: name,
      code: code.trim() || null,
      lastCode: canClose && isClosed ? closingCode : undefined,
      measurement,
    };
    const review = { undoMessage: t('Taped points stored') };
    if (await writeCommand((reader, projectId) => planTaping(reader, projectId, request), review))
      onClose();
  }

  const actions = (
    <>
      {taping && (
        <Button
          label={t('Delete')}
          variant="danger"
          onPress={() => deleteRecords({ tapingId: taping.id }, t('Taped points'))}
        />
      )}
      <Button label={t('Store')} variant="primary" isExpanded onPress={saveTaping} />
    </>
  );
  return (
    <Sheet title={t('Tape')} actions={actions} onClose={onClose}>
      {!taping && (
        <Choice
          label={t('Method')}
          isLabelHidden
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
      )}
      {error && <Notice status="danger" message={error} />}
      <Pair>
        <PointChoice
          label={t('First point')}
          name={points.findById(pointIds[0])?.name}
          onPick={({ id }) => setPointIds([id, pointIds[1]])}
        />
        <PointChoice
          label={t('Second point')}
          name={points.findById(pointIds[1])?.name}
          onPick={({ id }) => setPointIds([pointIds[0], id])}
        />
      </Pair>
      <Pair>
        <TextField
          label={t('Code')}
          value={code}
          maxLength={MAX_POINT_CODE_LENGTH}
          autoCapitalize="characters"
          onChangeText={setTypedCode}
        />
        {!taping && (
          <TextField
            label={t('Name')}
            value={name}
            error={nameError}
            maxLength={MAX_POINT_NAME_LENGTH}
            onChangeText={setName}
          />
        )}
      </Pair>
      {kind === 'intersection' ? (
        <>
          <Pair>
            <NumberField label={t('From the first')} {...form.getFieldProps('first')} />
            <NumberField label={t('From the second')} {...form.getFieldProps('second')} />
          </Pair>
          <Choice
            label={t('Side, looking from the first point to the second')}
            options={SIDE_OPTIONS}
            value={side}
            onChange={setSide}
          />
        </>
      ) : (
        <>
          <NumberField
            label={t('Length of the next face')}
            {...faceForm.getFieldProps('distance')}
          />
          <Row>
            {(['left', 'ahead', 'right'] as const).map((turn) => (
              <Button
                key={turn}
                label={formatLabel(TURN_LABELS[turn])}
                isExpanded
                onPress={() => addFace(turn)}
              />
            ))}
            <IconButton
              label={t('Remove the last face')}
              icon={Delete}
              onPress={() => setFaces(faces.slice(0, -1))}
            />
          </Row>
          <Text variant="label">
            {faces
              .map(
                ({ turn, distance }) =>
                  `${formatLabel(TURN_LABELS[turn])} ${formatQuantity({ kind: 'length', value: distance }, format)}`,
              )
              .join(' · ') ||
              t(
                'Walk from the first point to the second. Enter each length, then tap the turn onto that face.',
              )}
          </Text>
        </>
      )}
      {canClose && measurement && (
        <Toggle label={t('Close the outline')} value={isClosed} onChange={setIsClosed} />
      )}
      {measurement && ends.length === 2 && <TapingSketch ends={ends} measurement={measurement} />}
    </Sheet>
  );
}
