import {
  type Login,
  type PasswordChange,
  type ProfileChange,
  type Registration,
  signInSchema,
  userSchema,
} from "@packages/types/account";

import { api, ONE_TRY } from "./client";
import { ANONYMOUS } from "./credentials";
import { statusOf } from "./refusal";

async function login(server: string, details: Login) {
  const { data } = await api.post("/auth/login", details, { ...ANONYMOUS, baseURL: server });
  return signInSchema.parse(data);
}

export const accountApi = {
  login,

  async register(server: string, details: Registration) {
    try {
      const { data } = await api.post("/auth/register", details, { ...ANONYMOUS, baseURL: server });
      return signInSchema.parse(data);
    } catch (error) {
      if (statusOf(error) !== 409) throw error;
      // The account may be the pilot's own, from a try whose reply was lost.
      return login(server, details).catch(() => Promise.reject(error));
    }
  },

  changeProfile: async (change: ProfileChange) =>
    userSchema.parse((await api.patch("/account", change)).data),

  renewLink: async () => userSchema.parse((await api.post("/account/link", {})).data),

  // These two end the token that they are sent with, so a repeat would be refused.
  changePassword: async (change: PasswordChange) =>
    signInSchema.parse((await api.post("/account/password", change, ONE_TRY)).data),

  remove: (password: string) => api.delete("/account", { ...ONE_TRY, data: { password } }),
};
