import { countOf, formatCount, joinFacts } from '@tackline/domain';
import { ListCard, Pill, WaitingPill } from '../../components';

export const COUNT_TONES = { sent: 'blue', replied: 'success', bounced: 'error' };

export const describeCadence = ({ steps, counts }) =>
    joinFacts(
        `${countOf(steps.length, 'step')} over ${countOf(steps[steps.length - 1].dayOffset + 1, 'day')}`,
        `${formatCount(counts?.enrolled ?? 0)} enrolled`,
    );

const CadenceRow = ({ cadence, ...props }) => (
    <ListCard
        icon="layers"
        tone="indigo"
        title={cadence.name}
        subtitle={describeCadence(cadence)}
        pills={
            <>
                {Object.entries(COUNT_TONES).map(([name, tone]) => (
                    <Pill
                        key={name}
                        text={`${formatCount(cadence.counts?.[name] ?? 0)} ${name}`}
                        tone={cadence.counts?.[name] ? tone : 'secondary'}
                    />
                ))}
                {cadence.waiting && <WaitingPill />}
            </>
        }
        {...props}
    />
);

export default CadenceRow;
