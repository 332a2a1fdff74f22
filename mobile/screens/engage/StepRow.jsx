import { useNavigation } from '@react-navigation/native';
import { joinFacts, stepDueDay } from '@tackline/domain';
import { ListCard, Pill } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { dueLookOf, mailLookOf, stepPlaceOf } from './mailLooks';

/** An enrollment whose next step is due. */
const StepRow = ({ enrollment }) => {
    const navigation = useNavigation();
    const { timeZone, today } = useSession();
    const { problem } = enrollment;
    const look = problem ? mailLookOf(problem) : dueLookOf(stepDueDay(enrollment, timeZone), today);
    return (
        <ListCard
            title={enrollment.contactName}
            subtitle={problem?.error ?? joinFacts(enrollment.companyName, enrollment.cadenceName)}
            stripe={look.tone}
            pills={
                <>
                    <Pill {...look} />
                    <Pill text={stepPlaceOf(enrollment)} tone="indigo" />
                </>
            }
            onPress={() => navigation.navigate('Step', { id: enrollment.id })}
        />
    );
};

export default StepRow;
