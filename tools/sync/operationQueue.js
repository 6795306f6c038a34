import sortBy from 'lodash/sortBy';

/** The write-ahead log: one key of `keyValueStore` for each operation, mirrored in memory. */
export const openOperationQueue = async (keyValueStore, userId) => {
  const keyPrefix = `boothlight/${userId}/operations/`;
  const getKey = (operation) => keyPrefix + operation.sequence;
  const operationsById = new Map();
  const operationsByRecord = new Map();
  let lastSequence = 0;

  const indexOperation = (operation) => {
    operationsById.set(operation.id, operation);
    const recordOperations = operationsByRecord.get(operation.entityId) ?? new Map();
    operationsByRecord.set(operation.entityId, recordOperations.set(operation.id, operation));
    lastSequence = Math.max(lastSequence, operation.sequence);
  };

  const listOperations = () => [...operationsById.values()];

  const rebuildIndexes = (operations) => {
    operationsById.clear();
    operationsByRecord.clear();
    sortBy(operations, 'sequence').forEach(indexOperation);
  };

  const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = keys.length > 0 ? await keyValueStore.multiGet(keys) : [];
  rebuildIndexes(entries.map(([, value]) => JSON.parse(value)));

  const storeOperations = async (operations) => {
    if (operations.length > 0) {
      await keyValueStore.multiSet(operations.map((item) => [getKey(item), JSON.stringify(item)]));
      operations.forEach(indexOperation);
    }
  };

  const prependOperations = async (operations) => {
    const firstSequence = (listOperations()[0]?.sequence ?? 0) - operations.length;
    await storeOperations(
      operations.map((operation, index) => ({ ...operation, sequence: firstSequence + index })),
    );
    rebuildIndexes(listOperations());
  };

  const removeOperations = async (operations) => {
    if (operations.length > 0) {
      await keyValueStore.multiRemove(operations.map(getKey));
    }
    for (const { id, entityId } of operations) {
      operationsById.delete(id);
      operationsByRecord.get(entityId)?.delete(id);
      if (operationsByRecord.get(entityId)?.size === 0) {
        operationsByRecord.delete(entityId);
      }
    }
  };

  return {
    appendOperation: (operation) => storeOperations([{ ...operation, sequence: lastSequence + 1 }]),
    prependOperations,
    storeOperations,
    removeOperations,
    listOperations,
    listRecordOperations: (entity, entityId) =>
      [...(operationsByRecord.get(entityId)?.values() ?? [])].filter(
        (operation) => operation.entity === entity,
      ),
    listRecordIds: () => [...operationsByRecord.keys()],
  };
};
