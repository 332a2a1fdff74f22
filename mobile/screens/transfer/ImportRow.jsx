import { useNavigation } from '@react-navigation/native';
import { formatCount, IMPORT_KIND_LABELS, isJobActive, joinFacts } from '@tackline/domain';
import { ListCard, Pill } from '../../components';
import { useSession } from '../../src/context/SessionContext';
import { formatMoment } from '../../src/utils/moments';
import { KIND_LOOKS, OUTCOME_LOOKS } from './looks';

const pillsOf = job => {
    if (isJobActive(job)) {
        return <Pill text="Importing" icon="sync" tone="purple" />;
    }
    if (!job.result) {
        return <Pill text="Stopped" tone="error" />;
    }
    return Object.entries(OUTCOME_LOOKS)
        .filter(([outcome]) => job.result[outcome])
        .map(([outcome, { tone }]) => (
            <Pill
                key={outcome}
                text={`${formatCount(job.result[outcome])} ${outcome}`}
                tone={tone}
            />
        ));
};

const ImportRow = ({ job }) => {
    const navigation = useNavigation();
    const { fileName, choices } = job.input;
    const when = formatMoment(job.createdAt, useSession());
    return (
        <ListCard
            title={fileName}
            subtitle={joinFacts(IMPORT_KIND_LABELS[choices.kind], when)}
            pills={pillsOf(job)}
            onPress={() => navigation.navigate('ImportResult', { id: job.id })}
            {...KIND_LOOKS[choices.kind]}
        />
    );
};

export default ImportRow;
