import type { FlightId } from "@packages/domain/track/ids";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";

import { useServerCall } from "@/hooks/useServerCall";
import { uploadRepository } from "@/repositories/uploadRepository";
import { removeUpload } from "@/store/live/flightTransfers";
import { uploadIds as ids } from "@/testIds/live";
import { FaultBanner } from "../account/FaultBanner";
import { Button } from "../common/Button";
import { DeleteButton } from "../common/DeleteButton";
import { Row } from "../common/Row";
import { Section } from "../common/Section";
import { SharingChoices } from "./SharingChoices";
import { PRIVATELY, useUpload } from "./useUpload";

const SHOWN_STATES = {
  undecided: "none",
  skipped: "none",
  refused: "refused",
  waiting: "waiting",
  uploaded: "uploaded",
} as const;

/** A flight's upload, for its details: its state, its privacy, and a way to start or undo it. */
export function UploadRow({ flightId }: { flightId: FlightId }) {
  const { t } = useTranslation(["live", "common"]);
  const { flight, upload, canShare, request } = useUpload(flightId);
  const { run, busy, fault } = useServerCall();
  if (!flight?.endedAt || flight.origin === "practice") return null;

  const state = SHOWN_STATES[upload?.state ?? "skipped"];
  const isWanted = state === "waiting" || state === "uploaded";
  const needsOwner = !canShare && Boolean(upload?.userId);

  return (
    <Section title={t("upload.now")}>
      <Row
        icon={CloudUpload}
        title={t(`upload.state.${state}`)}
        detail={needsOwner ? t("upload.state.otherAccount") : undefined}
        testID={ids.state}
      />
      <FaultBanner fault={fault} />
      {!isWanted && !needsOwner && (
        <Button
          variant="secondary"
          label={t(canShare ? "upload.now" : "upload.afterSignIn")}
          onPress={() => run(() => request(PRIVATELY))}
          testID={ids.request}
        />
      )}
      {isWanted && !canShare && !needsOwner && (
        <Button
          variant="secondary"
          label={t("common:skip")}
          onPress={() => run(() => uploadRepository.skip(flightId))}
        />
      )}
      {isWanted && canShare && upload && (
        <>
          <SharingChoices
            choice={{ privacy: upload.privacy, guide: upload.guide === 1 }}
            canRank={flight.origin === "recorded"}
            onChange={(choice) => run(() => request(choice))}
          />
          <DeleteButton
            label={t("upload.remove")}
            busy={busy}
            onDelete={() => run(() => removeUpload(upload))}
            testID={ids.remove}
          />
        </>
      )}
    </Section>
  );
}
