export const QUICK_ACTION_LOOKS = {
    compose_outreach: { icon: 'create', tone: 'purple' },
    meeting_prep: { icon: 'calendar', tone: 'blue' },
    account_plan: { icon: 'map', tone: 'success' },
    find_buyers: { icon: 'people', tone: 'indigo' },
    poc: { icon: 'flask', tone: 'warning' },
};

export const PICKER_TITLES = {
    company: 'Choose a company',
    opportunity: 'Choose an opportunity',
    contact: 'Choose a contact',
};
