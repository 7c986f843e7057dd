import type { Permission } from "@packages/platform/permission";

export function permissionOf(response: { granted: boolean; canAskAgain: boolean }): Permission {
  if (response.granted) return "granted";
  return response.canAskAgain ? "unasked" : "denied";
}
