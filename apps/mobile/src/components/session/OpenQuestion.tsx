import { useDispatch } from "react-redux";

import type { Alert } from "@/store/alerts/alertsSlice";
import { useAppSelector } from "@/store/hooks";
import { hikeIds } from "@/testIds/tasks";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";

/** Keeps a question answerable after its card was dismissed, or lost with a kill of the app. */
export function OpenQuestion({ question }: { question: Alert }) {
  const dispatch = useDispatch();
  const { id, title, body, tone, offer } = question;
  const onCard = useAppSelector(({ alerts }) => alerts.raised.some((alert) => alert.id === id));
  if (onCard || !offer) return null;
  return (
    <Banner tone={tone} title={title} text={body}>
      <Button
        large
        label={offer.label}
        testID={hikeIds.question}
        onPress={() => dispatch(offer.action)}
      />
    </Banner>
  );
}
