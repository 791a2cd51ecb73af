import { apiMock, createErrorReply, getRequests } from '../../test/apiMock';
import { apiClient, configureApiClient } from './client';

const configureClient = (overrides) => {
  const options = {
    baseUrl: 'https://api.fantail.test',
    getToken: () => 'secret-token',
    onUnauthenticated: jest.fn(),
    onUnreachable: jest.fn(),
    ...overrides,
  };
  configureApiClient(options);

  return options;
};

const getRejection = () => apiClient.get('/jobs').catch((error) => error);

describe('apiClient', () => {
  beforeEach(() => {
    configureClient();
    apiMock.onGet('/jobs').reply(200, { items: [] });
  });

  it('resolves to the response body', async () => {
    await expect(apiClient.get('/jobs')).resolves.toEqual({ items: [] });
  });

  it('sends the token as a bearer header', async () => {
    await apiClient.get('/jobs');

    expect(getRequests('get', '/jobs')[0].headers.Authorization).toBe('Bearer secret-token');
  });

  it('sends no bearer header while signed out', async () => {
    configureClient({ getToken: () => null });

    await apiClient.get('/jobs');

    expect(getRequests('get', '/jobs')[0].headers.Authorization).toBeUndefined();
  });

  it('sets a timeout of 15 seconds', async () => {
    await apiClient.get('/jobs');

    expect(apiMock.history.get[0].timeout).toBe(15_000);
  });

  it('exposes the code, status and field errors of a refusal', async () => {
    const errors = [{ field: 'limit', message: 'Too big' }];
    apiMock.onGet('/jobs').reply(...createErrorReply(422, 'validation_failed', { errors }));

    const error = await getRejection();

    expect(error).toMatchObject({
      code: 'validation_failed',
      statusCode: 422,
      fieldErrors: errors,
    });
  });

  it.each([
    [502, 'service_unavailable'],
    [413, 'payload_too_large'],
    [418, 'unknown'],
  ])('maps a %i without a code to %s', async (statusCode, expectedCode) => {
    apiMock.onGet('/jobs').reply(statusCode, '<html></html>');

    const error = await getRejection();

    expect(error.code).toBe(expectedCode);
  });

  it.each([
    ['networkError', 'network_error'],
    ['timeout', 'timeout'],
  ])('maps %s to the code %s', async (failure, expectedCode) => {
    apiMock.onGet('/jobs')[failure]();

    const error = await getRejection();

    expect(error).toMatchObject({ code: expectedCode, statusCode: null });
  });

  it('does not report a cancelled request as unreachable', async () => {
    const { onUnreachable } = configureClient();
    const controller = new AbortController();
    controller.abort();

    const request = apiClient.get('/jobs', { signal: controller.signal });

    await expect(request).rejects.toMatchObject({ code: 'request_cancelled' });
    expect(onUnreachable).not.toHaveBeenCalled();
  });

  it('ignores a 401 for a request without a token', async () => {
    const { onUnauthenticated } = configureClient({ getToken: () => null });
    apiMock.onGet('/jobs').reply(...createErrorReply(401, 'invalid_code'));

    await getRejection();

    expect(onUnauthenticated).not.toHaveBeenCalled();
  });

  it('ignores a 401 for a token that has been replaced', async () => {
    let token = 'first-token';
    const { onUnauthenticated } = configureClient({ getToken: () => token });
    apiMock.onGet('/jobs').reply(() => {
      token = 'second-token';
      return createErrorReply(401, 'unauthenticated');
    });

    await getRejection();

    expect(onUnauthenticated).not.toHaveBeenCalled();
  });
});
