import { parse as parseQueryString, type ParsedUrlQuery } from 'node:querystring';
import cors from 'cors';
import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import { createErrorHandler } from './errorHandler';
import type { Route } from './route';

// Logs the operation instead of the URL and headers, which carry search text and the session token.
function createRequestLogger(logger: Logger): RequestHandler {
  const describeRequest = (request: Request, response: Response, fields: { responseTime: number }) => ({
    operationId: String(response.locals.operationId ?? 'none'),
    method: request.method,
    status: response.statusCode,
    durationMs: fields.responseTime,
  });
  return pinoHttp({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields: { responseTime: number }) =>
      describeRequest(request, response, fields),
  });
}

// Node's parser would replace an invalid escape with U+FFFD instead of reporting it.
function parseQuery(queryString: string | null): ParsedUrlQuery {
  try {
    decodeURIComponent(queryString ?? '');
  } catch (error) {
    throw new ApiError(
      400,
      'malformed_request',
      `The query string has invalid percent-encoding: ${String(error)}`,
    );
  }
  return parseQueryString(queryString ?? '');
}

function createRouteHandler(server: ServerContext, route: Route): RequestHandler {
  return async (request, response) => {
    response.locals.operationId = route.operationId;
    if (route.body && request.is('json') === false && request.headers['content-length'] !== '0') {
      throw new ApiError(415, 'unsupported_media_type', 'Content-Type must be application/json');
    }
    const result = await route.execute(server, request);
    response.set('Cache-Control', 'no-store');
    if (route.response) response.status(route.status ?? 200).json(result);
    else if (route.mediaType) response.attachment(route.fileName).type(route.mediaType).send(result);
    else response.status(204).end();
  };
}

export function createApp(server: ServerContext, routes: Route[]): Express {
  const { CORS_ORIGINS, TRUSTED_PROXY_COUNT } = server.config;
  const app = express();
  app.set('etag', false);
  app.set('query parser', parseQuery);
  app.set('trust proxy', TRUSTED_PROXY_COUNT);

  app.use(createRequestLogger(server.logger));
  app.use(helmet());
  if (CORS_ORIGINS.length > 0) app.use(cors({ origin: CORS_ORIGINS.includes('*') ? '*' : CORS_ORIGINS }));
  app.use(express.json({ limit: '1mb' }));

  for (const route of routes) {
    app[route.method](route.path.replaceAll(/\{(\w+)\}/g, ':$1'), createRouteHandler(server, route));
  }
  app.use((request) => {
    throw new ApiError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(server.logger));
  return app;
}
