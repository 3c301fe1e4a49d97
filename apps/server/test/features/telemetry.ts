import { randomUUID } from 'node:crypto';
import type { TestMember } from '../factories.ts';
import type { TestServer } from '../test-server.ts';

export function sendEvent(member: TestMember, event: object) {
  return member.post('/v1/telemetry/events', event);
}

export function sendCrashReport(server: TestServer, overrides = {}, reportId = randomUUID()) {
  return server.anonymous.put(`/v1/telemetry/crash-reports/${reportId}`, {
    platform: 'ios',
    appVersion: '1.0.0',
    isFatal: true,
    errorName: 'TypeError',
    stackFrames: ['renderCard@main.jsbundle:1:48213'],
    ...overrides,
  });
}
