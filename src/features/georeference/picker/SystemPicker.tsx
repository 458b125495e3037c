import { type ReactElement, useState } from 'react';

import { msg, t } from '@/core/message';
import { normalizeSystem } from '@/domain/geodesy/change/editGeoreference';
import type { CoordinateSystem } from '@/model/georeference';
import { Button } from '@/ui/Button';
import { Choice, type ChoiceOption } from '@/ui/Choice';
import { Column } from '@/ui/layout';
import { ScrollArea } from '@/ui/ScrollArea';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { CatalogueSearch } from './CatalogueSearch';
import { DefinitionForm } from './DefinitionForm';
import { UtmZoneForm } from './UtmZoneForm';

export type SystemPickerTab = 'catalogue' | 'utm' | 'local' | 'definition';

interface SystemPickerProps {
  title: string;
  initialTab?: SystemPickerTab;
  /** Leaves out automatic UTM and the local grid, which say nothing about a file's coordinates. */
  isForFile?: boolean;
  /** Called after `onClose`. */
  onPick: (system: CoordinateSystem) => void;
  onClose: () => void;
}

const TABS: ChoiceOption<SystemPickerTab>[] = [
  { value: 'catalogue', label: msg('Search') },
  { value: 'utm', label: msg('UTM') },
  { value: 'local', label: msg('Local') },
  { value: 'definition', label: msg('Paste') },
];

const TABS_STYLE = { paddingHorizontal: SPACING.lg };

/** Chooses a coordinate system. It changes nothing in the project. */
export function SystemPicker({
  title,
  initialTab = 'catalogue',
  isForFile = false,
  onPick,
  onClose,
}: SystemPickerProps): ReactElement {
  const [tab, setTab] = useState(initialTab);
  const [definitionText, setDefinitionText] = useState('');
  const pickSystem = (system: CoordinateSystem): void => {
    onClose();
    onPick(normalizeSystem(system));
  };
  return (
    <Sheet title={title} isFullBleed onClose={onClose}>
      <Column style={TABS_STYLE}>
        <Choice
          label={t('Kind of system')}
          role="tab"
          options={TABS.filter(({ value }) => !isForFile || value !== 'local')}
          value={tab}
          onChange={setTab}
        />
      </Column>
      {tab === 'catalogue' && <CatalogueSearch onPick={pickSystem} />}
      {tab === 'utm' && <UtmZoneForm hasAutomaticOption={!isForFile} onPick={pickSystem} />}
      {tab === 'local' && (
        <ScrollArea>
          <Text>
            {t(
              'For a site grid or assumed coordinates such as 1000/1000. Distances are ground distances and are never scaled.',
            )}
          </Text>
          <Text color="mutedText">
            {t(
              'To use GPS on it, calibrate on known marks: one fixes the position, two also fix north.',
            )}
          </Text>
          <Button
            label={t('Use a local grid')}
            variant="primary"
            onPress={() => pickSystem({ kind: 'local' })}
          />
        </ScrollArea>
      )}
      {tab === 'definition' && (
        <DefinitionForm
          text={definitionText}
          onChangeText={setDefinitionText}
          onPick={pickSystem}
        />
      )}
    </Sheet>
  );
}
