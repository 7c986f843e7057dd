import { profileChangeSchema, type User } from "@packages/types/account";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { accountApi } from "@/api/accountApi";
import { credentialKeeper } from "@/api/credentials";
import { useNotice } from "@/hooks/useNotice";
import { useServerCall } from "@/hooks/useServerCall";
import { downloadFlights } from "@/store/live/flightTransfers";
import { signedOut } from "@/store/live/liveSlice";
import { validateWith } from "../common/Field";
import { useAccount } from "./useAccount";

export function useProfile(user: User) {
  const { t } = useTranslation("account");
  const dispatch = useDispatch();
  const notify = useNotice();
  const { changeUser } = useAccount();
  const saving = useServerCall();
  const downloading = useServerCall();

  const form = useFormik({
    initialValues: { displayName: user.displayName },
    enableReinitialize: true,
    validate: validateWith(profileChangeSchema),
    onSubmit: (values) =>
      saving.run(async () => {
        const { displayName } = await accountApi.changeProfile(values);
        changeUser({ displayName });
        notify(t("saved"));
      }),
  });

  const download = () =>
    downloading.run(async () => {
      const credentials = await credentialKeeper.current();
      if (credentials) notify(t("downloaded", { added: await downloadFlights(credentials) }));
    });

  return { form, saving, downloading, download, signOut: () => dispatch(signedOut("byPilot")) };
}
