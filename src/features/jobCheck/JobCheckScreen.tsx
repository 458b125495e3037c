import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

import type { ListedFinding } from '@/application/jobCheck/checkJob';
import type { Remedy } from '@/application/jobCheck/finding';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { showToast } from '@/ui/overlay/toast';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen, useGoBack } from '@/ui/Screen';
import { ScrollArea } from '@/ui/ScrollArea';
import { Text } from '@/ui/Text';
import { createStyleHook, LIST_PANE_WIDTH, useIsWideLayout } from '@/ui/theme';

import { FindingActions } from './FindingActions';
import { FindingDetail } from './FindingDetail';
import { FindingList } from './FindingList';
import { useJobCheck } from './useJobCheck';
import { useRemedies } from './useRemedies';

/** The findings. One of them, named by the `finding` parameter, covers the list or is shown beside it. */
export function JobCheckScreen(): ReactElement {
  const styles = useStyles();
  const project = useCurrentProject();
  const isWide = useIsWideLayout();
  const { finding: selectedKey } = useLocalSearchParams<{ finding?: string }>();
  const { check, progress } = useJobCheck();
  const { applyRemedy, sheet } = useRemedies();
  const findings = check ? check.openFindings.concat(check.acceptedFindings) : [];
  const finding =
    findings.find(({ key }) => key === selectedKey) ?? (isWide ? findings.at(0) : undefined);

  const isResolved =
    useIsFocused() && !isWide && Boolean(selectedKey) && progress === null && !finding && !sheet;
  const closeFinding = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isResolved) closeFinding();
  }, [isResolved]);

  const selectFinding = ({ key }: ListedFinding): void =>
    isWide
      ? router.setParams({ finding: key })
      : router.push(getProjectRoute(project.id, `check?finding=${encodeURIComponent(key)}`));
  const disabledReason = progress === null ? null : t('Checking the job');
  const detailProps = finding && {
    finding,
    isAccepted: !check?.openFindings.includes(finding),
    onRemedy: (remedy: Remedy) =>
      disabledReason ? showToast({ message: disabledReason }) : applyRemedy(remedy),
  };
  return (
    <Screen
      title={t('Check job')}
      subtitle={project.name}
      actions={detailProps && <FindingActions {...detailProps} disabledReason={disabledReason} />}
      isFullBleed
    >
      {check ? (
        <View style={styles.panes}>
          {(isWide || !finding) && (
            <View style={finding ? styles.listPane : styles.pane}>
              <FindingList check={check} selectedKey={finding?.key} onSelect={selectFinding} />
            </View>
          )}
          {detailProps && <FindingDetail {...detailProps} />}
          {progress !== null && (
            <View style={styles.progress}>
              <ProgressBar label={t('Checking the job')} fraction={progress} />
            </View>
          )}
        </View>
      ) : (
        <ScrollArea>
          <Text>{t('Checking the job')}</Text>
          <ProgressBar label={t('Checking the job')} fraction={progress ?? 0} />
        </ScrollArea>
      )}
      {sheet}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { width: LIST_PANE_WIDTH, borderRightWidth: 1, borderColor: colors.rule },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
