import { getFailureCode, type FailureCode } from "@aux-populi/api";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from "react-hook-form";
import { Keyboard } from "react-native";
import Toast from "react-native-toast-message";
import type { ZodType } from "zod";

import { getCodeMessage, showFailureToast } from "~/api/failureMessages";

interface ApiFormOptions<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** The field that shows each error code. Any other failure is a toast with Retry. */
  errorFields: Partial<Record<FailureCode, Path<Values>>>;
  sendValues: (values: Values) => Promise<void>;
}

export interface ApiForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isSubmitting: boolean;
  /** Validates and sends the current values, unless a submission is in progress. */
  submitForm: () => void;
}

export function useApiForm<Values extends FieldValues>({
  schema,
  defaultValues,
  errorFields,
  sendValues,
}: ApiFormOptions<Values>): ApiForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const mutation = useMutation({ mutationFn: sendValues, gcTime: 0 });

  // A Retry that outlived the form would send values that the host has discarded.
  const hideFailureToast = useEffectEvent(() => {
    if (mutation.isError) Toast.hide();
  });
  useEffect(() => () => hideFailureToast(), []);

  function showFailure(error: Error): void {
    const code = getFailureCode(error);
    const field = errorFields[code];
    if (field) form.setError(field, { message: getCodeMessage(code) }, { shouldFocus: true });
    else showFailureToast(error, submitForm);
  }

  function submitForm(): void {
    if (mutation.isPending) return;
    void form.handleSubmit((values) => {
      Keyboard.dismiss();
      // The Retry of an earlier failure must not outlive this attempt.
      Toast.hide();
      mutation.mutate(values, { onError: showFailure });
    })();
  }

  return { form, isSubmitting: mutation.isPending, submitForm };
}
