export async function postRecord({ admin, org }, resource, fields) {
  const { body } = await admin.post(`${org.path}/${resource}`, fields).expect(201);
  return { ...body, path: `${org.path}/${resource}/${body.id}` };
}

/** Returns one field of each item on the first page of a list. */
export async function listFieldValues(user, path, fieldName, query = {}) {
  const { body } = await user.get(path).query(query).expect(200);
  return body.items.map((item) => item[fieldName]);
}
