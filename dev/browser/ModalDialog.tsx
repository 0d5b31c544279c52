import type { ReactNode } from 'react';

interface ModalDialogProps {
  title: string;
  cancelLabel: string;
  confirmLabel: string;
  onClose: (isConfirmed: boolean) => void;
  children: ReactNode;
}

export default function ModalDialog({
  title,
  cancelLabel,
  confirmLabel,
  onClose,
  children,
}: ModalDialogProps) {
  return (
    <dialog
      role="alertdialog"
      aria-label={title}
      ref={dialog => dialog?.showModal()}
      onCancel={() => onClose(false)}
    >
      <h2>{title}</h2>
      {children}
      <footer>
        <button onClick={() => onClose(false)}>{cancelLabel}</button>
        <button onClick={() => onClose(true)}>{confirmLabel}</button>
      </footer>
    </dialog>
  );
}
