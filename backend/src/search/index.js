import { BLOCKS } from './blocks.js';
import { writePassages } from './passages.js';
import { search } from './search.js';

export default {
    callables: { search },
    beforeDelete: { documents: (context, document) => () => writePassages(context, document, '') },
    unindexed: { [BLOCKS]: ['passages', 'postings'] },
};
