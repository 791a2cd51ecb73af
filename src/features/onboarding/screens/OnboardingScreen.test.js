import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { apiMock, createErrorReply, createPage, getRequests } from '../../../../test/apiMock';
import { fillField, pressButton, pressControl } from '../../../../test/controls';
import { createLocality, createUploadedFile } from '../../../../test/factories/account';
import { createProviderAdmin, createTeacher, createUser } from '../../../../test/factories/users';
import { closeApp, renderApp } from '../../../../test/renderApp';
import { uploadDocument } from '../../../../test/uploadActions';

const LOCALITY = createLocality();
const PENDING_ADMIN = createProviderAdmin({ status: 'pending' });
const INVITED_USER = createUser({
  teamInvitations: [{ id: 'invitation-id', organisationName: 'Tūī School' }],
});
const ACCEPT_URL = '/team/invitations/invitation-id/accept';
const SUBMISSION = {
  vettingConsent: true,
  documents: [{ kind: 'id', fileId: createUploadedFile().id }],
};
const ADMIN_REQUEST = {
  adminName: 'Aroha Ngata',
  jobTitle: 'Principal',
  phone: '(09) 555-0123',
  ...SUBMISSION,
};

const findHeading = (name) => screen.findByRole('heading', { name });
const findPendingHeading = () => findHeading('We’re checking your details');

const selectLocality = async (label) => {
  apiMock.onGet('/localities').reply(200, createPage([LOCALITY]));
  await fillField(label, 'pons');
  await pressButton('Ponsonby, Auckland');
};

const completeTeacherDetails = async () => {
  await pressButton('Continue');
  await fillField('Full name', 'Mānia O’Brien');
  await fillField('Phone', '021 123 4567');
  await pressButton('Next');
};

const completeTeacherSteps = async () => {
  await completeTeacherDetails();
  await pressControl('checkbox', 'Primary');
  await pressControl('radio', 'Qualified');
  await fillField('Registration number', '123456');
  await pressButton('Next');
  await selectLocality('Home suburb');
  await pressButton('Next');
  await completeDocuments();
};

const completeDocuments = async () => {
  await uploadDocument('Photo ID');
  await pressControl('checkbox', /I consent/);
};

const completeAdminSteps = async () => {
  await fillField('Full name', ADMIN_REQUEST.adminName);
  await fillField('Your role', ADMIN_REQUEST.jobTitle);
  await fillField('Phone', ADMIN_REQUEST.phone);
  await pressButton('Next');
  await completeDocuments();
};

const completeProviderSteps = async () => {
  await pressControl('radio', 'I’m a provider');
  await pressButton('Continue');
  await fillField('Organisation name', 'Tūī School');
  await pressControl('radio', 'School');
  await fillField('Licence or Ministry number', '1234');
  await pressButton('Next');
  await selectLocality('Suburb');
  await fillField('Street address', '1 Tūī Street');
  await pressButton('Next');
  await completeAdminSteps();
};

const renderCompletedInvitation = async () => {
  const result = await renderApp({ user: INVITED_USER });
  await pressControl('radio', 'Join Tūī School');
  await pressButton('Continue');
  await completeAdminSteps();
  return result;
};

