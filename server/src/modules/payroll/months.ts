import type { MemberContext } from '../../context.js';
import { ConflictError } from '../../http/errors.js';
import { selectMemberships } from '../members/service.js';
import { lockOrgAsAdmin } from '../orgs/orgLock.js';
import { addLedgerEntries } from '../wallet/service.js';
import { announceSlipChanges } from './announcements.js';
import { getPayrollMonth, selectOrgSlips } from './queries.js';
import type { PayrollMonth } from './schemas.js';
import { saveSalarySlips } from './service.js';
import { buildSalaryEntries } from './slipRules.js';

/** Copies the latest earlier month into drafts, for the active members without a slip in `month`. */
export async function copyPayrollMonth(
  callerContext: MemberContext,
  month: string,
): Promise<PayrollMonth> {
  const context = await lockOrgAsAdmin(callerContext);
  const { previousMonth } = await getPayrollMonth(context, month);
  if (!previousMonth) {
    throw new ConflictError('no_previous_month', `No month before ${month} has salary slips`);
  }

  const activeIds = selectMemberships(context).select('userId').where('status', '=', 'active');
  const ownerIds = selectOrgSlips(context)
    .clearSelect()
    .select('userId')
    .where('month', '=', month);
  const sourceSlips = await selectOrgSlips(context)
    .where('month', '=', previousMonth)
    .where('userId', 'in', activeIds.except(ownerIds))
    .execute();

  const copies = sourceSlips.map((slip) => ({ ...slip, id: undefined }));
  await saveSalarySlips(context, month, copies);
  return getPayrollMonth(context, month);
}

/** Publishes and pays the month's drafts. Without drafts it changes nothing, so a retry is safe. */
export async function publishPayrollMonth(
  callerContext: MemberContext,
  month: string,
): Promise<PayrollMonth> {
  const context = await lockOrgAsAdmin(callerContext);
  const slips = await context.db
    .updateTable('salarySlips')
    .set({ publishedAt: context.clock.now() })
    .where('orgId', '=', context.orgId)
    .where('month', '=', month)
    .where('publishedAt', 'is', null)
    .returning(['id', 'userId', 'month', 'netCents'])
    .execute();

  const entries = slips.flatMap((slip) =>
    buildSalaryEntries(slip, { changeCents: slip.netCents, isAdjustment: false }),
  );
  await addLedgerEntries(context, context.orgId, entries);
  await announceSlipChanges(context, 'published', month, slips);
  return getPayrollMonth(context, month);
}
