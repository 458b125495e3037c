import { type ComponentType, memo, type ReactElement, useState } from 'react';

import { useStableCallback } from './useStableCallback';

type Handler = (...parameters: unknown[]) => unknown;

/**
 * Like `memo`, but a new event handler alone does not render the control again, so typing in one
 * field leaves the controls around it alone. A handler is a function prop whose name starts with `on`.
 */
export function memoizeControl<Props extends object>(
  Control: ComponentType<Props>,
): (props: Props) => ReactElement {
  const MemoizedControl = memo<ComponentType<object>>(Control as ComponentType<object>);
  return function StableControl(props) {
    const [stableHandlers] = useState(() => new Map<string, Handler>());
    const callHandler = useStableCallback((name: string, parameters: unknown[]) =>
      (props as Record<string, Handler | undefined>)[name]?.(...parameters),
    );
    const handlerProps: Record<string, Handler | undefined> = {};
    for (const name in props) {
      if (typeof props[name] !== 'function' || !name.startsWith('on')) continue;
      if (!stableHandlers.has(name))
        stableHandlers.set(name, (...parameters) => callHandler(name, parameters));
      handlerProps[name] = stableHandlers.get(name);
    }
    return <MemoizedControl {...props} {...handlerProps} />;
  };
}
