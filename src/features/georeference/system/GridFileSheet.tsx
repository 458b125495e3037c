import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import {
  deleteUnusedGridFiles,
  listUsedGridFiles,
  storeGridFile,
} from '@/application/georeference/gridFiles';
import { formatLabel, type Message, msg, t } from '@/core/message';
import { getDownloadAddress, type GridOffer } from '@/domain/geodesy/grids/gridCatalogue';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { describeWriteError, useProjects, useStore } from '@/features/data';
import { type GridKind, type GridReference } from '@/model/georeference';
import { formatRichText } from '@/quantities/formatQuantity';
import type { PickedFile } from '@/services/device';
import { useServices } from '@/services/services';
import { SHARED_SCOPE } from '@/storage/blobStore/blobStore';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { dismissToast } from '@/ui/overlay/toast';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { describeShiftAccuracy } from '../labels';
import type { ChangeRequest } from '../review/useChangeReview';

export const GRID_KIND_TITLES: Record<GridKind, Message> = {
  shift: msg('Shift grid'),
  geoid: msg('Height datum'),
};

const MAX_LEADING_OFFER_COUNT = 1;

export function getGridTitle(
  kind: GridKind,
  { name, datumName }: Pick<GridReference, 'name' | 'datumName'>,
): string {
  return kind === 'geoid' && datumName ? `${datumName} (${name})` : name;
}

export function describeFrame({ frameName }: Pick<GridReference, 'frameName'>): string {
  return frameName
    ? t('Receiver must be in {frameName}', { frameName })
    : t("Ask the publisher for the receiver's frame");
}

interface GridFileSheetProps {
  kind: GridKind;
  offers: readonly GridOffer[];
  onChange: (request: ChangeRequest) => void;
  onClose: () => void;
}

export function GridFileSheet({
  kind,
  offers,
  onChange,
  onClose,
}: GridFileSheetProps): ReactElement {
  const { blobStore, filePicker } = useServices();
  const store = useStore();
  const { georeference } = useCurrentProject();
  const format = useDisplayFormat();
  const [errorText, setErrorText] = useState<string | null>(null);
  const currentFile = georeference.grids?.[kind];
  const storedFiles = listUsedGridFiles(useProjects().data ?? [], kind).filter(
    ({ blobId }) => blobId !== currentFile?.blobId,
  );

  function requestChange(title: string, undoMessage: string, reference?: GridReference): void {
    onClose();
    onChange({ title, undoMessage, edit: { kind: 'gridFile', gridKind: kind, reference } });
  }

  async function addFile(openFile: () => Promise<PickedFile | null>): Promise<void> {
    setErrorText(null);
    try {
      const source = await openFile();
      if (!source) return;
      dismissToast();
      const outcome = await runWithProgress(t('Reading the grid'), async (jobOptions) => {
        await deleteUnusedGridFiles(store, blobStore);
        return storeGridFile(
          blobStore,
          georeference,
          { kind, fileName: source.name, source },
          jobOptions,
        );
      });
      if (!outcome) return;
      if (!outcome.ok) return setErrorText(formatRichText(outcome.errors[0].message, format));
      const name = getGridTitle(kind, outcome.value);
      requestChange(t('Use {name}?', { name }), t('{name} is in use', { name }), outcome.value);
    } catch (error) {
      setErrorText(describeWriteError(error));
    }
  }

  async function openStoredFile({ blobId, fileName }: GridReference): Promise<PickedFile | null> {
    const source = await blobStore.openBlob(SHARED_SCOPE, blobId);
    if (!source) setErrorText(t('{name} is not on this device', { name: fileName }));
    return source && { ...source, name: fileName };
  }

  function renderOffer(offer: GridOffer): ReactElement {
    const address = getDownloadAddress(offer);
    const details = [offer.areaName, describeShiftAccuracy(offer)].join(' · ');
    return (
      <ListRow
        key={address}
        icon={Download}
        title={t('Download {name}', { name: getGridTitle(kind, offer) })}
        detail={details}
        onPress={() =>
          Linking.openURL(address).catch(() =>
            setErrorText(t('No browser opened. The file is at {address}', { address })),
          )
        }
      >
        <Text variant="label">{describeFrame(offer)}</Text>
      </ListRow>
    );
  }

  const name = currentFile && getGridTitle(kind, currentFile);
  const actions = (
    <>
      {name && (
        <Button
          label={t('Remove')}
          onPress={() =>
            requestChange(t('Stop using {name}?', { name }), t('Removed {name}', { name }))
          }
        />
      )}
      <Button
        label={t('Choose file')}
        icon={FolderOpen}
        variant="primary"
        isExpanded
        onPress={() => addFile(() => filePicker.pickFile())}
      />
    </>
  );
  return (
    <Sheet title={formatLabel(GRID_KIND_TITLES[kind])} actions={actions} onClose={onClose}>
      {errorText && <Notice status="danger" message={errorText} />}
      <Text>
        {offers.length > 0
          ? t(
              'Download the file in your browser, then choose it here. It is kept for all your projects.',
            )
          : t(
              'Choose a file from your mapping agency: {kind, select, shift {PROJ .tif or NTv2 .gsb} other {PROJ .tif or .gtx}}. It is kept for all your projects.',
              { kind },
            )}
      </Text>
      <Column gap="none">
        {storedFiles.map((reference) => (
          <ListRow
            key={reference.blobId}
            icon={HardDrive}
            title={t('Use {name}', { name: getGridTitle(kind, reference) })}
            detail={t('Already on this device')}
            onPress={() => addFile(() => openStoredFile(reference))}
          />
        ))}
        {offers.slice(0, MAX_LEADING_OFFER_COUNT).map(renderOffer)}
      </Column>
      {offers.length > MAX_LEADING_OFFER_COUNT && (
        <Disclosure title={t('Other grids for this area')}>
          <Column gap="none">{offers.slice(MAX_LEADING_OFFER_COUNT).map(renderOffer)}</Column>
        </Disclosure>
      )}
    </Sheet>
  );
}
