import { createAccountSchema, type CredentialValues } from "~/forms/schemas";
import { useApiForm, type ApiForm } from "~/forms/useApiForm";
import { useApi } from "~/providers/SessionProvider";

import { useStartSession } from "./useStartSession";

export function useCreateAccountForm(): ApiForm<CredentialValues> {
  const api = useApi();
  const startSession = useStartSession();
  return useApiForm<CredentialValues>({
    schema: createAccountSchema,
    defaultValues: { email: "", password: "" },
    errorFields: {
      invalid_email: "email",
      email_taken: "email",
      password_too_short: "password",
      password_too_long: "password",
    },
    sendValues: (body) => startSession(api.POST("/auth/register", { body })),
  });
}
