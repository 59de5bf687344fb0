import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { FormField, type FormFieldProps } from "./FormField";

export function EmailField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, "label">,
): ReactElement {
  return (
    <FormField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
      {...props}
    />
  );
}
