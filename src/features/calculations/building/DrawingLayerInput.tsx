import type { ReactElement } from 'react';

import type { TextField } from '@/calculators/core/fields';
import { formatLabel, t } from '@/core/message';
import { listDrawingLayers } from '@/domain/buildings/layerPositions';
import { useDataset } from '@/features/data';
import { MenuSheet } from '@/ui/MenuSheet';

import { type ErrorTree, findFirstError } from '../editor/errorTree';
import { ErrorAnchor } from '../inputs/ErrorAnchor';
import { useInputEnvironment } from '../inputs/inputContext';
import { Chooser } from '../inputs/ProjectDataInputs';

interface DrawingLayerInputProps {
  fieldKey: string;
  field: TextField;
  datasetId: string;
  /** The name of the layer; empty for none. */
  value: string;
  errors: ErrorTree | undefined;
}

export function DrawingLayerInput({
  fieldKey,
  field,
  datasetId,
  value,
  errors,
}: DrawingLayerInputProps): ReactElement {
  const { changeValue } = useInputEnvironment();
  const dataset = useDataset(datasetId).data;
  const renderSheet = (onClose: () => void): ReactElement => {
    const layers =
      dataset?.kind === 'linework' && field.layerSource
        ? listDrawingLayers(dataset.content, field.layerSource.content)
        : [];
    const items = [...layers, ''].map((layer) => ({
      label: layer || t('None'),
      onPress: () => changeValue([fieldKey], layer),
    }));
    return <MenuSheet title={formatLabel(field.label)} items={items} onClose={onClose} />;
  };
  return (
    <ErrorAnchor firstError={findFirstError(errors)}>
      <Chooser
        field={field}
        summary={value || t('None chosen')}
        error={errors?.message}
        renderSheet={renderSheet}
      />
    </ErrorAnchor>
  );
}
