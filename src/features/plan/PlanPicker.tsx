import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/core/message';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { PlanView } from './PlanView';
import { isPick, type PlanPick, type PlanTarget } from './scene/planTarget';

interface PlanPickerProps {
  title: string;
  /** `ordered` joins the positions as they are tapped. */
  mode: 'single' | 'ordered';
  /** Called, after `onClose`, with the positions in the order in which they were tapped. */
  onPick: (picks: PlanPick[]) => void;
  onClose: () => void;
}

const MAX_LISTED_NAME_COUNT = 6;

/** Picks project points, vertices of linework or computed stations on the plan. */
export function PlanPicker({ title, mode, onPick, onClose }: PlanPickerProps): ReactElement {
  const [picks, setPicks] = useState<PlanPick[]>([]);
  const isSingle = mode === 'single';
  const hint = isSingle ? t('Tap a point or a corner') : t('Tap points or corners in order');
  const names = picks.slice(-MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  if (picks.length > names.length) names.unshift('…');

  const selectTarget = (target: PlanTarget): void => {
    if (!isPick(target)) return;
    const index = picks.findIndex(({ key }) => key === target.key);
    // Returning to the first corner closes a figure; it does not mean that the corner was wrong.
    if (index === 0 && picks.length > 2) return;
    if (index >= 0) setPicks(picks.filter(({ key }) => key !== target.key));
    else setPicks(isSingle ? [target] : [...picks, target]);
  };
  const actions = (
    <>
      {!isSingle && picks.length > 0 && (
        <Button label={t('Remove last')} onPress={() => setPicks(picks.slice(0, -1))} />
      )}
      <Button
        label={
          isSingle
            ? t('Use point')
            : t('Use {count, plural, one {# point} other {# points}}', { count: picks.length })
        }
        variant="primary"
        isExpanded
        disabledReason={picks.length === 0 ? hint : null}
        onPress={() => {
          onClose();
          onPick(picks);
        }}
      />
    </>
  );
  return (
    <Sheet title={title} isFullBleed actions={actions} onClose={onClose}>
      <PlanView selection={picks} canPickLines={false} onSelect={selectTarget} />
      <Text
        role="status"
        aria-live="polite"
        numberOfLines={1}
        color={picks.length > 0 ? 'text' : 'mutedText'}
        style={styles.status}
      >
        {names.join(', ') || hint}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 0, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
