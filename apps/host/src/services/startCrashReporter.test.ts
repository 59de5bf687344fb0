import * as Sentry from "@sentry/react-native";

import { sentryOptions, startCrashReporter } from "./startCrashReporter";

const privateValues = {
  accountId: "account-4f9a",
  email: "maya@example.com",
  deviceName: "Maya's iPhone",
  token: "session-token-value",
  libraryCredential: "enc:73656372657431",
  guestName: "Theodora",
};

/** Sends one error through the SDK to a transport in memory, and returns the serialized envelope. */
async function captureEnvelope(): Promise<string> {
  const { accountId, email, deviceName, token, libraryCredential, guestName } = privateValues;
  const send = jest.fn().mockResolvedValue({});
  Sentry.init({
    ...sentryOptions,
    dsn: "http://key@127.0.0.1/1",
    enableNative: false,
    defaultIntegrations: false,
    transport: () => ({ send, flush: () => Promise.resolve(true) }),
  });
  Sentry.addBreadcrumb({ category: "touch", message: `Kick ${guestName}` });
  Sentry.withScope((scope) => {
    scope.setUser({ id: accountId, email });
    scope.setContext("device", { name: deviceName, model: "iPhone15,2" });
    scope.setExtra("socketUrl", `/ws?room=K7MQ4X&token=${token}`);
    Sentry.captureException(
      new TypeError(`load /rest/stream?p=${libraryCredential} for ${guestName}`),
    );
  });
  await Sentry.getClient()?.flush();
  return JSON.stringify(send.mock.calls);
}

describe("startCrashReporter", () => {
  it("leaves Sentry uninitialized without a DSN", () => {
    startCrashReporter(undefined).reportError(new Error("dropped"));

    expect(Sentry.getClient()).toBeUndefined();
  });
});

describe("a crash report", () => {
  afterEach(() => Sentry.getCurrentScope().setClient(undefined));

  it("has the error's type and the device's model", async () => {
    const actual = await captureEnvelope();

    expect(actual).toContain('"type":"TypeError"');
    expect(actual).toContain("iPhone15,2");
  });

  it.each(Object.entries(privateValues))("has no %s", async (_, privateValue) => {
    const actual = await captureEnvelope();

    expect(actual).not.toContain(privateValue);
  });
});
