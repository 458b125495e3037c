import { useQuery } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import * as z from 'zod/mini';

import { runJob } from '@/core/job';
import { t } from '@/core/message';
import { createSurfaceSampler } from '@/domain/surface/sampleSurface';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { QueryFallbackScreen } from '@/features/shell/MessageScreen';
import type { Dataset } from '@/model/dataset';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';

import { DepthField, describeDepth } from './DepthField';
import { StakeoutFrame } from './StakeoutFrame';
import { usePegParameter } from './usePegParameter';

const depthSchema = z.number();

interface DepthSheetProps {
  depth: number;
  onApply: (depth: number) => void;
  onClose: () => void;
}

function DepthSheet({ depth, onApply, onClose }: DepthSheetProps): ReactElement {
  const form = useNumberForm(
    { depth: { kind: 'length', isOptional: true, initialValue: depth || null } },
    (values) => {
      onClose();
      onApply(values.depth ?? 0);
    },
  );
  const action = (
    <Button label={t('Apply')} variant="primary" isExpanded onPress={form.submitForm} />
  );
  return (
    <Sheet title={t('Level to stake')} actions={action} onClose={onClose}>
      <DepthField form={form} />
    </Sheet>
  );
}

export function SurfaceStakeout({
  dataset,
}: {
  dataset: Dataset & { kind: 'surface' };
}): ReactElement {
  const format = useDisplayFormat();
  const [depth, setDepth] = usePegParameter('pegSettings', dataset.id, depthSchema, 0);
  const [isEditing, setIsEditing] = useState(false);
  const samplerQuery = useQuery({
    queryKey: ['surfaceSampler', dataset.id, dataset.revision],
    queryFn: ({ signal }) => runJob(createSurfaceSampler(dataset.content), { signal }),
  });
  if (!samplerQuery.data) return <QueryFallbackScreen query={samplerQuery} />;
  const depthLabel = describeDepth(depth, format) ?? t('At design level');
  return (
    <StakeoutFrame
      target={{
        link: { kind: 'surface', datasetId: dataset.id, depth },
        name: dataset.name,
        design: { kind: 'surface', sampleElevation: samplerQuery.data, depth },
      }}
      subtitle={t('Cut or fill to the surface')}
    >
      <Button
        label={depthLabel}
        accessibilityLabel={t('{depthLabel}, change depth', { depthLabel })}
        icon={Pencil}
        isExpanded
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DepthSheet depth={depth} onApply={setDepth} onClose={() => setIsEditing(false)} />
      )}
    </StakeoutFrame>
  );
}
