import Menu from "lucide-react-native/icons/menu";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cockpitIds } from "@/testIds/cockpit";
import { IconButton } from "../common/IconButton";
import { CockpitFrame } from "./CockpitFrame";
import { CockpitStatusBar } from "./CockpitStatusBar";
import { CockpitControlsContext } from "./controls";
import { FlightMenu } from "./FlightMenu";
import { LandedOffer } from "./LandedOffer";
import { PageDots } from "./PageDots";
import { Pager } from "./Pager";
import { TouchLock } from "./TouchLock";
import { useCockpit } from "./useCockpit";

export function CockpitPage() {
  const { t } = useTranslation("cockpit");
  const { loading, cover, uncover, hasMenuTile, controls, paging } = useCockpit();
  if (loading) return null;

  // No layout can put the menu out of reach.
  const menuButton = !hasMenuTile && (
    <IconButton
      className="h-[44px] w-24 self-center"
      icon={Menu}
      label={t("tile.menu.name")}
      onPress={controls.openMenu}
      testID={cockpitIds.menu}
    />
  );

  return (
    <View className="flex-1">
      <CockpitFrame
        testID={cockpitIds.page}
        topBar={(pageBar) => <CockpitStatusBar middle={pageBar} />}
        pageBar={
          <>
            <PageDots {...paging} />
            {menuButton}
          </>
        }
      >
        <CockpitControlsContext value={controls}>
          <Pager {...paging} />
        </CockpitControlsContext>
        <LandedOffer />
      </CockpitFrame>
      {cover === "menu" && <FlightMenu onLock={controls.lock} onClose={uncover} />}
      {cover === "lock" && <TouchLock onUnlock={uncover} />}
    </View>
  );
}
