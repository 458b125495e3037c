import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Lets its owner dismiss the toast once the action no longer applies. */
  tag?: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a message above the bottom bar, replacing the previous one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function dismissTaggedToast(tag: string): void {
  if (useToastStore.getState().toast?.tag === tag) dismissToast();
}
