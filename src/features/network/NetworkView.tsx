import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, type ReactNode, useState } from 'react';

import { buildNetworkSheet } from '@/application/network/networkReport';
import { runJob } from '@/core/job';
import { msg, t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useReportExport } from '@/features/pdf/useReportExport';
import { ReportAnswer } from '@/features/report/ReportAnswer';
import { ReportDetails } from '@/features/report/ReportDetails';
import { useFileExport } from '@/features/sharing/useFileExport';
import { buildFileName } from '@/formats/fileName';
import { writeGama } from '@/formats/gama/writeGama';
import type { Report } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Column } from '@/ui/layout';
import { MenuButton, type MenuItem } from '@/ui/MenuSheet';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ControlList, ObservationList } from './ExclusionLists';
import { type FindingActions, FindingNotices } from './FindingNotices';
import type { NetworkRun } from './useNetworkResult';

const TAB_OPTIONS = [
  { value: 'result', label: msg('Result') },
  { value: 'observations', label: msg('Residuals') },
  { value: 'control', label: msg('Control') },
] as const;

interface NetworkViewProps extends FindingActions {
  /** The name of the project or file. */
  name: string;
  run: NetworkRun;
  excludedKeys: readonly string[];
  menuItems: MenuItem[];
  /** The main action, for a current result. */
  action: ReactNode;
  /** Undefined for a file. Once it is true, the PDF is the main action. */
  isAccepted?: boolean;
  /** Shown above the result. */
  children?: ReactNode;
}

/** The PDF is first, when there is a result to print. */
function useExportItems(
  name: string,
  { result, isCurrent }: NetworkRun,
  isProvisional: boolean,
): MenuItem[] {
  const projectName = useCurrentProject().name;
  const exportReport = useReportExport('network', msg('Network adjustment: {name}', { name }));
  const exportFile = useFileExport();
  if (!result || !isCurrent) return [];
  const { model, outcome, report } = result;
  const exportGama = (): Promise<boolean> =>
    exportFile(async (jobOptions) => ({
      name: buildFileName({ projectName, type: 'network', time: Date.now(), extension: 'xml' }),
      mimeType: 'application/xml',
      content: await runJob(writeGama(model.network, name), jobOptions),
    }));
  const gamaItem = { label: t('Export GNU Gama XML'), icon: FileCode, onPress: exportGama };
  if (!report || !outcome.ok) return [gamaItem];
  const buildFullReport = (): Report =>
    buildNetworkSheet(result, outcome.value, report, isProvisional);
  return [
    { label: t('Export PDF'), icon: FileText, onPress: () => exportReport('pdf', buildFullReport) },
    { label: t('Export CSV'), icon: Share, onPress: () => exportReport('csv', buildFullReport) },
    gamaItem,
  ];
}

function RunControls({
  run: { progress, isCancelled, setCancelled },
}: {
  run: NetworkRun;
}): ReactElement {
  if (isCancelled)
    return (
      <Button
        label={t('Adjust')}
        variant="primary"
        isExpanded
        onPress={() => setCancelled(false)}
      />
    );
  return (
    <>
      <Column isExpanded gap="sm">
        <Text>{t('Adjusting')}</Text>
        <ProgressBar label={t('Adjusting')} fraction={progress ?? 0} />
      </Column>
      <Button label={t('Cancel')} onPress={() => setCancelled(true)} />
    </>
  );
}

export function NetworkView({
  name,
  run,
  excludedKeys,
  menuItems,
  action,
  isAccepted,
  children,
  ...actions
}: NetworkViewProps): ReactElement {
  const format = useDisplayFormat();
  const [tab, setTab] = useState<(typeof TAB_OPTIONS)[number]['value']>('result');
  const items = [...useExportItems(name, run, isAccepted === false), ...menuItems];
  const resultActions = (
    <>
      {action}
      {isAccepted && (
        <Button label={t('Export PDF')} variant="primary" isExpanded onPress={items[0].onPress} />
      )}
    </>
  );
  const title = t('Network adjustment');
  const result = run.isCancelled ? null : run.result;
  const listProps = { excludedKeys, onExclude: actions.onExclude };
  return (
    <Screen
      title={title}
      subtitle={name}
      headerActions={<MenuButton label={t('Network menu')} title={title} items={items} />}
      actions={run.isCurrent && !run.isCancelled ? resultActions : <RunControls run={run} />}
    >
      {run.isCancelled && <Notice status="info" message={t('Cancelled. Nothing has changed.')} />}
      {result && (
        <Choice
          label={t('View')}
          isLabelHidden
          role="tab"
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
      )}
      {result && tab === 'result' && (
        <Column role="region" aria-label={t('Result')} gap="xl">
          <Column>
            {children}
            {run.isCurrent && <FindingNotices findings={result.findings} {...actions} />}
            {!result.outcome.ok && (
              <Notice
                status="danger"
                message={formatRichText(result.outcome.errors[0].message, format)}
              />
            )}
            {result.report && (
              <ReportAnswer report={result.report} format={format} isStale={!run.isCurrent} />
            )}
          </Column>
          {result.report && <ReportDetails report={result.report} format={format} />}
        </Column>
      )}
      {result && tab === 'observations' && (
        <ObservationList key={result.model.sources.length} result={result} {...listProps} />
      )}
      {result && tab === 'control' && <ControlList result={result} {...listProps} />}
    </Screen>
  );
}
