import { screen } from '@testing-library/react-native';

import { apiMock, createPage } from '../../../../test/apiMock';
import { pressButton, pressControl } from '../../../../test/controls';
import { createTeacherSummary } from '../../../../test/factories/jobs';
import { createProviderAdmin } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import TeacherPreferencesScreen from './TeacherPreferencesScreen';

describe('TeacherPreferencesScreen', () => {
  it.each([
    ['favourite', 'Favourites', 'Remove Mere Parata', 'No favourites yet'],
    ['blocked', 'Blocked', 'Unblock Mere Parata', 'Nobody is blocked'],
  ])('clears the preference %j', async (preference, tabName, buttonName, expectedTitle) => {
    let teacher = createTeacherSummary({ preference });
    apiMock
      .onGet('/teachers')
      .reply(({ params }) => [
        200,
        createPage(params.preference === teacher.preference ? [teacher] : []),
      ]);
    apiMock.onPut(`/teachers/${teacher.id}/preference`).reply(({ data }) => {
      teacher = { ...teacher, ...JSON.parse(data) };
      return [200, teacher];
    });
    await renderScreen(TeacherPreferencesScreen, { user: createProviderAdmin() });
    await pressControl('radio', tabName);

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
