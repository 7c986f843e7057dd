import type { Projection, ScenePoint, ScreenPoint } from "./perspective";
import type { Scene } from "./scene";
import type { Knot, Strand } from "./strands";

export type SceneStrand = {
  readonly kind: Strand["kind"];
  readonly knots: (ScenePoint & { color: string; hasHeight: boolean })[];
};

/** SVG path data, from back to front. */
export type SceneDrawing = {
  shadow: string;
  curtain: string;
  ribs: string;
  lines: Record<Strand["kind"], string>;
  colored: Map<string, string>;
};

const RIB_SPACING_DP = 6;

export function placeStrands(
  scene: Scene,
  strands: readonly Strand[],
  colorOf: (knot: Knot) => string,
): SceneStrand[] {
  return strands.map(({ kind, knots }) => ({
    kind,
    knots: knots.map((knot) => {
      const { east, north, up } = scene.place(knot, knot.heightM);
      return { east, north, up, color: colorOf(knot), hasHeight: knot.heightM !== null };
    }),
  }));
}

function text({ x, y }: ScreenPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Appends steps to a path, lifting the pen only where they do not join. */
function pen() {
  let data = "";
  let at = "";
  return {
    step(from: string, to: string) {
      data += from === at ? `L${to}` : `M${from}L${to}`;
      at = to;
    },
    data: () => data,
  };
}

export function drawScene(
  strands: readonly SceneStrand[],
  groundUp: number,
  project: Projection,
  size: { width: number; height: number },
): SceneDrawing {
  const shadow = pen();
  const lines = { flight: pen(), walk: pen(), ground: pen(), gap: pen() };
  const colored = new Map<string, ReturnType<typeof pen>>();
  let curtain = "";
  let ribs = "";

  for (const { kind, knots } of strands) {
    let before: { air: ScreenPoint; foot: ScreenPoint; hasHeight: boolean } | null = null;
    let rib: { x: number; air: string; foot: string } | null = null;
    for (const { east, north, up, color, hasHeight } of knots) {
      const from = before;
      const air = project(east, north, up);
      const foot = project(east, north, groundUp);
      before = { air, foot, hasHeight };
      if (!from) continue;
      const outOfSight =
        Math.max(air.x, from.air.x, foot.x) < 0 ||
        Math.min(air.x, from.air.x, foot.x) > size.width ||
        Math.max(foot.y, from.foot.y) < 0 ||
        Math.min(air.y, from.air.y) > size.height;
      const [airFrom, airTo] = outOfSight ? ["", ""] : [text(from.air), text(air)];
      const [footFrom, footTo] = outOfSight ? ["", ""] : [text(from.foot), text(foot)];
      if (!outOfSight && kind !== "gap") shadow.step(footFrom, footTo);
      if (outOfSight || !hasHeight || !from.hasHeight) {
        rib = null;
        continue;
      }
      lines[kind].step(airFrom, airTo);
      if (kind !== "flight") continue;

      const line = colored.get(color) ?? pen();
      colored.set(color, line);
      line.step(airFrom, airTo);

      rib ??= { x: from.foot.x, air: airFrom, foot: footFrom };
      if (Math.abs(foot.x - rib.x) < RIB_SPACING_DP) continue;
      // Every panel winds the same way, or overlapping panels would cancel each other out.
      curtain +=
        foot.x > rib.x
          ? `M${rib.air}L${airTo}L${footTo}L${rib.foot}Z`
          : `M${airTo}L${rib.air}L${rib.foot}L${footTo}Z`;
      ribs += `M${airTo}L${footTo}`;
      rib = { x: foot.x, air: airTo, foot: footTo };
    }
  }

  return {
    shadow: shadow.data(),
    curtain,
    ribs,
    lines: {
      flight: lines.flight.data(),
      walk: lines.walk.data(),
      ground: lines.ground.data(),
      gap: lines.gap.data(),
    },
    colored: new Map([...colored].map(([color, line]) => [color, line.data()])),
  };
}
