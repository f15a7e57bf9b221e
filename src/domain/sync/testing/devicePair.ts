import { FakeSyncServer } from "./FakeSyncServer";
import { TestDevice } from "./TestDevice";

export const FILES = { "Main.java": "main", "Util.java": "util" };

export async function syncDevicesInOrder(...devices) {
  for (const device of devices) await device.runSync();
}

/** Returns two devices that have both synced the project "Lab", which holds `FILES`. */
export async function createDevicePair() {
  const server = new FakeSyncServer();
  const phone = new TestDevice("phone", server);
  const tablet = new TestDevice("tablet", server);
  const projectId = phone.createProject("Lab", FILES);
  await syncDevicesInOrder(phone, tablet);

  async function expectSyncedContents(expectedContents) {
    await syncDevicesInOrder(phone, tablet, phone, tablet);
    expect(phone.getContents()).toEqual(expectedContents);
    expect(tablet.getContents()).toEqual(expectedContents);
  }

  async function expectSyncedSettings(expectedSettings) {
    await syncDevicesInOrder(phone, tablet, phone, tablet);
    expect(phone.getProject(projectId)).toMatchObject(expectedSettings);
    expect(tablet.getProject(projectId)).toMatchObject(expectedSettings);
  }

  return { server, phone, tablet, projectId, expectSyncedContents, expectSyncedSettings };
}
