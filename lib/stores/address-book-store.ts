import { fetchAddressBook, type AddressBook, type Identity } from '@/lib/api/replies';

import { useAccounts } from './profile-store';
import { createUserStore } from './user-store';

/** Stored on the phone, so that aliases and suggestions work offline. */
export const useAddressBookStore = createUserStore<AddressBook>(
  { identities: [], contacts: [] },
  { name: 'address-book', version: 1 },
);

export async function refreshAddressBook(): Promise<void> {
  useAddressBookStore.setState(await fetchAddressBook());
}

/** Returns the From addresses of the linked accounts, each account's default first. */
export function useIdentities(): Identity[] {
  const identities = useAddressBookStore((state) => state.identities);
  return useAccounts().flatMap((account) => {
    const known = identities.filter((identity) => identity.account_id === account.id);
    return known.length > 0
      ? known
      : [{ account_id: account.id, address: account.email, signature: '' }];
  });
}
