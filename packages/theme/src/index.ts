export * from "./logo";
export * from "./metrics";
export * from "./palettes";
