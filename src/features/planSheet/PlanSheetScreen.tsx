import { useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { listPlanGeometry } from '@/application/geometry/readPlanContents';
import { includeIf, sortByKey } from '@/core/lists';
import { msg, t } from '@/core/message';
import { useAutosave } from '@/features/autosave/useAutosave';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useProjects, useSettings, useStore } from '@/features/data';
import { useProjectView } from '@/features/map/useProjectView';
import { createPlanPdf } from '@/features/pdf/pdfFiles';
import { SaveToDeviceButton } from '@/features/sharing/SaveToDeviceButton';
import type { FileDestination } from '@/features/sharing/useFileDelivery';
import { useFileExport } from '@/features/sharing/useFileExport';
import { CurrentValuesGate } from '@/features/updates/CurrentValuesGate';
import { DEFAULT_SHEET_OPTIONS, type SheetOptions } from '@/model/planSheet';
import type { Project } from '@/model/project';
import type { PaperSize } from '@/model/settings';
import { formatRichText } from '@/quantities/formatQuantity';
import { formatNameList } from '@/quantities/formatText';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ScrollArea } from '@/ui/ScrollArea';
import { Spinner } from '@/ui/Spinner';
import { createStyleHook, useIsWideLayout } from '@/ui/theme';

import { SheetContentOptions } from './SheetContentOptions';
import { SheetExtentChoice } from './SheetExtentChoice';
import { SheetLayoutOptions } from './SheetLayoutOptions';
import { SheetPreview } from './SheetPreview';
import { SheetTitleOptions } from './SheetTitleOptions';
import { usePlanPreview } from './usePlanPreview';

const TABS = [
  { value: 'layout', label: msg('Sheet') },
  { value: 'contents', label: msg('Contents') },
  { value: 'title', label: msg('Title block') },
] as const;
const OPTIONS_WIDTH = 400;
const MIN_OPTIONS_HEIGHT = 180;

/** A project's first plan takes the paper, firm and surveyor of the latest project that has a plan. */
function createSheetOptions(projects: readonly Project[], paperSize: PaperSize): SheetOptions {
  const lastOptions = sortByKey(projects, ({ updatedAt }) => -updatedAt)
    .flatMap(({ view }) => view?.sheetOptions ?? [])
    .at(0);
  const { firm = '', surveyor = '' } = lastOptions?.titleFields ?? {};
  const paper = lastOptions?.paper ?? (paperSize === 'a4' ? 'a3' : 'tabloid');
  return { ...DEFAULT_SHEET_OPTIONS, paper, titleFields: { firm, surveyor } };
}

