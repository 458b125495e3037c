import { router, useIsFocused } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Import from 'lucide-react-native/icons/import';
import Layers from 'lucide-react-native/icons/layers';
import Merge from 'lucide-react-native/icons/merge';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useDatasets } from '@/features/data';
import { formatRichText } from '@/quantities/formatQuantity';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { readClipboard } from '@/ui/readClipboard';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ImportPreview } from './ImportPreview';
import { findBlockingReason } from './planSummary';
import { useImport } from './useImport';

export function ImportScreen(): ReactElement {
  const project = useCurrentProject();
  const format = useDisplayFormat();
  const { clipboard } = useServices();
  const hasDatasets = useDatasets(project.id).data?.some((item) => item.calculationId === null);
  const { preview, answers, isPreparing, failure, ...actions } = useImport();

  const canPaste = useIsFocused() && !preview;
  const handlePaste = useEffectEvent((text: string) => {
    if (text.trim() !== '') actions.openText(text);
    return true;
  });
  useEffect(
    () => (canPaste ? clipboard.interceptPaste((text) => handlePaste(text)) : undefined),
    [canPaste, clipboard],
  );

  if (preview) {
    const previewActions = (
      <>
        <Button label={t('Change file')} onPress={actions.closePreview} />
        <Button
          label={t('Import')}
          variant="primary"
          isExpanded
          disabledReason={
            isPreparing ? t('The file is still being read') : findBlockingReason(preview)
          }
          onPress={actions.writeImport}
        />
      </>
    );
    return (
      <Screen
        title={t('Import')}
        subtitle={preview.request.source.name}
        actions={previewActions}
        isFullBleed
      >
        <ImportPreview preview={preview} answers={answers} onChange={actions.changeAnswers} />
      </Screen>
    );
  }

  async function pasteText(): Promise<void> {
    const text = await readClipboard(clipboard);
    if (text !== null) actions.openText(text);
  }
  const startActions = (
    <>
      <Button label={t('Paste')} icon={ClipboardPaste} onPress={pasteText} />
      <Button label={t('Choose file')} variant="primary" isExpanded onPress={actions.chooseFile} />
    </>
  );
  return (
    <Screen title={t('Import')} subtitle={project.name} actions={startActions}>
      {failure && (
        <Notice
          status="danger"
          title={t('Cannot import')}
          message={formatRichText(failure, format)}
        />
      )}
      <EmptyState
        icon={Import}
        title={t('Points, drawings and raw files')}
        message={t(
          'Choose a file, or paste rows from a spreadsheet or message. You see a preview before anything is stored.',
        )}
      >
        <Text variant="strongLabel" align="center">
          {t('CSV · TXT · Excel · DXF · LandXML\nShapefile · GeoJSON · KML · KMZ · GPX')}
        </Text>
        <Text variant="strongLabel" align="center">
          {t('GSI · RW5 · SDR · Nikon RAW · FBK\nGTS-6 · GTS-7 · M5 · JobXML')}
        </Text>
        <Text variant="label" align="center">
          {t('Up to 200,000 points and 50 MB, or 200 MB of DXF')}
        </Text>
        <Button
          label={t('Merge another crew’s backup')}
          icon={Merge}
          variant="plain"
          onPress={() => router.navigate(getProjectRoute(project.id, 'merge'))}
        />
        {hasDatasets && (
          <Button
            label={t('Imported layers')}
            icon={Layers}
            variant="plain"
            onPress={() => router.navigate(getProjectRoute(project.id, 'layers'))}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
