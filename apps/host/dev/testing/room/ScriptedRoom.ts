import type { Battle, Command, ErrorCode, Room, Snapshot, Track } from "@aux-populi/api";
import { buildRoom, buildSnapshot, ScriptedServer } from "@aux-populi/room-client/src/test";

type CommandPayload<Type extends Command["type"]> =
  Extract<Command, { type: Type }> extends { payload: infer Payload } ? Payload : never;

/** A `ScriptedServer` that stores what the phone reports and acknowledges it. It selects nothing. */
export class ScriptedRoom extends ScriptedServer {
  room: Room;
  battle: Battle | undefined;
  /** While false, commands are recorded and neither applied nor acknowledged. */
  shouldRespond = true;
  getRejectionCode: (command: Command) => ErrorCode | undefined = () => undefined;

  constructor(
    public tracks: Track[],
    room: Partial<Room> = {},
  ) {
    super();
    const nowPlayingId = tracks.find((track) => track.status === "playing")?.id ?? null;
    this.room = buildRoom({ nowPlayingId, ...room });
    this.onCommand = (command) => {
      if (this.shouldRespond) void Promise.resolve().then(() => this.respondToCommand(command));
    };
  }

  getSnapshot(): Snapshot {
    return buildSnapshot({ room: this.room, tracks: this.tracks, battle: this.battle });
  }

  /** Stores the changes and sends them to the phone. */
  commitChanges(roomChanges: Partial<Room>, changedTracks: Track[] = []): void {
    const changedIds = changedTracks.map((track) => track.id);
    this.room = { ...this.room, ...roomChanges };
    this.tracks = [
      ...this.tracks.filter((track) => !changedIds.includes(track.id)),
      ...changedTracks.filter((track) => track.status !== "removed"),
    ];
    this.commitEvents({
      type: "request",
      payload: { room: this.room, tracks: changedTracks, battle: this.battle },
    });
  }

  getPayloads<Type extends Command["type"]>(type: Type): CommandPayload<Type>[] {
    return this.commands.flatMap((command) =>
      command.type === type && "payload" in command
        ? [command.payload as CommandPayload<Type>]
        : [],
    );
  }

  respondToCommand(command: Command): void {
    const code = this.getRejectionCode(command);
    if (!code) this.applyCommand(command);
    this.acknowledgeCommand(code ? { error: { code, message: code } } : {}, command);
  }

  private applyCommand(command: Command): void {
    if (command.type === "play" || command.type === "pause") {
      this.commitChanges({ isPlaying: command.type === "play" });
    } else if (command.type === "skip") {
      const { endedTrackId, startedTrackId = null } = command.payload;
      const changedTracks = this.tracks.flatMap((track): Track[] => {
        if (track.id === endedTrackId) return [{ ...track, status: "played" }];
        return track.id === startedTrackId ? [{ ...track, status: "playing" }] : [];
      });
      this.commitChanges(
        { nowPlayingId: startedTrackId, nextTrackId: null, positionMs: 0 },
        changedTracks,
      );
    }
  }
}