describe('OnboardingScreen', () => {
  it('submits a teacher', async () => {
    apiMock.onPost('/teachers').reply(201, createTeacher({ status: 'pending' }));
    await renderApp({ user: createUser() });
    await completeTeacherSteps();
    apiMock.onGet('/me').reply(200, createTeacher({ status: 'pending' }));

    await pressButton('Submit');

    await findPendingHeading();
    expect(getRequests('post', '/teachers')[0].body).toEqual({
      displayName: 'Mānia O’Brien',
      phone: '021 123 4567',
      photoId: null,
      sectors: ['primary'],
      qualified: true,
      registrationNo: '123456',
      homePoint: LOCALITY.point,
      radiusKm: 15,
      availableDays: [1, 2, 3, 4, 5],
      ...SUBMISSION,
    });
  });

  it('submits an organisation with its admin', async () => {
    await renderApp({ user: createUser() });
    await completeProviderSteps();
    apiMock
      .onPost('/organisations')
      .reply(201, PENDING_ADMIN)
      .onGet('/me')
      .reply(200, PENDING_ADMIN);

    await pressButton('Submit');

    await findPendingHeading();
    expect(getRequests('post', '/organisations')[0].body).toEqual({
      name: 'Tūī School',
      type: 'school',
      licenceNo: '1234',
      point: LOCALITY.point,
      address: '1 Tūī Street',
      ...ADMIN_REQUEST,
    });
  });

  it("submits only an invited colleague's own details", async () => {
    await renderCompletedInvitation();
    apiMock.onPost(ACCEPT_URL).reply(201, PENDING_ADMIN).onGet('/me').reply(200, PENDING_ADMIN);

    await pressButton('Submit');

    await findPendingHeading();
    expect(getRequests('post', ACCEPT_URL)[0].body).toEqual(ADMIN_REQUEST);
  });

  it('stays on a step with a missing field', async () => {
    await renderApp({ user: createUser() });
    await pressButton('Continue');

    await pressButton('Next');

    expect(await screen.findByText('Enter your full name.')).toBeOnTheScreen();
  });

  it('requires vetting consent', async () => {
    await renderCompletedInvitation();
    await pressControl('checkbox', /I consent/);

    await pressButton('Submit');

    expect(await screen.findByRole('alert')).toHaveTextContent(/need your consent/);
  });

  it('restores the step and its upload after a restart', async () => {
    const { services } = await renderCompletedInvitation();
    await closeApp();

    await renderApp({ services, user: INVITED_USER });

    expect(await screen.findByRole('button', { name: 'View passport.pdf' })).toBeOnTheScreen();
  });

  it("steps back on Android's back button", async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ user: createUser() });
    await completeTeacherDetails();
    await findHeading('What do you teach?');
    const [, pressBack] = addEventListener.mock.lastCall;

    await act(async () => pressBack());

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mānia O’Brien');
  });

  it('returns to the field that the server refuses', async () => {
    apiMock
      .onPost(ACCEPT_URL)
      .reply(...createErrorReply(422, 'validation_failed', { errors: [{ field: 'phone' }] }));
    await renderCompletedInvitation();

    await pressButton('Submit');

    expect(await screen.findByHintText(/Enter a full number/)).toHaveDisplayValue(
      ADMIN_REQUEST.phone,
    );
  });

  it('says to ask a colleague when the licence number is taken', async () => {
    apiMock.onPost('/organisations').reply(...createErrorReply(409, 'licence_taken'));
    await renderApp({ user: createUser() });
    await completeProviderSteps();

    await pressButton('Submit');

    expect(await screen.findByHintText(/Ask a colleague/)).toHaveDisplayValue('1234');
  });

  it('explains an invitation that was revoked', async () => {
    apiMock.onPost(ACCEPT_URL).reply(...createErrorReply(404, 'not_found'));
    await renderCompletedInvitation();

    await pressButton('Submit');

    expect(await screen.findByRole('alert')).toHaveTextContent(/invitation is no longer open/);
  });

  it('moves on when an earlier submission already succeeded', async () => {
    apiMock.onPost(ACCEPT_URL).reply(...createErrorReply(409, 'already_onboarded'));
    await renderCompletedInvitation();
    apiMock.onGet('/me').reply(200, PENDING_ADMIN);

    await pressButton('Submit');

    expect(await findPendingHeading()).toBeOnTheScreen();
  });

  it('advances through steps offline', async () => {
    const { setIsOnline } = await renderApp({ user: createUser() });
    await setIsOnline(false);

    await completeTeacherDetails();

    expect(await findHeading('What do you teach?')).toBeOnTheScreen();
  });

  it('disables Submit offline', async () => {
    const { setIsOnline } = await renderCompletedInvitation();

    await setIsOnline(false);

    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });
});
