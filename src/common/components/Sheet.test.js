import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderComponent } from '../../../test/renderComponent';
import Sheet from './Sheet';
import SheetProvider from './SheetProvider';

const openSheet = async () => {
  const onClose = jest.fn();
  renderComponent(<Sheet isOpen title="Job options" onClose={onClose} />);
  await screen.findByRole('heading', { name: 'Job options' });

  const closeSheet = () =>
    screen.rerender(<Sheet isOpen={false} title="Job options" onClose={onClose} />);

  return { onClose, closeSheet };
};

/** Returns a function that presses Android's back button and reports whether it was handled. */
const mockBackButton = () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return () => [...listeners].some((listener) => listener());
};

const getScreenImportance = () =>
  screen.UNSAFE_getByType(SheetProvider).findAllByProps({ collapsable: false })[0].props
    .importantForAccessibility;

describe('Sheet', () => {
  it('removes its content when isOpen becomes false', async () => {
    const { closeSheet } = await openSheet();

    closeSheet();

    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
  });

  it('does not call onClose when its owner closes it', async () => {
    const { onClose, closeSheet } = await openSheet();

    closeSheet();
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(onClose).not.toHaveBeenCalled();
  });

  it('hides the screen from TalkBack while open', async () => {
    await openSheet();

    expect(getScreenImportance()).toBe('no-hide-descendants');
  });

  it('exposes the screen to TalkBack once closed', async () => {
    const { closeSheet } = await openSheet();

    closeSheet();

    expect(getScreenImportance()).toBe('auto');
  });

  it('calls onClose from the Close button', async () => {
    const { onClose } = await openSheet();

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls onClose when a gesture dismisses it', async () => {
    const { onClose } = await openSheet();

    fireEvent(screen.UNSAFE_getByType(BottomSheetModal.type), 'dismiss');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('calls onClose from the Android back button', async () => {
    const pressBack = mockBackButton();
    const { onClose } = await openSheet();

    pressBack();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('keeps the Android back button from the navigator while open', async () => {
    const pressBack = mockBackButton();
    await openSheet();

    expect(pressBack()).toBe(true);
  });

  it('releases the Android back button once closed', async () => {
    const pressBack = mockBackButton();
    const { closeSheet } = await openSheet();

    closeSheet();

    expect(pressBack()).toBe(false);
  });
});
