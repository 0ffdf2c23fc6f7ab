import { createHmac } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { BaseContext, RequestContext } from '../context';
import { ForbiddenError } from '../errors';
import { parseCallRow } from '../routing/callRows';
import { loadCallActor } from '../routing/loadState';
import { getRejection } from '../routing/permissions';
import { createRejectionError } from '../routing/service';
import { getVisibleCallRow } from './access';
import type { RoomToken } from './schemas';

const ROOM_TOKEN_TTL_SEC = 120;
// coturn may check the credential again whenever the relay is refreshed, so it must outlast a long visit.
const TURN_CREDENTIAL_TTL_SEC = 4 * 3600;

const claimsSchema = z.object({ callRequestId: z.string() });

function getSigningKey({ config }: BaseContext): Uint8Array {
  return new TextEncoder().encode(config.ROOM_TOKEN_SECRET);
}

/** Credentials in the form of coturn's `use-auth-secret`. */
function createIceServers({ config, user }: RequestContext, nowSec: number): RoomToken['iceServers'] {
  if (!config.TURN_URLS || !config.TURN_SECRET) return [];
  const username = `${nowSec + TURN_CREDENTIAL_TTL_SEC}:${user.id}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return [{ urls: config.TURN_URLS, username, credential }];
}

export async function createRoomToken(context: RequestContext, callRequestId: string): Promise<RoomToken> {
  const actor = await loadCallActor(context);
  const call = parseCallRow(await getVisibleCallRow(context, actor, callRequestId));
  const rejection = getRejection(call, 'join', actor);
  if (rejection) throw createRejectionError(rejection, 'join');

  const nowSec = Math.floor(context.clock.now().getTime() / 1000);
  const expiresAt = new Date((nowSec + ROOM_TOKEN_TTL_SEC) * 1000);
  const roomToken = await new SignJWT({ callRequestId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(actor.id)
    .setExpirationTime(expiresAt)
    .sign(getSigningKey(context));
  return { roomToken, expiresAt: expiresAt.toISOString(), iceServers: createIceServers(context, nowSec) };
}

/** Returns the ID of the call that `roomToken` admits the signed-in user to. */
export async function verifyRoomToken(context: RequestContext, roomToken: string): Promise<string> {
  try {
    const { payload } = await jwtVerify(roomToken, getSigningKey(context), {
      algorithms: ['HS256'],
      subject: context.user.id,
      currentDate: context.clock.now(),
    });
    return claimsSchema.parse(payload).callRequestId;
  } catch (error) {
    if (error instanceof errors.JOSEError) throw new ForbiddenError('invalid_room_token', error.message);
    throw error;
  }
}
