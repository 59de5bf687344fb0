import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { AuthScreen } from "~/components/auth/AuthScreen";
import { CredentialFields } from "~/components/auth/CredentialFields";
import { Banner, Button } from "~/components/shared";
import { useGoBack } from "~/hooks/useGoBack";
import { useSignInForm } from "~/hooks/useSignInForm";
import { useSession } from "~/providers/SessionProvider";

export default function SignInScreen(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack("/welcome");
  const isExpired = useSession((state) => state.status === "expired");
  const { form, isSubmitting, submitForm } = useSignInForm();

  return (
    <AuthScreen
      title="Welcome back."
      message="Sign in to host your next room."
      onBack={goBack}
      actions={
        <>
          <Button title="Sign in" isBusy={isSubmitting} onPress={submitForm} />
          <Button
            title="Forgot your password?"
            variant="text"
            isCompact
            onPress={() => router.navigate("/reset-password")}
          />
        </>
      }
    >
      {isExpired && (
        <Banner icon="time-outline" message="Your session has expired. Sign in again." />
      )}
      <CredentialFields form={form} submitForm={submitForm} />
    </AuthScreen>
  );
}
