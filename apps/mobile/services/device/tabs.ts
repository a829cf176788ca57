// A phone runs one copy of the app, so there is nobody to take turns with or to hear from.

export const inOneTab = (_name: string, work: () => Promise<void>): Promise<void> => work();

export const onOtherTabWrite: (listener: (key: string) => void) => void = () => undefined;
