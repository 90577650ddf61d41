/** Builds the OpenAPI 3.1 document from the endpoint definitions. */
import * as z from 'zod';
import {
  attachmentEndpoints,
  ErrorResponseSchema,
  UploadFieldsSchema,
  type Endpoint,
} from '@halaqa/contract';
import manifest from '../../package.json' with { type: 'json' };
import { DOWNLOAD_COOKIE_NAME } from '../features/accounts/authentication';

const PATH_PARAMETER = /:(\w+)/g;

const UploadFormSchema = UploadFieldsSchema.partial().extend({ file: z.file() });

const SECURITY_BY_AUTH = {
  none: [],
  bearer: [{ accessToken: [] }],
  download: [{ accessToken: [] }, { downloadCookie: [] }],
};

function convertSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.JSONSchema {
  const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return jsonSchema;
}

function describeJsonContent(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: convertSchema(schema, io) } };
}

function describeParameters({ path, query }: Endpoint): object[] {
  const { properties = {}, required = [] } = convertSchema(query ?? z.object({}), 'input');
  return [
    ...[...path.matchAll(PATH_PARAMETER)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: { type: 'string', format: 'uuid' },
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function describeRequestBody(endpoint: Endpoint): object | undefined {
  if (endpoint === attachmentEndpoints.uploadAttachment) {
    const schema = convertSchema(UploadFormSchema, 'input');
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  const { body } = endpoint;
  if (!body) return undefined;
  const required = !body.safeParse(undefined).success;
  return { required, content: describeJsonContent(body, 'input') };
}

function describeSuccess({ method, response }: Endpoint): object {
  if (response) {
    return { 200: { description: 'Success', content: describeJsonContent(response, 'output') } };
  }
  return method === 'GET'
    ? { '2XX': { description: 'The file or page', content: { '*/*': {} } } }
    : { '2XX': { description: 'Success' } };
}

export function buildOpenApiDocument(endpoints: Endpoint[], serverUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const endpoint of endpoints) {
    const operations = (paths[endpoint.path.replace(PATH_PARAMETER, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = {
      summary: endpoint.summary,
      tags: [endpoint.path.split('/')[1]],
      security: SECURITY_BY_AUTH[endpoint.auth ?? 'bearer'],
      parameters: describeParameters(endpoint),
      requestBody: describeRequestBody(endpoint),
      responses: {
        ...describeSuccess(endpoint),
        default: { $ref: '#/components/responses/Error' },
      },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Halaqa', version: manifest.version },
    servers: [{ url: serverUrl }],
    paths,
    components: {
      responses: {
        Error: {
          description: 'Error',
          content: describeJsonContent(ErrorResponseSchema, 'output'),
        },
      },
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer' },
        downloadCookie: { type: 'apiKey', in: 'cookie', name: DOWNLOAD_COOKIE_NAME },
      },
    },
  };
}
