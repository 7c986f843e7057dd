import { competitionIdSchema } from "@packages/domain/competition/ids";
import type { Wing } from "@packages/domain/scoring/rules";
import {
  type Competition,
  joinSchema,
  newCompetitionSchema,
  USUAL_RULES,
} from "@packages/types/competition";
import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { competitionApi } from "@/api/competitionApi";
import { useFormat } from "@/hooks/useFormat";
import { useServerCall } from "@/hooks/useServerCall";
import { useRouteParams } from "@/navigation/useRouteParams";
import { localPushGate } from "@/platform/localPushGate";
import { competitionRepository } from "@/repositories/competitionRepository";
import { competitionsWanted } from "@/store/competitions/messengerSlice";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/live/account";
import { validateWith } from "../common/Field";

/** What creating and joining share: each ends on the competition's page. */
function useEntry(wording?: Record<number, string>) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const userId = useAppSelector(selectAccount)?.user.id;
  const { run, ...request } = useServerCall(wording);

  const enter = (ask: () => Promise<Competition>) =>
    run(async () => {
      if (!userId) return;
      const competition = await ask();
      await competitionRepository.keep(userId, competition);
      dispatch(competitionsWanted());
      navigation.dispatch(StackActions.replace("Competition", { competitionId: competition.id }));
      // The card and the siren work without leave to notify.
      localPushGate.register().catch(() => {});
    });

  return { enter, signedIn: userId !== undefined, ...request };
}

export function useJoinForm() {
  const wrongCode = useTranslation("competitions").t("wrongCode");
  const { enter, ...entry } = useEntry({ 404: wrongCode });
  const form = useFormik({
    initialValues: { code: useRouteParams<"JoinCompetition">()?.code ?? "" },
    enableReinitialize: true,
    validate: validateWith(joinSchema, { code: wrongCode }),
    onSubmit: ({ code }) => enter(() => competitionApi.join(code)),
  });
  return { form, ...entry };
}

type TypedRules = Record<"nominalDistanceKm" | "minimumDistanceKm" | "nominalTimeHours", string>;
type Typed = { name: string; rules: TypedRules & { wing: Wing } };

export function useCreateForm() {
  const format = useFormat();
  const { enter, ...entry } = useEntry();
  const [id] = useState(() => competitionIdSchema.parse(randomUUID()));
  const shown = (km: number) => format.distance(km * 1000).value;
  const km = (typed: string) => (format.parse(typed, format.units.distance) ?? Number.NaN) / 1000;

  const detailsOf = ({ name, rules }: Typed) => ({
    id,
    name,
    rules: {
      wing: rules.wing,
      nominalDistanceKm: km(rules.nominalDistanceKm),
      minimumDistanceKm: km(rules.minimumDistanceKm),
      nominalTimeHours: format.parse(rules.nominalTimeHours) ?? Number.NaN,
    },
  });

  const form = useFormik<Typed>({
    initialValues: {
      name: "",
      rules: {
        wing: USUAL_RULES.wing,
        nominalDistanceKm: shown(USUAL_RULES.nominalDistanceKm),
        minimumDistanceKm: shown(USUAL_RULES.minimumDistanceKm),
        nominalTimeHours: format.number(USUAL_RULES.nominalTimeHours, 1),
      },
    },
    validate: (typed) => validateWith(newCompetitionSchema)(detailsOf(typed)),
    onSubmit: (typed) => enter(() => competitionApi.create(detailsOf(typed))),
  });
  return { form, unit: format.unitLabel(format.units.distance), ...entry };
}
