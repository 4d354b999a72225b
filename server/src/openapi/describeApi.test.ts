import {ROUTES} from '../routes.ts';
import {describeApi} from './describeApi.ts';

const {paths} = describeApi(ROUTES, 'https://trajin.test');

test('has one operation for each route', () => {
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(ROUTES.length);
});

test('describes a request body from its schema', () => {
  const {schema} = paths['/team/invitations'].post.requestBody.content['application/json'];

  expect(schema).toMatchObject({
    required: ['email', 'role', 'vanWarehouseId', 'language'],
    properties: {role: {enum: ['admin', 'seller']}},
  });
});

test('lists the path parameters and headers of a route', () => {
  const {parameters} = paths['/team/users/{userId}'].patch;

  expect(parameters.map(parameter => `${parameter.in} ${parameter.name}`)).toEqual([
    'path userId',
    'header Trajin-Installation',
    'header Trajin-Protocol-Version',
  ]);
});

test('requires no token for a public route', () => {
  expect(paths['/health'].get.security).toEqual([]);
});
