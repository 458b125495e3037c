import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import { MAX_DOWNLOAD_BYTES, planDownload } from '@/domain/tiles/downloadPlan';
import { getBoxCentre } from '@/domain/tiles/mercator';
import { getActiveSource, getTileHost } from '@/domain/tiles/tileSource';
import { computeCentreOffset, getViewportBox } from '@/domain/tiles/viewport';
import { describeReadError, useProjects, useSettings, useStore } from '@/features/data';
import { findNumberedName } from '@/model/findNumberedName';
import { createId } from '@/model/id';
import type { MapArea } from '@/model/mapSettings';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { MenuSheet } from '@/ui/MenuSheet';
import { showErrorToast, showToast } from '@/ui/overlay/toast';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { AreaMap } from './areaMap/AreaMap';
import { getFitSize, useViewport } from './areaMap/useViewport';
import { formatAreaSize, formatByteCount } from './describeArea';
import { loadProjectArea, type NamedBox } from './loadProjectArea';

interface AreaSheetProps {
  initialSite: NamedBox | null;
  /** Why no download can start, whatever its area. */
  disabledReason: string | null;
  onDownload: (area: MapArea) => void;
  onClose: () => void;
}

/** Chooses the box to download: the frame in the middle of the map. */
export function AreaSheet(props: AreaSheetProps): ReactElement {
  const { initialSite, disabledReason, onDownload, onClose } = props;
  const store = useStore();
  const { map: settings, units } = useSettings();
  const projects = useProjects().data?.filter(({ pointCount }) => pointCount > 0) ?? [];
  const [site, setSite] = useState(initialSite);
  const [isChoosingProject, setIsChoosingProject] = useState(false);
  const control = useViewport(site?.bbox ?? null);

  const source = getActiveSource(settings);
  const frame = { ...control.camera, ...getFitSize(control.viewport) };
  const bbox = getViewportBox(frame);
  const { tileCount, estimatedByteCount, validationError } = planDownload(bbox, source);

  async function showProject(projectId: string): Promise<void> {
    try {
      const projectArea = await loadProjectArea(store, projectId);
      if (!projectArea) {
        return showToast({
          message: t('Set the coordinate system of this project to find it on the map.'),
        });
      }
      setSite(projectArea);
      control.setView(projectArea.bbox);
    } catch (error) {
      showErrorToast(describeReadError(error));
    }
  }

  /** The site's name for as long as the frame holds the site. */
  function chooseName(): string {
    const isFramed = site && computeCentreOffset(frame, getBoxCentre(site.bbox)) < 0.5;
    const usedNames = settings.regions.map(({ name }) => name);
    return isFramed ? site.name : findNumberedName(t('Area'), usedNames);
  }

  let advice = t('Downloading reveals this area to {tileHost}.', {
    tileHost: getTileHost(source.url),
  });
  if (estimatedByteCount > MAX_DOWNLOAD_BYTES) {
    advice = t('A download stops unfinished at {byteCount}.', {
      byteCount: formatByteCount(MAX_DOWNLOAD_BYTES),
    });
  }

  return (
    <Sheet
      title={t('Download offline map area')}
      isFullBleed
      onClose={onClose}
      actions={
        <>
          <Button
            label={t('Project')}
            accessibilityLabel={t('Project: frame its points')}
            disabledReason={projects.length === 0 ? t('No project has points yet.') : null}
            onPress={() => setIsChoosingProject(true)}
          />
          <Button
            label={t('Download')}
            icon={Download}
            variant="primary"
            isExpanded
            disabledReason={validationError ?? disabledReason}
            onPress={() => onDownload({ id: createId(), name: chooseName(), bbox, source })}
          />
        </>
      }
    >
      <AreaMap control={control} site={site} />
      <Column gap="xs" style={styles.summary}>
        <Text variant="strong" role="status">
          {validationError
            ? formatAreaSize(bbox, units.lengthUnit)
            : t('{size} · {tileCount} tiles · about {byteCount}', {
                size: formatAreaSize(bbox, units.lengthUnit),
                tileCount,
                byteCount: formatByteCount(estimatedByteCount),
              })}
        </Text>
        <Text variant="label">
          {t('Tap the map to move the frame. {advice}', { advice: validationError ?? advice })}
        </Text>
      </Column>
      {isChoosingProject && (
        <MenuSheet
          title={t('Frame the points of a project')}
          items={projects.map(({ id, name }) => ({ label: name, onPress: () => showProject(id) }))}
          onClose={() => setIsChoosingProject(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the map, and so the frame, from resizing as the text changes.
  summary: { minHeight: 104, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
