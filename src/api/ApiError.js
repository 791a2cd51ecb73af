import { AxiosError } from 'axios';

const CODE_BY_AXIOS_CODE = {
  [AxiosError.ECONNABORTED]: 'timeout',
  [AxiosError.ERR_CANCELED]: 'request_cancelled',
};

// A reverse proxy answers with these statuses and a body that has no `code`.
const CODE_BY_PROXY_STATUS = {
  413: 'payload_too_large',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'service_unavailable',
};

const getErrorCode = ({ code, response }) =>
  response
    ? (response.data?.code ?? CODE_BY_PROXY_STATUS[response.status] ?? 'unknown')
    : (CODE_BY_AXIOS_CODE[code] ?? 'network_error');

/**
 * The rejection value of every API call. It keeps no reference to `axiosError`, whose config holds
 * the bearer token and the request body, because errors reach the offline cache and crash reports.
 *
 * @property {string} code The server's code, or network_error, timeout or request_cancelled.
 * @property {number | null} statusCode Null when no response arrived.
 * @property {{ field: string, message: string }[]} fieldErrors
 * @property {number | null} retryAfterSeconds
 */
export class ApiError extends Error {
  constructor(axiosError) {
    const { response } = axiosError;
    super(response?.data?.message ?? axiosError.message);
    this.name = 'ApiError';
    this.code = getErrorCode(axiosError);
    this.statusCode = response?.status ?? null;
    this.fieldErrors = response?.data?.errors ?? [];
    this.retryAfterSeconds = Number(response?.headers?.['retry-after']) || null;
  }
}
