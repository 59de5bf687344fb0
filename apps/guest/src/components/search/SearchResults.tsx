import type { SearchResponse } from "@aux-populi/api";
import { isolateText } from "@aux-populi/room-client";
import { memo, type ReactElement, useDeferredValue } from "react";
import { IoCloudOffline } from "react-icons/io5";

import { EmptyState } from "../shared/EmptyState";
import { Notice } from "../shared/Notice";
import { SearchResultRow } from "./SearchResultRow";

interface SearchResultsProps {
  term: string;
  response: SearchResponse;
}

export const SearchResults = memo(function SearchResults({
  term,
  response,
}: SearchResultsProps): ReactElement {
  // Rendering 50 rows then yields to keystrokes.
  const results = useDeferredValue(response.results, []);
  return (
    <>
      {response.isLimited && (
        <div className="my-2 text-detail">
          <Notice
            icon={IoCloudOffline}
            title="Results are limited."
            detail="The host is offline, so these are songs the room has already seen."
          />
        </div>
      )}
      {response.results.length === 0 ? (
        <EmptyState
          emoji="🔍"
          title="No songs found."
          description={`Nothing matches “${isolateText(term)}”. Try another title or artist.`}
        />
      ) : (
        <ul aria-label="Results">
          {results.map((result) => (
            <li key={result.catalogId}>
              <SearchResultRow result={result} />
            </li>
          ))}
        </ul>
      )}
    </>
  );
});
