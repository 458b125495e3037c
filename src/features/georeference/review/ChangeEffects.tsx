import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { Conversion } from '@/domain/geodesy/change/convertRecords';
import { MIN_CHANGE_METRES, type Recomputation } from '@/domain/geodesy/change/recomputePoints';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatQuantity } from '@/quantities/formatQuantity';
import { formatNameList } from '@/quantities/formatText';
import { labelQuantity } from '@/ui/labelledValue';
import { Column, Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';
import { ValueList } from '@/ui/Readout';
import { Text } from '@/ui/Text';

const MAX_LISTED_NAME_COUNT = 4;

function listRecords(pointCount: number, datasetNames: string[]): string {
  const items = datasetNames.map((name) => `“${name}”`);
  if (pointCount > 0)
    items.unshift(
      t('{count, plural, one {# grid point} other {# grid points}}', { count: pointCount }),
    );
  return formatNameList(items, MAX_LISTED_NAME_COUNT + Number(pointCount > 0));
}

export function RecomputationEffect({
  recomputation,
}: {
  recomputation: Recomputation;
}): ReactElement | null {
  const format = useDisplayFormat();
  const { points, lostPositionCount, lostElevationCount } = recomputation;
  if (points.length === 0) return null;
  const values = [
    { label: t('E, N change by up to'), value: recomputation.maxDistance },
    { label: t('Elevations change by up to'), value: Math.abs(recomputation.maxElevationChange) },
  ]
    .filter(({ value }) => value >= MIN_CHANGE_METRES)
    .map(({ label, value }) => labelQuantity(label, { kind: 'length', value }, format));
  for (const { label, count } of [
    { label: t('Now get E and N'), count: recomputation.gainedPositionCount },
    { label: t('Now get an elevation'), count: recomputation.gainedElevationCount },
  ]) {
    if (count > 0)
      values.push({
        label,
        value: t('{count, plural, one {# point} other {# points}}', { count }),
      });
  }
  return (
    <Section
      title={t('{count, plural, one {# observed point} other {# observed points}}', {
        count: points.length,
      })}
    >
      <Column gap="none">
        <Text variant="label">
          {t('Recomputed from the latitude, longitude and height as measured.')}
        </Text>
        {values.length > 0 && <ValueList values={values} />}
      </Column>
      {lostPositionCount > 0 && (
        <Notice
          status="warning"
          message={t(
            '{count, plural, one {# point} other {# points}} will have no E and N, because the new grid needs a calibration or does not reach the site. Latitude and longitude are kept.',
            { count: lostPositionCount },
          )}
        />
      )}
      {lostElevationCount > 0 && (
        <Notice
          status="warning"
          message={t(
            '{count, plural, one {# point} other {# points}} will have no elevation, because the height datum file is missing or does not reach the site. Measured heights are kept.',
            { count: lostElevationCount },
          )}
        />
      )}
    </Section>
  );
}

interface ConversionQuestionProps {
  conversion: Conversion;
  shouldConvert: boolean | null;
  onChange: (shouldConvert: boolean) => void;
}

export function ConversionQuestion({
  conversion,
  shouldConvert,
  onChange,
}: ConversionQuestionProps): ReactElement {
  const distance = formatQuantity(
    { kind: 'length', value: conversion.maxDistance },
    useDisplayFormat(),
  );
  const options = [
    {
      value: false,
      title: t('Keep'),
      detail: t('The numbers are already right for the new grid, like control from a plan.'),
    },
    {
      value: true,
      title: t('Convert'),
      detail: t(
        'Same place on the ground. E and N change by up to {distance}; elevations do not.',
        { distance },
      ),
    },
  ];
  const datasetNames = conversion.datasets.map(({ name }) => name);
  return (
    <Section title={listRecords(conversion.points.length, datasetNames)}>
      <Column gap="none">
        <Text variant="label">{t('Typed, imported or computed as E and N.')}</Text>
        {options.map(({ value, ...option }) => (
          <OptionRow
            key={option.title}
            {...option}
            isChecked={shouldConvert === value}
            onPress={() => onChange(value)}
          />
        ))}
      </Column>
    </Section>
  );
}

export function UnconvertibleNotice({
  conversion,
}: {
  conversion: Conversion;
}): ReactElement | null {
  const { points, datasets } = conversion.unconvertible;
  const records = listRecords(
    points.length,
    datasets.map(({ name }) => name),
  );
  if (records === '') return null;
  return (
    <Notice
      status="info"
      title={t('Kept as they are: {records}', { records })}
      message={t(
        'No conversion to the new grid is known for these coordinates, so they are taken to be in it already.',
      )}
    />
  );
}
