import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { createProviderAdmin } from '../../../test/factories/users';
import { renderWithProviders } from '../../../test/renderWithProviders';
import Button from '../components/Button';
import Text from '../components/Text';
import { useDraft } from './useDraft';

const user = createProviderAdmin();

const DraftEditor = () => {
  const { draft, saveDraft, clearDraft } = useDraft('job');

  return (
    <>
      <Text role="status">{JSON.stringify(draft)}</Text>
      <Button label="Save sector" onPress={() => saveDraft({ sector: 'ece' })} />
      <Button label="Save notes" onPress={() => saveDraft({ notes: 'Bring a hat' })} />
      <Button label="Clear" onPress={clearDraft} />
    </>
  );
};

const renderEditor = () => renderWithProviders(<DraftEditor />, { user });
const getDraft = () => JSON.parse(screen.getByRole('status').props.children);

describe('useDraft', () => {
  it('merges saved values', async () => {
    await renderEditor();

    await pressButton('Save sector');
    await pressButton('Save notes');

    expect(getDraft()).toEqual({ sector: 'ece', notes: 'Bring a hat' });
  });

  it('does not restore a cleared draft', async () => {
    await renderEditor();
    await pressButton('Save sector');
    await pressButton('Clear');
    screen.unmount();

    await renderEditor();

    expect(getDraft()).toBeNull();
  });

  it('discards stored drafts that are unreadable', async () => {
    await AsyncStorage.setItem(`drafts:${user.id}`, '{"truncated');

    await renderEditor();

    expect(getDraft()).toBeNull();
  });
});
