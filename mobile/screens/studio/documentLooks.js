import { DOCUMENT_KIND_LABELS, formatFileSize, isImageSource, joinFacts } from '@tackline/domain';

export const KIND_LOOKS = {
    source: { icon: 'document-attach', tone: 'blue', plural: 'Sources' },
    podcast: { icon: 'mic', tone: 'purple', plural: 'Podcasts' },
    white_paper: { icon: 'reader', tone: 'indigo', plural: 'White papers' },
    blog: { icon: 'newspaper', tone: 'success', plural: 'Blogs' },
    outreach: { icon: 'mail', tone: 'warning', plural: 'Outreach' },
    account_plan: { icon: 'map', tone: 'indigo', plural: 'Account plans' },
    poc: { icon: 'flask', tone: 'success', plural: 'POCs' },
};

export const KIND_FILTERS = Object.fromEntries(
    Object.entries(KIND_LOOKS).map(([kind, { plural }]) => [kind, plural]),
);

export const tileOf = document => {
    const { icon, tone } = KIND_LOOKS[document.kind];
    return { icon: isImageSource(document) ? 'image' : icon, tone };
};

/** "PDF · 2.4 MB" for a source, and the kind for anything else. */
export const describeDocument = document =>
    document.fileExtension
        ? joinFacts(document.fileExtension.toUpperCase(), formatFileSize(document.fileSize))
        : DOCUMENT_KIND_LABELS[document.kind];

export const describeProgress = job => {
    const { done, total } = job?.progress ?? {};
    if (!total) {
        return 'Reading the sources…';
    }
    return done < total ? `Writing section ${done + 1} of ${total}…` : 'Saving…';
};
