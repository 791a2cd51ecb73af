import { screen } from '@testing-library/react-native';

import { apiMock } from '../../../../test/apiMock';
import { createApplication } from '../../../../test/factories/jobs';
import { createProviderAdmin } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import CheckRecordScreen from './CheckRecordScreen';

const renderCheckRecord = (overrides) => {
  const { id: applicationId, jobId } = createApplication();
  apiMock.onGet(`/applications/${applicationId}/check-record`).reply(200, {
    teacherName: 'Mere Parata',
    registrationNo: '123456',
    checks: [
      { kind: 'police_vet', result: 'pass', checkedAt: '2026-08-12' },
      { kind: 'registration', result: 'pass', checkedAt: '2026-09-01' },
    ],
    policeVetRenewalDate: '2029-08-12',
    isPoliceVetRenewalDue: false,
    ...overrides,
  });

  return renderScreen(CheckRecordScreen, {
    user: createProviderAdmin(),
    params: { jobId, applicationId },
  });
};

describe('CheckRecordScreen', () => {
  it('dates each check', async () => {
    await renderCheckRecord();

    expect(await screen.findByText('Result dated 12 Aug 2026')).toBeOnTheScreen();
    expect(screen.getByText('Number 123456 Checked 1 Sep 2026')).toBeOnTheScreen();
  });

  it('states that the employer stays accountable', async () => {
    await renderCheckRecord();

    expect(await screen.findByText(/Children’s Act 2014, you stay accountable/)).toBeOnTheScreen();
  });

  it('warns when the police vet is due for renewal', async () => {
    await renderCheckRecord({ isPoliceVetRenewalDue: true, policeVetRenewalDate: '2026-11-20' });

    expect(await screen.findByText(/due for renewal since 20 Nov 2026/)).toBeOnTheScreen();
  });
});
