import { Alert } from 'react-native';
import { dialogs } from './dialogs';

function openDialog() {
  const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = dialogs.requestConfirmation({
    title: 'Relevé',
    message: '',
    confirmLabel: 'Supprimer',
  });
  const [, , buttons, options] = showAlert.mock.lastCall;
  return { answer, buttons, options };
}

it.each([
  ['Supprimer', true],
  ['Annuler', false],
])('maps a press on %s to %s', async (label, isConfirmed) => {
  const { answer, buttons } = openDialog();

  buttons.find(button => button.text === label).onPress();

  expect(await answer).toBe(isConfirmed);
});

it('maps a dismissal to false', async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});
