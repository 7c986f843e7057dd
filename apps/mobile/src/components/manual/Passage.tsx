import { View } from "react-native";

import { Text } from "../common/Text";

export function Passage({ heading, body }: { heading: string; body: string }) {
  return (
    <View className="gap-1 px-1">
      <Text role="heading" className="font-bold text-lg">
        {heading}
      </Text>
      <Text selectable>{body}</Text>
    </View>
  );
}
