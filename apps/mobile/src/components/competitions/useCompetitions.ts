import { useCallback } from "react";

import { useLoaded } from "@/hooks/useLoaded";
import { COMPETITIONS, competitionRepository } from "@/repositories/competitionRepository";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/live/account";

/** The signed-in pilot's competitions, as the phone has them. */
export function useCompetitions() {
  const account = useAppSelector(selectAccount);
  const userId = account?.user.id;
  const load = useCallback(async () => (userId ? competitionRepository.all(userId) : []), [userId]);
  return { account, ...useLoaded(load, COMPETITIONS) };
}
