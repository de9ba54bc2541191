import type { EmployeeStatus, EmploymentType } from '@/src/services/api/generated';

export const EMPLOYMENT_TYPES: EmploymentType[] = ['full', 'part', 'intern'];
export const EMPLOYEE_STATUSES: EmployeeStatus[] = ['active', 'probation', 'left'];
