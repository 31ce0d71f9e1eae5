/** The form in which hosts are stored and compared: "www." names the same store. */
export function getStoreHost(url: URL): string {
  return url.host.replace(/^www\./, '');
}
