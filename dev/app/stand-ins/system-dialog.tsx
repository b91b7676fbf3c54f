import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Shows what the phone's system would open at this point. Resolves when it is closed. */
export function showSystemDialog(title: string, content: ReactNode): Promise<void> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  const root = createRoot(dialog);
  root.render(
    <>
      <h1>{title}</h1>
      {content}
      <button onClick={() => dialog.close()}>OK</button>
    </>,
  );
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      root.unmount();
      dialog.remove();
      resolve();
    });
  });
}
