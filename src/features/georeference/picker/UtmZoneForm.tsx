import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useState } from 'react';

import { t } from '@/core/message';
import { findUtmZone, formatUtmZone, validateZoneNumber } from '@/domain/geodesy/utmZone';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { HEMISPHERE_OPTIONS } from '@/features/forms/options';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { useCoarsePosition } from '@/features/location/useCoarsePosition';
import type { CoordinateSystem, UtmZone } from '@/model/georeference';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { NumberField } from '@/ui/NumberField';
import { ScrollArea } from '@/ui/ScrollArea';
import { Text } from '@/ui/Text';

interface UtmZoneFormProps {
  hasAutomaticOption: boolean;
  onPick: (system: CoordinateSystem) => void;
}

export function UtmZoneForm({ hasAutomaticOption, onPick }: UtmZoneFormProps): ReactElement {
  const { system } = useCurrentProject().georeference;
  const position = useCoarsePosition();
  const localZone = position && findUtmZone(position);
  const initialZone = (system.kind === 'utm' ? system.zone : null) ?? localZone;
  const [hemisphere, setHemisphere] = useState<UtmZone['hemisphere']>(
    initialZone?.hemisphere ?? 'N',
  );
  const form = useNumberForm(
    {
      number: {
        kind: 'number',
        initialValue: initialZone?.number ?? null,
        validateValue: validateZoneNumber,
      },
    },
    ({ number }) => onPick({ kind: 'utm', zone: { number, hemisphere } }),
  );
  return (
    <ScrollArea>
      <Text color="mutedText">
        {t('UTM on WGS 84. For a national grid such as Arc 1960 / UTM or NAD83 / UTM, use Search.')}
      </Text>
      {hasAutomaticOption && (
        <ListRow
          icon={LocateFixed}
          title={t('Automatic UTM')}
          detail={t('The first observed point sets the zone')}
          onPress={() => onPick({ kind: 'utm', zone: null })}
        />
      )}
      <Section title={t('Fixed zone')}>
        <NumberField
          label={t('Zone')}
          hint={
            localZone
              ? t('This area is in zone {utmZone}', { utmZone: formatUtmZone(localZone) })
              : undefined
          }
          {...form.getFieldProps('number')}
        />
        <Choice
          label={t('Hemisphere')}
          options={HEMISPHERE_OPTIONS}
          value={hemisphere}
          onChange={setHemisphere}
        />
        <Button label={t('Use this zone')} variant="primary" onPress={form.submitForm} />
      </Section>
    </ScrollArea>
  );
}
