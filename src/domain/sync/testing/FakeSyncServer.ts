const PAGE_SIZE = 3;

/** The sync API's semantics in memory and in plaintext. Pages are small so that tests cross them. */
export class FakeSyncServer {
  requestCount = 0;
  uploads = [];
  private epochCount = 0;
  private epoch = null;
  private revision = 0;
  private records = new Map();

  async fetchChanges(cursor) {
    this.requestCount += 1;
    const since = cursor.epoch === this.epoch ? cursor.revision : 0;
    const changedRecords = [...this.records.values()]
      .filter((record) => record.revision > since)
      .sort((first, second) => first.revision - second.revision);
    const page = changedRecords.slice(0, PAGE_SIZE);
    const hasMore = changedRecords.length > PAGE_SIZE;
    return {
      cursor: { epoch: this.epoch, revision: hasMore ? page.at(-1).revision : this.revision },
      hasMore,
      projects: page.filter((record) => record.commit),
      fileContents: page.filter((record) => !record.commit).map((record) => record.content),
    };
  }

  async uploadProject(epoch, upload) {
    this.requestCount += 1;
    const { projectId, baseRevision, commit, files, deletedFileIds } = upload;
    const storedRevision = this.records.get(projectId)?.revision ?? 0;
    if (epoch !== this.epoch || baseRevision !== storedRevision) return null;

    this.uploads.push(upload);
    this.epoch ??= this.createEpoch();
    const previousRevision = this.revision;
    for (const id of deletedFileIds) this.records.delete(id);
    for (const record of [...files, { id: projectId, commit }]) {
      this.revision += 1;
      this.records.set(record.id, { ...record, revision: this.revision });
    }
    return { epoch: this.epoch, previousRevision, revision: this.revision };
  }

  createBackup() {
    return { revision: this.revision, records: new Map(this.records) };
  }

  restoreBackup({ revision, records }) {
    this.epoch = this.createEpoch();
    this.revision = revision;
    this.records = new Map(records);
  }

  deleteCopy() {
    this.epoch = null;
    this.revision = 0;
    this.records.clear();
  }

  private createEpoch() {
    this.epochCount += 1;
    return `epoch-${this.epochCount}`;
  }
}
