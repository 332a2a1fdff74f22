import { useNavigation } from '@react-navigation/native';
import { dayOf, formatNearDay, joinFacts, SIGNAL_KIND_LABELS } from '@tackline/domain';
import { ListCard } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { SIGNAL_LOOKS } from '../../src/utils/recordKinds';

const SignalRow = ({ signal }) => {
    const navigation = useNavigation();
    const { timeZone, today } = useSession();
    return (
        <ListCard
            {...SIGNAL_LOOKS[signal.kind]}
            title={signal.title}
            subtitle={joinFacts(
                SIGNAL_KIND_LABELS[signal.kind],
                formatNearDay(dayOf(signal.publishedAt, timeZone), today),
            )}
            onPress={() => navigation.navigate('Signal', { id: signal.id })}
        />
    );
};

export default SignalRow;
