import { fileURLToPath } from "node:url";

/** A file that ships with the server, by its path from the project's root. */
export const shippedPath = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
