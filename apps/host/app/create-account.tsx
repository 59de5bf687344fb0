import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { AuthScreen } from "~/components/auth/AuthScreen";
import { CredentialFields } from "~/components/auth/CredentialFields";
import { Button } from "~/components/shared";
import { useCreateAccountForm } from "~/hooks/useCreateAccountForm";
import { useGoBack } from "~/hooks/useGoBack";

export default function CreateAccountScreen(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack("/welcome");
  const { form, isSubmitting, submitForm } = useCreateAccountForm();

  return (
    <AuthScreen
      title="Take the aux."
      message="Only you need an account. Your guests just scan a code."
      onBack={goBack}
      actions={
        <>
          <Button title="Create account" isBusy={isSubmitting} onPress={submitForm} />
          <Button
            title="I already have an account"
            variant="text"
            isCompact
            onPress={() => router.replace("/sign-in")}
          />
        </>
      }
    >
      <CredentialFields form={form} submitForm={submitForm} isNewAccount />
    </AuthScreen>
  );
}
