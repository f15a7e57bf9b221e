import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { router } from "expo-router";
import { Linking } from "react-native";

import { joinSync } from "../../state/sync/syncActions";
import { JoinScreen } from "./JoinScreen";

jest.mock("expo-router", () => ({ router: { dismissTo: jest.fn() } }));
jest.mock("expo-camera", () => ({
  CameraView: jest.fn(() => null),
  PermissionStatus: { UNDETERMINED: "undetermined" },
  useCameraPermissions: jest.fn(),
}));
jest.mock("../../state/sync/syncActions", () => ({ joinSync: jest.fn() }));
jest.mock("../../state/sync/syncStates", () => ({ isSyncEnabled: () => false }));
jest.mock("../../ui/haptics");
jest.mock("../../ui/Icon", () => ({ Icon: () => null }));

const requestPermission = jest.fn(async () => {});

function renderWithPermission(status, canAskAgain = true) {
  const permission = { status, granted: status === "granted", canAskAgain };
  useCameraPermissions.mockReturnValue([permission, requestPermission, jest.fn()]);
  render(<JoinScreen />);
}

function getCameraProps() {
  return CameraView.mock.lastCall[0];
}

async function scanCode(data) {
  await act(async () => getCameraProps().onBarcodeScanned({ data }));
}

beforeEach(() => {
  jest.clearAllMocks();
  joinSync.mockResolvedValue(null);
});

it("asks for the camera only when the user chooses it", () => {
  renderWithPermission("undetermined");
  expect(requestPermission).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole("button", { name: "Use camera" }));
  expect(requestPermission).toHaveBeenCalled();
});

it("opens the system settings when the permission cannot be requested again", () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  renderWithPermission("denied", false);
  fireEvent.press(screen.getByRole("button", { name: "Open settings" }));
  expect(openSettings).toHaveBeenCalled();
});

it("offers typing when the camera fails to start", () => {
  renderWithPermission("granted");
  act(() => getCameraProps().onMountError());
  fireEvent.press(screen.getByRole("button", { name: "Type the code" }));
  expect(screen.getByLabelText("Sync code")).toBeOnTheScreen();
});

it("shows the sync status after a scan", async () => {
  renderWithPermission("granted");
  await scanCode("CODE");
  expect(router.dismissTo).toHaveBeenCalledWith("/sync");
});

it("joins once although the camera reports a code in every frame", async () => {
  renderWithPermission("granted");
  await scanCode("CODE");
  await scanCode("CODE");
  expect(joinSync.mock.calls).toEqual([["CODE"]]);
});

it("says that a foreign QR code is not a sync code", async () => {
  joinSync.mockResolvedValue("invalidCharacter");
  renderWithPermission("granted");
  await scanCode("a menu");
  expect(screen.getByText("That QR code is not a Demitasse sync code.")).toBeOnTheScreen();
});
