import { readFollowLink } from "@packages/domain/live/followLink";
import { SECOND_MS } from "@packages/domain/time/durations";
import { type PublicFlight, publicFlightSchema } from "@packages/types/live";
import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import { api } from "@/api/client";
import { ANONYMOUS } from "@/api/credentials";
import { useAppSelector } from "@/store/hooks";
import { selectServerUrl } from "@/store/server";
import { usePolling } from "./usePolling";

const FLIGHTS_IN_PAGE = 50;

export function usePublicFlights() {
  const { t } = useTranslation("live");
  const navigation = useNavigation();
  const server = useAppSelector(selectServerUrl);
  const [wanted, setWanted] = useState(FLIGHTS_IN_PAGE);
  const [{ flights, error }, setShown] = useState<{ flights?: PublicFlight[]; error?: unknown }>(
    {},
  );

  const poll = useCallback(
    async (signal: AbortSignal) => {
      try {
        // By token, since a takeoff between two pages shifts the list.
        const found = new Map<string, PublicFlight>();
        for (let offset = 0; offset < wanted; offset += FLIGHTS_IN_PAGE) {
          const params = { offset, limit: FLIGHTS_IN_PAGE };
          const { data } = await api.get("/live", { ...ANONYMOUS, params, signal });
          for (const flight of publicFlightSchema.array().parse(data))
            found.set(flight.token, flight);
        }
        setShown({ flights: [...found.values()] });
      } catch (error) {
        if (!signal.aborted) setShown((shown) => ({ ...shown, error }));
      }
    },
    [wanted],
  );
  usePolling(poll, 15 * SECOND_MS);

  const form = useFormik({
    initialValues: { link: "" },
    validateOnBlur: false,
    validate: ({ link }) => (readFollowLink(link) ? {} : { link: t("follow.notALink") }),
    onSubmit: async (values) => {
      const link = readFollowLink(values.link);
      if (link) navigation.navigate("Follow", link);
    },
  });

  return {
    form,
    flights,
    error,
    follow: ({ token }: PublicFlight) => navigation.navigate("Follow", { token, server }),
    showMore: flights?.length === wanted ? () => setWanted(wanted + FLIGHTS_IN_PAGE) : null,
  };
}
