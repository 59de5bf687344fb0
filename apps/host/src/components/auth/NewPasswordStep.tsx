import type { ReactElement } from "react";

import { Button } from "~/components/shared";
import { FormField } from "~/forms/FormField";
import { PasswordField } from "~/forms/PasswordField";
import { useResetConfirmationForm } from "~/hooks/useResetConfirmationForm";

import { AuthScreen } from "./AuthScreen";

interface NewPasswordStepProps {
  email: string;
  isResending: boolean;
  onResend: () => void;
  onBack: () => void;
}

export function NewPasswordStep(props: NewPasswordStepProps): ReactElement {
  const { email, isResending, onResend, onBack } = props;
  const { form, isSubmitting, submitForm } = useResetConfirmationForm(email);

  return (
    <AuthScreen
      title="Check your inbox."
      message={`If ${email} has an account, a code is on its way.`}
      onBack={onBack}
      actions={
        <>
          <Button title="Save and sign in" isBusy={isSubmitting} onPress={submitForm} />
          <Button
            title="Send a new code"
            variant="text"
            isCompact
            isBusy={isResending}
            onPress={onResend}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="resetCode"
        label="6-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
    </AuthScreen>
  );
}
