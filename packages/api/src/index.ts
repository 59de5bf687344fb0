export * from "./apiClient";
export * from "./RequestError";
export type * from "./schema.gen";
