export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;

export const formatByteSize = (byteCount) => {
  if (byteCount < 1e6) {
    return `${Math.ceil(byteCount / 1e3)} KB`;
  }
  const [unitBytes, unitName] = byteCount < 1e9 ? [1e6, 'MB'] : [1e9, 'GB'];
  return `${Number((byteCount / unitBytes).toFixed(1))} ${unitName}`;
};

export const joinDetails = (...details) => details.filter(Boolean).join(' · ');

export const joinLines = (...lines) => lines.filter(Boolean).join('\n');
