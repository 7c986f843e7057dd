import { deletionSchema, MIN_PASSWORD_LENGTH, passwordChangeSchema } from "@packages/types/account";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { accountApi } from "@/api/accountApi";
import { useNotice } from "@/hooks/useNotice";
import { useServerCall } from "@/hooks/useServerCall";
import type { Account } from "@/store/live/account";
import { signedOut } from "@/store/live/liveSlice";
import { validateWith } from "../common/Field";
import { useAccount } from "./useAccount";

export type PasswordPurpose = "changePassword" | "delete";

export function usePasswordForm(purpose: PasswordPurpose, account: Account, onDone: () => void) {
  const { t } = useTranslation("account");
  const dispatch = useDispatch();
  const notify = useNotice();
  const { adopt } = useAccount();
  const { run, busy, fault } = useServerCall({ 403: t("fault.wrongPassword") });
  const passwordHint = t("passwordHint", { length: MIN_PASSWORD_LENGTH });
  const deleting = purpose === "delete";

  const form = useFormik({
    initialValues: { password: "", newPassword: "" },
    validate: validateWith(deleting ? deletionSchema : passwordChangeSchema, {
      newPassword: passwordHint,
    }),
    onSubmit: (values) =>
      run(async () => {
        if (deleting) {
          await accountApi.remove(values.password);
          dispatch(signedOut("deleted"));
        } else {
          const { token } = await accountApi.changePassword(values);
          await adopt(account.server, { token, user: account.user });
        }
        notify(t(deleting ? "deleted" : "saved"));
        onDone();
      }),
  });

  return { form, deleting, passwordHint, busy, fault };
}
