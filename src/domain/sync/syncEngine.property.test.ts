import fc from "fast-check";

import { FakeSyncServer } from "./testing/FakeSyncServer";
import { TestDevice } from "./testing/TestDevice";

const PROPERTY_OPTIONS = { seed: 20260101, numRuns: 300 };
const HOUR_MS = 3_600_000;
const PATHS = ["Main.java", "Util.java", "notes.txt"];
const NAMES = ["Alpha", "Beta", "Gamma"];

jest.setTimeout(60_000);

class InjectedFault extends Error {}

const indexArbitrary = fc.nat({ max: 5 });
const actionArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 6, arbitrary: fc.constant("editFile") },
    { weight: 2, arbitrary: fc.constantFrom("createProject", "renameFile", "deleteFile") },
    { weight: 1, arbitrary: fc.constant("setMainFile") },
    { weight: 2, arbitrary: fc.constantFrom("deleteProject", "renameProject", "setClock") },
  ),
  projectIndex: indexArbitrary,
  path: fc.constantFrom(...PATHS),
  newPath: fc.constantFrom(...PATHS),
  name: fc.constantFrom(...NAMES),
  clockSkewHours: fc.integer({ min: -10_000, max: 10_000 }),
});

const deviceIndexArbitrary = fc.nat({ max: 2 });
const stepArbitrary = fc.record({
  deviceIndex: deviceIndexArbitrary,
  actions: fc.array(actionArbitrary, { maxLength: 3 }),
  /** What happens at the I/O step `eventIndex` of the sync that follows the actions. */
  event: fc.constantFrom("none", "none", "crash", "typing", "otherDeviceSyncs"),
  eventIndex: fc.nat({ max: 10 }),
  eventAction: actionArbitrary,
  dropsResponse: fc.boolean(),
  serverEvent: fc.oneof(
    { weight: 12, arbitrary: fc.constant("none") },
    { weight: 3, arbitrary: fc.constantFrom("backup", "restore", "deleteCopy") },
  ),
});

/** Every edit appends a unique line, which must survive unless a user deletes a file that has it. */
class Simulation {
  server = new FakeSyncServer();
  devices = ["a", "b", "c"].map((name) => new TestDevice(name, this.server));
  expectedLines = new Set();
  lineCount = 0;
  backup = this.server.createBackup();

  createLine() {
    this.lineCount += 1;
    this.expectedLines.add(`line ${this.lineCount}`);
    return `line ${this.lineCount}`;
  }

  discardLines(files) {
    for (const line of getLines(files)) this.expectedLines.delete(line);
  }

  performAction(device, { kind, projectIndex, path, newPath, name, clockSkewHours }) {
    const snapshots = [...device.snapshots.values()];
    const isNameFree = !(name in device.getContents());
    if (kind === "setClock") device.clockSkewMs = clockSkewHours * HOUR_MS;
    if ((kind === "createProject" || snapshots.length === 0) && isNameFree) {
      device.createProject(name, { [path]: this.createLine() });
      return;
    }
    const { project, files } = snapshots[projectIndex % snapshots.length];
    const file = device.findFile(project.id, path);
    if (kind === "editFile") {
      const line = this.createLine();
      device.writeFile(project.id, path, file ? `${file.content}\n${line}` : line);
    } else if (kind === "renameFile" && file && !device.findFile(project.id, newPath)) {
      device.renameFile(project.id, path, newPath);
    } else if (kind === "deleteFile" && file) {
      this.discardLines([file]);
      device.deleteFile(project.id, path);
    } else if (kind === "setMainFile" && file && path.endsWith(".java")) {
      device.updateProject(project.id, { mainFile: path });
    } else if (kind === "deleteProject") {
      this.discardLines(files);
      device.deleteProject(project.id);
    } else if (kind === "renameProject" && isNameFree) {
      device.updateProject(project.id, { name });
    }
  }

  async runStep({ deviceIndex, actions, event, eventIndex, eventAction, dropsResponse }) {
    const device = this.devices[deviceIndex];
    for (const action of actions) this.performAction(device, action);

    let stepIndex = -1;
    device.beforeStep = async (stepName) => {
      stepIndex += 1;
      if (stepName === "uploadResponse" && dropsResponse) throw new InjectedFault();
      if (stepIndex !== eventIndex) return;
      if (event === "typing") this.performAction(device, eventAction);
      if (event === "otherDeviceSyncs") {
        const otherDevice = this.devices[(deviceIndex + 1) % this.devices.length];
        this.performAction(otherDevice, eventAction);
        await otherDevice.runSync();
      }
      if (event === "crash") {
        device.restartApp();
        throw new InjectedFault();
      }
    };
    await device.runSync().catch((error) => {
      if (!(error instanceof InjectedFault)) throw error;
    });
    device.beforeStep = async () => {};
  }

  applyServerEvent(serverEvent) {
    if (serverEvent === "backup") this.backup = this.server.createBackup();
    if (serverEvent === "restore") this.server.restoreBackup(this.backup);
    if (serverEvent === "deleteCopy") this.server.deleteCopy();
  }

  /** The first round uploads every device's changes, and the second distributes them. */
  async syncAllDevices() {
    for (const device of [...this.devices, ...this.devices, ...this.devices])
      await device.runSync();
  }
}

function getLines(files) {
  return files.flatMap((file) => file.content.split("\n"));
}

async function runSimulation(steps) {
  const simulation = new Simulation();
  for (const step of steps) {
    await simulation.runStep(step);
    simulation.applyServerEvent(step.serverEvent);
  }
  await simulation.syncAllDevices();
  return simulation;
}

function assertAfterRandomSteps(assertInvariant) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: "max" });
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => assertInvariant(await runSimulation(steps))),
    PROPERTY_OPTIONS,
  );
}

describe("three devices with random edits, deletions, clock skew and faults", () => {
  it("converge on the same projects", () =>
    assertAfterRandomSteps(({ devices: [first, ...others] }) => {
      for (const device of others) expect(device.getContents()).toEqual(first.getContents());
    }));

  it("lose no edit", () =>
    assertAfterRandomSteps(({ devices, expectedLines }) => {
      const files = [...devices[0].snapshots.values()].flatMap((snapshot) => snapshot.files);
      expect(getLines(files)).toEqual(expect.arrayContaining([...expectedLines]));
    }));

  it("leave no mainFile that names a missing file", () =>
    assertAfterRandomSteps(({ devices }) => {
      for (const { project, files } of devices[0].snapshots.values()) {
        expect(["", ...files.map((file) => file.path)]).toContain(project.mainFile);
      }
    }));

  it("leave a server copy from which a new device gets every project", () =>
    assertAfterRandomSteps(async ({ devices, server }) => {
      const newDevice = new TestDevice("new", server);
      await newDevice.runSync();
      expect(newDevice.getContents()).toEqual(devices[0].getContents());
    }));

  it("create no conflict copy when each device pulls before it edits", () =>
    fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 30, size: "max" }), async (steps) => {
        const simulation = new Simulation();
        for (const step of steps) {
          await simulation.devices[step.deviceIndex].runSync();
          // One action changes one project, so it reaches the server even if the response is dropped.
          await simulation.runStep({ ...step, actions: [step.eventAction], event: "none" });
        }
        await simulation.syncAllDevices();
        expect(Object.keys(simulation.devices[0].getContents()).join()).not.toContain("other");
      }),
      PROPERTY_OPTIONS,
    ));
});
