import type { RequestHandler } from 'express';

import { ApiError } from '@/lib/api/ApiError';
import type { ApiBody, ApiParameters, ApiPath, ApiResponse, HttpMethod } from '@/lib/api/operations';
import type { Page } from '@/lib/api/paging';
import type { User } from '@/lib/api/types';

import { findUserByToken, type FakeRecords } from './records';

const PUBLIC_PATHS: PropertyKey[] = ['/health', '/auth/login', '/auth/verify-password'];

interface FakeRequest<Method extends HttpMethod, Path extends ApiPath<Method>> {
  records: FakeRecords;
  token: string;
  /** The signed-in user. A public route has none. */
  user: User;
  path: ApiParameters<Method, Path> extends { path: infer PathParameters } ? PathParameters : never;
  query: Partial<Record<string, string>>;
  body: ApiBody<Method, Path>;
}

export interface FakeRoute {
  method: HttpMethod;
  expressPath: string;
  createHandler: (records: FakeRecords) => RequestHandler;
}

/** Declares a route with the generated request and response types. `handle` throws `ApiError` to refuse. */
export function defineFakeRoute<Method extends HttpMethod, Path extends ApiPath<Method>>(
  method: Method,
  path: Path,
  handle: (request: FakeRequest<Method, Path>) => ApiResponse<Method, Path>,
): FakeRoute {
  return {
    method,
    expressPath: String(path).replace(/\{(\w+)\}/g, ':$1'),
    createHandler: (records) => (request, response) => {
      const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
      const user = findUserByToken(records, token);
      if (!user && !PUBLIC_PATHS.includes(path)) throw new ApiError('unauthenticated', 401);

      // The fake trusts its caller, the typed client, and validates nothing.
      const body: unknown = request.body;
      const fakeRequest = { records, token, user, path: request.params, query: request.query, body };
      const result = handle(fakeRequest as FakeRequest<Method, Path>);
      if (result === undefined) response.status(204).end();
      else response.json(result);
    },
  };
}

export function getRecordById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError('not_found', 404);
  return item;
}

const DEFAULT_PAGE_SIZE = 50;

export function getPage<Item>(items: Item[], query: Partial<Record<string, string>>): Page<Item> {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
