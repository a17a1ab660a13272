import type { User } from "@roundway/core/schemas/user";
import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Account } from "@/lib/account/open-account";
import { getUser } from "@/lib/account/records";
import { FORMATTERS, type Formatter } from "@/lib/i18n/formatter";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account)
    throw new Error("useAccount requires a screen that the root stack guards");
  return account;
}

export function useUser(): User {
  const account = useAccount();
  return useStore(account.profile.store, () => getUser(account));
}

/** Returns the formatter for the user's units. */
export function useFormatter(): Formatter {
  return FORMATTERS[useUser().units];
}
