import CameraIcon from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { SurveyPoint } from '@/model/point';
import { IconButton } from '@/ui/Button';

import { usePhotoActions } from './usePhotoActions';

interface PointCameraButtonProps {
  point: Pick<SurveyPoint, 'id' | 'name'>;
  disabledReason?: string | null;
}

/** Photographs a point without leaving a measuring screen. */
export function PointCameraButton({
  point: { id, name },
  disabledReason,
}: PointCameraButtonProps): ReactElement {
  const { takePhoto } = usePhotoActions({ pointId: id });
  return (
    <IconButton
      label={t('Take a photo of {name}', { name })}
      icon={CameraIcon}
      disabledReason={disabledReason}
      onPress={takePhoto}
    />
  );
}
