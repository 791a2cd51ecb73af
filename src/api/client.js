import { create as createAxiosInstance } from 'axios';

import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;
const UNREACHABLE_CODES = ['network_error', 'timeout', 'service_unavailable'];

/** Calls resolve to the response body and reject with an `ApiError`. */
export const apiClient = createAxiosInstance({ timeout: REQUEST_TIMEOUT_MS });

/** Binds `apiClient` to a server and a session, replacing any earlier binding. */
export const configureApiClient = ({ baseUrl, getToken, onUnauthenticated, onUnreachable }) => {
  const getAuthorization = () => `Bearer ${getToken()}`;

  const addAuthorization = (config) => {
    if (getToken()) config.headers.Authorization = getAuthorization();
    return config;
  };

  const throwApiError = (axiosError) => {
    const error = new ApiError(axiosError);
    // A late 401 for a previous token must not end the current session.
    const usedCurrentToken = axiosError.config?.headers.Authorization === getAuthorization();

    if (error.statusCode === 401 && usedCurrentToken) onUnauthenticated(error);
    if (UNREACHABLE_CODES.includes(error.code)) onUnreachable();
    throw error;
  };

  apiClient.defaults.baseURL = baseUrl;
  apiClient.interceptors.request.clear();
  apiClient.interceptors.request.use(addAuthorization);
  apiClient.interceptors.response.clear();
  apiClient.interceptors.response.use((response) => response.data, throwApiError);
};
