import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { Dialog, type Confirmation } from './Dialog';
import { OverlayHost } from './Overlay';
import { Toast, type ToastContent } from './Toast';

interface Feedback {
  showToast(content: ToastContent): void;
  /** Resolves to whether the user confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
}

const FeedbackContext = createContext<Feedback | null>(null);

/** Hosts overlays, the confirmation dialog and, above them all, the toast. */
export function FeedbackProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [dialog, setDialog] = useState<{
    confirmation: Confirmation;
    resolve: (isConfirmed: boolean) => void;
  } | null>(null);
  const dismissToast = useCallback(() => setToast(null), []);
  const feedback = useMemo<Feedback>(
    () => ({
      showToast: setToast,
      requestConfirmation: (confirmation) => new Promise((resolve) => setDialog({ confirmation, resolve })),
    }),
    [],
  );

  function answerDialog(isConfirmed: boolean) {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        {dialog && <Dialog {...dialog.confirmation} onAnswer={answerDialog} />}
      </OverlayHost>
      {toast && <Toast content={toast} onDismiss={dismissToast} />}
    </FeedbackContext>
  );
}

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('useFeedback requires a FeedbackProvider ancestor.');
  return feedback;
}
