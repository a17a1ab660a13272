import { createStore } from "zustand/vanilla";
import { getErrorMessage } from "@/lib/i18n/error-message";

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
  /** Called when the toast times out or is replaced, but not after its action. */
  onExpire?(): void;
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 6000;

export const toastStore = createStore<{ toast: Toast | null }>(() => ({
  toast: null,
}));
let timer: ReturnType<typeof setTimeout> | undefined;

function replaceToast(toast: Toast | null): Toast | null {
  const previous = toastStore.getState().toast;
  clearTimeout(timer);
  toastStore.setState({ toast });
  return previous;
}

export function showToast(toast: Toast): void {
  replaceToast(toast)?.onExpire?.();
  timer = setTimeout(
    () => replaceToast(null)?.onExpire?.(),
    toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  );
}

/** Runs a pending `onExpire` now, for when its timer may never fire. */
export function flushToastExpiry(): void {
  if (toastStore.getState().toast?.onExpire) replaceToast(null)?.onExpire?.();
}

export function runToastAction(): void {
  replaceToast(null)?.action?.onPress();
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}
