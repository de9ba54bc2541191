import type { Translator } from '@/src/i18n/translator';
import { buildRequest } from '@/src/services/api/endpoints';
import { api, type Org } from '@/src/services/api/generated';
import type { FileDescriptor } from '@/src/services/device/types';
import type { SessionServices } from '@/src/services/sessionServices';
import { toIsoDate } from '@/src/utils/dates';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type ExportRequest =
  | { kind: 'roster' | 'customers' | 'ledger' }
  | { kind: 'approvals'; month?: string }
  | { kind: 'payroll'; month: string }
  | { kind: 'monthlyAttendance'; month: string; departmentId?: string }
  | { kind: 'dailyAttendance'; date: string; departmentId?: string };

const ENDPOINTS = {
  roster: api.endpoints.exportRoster,
  customers: api.endpoints.exportCustomers,
  ledger: api.endpoints.exportLedger,
  approvals: api.endpoints.exportApprovalRequests,
  payroll: api.endpoints.exportPayroll,
  monthlyAttendance: api.endpoints.exportMonthlyAttendance,
  dailyAttendance: api.endpoints.exportDailyAttendance,
};

function getPeriod(request: ExportRequest): string {
  if ('date' in request) return request.date;
  return 'month' in request && request.month ? request.month : toIsoDate();
}

/** The server-relative URL and the name of the workbook, both in the app's language. */
export function describeExportFile(
  { httpClient }: SessionServices,
  { t, language }: Translator,
  org: Org,
  request: ExportRequest,
): FileDescriptor & { url: string } {
  const { url, params } = buildRequest(ENDPOINTS[request.kind].name, {
    ...request,
    orgId: org.id,
    language,
  });
  return {
    url: httpClient.getUri({ baseURL: '', url, params }),
    name: `${t(`exports.kinds.${request.kind}`)} ${getPeriod(request)}.xlsx`,
    mime: XLSX_MIME,
  };
}
