import type { Request, RequestHandler } from 'express';

import type { Schemas } from '@/lib/api/types';

export type Fault = {
  /** Limits the fault to requests whose "METHOD /path" starts with this. */
  requestPrefix?: string;
} & (
  | { type: 'delay'; delayMs: number }
  | { type: 'disconnect' }
  | { type: 'drop_response' }
  | { type: 'error'; status: number; code: Schemas['ErrorCode']; fieldErrors?: Record<string, string> }
);

/** Applies the current fault, if any, in front of whichever API follows it. */
export function createFaultMiddleware(getFault: (request: Request) => Fault | null): RequestHandler {
  return (request, response, next) => {
    const fault = getFault(request);
    if (!fault || !`${request.method} ${request.path}`.startsWith(fault.requestPrefix ?? '')) return next();

    switch (fault.type) {
      case 'delay':
        setTimeout(next, fault.delayMs).unref();
        break;
      case 'disconnect':
        request.socket.destroy();
        break;
      // The request is processed, but the connection closes instead of answering.
      case 'drop_response':
        response.json = () => response.destroy();
        next();
        break;
      case 'error': {
        const { status, code, fieldErrors } = fault;
        response.status(status).json({ code, message: `Injected fault status=${status}`, fieldErrors });
      }
    }
  };
}
