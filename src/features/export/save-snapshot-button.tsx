export function SaveSnapshotButton(_props: { snapshot: import('@/db/schema').Snapshot }): null {
  return null;
}
