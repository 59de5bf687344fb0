import { useState } from "react";
import { z } from "zod";

import { useApiForm, type ApiForm } from "~/forms/useApiForm";
import { useServices } from "~/providers/ServicesProvider";
import { MusicError, type MusicErrorCode } from "~/services/music/MusicError";

import type { MusicAccessQuery } from "./useMusicAccess";

const libraryLoginSchema = z.object({
  address: z.string().regex(/\S/, "Enter your server's address."),
  username: z.string().regex(/\S/, "Enter your username."),
  password: z.string().min(1, "Enter your password."),
  /** The address for which the host accepted an unencrypted sign-in. */
  consentedAddress: z.string(),
});

type LibraryLoginValues = z.infer<typeof libraryLoginSchema>;

const fieldErrors: Partial<Record<MusicErrorCode, [keyof LibraryLoginValues, string]>> = {
  invalid_address: ["address", "Enter an address like music.example.com or 192.168.1.20:4533."],
  network: ["address", "Nothing answers at this address. Check it, and that you're on its Wi-Fi."],
  not_music_server: ["address", "This isn't a music server. Check the port and the path."],
  rejected: ["address", "This server turned the sign-in down. Check its Subsonic settings."],
  unauthorized: ["password", "Wrong username or password."],
};

export interface LibraryLoginForm extends ApiForm<LibraryLoginValues> {
  isConsentRequested: boolean;
  acceptConsent: () => void;
  declineConsent: () => void;
}

export function useLibraryLoginForm(query: MusicAccessQuery): LibraryLoginForm {
  const { music } = useServices();
  const [isConsentRequested, setIsConsentRequested] = useState(false);
  const apiForm = useApiForm<LibraryLoginValues>({
    schema: libraryLoginSchema,
    defaultValues: {
      address: query.linkedServer?.address ?? "",
      username: query.linkedServer?.username ?? "",
      password: "",
      consentedAddress: "",
    },
    errorFields: {},
    async sendValues({ consentedAddress, ...login }) {
      const isInsecurePasswordAllowed = consentedAddress === login.address;
      await music
        .linkLibrary({ ...login, isInsecurePasswordAllowed })
        .then(query.recheckAccess, showLinkError);
    },
  });

  function showLinkError(error: unknown): void {
    if (!(error instanceof MusicError)) throw error;
    if (error.code === "consent_required") return setIsConsentRequested(true);
    const fieldError = fieldErrors[error.code];
    if (!fieldError) throw error;
    const [field, message] = fieldError;
    apiForm.form.setError(field, { message }, { shouldFocus: true });
  }

  function acceptConsent(): void {
    setIsConsentRequested(false);
    apiForm.form.setValue("consentedAddress", apiForm.form.getValues("address"));
    apiForm.submitForm();
  }

  return {
    ...apiForm,
    isConsentRequested,
    acceptConsent,
    declineConsent: () => setIsConsentRequested(false),
  };
}
