import type { ReactElement } from 'react';

import { msg, t } from '@/core/message';
import { getActiveSource, getTileHost } from '@/domain/tiles/tileSource';
import { Choice } from '@/ui/Choice';
import { Toggle } from '@/ui/Toggle';

import { useMapSettings } from './useMapSettings';

const SOURCE_OPTIONS = [
  { value: 'street', label: msg('Street map') },
  { value: 'custom', label: msg('My tiles') },
] as const;

export function LayerOptions(): ReactElement {
  const [settings, saveChanges] = useMapSettings();
  const host = getTileHost(getActiveSource(settings).url);
  return (
    <>
      <Toggle
        label={t('Online map')}
        hint={t(
          'Tile requests reveal the area you are viewing to {host}. Your points and projects are never sent. Downloaded areas show either way.',
          { host },
        )}
        value={settings.isOnlineMapEnabled}
        onChange={(isOnlineMapEnabled) => saveChanges({ isOnlineMapEnabled })}
      />
      {settings.customSource && (
        <Choice
          label={t('Base map')}
          options={SOURCE_OPTIONS}
          value={settings.usesCustomSource ? 'custom' : 'street'}
          onChange={(value) => saveChanges({ usesCustomSource: value === 'custom' })}
        />
      )}
    </>
  );
}
