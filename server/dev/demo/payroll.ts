import { DateTime } from 'luxon';
import type { ServerContext } from '../../src/context.js';
import { publishPayrollMonth } from '../../src/modules/payroll/months.js';
import { saveSalarySlips, type SlipInput } from '../../src/modules/payroll/service.js';
import { createDemoContext, getDemoId } from './demoContext.js';
import type { DemoPerson } from './people.js';

const PUBLISHED_MONTH_COUNT = 6;
const MEAL_ALLOWANCE_CENTS = 20_000;
const TAX_RATE = 0.19;
const PENSION_RATE = 0.06;

const GROSS_SALARIES: [person: DemoPerson, grossCents: number][] = [
  ['maya', 560_000],
  ['sofia', 640_000],
  ['leo', 690_000],
  ['priya', 510_000],
  ['omar', 540_000],
  ['wei', 620_000],
  ['ana', 460_000],
  ['ivy', 570_000],
  ['jonas', 430_000],
  ['chloe', 450_000],
  ['daniel', 590_000],
  ['noor', 210_000],
];

function buildSlip(person: DemoPerson, grossCents: number): SlipInput {
  const taxCents = Math.round(grossCents * TAX_RATE);
  const pensionCents = Math.round(grossCents * PENSION_RATE);
  return {
    userId: getDemoId(person),
    grossCents,
    deductionsCents: taxCents + pensionCents,
    grossItems: [
      { label: 'Base pay', amountCents: grossCents - MEAL_ALLOWANCE_CENTS },
      { label: 'Meal allowance', amountCents: MEAL_ALLOWANCE_CENTS },
    ],
    deductionItems: [
      { label: 'Income tax', amountCents: taxCents },
      { label: 'Pension', amountCents: pensionCents },
    ],
  };
}

/** Each past month is published on the first day of the next. The current month is a draft. */
export async function seedPayroll(serverContext: ServerContext): Promise<void> {
  const now = DateTime.fromJSDate(serverContext.clock.now());
  const slips = GROSS_SALARIES.map(([person, grossCents]) => buildSlip(person, grossCents));

  for (let monthsAgo = PUBLISHED_MONTH_COUNT; monthsAgo > 0; monthsAgo -= 1) {
    const month = now.minus({ months: monthsAgo }).toFormat('yyyy-MM');
    const publishedAt = now.minus({ months: monthsAgo - 1 }).set({ day: 1 });
    const minutesAgo = now.diff(publishedAt).as('minutes');
    const context = await createDemoContext(serverContext, 'company', 'maya', minutesAgo);
    await saveSalarySlips(context, month, slips);
    await publishPayrollMonth(context, month);
  }

  const context = await createDemoContext(serverContext, 'company', 'maya');
  await saveSalarySlips(context, now.toFormat('yyyy-MM'), slips);
}
