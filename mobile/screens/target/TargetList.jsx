import { useNavigation } from '@react-navigation/native';
import { ActionButton, RecordList } from '../../components';
import { TARGET_KINDS } from './targetKinds';
import TargetRow from './TargetRow';

/** The team's ICPs, solutions or personas. */
const TargetList = ({ collection }) => {
    const navigation = useNavigation();
    const { noun, icon, tone, useRows, purpose } = TARGET_KINDS[collection];
    const list = useRows();
    const open = id => navigation.navigate('TargetForm', { collection, id });
    const add = { title: `Add ${noun}`, icon: 'add', needsConnection: true, onPress: open };

    return (
        <RecordList
            list={list}
            renderRow={record => (
                <TargetRow
                    collection={collection}
                    record={record}
                    onPress={() => open(record.id)}
                />
            )}
            header={list.rows.length ? <ActionButton look="dashed" compact {...add} /> : null}
            empty={{ icon, tone, title: `No ${noun}s yet`, hint: purpose, action: add }}
        />
    );
};

export default TargetList;
