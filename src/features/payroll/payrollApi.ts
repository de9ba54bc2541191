import { api, type SalarySlip } from '@/src/services/api/generated';
import type { AppThunk } from '@/src/store/types';

const UNCACHED = { extraOptions: { isCacheDisabled: true } };

/** The API for the admins' payroll, whose responses are never written to the phone's storage. */
export const payrollApi = api.enhanceEndpoints({
  endpoints: {
    getPayroll: UNCACHED,
    getPayrollMonth: UNCACHED,
    listPayrollSlips: UNCACHED,
    getSalarySlip: UNCACHED,
  },
});

/** Needs a connection, so it is never queued. */
export function deleteSalarySlip({ id: slipId, orgId }: SalarySlip): AppThunk<Promise<'sent'>> {
  return async (dispatch) => {
    await dispatch(
      api.endpoints.deleteSalarySlip.initiate({ orgId, slipId }, { track: false }),
    ).unwrap();
    return 'sent';
  };
}
