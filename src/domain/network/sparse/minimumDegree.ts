import type { Job } from '@/core/job';

const OPERATIONS_PER_STEP = 20_000;

/**
 * A fill-reducing elimination order: always the node with the fewest neighbours (Tinney and Walker,
 * 1967). It consumes `neighbours`. Null when the factor would have over `maxEdgeCount` edges.
 */
export function* orderByMinimumDegree(
  neighbours: Set<number>[],
  maxEdgeCount: number,
): Job<number[] | null> {
  const order: number[] = [];
  const isEliminated = new Uint8Array(neighbours.length);
  // A node is queued again whenever its degree changes, and its outdated entries are skipped.
  const buckets: number[][] = [];
  const bucketOffsets = new Int32Array(neighbours.length);
  let minDegree = 0;
  const enqueueNode = (node: number): void => {
    const degree = neighbours[node].size;
    (buckets[degree] ??= []).push(node);
    if (degree < minDegree) minDegree = degree;
  };
  neighbours.forEach((_, node) => enqueueNode(node));
  const eliminateNode = (node: number): void => {
    const clique = [...neighbours[node]];
    for (const member of clique) {
      const adjacent = neighbours[member];
      adjacent.delete(node);
      for (let index = 0; index < clique.length; index++)
        if (clique[index] !== member) adjacent.add(clique[index]);
      enqueueNode(member);
    }
    neighbours[node].clear();
    isEliminated[node] = 1;
    order.push(node);
  };

  let [edgeCount, operationCount] = [0, 0];
  while (order.length < neighbours.length) {
    while (bucketOffsets[minDegree] >= (buckets[minDegree]?.length ?? 0)) minDegree++;
    const node = buckets[minDegree][bucketOffsets[minDegree]++];
    if (isEliminated[node] || neighbours[node].size !== minDegree) continue;
    edgeCount += minDegree;
    if (edgeCount + minDegree ** 2 / 2 > maxEdgeCount) return null;
    operationCount += minDegree ** 2;
    eliminateNode(node);
    if (operationCount < OPERATIONS_PER_STEP) continue;
    operationCount = 0;
    yield order.length / neighbours.length;
  }
  return order;
}
