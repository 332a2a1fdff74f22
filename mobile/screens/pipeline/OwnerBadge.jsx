import { View } from 'react-native';
import { InitialsBadge, Pill } from '../../components';
import { useRecord } from '../../src/api/live';

/** Says whose a teammate's deal is: by name, or by initials where there is no room. */
const OwnerBadge = ({ ownerId, short, style }) => {
    const name = useRecord('members', ownerId).record?.name;
    const shown = name ?? 'A teammate';
    return short ? (
        <View accessible role="img" aria-label={`Owner: ${shown}`} style={style}>
            <InitialsBadge name={name} size={26} />
        </View>
    ) : (
        <Pill icon="person-circle" tone="indigo" text={shown} />
    );
};

export default OwnerBadge;
