import type { Page } from "@packages/domain/layout/layout";
import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import { cn } from "@/theme/cn";
import { Text } from "../common/Text";
import { Thumbnail } from "./Thumbnail";

type Props = Omit<PressableProps, "children"> & {
  page: Page;
  title: string;
  detail?: string;
  marked?: boolean;
  /** Icon buttons at the row's end. */
  children?: ReactNode;
};

/** A card with a page's thumbnail. */
export function PageRow({ page, title, detail, marked, children, ...pressable }: Props) {
  return (
    <View
      className={cn(
        "flex-row items-center rounded-2xl border",
        marked ? "border-accent bg-accentSoft" : "border-line bg-surface",
      )}
    >
      <Pressable
        role="button"
        {...pressable}
        className="flex-1 flex-row items-center gap-3 py-2.5 pr-1 pl-3 active:opacity-60"
      >
        <Thumbnail page={page} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
      </Pressable>
      {children}
    </View>
  );
}
