export const queryKeys = {
  /** Also the prefix of every key that holds data of the signed-in host. */
  account: ["account"],
  openRoom: ["account", "openRoom"],
  /** The prefix of every key that holds data of the linked library. */
  library: ["library"],
  musicAccess: ["musicAccess"],
  musicLink: ["musicLink"],
  passOffer: ["passOffer"],
} as const;
