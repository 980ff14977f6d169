/**
 * Every string that the page's objects can still reach. The engine's compiled code and
 * its caches are left out, as no script can read or clear them.
 */
export async function reachableStrings({ context, page }) {
  const inspector = await context.newCDPSession(page);
  const chunks = [];
  inspector.on('HeapProfiler.addHeapSnapshotChunk', ({ chunk }) =>
    chunks.push(chunk),
  );
  await inspector.send('HeapProfiler.takeHeapSnapshot');
  await inspector.detach();

  const {
    snapshot: { meta },
    nodes,
    edges,
    strings,
  } = JSON.parse(chunks.join(''));
  const typeOf = node => meta.node_types[0][nodes[node]];
  const edgeCount = node =>
    nodes[node + meta.node_fields.indexOf('edge_count')];
  const firstEdge = new Map();
  for (
    let node = 0, edge = 0;
    node < nodes.length;
    node += meta.node_fields.length
  ) {
    firstEdge.set(node, edge);
    edge += edgeCount(node) * 3;
  }

  const reached = new Set([0]);
  for (const node of reached) {
    for (
      let at = 0, edge = firstEdge.get(node);
      at < edgeCount(node);
      at++, edge += 3
    ) {
      const target = edges[edge + 2];
      if (
        meta.edge_types[0][edges[edge]] !== 'weak' &&
        typeOf(target) !== 'code'
      ) {
        reached.add(target);
      }
    }
  }
  return [...reached]
    .filter(node => typeOf(node) === 'string')
    .map(node => strings[nodes[node + 1]])
    .join('\n');
}
