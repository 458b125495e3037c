import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';

import { formatLabel, msg, t } from '@/core/message';
import { useDisplayFormat, useEntryFormat } from '@/features/currentProject/currentProject';
import type { HeightReference } from '@/model/observation';
import { MAX_POINT_CODE_LENGTH, MAX_POINT_NAME_LENGTH } from '@/model/point';
import { orderAxes } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Choice, type ChoiceOption } from '@/ui/Choice';
import { Column } from '@/ui/layout';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';
import { TextField, type TextFieldProps } from '@/ui/TextField';

import { COORDINATE_FIELDS, type CoordinateKey, type PointFormValues } from './pointForm';

const MODE_OPTIONS: ChoiceOption<PointFormValues['mode']>[] = [
  { value: 'grid', label: msg('Grid') },
  { value: 'geographic', label: msg('Latitude, longitude') },
];

const HEIGHT_OPTIONS: ChoiceOption<HeightReference>[] = [
  { value: 'projectDatum', label: msg('Project datum') },
  { value: 'seaLevel', label: msg('EGM96') },
  { value: 'ellipsoid', label: msg('Ellipsoid') },
];

interface PointFieldsProps {
  form: FormikProps<PointFormValues>;
  /** A free name to offer in place of a duplicate. */
  suffixedName: string;
}

export function PointFields({ form, suffixedName }: PointFieldsProps): ReactElement {
  const format = useEntryFormat();
  const { axisOrder } = useDisplayFormat();
  const { mode, name, heightReference } = form.values;
  const getTextProps = (
    key: Exclude<keyof PointFormValues, 'attributes'>,
  ): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText'> => ({
    value: form.values[key],
    error: form.submitCount > 0 ? form.errors[key] : null,
    onChangeText: form.handleChange(key),
  });
  const renderCoordinate = (key: CoordinateKey): ReactElement => {
    const { label, kind } = COORDINATE_FIELDS[key];
    return (
      <NumberField
        key={key}
        label={formatLabel(label)}
        kind={kind}
        format={format}
        {...getTextProps(key)}
      />
    );
  };
  const horizontalKeys: CoordinateKey[] =
    mode === 'grid' ? orderAxes<CoordinateKey>(axisOrder, 'e', 'n') : ['latitude', 'longitude'];
  return (
    <Column gap="lg">
      <Pair>
        <TextField
          label={t('Name')}
          autoCorrect={false}
          maxLength={MAX_POINT_NAME_LENGTH}
          {...getTextProps('name')}
        />
        <TextField
          label={t('Code')}
          autoCorrect={false}
          maxLength={MAX_POINT_CODE_LENGTH}
          {...getTextProps('code')}
        />
      </Pair>
      {form.submitCount > 0 && form.errors.name && suffixedName !== name.trim() && (
        <Button
          label={t('Name it {suffixedName}', { suffixedName })}
          onPress={() => form.setFieldValue('name', suffixedName)}
        />
      )}
      <Choice
        label={t('Position')}
        options={MODE_OPTIONS}
        value={mode}
        onChange={(value) => form.setFieldValue('mode', value)}
      />
      <Pair>{horizontalKeys.map(renderCoordinate)}</Pair>
      {renderCoordinate(mode === 'grid' ? 'z' : 'rawHeight')}
      {mode === 'geographic' && (
        <Choice
          label={t('Height above')}
          options={HEIGHT_OPTIONS}
          value={heightReference}
          onChange={(value) => form.setFieldValue('heightReference', value)}
        />
      )}
    </Column>
  );
}
