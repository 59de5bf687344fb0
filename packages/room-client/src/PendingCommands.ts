import { RequestError, requestTimeoutMs, type Acknowledgment, type Command } from "@aux-populi/api";

interface PendingCommand {
  command: Command;
  resolve: (acknowledgment: Acknowledgment) => void;
  reject: (error: RequestError) => void;
  timer: ReturnType<typeof setTimeout>;
}

/** The commands that were sent and are not yet acknowledged. */
export class PendingCommands {
  private readonly entries = new Map<string, PendingCommand>();

  waitForAcknowledgment(command: Command): Promise<Acknowledgment> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const message = `send command: type=${command.type}: no acknowledgment after ${requestTimeoutMs} ms`;
        this.removeEntry(command.commandId)?.reject(new RequestError("timeout", message));
      }, requestTimeoutMs);
      this.entries.set(command.commandId, { command, resolve, reject, timer });
    });
  }

  settleCommand(acknowledgment: Acknowledgment): void {
    const { commandId, error } = acknowledgment;
    const entry = this.removeEntry(commandId);
    if (error) entry?.reject(new RequestError(error.code, error.message));
    else entry?.resolve(acknowledgment);
  }

  /** Returns the commands in the order in which they were sent. */
  listCommands(): Command[] {
    return [...this.entries.values()].map((entry) => entry.command);
  }

  rejectAll(error: RequestError): void {
    for (const { commandId } of this.listCommands()) this.removeEntry(commandId)?.reject(error);
  }

  private removeEntry(commandId: string): PendingCommand | undefined {
    const entry = this.entries.get(commandId);
    clearTimeout(entry?.timer);
    this.entries.delete(commandId);
    return entry;
  }
}
