import { defaultThemeName } from "@aux-populi/theme";
import clsx from "clsx";
import { type ReactElement, useState } from "react";
import { useLocation } from "wouter";

import { JoinForm } from "../components/join/JoinForm";
import { BrandedScreen } from "../components/shared/BrandedScreen";
import { useDocumentTheme } from "../hooks/useDocumentTheme";
import { useDocumentTitle } from "../hooks/useDocumentTitle";
import { useRoomPreview } from "../hooks/useRoomPreview";

const maxShortNameLength = 20;

interface JoinPageProps {
  initialCode: string;
  onJoined?: () => void;
}

export function JoinPage({ initialCode, onJoined }: JoinPageProps): ReactElement {
  const [, navigate] = useLocation();
  const [code, setCode] = useState(initialCode);
  const { preview, failureCode } = useRoomPreview(code);
  useDocumentTheme(preview?.theme ?? defaultThemeName);
  useDocumentTitle(preview?.name);
  const title = preview?.name ?? "Pick the music";

  function enterRoom(): void {
    navigate(`/r/${code}`, { replace: true });
    onJoined?.();
  }

  return (
    <BrandedScreen footnote="Everything here is erased when the party ends.">
      <div className="mx-auto grid w-full max-w-md grid-cols-1 gap-5 xs:gap-10 desktop:max-w-5xl desktop:grid-cols-[minmax(0,1fr)_28rem] desktop:items-center desktop:gap-16">
        <div>
          <p className="eyebrow">{preview ? "You're invited to" : "Pass the aux"}</p>
          <h1
            className={clsx(
              "display-type mb-2 mt-1 break-words desktop:mb-4 desktop:text-[4rem] desktop:leading-none",
              title.length > maxShortNameLength
                ? "text-heading xs:text-title"
                : "text-title xs:text-hero",
            )}
          >
            <bdi>{title}</bdi>
          </h1>
          <p className="text-detail xs:text-body desktop:text-action">
            Request songs and vote for what&apos;s next. <br className="hidden xs:inline" />
            No app, no account.
          </p>
        </div>
        <div className="desktop:rounded-artwork desktop:bg-background/70 desktop:p-8 desktop:ring-1 desktop:ring-text/10">
          <JoinForm
            code={code}
            isRoomMissing={failureCode === "room_not_found"}
            onCodeChange={setCode}
            onJoined={enterRoom}
          />
        </div>
      </div>
    </BrandedScreen>
  );
}
