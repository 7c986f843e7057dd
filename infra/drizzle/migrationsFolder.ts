import { fileURLToPath } from "node:url";

/** The build copies the folder beside the bundled command, so this holds there too. */
export const migrationsFolder = fileURLToPath(new URL("./migrations", import.meta.url));
