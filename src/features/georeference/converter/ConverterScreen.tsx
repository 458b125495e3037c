import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { convertCoordinates, getInputPosition } from '@/domain/geodesy/convertCoordinates';
import { locateSystem } from '@/domain/geodesy/initializeGeoreference';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { ScrollArea } from '@/ui/ScrollArea';
import { Text } from '@/ui/Text';
import { useIsWideLayout } from '@/ui/theme';

import { ConverterForm } from './ConverterForm';
import { ConverterResult } from './ConverterResult';
import { StoreCoordinatesSheet } from './StoreCoordinatesSheet';
import { useConverterInput } from './useConverterInput';

const PANES_STYLE = { alignItems: 'stretch' } as const;

export function ConverterScreen(): ReactElement {
  const { georeference } = useCurrentProject();
  const isWide = useIsWideLayout();
  const input = useConverterInput();
  const [isStoring, setIsStoring] = useState(false);
  const { coordinates } = input;
  const elevation = input.fields.values.z;
  // A project with no zone or datum shift yet converts as if this were its first point.
  const position = coordinates && getInputPosition(coordinates);
  const system = position ? locateSystem(georeference.system, position) : georeference.system;
  const grid = useProjectGrid({ ...georeference, system });
  const convertedCoordinates =
    coordinates && grid && convertCoordinates(coordinates, elevation, grid);
  const canStore = Boolean(convertedCoordinates?.position ?? convertedCoordinates?.gridPoint);

  const result =
    convertedCoordinates && grid ? (
      <ConverterResult converted={convertedCoordinates} inputKind={input.kind} grid={grid} />
    ) : (
      <Text color="mutedText">
        {t('The other coordinates, the convergence and the combined factor appear as you type.')}
      </Text>
    );
  return (
    <Screen
      title={t('Convert coordinates')}
      subtitle={getSystemName(system)}
      isFullBleed
      actions={
        <Button
          label={t('Store as point')}
          variant="primary"
          isExpanded
          disabledReason={canStore ? null : t('Enter the coordinates first')}
          onPress={() => setIsStoring(true)}
        />
      }
    >
      <Row gap="none" isExpanded style={PANES_STYLE}>
        <ScrollArea>
          <ConverterForm input={input} />
          {!isWide && result}
        </ScrollArea>
        {isWide && <ScrollArea>{result}</ScrollArea>}
      </Row>
      {isStoring && coordinates && (
        <StoreCoordinatesSheet
          coordinates={coordinates}
          elevation={elevation}
          onClose={() => setIsStoring(false)}
        />
      )}
    </Screen>
  );
}
