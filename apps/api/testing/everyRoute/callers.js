// The groups of callers that the areas' expectations name.
export const leaders = ['owner', 'admin'];
export const managers = [...leaders, 'manager'];
export const hr = [...leaders, 'hr'];
export const managersAndHr = [...managers, 'hr'];
export const accountants = [...leaders, 'accountant'];
export const members = [...managersAndHr, 'accountant', 'employee', 'colleague'];
export const signedIn = [...members, 'outsider', 'invited', 'removed'];
export const anyone = [...signedIn, 'nobody', 'kiosk'];
/** The person whose records these are. `colleague` has the same role. */
export const self = ['employee'];
