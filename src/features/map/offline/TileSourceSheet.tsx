import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { formatLabel, msg, t } from '@/core/message';
import { MIN_STORED_ZOOM } from '@/domain/tiles/tileCoverage';
import { validateTileUrl } from '@/domain/tiles/tileSource';
import { MAX_ZOOM } from '@/domain/tiles/viewport';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Disclosure } from '@/ui/Disclosure';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

import { useMapSettings } from '../baseMap/useMapSettings';

const KIND_OPTIONS = [
  { value: 'vector', label: msg('Vector') },
  { value: 'raster', label: msg('Raster imagery') },
] as const;

const KIND_DEFAULTS = {
  vector: { maxZoom: 14, attribution: '© OpenMapTiles © OpenStreetMap' },
  raster: { maxZoom: 19, attribution: '' },
};

const KIND_HINTS = {
  vector: msg('Street map tiles in the OpenMapTiles schema.'),
  raster: msg('XYZ tiles in PNG, JPEG or WebP, such as a drone orthophoto.'),
};

/** A blank selects the default. */
function validateMaxZoom(text: string): string | null {
  const zoom = Number(text);
  if (!text.trim() || (Number.isInteger(zoom) && zoom >= MIN_STORED_ZOOM && zoom <= MAX_ZOOM))
    return null;
  return t('Enter a whole number from {minStoredZoom} to {maxZoom}.', {
    minStoredZoom: MIN_STORED_ZOOM,
    maxZoom: MAX_ZOOM,
  });
}

export function TileSourceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [{ customSource }, saveChanges] = useMapSettings();

  async function saveSource(source: typeof customSource): Promise<void> {
    // Consent to online requests to the removed server does not extend to the default provider.
    const changes = source
      ? { usesCustomSource: true }
      : { usesCustomSource: false, isOnlineMapEnabled: false };
    if (await saveChanges({ ...changes, customSource: source })) onClose();
  }

  /** A default shows as a placeholder, so that it follows a change of the tile type. */
  function getInitialText(key: 'maxZoom' | 'attribution'): string {
    const isCustom = customSource && customSource[key] !== KIND_DEFAULTS[customSource.kind][key];
    return isCustom ? String(customSource[key]) : '';
  }

  const { values, errors, submitCount, setFieldValue, submitForm } = useFormik({
    initialValues: {
      kind: customSource?.kind ?? 'vector',
      url: customSource?.url ?? '',
      maxZoom: getInitialText('maxZoom'),
      attribution: getInitialText('attribution'),
    },
    validate(draft) {
      const url = validateTileUrl(draft.url.trim());
      const maxZoom = validateMaxZoom(draft.maxZoom);
      return { ...(url && { url }), ...(maxZoom && { maxZoom }) };
    },
    onSubmit: ({ kind, url, maxZoom, attribution }) =>
      saveSource({
        kind,
        url: url.trim(),
        maxZoom: Number(maxZoom) || KIND_DEFAULTS[kind].maxZoom,
        attribution: attribution.trim() || KIND_DEFAULTS[kind].attribution,
      }),
  });
  const shownErrors = submitCount > 0 ? errors : {};
  const defaults = KIND_DEFAULTS[values.kind];

  return (
    <Sheet
      title={t('My tiles')}
      onClose={onClose}
      actions={
        <>
          {customSource && (
            <Button label={t('Remove')} variant="danger" onPress={() => saveSource(null)} />
          )}
          <Button label={t('Save')} variant="primary" isExpanded onPress={submitForm} />
        </>
      }
    >
      <Choice
        label={t('Tile type')}
        hint={formatLabel(KIND_HINTS[values.kind])}
        options={KIND_OPTIONS}
        value={values.kind}
        onChange={(kind) => setFieldValue('kind', kind)}
      />
      <TextField
        label={t('Tile address')}
        hint={t("For example https://example.com/tiles/'{z}'/'{x}'/'{y}'.png")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={values.url}
        error={shownErrors.url}
        onChangeText={(text) => setFieldValue('url', text)}
      />
      <Disclosure title={t('More options')} shouldOpen={Boolean(shownErrors.maxZoom)}>
        <TextField
          label={t('Highest zoom level')}
          hint={t('Each level lower lets one download cover four times the area.')}
          inputMode="numeric"
          placeholder={String(defaults.maxZoom)}
          value={values.maxZoom}
          error={shownErrors.maxZoom}
          onChangeText={(text) => setFieldValue('maxZoom', text)}
        />
        <TextField
          label={t('Credit shown on the map')}
          maxLength={120}
          placeholder={defaults.attribution}
          value={values.attribution}
          onChangeText={(text) => setFieldValue('attribution', text)}
        />
      </Disclosure>
    </Sheet>
  );
}
