import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { Fields } from '@/calculators/core/fields';
import { listLinkedPointIds } from '@/calculators/core/refreshLinks';
import { linkStoredInputs } from '@/calculators/propagation/linkStoredInputs';
import { planStoredLevels, type StoreRequest } from '@/calculators/propagation/storeOutputs';
import { useProjectWriter } from '@/features/currentProject/useProjectWriter';
import { useStore } from '@/features/data';
import type { SurveyPoint } from '@/model/point';
import type { Report } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import { formatCount, formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Row } from '@/ui/layout';
import { showErrorToast, showToast } from '@/ui/overlay/toast';
import { Text } from '@/ui/Text';

import type { CalculationEditor } from '../editor/useCalculationEditor';
import { useStoredOutputs } from '../nextStep/useStoredOutputs';
import { StorePointsSheet } from './StorePointsSheet';

interface StoreActionsProps {
  calculationId: string;
  fields: Fields;
  report: Report;
  editor: CalculationEditor;
  /** Further buttons for the same row. */
  children: ReactNode;
}

/** Stores a result's coordinates as project points, or writes its levels to them. */
export function StoreActions({
  calculationId,
  fields,
  report,
  editor,
  children,
}: StoreActionsProps): ReactElement {
  const store = useStore();
  const writeChanges = useProjectWriter();
  const [request, setRequest] = useState<StoreRequest | null>(null);
  const [levelledPoints, setLevelledPoints] = useState<SurveyPoint[] | null>(null);
  const storedCount = useStoredOutputs(calculationId).points.length;
  const failedCheck = report.checks.find(({ isPassed }) => !isPassed);
  const failure = failedCheck
    ? `${failedCheck.label} fails: ${formatRichText(failedCheck.detail, editor.format)}.`
    : null;

  const buildRequest = async (): Promise<StoreRequest> => {
    const { projectId, draft, updatedAt: time } = editor.getCalculation();
    const points = await store.getPoints(projectId);
    return {
      projectId,
      calculationId,
      points,
      inputPointIds: listLinkedPointIds(fields, draft),
      time,
    };
  };
  const reviewLevels = async (): Promise<void> => {
    const points = planStoredLevels(report.levels, await buildRequest());
    if (points.length > 0) setLevelledPoints(points);
    else showToast({ message: 'No levelled row has the name of a project point.' });
  };
  const savePoints = async (
    plannedPoints: SurveyPoint[],
    undoMessage: string,
  ): Promise<boolean> => {
    const typedDraft = editor.getCalculation().draft;
    const { draft, points } = linkStoredInputs(typedDraft, plannedPoints);
    const onUndo = (): void => {
      if (draft !== typedDraft && editor.getCalculation().draft === draft)
        editor.applyDraft(typedDraft);
    };
    if (!(await editor.autosave.saveNow())) {
      // The open sheet covers the calculator's own notice.
      const message = 'Nothing was stored, because the calculation could not be saved.';
      showErrorToast(message);
      return false;
    }
    const isSaved = await writeChanges({ points: { put: points } }, { undoMessage, onUndo });
    if (isSaved && draft !== typedDraft) editor.applyDraft(draft);
    return isSaved;
  };

  return (
    <>
      <Row isWrapping>
        {report.points.length > 0 && (
          <Button
            label={`Store ${formatCount(report.points.length, 'point')}`}
            icon={MapPinPlus}
            isExpanded
            onPress={async () => setRequest(await buildRequest())}
          />
        )}
        {report.levels.length > 0 && (
          <Button
            label="Write levels to points"
            icon={MapPinPlus}
            isExpanded
            onPress={reviewLevels}
          />
        )}
        {children}
      </Row>
      {storedCount > 0 && (
        <Text
          variant="label"
          align="center"
        >{`${formatCount(storedCount, 'project point')} came from this calculation`}</Text>
      )}
      {request && (
        <StorePointsSheet
          outputs={report.points}
          request={request}
          failure={failure}
          savePoints={(points) =>
            savePoints(points, `${formatCount(points.length, 'point')} stored`)
          }
          onClose={() => setRequest(null)}
        />
      )}
      {levelledPoints && (
        <ConfirmSheet
          title="Write levels to points"
          message={`${failure ? `${failure} ` : ''}This sets the elevation of ${formatNameList(levelledPoints.map(({ name }) => name))}.`}
          confirmLabel={failure ? 'Write anyway' : 'Write levels'}
          isDestructive={failure !== null}
          onConfirm={() =>
            savePoints(levelledPoints, `${formatCount(levelledPoints.length, 'level')} written`)
          }
          onClose={() => setLevelledPoints(null)}
        />
      )}
    </>
  );
}
