import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { createApiClient, type ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export interface HeldRequest {
  token: string;
  /** "POST /vitals" */
  route: string;
  body: { id?: string; sentAt?: string; edit?: { sequence: number } };
  /** Whether another request with this token was unanswered when this one left. */
  isConcurrent: boolean;
  succeed: () => void;
  fail: (status: number, code: Schemas['ErrorCode']) => void;
  disconnect: () => void;
}

/** Holds each request of the real API client until the test answers it. */
export class ManualNetwork {
  /** Unanswered, oldest first. */
  readonly heldRequests: HeldRequest[] = [];
  readonly sentRequests: HeldRequest[] = [];

  createApi(token: string): ApiClient {
    const defaultAdapter = axios.defaults.adapter;
    axios.defaults.adapter = (config) => this.holdRequest(token, config);
    const api = createApiClient({ baseUrl: '', token });
    axios.defaults.adapter = defaultAdapter;
    return api;
  }

  takeRequest(index = 0): HeldRequest {
    const [request] = this.heldRequests.splice(index, 1);
    if (!request) throw new Error(`No request is held at index=${index}`);
    return request;
  }

  private holdRequest(token: string, config: InternalAxiosRequestConfig<string>): Promise<AxiosResponse> {
    const buildResponse = (status: number, data: object) => ({
      status,
      data,
      config,
      statusText: '',
      headers: {},
    });
    const body: HeldRequest['body'] = JSON.parse(config.data ?? '{}');
    return new Promise((resolve, reject) => {
      const request: HeldRequest = {
        token,
        route: `${config.method?.toUpperCase()} ${config.url}`,
        body,
        isConcurrent: this.heldRequests.some((other) => other.token === token),
        succeed: () => resolve(buildResponse(200, body)),
        fail: (status, code) =>
          reject(new AxiosError('', undefined, config, null, buildResponse(status, { code }))),
        disconnect: () => reject(new AxiosError('', AxiosError.ERR_NETWORK, config)),
      };
      this.heldRequests.push(request);
      this.sentRequests.push(request);
    });
  }
}
