import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { clampValue } from '@/core/numbers';
import type { ScreenPoint } from '@/domain/labels/screenPlane';
import { PhotoView } from '@/features/photos/PhotoView';
import { getPhotoTitle } from '@/features/photos/useLinkedPhotos';
import { type Annotation, type Photo, type PicturePoint } from '@/model/photo';
import { useTheme } from '@/ui/theme';

/** In dp. A shorter movement is a tap. */
const MIN_DRAG_LENGTH = 14;
/** In dp, between the vertices of a freehand line. */
const MIN_VERTEX_SPACING = 3;

interface Stroke {
  /** The picture's top left corner in the window. */
  origin: ScreenPoint;
  vertices: PicturePoint[];
}

interface AnnotationCanvasProps {
  photo: Photo;
  kind: Annotation['kind'];
  /** The annotation that is being drawn or labelled. */
  draft: Annotation | null;
  onDraftChange: (draft: Annotation | null) => void;
  onComplete: (annotation: Annotation) => void;
}

/** The picture, fitted to the free space. A line takes one drag, or a tap at each end. */
export function AnnotationCanvas({
  photo,
  kind,
  draft,
  onDraftChange,
  onComplete,
}: AnnotationCanvasProps): ReactElement {
  const { colors } = useTheme();
  const [space, setSpace] = useState({ width: 0, height: 0 });
  const strokeRef = useRef<Stroke | null>(null);
  const width = Math.min(space.width, space.height * photo.aspectRatio);
  const height = width / photo.aspectRatio;

  const measureLength = (from: PicturePoint, to: PicturePoint): number =>
    Math.hypot((to.x - from.x) * width, (to.y - from.y) * height);
  const isDrag = (vertices: PicturePoint[]): boolean =>
    kind !== 'text' &&
    vertices.some((vertex) => measureLength(vertices[0], vertex) >= MIN_DRAG_LENGTH);
  const createAnnotation = (vertices: PicturePoint[]): Annotation => ({
    kind,
    vertices: vertices.filter(
      (_, index) => kind === 'line' || index === 0 || index === vertices.length - 1,
    ),
    text: '',
    distance: null,
  });

  function extendStroke({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (!strokeRef.current) return;
    const { origin, vertices } = strokeRef.current;
    const [x, y] = [(pageX - origin.x) / width, (pageY - origin.y) / height].map((fraction) =>
      Number(clampValue(fraction, 0, 1).toFixed(4)),
    );
    const lastVertex = vertices.at(-1);
    if (lastVertex && measureLength(lastVertex, { x, y }) < MIN_VERTEX_SPACING) return;
    vertices.push({ x, y });
    if (isDrag(vertices)) onDraftChange(createAnnotation(vertices));
  }

  function startStroke(event: GestureResponderEvent): void {
    // On Android, `locationX` of a later event is relative to whichever view is under the finger.
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    strokeRef.current = { origin: { x: pageX - locationX, y: pageY - locationY }, vertices: [] };
    extendStroke(event);
  }

  function finishStroke(event: GestureResponderEvent): void {
    // A browser would follow the touch with a click on the sheet that it opens.
    event.preventDefault();
    const vertices = strokeRef.current?.vertices;
    strokeRef.current = null;
    if (!vertices) return;
    if (isDrag(vertices)) return onComplete(createAnnotation(vertices));
    const taps = [...(draft?.vertices ?? []), vertices[0]];
    if (kind === 'text' || isDrag(taps)) onComplete(createAnnotation(taps));
    else onDraftChange(draft ? null : createAnnotation(taps));
  }

  return (
    <View
      style={[styles.space, { backgroundColor: colors.surface }]}
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      {width > 0 && (
        <View
          accessible
          role="img"
          aria-label={getPhotoTitle(photo)}
          testID="annotation-canvas"
          style={CANVAS_STYLE}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startStroke}
          onResponderMove={extendStroke}
          onResponderRelease={finishStroke}
          onResponderTerminate={() => onDraftChange(null)}
        >
          <PhotoView
            photo={draft ? { ...photo, annotations: [...photo.annotations, draft] } : photo}
            width={width}
          />
        </View>
      )}
    </View>
  );
}

/** Keeps a browser from scrolling or selecting during a stroke. */
const CANVAS_STYLE = { overflow: 'hidden', touchAction: 'none', userSelect: 'none' } as const;

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
