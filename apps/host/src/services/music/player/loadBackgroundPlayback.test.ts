import { requireOptionalNativeModule } from "expo";
import { AppRegistry } from "react-native";

import { loadBackgroundPlayback } from "./loadBackgroundPlayback";

jest.mock("expo", () => ({ requireOptionalNativeModule: jest.fn() }));

const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

function installNativeModule() {
  const nativeModule = {
    startHeadlessTask: jest.fn(),
    finishHeadlessTask: jest.fn(),
    addListener: jest.fn(),
  };
  jest.mocked(requireOptionalNativeModule).mockReturnValue(nativeModule);
  return nativeModule;
}

it("returns undefined on a platform without the native module", () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(loadBackgroundPlayback()).toBeUndefined();
});

it("enables timers by starting the headless task that it registered", () => {
  const nativeModule = installNativeModule();

  loadBackgroundPlayback()?.setTimersEnabled(true);

  const [expectedTaskKey] = registerHeadlessTask.mock.calls[0];
  expect(nativeModule.startHeadlessTask).toHaveBeenCalledWith(expectedTaskKey);
});

it("disables timers by finishing the headless task", () => {
  const nativeModule = installNativeModule();

  loadBackgroundPlayback()?.setTimersEnabled(false);

  expect(nativeModule.finishHeadlessTask).toHaveBeenCalledTimes(1);
});
