import { BLOCKS } from './blocks.js';
import { writePassages } from './passages.js';

export default {
    beforeDelete: { documents: (context, document) => () => writePassages(context, document, '') },
    unindexed: { [BLOCKS]: ['passages', 'postings'] },
};
