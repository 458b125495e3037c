import { type ReactElement, useCallback, useDeferredValue } from 'react';
import { View } from 'react-native';

import type { BlockedEntry } from '@/application/dependencies/planUpdate';
import { computeMovement } from '@/application/review/describeChanges';
import { type Review, type ReviewChoices } from '@/application/review/planReview';
import { createValue } from '@/calculators/core/reportParts';
import { formatLabel, type Message, msg, t } from '@/core/message';
import { computeMaximum } from '@/core/statistics';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { ProjectPath } from '@/features/currentProject/projectRoute';
import { useJobResult } from '@/features/data';
import { formatReportValues } from '@/features/report/formatReport';
import { ReportTableView } from '@/features/report/ReportTableView';
import { formatRichText } from '@/quantities/formatQuantity';
import { describeTableTitle, formatNameList } from '@/quantities/formatText';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Readout } from '@/ui/Readout';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { ResultChangeRow } from './ResultChangeRow';
import { buildReviewTables } from './reviewTables';
import type { ReviewState } from './useReview';

const MAX_LISTED_RESULT_COUNT = 50;
const MAX_IMMEDIATE_RESULT_COUNT = 10;

const CHOICE_LABELS = {
  deletesStoredPoints: msg('Also delete its stored points'),
  keepsOrphans: msg('Keep the points that are no longer calculated, as fixed coordinates'),
  omitsNewPoints: msg('Leave out the new points'),
  keepsElevations: msg('Keep the elevations that are no longer calculated'),
} satisfies Record<Exclude<keyof ReviewChoices, 'detachedIds'>, Message>;

interface ReviewViewProps {
  state: ReviewState;
  /** Omitted while the change that is reviewed has not been saved. */
  onOpenPath?: (path: ProjectPath) => void;
}

function BlockedNotice({
  entry,
  state,
  onOpenPath,
}: ReviewViewProps & { entry: BlockedEntry }): ReactElement {
  const { id, title, reason, path, hasFollowers } = entry;
  const { choices, setChoices } = state;
  return (
    <Notice
      status="danger"
      title={t('{title} cannot be updated', { title })}
      message={formatRichText(reason, useDisplayFormat())}
    >
      {onOpenPath && (
        <Button
          label={t('Open')}
          accessibilityLabel={t('Open {title}', { title })}
          onPress={() => onOpenPath(path as ProjectPath)}
        />
      )}
      {hasFollowers && (
        <Button
          label={t('Keep its points as they are')}
          onPress={() =>
            setChoices({ ...choices, detachedIds: [...(choices.detachedIds ?? []), id] })
          }
        />
      )}
    </Notice>
  );
}

function ReviewChanges({
  review: { changes, pointChanges, resultChanges },
}: {
  review: Review;
}): ReactElement | null {
  const format = { ...useDisplayFormat(), ...changes.project?.units };
  const tables = useJobResult(useCallback(() => buildReviewTables(pointChanges), [pointChanges]));
  const movement = computeMaximum(pointChanges, ({ before, after }) =>
    before && after ? computeMovement(before, after) : 0,
  );
  const unlevelledNames = pointChanges.flatMap(({ before, after }) =>
    before?.levelOrigin && after && !after.levelOrigin ? after.name : [],
  );
  const headline = [
    createValue('largest', t('Largest movement'), 'length', movement),
    createValue('calculations', t('Calculations'), 'count', resultChanges.length),
    createValue('points', t('Points'), 'count', pointChanges.length),
  ];
  return (
    <>
      {movement > 0 && <Readout values={formatReportValues(headline, format)} />}
      {unlevelledNames.length > 0 && (
        <Notice
          status="warning"
          title={t('Needs levelling again')}
          message={formatLabel(formatNameList(unlevelledNames))}
        />
      )}
      {resultChanges.length > 0 && (
        <Section
          title={formatLabel(
            describeTableTitle(
              t('Calculations to run again'),
              resultChanges.length,
              MAX_LISTED_RESULT_COUNT,
            ),
          )}
        >
          <View>
            {resultChanges.slice(0, MAX_LISTED_RESULT_COUNT).map((change) => (
              <ResultChangeRow key={change.calculation.id} change={change} format={format} />
            ))}
          </View>
        </Section>
      )}
      {!tables && <Spinner />}
      {tables?.map((table) => (
        <ReportTableView key={table.key} table={table} format={format} />
      ))}
    </>
  );
}

/** What a write would add, move, rename, recode, remove and recalculate. */
export function ReviewView({ state, onOpenPath }: ReviewViewProps): ReactElement {
  const { review, progress, choices, setChoices } = state;
  // A long review follows the first paint, in a render that is sliced.
  const isDeferralOver = useDeferredValue(review, null) !== null;
  if (!review) {
    return (
      <Section title={t('Working out what would move')}>
        <ProgressBar label={t('Working out what would move')} fraction={progress} />
      </Section>
    );
  }
  const { userTitles, followerNames, failingTitles, blocked, waitingCount, relevantChoices } =
    review;
  const choiceKeys = (Object.keys(CHOICE_LABELS) as (keyof typeof CHOICE_LABELS)[]).filter((key) =>
    relevantChoices.has(key),
  );
  return (
    <>
      {userTitles.length > 0 && (
        <Notice
          status="warning"
          title={t('Used by {titles}', { titles: formatNameList(userTitles.map(formatLabel)) })}
        />
      )}
      {followerNames.length > 0 && !choices.deletesStoredPoints && (
        <Notice
          status="warning"
          title={t('Stored from it: {names}', { names: formatNameList(followerNames) })}
          message={t('These points stay as they are, and no longer follow corrections.')}
        />
      )}
      {[...new Set(failingTitles.map((title) => formatLabel(title)))].map((title, index) => (
        <Notice
          key={index}
          status="danger"
          title={t('{title} fails its check', { title })}
          message={t('Its points would move to positions that may be wrong.')}
        />
      ))}
      {blocked.map((entry) => (
        <BlockedNotice key={entry.id} entry={entry} state={state} onOpenPath={onOpenPath} />
      ))}
      {waitingCount > 0 && (
        <Text color="mutedText">
          {t(
            '{count, plural, one {# calculation that depends on this waits, and stays stale.} other {# calculations that depend on this wait, and stay stale.}}',
            { count: waitingCount },
          )}
        </Text>
      )}
      {choices.detachedIds && (
        <Notice
          status="info"
          message={t('The points that you keep will no longer follow their calculation.')}
        >
          <Button
            label={t('Do not keep them')}
            onPress={() => setChoices({ ...choices, detachedIds: undefined })}
          />
        </Notice>
      )}
      {choiceKeys.map((key) => (
        <Toggle
          key={key}
          label={formatLabel(CHOICE_LABELS[key])}
          value={choices[key] ?? false}
          onChange={(value) => setChoices({ ...choices, [key]: value })}
        />
      ))}
      {(isDeferralOver || review.resultChanges.length <= MAX_IMMEDIATE_RESULT_COUNT) && (
        <ReviewChanges review={review} />
      )}
    </>
  );
}
