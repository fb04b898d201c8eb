import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name, disabled: false }));

export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const seeFocusOn = (label) =>
  waitFor(() =>
    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe(label),
  );

export const see = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
