/** The figures that sum up a pipeline, by their key in `pipelineFigures`. */
export const HEADLINES = [
    { key: 'open', caption: 'Open', icon: 'podium', tone: 'blue' },
    { key: 'forecast', caption: 'Forecast', icon: 'trending-up', tone: 'purple' },
    { key: 'won', caption: 'Won this month', icon: 'trophy', tone: 'success' },
];
