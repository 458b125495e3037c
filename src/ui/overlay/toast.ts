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
/**
 * A toast is superseded from this time or from the next press, so that it survives only the
 * navigation that ends its own action. The time covers the system's Back, which is no press.
 */
let supersededTime = 0;

/** Shows a message above the bottom bar, replacing the previous one. */
export function showToast(toast: Toast): void {
  supersededTime = Date.now() + MESSAGE_DURATION_MS;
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

/** Call before handling a press. */
export function markToastSuperseded(): void {
  supersededTime = 0;
}

/** Dismisses the confirmation of an earlier press. An error stays. */
export function dismissSupersededToast(): void {
  const { toast } = useToastStore.getState();
  if (toast && !toast.isError && Date.now() >= supersededTime) dismissToast();
}
