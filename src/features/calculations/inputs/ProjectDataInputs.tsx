import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { DatasetField, PointSetField } from '@/calculators/core/fields';
import { refreshPointSet } from '@/calculators/core/refreshLinks';
import { formatLabel, type Label, msg, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useDatasets, usePoints } from '@/features/data';
import { PointPicker } from '@/features/points/PointPicker';
import { PointQuerySheet } from '@/features/points/PointQuerySheet';
import type { DatasetKind } from '@/model/dataset';
import {
  type DatasetLink,
  type DatasetValue,
  listSetMembers,
  type PointSetValue,
} from '@/model/draft';
import { createSnapshot } from '@/model/point';
import { formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/layout';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { Text } from '@/ui/Text';

import { useInputEnvironment } from './inputContext';
import { getSlotStyle } from './slotLayout';

interface ProjectDataProps<Field, Value> {
  fieldKey: string;
  field: Field;
  value: Value;
  error: string | undefined;
}

interface ChooserProps {
  field: { label: Label; hint?: Label };
  summary: string;
  error: string | undefined;
  renderSheet: (onClose: () => void) => ReactNode;
  /** Another way to choose. */
  children?: ReactNode;
}

/** In dp. With less room, the buttons move under the summary. */
const MIN_SUMMARY_WIDTH = 140;

const DATASET_SOURCES: Record<DatasetKind, Label> = {
  alignment: msg('Calculate a Road, or import one from a LandXML file.'),
  surface: msg('Calculate a Surface, or import one from a LandXML file.'),
  linework: msg('Import linework from a DXF, LandXML, GeoJSON or KML file.'),
};

export function Chooser({
  field,
  summary,
  error,
  renderSheet,
  children,
}: ChooserProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row isWrapping>
        <Column gap="none" style={getSlotStyle(MIN_SUMMARY_WIDTH, fontScale)}>
          <Text variant="label">{formatLabel(field.label)}</Text>
          <Text variant="strong">{summary}</Text>
        </Column>
        <Row isWrapping style={styles.buttons}>
          {children}
          <Button
            label={t('Choose')}
            accessibilityLabel={t('Choose {label}', { label: field.label })}
            onPress={() => setIsOpen(true)}
          />
        </Row>
      </Row>
      {error && <FieldError message={error} />}
      {field.hint && <Text variant="label">{formatLabel(field.hint)}</Text>}
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

function describePointSet(value: PointSetValue): string {
  const { query } = value;
  const points = listSetMembers(value);
  const count = points.length;
  if (query?.codes.length === 0) return t('All points ({count})', { count });
  if (query)
    return t('All points coded {codes} ({count})', { codes: formatNameList(query.codes), count });
  if (count === 0) return t('None chosen');
  return t('{count, plural, one {# point} other {# points}}: {names}', {
    count,
    names: formatNameList(points.map(({ name }) => name)),
  });
}

export function PointSetInput({
  fieldKey,
  field,
  value,
  error,
}: ProjectDataProps<PointSetField, PointSetValue>): ReactElement {
  const { changeValue } = useInputEnvironment();
  const { calculationId } = useLocalSearchParams<{ calculationId: string }>();
  const points = usePoints(useCurrentProject().id).data;
  const [isChoosingCodes, setIsChoosingCodes] = useState(false);
  const currentValue = useMemo(
    () => (points ? refreshPointSet(value, { calculationId, points }) : value),
    [value, calculationId, points],
  );
  // The old coordinates of replaced points exist nowhere else, so a new choice keeps them.
  const { type, detachedPoints } = value;
  const keptValue = { type, ...(detachedPoints && { detachedPoints }) };
  const detachedIds = useMemo(
    () => new Set(detachedPoints?.map(({ pointId }) => pointId)),
    [detachedPoints],
  );
  const renderSheet = (onClose: () => void): ReactElement => (
    <PointPicker
      title={formatLabel(field.label)}
      mode="set"
      initialPointIds={currentValue.points.map(({ pointId }) => pointId)}
      onPick={(members) =>
        changeValue([fieldKey], {
          ...keptValue,
          points: members.filter(({ id }) => !detachedIds.has(id)).map(createSnapshot),
        })
      }
      onClose={onClose}
    />
  );
  return (
    <Chooser
      field={field}
      summary={describePointSet(currentValue)}
      error={error}
      renderSheet={renderSheet}
    >
      <Button
        label={t('By code')}
        accessibilityLabel={t('By code: {label}', { label: field.label })}
        onPress={() => setIsChoosingCodes(true)}
      />
      {isChoosingCodes && points && (
        <PointQuerySheet
          title={formatLabel(field.label)}
          points={points.all}
          initialQuery={value.query}
          onPick={(query) =>
            changeValue(
              [fieldKey],
              refreshPointSet({ ...keptValue, points: [], query }, { calculationId, points }),
            )
          }
          onClose={() => setIsChoosingCodes(false)}
        />
      )}
    </Chooser>
  );
}

export function DatasetInput({
  fieldKey,
  field,
  value,
  error,
}: ProjectDataProps<DatasetField, DatasetValue>): ReactElement {
  const { changeValue } = useInputEnvironment();
  const ownId = useLocalSearchParams<{ calculationId: string }>().calculationId;
  const datasets = (useDatasets(useCurrentProject().id).data ?? []).filter(
    ({ kind, calculationId }) => kind === field.datasetKind && calculationId !== ownId,
  );
  const setLink = (link: DatasetLink | null): void =>
    changeValue([fieldKey], { type: 'dataset', link });
  const items: MenuItem[] = datasets.map(({ id, name, revision, calculationId }) => ({
    label: name,
    detail: calculationId ? t('Calculated') : t('Imported'),
    onPress: () => setLink({ datasetId: id, name, revision }),
  }));
  if (datasets.length === 0) {
    const disabledReason = DATASET_SOURCES[field.datasetKind];
    items.push({
      label: t(
        'No {datasetKind, select, alignment {alignment} surface {surface} other {linework}} yet',
        { datasetKind: field.datasetKind },
      ),
      disabledReason: formatLabel(disabledReason),
      onPress: () => undefined,
    });
  }
  if (field.isOptional && value.link)
    items.push({ label: t('None'), onPress: () => setLink(null) });
  const name = datasets.find(({ id }) => id === value.link?.datasetId)?.name ?? value.link?.name;
  return (
    <Chooser
      field={field}
      summary={name ?? t('None chosen')}
      error={error}
      renderSheet={(onClose) => (
        <MenuSheet title={formatLabel(field.label)} items={items} onClose={onClose} />
      )}
    />
  );
}

const styles = StyleSheet.create({ buttons: { maxWidth: '100%' } });
