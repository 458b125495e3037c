import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';

import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { useSettings, useStore } from '@/features/data';
import { useViewRecorder } from '@/features/map/useProjectView';
import { SaveToDeviceButton } from '@/features/sharing/SaveToDeviceButton';
import type { FileDestination } from '@/features/sharing/useFileDelivery';
import { useFileExport } from '@/features/sharing/useFileExport';
import { DEFAULT_DXF_OPTIONS } from '@/model/projectView';
import { formatRichText } from '@/quantities/formatQuantity';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';
import { runAfterDismissal } from '@/ui/dialogQueue';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';
import { Pager } from '@/ui/Pager';
import { ProgressBar } from '@/ui/ProgressBar';
import { Sheet } from '@/ui/Sheet';
import { SPACING } from '@/ui/theme';
import { Toggle } from '@/ui/Toggle';
import { usePage } from '@/ui/usePage';

import { buildReportPdf } from './buildExportFile';
import { DrawingToggles } from './DrawingToggles';
import type { ExportFormat } from './exportFormats';
import { type ExportScope, listExportItems } from './exportItems';
import { NO_CONTENTS, usePreparationStore, usePreparedFile } from './usePreparedFile';

interface ExportSheetProps {
  scope: ExportScope;
  format: ExportFormat;
  onChooseFormat: (formatId: ExportFormat['id']) => void;
  onClose: () => void;
}

/** In the bar's padding, so that the rows do not move under a finger when it appears. */
const PROGRESS_STYLE = { position: 'absolute', top: -SPACING.md, left: 0, right: 0 } as const;

/** A shorter list is as quick to change row by row. */
const MIN_BULK_ITEM_COUNT = 3;
const ITEMS_PER_PAGE = 12;

function PreparationBar(): ReactElement | null {
  const percent = usePreparationStore((state) => state.percent);
  return percent === null ? null : (
    <Column style={PROGRESS_STYLE}>
      <ProgressBar label={t('Preparing the file')} fraction={percent / 100} />
    </Column>
  );
}

/** Chooses the contents of one file, and shows what its format cannot hold before it is shared. */
export function ExportSheet({
  scope,
  format,
  onChooseFormat,
  onClose,
}: ExportSheetProps): ReactElement {
  const store = useStore();
  const project = useCurrentProject();
  const settings = useSettings();
  const displayFormat = useDisplayFormat();
  const { readAsset } = useServices();
  const exportFile = useFileExport();
  const allItems = useMemo(() => listExportItems(scope, format), [scope, format]);
  const itemPage = usePage(
    // Drawings precede calculations, so that they are on the first page of a long job.
    sortByKey(allItems, ({ figure }) => Number(Boolean(figure?.calculationType))),
    ITEMS_PER_PAGE,
  );
  const [excludedIds, setExcludedIds] = useState(() =>
    scope.isSelection ? allItems.filter(({ kind }) => kind !== 'points').map(({ id }) => id) : [],
  );
  const recordView = useViewRecorder();
  const [dxfOptions, setDxfOptions] = useState(project.view?.dxfOptions ?? DEFAULT_DXF_OPTIONS);
  const [shouldNumberPoints, setShouldNumberPoints] = useState(false);
  const request = useMemo(() => {
    const items = allItems.filter(({ id }) => !excludedIds.includes(id));
    return {
      store,
      project,
      settings,
      readAsset,
      scope,
      format,
      items,
      dxfOptions,
      shouldNumberPoints,
    };
  }, [
    store,
    project,
    settings,
    readAsset,
    scope,
    format,
    allItems,
    excludedIds,
    dxfOptions,
    shouldNumberPoints,
  ]);
  // A report has no limitations to show, so it is built only once its contents are chosen.
  const isReport = format.id === 'pdf';
  const { isPreparing, ...preparedFile } = usePreparedFile(isReport ? null : request);
  const outcome = request.items.length === 0 ? NO_CONTENTS : preparedFile.outcome;

  const failure =
    outcome && !outcome.ok ? formatRichText(outcome.errors[0].message, displayFormat) : null;
  const limitations = (outcome?.ok ? outcome.warnings : []).map(({ message }) =>
    formatRichText(message, displayFormat),
  );
  const hasFormulaText = outcome?.ok && outcome.warnings.some(({ code }) => code === 'formulaText');
  const toggleItem = (id: string): void =>
    setExcludedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  const disabledReason = isPreparing ? t('The file is being prepared') : failure;
  const sendFile = (destination: FileDestination): void => {
    onClose();
    if (format.contentKind === 'geometry') recordView({ dxfOptions });
    runAfterDismissal(
      () =>
        void exportFile(
          (jobOptions) => (outcome?.ok ? outcome.value : buildReportPdf(request, jobOptions)),
          destination,
        ),
    );
  };

  return (
    <Sheet
      title={t('Export {label}', { label: format.label })}
      onClose={onClose}
      actions={
        <Column gap="sm" isExpanded>
          <PreparationBar />
          <SaveToDeviceButton disabledReason={disabledReason} onPress={() => sendFile('device')} />
          <Button
            label={t('Export')}
            accessibilityLabel={t('Export {label}', { label: format.label })}
            icon={Share}
            variant="primary"
            disabledReason={disabledReason}
            onPress={() => sendFile('shareSheet')}
          />
        </Column>
      }
    >
      {failure ? <Notice status="danger" message={failure} /> : null}
      {limitations.length > 0 && (
        <Notice
          status="warning"
          title={t('Before you send it')}
          message={limitations.join('\n\n')}
        />
      )}
      {hasFormulaText && (
        <Button label={t('Use the full CSV instead')} onPress={() => onChooseFormat('fullCsv')} />
      )}
      {allItems.length >= MIN_BULK_ITEM_COUNT && (
        <Button
          label={request.items.length > 0 ? t('Clear all') : t('Select all')}
          onPress={() =>
            setExcludedIds(request.items.length > 0 ? allItems.map(({ id }) => id) : [])
          }
        />
      )}
      <Pager label={t('contents')} {...itemPage.pagerProps} />
      <Column gap="none">
        {itemPage.items.map(({ id, title, detail }) => (
          <OptionRow
            key={id}
            title={title}
            detail={detail}
            isChecked={!excludedIds.includes(id)}
            onPress={() => toggleItem(id)}
          />
        ))}
      </Column>
      {(format.id === 'pnezd' || format.id === 'penzd') && (
        <Toggle
          label={t('Number the points')}
          hint={t('Civil 3D takes only whole numbers. Each name goes after its code.')}
          value={shouldNumberPoints}
          onChange={setShouldNumberPoints}
        />
      )}
      <DrawingToggles
        format={format}
        items={request.items}
        options={dxfOptions}
        onChange={setDxfOptions}
      />
    </Sheet>
  );
}
