import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { DatasetField, PointSetField } from '@/calculators/core/fields';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useDatasets } from '@/features/data';
import { PointPicker } from '@/features/points/PointPicker';
import type { DatasetKind } from '@/model/dataset';
import type { DatasetLink, DatasetValue, PointSetValue } from '@/model/draft';
import { createSnapshot } from '@/model/point';
import { formatCount, formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Column, Row } from '@/ui/layout';
import { type MenuItem, MenuSheet } from '@/ui/MenuSheet';
import { Text } from '@/ui/Text';

import { useInputEnvironment } from './inputContext';

interface ProjectDataProps<Field, Value> {
  fieldKey: string;
  field: Field;
  value: Value;
  error: string | undefined;
}

interface ChooserProps {
  field: PointSetField | DatasetField;
  summary: string;
  error: string | undefined;
  renderSheet: (onClose: () => void) => ReactNode;
}

const DATASET_SOURCES: Record<DatasetKind, string> = {
  alignment: 'Calculate an Alignment, or import one from a LandXML file.',
  surface: 'Calculate a Surface, or import one from a LandXML file.',
  linework: 'Import linework from a DXF, LandXML, GeoJSON or KML file.',
};

function Chooser({ field, summary, error, renderSheet }: ChooserProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row>
        <Column gap="none" isExpanded>
          <Text variant="label">{field.label}</Text>
          <Text variant="strong">{summary}</Text>
        </Column>
        <Button
          label="Choose"
          accessibilityLabel={`Choose ${field.label}`}
          onPress={() => setIsOpen(true)}
        />
      </Row>
      {error && <FieldError message={error} />}
      {field.hint && <Text variant="label">{field.hint}</Text>}
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

function describePointSet({ points }: PointSetValue): string {
  if (points.length === 0) return 'None chosen';
  return `${formatCount(points.length, 'point')}: ${formatNameList(points.map(({ name }) => name))}`;
}

export function PointSetInput({
  fieldKey,
  field,
  value,
  error,
}: ProjectDataProps<PointSetField, PointSetValue>): ReactElement {
  const { changeValue } = useInputEnvironment();
  const renderSheet = (onClose: () => void): ReactElement => (
    <PointPicker
      title={field.label}
      mode="set"
      initialPointIds={value.points.map(({ pointId }) => pointId)}
      onPick={(points) =>
        changeValue([fieldKey], { type: 'pointSet', points: points.map(createSnapshot) })
      }
      onClose={onClose}
    />
  );
  return (
    <Chooser
      field={field}
      summary={describePointSet(value)}
      error={error}
      renderSheet={renderSheet}
    />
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
    detail: calculationId ? 'Calculated' : 'Imported',
    onPress: () => setLink({ datasetId: id, name, revision }),
  }));
  if (datasets.length === 0) {
    const disabledReason = DATASET_SOURCES[field.datasetKind];
    items.push({ label: `No ${field.datasetKind} yet`, disabledReason, onPress: () => undefined });
  }
  if (field.isOptional && value.link) items.push({ label: 'None', onPress: () => setLink(null) });
  const name = datasets.find(({ id }) => id === value.link?.datasetId)?.name ?? value.link?.name;
  return (
    <Chooser
      field={field}
      summary={name ?? 'None chosen'}
      error={error}
      renderSheet={(onClose) => <MenuSheet title={field.label} items={items} onClose={onClose} />}
    />
  );
}
