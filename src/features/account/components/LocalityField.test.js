import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, createErrorReply, createPage } from '../../../../test/apiMock';
import { fillField, pressButton } from '../../../../test/controls';
import { createLocality } from '../../../../test/factories/account';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import LocalityField from './LocalityField';

const renderField = async (localities = []) => {
  const onChange = jest.fn();
  apiMock.onGet('/localities').reply(200, createPage(localities));
  const { services } = await renderWithProviders(
    <LocalityField label="Suburb" value={null} onChange={onChange} />,
  );
  return { services, onChange };
};

describe('LocalityField', () => {
  it('tells same-named localities apart', async () => {
    const point = { lat: -41.34, lng: 173.18 };
    const { onChange } = await renderField([
      createLocality({ name: 'Richmond', area: 'Christchurch', region: 'Canterbury' }),
      createLocality({ name: 'Richmond', region: 'Tasman', point }),
    ]);
    await fillField('Suburb', 'richmond');

    await pressButton('Richmond, Tasman');

    expect(onChange).toHaveBeenCalledWith({ label: 'Richmond, Tasman', point });
  });

  it('does not select the only result by itself', async () => {
    const { onChange } = await renderField([createLocality()]);

    await fillField('Suburb', 'Ponsonby');

    await screen.findByRole('button', { name: 'Ponsonby, Auckland' });
    expect(onChange).not.toHaveBeenCalled();
  });

  it.each([
    ['similar', [createLocality({ match: 'similar' })], /isn’t listed. Did you mean/],
    ['nearby', [createLocality({ match: 'nearby' })], /isn’t listed. Choose one nearby/],
    ['no', [], /isn’t listed. Try a nearby suburb/],
  ])(
    'says that the suburb is not listed with %s matches',
    async (_match, localities, expectedMessage) => {
      await renderField(localities);

      await fillField('Suburb', 'Flat Bush');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it("names the device's point by its nearest locality", async () => {
    const point = { lat: -36.851, lng: 174.741 };
    const { services, onChange } = await renderField([createLocality({ match: 'nearby' })]);
    services.location.getCurrentPoint.mockResolvedValue({ status: 'located', point });

    await pressButton('Use my location');

    await waitFor(() =>
      expect(onChange).toHaveBeenCalledWith({ label: 'Near Ponsonby, Auckland', point }),
    );
  });

  it.each(['denied', 'blocked', 'unavailable'])(
    'leads to typing when location is %s',
    async (status) => {
      const { services } = await renderField();
      services.location.getCurrentPoint.mockResolvedValue({ status });

      await pressButton('Use my location');

      expect(await screen.findByText(/Type your suburb/)).toBeOnTheScreen();
    },
  );

  it('leads to typing outside New Zealand', async () => {
    await renderField();
    apiMock.onGet('/localities').reply(...createErrorReply(422, 'outside_new_zealand'));

    await pressButton('Use my location');

    expect(await screen.findByText(/outside New Zealand. Type your suburb/)).toBeOnTheScreen();
  });
});
