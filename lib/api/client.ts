import axios from 'axios';

import { ApiError, convertToApiError } from './ApiError';
import type { ApiPath, ApiRequest, ApiResponse, HttpMethod } from './operations';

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
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> };

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onError?: (error: ApiError) => void;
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

  function createMethod(method: HttpMethod) {
    return async <Response>(pathTemplate: string, { path = {}, query, body }: RequestParts = {}) => {
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(path[name] ?? ''),
      );
      try {
        const response = await http.request<Response>({ method, url, params: query, data: body });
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
  };
}
