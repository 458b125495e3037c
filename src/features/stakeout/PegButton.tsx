import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { Button } from '@/ui/Button';
import { useHasLargeText } from '@/ui/compactLayout';

interface PegButtonProps {
  pegName: string;
  hasChainage: boolean;
  onPress: () => void;
}

/** Names the peg being staked on a line, and opens its settings. */
export function PegButton({ pegName, hasChainage, onPress }: PegButtonProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const pegLabel = (
    hasChainage ? t('Ch {pegName}', { pegName }) : t('Any chainage {pegName}', { pegName })
  ).trim();
  return (
    <Button
      label={pegLabel}
      accessibilityLabel={t('{pegLabel}, change chainage and offset', { pegLabel })}
      icon={hasLargeText ? undefined : Pencil}
      isExpanded
      onPress={onPress}
    />
  );
}
