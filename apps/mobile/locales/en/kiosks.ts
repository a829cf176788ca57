export const kiosks = {
  errors: { kiosk_only: 'You check in and out at the kiosk.' },
} as const;
