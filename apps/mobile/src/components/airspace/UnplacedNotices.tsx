import type { Notice } from "@packages/domain/airspace/readNotices";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { joined } from "@/format/joined";
import { useLoaded } from "@/hooks/useLoaded";
import { HAZARD_FILES, hazardFileRepository } from "@/repositories/hazardFileRepository";
import { airspaceIds } from "@/testIds/maps";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

const MAX_LISTED = 100;
const MAX_NOTICE_LENGTH = 2000;

const keyOf = ({ fir, id, schedule, text }: Notice) => `${fir} ${id} ${schedule} ${text}`;

/** Each once, though briefings of different days repeat it. */
async function loadUnplaced(): Promise<Notice[]> {
  const files = (await hazardFileRepository.list()).filter(({ kind }) => kind === "notices");
  const reports = await Promise.all(files.map(hazardFileRepository.report));
  const notices = reports.flatMap((report) => report?.withoutEffect ?? []);
  return [...new Map(notices.map((notice) => [keyOf(notice), notice])).values()];
}

/** The stored notices that have not run out and show nowhere on the map, for the pilot to read. */
export function UnplacedNotices({ now }: { now: number }) {
  const { t } = useTranslation("airspace");
  const [reading, setReading] = useState(false);
  const { data = [] } = useLoaded(loadUnplaced, HAZARD_FILES);
  const notices = data.filter(({ windows }) => windows.some(({ to }) => to > now));
  if (notices.length === 0) return null;

  const title = t("withoutEffect", { total: notices.length });
  return (
    <>
      <Row
        title={title}
        className="border-accent bg-accentSoft"
        testID={airspaceIds.withoutEffect}
        onPress={() => setReading(true)}
      />
      {reading && (
        <Sheet title={title} onClose={() => setReading(false)}>
          {notices.slice(0, MAX_LISTED).map((notice) => (
            <Text key={keyOf(notice)} className="text-sm">
              <Text variant="strong">{`${joined(notice.fir, notice.id, notice.schedule)}\n`}</Text>
              {notice.text.slice(0, MAX_NOTICE_LENGTH).replace(/\s+/g, " ")}
            </Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
