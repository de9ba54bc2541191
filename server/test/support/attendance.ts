import { postDecision, submitRequest } from './affairs.js';
import { postRecord } from './hr.js';
import { createOrgWithMembers } from './orgs.js';

/** The test clock starts on this date at 08:00 UTC. */
export const MONDAY = '2027-01-04';
export const TUESDAY = '2027-01-05';
export const SATURDAY = '2027-01-09';

const OFFICE = { lat: 52.52, lng: 13.405 };
/** 300 m north of `OFFICE`. */
export const DISTANT_POSITION = { lat: 52.5227, lng: 13.405 };
export const RULE = {
  name: 'Office',
  startTime: '09:00',
  endTime: '18:00',
  radiusM: 100,
  ...OFFICE,
};

export async function createOrgWithRule(server, ruleFields = {}, orgFields = {}) {
  const fixture = await createOrgWithMembers(server, orgFields);
  const rule = await postRecord(fixture, 'attendance-rules', { ...RULE, ...ruleFields });
  return { ...fixture, rule };
}

/** Moves the server's clock to `time`, in UTC, and checks `member` in at the office. */
export function postCheckIn({ org, member }, kind, time, fields = {}) {
  member.server.clock.setTime(`${time}Z`);
  return member.post(`${org.path}/check-ins`, { kind, ...OFFICE, ...fields });
}

export async function getDay({ org, admin, member }, date) {
  const { body } = await admin
    .get(`${org.path}/members/${member.id}/attendance-days/${date}`)
    .expect(200);
  return body;
}

export async function moveToDepartment({ org, admin, member }, department) {
  await admin
    .patch(`${org.path}/members/${member.id}`, { departmentId: department.id })
    .expect(200);
}

export async function getBuiltInTemplate({ org, member }, kind) {
  const { body } = await member.get(`${org.path}/approval-templates`);
  const template = body.items.find((item) => item.kind === kind);
  return template && { ...template, path: `${org.path}/approval-templates/${template.id}` };
}

/** Submits a request of `member` from a built-in template, and decides it as `admin`. */
export async function decideBuiltInRequest(fixture, kind, values, action = 'approve') {
  const template = await getBuiltInTemplate(fixture, kind);
  const request = await submitRequest(fixture.member, template, { reason: 'Dentist', ...values });
  await postDecision(fixture.admin, request, action, 0).expect(200);
  return request;
}

export function approveLeave(fixture, portion, startDate, endDate = startDate) {
  return decideBuiltInRequest(fixture, 'leave', { startDate, endDate, portion });
}
