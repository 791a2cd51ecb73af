import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import ErrorBoundary from './ErrorBoundary';
import Text from './Text';

const RENDER_ERROR = new TypeError('job.shifts is undefined');

const renderFailingContent = async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  const { services } = await renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  return { services, Content };
};

describe('ErrorBoundary', () => {
  it('reports a render error', async () => {
    const { services } = await renderFailingContent();

    expect(services.crashReporter.captureError).toHaveBeenCalledWith(RENDER_ERROR);
  });

  it('mounts its children again on request', async () => {
    const { Content } = await renderFailingContent();
    Content.mockImplementation(() => <Text>Jobs near you</Text>);

    await userEvent.press(screen.getByRole('button', { name: 'Back to Fantail' }));

    expect(screen.getByText('Jobs near you')).toBeOnTheScreen();
  });
});
