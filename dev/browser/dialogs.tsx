import { createRoot } from 'react-dom/client';
import type { Dialogs } from '../../device/dialogs';
import ModalDialog from './ModalDialog';

export const browserDialogs: Dialogs = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel = 'Annuler' }) =>
    new Promise(resolve => {
      const container = document.body.appendChild(document.createElement('div'));
      const root = createRoot(container);

      function closeDialog(isConfirmed: boolean): void {
        root.unmount();
        container.remove();
        resolve(isConfirmed);
      }

      root.render(
        <ModalDialog
          title={title}
          cancelLabel={cancelLabel}
          confirmLabel={confirmLabel}
          onClose={closeDialog}
        >
          <p>{message}</p>
        </ModalDialog>,
      );
    }),
};
