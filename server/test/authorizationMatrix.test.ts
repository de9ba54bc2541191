import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { serverModules } from '../src/modules/index.js';
import { createClient } from './support/clients.js';
import { addMember, createOrgWithMembers, updateMembership } from './support/orgs.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();
const routes = serverModules.flatMap((module) => module.routes);

/** Ordered by privilege: a route admits its `LEAST_PRIVILEGED_CALLER` and everyone after. */
const CALLERS = ['anonymous', 'otherOrg', 'formerMember', 'member', 'editor', 'admin', 'owner'];
const LEAST_PRIVILEGED_CALLER = { public: 'anonymous', user: 'otherOrg' };
const REFUSAL_CODES = {
  anonymous: 'unauthorized',
  otherOrg: 'not_a_member',
  formerMember: 'not_a_member',
  member: 'role_required',
  editor: 'role_required',
  admin: 'role_required',
};

async function createCaller(callerName, { org, admin: owner }) {
  if (callerName === 'anonymous') return createClient(server);
  if (callerName === 'otherOrg') return (await createOrgWithMembers(server)).admin;
  if (callerName === 'owner') return owner;
  if (callerName !== 'formerMember') return addMember(server, org, callerName, callerName);

  const formerMember = await addMember(server, org, callerName, 'admin');
  await updateMembership(server, org, formerMember, { status: 'left' });
  return formerMember;
}

function callRoute(caller, route, org) {
  const path = route.path.replace('{orgId}', org.id).replace(/\{\w+\}/g, randomUUID());
  return caller[route.method](path);
}

const sharedCallers = {};
let sharedFixture;

beforeAll(async () => {
  sharedFixture = await createOrgWithMembers(server);
  for (const name of CALLERS) sharedCallers[name] = await createCaller(name, sharedFixture);
});

describe.each(routes)('$method $path', (route) => {
  const firstAdmittedIndex = CALLERS.indexOf(LEAST_PRIVILEGED_CALLER[route.access] ?? route.access);

  it.each(CALLERS.slice(0, firstAdmittedIndex))('refuses %s', async (callerName) => {
    const response = await callRoute(sharedCallers[callerName], route, sharedFixture.org);

    expect(response.status).toBe(callerName === 'anonymous' ? 401 : 403);
    expect(response.body.code).toBe(REFUSAL_CODES[callerName]);
  });

  it(`admits ${CALLERS.slice(firstAdmittedIndex).join(', ')}`, async () => {
    // An admitted write may end a session or a membership, so it gets its own callers.
    const isRead = route.method === 'get';
    const fixture = isRead ? sharedFixture : await createOrgWithMembers(server);

    for (const callerName of CALLERS.slice(firstAdmittedIndex)) {
      const caller = isRead ? sharedCallers[callerName] : await createCaller(callerName, fixture);
      const response = await callRoute(caller, route, fixture.org);

      expect(Object.values(REFUSAL_CODES), callerName).not.toContain(response.body.code);
      expect(response.status, callerName).toBeLessThan(500);
    }
  });
});

it.each(routes.filter((route) => route.isHrFeature))(
  '$method $path refuses the owner of a family org',
  async (route) => {
    const { org, admin } = await createOrgWithMembers(server, { type: 'family' });

    const response = await callRoute(admin, route, org);

    expect(response.body).toMatchObject({ status: 403, code: 'feature_unavailable' });
  },
);

it('requires membership on every route under an org', () => {
  const unguardedRoutes = routes.filter(
    (route) => route.path.includes('{orgId}') && ['public', 'user'].includes(route.access),
  );

  expect(unguardedRoutes.map((route) => route.operationId)).toEqual([]);
});
