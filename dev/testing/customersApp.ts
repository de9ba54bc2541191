import { buildPage, ORG, ORG_PATH, PEER } from './fixtures';
import { createTestApp } from './testApp';

export const LIST_PATH = `${ORG_PATH}/customers`;

export function buildCustomer(name, fields = {}) {
  return {
    id: name.split(' ')[0].toLowerCase(),
    orgId: ORG.id,
    name,
    company: null,
    phone: null,
    email: null,
    tags: [],
    ownerId: PEER.id,
    owner: PEER,
    notes: [],
    canEdit: true,
    ...fields,
  };
}

/** An app whose customer book has one page for each of `customers`. */
export function createCustomersApp(customers = []) {
  const app = createTestApp();
  app.api.setResponse(`GET ${ORG_PATH}/customer-book`, {
    scope: 'all',
    customerCount: customers.length,
  });
  app.api.setResponse(`GET ${ORG_PATH}/customer-tags`, buildPage([]));
  app.api.setResponse(`GET ${LIST_PATH}`, ({ params }) => {
    const index = Number(params.cursor ?? 0);
    const nextCursor = index + 1 < customers.length ? String(index + 1) : null;
    return buildPage(customers.slice(index, index + 1), { nextCursor });
  });
  for (const customer of customers) {
    app.api.setResponse(`GET ${LIST_PATH}/${customer.id}`, customer);
    app.api.setResponse(`GET ${LIST_PATH}/${customer.id}/notes`, buildPage(customer.notes));
  }
  return app;
}
