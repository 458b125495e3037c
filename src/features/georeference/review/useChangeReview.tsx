import { type ReactElement, useState } from 'react';

import type { GeoreferenceEdit } from '@/application/georeference/georeferenceEdit';
import {
  type GeoreferenceAnswers,
  planGeoreferenceChange,
} from '@/application/georeference/planGeoreferenceChange';
import {
  type GeoreferencePreview,
  needsGeoreferenceReview,
  previewGeoreferenceChange,
} from '@/application/georeference/previewGeoreferenceChange';
import { t } from '@/core/message';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { describeReadError, useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import type { CoordinateSystem } from '@/model/georeference';
import { runWithProgress } from '@/ui/overlay/runWithProgress';
import { dismissToast, showErrorToast } from '@/ui/overlay/toast';

import { ChangeReviewSheet } from './ChangeReviewSheet';

export interface ChangeRequest {
  /** The question that heads the review. */
  title: string;
  undoMessage: string;
  edit: GeoreferenceEdit;
  onApplied?: () => void;
}

export function createSystemRequest(system: CoordinateSystem): ChangeRequest {
  return {
    title: t('Change to {name}?', { name: getSystemName(system) }),
    undoMessage: t('Coordinate system changed'),
    edit: { kind: 'system', system },
  };
}

type OpenChange = ChangeRequest & { preview: GeoreferencePreview };

interface ChangeReview {
  /** Shows the effect of a change and applies it in one write with undo. */
  reviewChange(request: ChangeRequest): Promise<void>;
  /** The open review, which the caller renders. */
  sheet: ReactElement | null;
}

export function useChangeReview(): ChangeReview {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const writeCorrection = useCorrectionWriter();
  const [openChange, setOpenChange] = useState<OpenChange | null>(null);

  async function applyChange(
    { edit, preview, undoMessage, onApplied }: OpenChange,
    answers: GeoreferenceAnswers,
  ): Promise<void> {
    const request = { ...answers, edit, preview };
    setOpenChange(null);
    const isSaved = await writeCorrection(
      (_, jobOptions) => planGeoreferenceChange(store, projectId, request, jobOptions),
      { undoMessage, isPreviewed: true },
    );
    if (isSaved) onApplied?.();
  }

  async function reviewChange(request: ChangeRequest): Promise<void> {
    // Undoing an earlier write now would invalidate the effect that the review shows.
    dismissToast();
    try {
      const preview = await runWithProgress(t('Working out the effect'), (jobOptions) =>
        previewGeoreferenceChange(store, projectId, request.edit, jobOptions),
      );
      if (!preview) return;
      if (needsGeoreferenceReview(preview)) setOpenChange({ ...request, preview });
      else await applyChange({ ...request, preview }, {});
    } catch (error) {
      showErrorToast(describeReadError(error));
    }
  }

  const sheet = openChange && (
    <ChangeReviewSheet
      title={openChange.title}
      preview={openChange.preview}
      onApply={(answers) => applyChange(openChange, answers)}
      onClose={() => setOpenChange(null)}
    />
  );
  return { reviewChange, sheet };
}
