import { readyForCapitals } from "@packages/i18n/i18n";
import { Text as NativeText, type TextProps } from "react-native";

import { cn } from "@/theme/cn";

const VARIANTS = {
  display: "font-bold text-3xl",
  title: "font-bold text-xl",
  strong: "font-semibold text-base",
  body: "text-base",
  caption: "text-sm text-muted",
  label: "font-semibold text-xs uppercase tracking-wide text-muted",
};

const TABULAR: TextProps["style"] = { fontVariant: ["tabular-nums"] };

type Props = TextProps & {
  variant?: keyof typeof VARIANTS;
  /** Digits of one width, so that a changing figure stands still. */
  tabular?: boolean;
};

export function Text({ variant = "body", tabular, className, style, children, ...props }: Props) {
  return (
    <NativeText
      className={cn("font-normal text-ink", VARIANTS[variant], className)}
      style={tabular ? [TABULAR, style] : style}
      {...props}
    >
      {variant === "label" && typeof children === "string" ? readyForCapitals(children) : children}
    </NativeText>
  );
}
