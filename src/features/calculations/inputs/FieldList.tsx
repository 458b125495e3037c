import { memo, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import {
  hasAngleInput,
  isDefaultValue,
  isFieldVisible,
  type Scope,
} from '@/calculators/core/draft';
import type { Field, Fields, RowPreviews } from '@/calculators/core/fields';
import { getLinkedRoadId } from '@/calculators/roads/roadViews';
import { formatLabel, getLabelId, t } from '@/core/message';
import type {
  CellValue,
  DatasetValue,
  Draft,
  DraftValue,
  PointSetValue,
  TableValue,
} from '@/model/draft';
import { type AxisOrder, orderAxes } from '@/quantities/units';
import { Disclosure } from '@/ui/Disclosure';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { DrawingLayerInput } from '../building/DrawingLayerInput';
import { type ErrorTree, findFirstError } from '../editor/errorTree';
import { RoadPartInput } from '../road/RoadPartInput';
import { TableInput } from '../table/TableInput';
import { AngleFormatButton } from './AngleFormatButton';
import { CellInput } from './CellInput';
import { ErrorAnchor } from './ErrorAnchor';
import { useInputEnvironment } from './inputContext';
import { DatasetInput, PointSetInput } from './ProjectDataInputs';

/** A constant element, so that the field that holds it stays memoized. */
const ANGLE_FORMAT_BUTTON = <AngleFormatButton />;

interface FieldInputProps {
  fieldKey: string;
  field: Field;
  value: DraftValue;
  errors: ErrorTree | undefined;
  scope: Scope;
  autoFocus: boolean;
  /** Shown beside a number field, or beside the title of a table. */
  accessory: ReactElement | undefined;
  previews: RowPreviews | undefined;
}

const FieldInput = memo(function FieldInput({
  fieldKey,
  field,
  value,
  errors,
  scope,
  autoFocus,
  accessory,
  previews,
}: FieldInputProps): ReactElement {
  if (field.kind === 'table') {
    const { rows } = value as TableValue;
    return (
      <TableInput
        tableKey={fieldKey}
        table={field}
        rows={rows}
        errors={errors}
        scope={scope}
        previews={previews}
        accessory={accessory}
      />
    );
  }
  return (
    <ErrorAnchor firstError={findFirstError(errors)}>
      {field.kind === 'pointSet' ? (
        <PointSetInput
          fieldKey={fieldKey}
          field={field}
          value={value as PointSetValue}
          error={errors?.message}
        />
      ) : field.kind === 'dataset' ? (
        <DatasetInput
          fieldKey={fieldKey}
          field={field}
          value={value as DatasetValue}
          error={errors?.message}
        />
      ) : (
        <CellInput
          path={[fieldKey]}
          autoFocus={autoFocus}
          accessory={accessory}
          field={field}
          value={value as CellValue}
          errors={errors}
          accessibilityLabel={formatLabel(field.label)}
        />
      )}
    </ErrorAnchor>
  );
});

/** Splits `items` into runs of neighbours with equal keys. */
function groupRuns<Item>(items: Item[], getKey: (item: Item) => unknown): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index > 0 && getKey(item) === getKey(items[index - 1])) runs[runs.length - 1].push(item);
    else runs.push([item]);
  });
  return runs;
}

function orderFieldKeys(fields: Fields, axisOrder: AxisOrder): string[] {
  const keys = Object.keys(fields);
  Object.values(fields).forEach((field, index) => {
    if ('isEastComponent' in field)
      keys.splice(index, 2, ...orderAxes(axisOrder, keys[index], keys[index + 1]));
  });
  return keys;
}

/** A scope with only the choices and toggles, which keeps its identity while text is typed. */
function useVisibilityScope(fields: Fields, values: Draft['values']): Scope {
  const switchKeys = Object.keys(fields).filter((key) =>
    ['choice', 'toggle'].includes(fields[key].kind),
  );
  const switchesJson = JSON.stringify(values, switchKeys);
  return useMemo(
    () => ({ fields, values: JSON.parse(switchesJson) as Draft['values'] }),
    [fields, switchesJson],
  );
}

interface FieldListProps {
  fields: Fields;
  values: Draft['values'];
  errors: ErrorTree;
  autoFocusKey?: string;
  previews: RowPreviews | undefined;
}

export const FieldList = memo(function FieldList({
  fields,
  values,
  errors,
  previews,
  autoFocusKey,
}: FieldListProps): ReactElement {
  const scope = useVisibilityScope(fields, values);
  const { axisOrder } = useInputEnvironment().displayFormat;
  const visibleKeys = orderFieldKeys(fields, axisOrder).filter((key) =>
    isFieldVisible(fields[key], scope),
  );
  const angleKeys = Object.keys(fields).filter((key) => hasAngleInput(fields[key], scope));
  const mainAngleKeys = angleKeys.filter((key) => !fields[key].section);
  const firstAngleKey = [...mainAngleKeys, ...angleKeys].find((key) => visibleKeys.includes(key));
  // A mode with no angle among its inputs, such as a curve from R and T, has one in its result.
  const hasOnlyAngleOutput = !firstAngleKey && mainAngleKeys.length > 0;
  const getSection = (key: string): string | undefined => {
    const { section } = fields[key];
    return section && getLabelId(section);
  };
  const renderField = (key: string): ReactElement | null => {
    const field = fields[key];
    const props = { fieldKey: key, errors: errors.children?.[key] };
    if (field.kind === 'text' && field.layerSource) {
      const { link } = values[field.layerSource.datasetKey] as DatasetValue;
      return (
        link && (
          <DrawingLayerInput
            key={key}
            {...props}
            field={field}
            datasetId={link.datasetId}
            value={values[key] as string}
          />
        )
      );
    }
    if (field.kind === 'text' && field.listRoadOptions) {
      const roadId = getLinkedRoadId({ values });
      return roadId ? (
        <RoadPartInput
          key={key}
          {...props}
          field={field}
          roadId={roadId}
          value={values[key] as string}
        />
      ) : null;
    }
    return (
      <FieldInput
        key={key}
        {...props}
        field={field}
        value={values[key]}
        scope={scope}
        autoFocus={key === autoFocusKey}
        accessory={key === firstAngleKey ? ANGLE_FORMAT_BUTTON : undefined}
        previews={field.kind === 'table' ? previews : undefined}
      />
    );
  };
  const renderSection = (keys: string[]): ReactElement => (
    <Disclosure
      key={getSection(keys[0])}
      title={formatLabel(fields[keys[0]].section ?? '')}
      shouldOpen={keys.some((key) => !isDefaultValue(fields[key], values[key]))}
      isForcedOpen={keys.some((key) => findFirstError(errors.children?.[key]))}
    >
      {keys.map(renderField)}
    </Disclosure>
  );
  return (
    <Column gap="lg">
      {groupRuns(visibleKeys, (key) => getSection(key) === undefined).flatMap((keys) =>
        getSection(keys[0]) === undefined ? (
          keys.map(renderField)
        ) : (
          <View key={`section-${keys[0]}`}>{groupRuns(keys, getSection).map(renderSection)}</View>
        ),
      )}
      {hasOnlyAngleOutput && (
        <Row>
          <Column isExpanded>
            <Text>{t('Angle format')}</Text>
          </Column>
          {ANGLE_FORMAT_BUTTON}
        </Row>
      )}
    </Column>
  );
});
