import type { paths } from './schema.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Operation<Method extends HttpMethod, Path extends keyof paths> = NonNullable<paths[Path][Method]>;
type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : void;

/** The paths that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: [Operation<Method, Path>] extends [never] ? never : Path;
}[keyof paths];

export type ApiParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: infer Parameters } ? Parameters : never;

export type ApiBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody?: infer Body }
    ? [NonNullable<Body>] extends [never]
      ? undefined
      : JsonContent<NonNullable<Body>>
    : undefined;

export type ApiResponse<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
    : never;

export type ApiRequest<Method extends HttpMethod, Path extends keyof paths> = ApiParameters<Method, Path> &
  (undefined extends ApiBody<Method, Path> ? { body?: never } : { body: ApiBody<Method, Path> });

/** The paths whose GET operation answers with a PDF. */
export type PdfPath = {
  [Path in ApiPath<'get'>]: Operation<'get', Path> extends {
    responses: { 200: { content: { 'application/pdf': unknown } } };
  }
    ? Path
    : never;
}[ApiPath<'get'>];
