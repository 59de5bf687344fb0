import { createApiClient } from "@aux-populi/api";

export const api = createApiClient({ baseUrl: window.location.origin });
