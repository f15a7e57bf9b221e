export const DEV_API_PORT = 8000;

/** The dev API runs on the host that serves this bundle. */
export function getDevApiBaseUrl(bundlerHostname: string): string {
  // The API listens on IPv4 only, and "localhost" can resolve to ::1 first.
  const hostname = bundlerHostname === "localhost" ? "127.0.0.1" : bundlerHostname;
  return `http://${hostname}:${DEV_API_PORT}`;
}
