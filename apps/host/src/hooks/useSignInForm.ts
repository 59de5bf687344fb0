import { signInSchema, type CredentialValues } from "~/forms/schemas";
import { useApiForm, type ApiForm } from "~/forms/useApiForm";
import { useApi } from "~/providers/SessionProvider";

import { useStartSession } from "./useStartSession";

export function useSignInForm(): ApiForm<CredentialValues> {
  const api = useApi();
  const startSession = useStartSession();
  return useApiForm<CredentialValues>({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    errorFields: { invalid_email: "email" },
    sendValues: (body) => startSession(api.POST("/auth/login", { body })),
  });
}
