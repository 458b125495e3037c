import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useServices } from '@/services/services';
import { Button } from '@/ui/Button';

interface SaveToDeviceButtonProps {
  disabledReason?: string | null;
  onPress: () => void;
}

/** Renders nothing on a device without a share sheet, where every export is saved. */
export function SaveToDeviceButton(props: SaveToDeviceButtonProps): ReactElement | null {
  const { hasShareSheet } = useServices().fileSharer;
  return hasShareSheet ? <Button label={t('Save to device')} icon={Download} {...props} /> : null;
}
