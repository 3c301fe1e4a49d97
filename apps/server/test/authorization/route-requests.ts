import type { InjectOptions } from 'fastify';
import type { TestMember } from '../factories.ts';
import type { TestServer } from '../test-server.ts';
import type { AccessFixture } from './access-fixture.ts';
import { buildPathParams, buildRouteInputs, type RouteInput } from './route-inputs.ts';
import type { Route } from './route-list.ts';

const PATH_PARAMETER_PATTERN = /:(\w+)|\*/g;

export interface RouteRequest extends RouteInput {
  routeName: string;
}

/** Builds a valid request for the resources of `fixture`. Without `caller`, it has no session. */
export function buildRouteRequest(
  server: TestServer,
  fixture: AccessFixture,
  { name: routeName }: Route,
  caller: TestMember | undefined,
): RouteRequest {
  const input = buildRouteInputs(server, fixture)[routeName];
  const pathParams = Object.entries(buildPathParams(fixture)).filter(([name]) =>
    routeName.includes(`:${name}`),
  );
  return {
    ...input,
    routeName,
    params: { ...Object.fromEntries(pathParams), ...input?.params },
    headers: { ...(caller && { authorization: `Bearer ${caller.token}` }), ...input?.headers },
  };
}

/** Returns the member for whom the request of `buildRouteRequest` is meant to succeed. */
export function getAuthorizedCaller(fixture: AccessFixture, { name, access }: Route) {
  const callersByRouteName: Record<string, TestMember> = {
    'GET /v1/members/:userId': fixture.partner,
    'POST /v1/blocks': fixture.partner,
    'POST /v1/reports': fixture.partner,
    'POST /v1/verifications': fixture.partner,
    'PUT /v1/swipes/:userId': fixture.unrelatedCaller,
    'PUT /v1/bans/:banId/appeal': fixture.appellant,
    'PUT /v1/warnings/:warningId/acknowledgement': fixture.blockedMember,
  };
  return callersByRouteName[name] ?? (access === 'moderator' ? fixture.moderator : fixture.member);
}

/** Sends `params` and `query` without encoding them, so that they can hold malformed escapes. */
export function sendRouteRequest(server: TestServer, request: RouteRequest) {
  const { routeName, params = {}, query = {}, headers, body } = request;
  const [method, pattern = ''] = routeName.split(' ');
  const path = pattern.replace(PATH_PARAMETER_PATTERN, (wildcard, name: string = wildcard) => {
    if (params[name] === undefined) {
      throw new Error(`route ${routeName} has no value for path parameter ${name}`);
    }
    return params[name];
  });
  const queryString = Object.entries(query)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return server.app.inject({
    method: method as InjectOptions['method'],
    url: `${path}?${queryString}`,
    headers,
    payload: body,
  });
}
