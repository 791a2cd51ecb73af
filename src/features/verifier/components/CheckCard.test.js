import { screen, userEvent } from '@testing-library/react-native';

import { apiMock, getRequests } from '../../../../test/apiMock';
import { pickValue, pressButton, pressControl } from '../../../../test/controls';
import {
  createAdminFields,
  createPassedChecks,
  createReview,
  createReviewCheck,
  createVerifiedReview,
} from '../../../../test/factories/reviews';
import { renderReview, REVIEW_URL } from '../../../../test/renderReview';

const POLICE_VET_URL = `${REVIEW_URL}/checks/police_vet`;

const renderCheck = (kind, checkOverrides, reviewOverrides) =>
  renderReview(
    createReview({ checks: [createReviewCheck(kind, checkOverrides)], ...reviewOverrides }),
  );

beforeEach(() => {
  apiMock.onPut().reply(200, createReview());
});

describe('evidence', () => {
  it('is not downloaded before a press', async () => {
    const { services } = await renderCheck('id');

    expect(services.fileCache.downloadFile).not.toHaveBeenCalled();
  });

  it('opens in the image viewer', async () => {
    await renderCheck('id');

    await pressButton('Open Photo ID');

    expect(screen.getByLabelText('Enlarged image')).toBeOnTheScreen();
  });

  it('is downloaded at every opening', async () => {
    const { services } = await renderCheck('police_vet');

    await pressButton('Open Police vetting');
    await pressButton('Open Police vetting');

    expect(services.fileCache.downloadFile).toHaveBeenCalledTimes(2);
  });

  it("for a registration is the Teaching Council's register", async () => {
    const { services } = await renderCheck('registration');

    await pressButton('Open register');

    expect(services.externalApps.openWebPage).toHaveBeenCalledWith(
      expect.stringContaining('https://teachingcouncil.nz/'),
    );
  });
});

describe('a decided check', () => {
  it('can be changed after expanding it', async () => {
    await renderCheck('id', { result: 'pass' });

    await pressButton(/Photo ID/);
    await pressControl('radio', 'Fail Photo ID');

    expect(getRequests('put', `${REVIEW_URL}/checks/id`)).toMatchObject([
      { body: { result: 'fail' } },
    ]);
  });
});

describe('a police vet', () => {
  it('passes with its reference, its date and the revision', async () => {
    await renderCheck('police_vet', {}, { revision: 7 });

    await userEvent.paste(screen.getByLabelText('Reference'), '26-04817');
    await pickValue('Date of result', '2026-08-12');
    await pressControl('radio', 'Pass Police vetting');

    expect(getRequests('put', POLICE_VET_URL)).toMatchObject([
      { body: { result: 'pass', vetReference: '26-04817', checkedAt: '2026-08-12', revision: 7 } },
    ]);
  });

  it('with an unsaved reference asks before the screen closes', async () => {
    await renderCheck('police_vet');
    await userEvent.paste(screen.getByLabelText('Reference'), '26-04817');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('lets the screen close once its date is saved', async () => {
    const savedCheck = createReviewCheck('police_vet', { result: 'fail', checkedAt: '2026-08-12' });
    apiMock.onPut().reply(200, createReview({ checks: [savedCheck] }));
    const { getCurrentRoute } = await renderCheck('police_vet');
    await pickValue('Date of result', '2026-08-12');
    await pressControl('radio', 'Fail Police vetting');

    await pressButton('Back');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('needs the date of its result to pass', async () => {
    await renderCheck('police_vet');

    await pressControl('radio', 'Pass Police vetting');

    expect(screen.getByText('Pick the date on the result.')).toBeOnTheScreen();
  });

  it('of an admin needs a reference when there is no upload', async () => {
    await renderCheck('police_vet', { file: null }, createAdminFields());

    await pressControl('radio', 'Pass Police vetting');

    expect(screen.getByText('Enter it, as there’s no upload.')).toBeOnTheScreen();
  });

  it('of a teacher cannot pass without an upload', async () => {
    await renderCheck('police_vet', { file: null });

    expect(screen.getByRole('radio', { name: 'Pass Police vetting' })).toBeDisabled();
  });
});

describe("a verified user's renewal", () => {
  const renderRenewal = () => {
    const renewal = createReviewCheck('police_vet', { id: 'renewal', isReplacement: true });
    return renderReview(createVerifiedReview({ checks: [...createPassedChecks(), renewal] }));
  };

  it('is shown with the standing police vet', async () => {
    await renderRenewal();

    expect(screen.getByText('Vetted 12 Aug 2026 · renew by 12 Aug 2029')).toBeOnTheScreen();
  });

  it('is not failed before the suspension is confirmed', async () => {
    await renderRenewal();

    await pressControl('radio', 'Fail Police vetting renewal');

    expect(getRequests('put', POLICE_VET_URL)).toEqual([]);
  });

  it('is failed once the suspension is confirmed', async () => {
    await renderRenewal();

    await pressControl('radio', 'Fail Police vetting renewal');
    await pressButton('Fail and suspend');

    expect(getRequests('put', POLICE_VET_URL)).toMatchObject([{ body: { result: 'fail' } }]);
  });
});
