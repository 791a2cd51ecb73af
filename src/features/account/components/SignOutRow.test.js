import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/controls';
import { createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import { accountStorage } from '../../../common/redux/accountStorage';
import SignOutRow from './SignOutRow';

const QUESTION_DRAFTS = { 'question:job-1': { text: 'Is there parking?' } };

const pressSignOut = async (drafts) => {
  const user = createTeacher();
  await accountStorage.writeDrafts(user.id, drafts);
  const { services } = await renderScreen(SignOutRow, { user });
  await pressButton(/Sign out/);

  return services;
};

describe('SignOutRow', () => {
  it('signs out at once when only flags are stored', async () => {
    const { tokenStore } = await pressSignOut({ flags: { pushPromptDismissed: true } });

    expect(await tokenStore.getToken()).toBeNull();
  });

  it('asks before discarding a draft', async () => {
    await pressSignOut(QUESTION_DRAFTS);

    expect(screen.getByRole('heading', { name: 'Discard your drafts?' })).toBeOnTheScreen();
  });

  it('signs out after the confirmation', async () => {
    const { tokenStore } = await pressSignOut(QUESTION_DRAFTS);

    await pressButton('Sign out and discard');

    expect(await tokenStore.getToken()).toBeNull();
  });
});
