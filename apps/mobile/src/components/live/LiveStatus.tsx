import Radio from "lucide-react-native/icons/radio";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "@/store/live/account";
import { liveIds } from "@/testIds/live";
import { useColors } from "@/theme/theme";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { LiveControls } from "./LiveControls";

const COLORS = {
  off: "muted",
  ready: "muted",
  on: "good",
  waiting: "accentInk",
  held: "accentInk",
} as const;

function selectStatus(state: RootState): keyof typeof COLORS | null {
  const { flight } = state.recording;
  const { feed, reachable } = state.live;
  if (flight?.origin !== "recorded") return null;
  if ((selectAccount(state)?.user.liveDefault ?? "off") === "off") return "off";
  if (flight.state === "armed") return "ready";
  return feed === "on" && !reachable ? "waiting" : feed;
}

export function LiveStatus() {
  const { t } = useTranslation("live");
  const colors = useColors();
  const status = useAppSelector(selectStatus);
  const [open, setOpen] = useState(false);
  if (!status) return null;
  const color = colors[COLORS[status]];

  return (
    <>
      <Pressable
        role="button"
        hitSlop={18}
        onPress={() => setOpen(true)}
        testID={liveIds.status}
        className="shrink flex-row items-center gap-1 self-stretch active:opacity-60"
      >
        <Radio size={16} color={color} />
        <Text numberOfLines={1} className="shrink font-medium text-sm" style={{ color }}>
          {t(`status.${status}`)}
        </Text>
      </Pressable>
      {open && (
        <Sheet title={t("title")} onClose={() => setOpen(false)}>
          <LiveControls />
        </Sheet>
      )}
    </>
  );
}
