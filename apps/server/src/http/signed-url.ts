import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS, SECOND_MS, SIGNED_URL_LIFETIME_MS } from '@overlap/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { RequestContext } from './request-context.ts';

export const signedUrlQuerySchema = z.object({
  expires: z.string().regex(/^\d{1,12}$/),
  signature: z.string().regex(/^[\da-f]{64}$/),
});

function computeSignature(secretKey: string, path: string, expires: string): Buffer {
  return createHmac('sha256', secretKey).update(`url:${expires}:${path}`).digest();
}

/** Creates a short-lived absolute URL of `path`, whose route has `access: 'signed_url'`. */
export function createSignedUrl(context: RequestContext, path: string): string {
  const expiryTimeMs = context.currentTime.getTime() + SIGNED_URL_LIFETIME_MS;
  // Whole minutes keep the URL stable across refetches. A new URL restarts an image's download.
  const expires = String(Math.floor(expiryTimeMs / MINUTE_MS) * 60);
  const signature = computeSignature(context.settings.secretKey, path, expires).toString('hex');
  return `${context.baseUrl}${path}?expires=${expires}&signature=${signature}`;
}

export function hasValidSignature(request: FastifyRequest): boolean {
  const { settings, clock } = request.server.dependencies;
  const { data: query } = signedUrlQuerySchema.safeParse(request.query);
  if (!query || Number(query.expires) * SECOND_MS <= clock.getCurrentTime().getTime()) {
    return false;
  }
  const path = request.url.slice(0, request.url.indexOf('?'));
  const expectedSignature = computeSignature(settings.secretKey, path, query.expires);
  return timingSafeEqual(Buffer.from(query.signature, 'hex'), expectedSignature);
}
