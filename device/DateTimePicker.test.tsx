import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePicker from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativePicker');

const SELECTION = new Date(2027, 0, 9, 0, 30);

function renderPicker(platform, mode) {
  jest.replaceProperty(Platform, 'OS', platform);
  const results = [];
  render(
    <DateTimePicker
      mode={mode}
      value={mode === 'date' ? '2027-01-08' : '09:00'}
      onConfirm={value => results.push(value)}
      onDismiss={() => results.push('dismissed')}
    />,
  );
  return { results, picker: screen.UNSAFE_getByType('NativePicker') };
}

it.each([
  ['date', '2027-01-09'],
  ['time', '00:30'],
])('confirms the wall-clock %s on Android', (mode, expectedValue) => {
  const { results, picker } = renderPicker('android', mode);

  picker.props.onValueChange({}, SELECTION);

  expect(results).toEqual([expectedValue]);
});

it('keeps the props of the open Android dialog when its parent renders again', () => {
  const { picker } = renderPicker('android', 'date');
  const initialProps = picker.props;

  screen.rerender(
    <DateTimePicker mode="date" value="2027-01-08" onConfirm={() => {}} onDismiss={() => {}} />,
  );

  expect(picker.props).toEqual(initialProps);
});

it('reports a dismissal on Android', () => {
  const { results, picker } = renderPicker('android', 'date');

  picker.props.onDismiss();

  expect(results).toEqual(['dismissed']);
});

it.each([
  ['Valider', '2027-01-09'],
  ['Annuler', 'dismissed'],
])('on iOS, reports only the press on %s', (label, expectedResult) => {
  const { results, picker } = renderPicker('ios', 'date');

  fireEvent(picker, 'valueChange', {}, SELECTION);
  fireEvent.press(screen.getByRole('button', { name: label }));

  expect(results).toEqual([expectedResult]);
});
