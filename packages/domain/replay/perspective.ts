import { RADIANS_PER_DEGREE } from "../geo/sphere";

/** In units of the scene's radius, from its middle. */
export type ScenePoint = { readonly east: number; readonly north: number; readonly up: number };
export type ScreenPoint = { readonly x: number; readonly y: number };

export type Orbit = {
  /** The direction looked in. */
  readonly headingDeg: number;
  /** 0 looks level, 90 straight down. */
  readonly tiltDeg: number;
  readonly zoom: number;
  readonly focus: ScenePoint;
};

export type Projection = (east: number, north: number, up: number) => ScreenPoint;

/** Zooming lengthens the lens and never moves the eye, so nothing gets behind it. */
const EYE_DISTANCE = 4;

/** `radiusDp` is how large the scene's radius looks at the focus, before zooming. */
export function projection(orbit: Orbit, middle: ScreenPoint, radiusDp: number): Projection {
  const sinHeading = Math.sin(orbit.headingDeg * RADIANS_PER_DEGREE);
  const cosHeading = Math.cos(orbit.headingDeg * RADIANS_PER_DEGREE);
  const sinTilt = Math.sin(orbit.tiltDeg * RADIANS_PER_DEGREE);
  const cosTilt = Math.cos(orbit.tiltDeg * RADIANS_PER_DEGREE);
  const lens = radiusDp * orbit.zoom * EYE_DISTANCE;
  const { focus } = orbit;

  return (east, north, up) => {
    const right = (east - focus.east) * cosHeading - (north - focus.north) * sinHeading;
    const ahead = (east - focus.east) * sinHeading + (north - focus.north) * cosHeading;
    const above = up - focus.up;
    const scale = lens / (EYE_DISTANCE + ahead * cosTilt - above * sinTilt);
    return {
      x: middle.x + right * scale,
      y: middle.y - (ahead * sinTilt + above * cosTilt) * scale,
    };
  };
}
