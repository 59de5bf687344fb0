export type { CloseReason } from "./closeReason";
export * from "./formatting";
export * from "./optimisticVotes";
export * from "./RoomClient";
export { createRoomState, type RoomState } from "./roomState";
export type { ConnectionStatus, RoomStore, RoomStoreState } from "./roomStore";
export * from "./selectors";
export * from "./timing";
