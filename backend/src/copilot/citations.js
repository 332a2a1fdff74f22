// The prompt gives each record a ref such as "R3", and the model cites it as [R3] or [R3, R7].

const CITATION = / ?[[【](?:ref:? *)?R\d+(?: *[,;–-] *R\d+)*[\]】](?:\([^()\s]*\))?/g;
const UNFINISHED_CITATION = / ?[[【][R\d,; ]{0,40}$/;

/**
 * Takes the citations out of a reply. Gives its `text`, and as `sources` the cited records that
 * were in the prompt, in the order of their first mention.
 */
export const readCitations = (reply, sourcesByRef) => {
    const refs = (reply.match(CITATION) ?? []).flatMap(citation => citation.match(/R\d+/g));
    return {
        text: reply.replace(CITATION, '').replace(UNFINISHED_CITATION, '').trim(),
        sources: [...new Set(refs)].flatMap(ref => sourcesByRef.get(ref) ?? []),
    };
};
