import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '../../../test/renderComponent';
import ConfirmSheet from './ConfirmSheet';

const renderConfirmSheet = (props) =>
  renderComponent(
    <ConfirmSheet isOpen title="Cancel this job?" confirmLabel="Cancel job" {...props} />,
  );

describe('ConfirmSheet', () => {
  it.each([
    ['onConfirm', 'Cancel job'],
    ['onClose', 'Not now'],
  ])('calls %s from "%s"', async (propName, name) => {
    const callback = jest.fn();
    renderConfirmSheet({ [propName]: callback });

    await userEvent.press(await screen.findByRole('button', { name }));

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('shows a translated message for error', async () => {
    renderConfirmSheet({ error: new Error('Request failed') });

    expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  });
});
