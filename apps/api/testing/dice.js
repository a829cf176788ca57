export { createDice } from '../standIn/dice';
