/** How this device puts the app on its Home Screen; nothing, where it is there already. */
export const installSteps = (): 'safari' | 'menu' | undefined => undefined;
