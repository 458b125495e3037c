import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { getCalculationName } from '@/calculators/calculationNames';
import { formatLabel, type Label, msg, t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { loadPdfModule } from '@/features/pdf/pdfFiles';
import { PhotoExportRow } from '@/features/photoLibrary/PhotoExportRow';
import { CurrentValuesGate } from '@/features/updates/CurrentValuesGate';
import { UpdateNotice } from '@/features/updates/UpdateNotice';
import { describeCoordinateSystem, LENGTH_UNIT_NAMES } from '@/formats/referenceNames';
import { formatNameList } from '@/quantities/formatText';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';

import { EXPORT_FORMATS, type ExportFormat } from './exportFormats';
import { type ExportScope, listExportItems } from './exportItems';
import { ExportSheet } from './ExportSheet';
import { type LoadedScope, useExportScope } from './useExportScope';

const NO_CONTENTS_REASONS: Record<ExportFormat['contentKind'], Label> = {
  points: msg('Needs points'),
  geometry: msg('Needs points or a figure with coordinates'),
  observations: msg('Needs total-station setups'),
  records: msg('Needs points, notes or a calculation'),
};

const CONTENT_KINDS = Object.keys(NO_CONTENTS_REASONS) as ExportFormat['contentKind'][];

function listEmptyKinds(scope: ExportScope): ExportFormat['contentKind'][] {
  return CONTENT_KINDS.filter(
    (contentKind) => listExportItems(scope, { contentKind }).length === 0,
  );
}

function findEmptyReason({ scope, isCalculationUnavailable }: LoadedScope): string | null {
  if (isCalculationUnavailable)
    return t('This calculation has no current result. Calculate it, then export.');
  if (scope.isSelection && scope.points.length === 0)
    return t('Select points on the Points tab, then export.');
  const hasContents = listEmptyKinds(scope).length < CONTENT_KINDS.length;
  return hasContents ? null : t('Capture or import points, or save a calculation, then export.');
}

function describeSubject({ calculation, isSelection, points }: ExportScope): string | null {
  if (calculation) return getCalculationName(calculation);
  return isSelection
    ? t('{count, plural, one {# selected point} other {# selected points}}', {
        count: points.length,
      })
    : null;
}

function FormatList({ scope }: { scope: ExportScope }): ReactElement {
  const { id: projectId, georeference, units } = useCurrentProject();
  const grid = useProjectGrid(georeference);
  const [openFormat, setOpenFormat] = useState<ExportFormat | null>(null);
  const staleNames = scope.summaries
    .filter(({ status }) => status === 'stale')
    .map(getCalculationName);
  // The PDF library loads while the user chooses. A failure shows when a PDF is built.
  useEffect(() => void Promise.allSettled([loadPdfModule()]), []);
  const emptyKinds = useMemo(() => listEmptyKinds(scope), [scope]);
  const isWholeProject = !scope.calculation && !scope.isSelection;
  return (
    <>
      {isWholeProject && staleNames.length > 0 && (
        <Notice
          status="info"
          message={t('Stale, so left out until calculated again: {staleNames}', {
            staleNames: formatNameList(staleNames),
          })}
        />
      )}
      <Column gap="none">
        <Text variant="label">
          {formatLabel(LENGTH_UNIT_NAMES[units.lengthUnit])}
          {grid?.code ? ` · ${describeCoordinateSystem(grid)}` : ''}
        </Text>
        {!scope.isSelection && (
          <ListRow
            title={t('Plan sheet')}
            detail={t('The site to scale with a title block, to print or send')}
            icon={MapIcon}
            onPress={() => router.navigate(getProjectRoute(projectId, 'plan-sheet'))}
          />
        )}
        {!scope.calculation && (
          <PhotoExportRow points={scope.isSelection ? scope.points : undefined} />
        )}
        {EXPORT_FORMATS.map((format) => {
          if (format.contentKind === 'observations' && !isWholeProject) return null;
          const isEmpty = emptyKinds.includes(format.contentKind);
          return (
            <ListRow
              key={format.id}
              title={formatLabel(format.label)}
              detail={
                isEmpty
                  ? formatLabel(NO_CONTENTS_REASONS[format.contentKind])
                  : formatLabel(format.purpose)
              }
              icon={format.icon}
              isDisabled={isEmpty}
              onPress={() => setOpenFormat(format)}
            />
          );
        })}
      </Column>
      {openFormat && (
        <ExportSheet
          scope={scope}
          format={openFormat}
          onChooseFormat={(formatId) =>
            setOpenFormat(EXPORT_FORMATS.find(({ id }) => id === formatId) ?? null)
          }
          onClose={() => setOpenFormat(null)}
        />
      )}
    </>
  );
}

export function ExportScreen(): ReactElement {
  const projectName = useCurrentProject().name;
  const loadedScope = useExportScope();
  const emptyReason = loadedScope && findEmptyReason(loadedScope);
  const valueIds = useMemo(
    () => ({ pointIds: loadedScope?.scope.points.map(({ id }) => id) }),
    [loadedScope],
  );
  return (
    <CurrentValuesGate
      valueIds={valueIds}
      screenTitle={t('Export')}
      noticeTitle={t('Part of this export is out of date')}
    >
      <Screen
        title={t('Export')}
        subtitle={(loadedScope && describeSubject(loadedScope.scope)) ?? projectName}
      >
        {!loadedScope && <Spinner />}
        {loadedScope && !loadedScope.scope.calculation && <UpdateNotice />}
        {emptyReason ? (
          <EmptyState icon={Share} title={t('Nothing to export')} message={emptyReason} />
        ) : (
          loadedScope && <FormatList scope={loadedScope.scope} />
        )}
      </Screen>
    </CurrentValuesGate>
  );
}
