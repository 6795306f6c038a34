// The cache keeps the slideshow playing without a network. Its bounds keep memory flat.
const MAX_ENTRY_COUNT = 60;
const MAX_BYTE_COUNT = 80e6;
const DOWNLOAD_TIMEOUT_MS = 60000;

/** Resolves to `readBody(response)`, or rejects after `timeoutMs`. */
export const fetchWithTimeout = async (url, timeoutMs, readBody) => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await readBody(await fetch(url, { signal: controller.signal }));
  } finally {
    clearTimeout(timer);
  }
};

export const createMediaCache = (baseUrl) => {
  // Capture id to `{url, type, size}`, oldest download first.
  const entries = new Map();

  const deleteEntry = (id) => {
    URL.revokeObjectURL(entries.get(id).url);
    entries.delete(id);
  };

  const isOverLimit = () =>
    entries.size > MAX_ENTRY_COUNT ||
    [...entries.values()].reduce((total, { size }) => total + size, 0) > MAX_BYTE_COUNT;

  return {
    getEntry: (id) => entries.get(id),

    /** Resolves to whether the capture is now cached. No id of `pinnedIds` is evicted. */
    downloadEntry: async (id, pinnedIds) => {
      const blob = await fetchWithTimeout(
        `${baseUrl}/captures/${id}/media`,
        DOWNLOAD_TIMEOUT_MS,
        (response) => (response.ok ? response.blob() : null),
      ).catch(() => null);
      if (!blob) {
        return false;
      }
      entries.set(id, { url: URL.createObjectURL(blob), type: blob.type, size: blob.size });
      for (const cachedId of entries.keys()) {
        if (isOverLimit() && !pinnedIds.includes(cachedId)) {
          deleteEntry(cachedId);
        }
      }
      return true;
    },

    retainEntries: (ids) =>
      [...entries.keys()].filter((id) => !ids.includes(id)).forEach(deleteEntry),
  };
};
