import { type CollectionItem, type RecordPage } from '@/model/collections';
import { convertToPoints } from '@/model/pointColumns';
import { getNameKey } from '@/model/pointNames';
import type { ProjectContents } from '@/model/projectContents';

import type { BackupEntry } from './backupFormat';

type ListKey = Exclude<keyof ProjectContents, 'project' | 'records'>;
type RecordLists = { [Key in ListKey]: ProjectContents[Key][number][] };

/** Groups valid entries by project, and checks the rules that span entries. */
export class ProjectCollector {
  readonly projects: (RecordLists & Pick<ProjectContents, 'project' | 'records'>)[] = [];
  private readonly recordKeys = new Set<string>();
  private readonly pointIds = new Set<string>();
  private readonly pointNameKeys = new Set<string>();

  /** Returns false if `entry` repeats an id or a point name, or does not follow its project. */
  addEntry(entry: Exclude<BackupEntry, { type: 'end' }>): boolean {
    switch (entry.type) {
      case 'project':
        this.projects.push({
          project: entry.value,
          points: [],
          notes: [],
          calculations: [],
          datasets: [],
        });
        this.pointIds.clear();
        this.pointNameKeys.clear();
        return addUniqueKey(this.recordKeys, `projects/${entry.value.id}`);
      case 'points':
        return convertToPoints(entry.value).every(
          (point) =>
            addUniqueKey(this.pointIds, point.id) &&
            addUniqueKey(this.pointNameKeys, getNameKey(point.name)) &&
            this.appendRecord('points', point),
        );
      case 'records':
        return this.addRecordPage(entry.value);
      case 'note':
        return this.addRecord('notes', entry.value);
      case 'calculation':
        return this.addRecord('calculations', entry.value);
      case 'dataset':
        return this.addRecord('datasets', { ...entry.value, ...entry.payload });
    }
  }

  private addRecordPage({ collection, items }: RecordPage): boolean {
    const contents = this.projects.at(-1);
    if (!contents) return false;
    const { project, records } = contents;
    const previousItems: readonly CollectionItem[] = records?.[collection] ?? [];
    contents.records = { ...records, [collection]: previousItems.concat(items) };
    return items.every(({ id }) =>
      addUniqueKey(this.recordKeys, `${collection}/${project.id}/${id}`),
    );
  }

  private addRecord<Key extends ListKey>(
    listKey: Key,
    record: ProjectContents[Key][number],
  ): boolean {
    return (
      addUniqueKey(this.recordKeys, `${listKey}/${record.id}`) && this.appendRecord(listKey, record)
    );
  }

  private appendRecord<Key extends ListKey>(
    listKey: Key,
    record: ProjectContents[Key][number],
  ): boolean {
    const contents = this.projects.at(-1);
    if (!contents || contents.project.id !== record.projectId) return false;
    const lists: RecordLists = contents;
    lists[listKey].push(record);
    return true;
  }
}

function addUniqueKey(keys: Set<string>, key: string): boolean {
  const previousSize = keys.size;
  return keys.add(key).size > previousSize;
}
