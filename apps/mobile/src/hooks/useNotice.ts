import { useCallback } from "react";
import { useDispatch } from "react-redux";

import { noticeShown, type Offer } from "@/store/alerts/alertsSlice";

export function useNotice(): (text: string, offer?: Offer) => void {
  const dispatch = useDispatch();
  return useCallback((text, offer) => void dispatch(noticeShown({ text, offer })), [dispatch]);
}
