import { createStore } from "zustand/vanilla";

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
  submitAnswer(isConfirmed: boolean): void;
}

export const confirmationStore = createStore<{
  pending: PendingConfirmation | null;
}>(() => ({ pending: null }));

/** Shows a dialog and resolves to true if the user confirms. */
export function requestConfirmation(
  request: ConfirmationRequest,
): Promise<boolean> {
  confirmationStore.getState().pending?.submitAnswer(false);
  return new Promise((resolve) => {
    const submitAnswer = (isConfirmed: boolean): void => {
      confirmationStore.setState({ pending: null });
      resolve(isConfirmed);
    };
    confirmationStore.setState({ pending: { ...request, submitAnswer } });
  });
}
