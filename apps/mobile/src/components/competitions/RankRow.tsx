import { Row, type RowProps } from "../common/Row";
import { Text } from "../common/Text";

type Props = Pick<RowProps, "detail" | "className" | "testID"> & {
  rank?: number;
  pilot: string;
  figure: string;
};

export function RankRow({ rank, pilot, figure, ...row }: Props) {
  return (
    <Row
      {...row}
      title={rank ? `${rank}. ${pilot}` : pilot}
      trailing={
        <Text variant="title" tabular>
          {figure}
        </Text>
      }
    />
  );
}
