import type { MemberContext } from '../../context.js';

const DEFAULT_TERMS = {
  org: { en: 'organization', zh: '组织' },
  department: { en: 'department', zh: '部门' },
  position: { en: 'position', zh: '职位' },
  customer: { en: 'customer', zh: '客户' },
  customersTitle: { en: 'Customers', zh: '客户' },
  customerBook: { en: 'customer book', zh: '客户通讯录' },
};

const FAMILY_TERMS: typeof DEFAULT_TERMS = {
  org: { en: 'family', zh: '家庭' },
  department: { en: 'household', zh: '小家' },
  position: { en: 'relationship', zh: '称谓' },
  customer: { en: 'contact', zh: '联系人' },
  customersTitle: { en: 'Contacts', zh: '联系人' },
  customerBook: { en: 'address book', zh: '通讯录' },
};

/** The nouns of audit entries and notifications that differ in a family, as they do in the app. */
export function getOrgTerms({ org }: MemberContext): typeof DEFAULT_TERMS {
  return org.type === 'family' ? FAMILY_TERMS : DEFAULT_TERMS;
}
