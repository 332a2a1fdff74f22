import { MINUTE_MS } from '@tackline/domain';

/** The emulator fires no schedule, so this process runs them. Gives a function that stops them. */
export const runSchedules = services => {
    const timers = Object.values(services.registry.schedules).map(({ minutes, run }) =>
        setInterval(() => run(services).catch(console.error), minutes * MINUTE_MS),
    );
    return () => timers.forEach(clearInterval);
};
