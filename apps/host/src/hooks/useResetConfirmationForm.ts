import { showToast } from "~/components/shared";
import { resetConfirmationSchema, type ResetConfirmationValues } from "~/forms/schemas";
import { useApiForm, type ApiForm } from "~/forms/useApiForm";
import { useApi } from "~/providers/SessionProvider";

import { useStartSession } from "./useStartSession";

export function useResetConfirmationForm(email: string): ApiForm<ResetConfirmationValues> {
  const api = useApi();
  const startSession = useStartSession();
  return useApiForm<ResetConfirmationValues>({
    schema: resetConfirmationSchema,
    defaultValues: { resetCode: "", password: "" },
    errorFields: {
      invalid_reset_code: "resetCode",
      password_too_short: "password",
      password_too_long: "password",
    },
    async sendValues(values) {
      await startSession(api.POST("/auth/password-reset/confirm", { body: { email, ...values } }));
      showToast("🔑", "Your password has been changed.");
    },
  });
}
