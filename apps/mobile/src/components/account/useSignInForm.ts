import { loginSchema, MIN_PASSWORD_LENGTH, registerSchema } from "@packages/types/account";
import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { accountApi } from "@/api/accountApi";
import { useServerCall } from "@/hooks/useServerCall";
import { useAppSelector } from "@/store/hooks";
import { pilotNamePreference } from "@/store/preferences/appPreferences";
import { selectServerUrl } from "@/store/server";
import { validateWith } from "../common/Field";
import { useAccount } from "./useAccount";

export const SIGN_IN_MODES = ["login", "register"] as const;

export function useSignInForm(onDone?: () => void) {
  const { t } = useTranslation("account");
  const [mode, setMode] = useState<(typeof SIGN_IN_MODES)[number]>("login");
  const [triedMode, setTriedMode] = useState(mode);
  const server = useAppSelector(selectServerUrl);
  const displayName = useAppSelector(pilotNamePreference.select);
  const { adopt } = useAccount();
  const { run, busy, fault } = useServerCall({
    401: t("fault.wrongLogin"),
    409: t("fault.emailTaken"),
  });
  const passwordHint = t("passwordHint", { length: MIN_PASSWORD_LENGTH });
  const email = t("fault.notEmail");

  const form = useFormik({
    initialValues: { email: "", password: "", displayName },
    validate:
      mode === "login"
        ? validateWith(loginSchema, { email })
        : validateWith(registerSchema, { email, password: passwordHint }),
    onSubmit: (values) => {
      setTriedMode(mode);
      return run(async () => {
        await adopt(server, await accountApi[mode](server, values));
        onDone?.();
      });
    },
  });

  return { form, mode, setMode, passwordHint, busy, fault: triedMode === mode ? fault : undefined };
}
