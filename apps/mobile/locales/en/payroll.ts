export const payroll = {} as const;
