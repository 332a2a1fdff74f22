export { chunk } from '@tackline/domain';
