import { expect } from 'vitest';
import { errorSchema } from '../src/http/schemas';
import { routes } from '../src/routes';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** Makes a request and returns the body of a successful response. Any other status throws. */
type SuccessMethod = <Body = unknown>(path: string, body?: unknown) => Promise<Body>;

export interface ApiClient {
  get: SuccessMethod;
  post: SuccessMethod;
  put: SuccessMethod;
  patch: SuccessMethod;
  /** Makes a request and returns the response, whatever its status. */
  send<Body = unknown>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>>;
}

function findResponseSchema(method: string, url: URL) {
  return routes.find(
    (route) =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replaceAll(/\{\w+\}/g, '[^/]+')}$`).test(url.pathname),
  )?.response;
}

/** Every response is compared with its route's schema, so an undeclared field fails the test. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  async function send<Body>(method: string, path: string, body?: unknown): Promise<ApiResponse<Body>> {
    const url = new URL(path, baseUrl);
    const response = await fetch(url, {
      method,
      headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
    const responseBody = response.status === 204 ? undefined : await response.json();
    const schema = response.ok ? findResponseSchema(method, url) : errorSchema;
    expect(responseBody).toEqual(schema?.parse(responseBody));
    return { status: response.status, headers: response.headers, body: responseBody as Body };
  }

  function createSuccessMethod(method: string): SuccessMethod {
    return async <Body>(path: string, body?: unknown) => {
      const response = await send<Body>(method, path, body);
      if (response.status >= 300) {
        throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`);
      }
      return response.body;
    };
  }

  return {
    get: createSuccessMethod('GET'),
    post: createSuccessMethod('POST'),
    put: createSuccessMethod('PUT'),
    patch: createSuccessMethod('PATCH'),
    send,
  };
}
