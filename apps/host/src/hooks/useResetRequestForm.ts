import { resetRequestSchema, type ResetRequestValues } from "~/forms/schemas";
import { useApiForm, type ApiForm } from "~/forms/useApiForm";
import { useApi } from "~/providers/SessionProvider";

export function useResetRequestForm(onSent: (email: string) => void): ApiForm<ResetRequestValues> {
  const api = useApi();
  return useApiForm<ResetRequestValues>({
    schema: resetRequestSchema,
    defaultValues: { email: "" },
    errorFields: { invalid_email: "email" },
    async sendValues(body) {
      await api.POST("/auth/password-reset", { body });
      onSent(body.email);
    },
  });
}
