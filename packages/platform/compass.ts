export type CompassPort = {
  /**
   * Reports where the top of the screen points, in degrees from true north, until the function
   * that it returns is called. A device without a compass never reports.
   */
  watch: (onHeading: (deg: number) => void) => () => void;
};
