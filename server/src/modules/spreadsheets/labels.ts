// The headers and values that exports write and imports recognize.
import type { LocalizedText } from '../../language.js';

export const FIELD_LABELS = {
  name: { en: 'Name', zh: '姓名' },
  email: { en: 'Email', zh: '邮箱' },
  phone: { en: 'Phone', zh: '手机' },
  department: { en: 'Department', zh: '部门' },
  position: { en: 'Position', zh: '职位' },
  hireDate: { en: 'Hire date', zh: '入职日期' },
  employmentType: { en: 'Employment type', zh: '用工类型' },
  status: { en: 'Status', zh: '状态' },
  month: { en: 'Month', zh: '月份' },
  gross: { en: 'Gross pay', zh: '应发工资' },
  deductions: { en: 'Deductions', zh: '扣款' },
  net: { en: 'Net pay', zh: '实发工资' },
  memberId: { en: 'Former member ID', zh: '离职成员 ID' },
  company: { en: 'Company', zh: '公司' },
  tags: { en: 'Tags', zh: '标签' },
  owner: { en: 'Owner', zh: '负责人' },
  customerId: { en: 'Teamhall ID', zh: 'Teamhall ID' },
} satisfies Record<string, LocalizedText>;

export const EMPLOYMENT_TYPE_LABELS = {
  full: { en: 'Full-time', zh: '全职' },
  part: { en: 'Part-time', zh: '兼职' },
  intern: { en: 'Intern', zh: '实习' },
} satisfies Record<string, LocalizedText>;

export const ROSTER_STATUS_LABELS = {
  active: { en: 'Active', zh: '在职' },
  probation: { en: 'Probation', zh: '试用期' },
  left: { en: 'Left', zh: '已离职' },
  invited: { en: 'Invited', zh: '已邀请' },
} satisfies Record<string, LocalizedText>;
export type RosterStatus = keyof typeof ROSTER_STATUS_LABELS;

export const DEPARTMENT_SEPARATOR = ' / ';
export const TAG_SEPARATOR = ', ';
