import { type ReactElement, useCallback, useState } from 'react';

import {
  createDefaultStoreChoice,
  getNamingMode,
  planStoredPoints,
  type StoreChoice,
  type StoredRow,
  type StoreSource,
} from '@/application/calculations/planStoredPoints';
import { hasSameCoordinates, type PointChange } from '@/application/review/describeChanges';
import { appendToGroup } from '@/core/lists';
import { formatLabel, msg, t } from '@/core/message';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useSettings } from '@/features/data';
import { useJobResult } from '@/features/data/useJobResult';
import { NAME_CONFLICT_OPTIONS } from '@/features/forms/options';
import { describePosition } from '@/features/points/describePosition';
import { describePointChange } from '@/features/updates/describePointChange';
import { MAX_POINT_CODE_LENGTH } from '@/model/point';
import type { OutputPoint } from '@/model/report';
import { formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Notice } from '@/ui/Notice';
import { Pair } from '@/ui/Pair';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';

import { type ChecklistItem, OutputChecklist } from './OutputChecklist';

const MAX_TYPED_NAME_LENGTH = 30;

const NAME_LABELS = { name: msg('Name'), series: msg('First name'), prefix: msg('Name prefix') };

interface StorePointsSheetProps {
  source: StoreSource;
  /** Describes a failed check, which the user must accept. */
  failure: string | null;
  savePoints: (choice: StoreChoice, pointCount: number) => Promise<boolean>;
  onClose: () => void;
}

export function StorePointsSheet({
  source,
  failure,
  savePoints,
  onClose,
}: StorePointsSheetProps): ReactElement | null {
  const format = useDisplayFormat();
  const { crew } = useSettings();
  const [choice, setChoice] = useState(() => createDefaultStoreChoice(source, crew));
  const [isNameEdited, setIsNameEdited] = useState(false);
  const plan = useJobResult(
    useCallback(
      function* () {
        return { ...(yield* planStoredPoints(source, choice)), choice };
      },
      [source, choice],
    ),
  );
  if (!plan) return null;
  const { rows, conflictingNames, detachedPoints } = plan;
  const namingMode = getNamingMode(source, choice);
  const rowsByKey = new Map<string, StoredRow[]>();
  for (const row of rows) appendToGroup(rowsByKey, row.output.key, row);

  const changeName = (nameText: string): void => {
    setIsNameEdited(true);
    setChoice({ ...choice, nameText, updatesEarlierPoints: false });
  };
  const changeMode = (mode: 'update' | 'add'): void => {
    setIsNameEdited(false);
    setChoice({ ...choice, nameText: '', updatesEarlierPoints: mode === 'update' });
  };
  const describeOutput = (output: OutputPoint): ChecklistItem => {
    const outputRows = rowsByKey.get(output.key) ?? [];
    const position = describePosition(
      outputRows[0]?.after ?? { ...output, observation: null },
      format,
    );
    const changes = outputRows.filter(
      ({ before, after }) =>
        before && !(hasSameCoordinates(before, after) && before.code === after.code),
    );
    return {
      key: output.key,
      title: outputRows.map(({ after }) => after.name).join(', ') || output.name,
      detail:
        source.definition.outputKind === 'unnamed' && outputRows.length > 0
          ? `${output.name} · ${position}`
          : position,
      warning:
        changes.map((row) => describePointChange(row as PointChange, format)).join('\n') ||
        undefined,
    };
  };

  const emptyReason = rows.length === 0 ? t('No point is left to store') : null;
  const storeButton = (
    <Button
      label={failure ? t('Store anyway') : t('Store')}
      variant={failure ? 'danger' : 'primary'}
      isExpanded
      disabledReason={plan.choice === choice ? emptyReason : t('The list is still being updated')}
      onPress={async () => (await savePoints(choice, rows.length)) && onClose()}
    />
  );

  return (
    <Sheet
      title={t('Store {count, plural, one {# point} other {# points}}', { count: rows.length })}
      actions={storeButton}
      onClose={onClose}
    >
      {failure && (
        <Notice status="danger" title={failure} message={t('These coordinates may be wrong.')} />
      )}
      {source.earlierPoints.length > 0 && (
        <Choice
          label={t('Stored before: {names}', {
            names: formatNameList(source.earlierPoints.map(({ name }) => name)),
          })}
          hint={
            detachedPoints.length > 0
              ? t('The earlier points stay where they are, and no longer follow this calculation.')
              : undefined
          }
          options={[
            { value: 'add', label: t('New points') },
            { value: 'update', label: t('Update those') },
          ]}
          value={choice.updatesEarlierPoints ? 'update' : 'add'}
          onChange={changeMode}
        />
      )}
      <Pair>
        <TextField
          label={formatLabel(NAME_LABELS[namingMode])}
          autoCorrect={false}
          maxLength={MAX_TYPED_NAME_LENGTH}
          value={
            isNameEdited || namingMode === 'prefix' ? choice.nameText : (rows[0]?.after.name ?? '')
          }
          onChangeText={changeName}
        />
        <TextField
          label={t('Code')}
          autoCorrect={false}
          maxLength={MAX_POINT_CODE_LENGTH}
          value={choice.code}
          onChangeText={(code) => setChoice({ ...choice, code })}
        />
      </Pair>
      {conflictingNames.length > 0 && (
        <Choice
          label={t('Already in this project: {names}', { names: formatNameList(conflictingNames) })}
          hint={formatLabel(
            NAME_CONFLICT_OPTIONS.find(({ value }) => value === choice.conflictPolicy)?.detail ??
              '',
          )}
          options={NAME_CONFLICT_OPTIONS}
          value={choice.conflictPolicy}
          onChange={(conflictPolicy) => setChoice({ ...choice, conflictPolicy })}
        />
      )}
      <OutputChecklist
        items={source.outputs}
        describeItem={describeOutput}
        omittedKeys={choice.omittedKeys}
        onChange={(omittedKeys) => setChoice({ ...choice, omittedKeys })}
      />
    </Sheet>
  );
}
