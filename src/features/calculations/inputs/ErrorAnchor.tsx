import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { Column } from '@/ui/layout';
import { useRevealView } from '@/ui/ScrollArea';

import type { ErrorTree } from '../editor/errorTree';

interface ErrorAnchorProps extends ComponentProps<typeof Column> {
  /** The first error of a calculation, when it is shown inside this view. */
  firstError: ErrorTree | undefined;
}

/** Scrolls into view each time that it receives the first error. */
export function ErrorAnchor({ firstError, ...props }: ErrorAnchorProps): ReactElement {
  const viewRef = useRef<View>(null);
  const revealView = useRevealView();
  useEffect(() => {
    if (firstError?.isFirst) revealView(viewRef.current);
  }, [firstError, revealView]);
  return <Column ref={viewRef} collapsable={false} gap="xs" {...props} />;
}
