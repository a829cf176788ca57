export interface TileFigure {
  figure?: string | number;
  /** What the figure counts, or what in it needs attention. */
  caption?: string;
}