function PlanSheetEditor({
  geometry,
  initialOptions,
}: {
  geometry: ProjectGeometry;
  initialOptions: SheetOptions;
}): ReactElement {
  const styles = useStyles();
  const project = useCurrentProject();
  const settings = useSettings();
  const format = useDisplayFormat();
  const { readAsset } = useServices();
  const exportFile = useFileExport();
  const isWide = useIsWideLayout();
  const [, updateView] = useProjectView();
  const [options, setOptions] = useState(initialOptions);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('layout');
  const [requestedIndex, setRequestedIndex] = useState(0);
  const autosave = useAutosave(options, (sheetOptions) => updateView(() => ({ sheetOptions })));
  const { outcome, sheet, sheetIndex, isUpdating } = usePlanPreview(
    geometry,
    options,
    requestedIndex,
  );

  const failure = outcome && !outcome.ok ? formatRichText(outcome.errors[0].message, format) : null;
  const staleNames = geometry.figures.flatMap(({ isStale, name }) => (isStale ? name : []));
  const warnings = [
    ...includeIf(
      staleNames.length > 0,
      t('Stale, so left out until calculated again: {staleNames}', {
        staleNames: formatNameList(staleNames),
      }),
    ),
    ...(outcome?.ok ? outcome.warnings : []).map(({ message }) => formatRichText(message, format)),
  ];
  const disabledReason = isUpdating ? t('The plan is being drawn') : failure;
  const sendFile = (destination: FileDestination): void => {
    if (outcome?.ok)
      void exportFile(
        (jobOptions) => createPlanPdf(outcome.value, { project, settings, readAsset, jobOptions }),
        destination,
      );
  };
  const optionsProps = {
    options,
    onChange: (changes: Partial<SheetOptions>) => setOptions((last) => ({ ...last, ...changes })),
  };
  return (
    <Screen
      title={t('Plan sheet')}
      subtitle={project.name}
      isFullBleed
      actions={
        <>
          <SaveToDeviceButton disabledReason={disabledReason} onPress={() => sendFile('device')} />
          <Button
            label={t('Export PDF')}
            icon={Share}
            variant="primary"
            isExpanded
            disabledReason={disabledReason}
            onPress={() => sendFile('shareSheet')}
          />
        </>
      }
    >
      <View style={[styles.pane, isWide && styles.widePanes]}>
        <View style={styles.preview}>
          {!outcome && <Spinner />}
          {failure ? (
            <ScrollArea>
              <Notice status="danger" message={failure} />
            </ScrollArea>
          ) : null}
          {outcome?.ok && sheet && (
            <SheetPreview
              sheets={outcome.value}
              sheet={sheet}
              sheetIndex={sheetIndex}
              onChangeSheet={setRequestedIndex}
            />
          )}
        </View>
        <View style={isWide ? styles.sideOptions : styles.lowerOptions}>
          <ScrollArea>
            {autosave.errorMessage ? (
              <Notice status="danger" message={autosave.errorMessage} />
            ) : null}
            {warnings.length > 0 && <Notice status="warning" message={warnings.join('\n\n')} />}
            <Choice
              role="tab"
              label={t('Plan options')}
              options={TABS}
              value={tab}
              onChange={setTab}
            />
            {tab === 'layout' && (
              <SheetLayoutOptions
                {...optionsProps}
                omittedCount={sheet ? sheet.omittedLevelCount + sheet.omittedLabelCount : 0}
              />
            )}
            {tab === 'layout' && <SheetExtentChoice {...optionsProps} figures={geometry.figures} />}
            {tab === 'contents' && (
              <SheetContentOptions {...optionsProps} figures={geometry.figures} />
            )}
            {tab === 'title' && <SheetTitleOptions {...optionsProps} />}
          </ScrollArea>
        </View>
      </View>
    </Screen>
  );
}

export function PlanSheetScreen(): ReactElement {
  const store = useStore();
  const { id, updatedAt, view } = useCurrentProject();
  const { paperSize } = useSettings();
  const projects = useProjects().data;
  // Saving the options leaves `updatedAt` as it is, and so reads nothing again.
  const geometry = useQuery({
    queryKey: ['planGeometry', id, updatedAt],
    queryFn: () => listPlanGeometry(store, id),
    gcTime: 0,
    throwOnError: true,
  }).data;
  if (!geometry || !projects)
    return (
      <Screen title={t('Plan sheet')}>
        <Spinner />
      </Screen>
    );
  return (
    <CurrentValuesGate
      valueIds={{ pointIds: [...geometry.stalePointIds] }}
      screenTitle={t('Plan sheet')}
      noticeTitle={t('Part of this plan is out of date')}
    >
      <PlanSheetEditor
        geometry={geometry}
        initialOptions={view?.sheetOptions ?? createSheetOptions(projects, paperSize)}
      />
    </CurrentValuesGate>
  );
}

const useStyles = createStyleHook(() => ({
  pane: { flex: 1 },
  preview: { flex: 1, overflow: 'hidden' },
  // The preview gives way when the keyboard opens.
  lowerOptions: { flex: 1, minHeight: MIN_OPTIONS_HEIGHT },
  widePanes: { flexDirection: 'row-reverse' },
  sideOptions: { width: OPTIONS_WIDTH },
}));
