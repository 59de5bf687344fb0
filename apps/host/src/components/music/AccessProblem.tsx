import type { ReactElement } from "react";

import { Button, EmptyState } from "~/components/shared";
import { useForgetLibrary } from "~/hooks/useForgetLibrary";
import type { MusicAccessQuery } from "~/hooks/useMusicAccess";
import { useRetryableMutation } from "~/hooks/useRetryableMutation";

import { LinkMusicLayout } from "./LinkMusicLayout";

const problems = {
  noSubscription: {
    emoji: "💳",
    title: "This account can't play music.",
    message: "Rooms need an active music subscription. Renew yours or link another account.",
  },
  unreachable: {
    emoji: "📡",
    title: "Your library isn't answering.",
    message: "Check that it's running and that this phone is on the right network.",
  },
};

interface AccessProblemProps {
  problem: keyof typeof problems;
  query: MusicAccessQuery;
}

export function AccessProblem({ problem, query }: AccessProblemProps): ReactElement {
  const forgetLibrary = useForgetLibrary();
  const unlink = useRetryableMutation(async () => {
    await forgetLibrary();
    await query.recheckAccess();
  });
  return (
    <LinkMusicLayout
      footer={
        <>
          <Button title="Retry" isBusy={query.isChecking} onPress={query.recheckAccess} />
          <Button title="Link another library" variant="text" onPress={() => unlink.mutate()} />
        </>
      }
    >
      <EmptyState {...problems[problem]} />
    </LinkMusicLayout>
  );
}
