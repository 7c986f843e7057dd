import type { FlightId } from "@packages/domain/track/ids";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";

import { uploadIds as ids } from "@/testIds/live";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Field } from "../common/Field";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";
import { SharingChoices } from "./SharingChoices";
import { useUploadSheet } from "./useUploadSheet";

type Props = { flightId: FlightId; onClose: () => void; onResume: () => void };

export function UploadSheet({ flightId, onClose, onResume }: Props) {
  const { t } = useTranslation(["live", "common"]);
  const { loaded, practice, canShare, form, choice, setChoice, failed, skip } = useUploadSheet(
    flightId,
    onClose,
  );
  const uploadable = loaded && !practice;

  const footer = (
    <>
      <Button
        large
        variant={practice ? "primary" : "secondary"}
        className="grow"
        label={t(practice ? "common:done" : "common:skip")}
        onPress={skip}
        testID={ids.skip}
      />
      {/* Also while loading, so that Skip does not move from under a finger. */}
      {!practice && (
        <Button
          large
          disabled={!loaded}
          className="shrink grow"
          label={t(canShare ? "upload.now" : "upload.afterSignIn")}
          busy={form.isSubmitting}
          onPress={form.submitForm}
          testID={ids.submit}
        />
      )}
    </>
  );

  return (
    <Sheet title={t("upload.sheet")} footer={footer} testID={ids.sheet}>
      {failed && (
        // On a full disk the pilot must still be able to leave.
        <Banner tone="danger" text={t("common:error.save")}>
          <Button variant="secondary" label={t("common:close")} onPress={onClose} />
        </Banner>
      )}
      <Field
        form={form}
        name="title"
        label={t("upload.flightTitle")}
        maxLength={120}
        testID={ids.title}
      />
      {uploadable && canShare && <SharingChoices choice={choice} canRank onChange={setChoice} />}
      {loaded && (practice || !canShare) && (
        <Text variant="caption" className="px-1">
          {t(practice ? "upload.practiceHint" : "upload.afterSignInHint")}
        </Text>
      )}
      {uploadable && (
        <Button
          variant="quiet"
          icon={Play}
          label={t("upload.resume")}
          onPress={onResume}
          testID={ids.resume}
        />
      )}
    </Sheet>
  );
}
