export const USER = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Maya Chen',
  avatarUrl: null,
  email: 'maya@example.com',
  phone: null,
  language: 'en',
  createdAt: '2026-01-01T00:00:00.000Z',
};

export const PEER = {
  id: '00000000-0000-4000-8000-000000000002',
  displayName: 'Leo Martin',
  avatarUrl: null,
};

export const ORG = {
  id: '00000000-0000-4000-8000-0000000000a1',
  name: 'Northfield Studio',
  logoUrl: null,
  type: 'company',
  inviteCode: 'ACDE3467',
  ownerId: USER.id,
  timeZone: 'UTC',
  currencyCode: 'USD',
  regionCode: 'US',
  createdAt: USER.createdAt,
  role: 'admin',
  unreadCount: 0,
};

export const ORG_PATH = `/orgs/${ORG.id}`;

export const PHOTO = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mime: 'image/jpeg',
  size: 2000,
  dimensions: { width: 400, height: 300 },
};

export function buildMember(person, fields = {}) {
  return {
    email: null,
    phone: null,
    ...person,
    orgId: ORG.id,
    userId: person.id,
    role: 'member',
    departmentId: null,
    departmentName: null,
    position: null,
    status: 'active',
    joinedAt: USER.createdAt,
    leftAt: null,
    canEdit: true,
    canChangeAccess: person.id !== ORG.ownerId,
    ...fields,
  };
}

export function buildPage(items, fields = {}) {
  return { items, nextCursor: null, totalCount: items.length, ...fields };
}

export function buildDepartment(name, fields = {}) {
  return {
    id: name.toLowerCase(),
    orgId: ORG.id,
    name,
    parentId: null,
    headId: null,
    head: null,
    directMemberCount: 0,
    ...fields,
  };
}
