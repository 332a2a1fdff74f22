export const STAGE_LOOKS = {
    qualify: { icon: 'funnel', tone: 'secondary' },
    discover: { icon: 'compass', tone: 'blue' },
    propose: { icon: 'document-text', tone: 'indigo' },
    negotiate: { icon: 'swap-horizontal', tone: 'warning' },
    closed_won: { icon: 'trophy', tone: 'success' },
    closed_lost: { icon: 'close-circle', tone: 'error' },
};

/** How each kind of `dealHealth` is drawn. The pressing ones give their card a stripe. */
export const HEALTH_LOOKS = {
    overdue: { icon: 'alarm', tone: 'error', stripe: 'error' },
    quiet: { icon: 'moon', tone: 'warning', stripe: 'warning' },
    step_overdue: { icon: 'flag', tone: 'warning', stripe: 'warning' },
    no_contact: { icon: 'person-remove', tone: 'warning' },
    no_next_step: { icon: 'alert-circle', tone: 'warning' },
    one_contact: { icon: 'person', tone: 'warning' },
};
