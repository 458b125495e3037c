import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { ConvertedCoordinates } from '@/domain/geodesy/convertCoordinates';
import { isLimitedByTransformation } from '@/domain/geodesy/coordinateAccuracy';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { describeGridError } from '@/features/liveView/GridNotices';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import type { Units } from '@/quantities/units';
import { useServices } from '@/services/services';
import { IconButton } from '@/ui/Button';
import { appendUnit } from '@/ui/labelledValue';
import { Column, Row, Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Readout, ValueList } from '@/ui/Readout';
import { Text } from '@/ui/Text';
import { MAX_NUMERAL_FONT_SCALE } from '@/ui/theme';
import { writeClipboard } from '@/ui/writeClipboard';

import { GridFactorList } from '../GridFactorList';
import { type CoordinateGroup, describeCoordinates } from './describeCoordinates';
import type { InputKind } from './useConverterInput';

interface ConverterResultProps {
  converted: ConvertedCoordinates;
  inputKind: InputKind;
  grid: ProjectGrid;
}

function describeWarning(
  { converted, inputKind, grid }: ConverterResultProps,
  units: Units,
): string | null {
  const { position, gridPoint, utm } = converted;
  if (!position && inputKind === 'utm') return t('Outside UTM range');
  if (grid.needsCalibration)
    return t('{name} needs a calibration before it can be converted.', { name: grid.name });
  if (position && !utm && !gridPoint) return t('Outside UTM range');
  if (grid.code === '')
    return t('The project has no UTM zone yet. Convert from UTM and give the zone.');
  const fault = grid.listGridErrors(position ?? undefined).find(({ kind }) => kind === 'shift');
  if (fault) return describeGridError(fault);
  const isInArea = gridPoint !== null && grid.convertToGeographic(gridPoint) !== null;
  if (!isInArea) return t('This is outside the area of {name}.', { name: grid.name });
  const accuracy = grid.getTransformationAccuracy('ellipsoid', position ?? undefined).horizontal;
  if (accuracy === null) return t('The datum shift has no stated accuracy.');
  if (!isLimitedByTransformation(0, accuracy)) return null;
  return t(
    '{isCalibrated, select, true {Here the calibration is accurate to {accuracy}.} other {The datum shift is accurate to {accuracy}. A shift grid or a calibration can improve it.}}',
    { isCalibrated: grid.isCalibrated, accuracy: formatAccuracy(accuracy, units) },
  );
}

/** Both coordinates at one size, since neither is the answer without the other. */
function CoordinateReadout({ values }: Pick<CoordinateGroup, 'values'>): ReactElement {
  return (
    <Readout values={[]}>
      {values.map(({ label, value, unit }) => (
        <Column key={label} gap="none" accessible>
          <Text variant="label" color="onReadoutMuted">
            {label}
          </Text>
          <Text
            variant="title"
            color="onReadout"
            maxFontSizeMultiplier={MAX_NUMERAL_FONT_SCALE}
            selectable
          >
            {appendUnit(value, unit)}
          </Text>
        </Column>
      ))}
    </Readout>
  );
}

export function ConverterResult(props: ConverterResultProps): ReactElement {
  const { converted, inputKind, grid } = props;
  const { system } = useCurrentProject().georeference;
  const { clipboard } = useServices();
  const format = useDisplayFormat();
  const groups = describeCoordinates(converted, inputKind, grid, format);
  const warning = describeWarning(props, format);

  const copyGroup = ({ values }: CoordinateGroup): Promise<void> =>
    writeClipboard(clipboard, values.map(({ value }) => value).join('\t'));

  return (
    <Column gap="lg" role="region" aria-label={t('Result')}>
      {warning && <Notice status="warning" message={warning} />}
      {groups.map((group, index) => (
        <Column key={group.title} gap="xs">
          <Row>
            <Column isExpanded>
              <Text variant="heading" role="heading" aria-level={2}>
                {group.title}
              </Text>
            </Column>
            <IconButton
              label={t('Copy {title}', { title: group.title })}
              icon={Copy}
              onPress={() => copyGroup(group)}
            />
          </Row>
          {index === 0 ? (
            <CoordinateReadout values={group.values} />
          ) : (
            <ValueList values={group.values} />
          )}
        </Column>
      ))}
      {system.kind === 'projected' && system.isReceiverOnDatum && (
        <Notice
          status="info"
          message={t(
            "No datum shift is applied: latitude, longitude and UTM are on the datum of the project's grid, as its receiver is.",
          )}
        />
      )}
      {(converted.convergence !== null || converted.factors) && (
        <Section title={t('Grid and ground')}>
          <Column gap="none">
            <Text variant="label">
              {t('For {name}. True bearing = grid bearing + convergence.', { name: grid.name })}
            </Text>
            <GridFactorList convergence={converted.convergence} factors={converted.factors} />
          </Column>
        </Section>
      )}
    </Column>
  );
}
