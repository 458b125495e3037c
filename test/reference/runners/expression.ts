export { runCase } from './entry';
