import type { ServerContext } from '../../src/context.js';
import { runInTransaction } from '../../src/db/transaction.js';
import { seedApprovals } from './approvals.js';
import { seedArticles } from './articles.js';
import { seedAttendance } from './attendance.js';
import { seedChat } from './chat.js';
import { seedCircles } from './circles.js';
import { seedCustomers } from './customers.js';
import { seedDepartments } from './departments.js';
import { seedEmployeeRecords } from './employeeRecords.js';
import { seedEmployees } from './employees.js';
import { seedEquipment } from './equipment.js';
import { seedEvents } from './events.js';
import { seedFiles } from './files.js';
import { seedInvitations } from './invitations.js';
import { seedNotes } from './notes.js';
import { seedOrgs } from './orgs.js';
import { seedPayroll } from './payroll.js';
import { seedRecruitment } from './recruitment.js';
import { seedRedPackets } from './redPackets.js';
import { seedTasks } from './tasks.js';
import { seedWallet } from './wallet.js';
import { seedWebsite } from './website.js';

const SEEDERS = [
  seedOrgs,
  seedDepartments,
  seedEmployees,
  seedChat,
  seedTasks,
  seedApprovals,
  seedArticles,
  seedCircles,
  seedNotes,
  seedEmployeeRecords,
  seedRecruitment,
  seedAttendance,
  seedCustomers,
  seedEquipment,
  seedEvents,
  seedFiles,
  seedInvitations,
  seedPayroll,
  seedRedPackets,
  seedWallet,
  seedWebsite,
];

/** Fills a database that has no users. Records are made through the services, dated from today. */
export async function seedDemoData(serverContext: ServerContext): Promise<void> {
  await runInTransaction(serverContext, async (context) => {
    const existingUser = await context.db
      .selectFrom('users')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    if (existingUser) return;

    for (const seedFeature of SEEDERS) await seedFeature(context);
  });
}
