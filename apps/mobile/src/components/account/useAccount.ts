import type { SignIn, User } from "@packages/types/account";
import { useStore } from "react-redux";

import { useAppSelector } from "@/store/hooks";
import { accountPreference, selectAccount } from "@/store/live/account";
import { tokenVault } from "@/store/live/tokenVault";

export function useAccount() {
  const store = useStore<RootState>();
  const account = useAppSelector(selectAccount);

  function changeUser(change: Partial<User>): void {
    const present = selectAccount(store.getState());
    if (!present) return;
    store.dispatch(accountPreference.set({ ...present, user: { ...present.user, ...change } }));
  }

  async function adopt(server: string, { token, user }: SignIn): Promise<void> {
    await tokenVault.write({ server, userId: user.id, token });
    store.dispatch(accountPreference.set({ server, user }));
  }

  return { account, changeUser, adopt };
}
