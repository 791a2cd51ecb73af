import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { apiMock, createPage, getRequests } from '../../../../test/apiMock';
import { pressButton, pressControl } from '../../../../test/controls';
import {
  createApplicant,
  createShortlist,
  createShortlistEntry,
} from '../../../../test/factories/applicants';
import {
  createAdminJob,
  createApplication,
  createShift,
  createTeacherSummary,
} from '../../../../test/factories/jobs';
import { renderManageJob } from '../../../../test/providerApp';
import { advanceTime } from '../../../../test/renderWithProviders';

const JOB_URL = `/jobs/${createAdminJob().id}`;
const PREFERENCE_URL = `/teachers/${createTeacherSummary().id}/preference`;
const SECOND_TEACHER = { id: 'second-teacher', displayName: 'Sione Fonua' };

const renderShortlist = (entries = [createShortlistEntry()], overrides) =>
  renderManageJob({ shortlist: createShortlist(entries, overrides) });

describe('the Shortlist tab', () => {
  it('says that a job without matches is still visible', async () => {
    await renderShortlist([]);

    expect(
      await screen.findByText('No matches yet — the job is visible to local relievers.'),
    ).toBeOnTheScreen();
  });

  it('leaves invited teachers out of Invite all', async () => {
    apiMock.onPost(`${JOB_URL}/invitations`).reply(201, createPage([createApplication()]));
    await renderShortlist([
      createShortlistEntry({ application: createApplication({ state: 'invited' }) }),
      createShortlistEntry({ teacher: SECOND_TEACHER }),
    ]);

    await pressButton('Invite all');

    expect(getRequests('post', `${JOB_URL}/invitations`)).toMatchObject([
      { body: { teacherIds: [SECOND_TEACHER.id] } },
    ]);
  });

  it('says when the server skipped an invitation', async () => {
    apiMock.onPost(`${JOB_URL}/invitations`).reply(201, createPage([]));
    await renderShortlist();

    await pressButton('Invite Mere Parata');

    expect(screen.getByText(/Nobody was invited/)).toBeOnTheScreen();
  });

  it('offers Confirm for a candidate who accepted', async () => {
    await renderShortlist([
      createShortlistEntry({ application: createApplication({ state: 'accepted' }) }),
    ]);

    expect(await screen.findByRole('button', { name: 'Confirm Mere Parata' })).toBeEnabled();
  });

  it('lists favourites outside the top 10 in their own section', async () => {
    const favourites = [createShortlistEntry({ rank: null, teacher: SECOND_TEACHER })];

    await renderShortlist([createShortlistEntry()], { favourites });

    expect(
      await screen.findByRole('heading', { name: 'Favourites who also match' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite Sione Fonua' })).toBeEnabled();
  });

  it('marks a flagged police vet', async () => {
    await renderShortlist([createShortlistEntry({ teacher: { isPoliceVetRenewalDue: true } })]);

    expect(await screen.findByText('Police vet over 3 years old')).toBeOnTheScreen();
  });

  it('rebuilds the shortlist on pull-to-refresh', async () => {
    apiMock.onPost(`${JOB_URL}/shortlist/refresh`).reply(200, createShortlist([]));
    await renderShortlist();
    await screen.findByText('Mere Parata');

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime(0);

    expect(getRequests('post', `${JOB_URL}/shortlist/refresh`)).toHaveLength(1);
  });
});

describe('a candidate’s sheet', () => {
  beforeEach(async () => {
    apiMock.onPut(PREFERENCE_URL).reply(200, createTeacherSummary());
    await renderShortlist();
    await pressButton(/64 match/);
  });

  it('explains the score by its four parts', () => {
    const partTexts = screen.getAllByText(/^\d+ of \d+$/).map(({ props }) => props.children);

    expect(partTexts).toEqual(['24 of 40', '30 of 30', '0 of 20', '10 of 10']);
  });

  it('saves a favourite', async () => {
    await pressControl('switch', 'Favourite');

    expect(getRequests('put', PREFERENCE_URL)).toMatchObject([
      { body: { preference: 'favourite' } },
    ]);
  });

  it('blocks after a confirmation', async () => {
    await pressButton(/^Block/);
    await pressButton('Block reliever');

    expect(getRequests('put', PREFERENCE_URL)).toMatchObject([{ body: { preference: 'blocked' } }]);
  });
});

describe('the Applicants tab', () => {
  it('opens first when a teacher can be confirmed', async () => {
    await renderManageJob({
      job: createAdminJob({ adminView: { applicantCount: 1 } }),
      applicants: [createApplicant({ state: 'applied' })],
    });

    expect(await screen.findByRole('button', { name: 'Confirm Mere Parata' })).toBeEnabled();
  });

  it.each([
    [{ state: 'declined', reason: 'At the dentist' }, '“At the dentist”'],
    [{ state: 'withdrawn', withdrawalCause: 'released' }, 'Your team released them.'],
    [{ state: 'withdrawn', withdrawalCause: 'overlapping_booking' }, /booked for another job/],
  ])('explains %j', async (application, expectedText) => {
    await renderManageJob({ applicants: [createApplicant(application)] });

    await pressControl('radio', 'Applicants');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the Questions tab', () => {
  it('opens first when only a question is waiting', async () => {
    await renderManageJob({ job: createAdminJob({ unansweredCount: 1 }) });

    expect(await screen.findByRole('radio', { name: 'Questions 1' })).toBeChecked();
  });
});

describe('a reopened job', () => {
  it('names the days that still need cover', async () => {
    const job = createAdminJob({
      workDates: ['2027-02-03', '2027-02-04'],
      openShifts: [createShift('2027-02-04')],
      createdAt: '2027-02-01T20:00:00.000Z',
    });

    await renderManageJob({ job });

    expect(await screen.findByText('Still to cover: Thu 4 Feb')).toBeOnTheScreen();
  });
});
