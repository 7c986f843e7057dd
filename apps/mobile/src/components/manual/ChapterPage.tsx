import { useRouteParams } from "@/navigation/useRouteParams";
import { Page } from "../common/Page";
import { Pending } from "../common/Pending";
import { ManualPage } from "./ManualPage";
import { Passage } from "./Passage";
import { ScreenFigures } from "./ScreenFigures";
import { TileList } from "./TileList";
import { useManual } from "./useManual";

export function ChapterPage() {
  const { id } = useRouteParams<"ManualChapter">();
  const { data: chapters, error, reload } = useManual();
  const chapter = chapters?.find((candidate) => candidate.id === id);
  // A link to a chapter that does not exist leads to the contents.
  if (chapters && !chapter) return <ManualPage />;
  if (!chapter) {
    return (
      <Page title="">
        <Pending error={error} reload={reload} />
      </Page>
    );
  }

  return (
    <Page title={chapter.title}>
      {chapter.sections.map((section) => (
        <Passage key={section.heading} {...section} />
      ))}
      {id === "tiles" && <TileList />}
      {id === "screens" && <ScreenFigures />}
    </Page>
  );
}
