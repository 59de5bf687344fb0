import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { IconButton } from "~/components/shared";

import { FormField, type FormFieldProps } from "./FormField";

interface PasswordFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** Lets the password manager suggest a password instead of filling one in. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      hint={isNew ? "At least 8 characters." : undefined}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          tone="muted"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          accessibilityLabel={isVisible ? "Hide password" : "Show password"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
