import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAGE_LABELS, timeOf } from '@tackline/domain';
import { useSession } from '../src/context/SessionContext';
import { formatMoment } from '../src/utils/moments';
import { RECORD_KINDS } from '../src/utils/recordKinds';
import AppText from './AppText';
import Card from './Card';
import IconTile from './IconTile';

const WON = { icon: 'trophy', tone: 'success' };
const VERB_LOOKS = {
    moved: { icon: 'arrow-forward-circle', tone: 'blue' },
    sent: { icon: 'paper-plane', tone: 'purple' },
    'got a reply to': { icon: 'arrow-undo', tone: 'success' },
    'added a note on': { icon: 'document-text', tone: 'warning' },
    'finished a step on': { icon: 'flag', tone: 'success' },
};

const lookOf = ({ verb, detail, targetType }) =>
    verb === 'moved' && detail.startsWith(`to ${STAGE_LABELS.closed_won}`)
        ? WON
        : (VERB_LOOKS[verb] ?? RECORD_KINDS[targetType] ?? { icon: 'pulse' });

/**
 * One Activity. It opens its record, unless it is `plain`, as on that record's own page. Under a
 * day's heading it shows the `timeOnly`.
 */
const ActivityRow = ({ activity, plain, timeOnly }) => {
    const navigation = useNavigation();
    const session = useSession();
    const { icon, tone } = lookOf(activity);
    const route = RECORD_KINDS[activity.targetType]?.route;
    const open = () => navigation.navigate(route, { id: activity.targetId });
    return (
        <Card style={styles.row} {...(route && !plain && { onPress: open })}>
            <IconTile icon={icon} tone={tone} size={36} round />
            <View style={styles.texts}>
                <AppText tone="secondary" lines={3}>
                    {activity.actorId === session.uid ? 'You' : activity.actorName} {activity.verb}{' '}
                    <AppText bold>{activity.targetName}</AppText>
                    {activity.detail && ` ${activity.detail}`}
                </AppText>
                {!timeOnly && (
                    <AppText kind="small" tone="muted">
                        {formatMoment(activity.createdAt, session)}
                    </AppText>
                )}
            </View>
            {timeOnly && (
                <AppText kind="small" tone="muted" maxFontSizeMultiplier={1.2}>
                    {timeOf(activity.createdAt, session.timeZone)}
                </AppText>
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
    texts: { flex: 1 },
});

export default memo(ActivityRow);
