export const stops = () => [['payroll'], ['payslips']];
