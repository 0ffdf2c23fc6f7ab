import axios, { type AxiosRequestConfig, type AxiosResponseHeaders } from 'axios';

import { ApiError, convertToApiError } from './ApiError';
import type { ApiPath, ApiRequest, ApiResponse, HttpMethod, PdfPath } from './operations';

const REQUEST_TIMEOUT_MS = 12_000;

interface RequestParts {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

type RequestArguments<Request> = object extends Request ? [request?: Request] : [request: Request];

type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...request: RequestArguments<ApiRequest<Method, Path> & RequestParts>
) => Promise<ApiResponse<Method, Path>>;

/** Typed by the server's OpenAPI file: `api.get('/patients/{id}', { path: { id } })`. Rejects with `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> } & {
  getPdf: <Path extends PdfPath>(
    path: Path,
    request: ApiRequest<'get', Path> & RequestParts,
  ) => Promise<Uint8Array>;
};

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onError?: (error: ApiError) => void;
}

/** A PDF becomes bytes and the API's JSON error an object. Any other body did not come from the API. */
function parsePdfResponse(body: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  const contentType = String(headers.get('content-type'));
  if (contentType.startsWith('application/pdf')) return new Uint8Array(body);
  if (contentType.startsWith('application/json')) return JSON.parse(new TextDecoder().decode(body));
  throw new ApiError('network_error', null);
}

export function createApiClient({ baseUrl, token, onError }: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // A Wi-Fi sign-in page answers 200 with HTML. Strict parsing makes that a failure, not a saved write.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  function createMethod(method: HttpMethod, config?: AxiosRequestConfig) {
    return async <Response>(pathTemplate: string, { path = {}, query, body }: RequestParts = {}) => {
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(path[name] ?? ''),
      );
      try {
        const response = await http.request<Response>({ ...config, method, url, params: query, data: body });
        // The API answers 204 when it has no body, so this 200 came from a Wi-Fi sign-in page too.
        if (response.status !== 204 && response.data === '') throw new ApiError('network_error', null);
        return response.data;
      } catch (cause) {
        const error = convertToApiError(cause);
        if (error instanceof ApiError) onError?.(error);
        throw error;
      }
    };
  }

  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
    getPdf: createMethod('get', { responseType: 'arraybuffer', transformResponse: parsePdfResponse }),
  };
}
