export const STAGE_LOOKS = {
    qualify: { icon: 'funnel', tone: 'secondary' },
    discover: { icon: 'compass', tone: 'blue' },
    propose: { icon: 'document-text', tone: 'indigo' },
    negotiate: { icon: 'swap-horizontal', tone: 'warning' },
    closed_won: { icon: 'trophy', tone: 'success' },
    closed_lost: { icon: 'close-circle', tone: 'error' },
};
