export { describeRawFile as runFile } from '../../../support/rawFiles/describeRawFile';
