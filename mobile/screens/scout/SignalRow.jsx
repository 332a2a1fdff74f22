import { useNavigation } from '@react-navigation/native';
import { joinFacts, SIGNAL_KIND_LABELS } from '@tackline/domain';
import { ListCard } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { formatDayOf } from '../../src/utils/moments';
import { SIGNAL_LOOKS } from '../../src/utils/recordKinds';

const SignalRow = ({ signal }) => {
    const navigation = useNavigation();
    const day = formatDayOf(signal.publishedAt, useSession());
    return (
        <ListCard
            {...SIGNAL_LOOKS[signal.kind]}
            title={signal.title}
            subtitle={joinFacts(SIGNAL_KIND_LABELS[signal.kind], day)}
            onPress={() => navigation.navigate('Signal', { id: signal.id })}
        />
    );
};

export default SignalRow;
