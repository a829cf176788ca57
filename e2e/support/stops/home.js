export const stops = () => [['', 'Menu'], ['bell']];
