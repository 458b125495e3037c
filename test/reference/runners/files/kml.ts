export { countContents as runFile } from '../../../support/importFile';
