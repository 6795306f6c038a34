import { createContext, useContext } from 'react';
import { useSession } from './SessionContext';

export const AccountContext = createContext(null);

/** Returns the business's account record, including edits that have not synced yet. */
export const useAccount = () => useContext(AccountContext);

export const useRole = () => useSession().profile.user.role;

export const useIsOwner = () => useRole() === 'owner';
