import { useNavigation } from '@react-navigation/native';
import { ActionButton, ListCard, Pill, RecordList, WaitingPill } from '../../components';
import { TARGET_KINDS } from './targetKinds';

const SHOWN_TAGS = 4;

/** The team's ICPs, solutions or personas. */
const TargetList = ({ collection }) => {
    const navigation = useNavigation();
    const { noun, icon, tone, useRows, describe, tags, warning, empty } = TARGET_KINDS[collection];
    const list = useRows();
    const open = id => navigation.navigate('TargetForm', { collection, id });
    const add = { title: `Add ${noun}`, icon: 'add', onPress: open };

    const renderRow = record => (
        <ListCard
            icon={icon}
            tone={tone}
            title={record.name ?? record.title}
            subtitle={describe(record)}
            pills={
                (warning?.(record) || record.waiting || tags(record).length > 0) && (
                    <>
                        {warning?.(record) && (
                            <Pill text={warning(record)} icon="warning" tone="warning" />
                        )}
                        {tags(record)
                            .slice(0, SHOWN_TAGS)
                            .map(tag => (
                                <Pill key={tag} text={tag} tone={tone} />
                            ))}
                        {record.waiting && <WaitingPill />}
                    </>
                )
            }
            onPress={() => open(record.id)}
        />
    );

    return (
        <RecordList
            list={list}
            renderRow={renderRow}
            header={list.rows.length ? <ActionButton look="dashed" compact {...add} /> : null}
            empty={{ icon, tone, title: `No ${noun}s yet`, hint: empty, action: add }}
        />
    );
};

export default TargetList;
