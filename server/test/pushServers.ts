import { generateKeyPairSync } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer as createHttpServer, type IncomingHttpHeaders } from 'node:http';
import { createServer as createHttp2Server, type ServerHttp2Session } from 'node:http2';
import type { Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { loadDevelopmentConfig } from '../dev/config';
import type { Environment } from '../src/config';
import { createLogger } from '../src/logger';
import { createPushProviders } from '../src/push/createProviders';
import type { PushPlatform } from '../src/push/provider';
import { listen } from '../src/server';
import { createTestClock } from './testServer';

// Local stand-ins for APNs and FCM. They record requests, and answer with `replies` before they answer 200.

export interface RecordedRequest {
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Reply {
  status: number;
  body: object;
  headers?: Record<string, string>;
}

const PEM_ENCODING = { type: 'pkcs8', format: 'pem' } as const;
const apnsKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const fcmKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

async function listenUntilTestEnds(server: Server): Promise<string> {
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${await listen(server, 0, '127.0.0.1')}`;
}

async function writeKeyFile(content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'tendline-push-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'key'), content);
  return join(directory, 'key');
}

function createProvider(platform: PushPlatform, environment: Environment) {
  const clock = createTestClock();
  const config = loadDevelopmentConfig({ DATABASE_URL: 'postgres://127.0.0.1/unused', ...environment });
  const provider = createPushProviders({ config, clock, logger: createLogger('silent') })[platform];
  if (!provider) throw new Error(`platform=${platform} is not configured`);
  onTestFinished(() => provider.close?.());
  return { provider, clock };
}

export async function startApnsServer(...replies: (Reply | 'drop_connection')[]) {
  const requests: RecordedRequest[] = [];
  const sessions: ServerHttp2Session[] = [];
  const server = createHttp2Server((request, response) => {
    void text(request).then((body) => {
      requests.push({ url: request.url, headers: request.headers, body });
      const reply = replies.shift();
      if (reply === 'drop_connection') request.stream.session?.destroy();
      else response.writeHead(reply?.status ?? 200).end(reply ? JSON.stringify(reply.body) : '');
    });
  });
  server.on('session', (session) => sessions.push(session));

  const environment = {
    APNS_URL: await listenUntilTestEnds(server),
    APNS_TEAM_ID: 'TEAM123456',
    APNS_KEY_ID: 'KEY1234567',
    APNS_KEY_FILE: await writeKeyFile(apnsKeys.privateKey.export(PEM_ENCODING)),
    APNS_BUNDLE_ID: 'example.tendline',
  };
  return { requests, sessions, publicKey: apnsKeys.publicKey, ...createProvider('ios', environment) };
}

export async function startFcmServer(...replies: Reply[]) {
  const requests: RecordedRequest[] = [];
  const tokenRequests: RecordedRequest[] = [];
  const server = createHttpServer((request, response) => {
    void text(request).then((body) => {
      const isTokenRequest = request.url === '/token';
      (isTokenRequest ? tokenRequests : requests).push({
        url: String(request.url),
        headers: request.headers,
        body,
      });
      const token = {
        access_token: `access-${tokenRequests.length}`,
        token_type: 'Bearer',
        expires_in: 3599,
      };
      const reply: Reply = isTokenRequest
        ? { status: 200, body: token }
        : (replies.shift() ?? { status: 200, body: { name: 'projects/tendline/messages/1' } });
      response.writeHead(reply.status, reply.headers).end(JSON.stringify(reply.body));
    });
  });

  const url = await listenUntilTestEnds(server);
  const account = {
    type: 'service_account',
    project_id: 'tendline',
    client_email: 'push@tendline.example',
    private_key: fcmKeys.privateKey.export(PEM_ENCODING),
    token_uri: `${url}/token`,
  };
  const environment = { FCM_URL: url, FCM_SERVICE_ACCOUNT_FILE: await writeKeyFile(JSON.stringify(account)) };
  return {
    requests,
    tokenRequests,
    account,
    publicKey: fcmKeys.publicKey,
    ...createProvider('android', environment),
  };
}
