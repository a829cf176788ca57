export const stops = () => [['kiosks', 'Set up a kiosk']];
