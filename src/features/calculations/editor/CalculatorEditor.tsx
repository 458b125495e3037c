import Save from 'lucide-react-native/icons/save';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { readStaleness } from '@/application/dependencies/readDependencies';
import { hasStaleValue } from '@/application/dependencies/staleness';
import { applyDraftEdit } from '@/calculators/core/editDraft';
import { formatLabel, t } from '@/core/message';
import { SaveGuard } from '@/features/autosave/SaveGuard';
import { describeSaveState } from '@/features/autosave/useAutosave';
import { useCurrentProject, useIsQuickProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { useFileExport } from '@/features/sharing/useFileExport';
import { StoredOutputNotice } from '@/features/updates/UpdateNotice';
import { useEnsureCurrent } from '@/features/updates/useEnsureCurrent';
import { useStaleness } from '@/features/updates/useStaleness';
import { CSV_MIME_TYPE } from '@/formats/csv/writeCsv';
import { buildFileName } from '@/formats/fileName';
import type { Suggestion } from '@/model/report';
import { renderReportCsv } from '@/reports/renderReportCsv';
import { Button, HeaderButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { showToast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/Screen';
import { ScrollArea } from '@/ui/ScrollArea';
import { Text } from '@/ui/Text';
import { createStyleHook, useIsWideLayout } from '@/ui/theme';

import { BuildingTabs } from '../building/BuildingTabs';
import { CalculatorInputs } from '../inputs/CalculatorInputs';
import { NextStepButton } from '../nextStep/NextStepButton';
import { SaveToProjectButton } from '../quick/SaveToProjectButton';
import { KnownArcNotice } from '../result/KnownArcNotice';
import { ResultLink } from '../result/ResultLink';
import { ResultView } from '../result/ResultView';
import { StoreActions } from '../result/StoreActions';
import { RoadTabs } from '../road/RoadTabs';
import { CalculatorMenu } from './CalculatorMenu';
import { DraftGridQuestion } from './DraftGridQuestion';
import { type EditorOptions, useCalculationEditor } from './useCalculationEditor';

/** The one screen that serves every calculator definition. */
export function CalculatorEditor(options: EditorOptions): ReactElement {
  const { calculationId, definition, createdAt } = options;
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const store = useStore();
  const { id: projectId, name: projectName } = useCurrentProject();
  const isQuick = useIsQuickProject();
  const exportFile = useFileExport();
  const editor = useCalculationEditor(options);
  const { form, autosave, format } = editor;
  const { draft, computedDraft, result } = form.values;
  const [wasOpenedWithResult] = useState(result !== null);
  const isSourceChanged = useStaleness().calculationIds.has(calculationId) && editor.isResultSaved;
  const ensureCurrent = useEnsureCurrent();
  const isEdited = result !== null && draft !== computedDraft;
  const staleReason = isEdited
    ? t('The inputs have changed. Calculate again.')
    : (isSourceChanged && t('Project data that it uses has changed.')) || null;
  const exportDisabledReason = result
    ? staleReason && t('The result is stale. {staleReason}', { staleReason })
    : t('Calculate first, then export.');

  /** Resolves to whether the result on screen is saved and current. An update restarts the editor. */
  const prepareResult = async (): Promise<boolean> => {
    if (!autosave.isSaved && !(await autosave.saveNow())) return false;
    const valueIds = { calculationIds: [calculationId] };
    if (!hasStaleValue(await readStaleness(store, projectId), valueIds)) return true;
    await ensureCurrent(valueIds);
    return false;
  };

  const exportCsv = async (): Promise<void> => {
    if (!result || !(await prepareResult())) return;
    void exportFile(() => ({
      name: buildFileName({
        projectName,
        type: definition.type,
        time: Date.now(),
        extension: 'csv',
      }),
      mimeType: CSV_MIME_TYPE,
      content: renderReportCsv(result.report, format),
    }));
  };
  const saveCalculation = async (): Promise<void> => {
    if ((autosave.isSaved && createdAt !== null) || (await autosave.saveNow()))
      showToast({ message: t('Saved in {projectName}', { projectName }) });
  };
  const applySuggestion = ({ edits }: Suggestion): void =>
    editor.applyDraft(
      edits.reduce(
        (editedDraft, edit) => applyDraftEdit(definition.fields, editedDraft, edit),
        draft,
      ),
      t('Change applied'),
    );

  const resultView = result && (
    <ResultView
      report={result.report}
      format={format}
      staleReason={staleReason}
      revealCount={editor.revealCount}
      onApplySuggestion={applySuggestion}
    >
      {isSourceChanged && !isEdited && (
        <Button label={t('Review update')} onPress={prepareResult} />
      )}
      {!staleReason && definition.type === 'area' && (
        <KnownArcNotice draft={draft} onApply={editor.applyDraft} />
      )}
      {!staleReason && editor.isResultSaved && <StoredOutputNotice calculationId={calculationId} />}
      {isQuick && result.report.points.length > 0 && (
        <Text variant="label" align="center">
          {t('Save to a project to store these points or stake them out.')}
        </Text>
      )}
      {!staleReason && !isQuick && (
        <StoreActions
          calculationId={calculationId}
          report={result.report}
          format={format}
          prepareResult={prepareResult}
        >
          <NextStepButton
            prepareResult={prepareResult}
            calculationId={calculationId}
            type={definition.type}
            draft={draft}
          />
        </StoreActions>
      )}
    </ResultView>
  );
  return (
    <Screen
      title={form.values.title.trim() || formatLabel(definition.label)}
      subtitle={describeSaveState(autosave, createdAt !== null)}
      isFullBleed
      headerActions={
        <>
          {isQuick ? (
            <SaveToProjectButton calculationId={calculationId} saveEntries={autosave.saveNow} />
          ) : (
            <HeaderButton icon={Save} label={t('Save')} variant="plain" onPress={saveCalculation} />
          )}
          <CalculatorMenu
            editor={editor}
            prepareResult={prepareResult}
            exportDisabledReason={exportDisabledReason}
          />
        </>
      }
      actions={
        <>
          <Button
            label={t('Export CSV')}
            icon={Share}
            disabledReason={exportDisabledReason}
            onPress={exportCsv}
          />
          <Button
            label={t('Calculate')}
            variant="primary"
            isExpanded
            onPress={editor.calculateResult}
          />
        </>
      }
    >
      <SaveGuard autosave={autosave} />
      <View style={styles.panes}>
        <ScrollArea>
          <RoadTabs calculationId={calculationId} definition={definition} editor={editor} />
          <BuildingTabs calculationId={calculationId} definition={definition} editor={editor} />
          {!isWide && wasOpenedWithResult && result && (
            <ResultLink
              report={result.report}
              format={format}
              isStale={staleReason !== null}
              onPress={editor.revealResult}
            />
          )}
          <CalculatorInputs
            definition={definition}
            editor={editor}
            autoFocus={isQuick && createdAt === null}
          />
          {!isWide && resultView}
        </ScrollArea>
        {isWide && (
          <View style={styles.resultPane}>
            <ScrollArea>
              {resultView ?? (
                <EmptyState
                  icon={getCalculatorIcon(definition.type)}
                  title={t('No result yet')}
                  message={t('Fill in the inputs and choose Calculate.')}
                />
              )}
            </ScrollArea>
          </View>
        )}
      </View>
      {editor.revealCount > 0 && computedDraft && (
        <DraftGridQuestion
          definition={definition}
          draft={computedDraft}
          onAnswered={editor.calculateResult}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  resultPane: { flex: 1, borderLeftWidth: 1, borderColor: colors.rule },
}));
