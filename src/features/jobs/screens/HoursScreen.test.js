import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, createPage } from '../../../../test/apiMock';
import { pickValue, pressButton } from '../../../../test/controls';
import { createProviderAdmin, createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import HoursScreen from './HoursScreen';

const SHIFT = {
  id: 'shift-1',
  workDate: '2027-02-02',
  startTime: '07:30',
  endTime: '15:00',
  minutes: 450,
  teacherName: 'Mere Paki',
  qualified: true,
  registrationNo: '123456',
  organisationName: 'Harbour View School',
  ageGroup: 'Year 3',
  hourlyRateCents: 3650,
};
const THIS_WEEK_PAGE = { ...createPage([SHIFT]), totalMinutes: 870, shiftCount: 2 };
const EMPTY_PAGE = { ...createPage([]), totalMinutes: 0, shiftCount: 0 };

const renderHours = async (user = createProviderAdmin()) => {
  apiMock
    .onGet('/hours')
    .reply(({ params }) => [200, params.startDate === '2027-02-01' ? THIS_WEEK_PAGE : EMPTY_PAGE]);
  const result = await renderScreen(HoursScreen, { user });
  await screen.findByRole('button', { name: 'Share CSV' });

  return result;
};

const shareCsv = () => pressButton('Share CSV');

it("shows the server's total for the whole range", async () => {
  await renderHours();

  expect(screen.getByText('14.5 hours')).toBeOnTheScreen();
});

it("shows a shift's hours and rate", async () => {
  await renderHours();

  expect(await screen.findByText('7.5 hours · $36.50 an hour')).toBeOnTheScreen();
});

it.each([
  ['teacher to a provider', createProviderAdmin(), 'Mere Paki'],
  ['organisation to a teacher', createTeacher(), 'Harbour View School'],
])('names the %s', async (_description, user, expectedName) => {
  await renderHours(user);

  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
});

it('names a preset range that has no shifts', async () => {
  await renderHours();

  await userEvent.press(screen.getByRole('radio', { name: 'Last week' }));

  expect(await screen.findByText(/no shifts for Mon 25 – Sun 31 Jan/)).toBeOnTheScreen();
});

it('loads a custom range', async () => {
  await renderHours();

  await userEvent.press(screen.getByRole('radio', { name: 'Custom' }));

  await pickValue('From', '2027-02-05');

  expect(await screen.findByText(/no shifts for Fri 5 – Sun 7 Feb/)).toBeOnTheScreen();
});

it('shares a CSV file named after the range', async () => {
  const { services } = await renderHours();

  await shareCsv();

  expect(services.fileCache.shareCsv).toHaveBeenCalledWith(
    'file:///cache/fantail-hours-2027-02-01-to-2027-02-07.csv',
  );
});

it('downloads the export again for every share', async () => {
  const { services } = await renderHours();
  const url = `${services.apiUrl}/hours/export?startDate=2027-02-01&endDate=2027-02-07`;

  await shareCsv();
  await shareCsv();

  expect(services.fileCache.downloadFile.mock.calls).toMatchObject([[{ url }], [{ url }]]);
});
