import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useMemo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { t } from '@/core/message';
import { clampValue } from '@/core/numbers';
import { requireValue } from '@/core/outcome';
import { useCurrentProject, useDisplayFormat } from '@/features/currentProject/currentProject';
import { SvgGraphics } from '@/features/sketch/DrawingView';
import type { Photo } from '@/model/photo';
import { PRINT_PALETTE } from '@/reports/drawing/styles';
import { drawAnnotations } from '@/reports/photos/drawAnnotations';
import { createJpegUri } from '@/reports/photos/writePhotoSvg';
import { useServices } from '@/services/services';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADIUS, useTheme } from '@/ui/theme';

/** In dp. A picture up to this size is drawn from its thumbnail. */
const MAX_THUMBNAIL_SIZE = 200;

/** Undefined while it loads and for a null `blobId`; null when the file is missing. */
function useImageUri(blobId: string | null): string | null | undefined {
  const { blobStore } = useServices();
  const projectId = useCurrentProject().id;
  const query = useQuery({
    queryKey: ['image', projectId, blobId],
    enabled: blobId !== null,
    async queryFn() {
      const source = await blobStore.openBlob(projectId, requireValue(blobId, 'blobId'));
      return source && createJpegUri(await source.readBytes());
    },
  });
  return query.isError ? null : query.data;
}

/** A photo or sketch with its annotations. `width` is in dp. */
export function PhotoView({ photo, width }: { photo: Photo; width: number }): ReactElement {
  const format = useDisplayFormat();
  const { image, annotations, aspectRatio } = photo;
  const isThumbnail = width <= MAX_THUMBNAIL_SIZE;
  const uri = useImageUri(image && (isThumbnail ? image.thumbnailId : image.blobId));
  const { colors } = useTheme();
  const size = { width, height: width / aspectRatio };
  const drawing = useMemo(
    () => annotations.length > 0 && drawAnnotations({ annotations, aspectRatio }, format),
    [annotations, aspectRatio, format],
  );
  // A stroke renders on every move, and the URI is about a megabyte long.
  const picture = useMemo(
    () => uri && <Image source={{ uri }} alt="" style={StyleSheet.absoluteFill} />,
    [uri],
  );
  return (
    <View
      aria-hidden
      style={[
        styles.picture,
        size,
        { backgroundColor: image ? colors.surface : PRINT_PALETTE.background },
      ]}
    >
      {picture}
      {uri === null && <Icon source={ImageOff} color="mutedText" />}
      {uri === null && !isThumbnail && (
        <Text align="center">{t('The picture is missing. Restore a backup to get it back.')}</Text>
      )}
      {drawing && (
        <Svg
          {...size}
          viewBox={`0 0 ${drawing.width} ${drawing.height}`}
          style={StyleSheet.absoluteFill}
        >
          <SvgGraphics paths={drawing.paths} texts={drawing.texts} palette={PRINT_PALETTE} />
        </Svg>
      )}
    </View>
  );
}

/** The middle of a picture, in a square of `size` dp. */
export function PhotoThumbnail({ photo, size }: { photo: Photo; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { width: size, height: size, borderColor: colors.rule }]}>
      <PhotoView
        photo={photo}
        width={clampValue(size * photo.aspectRatio, size, MAX_THUMBNAIL_SIZE)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
});
