import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

/** Stands in for a dialog of the phone's system. Dismissing it answers null. */
export function systemDialog<Answer>(
  render: (answer: (value: Answer | null) => void) => ReactNode,
): Promise<Answer | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'preview-panel';
  const root = createRoot(dialog);
  return new Promise((resolve) => {
    dialog.onclose = () => {
      resolve(null);
      root.unmount();
      dialog.remove();
    };
    root.render(
      render((value) => {
        resolve(value);
        dialog.close();
      }),
    );
    dialog.showModal();
  });
}

export async function ask(question: string): Promise<boolean> {
  const isAllowed = await systemDialog<boolean>((answer) => (
    <>
      <p>{question}</p>
      <button onClick={() => answer(false)}>Don’t allow</button>
      <button onClick={() => answer(true)}>Allow</button>
    </>
  ));
  return isAllowed === true;
}

export async function tell(message: string): Promise<void> {
  await systemDialog((answer) => (
    <>
      <p>{message}</p>
      <button onClick={() => answer(null)}>OK</button>
    </>
  ));
}
