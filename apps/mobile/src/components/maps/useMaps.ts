import { type Cell, cellName } from "@packages/domain/map/cell";
import { estimateBytes, missingPacks, offlineCells } from "@packages/domain/map/packs";
import { MAX_SRTM_BYTES } from "@packages/domain/terrain/heightGrid";
import { readSrtmFile } from "@packages/domain/terrain/readSrtmFile";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useLoaded } from "@/hooks/useLoaded";
import { useNotice } from "@/hooks/useNotice";
import { usePreference } from "@/hooks/usePreference";
import { files } from "@/platform/files";
import { PACKS, packRepository } from "@/repositories/packRepository";
import { mapStylePreference, tileProviderPreference } from "@/store/maps/mapsPreferences";
import { packsRequested, providerWanted, srtmChosen } from "@/store/maps/mapsSlice";

export function useMaps() {
  const { t } = useTranslation("maps");
  const dispatch = useDispatch();
  const notify = useNotice();
  const [style, setStyle] = usePreference(mapStylePreference);
  const [provider] = usePreference(tileProviderPreference);
  const { data: packs } = useLoaded(packRepository.list, PACKS);
  const [chosen, setChosen] = useState<Cell[]>([]);
  const offline = useMemo(() => offlineCells(packs ?? []), [packs]);
  useFocusEffect(useCallback(() => void dispatch(providerWanted({ again: true })), [dispatch]));

  const missing = chosen.flatMap((cell) => missingPacks(cell, style, packs ?? []));

  return {
    style,
    setStyle,
    hasTiles: provider !== null,
    offline,
    chosen,
    missingBytes: estimateBytes(missing),

    toggle(cell: Cell) {
      const others = chosen.filter((other) => cellName(other) !== cellName(cell));
      if (provider) setChosen(others.length < chosen.length ? others : [...chosen, cell]);
    },

    download() {
      dispatch(packsRequested(missing));
      setChosen([]);
    },

    async importSrtm() {
      for (const { name, sizeBytes, read } of await files.pick({ multiple: true })) {
        try {
          if (sizeBytes > MAX_SRTM_BYTES) throw new RangeError(name);
          dispatch(srtmChosen(await readSrtmFile(name, await read())));
        } catch {
          notify(t("notSrtm", { name }));
        }
      }
    },
  };
}
