import { accountIds } from "@/testIds/live";
import { Banner } from "../common/Banner";

export function FaultBanner({ fault }: { fault: string | undefined }) {
  return fault ? <Banner tone="danger" text={fault} testID={accountIds.fault} /> : null;
}
