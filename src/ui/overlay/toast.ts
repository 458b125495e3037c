import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Lets its owner dismiss the toast once the action no longer applies. */
  tag?: string;
  action?: { label: string; onPress: () => void };
}

const MESSAGE_DURATION_MS = 4000;
/** Long enough to put down a pole and reach Undo. */
const ACTION_DURATION_MS = 12000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

/** Shows a message above the bottom bar, replacing the previous one. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(
    dismissToast,
    toast.action || toast.isError ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  );
  AccessibilityInfo.announceForAccessibility(toast.message);
  useToastStore.setState({ toast });
}

export function showErrorToast(message: string): void {
  showToast({ message, isError: true });
}

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

export function dismissTaggedToast(tag: string): void {
  if (useToastStore.getState().toast?.tag === tag) dismissToast();
}
