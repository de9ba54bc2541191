import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import type { ContactReader } from './types';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

export const nativeContactReader: ContactReader = {
  async getAccess() {
    const { granted, canAskAgain, accessPrivileges } = await getPermissionsAsync();
    if (granted) return accessPrivileges === 'limited' ? 'limited' : 'granted';
    // Android offers its prompt again after one refusal.
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async requestAccess() {
    await requestPermissionsAsync();
  },

  async extendLimitedAccess() {
    await Contact.presentAccessPicker();
  },

  async readContacts() {
    const contacts = await Contact.getAllDetails(FIELDS, {
      sortOrder: ContactsSortOrder.GivenName,
    });
    // The native records declare `phones` and `emails` as nullable, although the types do not.
    return contacts.map(({ id, fullName, company, phones, emails }) => ({
      id,
      name: fullName ?? '',
      company: company ?? '',
      phone: phones?.find(({ number }) => number)?.number ?? '',
      email: emails?.find(({ address }) => address)?.address ?? '',
    }));
  },
};
