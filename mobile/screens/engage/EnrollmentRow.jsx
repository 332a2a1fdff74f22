import { isLiveEnrollment, joinFacts, stepDueDay } from '@tackline/domain';
import { ListCard, Pill } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { dueLookOf, OUTCOME_LOOKS, stepPlaceOf } from './mailLooks';

const PAUSED = { text: 'Paused', icon: 'pause', tone: 'warning' };

const looksOf = (enrollment, { timeZone, today }) => {
    if (!isLiveEnrollment(enrollment)) {
        return [OUTCOME_LOOKS[enrollment.ending]];
    }
    const { state, hold } = enrollment;
    return [
        { text: stepPlaceOf(enrollment), tone: 'indigo' },
        state === 'paused' ? PAUSED : dueLookOf(stepDueDay(enrollment, timeZone), today),
        hold?.cause === 'away' && hold.until > today && OUTCOME_LOOKS.away,
    ].filter(Boolean);
};

/** One person's way through a cadence. With `byCadence` it is titled by the cadence. */
const EnrollmentRow = ({ enrollment, ownerName, byCadence, onPress }) => {
    const session = useSession();
    const whose = enrollment.ownerId !== session.uid && `Enrolled by ${ownerName}`;
    return (
        <ListCard
            title={byCadence ? enrollment.cadenceName : enrollment.contactName}
            subtitle={joinFacts(!byCadence && enrollment.companyName, whose)}
            icon={byCadence ? 'layers' : undefined}
            tone="indigo"
            pills={looksOf(enrollment, session).map(look => (
                <Pill key={look.text} {...look} />
            ))}
            onPress={() => onPress(enrollment)}
        />
    );
};

export default EnrollmentRow;
