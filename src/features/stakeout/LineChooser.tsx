import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { t } from '@/core/message';
import { getLineName } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import type { Dataset } from '@/model/dataset';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';

import { selectTarget } from './stakeParameters';

/** Lists the lines of imported linework. */
export function LineChooser({
  dataset,
}: {
  dataset: Dataset & { kind: 'linework' };
}): ReactElement {
  const { id: projectId } = useCurrentProject();
  const { lines } = dataset.content;
  const lineIndices = useMemo(() => lines.map((_, index) => index), [lines]);

  function renderLine(index: number): ReactElement {
    const { layer, vertices, isClosed } = lines[index];
    const name = getLineName(lines[index], index);
    const parameters = { datasetId: dataset.id, lineIndex: String(index) };
    return (
      <ListRow
        title={name}
        detail={[
          layer,
          t('{vertexCount} vertices', { vertexCount: vertices.length }),
          isClosed && 'closed',
        ]
          .filter(Boolean)
          .join(' · ')}
        accessory={
          <Button
            label={t('Vertices')}
            accessibilityLabel={t('Vertices of {name}', { name })}
            onPress={() => selectTarget({ ...parameters, vertexIndex: '0' })}
          />
        }
        onPress={() => selectTarget(parameters)}
      />
    );
  }

  const actions = (
    <>
      <Button label={t('Change target')} isExpanded onPress={() => selectTarget({})} />
      <Button
        label={t('Pick on the plan')}
        isExpanded
        onPress={() => router.replace(getProjectRoute(projectId, 'plan'))}
      />
    </>
  );
  return (
    <Screen title={t('Stake out')} subtitle={dataset.name} actions={actions} isFullBleed>
      <List items={lineIndices} getKey={String} renderItem={renderLine} />
    </Screen>
  );
}
