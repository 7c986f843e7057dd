import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { View } from "react-native";

import { useAppSelector } from "@/store/hooks";
import { FinalGlideBanner } from "../tasks/FinalGlideBanner";
import { PageDots } from "./PageDots";
import { Pager } from "./Pager";

/** The pilot's pages, outside the cockpit, over whichever instrument source is provided. */
export function LayoutPages() {
  const { pages } = useAppSelector((state) => state.layout.history.inUse.layout);
  const [turnedTo, onTurn] = useState(0);
  const paging = { pages, index: Math.min(turnedTo, pages.length - 1), onTurn };
  return (
    <View className="flex-1 bg-ground pt-1">
      <Pager {...paging} />
      <View className="flex-row">
        <PageDots {...paging} />
        <ErrorBoundary fallback={null}>
          <FinalGlideBanner />
        </ErrorBoundary>
      </View>
    </View>
  );
}
