export const kiosks = {
  errors: { kiosk_only: 'تسجيل حضورك وانصرافك يكون من جهاز الحضور.' },
} as const;
