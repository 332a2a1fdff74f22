export const KIND_LOOKS = {
    companies: { icon: 'business', tone: 'blue' },
    contacts: { icon: 'people', tone: 'indigo' },
    opportunities: { icon: 'briefcase', tone: 'success' },
    notes: { icon: 'document-text', tone: 'warning' },
};

export const OUTCOME_LOOKS = {
    created: { caption: 'Created', tone: 'success' },
    updated: { caption: 'Updated', tone: 'blue' },
    unchanged: { caption: 'Unchanged', tone: 'secondary' },
    refused: { caption: 'Refused', tone: 'error' },
};
