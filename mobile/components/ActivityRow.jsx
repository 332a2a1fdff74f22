import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf, formatNearDay, timeOf } from '@tackline/domain';
import { useSession } from '../src/context/SessionContext';
import { RECORD_KINDS } from '../src/utils/recordKinds';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

/**
 * One Activity. It opens its record, unless it is `plain`, as on that record's own page. Under a
 * day's heading it shows the `timeOnly`.
 */
const ActivityRow = ({ activity, plain, timeOnly }) => {
    const navigation = useNavigation();
    const { uid, timeZone, today } = useSession();
    const { icon = 'pulse', tone, route } = RECORD_KINDS[activity.targetType] ?? {};
    const open = () => navigation.navigate(route, { id: activity.targetId });
    return (
        <Card style={styles.row} {...(route && !plain && { onPress: open })}>
            <IconTile icon={icon} tone={tone} size={36} />
            <View style={styles.texts}>
                <AppText lines={3}>
                    {activity.actorId === uid ? 'You' : activity.actorName} {activity.verb}{' '}
                    <AppText bold>{activity.targetName}</AppText>
                    {activity.detail && ` ${activity.detail}`}
                </AppText>
                <AppText kind="small" tone="muted">
                    {!timeOnly && `${formatNearDay(dayOf(activity.createdAt, timeZone), today)}, `}
                    {timeOf(activity.createdAt, timeZone)}
                </AppText>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
    texts: { flex: 1 },
});

export default memo(ActivityRow);
