import { createTemporaryDatabase } from '../../dev/databases.js';
import { runEntryPoint } from '../../src/process.js';

export default async function createTemplateDatabase(project) {
  let template;
  await runEntryPoint(async () => {
    template = await createTemporaryDatabase();
  });
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
