import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderWithProviders';

// Longer than the animation of a sheet or a screen.
const SETTLE_DURATION_MS = 1000;

export const findButton = (name) => screen.findByRole('button', { name });

/** Presses a control once it is enabled, then lets the resulting requests and navigation settle. */
export const pressControl = async (role, name) => {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await advanceTime(SETTLE_DURATION_MS);
};

export const pressButton = (name) => pressControl('button', name);

export const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

/** Sets the date or time field named `label`. */
export const pickValue = async (label, value) => {
  await pressButton(new RegExp(`^${label},`));
  await userEvent.paste(screen.getByTestId('date-time-value'), value);
  await pressButton('Done');
};
