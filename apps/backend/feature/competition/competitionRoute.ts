import { type CompetitionId, competitionIdSchema } from "@packages/domain/competition/ids";
import { userIdSchema } from "@packages/domain/live/ids";
import { taskIdSchema, taskSchema } from "@packages/domain/task/task";
import { taskOnDayOf } from "@packages/domain/task/taskDay";
import { HOUR_MS, SECOND_MS } from "@packages/domain/time/durations";
import { joinSchema, newCompetitionSchema } from "@packages/types/competition";
import { afterSchema, draftSchema } from "@packages/types/messenger";
import { Hono } from "hono";
import { createMiddleware } from "hono/factory";
import * as z from "zod";

import { type Auth, bearerToken } from "../../middleware/auth";
import type { RateLimiter } from "../../middleware/rateLimit";
import { limitBody, validate } from "../../middleware/validate";
import type { CompetitionRepository } from "./competitionRepository";
import { type Membership, notFound, requireOrganiser } from "./membership";
import type { MessageRepository } from "./messageRepository";
import { POSTS } from "./messengerSession";
import type { Results } from "./results";
import type { TaskRepository } from "./taskRepository";

const CREATIONS = { name: "createCompetition", max: 20, windowMs: HOUR_MS };
const PUBLICATIONS = { name: "publishTask", max: 200, windowMs: HOUR_MS };
const WRONG_CODES = { name: "joinCompetition", max: 20, windowMs: HOUR_MS };
export const MAX_BODY_BYTES = 64 * 1024;

const taskParam = validate("param", z.object({ taskId: taskIdSchema }));
const userParam = validate("param", z.object({ userId: userIdSchema }));
const pilotParams = validate("param", z.object({ taskId: taskIdSchema, userId: userIdSchema }));
const afterQuery = z.object({ after: z.coerce.number().pipe(afterSchema).default(0) });
const waitQuery = z.object({ waitSec: z.coerce.number().min(0).max(60).optional() });

type Parts = {
  auth: Auth;
  limiter: RateLimiter;
  competitions: CompetitionRepository;
  tasks: TaskRepository;
  messages: MessageRepository;
  results: Results;
  now: () => number;
};

type AsMember = { Variables: { id: CompetitionId; membership: Membership } };

/** Everything under one competition. The first step turns away all but its members. */
function membersRoute({ auth, limiter, competitions, tasks, messages, results, now }: Parts) {
  const organisersOnly = createMiddleware<AsMember>((c, next) => {
    requireOrganiser(c.var.membership);
    return next();
  });

  return new Hono<AsMember>()
    .use(async (c, next) => {
      const user = await auth.userOf(bearerToken(c));
      const id = competitionIdSchema.safeParse(c.req.param("competitionId")).data;
      if (!id) throw notFound("competition");
      c.set("membership", await competitions.membership(id, user.id));
      c.set("id", id);
      await next();
    })
    .get("/", async (c) => c.json(await competitions.find(c.var.id)))
    .get("/members", async (c) => c.json(await competitions.members(c.var.id)))
    .get("/members/:userId/live", userParam, async (c) =>
      c.json({ token: await competitions.liveTokenOf(c.var.id, c.req.valid("param").userId) }),
    )
    .delete("/members/:userId", organisersOnly, userParam, async (c) => {
      await competitions.removePilot(c.var.id, c.req.valid("param").userId);
      return c.body(null, 204);
    })
    .delete("/membership", async (c) => {
      await competitions.leave(c.var.membership);
      return c.body(null, 204);
    })
    .put("/organisers/:userId", organisersOnly, userParam, async (c) => {
      await competitions.addOrganiser(c.var.id, c.req.valid("param").userId);
      return c.body(null, 204);
    })
    .post("/tasks", organisersOnly, validate("json", taskSchema), async (c) => {
      await limiter.spend(PUBLICATIONS, c.var.membership.userId, c);
      const task = { ...taskOnDayOf(c.req.valid("json"), now()), anyDay: false };
      await tasks.publish(c.var.id, task);
      return c.json(task, 201);
    })
    .delete("/tasks/:taskId", organisersOnly, taskParam, async (c) => {
      await tasks.withdraw(c.var.id, c.req.valid("param").taskId);
      return c.body(null, 204);
    })
    .put("/tasks/:taskId/trackless/:userId", pilotParams, async (c) => {
      const { id, membership } = c.var;
      const { taskId, userId } = c.req.valid("param");
      if (userId !== membership.userId) requireOrganiser(membership);
      await Promise.all([tasks.require(id, taskId), competitions.membership(id, userId)]);
      await tasks.markTrackless(taskId, userId);
      return c.body(null, 204);
    })
    .get("/tasks/:taskId/results", taskParam, validate("query", waitQuery), async (c) => {
      const published = await tasks.require(c.var.id, c.req.valid("param").taskId);
      const { waitSec } = c.req.valid("query");
      return c.json(await results.read(published, waitSec && waitSec * SECOND_MS));
    })
    .get("/messages", validate("query", afterQuery), async (c) =>
      c.json(await messages.after(c.var.id, c.req.valid("query").after, c.var.membership)),
    )
    .post("/messages", validate("json", draftSchema), async (c) => {
      await limiter.spend(POSTS, c.var.membership.userId, c);
      return c.json({ id: await messages.post(c.var.membership, c.req.valid("json")) }, 201);
    });
}

export function createCompetitionRoute(parts: Parts): Hono {
  const { auth, limiter, competitions } = parts;
  const { requireUser } = auth;
  return new Hono()
    .use("/competitions/*", limitBody(MAX_BODY_BYTES), (c, next) => {
      c.header("Cache-Control", "no-store");
      return next();
    })
    .get("/competitions", requireUser, async (c) => {
      const found = (await competitions.idsOf(c.var.user.id)).map(competitions.find);
      return c.json((await Promise.all(found)).filter(Boolean));
    })
    .post("/competitions", requireUser, validate("json", newCompetitionSchema), async (c) => {
      await limiter.spend(CREATIONS, c.var.user.id, c);
      const id = await competitions.create(c.var.user.id, c.req.valid("json"));
      return c.json(await competitions.find(id), 201);
    })
    .post("/competitions/join", requireUser, validate("json", joinSchema), async (c) => {
      const { user } = c.var;
      await limiter.spend(WRONG_CODES, user.id, c);
      const id = await competitions.join(user.id, c.req.valid("json").code);
      await limiter.refund(WRONG_CODES, user.id);
      return c.json(await competitions.find(id));
    })
    .route("/competitions/:competitionId", membersRoute(parts));
}
