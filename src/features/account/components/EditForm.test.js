import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, createErrorReply, getRequests } from '../../../../test/apiMock';
import { fillField, pressButton, pressControl } from '../../../../test/controls';
import {
  createProviderAdmin,
  createTeacher,
  createVerifier,
} from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import { uploadDocument } from '../../../../test/uploadActions';
import EditAddressScreen from '../screens/EditAddressScreen';
import EditAreaScreen from '../screens/EditAreaScreen';
import EditDetailsScreen from '../screens/EditDetailsScreen';
import EditDocumentScreen from '../screens/EditDocumentScreen';
import EditOrganisationScreen from '../screens/EditOrganisationScreen';
import EditTeachingScreen from '../screens/EditTeachingScreen';

const renderForm = (Screen, user = createTeacher()) => {
  apiMock.onPatch('/me').reply(200, user);
  return renderScreen(Screen, { user });
};

const saveForm = async () => {
  await pressButton('Save');
  await screen.findByText('Saved');
  return getRequests('patch', '/me')[0].body;
};

describe('edit screens', () => {
  it('sends only the changed field', async () => {
    await renderForm(EditTeachingScreen);
    await pressControl('radio', 'Unqualified');

    const body = await saveForm();

    expect(body).toEqual({ teacher: { qualified: false } });
  });

  it('saves the usual days', async () => {
    await renderForm(EditAreaScreen, createTeacher({ teacher: { availableDays: [1, 2] } }));
    await pressControl('checkbox', 'Monday');

    const body = await saveForm();

    expect(body).toEqual({ teacher: { availableDays: [2] } });
  });

  it('removes the profile photo', async () => {
    await renderForm(EditDetailsScreen, createTeacher({ teacher: { photoId: 'photo-id' } }));
    await pressButton('Remove Your photo');

    const body = await saveForm();

    expect(body).toEqual({ teacher: { photoId: null } });
  });

  it('saves arrival instructions', async () => {
    await renderForm(EditAddressScreen, createProviderAdmin());
    await fillField('Arrival instructions (optional)', 'Use the side gate.');

    const body = await saveForm();

    expect(body).toEqual({ organisation: { arrivalInstructions: 'Use the side gate.' } });
  });

  it("saves a verifier's name without a phone number", async () => {
    await renderForm(EditDetailsScreen, createVerifier({ phone: null }));
    await fillField('Full name', 'Hāmi Tuala');

    const body = await saveForm();

    expect(body).toEqual({ displayName: 'Hāmi Tuala' });
  });

  it('attaches a police vet renewal', async () => {
    const user = createTeacher();
    apiMock.onPut('/me/documents/police_vet').reply(200, user);
    await renderScreen(EditDocumentScreen, { user, params: { kind: 'police_vet' } });
    const file = await uploadDocument('Police vetting result');

    await pressButton('Send for checking');

    await screen.findByText('Saved');
    expect(getRequests('put', '/me/documents/police_vet')).toMatchObject([
      { body: { fileId: file.id } },
    ]);
  });

  it('starts from the value that awaits approval', async () => {
    await renderForm(
      EditDetailsScreen,
      createTeacher({ pendingChanges: { displayName: 'Mere Paki' } }),
    );

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mere Paki');
  });

  it("shows the server's refusal of a nested field beside that field", async () => {
    const errors = [{ field: 'organisation.name' }];
    await renderForm(EditOrganisationScreen, createProviderAdmin());
    apiMock.onPatch('/me').reply(...createErrorReply(422, 'validation_failed', { errors }));
    await fillField('Organisation name', '???');

    await pressButton('Save');

    expect(await screen.findByHintText(/doesn’t look right/)).toHaveDisplayValue('???');
  });

  it('closes after saving', async () => {
    const { getCurrentRoute } = await renderForm(EditDetailsScreen);
    await fillField('Full name', 'Mere Paki');

    await saveForm();

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  it('closes an unchanged form without asking', async () => {
    const { getCurrentRoute } = await renderForm(EditDetailsScreen);

    await pressButton('Back');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  it.each([
    ['Keep editing', 'Subject'],
    ['Discard changes', 'Previous'],
  ])('follows %s when leaving an edited form', async (answer, expectedRouteName) => {
    const { getCurrentRoute } = await renderForm(EditDetailsScreen);
    await fillField('Full name', 'Mere Paki');
    await pressButton('Back');

    await pressButton(answer);

    await waitFor(() => expect(getCurrentRoute().name).toBe(expectedRouteName));
  });

  it('disables Save offline with its reason', async () => {
    const { setIsOnline } = await renderForm(EditDetailsScreen);

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText(/Reconnect to do this/)).toBeOnTheScreen();
  });
});
