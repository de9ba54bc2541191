// Recognized headers and choices. Each list holds the synonyms of the label that exports write.
import {
  EMPLOYMENT_TYPE_LABELS,
  FIELD_LABELS,
  ROSTER_STATUS_LABELS,
} from '../spreadsheets/labels.js';
import type { ImportField } from './schemas.js';
import { indexKeywords } from './text.js';

type FieldSynonyms = [field: ImportField, synonyms: string][];

const CONTACT_SYNONYMS: FieldSynonyms = [
  ['email', 'email address, work email, mail, 电子邮箱, 电子邮件, 邮件, 邮箱地址, 工作邮箱'],
  ['phone', 'phone number, mobile, mobile number, mobile phone, cell, cell phone, telephone, tel'],
  ['phone', '手机号, 手机号码, 电话, 电话号码, 联系电话, 联系方式'],
];

const PERSON_SYNONYMS: FieldSynonyms = [
  ['name', 'full name, employee, employee name, member, staff name, 名字, 员工, 员工姓名, 成员'],
  ...CONTACT_SYNONYMS,
];

export const ROSTER_FIELDS = indexKeywords(FIELD_LABELS, [
  ...PERSON_SYNONYMS,
  ['department', 'dept, department name, team, division, 所属部门, 所在部门, 部门名称'],
  ['position', 'job title, title, job, designation, 岗位, 职务'],
  ['hireDate', 'hired, date hired, date of hire, start date, joined, join date, joining date'],
  ['hireDate', '入职时间, 到岗日期'],
  ['employmentType', 'type, employment, employee type, contract type, 类型, 员工类型, 用工形式'],
  ['status', 'employment status, employee status, 员工状态, 在职状态'],
]);

export const SALARY_SLIP_FIELDS = indexKeywords(FIELD_LABELS, [
  ...PERSON_SYNONYMS,
  ['month', 'period, pay period, pay month, salary month, 工资月份, 所属月份, 发薪月份, 年月'],
  [
    'gross',
    'gross, gross salary, gross amount, total earnings, 应发, 应发合计, 应发金额, 税前工资',
  ],
  ['deductions', 'deduction, total deductions, 扣除, 扣款合计, 扣除合计, 应扣合计, 代扣合计'],
  ['net', 'net, net salary, net amount, take-home pay, 实发, 实发合计, 实发金额, 税后工资'],
  ['memberId', ''],
]);

export const CUSTOMER_FIELDS = indexKeywords(FIELD_LABELS, [
  ['name', 'full name, customer, customer name, client, client name, contact, contact name'],
  ['name', '名称, 名字, 客户, 客户名称, 客户姓名, 联系人'],
  ['company', 'company name, organization, organisation, business, 公司名称, 单位, 单位名称, 企业'],
  ...CONTACT_SYNONYMS,
  ['tags', 'tag, labels, label, category, categories, 客户标签, 分类'],
  ['owner', 'account owner, account manager, owner email, sales rep, 客户经理, 业务员, 跟进人'],
  ['customerId', ''],
]);

export const EMPLOYMENT_TYPES = indexKeywords(EMPLOYMENT_TYPE_LABELS, [
  ['full', 'full, ft, 正式, 正式员工, 全日制'],
  ['part', 'part, pt, 非全日制'],
  ['intern', 'internship, trainee, 实习生'],
]);

export const ROSTER_STATUSES = indexKeywords(ROSTER_STATUS_LABELS, [
  ['active', 'employed, current, 正式, 已转正'],
  ['probation', 'on probation, probationary, 试用, 试用中'],
  ['left', 'former, inactive, resigned, terminated, 离职'],
  ['invited', ''],
]);
