import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/controls';
import { createProviderAdmin } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import Button from '../../../common/components/Button';
import Text from '../../../common/components/Text';
import { useJobDraft, useJobForm } from './useJobDraft';

const FormScreen = () => {
  const { values, saveRole } = useJobForm();
  const { clearDraft } = useJobDraft();

  return (
    <>
      <Text>{values.ageGroup}</Text>
      <Button label="Save" onPress={() => saveRole({ ageGroup: 'Pēpi room' })} />
      <Button label="Clear" onPress={clearDraft} />
    </>
  );
};

describe('useJobForm', () => {
  it('keeps the values of a cleared draft while its screen is mounted', async () => {
    await renderScreen(FormScreen, { user: createProviderAdmin() });
    await pressButton('Save');

    await pressButton('Clear');

    expect(screen.getByText('Pēpi room')).toBeOnTheScreen();
  });
});
