import { type BuiltInId, builtInPage } from "@packages/domain/layout/builtIns";
import { useMemo } from "react";

import { PagePicture } from "./PagePicture";

/** Drawn from the screen's own data, so that a figure cannot differ from the screen. */
export function BuiltInScreen({ id, width }: { id: BuiltInId; width: number }) {
  const page = useMemo(() => builtInPage(id), [id]);
  return <PagePicture page={page} width={width} />;
}
