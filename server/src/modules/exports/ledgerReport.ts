import type { MemberContext } from '../../context.js';
import { iterateRows } from '../../db/pagination.js';
import type { LocalizedText } from '../../language.js';
import { FIELD_LABELS } from '../spreadsheets/labels.js';
import { selectOwnEntries } from '../wallet/queries.js';
import type { LedgerEntry } from '../wallet/schemas.js';
import type { Report } from './workbook.js';

const KIND_LABELS: Record<LedgerEntry['kind'] | 'adjustment', LocalizedText> = {
  pay: { en: 'Payment', zh: '付款' },
  collect: { en: 'Payment request', zh: '收款' },
  packet_sent: { en: 'Red packet sent', zh: '发出红包' },
  packet_claimed: { en: 'Red packet opened', zh: '领取红包' },
  packet_refund: { en: 'Red packet refund', zh: '红包退款' },
  salary: { en: 'Salary', zh: '工资' },
  adjustment: { en: 'Salary correction', zh: '工资更正' },
};

const STATE_LABELS: Record<LedgerEntry['state'], LocalizedText> = {
  pending: { en: 'Pending', zh: '待确认' },
  confirmed: { en: 'Confirmed', zh: '已确认' },
  declined: { en: 'Declined', zh: '已拒绝' },
  cancelled: { en: 'Cancelled', zh: '已取消' },
};

function getSignedCents({ direction, amountCents }: LedgerEntry): number {
  return direction === 'in' ? amountCents : -amountCents;
}

/** The caller's own entries, oldest first. The balance changes sum to the wallet's balance. */
export function loadLedgerReport(context: MemberContext): Report<LedgerEntry> {
  const entries = iterateRows(selectOwnEntries(context), {
    keys: ['at', 'position'],
    direction: 'asc',
  });
  return {
    sheetName: { en: 'Wallet', zh: '钱包明细' },
    subject: { en: 'their own wallet history', zh: '自己的钱包明细' },
    columns: [
      { header: { en: 'Time', zh: '时间' }, type: 'timestamp', getValue: (row) => row.at },
      {
        header: { en: 'Type', zh: '类型' },
        getValue: (row) => KIND_LABELS[row.isAdjustment ? 'adjustment' : row.kind],
      },
      {
        header: { en: 'Other party', zh: '对方' },
        getValue: (row) => row.counterparty?.displayName,
      },
      { header: { en: 'Memo', zh: '备注' }, getValue: (row) => row.memo },
      {
        header: { en: 'Salary month', zh: '工资月份' },
        type: 'month',
        getValue: (row) => row.salaryMonth,
      },
      { header: FIELD_LABELS.status, getValue: (row) => STATE_LABELS[row.state] },
      { header: { en: 'Amount', zh: '金额' }, type: 'money', getValue: getSignedCents },
      {
        header: { en: 'Balance change', zh: '余额变动' },
        type: 'money',
        getValue: (row) => (row.state === 'confirmed' ? getSignedCents(row) : 0),
      },
      { header: { en: 'Currency', zh: '币种' }, getValue: () => context.org.currencyCode },
    ],
    rows: entries,
  };
}
