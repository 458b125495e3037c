import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { type MergeAnalysis, type MergeRequest } from '@/application/merge/analyseMerge';
import type { RenamedPoint } from '@/application/merge/assignPointNames';
import {
  type Difference,
  getMergeChoice,
  type MergeChoice,
  type MergeChoices,
} from '@/application/merge/groupDifferences';
import { isMergeEmpty } from '@/application/merge/planMerge';
import { t } from '@/core/message';
import { DuplicateTable } from '@/features/points/DuplicateTable';
import { SettingRow } from '@/features/tables/Question';
import { MAX_CREW_NAME_LENGTH } from '@/model/crew';
import { formatDateTime } from '@/quantities/formatText';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { NameSheet } from '@/ui/NameSheet';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { countAdditions } from './describeRecords';
import { DifferenceList } from './DifferenceList';
import { MergeGridQuestion } from './MergeGridQuestion';
import type { MergePreview } from './useMerge';

interface MergePreviewScreenProps extends MergePreview {
  onChooseFile: () => void;
  onChangeRequest: (change: Partial<MergeRequest>) => Promise<void>;
  onChoose: (differences: readonly Difference[], choice: MergeChoice) => void;
  onMerge: () => void;
}

function findDisabledReason(analysis: MergeAnalysis, choices: MergeChoices): string | null {
  const { gridDifference, request, differences } = analysis;
  if (gridDifference && gridDifference !== 'unset' && !request.gridChoice)
    return t('First answer the question about the grid');
  const count = differences.filter((difference) => !getMergeChoice(difference, choices)).length;
  if (count > 0)
    return t('First choose what to keep of {count, plural, one {# record} other {# records}}', {
      count,
    });
  return isMergeEmpty(analysis) ? t('There is nothing to merge') : null;
}

function RenamedPoints({
  title,
  hint,
  rows,
}: {
  title: string;
  hint: string;
  rows: RenamedPoint[];
}): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <Text color="mutedText">{hint}</Text>
      <DuplicateTable label={title} rows={rows} />
    </Section>
  );
}

export function MergePreviewScreen({
  archive,
  analysis,
  choices,
  resolution,
  isResolving,
  onChoose,
  onChooseFile,
  onChangeRequest,
  onMerge,
}: MergePreviewScreenProps): ReactElement {
  const { request, differences, local } = analysis;
  const [isNaming, setIsNaming] = useState(false);
  const additions = countAdditions(resolution);
  const conflicts = differences.filter(({ status }) => status !== 'changedThere');
  const updates = differences.filter(({ status }) => status === 'changedThere');
  const actions = (
    <>
      <Button label={t('Change file')} onPress={onChooseFile} />
      <Button
        label={t('Merge')}
        variant="primary"
        isExpanded
        disabledReason={
          isResolving ? t('Comparing the projects') : findDisabledReason(analysis, choices)
        }
        onPress={onMerge}
      />
    </>
  );
  return (
    <Screen title={t('Merge')} subtitle={local.project.name} actions={actions}>
      <MergeGridQuestion
        analysis={analysis}
        onChange={(gridChoice) => onChangeRequest({ gridChoice })}
      />
      {analysis.isOutdated && (
        <Notice
          status="warning"
          title={t('This is an older backup')}
          message={t(
            'You have merged a later one from this crew. Their later work shows here as deleted or changed.',
          )}
        />
      )}
      {isMergeEmpty(analysis) && (
        <Notice
          status="success"
          title={t('There is nothing to merge')}
          message={t('This project already has the work in this backup.')}
        />
      )}
      <DifferenceList
        title={t('{count, plural, one {# record needs} other {# records need}} your choice', {
          count: conflicts.length,
        })}
        differences={conflicts}
        choices={choices}
        onChoose={onChoose}
      />
      <Column gap="none">
        <ListRow
          title={t('Their crew')}
          detail={request.crewName}
          accessory={
            <IconButton label={t('Rename')} icon={Pencil} onPress={() => setIsNaming(true)} />
          }
          onPress={() => setIsNaming(true)}
        />
        <SettingRow
          title={t('Their project')}
          options={archive.projects.map((contents) => ({
            label: `${contents.project.name} · ${formatDateTime(contents.project.updatedAt)}`,
            isSelected: contents === request.contents,
            onSelect: () => void onChangeRequest({ contents, gridChoice: undefined }),
          }))}
        />
      </Column>
      {additions.length > 0 && (
        <Section title={t('Added to this project')}>
          {additions.map(([label, count]) => (
            <Row key={label}>
              <Column isExpanded>
                <Text>{label}</Text>
              </Column>
              <Text variant="heading">{t('{count, number}', { count })}</Text>
            </Row>
          ))}
        </Section>
      )}
      <RenamedPoints
        title={t('{count, plural, one {# mark} other {# marks}} observed twice', {
          count: resolution.checks.length,
        })}
        hint={t('Both observations are kept. Their work stays on theirs.')}
        rows={resolution.checks}
      />
      <DifferenceList
        title={t('{count, plural, one {# record} other {# records}} changed only by them', {
          count: updates.length,
        })}
        differences={updates}
        choices={choices}
        onChoose={onChoose}
      />
      <RenamedPoints
        title={t('{count, plural, one {# point} other {# points}} renumbered', {
          count: resolution.renumberedPoints.length,
        })}
        hint={t(
          'You have other points with these names. Their setups, lines and calculations follow the new names.',
        )}
        rows={resolution.renumberedPoints}
      />
      {isNaming && (
        <NameSheet
          title={t('Their crew')}
          label={t('Crew name')}
          submitLabel={t('Save')}
          maxLength={MAX_CREW_NAME_LENGTH}
          selectTextOnFocus
          initialName={request.crewName}
          onSave={(crewName) => onChangeRequest({ crewName }).then(() => true)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
