import { beforeEach, expect, it } from 'vitest';
import { connectSocket } from '../support/clients.js';
import { listFieldValues, postRecord } from '../support/hr.js';
import { uploadFile } from '../support/media.js';
import { addMember, createOrgWithMembers } from '../support/orgs.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let org, admin, member, opening;

beforeEach(async () => {
  ({ org, admin, member } = await createOrgWithMembers(server));
  opening = await postRecord({ admin, org }, 'job-openings', { title: 'Designer', headcount: 2 });
});

function createCandidate(fields = {}) {
  return postRecord({ admin, org }, 'candidates', {
    openingId: opening.id,
    name: 'Nora Berg',
    ...fields,
  });
}

it('counts the candidates and hires of an opening', async () => {
  await createCandidate();
  await createCandidate({ stage: 'hired' });

  expect((await admin.get(opening.path)).body).toMatchObject({ candidateCount: 2, hiredCount: 1 });
});

it('omits closed openings from openCount', async () => {
  await postRecord({ admin, org }, 'job-openings', { title: 'Intern', headcount: 1, open: false });

  expect((await admin.get(`${org.path}/job-openings`)).body.openCount).toBe(1);
});

it('refuses a candidate for a closed opening', async () => {
  await admin.patch(opening.path, { open: false }).expect(200);

  const response = await admin.post(`${org.path}/candidates`, {
    openingId: opening.id,
    name: 'Nora',
  });

  expect(response.body.code).toBe('opening_closed');
});

it('stores a national phone number as E.164', async () => {
  expect((await createCandidate({ phone: '(415) 555-0142' })).phone).toBe('+14155550142');
});

it.each([{ rating: 0 }, { rating: 6 }, { phone: '12' }, { stage: 'unknown' }])(
  'returns 400 for %o',
  async (changes) => {
    const candidate = await createCandidate();

    expect((await admin.patch(candidate.path, changes)).status).toBe(400);
  },
);

it.each([
  ['offer', '2027-01-05T08:00:00.000Z'],
  ['applied', '2027-01-04T08:00:00.000Z'],
])('saves stage %s with stageChangedAt %s', async (stage, expectedTime) => {
  const candidate = await createCandidate();
  server.clock.setTime('2027-01-05T08:00:00.000Z');

  expect((await admin.patch(candidate.path, { stage })).body.stageChangedAt).toBe(expectedTime);
});

it.each([{ minRating: 4 }, { searchText: 'zoe' }, { stage: 'offer' }])(
  'screens by %o',
  async (query) => {
    await createCandidate({ rating: 3 });
    await createCandidate({ name: 'Zoë', rating: 4, stage: 'offer' });

    expect(await listFieldValues(admin, `${org.path}/candidates`, 'name', query)).toEqual(['Zoë']);
  },
);

it.each([
  ['admin', 200],
  ['editor', 404],
])('answers a résumé download by an %s with %i', async (role, expectedStatus) => {
  const { url } = await uploadFile(admin, org);
  const reader = await addMember(server, org, 'Dora', role);

  await createCandidate({ resumeUrl: url });

  expect((await reader.get(url)).status).toBe(expectedStatus);
});

it('returns 404 for a candidate of another org', async () => {
  const candidate = await createCandidate();
  const otherFixture = await createOrgWithMembers(server);

  expect(
    (await otherFixture.admin.delete(`${otherFixture.org.path}/candidates/${candidate.id}`)).status,
  ).toBe(404);
});

it('deletes candidates with their opening', async () => {
  const candidate = await createCandidate();

  await admin.delete(opening.path).expect(204);

  expect((await admin.get(candidate.path)).status).toBe(404);
});

it('publishes no recruitment change to a member', async () => {
  const socket = await connectSocket(member);
  const adminSocket = await connectSocket(admin);

  await createCandidate();
  await expect.poll(() => adminSocket.listEvents('resource:changed')).not.toEqual([]);

  expect(await socket.listEvents('resource:changed')).not.toContainEqual(
    expect.objectContaining({ resource: 'recruitment' }),
  );
});
