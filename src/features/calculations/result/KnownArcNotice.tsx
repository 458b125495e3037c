import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { readKnownArcs } from '@/application/calculations/readKnownArcs';
import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import type { Draft } from '@/model/draft';
import { formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

interface KnownArcNoticeProps {
  draft: Draft;
  onApply: (draft: Draft, undoMessage: string) => void;
}

/** Offers the arcs that the project knows between the corners of an Area. */
export function KnownArcNotice({ draft, onApply }: KnownArcNoticeProps): ReactElement | null {
  const store = useStore();
  const projectId = useCurrentProject().id;
  const { data } = useQuery({
    queryKey: ['dependencies', projectId, 'knownArcs', draft],
    queryFn: () => readKnownArcs(store, projectId, draft),
  });
  if (!data?.arcs.length) return null;
  const count = data.arcs.length;
  const sides = formatNameList(
    data.arcs.map(({ fromName, toName }) => t('{fromName} to {toName}', { fromName, toName })),
  );
  return (
    <Notice
      status="warning"
      message={t(
        '{count, plural, one {The side {sides} is an arc in the parcel, and is straight here.} other {The sides {sides} are arcs in the parcel, and are straight here.}}',
        { count, sides },
      )}
    >
      <Button
        label={t('{count, plural, one {Use the arc} other {Use the arcs}}', { count })}
        onPress={() => onApply(data.draft, t('Change applied'))}
      />
    </Notice>
  );
}
