import type { ReactElement } from "react";

import { EmailField } from "~/forms/EmailField";
import { PasswordField } from "~/forms/PasswordField";
import type { CredentialValues } from "~/forms/schemas";
import type { ApiForm } from "~/forms/useApiForm";

interface CredentialFieldsProps extends Omit<ApiForm<CredentialValues>, "isSubmitting"> {
  isNewAccount?: boolean;
}

export function CredentialFields(props: CredentialFieldsProps): ReactElement {
  const { form, submitForm, isNewAccount } = props;
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        isNew={isNewAccount}
        onSubmitEditing={submitForm}
      />
    </>
  );
}
