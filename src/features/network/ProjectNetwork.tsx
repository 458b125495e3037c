import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useCallback, useState } from 'react';

import { addNetworkReport, hasFailedTest } from '@/application/network/networkReport';
import {
  type NetworkState,
  planNetworkAdjustment,
  planNetworkRemoval,
} from '@/application/network/planNetworkAdjustment';
import { planNetworkFix } from '@/application/network/planNetworkFix';
import { planExclusion } from '@/application/network/planNetworkSettings';
import { analyzeProjectNetwork } from '@/application/network/readNetworkAnalysis';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import type { Outcome } from '@/core/outcome';
import {
  useCurrentProject,
  useDisplayFormat,
  useEntryFormat,
} from '@/features/currentProject/currentProject';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import type { ChangeSet } from '@/model/changeSet';
import { formatRichText } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import type { MenuItem } from '@/ui/MenuSheet';
import { Badge, Notice } from '@/ui/Notice';
import { showErrorToast } from '@/ui/overlay/toast';

import { NetworkSettingsSheet } from './NetworkSettingsSheet';
import { NetworkView } from './NetworkView';
import { useNetworkResult } from './useNetworkResult';

export function ProjectNetwork({
  state: { input, acceptance },
  fileItem,
}: {
  state: NetworkState;
  fileItem: MenuItem;
}): ReactElement {
  const store = useStore();
  const { id: projectId, name } = useCurrentProject();
  const [format, displayFormat] = [useEntryFormat(), useDisplayFormat()];
  const writeChanges = useProjectWriter();
  const writeCorrection = useCorrectionWriter();
  const [isEditing, setIsEditing] = useState(false);
  const { settings } = input.sources;
  const run = useNetworkResult(
    useCallback(
      () => addNetworkReport(analyzeProjectNetwork(input, format), input.sources.settings),
      [input, format],
    ),
  );

  const getChanges = (outcome: Outcome<ChangeSet>): ChangeSet => {
    if (!outcome.ok) showErrorToast(formatRichText(outcome.errors[0].message, displayFormat));
    return outcome.ok ? outcome.value : {};
  };
  const outcome = run.result?.outcome;
  const hasPoints = outcome?.ok && outcome.value.system.matrix.size > 0;
  const hasFailed = run.result && hasFailedTest(run.result);
  const acceptAdjustment = (): Promise<boolean> =>
    writeCorrection(
      async (_, options) => getChanges(await planNetworkAdjustment(store, projectId, options)),
      {
        title: hasFailed
          ? t('Accept a network that fails its checks?')
          : t('Accept the adjustment?'),
        confirmLabel: t('Move points'),
        undoMessage: t('Adjustment accepted'),
      },
    );
  const removeAdjustment = (): Promise<boolean> =>
    writeCorrection(() => planNetworkRemoval(store, projectId), {
      title: t('Remove the adjustment?'),
      confirmLabel: t('Move points back'),
      undoMessage: t('Adjustment removed'),
    });
  const removalItem = { label: t('Remove adjustment'), icon: Undo2, onPress: removeAdjustment };
  const action = (
    <>
      <Button label={t('Weights')} icon={SlidersHorizontal} onPress={() => setIsEditing(true)} />
      {acceptance !== 'current' && (
        <Button
          label={hasFailed ? t('Accept anyway') : t('Accept')}
          variant={hasFailed ? 'secondary' : 'primary'}
          isExpanded
          disabledReason={hasPoints ? null : t('There are no coordinates')}
          onPress={acceptAdjustment}
        />
      )}
    </>
  );
  return (
    <>
      <NetworkView
        name={name}
        run={run}
        excludedKeys={settings.excludedKeys}
        menuItems={[fileItem, ...includeIf(acceptance !== 'none', removalItem)]}
        action={action}
        isAccepted={acceptance === 'current'}
        onExclude={(keys, isExcluded) =>
          writeChanges(() => planExclusion(store, projectId, keys, isExcluded), {
            undoMessage: isExcluded ? t('Left out of the adjustment') : t('Back in the adjustment'),
          })
        }
        onFix={(fix) =>
          writeCorrection(async () => getChanges(await planNetworkFix(store, projectId, fix)), {
            undoMessage: t('Field book corrected'),
          })
        }
      >
        {acceptance === 'current' && (
          <Badge status="success" label={t('Accepted: stations and side shots follow it')} />
        )}
        {acceptance === 'outdated' && (
          <Notice
            status="info"
            message={t('The points follow an earlier adjustment. Accept this one to move them.')}
          />
        )}
      </NetworkView>
      {isEditing && (
        <NetworkSettingsSheet settings={settings} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
