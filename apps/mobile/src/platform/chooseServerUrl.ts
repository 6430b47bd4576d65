const DEVELOPMENT_PORT = 3000;

interface Build {
  isDevelopment: boolean;
  configuredUrl?: string;
  /** Where the development server runs, as `host:port`. */
  bundlerHost?: string;
}

/** Empty when the build has no server that it may talk to: a release never uses plain HTTP. */
export function chooseServerUrl({ isDevelopment, configuredUrl, bundlerHost }: Build): string {
  const url = configuredUrl?.trim().replace(/\/+$/, "") ?? "";
  if (!isDevelopment) return url.startsWith("https://") ? url : "";
  return url || `http://${bundlerHost?.replace(/:\d+$/, "") ?? "localhost"}:${DEVELOPMENT_PORT}`;
}
