import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { MARKER_COLOR_NAMES, MARKER_COLORS, outlineOf } from "@/theme/markerColors";

type Props = { value: string; onChange: (color: string) => void; testID: string };

export function Swatches({ value, onChange, testID }: Props) {
  const { t } = useTranslation("cockpit");
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-[3px]">
      {MARKER_COLOR_NAMES.map((name) => {
        const color = MARKER_COLORS[name];
        return (
          <Pressable
            key={name}
            role="radio"
            aria-label={t(`color.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            testID={`${testID}.${name}`}
            className="h-[44px] w-[44px] items-center justify-center rounded-full border border-edge active:opacity-60"
            style={{ backgroundColor: color }}
          >
            {color === value && <Check size={22} strokeWidth={3} color={outlineOf(color)} />}
          </Pressable>
        );
      })}
    </View>
  );
}
