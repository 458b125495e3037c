import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactElement, type ReactNode, useState } from 'react';

import {
  type LevelMatches,
  matchLevels,
  planLevelStorage,
} from '@/application/calculations/planLevelStorage';
import { planPointStorage } from '@/application/calculations/planPointStorage';
import { readStoreSource, type StoreSource } from '@/application/calculations/planStoredPoints';
import { t } from '@/core/message';
import { useStore } from '@/features/data';
import { useCorrectionWriter } from '@/features/updates/useCorrectionWriter';
import type { Report } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { useStoredOutputs } from '../nextStep/useStoredOutputs';
import { StorePointsSheet } from './StorePointsSheet';
import { WriteLevelsSheet } from './WriteLevelsSheet';

interface StoreActionsProps {
  calculationId: string;
  report: Report;
  format: DisplayFormat;
  /** Resolves to whether the result is saved and current. */
  prepareResult: () => Promise<boolean>;
  /** Further buttons for the same row. */
  children: ReactNode;
}

/** Stores a result's coordinates as project points, or writes its levels to them. */
export function StoreActions({
  calculationId,
  report,
  format,
  prepareResult,
  children,
}: StoreActionsProps): ReactElement {
  const store = useStore();
  const writeCorrection = useCorrectionWriter();
  const [source, setSource] = useState<StoreSource | null>(null);
  const [levelMatches, setLevelMatches] = useState<LevelMatches | null>(null);
  const storedCount = useStoredOutputs(calculationId).points.length;
  const failedCheck = report.checks.find(({ isPassed }) => !isPassed);
  const failure = failedCheck
    ? t('{label} fails: {detail}.', {
        label: failedCheck.label,
        detail: formatRichText(failedCheck.detail, format),
      })
    : null;

  return (
    <>
      <Row isWrapping>
        {report.points.length > 0 && (
          <Button
            label={t('Store {count, plural, one {# point} other {# points}}', {
              count: report.points.length,
            })}
            icon={MapPinPlus}
            isExpanded
            onPress={async () =>
              (await prepareResult()) && setSource(await readStoreSource(store, calculationId))
            }
          />
        )}
        {report.levels.length > 0 && (
          <Button
            label={t('Write levels to points')}
            icon={MapPinPlus}
            isExpanded
            onPress={async () =>
              (await prepareResult()) && setLevelMatches(await matchLevels(store, calculationId))
            }
          />
        )}
        {children}
      </Row>
      {storedCount > 0 && (
        <Text variant="label" align="center">
          {t(
            '{count, plural, one {# project point} other {# project points}} came from this calculation',
            { count: storedCount },
          )}
        </Text>
      )}
      {source && (
        <StorePointsSheet
          source={source}
          failure={failure}
          savePoints={(choice, count) =>
            writeCorrection(() => planPointStorage(store, calculationId, choice), {
              undoMessage: t('{count, plural, one {# point} other {# points}} stored', { count }),
            })
          }
          onClose={() => setSource(null)}
        />
      )}
      {levelMatches && (
        <WriteLevelsSheet
          levelMatches={levelMatches}
          failure={failure}
          saveLevels={(omittedKeys, count) =>
            writeCorrection(() => planLevelStorage(store, calculationId, omittedKeys), {
              undoMessage: t('{count, plural, one {# level} other {# levels}} written', { count }),
            })
          }
          onClose={() => setLevelMatches(null)}
        />
      )}
    </>
  );
}
