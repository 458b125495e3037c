import { usePathname } from 'expo-router';
import { Fragment, type ReactElement, useEffect } from 'react';
import { create } from 'zustand';

import { createId } from '@/model/id';
import { runAfterDismissal } from '@/ui/dialogQueue';

interface Prompt {
  id: string;
  sheet: ReactElement;
  cancel: () => void;
}

const usePromptStore = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

function cancelPrompt(): void {
  usePromptStore.getState().prompt?.cancel();
}

/** Shows a sheet above the project's current screen. Resolves to undefined when it is cancelled. */
export function requestAnswer<Answer>(
  renderSheet: (close: (answer?: Answer) => void) => ReactElement,
): Promise<Answer | undefined> {
  cancelPrompt();
  return new Promise((resolve) => {
    const closeSheet = (answer?: Answer): void => {
      usePromptStore.setState({ prompt: null });
      runAfterDismissal(() => resolve(answer));
    };
    usePromptStore.setState({
      prompt: { id: createId(), sheet: renderSheet(closeSheet), cancel: closeSheet },
    });
  });
}

/** Renders the sheet of `requestAnswer`, until the route changes. */
export function PromptHost(): ReactElement | null {
  const { prompt } = usePromptStore();
  const pathname = usePathname();
  useEffect(() => cancelPrompt, [pathname]);
  return prompt && <Fragment key={prompt.id}>{prompt.sheet}</Fragment>;
}
