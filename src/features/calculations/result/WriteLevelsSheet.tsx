import { type ReactElement, useState } from 'react';

import { type LevelMatch, type LevelMatches } from '@/application/calculations/planLevelStorage';
import { t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { describePointChange } from '@/features/updates/describePointChange';
import { formatQuantity } from '@/quantities/formatQuantity';
import { formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { type ChecklistItem, OutputChecklist } from './OutputChecklist';

const MAX_UNMATCHED_NAME_COUNT = 20;

interface WriteLevelsSheetProps {
  levelMatches: LevelMatches;
  /** Describes a failed check, which the user must accept. */
  failure: string | null;
  saveLevels: (omittedKeys: string[], levelCount: number) => Promise<boolean>;
  onClose: () => void;
}

export function WriteLevelsSheet({
  levelMatches,
  failure,
  saveLevels,
  onClose,
}: WriteLevelsSheetProps): ReactElement {
  const { matches, unmatchedNames, withdrawals, defaultOmittedKeys } = levelMatches;
  const format = useDisplayFormat();
  const [omittedKeys, setOmittedKeys] = useState(defaultOmittedKeys);
  const levelCount = matches.length - omittedKeys.length;
  const formatLevel = (value: number | null): string =>
    value === null ? t('none') : formatQuantity({ kind: 'length', value }, format);

  const describeMatch = ({
    level: { key, z, conflictingZ, isBenchmark },
    point,
  }: LevelMatch): ChecklistItem => ({
    key,
    title: point.name,
    detail: t('Elevation {before} → {after}', {
      before: formatLevel(point.z),
      after: formatLevel(z),
    }),
    warning:
      conflictingZ === undefined
        ? isBenchmark && t('Benchmark: this level was typed, not measured')
        : t('Also read as {level}', { level: formatLevel(conflictingZ) }),
  });

  const writeButton = (
    <Button
      label={failure ? t('Write anyway') : t('Write levels')}
      variant={failure ? 'danger' : 'primary'}
      isExpanded
      disabledReason={levelCount + withdrawals.length === 0 ? t('No level is left to write') : null}
      onPress={async () => (await saveLevels(omittedKeys, levelCount)) && onClose()}
    />
  );

  return (
    <Sheet title={t('Write levels to points')} actions={writeButton} onClose={onClose}>
      {failure && (
        <Notice status="danger" title={failure} message={t('These levels may be wrong.')} />
      )}
      {unmatchedNames.length > 0 && (
        <Notice
          status="warning"
          message={t('Not written, because no project point has the name: {names}', {
            names: formatNameList(unmatchedNames, MAX_UNMATCHED_NAME_COUNT),
          })}
        />
      )}
      {withdrawals.length > 0 && (
        <Notice
          status="warning"
          title={t('No longer in this run')}
          message={withdrawals
            .map((change) => `${change.before.name}: ${describePointChange(change, format)}`)
            .join('\n')}
        />
      )}
      <OutputChecklist
        items={matches}
        describeItem={describeMatch}
        omittedKeys={omittedKeys}
        onChange={setOmittedKeys}
      />
    </Sheet>
  );
}
