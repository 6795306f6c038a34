export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

export const formatByteSize = (byteCount) =>
  byteCount >= 1e9
    ? `${Number((byteCount / 1e9).toFixed(1))} GB`
    : `${Math.ceil(byteCount / 1e6)} MB`;

export const joinDetails = (...details) => details.filter(Boolean).join(' · ');
