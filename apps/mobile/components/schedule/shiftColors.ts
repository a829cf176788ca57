import { gradients } from '@/constants/theme';

const { blue, teal, amber, cyan, green, violet, red } = gradients;
const colors = [blue, teal, amber, violet, green, red, cyan].map(([color]) => color);
/** A shift that has been deleted, on the days that it was worked. */
const slate = '#475569';

/** A shift's colour as a fill that the theme's text passes on, in both themes. */
export const fillOf = (color: string) => `${color}4D`;

/** Gives each shift a colour by its place in the list. */
export function shiftColors(shifts: { id: string }[] = []): (shiftId: string) => string {
  const byId = new Map(shifts.map(({ id }, place) => [id, colors[place % colors.length]]));
  return (shiftId) => byId.get(shiftId) ?? slate;
}
