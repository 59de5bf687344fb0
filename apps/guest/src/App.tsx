import { lazy, type ReactElement, Suspense } from "react";
import { Route, Switch } from "wouter";

import { ErrorBoundary } from "./components/shared/ErrorBoundary";
import { GuestPage } from "./pages/GuestPage";
import { JoinPage } from "./pages/JoinPage";
import { parseRoomCode } from "./roomCode";

const DisplayPage = lazy(() => import("./pages/DisplayPage"));
const PosterPage = lazy(() => import("./pages/PosterPage"));

export function App(): ReactElement {
  return (
    <ErrorBoundary>
      <Suspense>
        <Switch>
          <Route path="/r/:code/display">
            {({ code }) => <DisplayPage code={parseRoomCode(code)} />}
          </Route>
          <Route path="/r/:code/poster">
            {({ code }) => <PosterPage code={parseRoomCode(code)} />}
          </Route>
          <Route path="/r/:code">
            {({ code }) => <GuestPage key={code} code={parseRoomCode(code)} />}
          </Route>
          <Route>
            <JoinPage initialCode="" />
          </Route>
        </Switch>
      </Suspense>
    </ErrorBoundary>
  );
}
