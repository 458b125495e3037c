import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';

import { AS_STAKED_ID } from '@/application/stakeout/asStakedDerivation';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { formatLabel, msg, t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useDerivedQuery } from '@/features/data';
import { useReportExport } from '@/features/pdf/useReportExport';
import { ReportAnswer } from '@/features/report/ReportAnswer';
import { ReportDetails } from '@/features/report/ReportDetails';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import { CurrentValuesGate } from '@/features/updates/CurrentValuesGate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { MenuButton } from '@/ui/MenuSheet';
import { Screen } from '@/ui/Screen';

import { PegTolerancesSheet } from './PegTolerancesSheet';

function AsStakedReportScreen(): ReactElement {
  const project = useCurrentProject();

  const format = useDisplayFormat();
  const title = msg('As-staked report');
  const exportReport = useReportExport('as-staked', title);
  const query = useDerivedQuery(project.id, 'asStakedReport', readAsStakedReport);
  const [isEditing, setIsEditing] = useState(false);
  if (!query.data) return <QueryFallbackScreen query={query} />;
  const { pegs, report } = query.data;

  if (pegs.length === 0) {
    return (
      <Screen title={formatLabel(title)} subtitle={project.name}>
        <EmptyState
          icon={ClipboardCheck}
          title={t('No pegs yet')}
          message={t('In stakeout, place a peg and tap Store as staked.')}
        />
      </Screen>
    );
  }

  const menuItems = [
    { label: t('Export PDF'), icon: FileText, onPress: () => exportReport('pdf', () => report) },
    { label: t('Tolerances'), icon: SlidersHorizontal, onPress: () => setIsEditing(true) },
  ];
  return (
    <Screen
      title={formatLabel(title)}
      subtitle={project.name}
      headerActions={
        <MenuButton label={t('Report menu')} title={formatLabel(title)} items={menuItems} />
      }
      actions={
        <Button
          label={t('Export CSV')}
          icon={Share}
          variant="primary"
          isExpanded
          onPress={() => exportReport('csv', () => report)}
        />
      }
    >
      <Column role="region" aria-label={t('Result')} gap="xl">
        <Column>
          <ReportAnswer report={report} format={format} isStale={false} />
        </Column>
        <ReportDetails report={report} format={format} />
      </Column>
      {isEditing && <PegTolerancesSheet onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

export function AsStakedScreen(): ReactElement {
  return (
    <CurrentValuesGate
      valueIds={{ calculationIds: [AS_STAKED_ID] }}
      screenTitle={t('As-staked report')}
      noticeTitle={t('This report is out of date')}
    >
      <AsStakedReportScreen />
    </CurrentValuesGate>
  );
}
