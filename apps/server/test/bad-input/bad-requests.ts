import type { LightMyRequestResponse } from 'fastify';
import { errorResponseSchema } from '../../src/http/api-error.ts';
import { sendRouteRequest, type RouteRequest } from '../authorization/route-requests.ts';
import type { TestServer } from '../test-server.ts';
import {
  BAD_BODIES,
  listBadFieldValues,
  listBadHeaderValues,
  listBadUrlValues,
  listRandomValues,
} from './bad-values.ts';

const PLACEHOLDER = 'replaced field';
const strictErrorSchema = errorResponseSchema.strict();

/** A valid request with one part replaced. */
interface BadRequest extends RouteRequest {
  description: string;
}

interface BodyField {
  path: string;
  value: unknown;
  /** The whole body, with `PLACEHOLDER` as the value of this field. */
  template: unknown;
}

/** Lists `value` itself and every field in it, at any depth. An array contributes its first item. */
function listFields(value: unknown, path: string): BodyField[] {
  const fields: BodyField[] = [{ path, value, template: PLACEHOLDER }];
  if (Array.isArray(value)) {
    for (const field of listFields(value[0], `${path}[0]`)) {
      fields.push({ ...field, template: [field.template, ...value.slice(1)] });
    }
  } else if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      for (const field of listFields(child, `${path}.${key}`)) {
        fields.push({ ...field, template: { ...value, [key]: field.template } });
      }
    }
  }
  return fields;
}

function replaceBody(request: RouteRequest, contentType: string, body: string | Buffer) {
  return { ...request, headers: { ...request.headers, 'content-type': contentType }, body };
}

function replaceEachField(request: RouteRequest): BadRequest[] {
  if (request.body === undefined || Buffer.isBuffer(request.body)) {
    return [];
  }
  return listFields(request.body, 'body').flatMap(({ path, value, template }) => {
    const templateText = JSON.stringify(template);
    const randomValues = listRandomValues(templateText.length);
    return [...listBadFieldValues(value), ...randomValues].map((badValue) => {
      const body = templateText.replace(`"${PLACEHOLDER}"`, () => badValue);
      return {
        ...replaceBody(request, 'application/json', body),
        description: `${path} ${badValue}`,
      };
    });
  });
}

function replaceWholeBody(request: RouteRequest): BadRequest[] {
  // Fastify does not read the body of a GET request.
  if (request.routeName.startsWith('GET')) {
    return [];
  }
  return BAD_BODIES.map(([contentType, body], index) => ({
    ...replaceBody(request, contentType, body),
    description: `BAD_BODIES[${index}]`,
  }));
}

function replaceEachParameter(
  request: RouteRequest,
  location: 'params' | 'query' | 'headers',
): BadRequest[] {
  const listBadValues = location === 'headers' ? listBadHeaderValues : listBadUrlValues;
  return Object.entries(request[location] ?? {}).flatMap(([name, value]) =>
    listBadValues(value).map((badValue) => ({
      ...request,
      [location]: { ...request[location], [name]: badValue },
      description: `${location}.${name} ${badValue}`,
    })),
  );
}

function hasErrorShape(routeName: string, response: LightMyRequestResponse) {
  // The web page displays its form again, with the error beside the field.
  if (routeName.startsWith('POST /delete-account')) {
    return response.body.includes('<form');
  }
  return response.body.startsWith('{') && strictErrorSchema.safeParse(response.json()).success;
}

/** Sends every bad variant of `request`, and describes each 5xx and each error of another shape. */
export async function listMishandledRequests(server: TestServer, request: RouteRequest) {
  const badRequests = [
    ...replaceEachParameter(request, 'params'),
    ...replaceEachParameter(request, 'query'),
    ...replaceEachParameter(request, 'headers'),
    ...replaceEachField(request),
    ...replaceWholeBody(request),
  ];
  const failures: string[] = [];
  for (const badRequest of badRequests) {
    const response = await sendRouteRequest(server, badRequest);
    const { statusCode, body } = response;
    if (statusCode >= 500 || (statusCode >= 300 && !hasErrorShape(request.routeName, response))) {
      failures.push(`${badRequest.description.slice(0, 100)}: ${statusCode} ${body}`);
    }
  }
  return failures;
}
