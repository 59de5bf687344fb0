/** Every key under `account` holds data of the signed-in host. */
export const queryKeys = {
  account: ["account"],
  openRoom: ["account", "openRoom"],
  musicLink: ["musicLink"],
  passOffer: ["passOffer"],
} as const;
