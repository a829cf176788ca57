// A phone runs one copy of the app, so there is nobody to take turns with or to hear from.

export const inOneTab = <Result>(_name: string, work: () => Promise<Result>): Promise<Result> =>
  work();

export const onOtherTabWrite: (listener: (key: string) => void) => void = () => undefined;
