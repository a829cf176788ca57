export const stops = () => [['payroll', 'Process'], ['payslips']];
