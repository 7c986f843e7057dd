import { readIgc } from "@packages/domain/igc/readIgc";
import { practiceFlight } from "@packages/domain/practice/practiceFlight";
import type { Fix } from "@packages/domain/track/fix";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { usePreference } from "@/hooks/usePreference";
import { files } from "@/platform/files";
import { pickedIgcBytes } from "@/store/logbook/pickedIgc";
import { refusalText } from "@/store/logbook/refusal";
import { PRACTICE_SPEEDS, practiceSpeedPreference } from "@/store/recording/recordingPreferences";
import { practiceRequested } from "@/store/recording/recordingSlice";
import { flyIds } from "@/testIds/fly";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Section } from "../common/Section";
import { Segmented } from "../common/Segmented";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

export function PracticeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation("fly");
  const dispatch = useDispatch();
  const [speed, setSpeed] = usePreference(practiceSpeedPreference);
  const [refusal, setRefusal] = useState<string | null>(null);

  function start(fixes: Fix[]): void {
    dispatch(practiceRequested({ fixes }));
    onClose();
  }

  function startGenerated(): void {
    const startT = Math.floor(Date.now() / 1000) * 1000;
    start(practiceFlight({ startT, seed: startT / 1000 }));
  }

  async function startFromFile(): Promise<void> {
    const [file] = await files.pick();
    if (!file) return;
    try {
      start((await readIgc(await pickedIgcBytes(file))).fixes);
    } catch (error) {
      setRefusal(refusalText(error));
    }
  }

  return (
    <Sheet
      title={t("practice.title")}
      onClose={onClose}
      footer={
        <>
          <Button
            className="flex-1"
            variant="secondary"
            label={t("practice.fromFile")}
            testID={flyIds.practiceFile}
            onPress={startFromFile}
          />
          <Button
            className="flex-1"
            label={t("practice.start")}
            testID={flyIds.practiceStart}
            onPress={startGenerated}
          />
        </>
      }
    >
      <Text className="px-1 text-muted">{t("practice.about")}</Text>
      <Section title={t("practice.speed")}>
        <Segmented
          choices={PRACTICE_SPEEDS}
          value={speed}
          labelOf={(times) => t("practice.times", { times })}
          onChange={setSpeed}
          testID={flyIds.practiceSpeed}
        />
      </Section>
      {refusal && <Banner tone="danger" text={refusal} />}
    </Sheet>
  );
}
