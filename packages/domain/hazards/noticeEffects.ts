import { inForce, restricts } from "../airspace/applyNotices";
import { CANCELLATION, type Notice } from "../airspace/readNotices";
import { obstaclesOf } from "../obstacle/noticeObstacles";
import type { Obstacle } from "../obstacle/obstacle";

export function noticedObstacles(notices: readonly Notice[]): Obstacle[] {
  return inForce(notices).flatMap(obstaclesOf);
}

/** The notices that neither activate an area nor place an obstacle, and are the pilot's to read. */
export function withoutEffect(notices: readonly Notice[]): Notice[] {
  return inForce(notices).filter(
    (notice) =>
      notice.code !== CANCELLATION && !restricts(notice) && obstaclesOf(notice).length === 0,
  );
}
