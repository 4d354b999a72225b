import {
  errorResponseSchema,
  INSTALLATION_HEADER,
  OAUTH_PATHS,
  PROTOCOL_VERSION_HEADER,
  SYNC_PROTOCOL_VERSION,
} from '@trajin/domain';
import {toJsonSchema, type JsonSchema} from '@valibot/to-json-schema';
import type * as v from 'valibot';
import {binarySchema, type Access, type Route} from '../http/route.ts';

const ACCESS_DESCRIPTIONS: Record<Access, string> = {
  public: 'Needs no token.',
  account: 'For any signed-in account.',
  member: 'For the active users of a company.',
  admin: 'For the admins of a company.',
};

const PROTOCOL_PARAMETER = {
  name: PROTOCOL_VERSION_HEADER,
  in: 'header',
  description: 'A version that the server no longer supports gets 426.',
  schema: {type: 'integer'},
};

const INSTALLATION_PARAMETER = {
  name: INSTALLATION_HEADER,
  in: 'header',
  required: true,
  description: 'An installation that `POST /installations` returned for this sign-in.',
  schema: {type: 'string', format: 'uuid'},
};

/** Returns the OpenAPI 3.1 description of `routes`. */
export function describeApi(routes: Route<never>[], publicUrl: string): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: describeOperation(route)};
  }
  const authorizationCode = {
    authorizationUrl: publicUrl + OAUTH_PATHS.authorization,
    tokenUrl: publicUrl + OAUTH_PATHS.token,
    refreshUrl: publicUrl + OAUTH_PATHS.refresh,
    scopes: {openid: 'Identify the account', offline_access: 'Receive a refresh token'},
  };
  return {
    openapi: '3.1.0',
    info: {title: 'Trajín API', version: String(SYNC_PROTOCOL_VERSION)},
    servers: [{url: publicUrl}],
    paths,
    components: {
      securitySchemes: {oauth: {type: 'oauth2', flows: {authorizationCode}}},
      responses: {Error: {description: 'The request failed', content: describeContent(errorResponseSchema)}},
    },
  };
}

function describeOperation({access, summary, params, query, body, response}: Route<never>): object {
  const needsInstallation = access === 'member' || access === 'admin';
  return {
    summary,
    description: ACCESS_DESCRIPTIONS[access],
    security: access === 'public' ? [] : [{oauth: []}],
    parameters: [
      ...describeParameters('path', params),
      ...describeParameters('query', query),
      ...(needsInstallation ? [INSTALLATION_PARAMETER] : []),
      PROTOCOL_PARAMETER,
    ],
    requestBody: body && {required: true, content: describeContent(body)},
    responses: {
      [response ? '200' : '2XX']: {description: 'Success', content: response && describeContent(response)},
      default: {$ref: '#/components/responses/Error'},
    },
  };
}

function describeParameters(location: 'path' | 'query', schema?: v.GenericSchema): object[] {
  const {properties = {}, required = []}: JsonSchema = schema ? convertSchema(schema) : {};
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeContent(schema: v.GenericSchema): object {
  return schema === binarySchema
    ? {'application/octet-stream': {}}
    : {'application/json': {schema: convertSchema(schema)}};
}

function convertSchema(schema: v.GenericSchema): JsonSchema {
  // JSON Schema cannot express checks that are functions, such as a tax ID's format, so the description omits them.
  return toJsonSchema(schema, {target: 'draft-2020-12', typeMode: 'input', errorMode: 'ignore'});
}
