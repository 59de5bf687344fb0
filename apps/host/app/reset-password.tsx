import { useState, type ReactElement } from "react";

import { AuthScreen } from "~/components/auth/AuthScreen";
import { NewPasswordStep } from "~/components/auth/NewPasswordStep";
import { Button, showToast } from "~/components/shared";
import { EmailField } from "~/forms/EmailField";
import { useGoBack } from "~/hooks/useGoBack";
import { useResetRequestForm } from "~/hooks/useResetRequestForm";

export default function ResetPasswordScreen(): ReactElement {
  const goBack = useGoBack("/sign-in");
  const [recipient, setRecipient] = useState<string | null>(null);
  const { form, isSubmitting, submitForm } = useResetRequestForm((email) => {
    if (recipient) showToast("📬", "A new code is on its way.");
    setRecipient(email);
  });

  if (recipient) {
    return (
      <NewPasswordStep
        email={recipient}
        isResending={isSubmitting}
        onResend={submitForm}
        onBack={() => setRecipient(null)}
      />
    );
  }
  return (
    <AuthScreen
      title="Reset your password."
      message="Enter your account's email and we'll send you a 6-digit code."
      onBack={goBack}
      actions={<Button title="Send code" isBusy={isSubmitting} onPress={submitForm} />}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </AuthScreen>
  );
}
