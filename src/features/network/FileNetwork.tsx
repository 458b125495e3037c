import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback, useState } from 'react';

import { buildFileModel } from '@/application/network/networkModel';
import { addNetworkReport } from '@/application/network/networkReport';
import { planFilePointStorage } from '@/application/network/planFilePointStorage';
import { updateExcludedKeys } from '@/application/network/planNetworkSettings';
import { analyzeNetwork } from '@/application/network/readNetworkAnalysis';
import { t } from '@/core/message';
import type { Network } from '@/domain/network/network';
import { useCurrentProject, useEntryFormat } from '@/features/currentProject/currentProject';
import { usePoints, useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import { Button } from '@/ui/Button';

import { NetworkView } from './NetworkView';
import { useNetworkResult } from './useNetworkResult';

export interface NetworkFile {
  name: string;
  network: Network;
}

/** A GNU Gama file, which stays outside the project until the user stores its points. */
export function FileNetwork({
  file: { name, network },
  onClose,
}: {
  file: NetworkFile;
  onClose: () => void;
}): ReactElement {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const points = usePoints(projectId).data;
  const format = useEntryFormat();
  const writeCorrection = useCorrectionWriter();
  const [excludedKeys, setExcludedKeys] = useState<string[]>([]);
  const run = useNetworkResult(
    useCallback(
      () => addNetworkReport(analyzeNetwork(buildFileModel(network, excludedKeys), format), null),
      [network, excludedKeys, format],
    ),
  );
  const outcome = run.result?.outcome;
  const hasPosition =
    outcome?.ok &&
    outcome.value.points.some((point) => point.e !== null || points?.findByName(point.name));
  const missingReason = outcome?.ok
    ? t('Levels need project points of the same names')
    : t('There are no coordinates');
  const storePoints = (): Promise<boolean> =>
    writeCorrection(
      () => planFilePointStorage(store, projectId, outcome?.ok ? outcome.value.points : []),
      {
        title: t('Store the adjusted points?'),
        confirmLabel: t('Store'),
        undoMessage: t('Points stored'),
        isAlwaysReviewed: true,
      },
    );
  return (
    <NetworkView
      name={name}
      run={run}
      excludedKeys={excludedKeys}
      menuItems={[{ label: t('Close file'), icon: X, onPress: onClose }]}
      action={
        <Button
          label={t('Store points')}
          variant="primary"
          isExpanded
          disabledReason={hasPosition ? null : missingReason}
          onPress={storePoints}
        />
      }
      onExclude={(keys, isExcluded) =>
        setExcludedKeys((previousKeys) => updateExcludedKeys(previousKeys, keys, isExcluded))
      }
    />
  );
}
