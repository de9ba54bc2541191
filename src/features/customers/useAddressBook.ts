import { useCallback, useEffect, useState } from 'react';
import type { QueryState } from '@/src/hooks/usePagedQuery';
import { useServices } from '@/src/hooks/useServices';
import type { ContactAccess, ContactReader } from '@/src/services/device/types';
import { useAppSelector } from '@/src/store/hooks';
import { toImportableContacts, type ImportableContact } from './contactRules';

export interface AddressBook {
  access: ContactAccess;
  contacts: ImportableContact[];
}

async function readAddressBook(contactReader: ContactReader): Promise<AddressBook> {
  const access = await contactReader.getAccess();
  if (access === 'undetermined' || access === 'denied') return { access, contacts: [] };
  return { access, contacts: toImportableContacts(await contactReader.readContacts()) };
}

/** Never prompts. Reads again on every foreground, since access is changed in the system settings. */
export function useAddressBook(): QueryState<AddressBook> {
  const { contactReader, crashReporter } = useServices().device;
  const isAppActive = useAppSelector((state) => state.connection.isAppActive);
  const [result, setResult] = useState<{ data?: AddressBook; error?: unknown }>({});

  const refetch = useCallback(
    () =>
      readAddressBook(contactReader).then(
        (data) => setResult({ data }),
        (error: unknown) => {
          crashReporter.reportError(error);
          setResult({ error });
        },
      ),
    [contactReader, crashReporter],
  );
  useEffect(() => {
    if (isAppActive) void refetch();
  }, [isAppActive, refetch]);
  return { ...result, refetch };
}
