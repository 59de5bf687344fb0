import { type ReactElement, useState } from "react";

import { useSongSearch } from "../../hooks/useSongSearch";
import { Button } from "../shared/Button";
import { EmptyState } from "../shared/EmptyState";
import { SkeletonRows } from "../shared/SkeletonRows";
import { OwnRequests } from "./OwnRequests";
import { RequestLimitHeader } from "./RequestLimitHeader";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";

export function SearchPanel({ onClose }: { onClose: () => void }): ReactElement {
  const [input, setInput] = useState("");
  const { outcome, isStale, retrySearch } = useSongSearch(input);
  const resultCount = outcome.status === "loaded" ? outcome.response.results.length : null;

  return (
    <section aria-label="Search & Request" aria-busy={isStale}>
      <SearchField value={input} isSearching={isStale} onChange={setInput} onClose={onClose} />
      <RequestLimitHeader title={outcome.status === "idle" ? "Your requests" : "Results"} />
      <p role="status" className="sr-only">
        {resultCount !== null && `Songs found: ${resultCount}`}
        {outcome.status === "failed" && "The search failed."}
      </p>
      {outcome.status === "idle" && <OwnRequests />}
      {outcome.status === "loading" && <SkeletonRows label="Searching" />}
      {outcome.status === "loaded" && (
        <SearchResults term={outcome.term} response={outcome.response} />
      )}
      {outcome.status === "offline" && (
        <EmptyState
          emoji="📡"
          title="No connection."
          description="We'll search as soon as you're back online."
        />
      )}
      {outcome.status === "failed" && (
        <EmptyState
          emoji="💫"
          title="Search didn't go through."
          description="The host's library didn't answer."
        >
          <Button variant="outlined" size="small" className="px-8" onClick={retrySearch}>
            Retry
          </Button>
        </EmptyState>
      )}
    </section>
  );
}
