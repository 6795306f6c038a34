const IPP_PORT = 631;
const DEFAULT_PATH = '/ipp/print';
const MAX_PORT = 65535;
const ADDRESS_PATTERN =
  /^(?:(ipps?|https?):\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[!-~]*)?$/i;

/** Returns the IPP URL for a host name, an IP address or a URL, or null if `text` is none. */
export const parsePrinterAddress = (text) => {
  const [, scheme = 'ipp', host, port = IPP_PORT, path = '/'] =
    ADDRESS_PATTERN.exec(text.trim()) ?? [];
  if (!host || Number(port) > MAX_PORT) {
    return null;
  }
  const isSecure = scheme.toLowerCase().endsWith('s');
  return `${isSecure ? 'ipps' : 'ipp'}://${host}:${port}${path === '/' ? DEFAULT_PATH : path}`;
};

export const getHttpUrl = (ippUrl) => ippUrl.replace(/^ipp/, 'http');

/**
 * Returns `{name, url}` for each resolved DNS-SD service. The IPv4 address is preferred, because
 * older Android versions do not resolve ".local" names.
 */
export const listDiscoveredPrinters = (services) =>
  services
    .filter(({ port }) => port)
    .map(({ name, host, ipv4, port, txt }) => ({
      name,
      url: parsePrinterAddress(`${ipv4[0] ?? host}:${port}/${txt?.rp ?? ''}`),
    }))
    .filter(({ url }) => url);
