import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pyramid from 'lucide-react-native/icons/pyramid';
import { type ReactElement, useState } from 'react';

import { readNetworkState } from '@/application/network/planNetworkAdjustment';
import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useDerivedQuery } from '@/features/data';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { readGamaFile } from '@/formats/gama/readGama';
import { formatRichText } from '@/quantities/formatQuantity';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { showErrorToast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/Screen';

import { FileNetwork, type NetworkFile } from './FileNetwork';
import { ProjectNetwork } from './ProjectNetwork';

export function NetworkScreen(): ReactElement {
  const project = useCurrentProject();
  const format = useDisplayFormat();
  const { filePicker } = useServices();
  const query = useDerivedQuery(project.id, 'network', readNetworkState);
  const [file, setFile] = useState<NetworkFile | null>(null);
  if (file) return <FileNetwork file={file} onClose={() => setFile(null)} />;
  if (!query.data) return <QueryFallbackScreen query={query} />;

  async function openFile(): Promise<void> {
    try {
      const pickedFile = await filePicker.pickFile();
      const outcome =
        pickedFile &&
        (await runWithProgress(t('Reading'), (options) => readGamaFile(pickedFile, options)));
      if (!pickedFile || !outcome) return;
      if (outcome.ok) setFile({ name: pickedFile.name, network: outcome.value });
      else showErrorToast(formatRichText(outcome.errors[0].message, format));
    } catch {
      showErrorToast(t('The file could not be read'));
    }
  }
  const fileItem = { label: t('Open GNU Gama file'), icon: FolderOpen, onPress: openFile };
  const { book, levelRuns } = query.data.input.sources;
  if (book.length + levelRuns.length > 0)
    return <ProjectNetwork state={query.data} fileItem={fileItem} />;
  return (
    <Screen
      title={t('Network adjustment')}
      subtitle={project.name}
      actions={<Button {...fileItem} isExpanded />}
    >
      <EmptyState
        icon={Pyramid}
        title={t('Nothing to adjust yet')}
        message={t(
          'Book or import setups, or calculate a level book. They are adjusted here together.',
        )}
      />
    </Screen>
  );
}
