import "./styles.css";

import { StrictMode } from "react";
import { createRoot } from "react-dom/client";

import { App } from "./App";

const container = document.getElementById("root");
if (!container) throw new Error("mount app: element #root is missing");

createRoot(container).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
