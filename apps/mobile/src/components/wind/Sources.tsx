import { PROVIDERS, providersOf } from "@packages/domain/wind/providers";
import { type ProviderId, providerIdSchema, type WindStation } from "@packages/domain/wind/station";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Pressable, View } from "react-native";

import { joined } from "@/format/joined";
import { useFormat } from "@/hooks/useFormat";
import { windIds } from "@/testIds/wind";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import type { Trouble } from "./useProviderTroubles";
import type { Wind } from "./useWind";

const NO_BREAK_SPACE = "\u00a0";

function Link({ label, url }: { label: string; url: string }) {
  return (
    <Button
      variant="quiet"
      className="min-h-11 px-0 py-0"
      label={label}
      onPress={() => Linking.openURL(url)}
    />
  );
}

/** The credit that the provider asks for, linked to its site and its licence. */
export function Credit({ provider, detail }: { provider: ProviderId; detail?: string }) {
  const { credit, website, licence } = PROVIDERS[provider];
  return (
    <Card className="pt-3 pb-1">
      <Text variant="strong">{credit}</Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Link label={website.replace(/^https:\/\/(www\.)?/, "")} url={website} />
        {licence && <Link label={licence.name} url={licence.url} />}
      </View>
    </Card>
  );
}

type Props = { stations: WindStation[]; wind: Wind; troubles: Trouble[] };

/** Names the providers of the stations in view, and opens their full credits. */
export function SourcesLine({ stations, wind: { answer, now }, troubles }: Props) {
  const { t } = useTranslation("wind");
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const names = providersOf(stations).map(({ name }) => name);
  if (names.length === 0) return null;
  const updated = answer && !answer.fault ? t("updated", { age: format.age(now - answer.at) }) : "";

  return (
    <>
      <Pressable
        role="button"
        testID={windIds.sources}
        onPress={() => setOpen(true)}
        className="min-h-11 max-w-full justify-center px-4 py-1 active:opacity-60"
      >
        <Text variant="caption" className="text-center text-xs">
          {joined(
            t("sourceList", { names: names.join(", ") }),
            updated.replaceAll(" ", NO_BREAK_SPACE),
          )}
        </Text>
      </Pressable>
      {open && (
        <Sheet title={t("sources")} onClose={() => setOpen(false)}>
          {providerIdSchema.options.map((id) => (
            <Credit
              key={id}
              provider={id}
              detail={troubles.find(({ provider }) => provider === id)?.text}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
