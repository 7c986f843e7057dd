import { Text, View } from "react-native";

import { useTileBody } from "./useTile";

/** Words in place of a value, such as "No task". */
export function TileMessage({ text, testID }: { text: string; testID?: string }) {
  const { width, height } = useTileBody();
  const fontSize = width < 110 || height < 36 ? 12 : 16;
  const lineHeight = fontSize * 1.2;
  return (
    <View className="items-center justify-center" style={{ width, height }}>
      <Text
        allowFontScaling={false}
        numberOfLines={Math.max(1, Math.floor(height / lineHeight))}
        testID={testID}
        className="text-center font-semibold text-muted"
        style={{ fontSize, lineHeight }}
      >
        {text}
      </Text>
    </View>
  );
}
