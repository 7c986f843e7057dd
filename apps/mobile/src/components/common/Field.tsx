import { i18n } from "@packages/i18n/i18n";
import { type FormikProps, setIn } from "formik";
import type { ZodType, z } from "zod";

import { Input, type InputProps } from "./Input";

type Form = Pick<FormikProps<object>, "getFieldMeta" | "handleChange" | "handleBlur">;

/** An input bound to one value of a `useFormik` form. Its error shows once it has been left. */
export function Field({ form, name, ...props }: InputProps & { form: Form; name: string }) {
  const { value, touched, error } = form.getFieldMeta<string>(name);
  return (
    <Input
      value={value}
      onChangeText={form.handleChange(name)}
      onBlur={form.handleBlur(name)}
      error={touched ? error : undefined}
      {...props}
    />
  );
}

function wordingOf(issue: z.core.$ZodIssue): string {
  if (issue.input === "") return i18n.t("error.required");
  return i18n.t(
    issue.code === "too_big" && issue.origin === "string" ? "error.tooLong" : "error.invalid",
  );
}

/** Formik's `validate` from the schema that the server checks too. `wording` replaces a field's error. */
export function validateWith(schema: ZodType, wording: Record<string, string> = {}) {
  return (values: object): object =>
    (schema.safeParse(values, { reportInput: true }).error?.issues ?? []).reduce(
      (errors, issue) => {
        const name = issue.path.join(".");
        return setIn(errors, name, wording[name] ?? wordingOf(issue));
      },
      {},
    );
}
