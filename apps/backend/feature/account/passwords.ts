import { createHash } from "node:crypto";

import { compareSync, hashSync } from "bcryptjs";

const BCRYPT_COST = 10;

/** bcrypt reads only 72 bytes, so it is given a digest. Keyboards differ in how they send "é". */
function digest(password: string): string {
  return createHash("sha256").update(password.normalize("NFKC")).digest("base64");
}

/** Each takes about a tenth of a second, so the server runs them on worker threads. */
export const passwordJobs = {
  hash: (password: string) => hashSync(digest(password), BCRYPT_COST),
  matches: (password: string, hash: string) => compareSync(digest(password), hash),
};
