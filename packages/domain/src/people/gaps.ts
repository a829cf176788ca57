/** The time between leaving an organization and returning. Both dates are still days employed. */
export interface Gap {
  leftOn: string;
  returnedOn: string;
}

export function gapOn(gaps: Gap[], date: string): Gap | undefined {
  return gaps.find(({ leftOn, returnedOn }) => leftOn < date && date < returnedOn);
}
