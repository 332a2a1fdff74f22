import { useNavigation } from '@react-navigation/native';
import {
    dayOf,
    formatCount,
    formatNearDay,
    IMPORT_KIND_LABELS,
    isJobActive,
    joinFacts,
    timeOf,
} from '@tackline/domain';
import { ListCard, Pill } from '../../components';
import { useSession } from '../../src/context/SessionContext';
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
    const { timeZone, today } = useSession();
    const { fileName, choices } = job.input;
    const day = formatNearDay(dayOf(job.createdAt, timeZone), today);
    return (
        <ListCard
            title={fileName}
            subtitle={joinFacts(
                IMPORT_KIND_LABELS[choices.kind],
                `${day} ${timeOf(job.createdAt, timeZone)}`,
            )}
            pills={pillsOf(job)}
            onPress={() => navigation.navigate('ImportResult', { id: job.id })}
            {...KIND_LOOKS[choices.kind]}
        />
    );
};

export default ImportRow;
