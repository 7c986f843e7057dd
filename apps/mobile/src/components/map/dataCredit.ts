import { createContext, useContext, useEffect } from "react";

export const DataCreditContext = createContext((_text: string) => {});

/** Adds the source of a layer's data to the map's credits. */
export function useDataCredit(text: string): void {
  const show = useContext(DataCreditContext);
  useEffect(() => {
    show(text);
    return () => show("");
  }, [show, text]);
}
