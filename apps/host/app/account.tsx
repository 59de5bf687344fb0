import type { ReactElement } from "react";

import { DeleteAccountRow } from "~/components/account/DeleteAccountRow";
import { MusicLinkRow } from "~/components/account/MusicLinkRow";
import { SignOutRow } from "~/components/account/SignOutRow";
import { AppVersion } from "~/components/app/AppVersion";
import { PassStatusRow } from "~/components/pass/PassStatusRow";
import { Header, Screen, Section } from "~/components/shared";
import { useGoBack } from "~/hooks/useGoBack";

export default function AccountScreen(): ReactElement {
  const goBack = useGoBack("/");
  return (
    <Screen header={<Header title="Account" onBack={goBack} />} contentClassName="gap-6 pt-3">
      <Section title="Plan">
        <PassStatusRow />
      </Section>
      <Section title="Music">
        <MusicLinkRow />
      </Section>
      <Section title="Your data">
        <SignOutRow />
        <DeleteAccountRow />
      </Section>
      <AppVersion />
    </Screen>
  );
}
