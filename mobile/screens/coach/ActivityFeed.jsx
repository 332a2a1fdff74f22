import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityRow, AppText, RecordList, Section } from '../../components';
import { useActivities } from '../../src/api/activities';
import { useSession } from '../../src/context/SessionContext';
import { dayHeading } from '../../src/utils/moments';

const renderRow = ({ activity, heading }) => (
    <>
        {heading && (
            <AppText kind="label" style={styles.day}>
                {heading}
            </AppText>
        )}
        <ActivityRow activity={activity} timeOnly />
    </>
);

/** The team's last Activities by day, under whatever scrolls `above` them. */
const ActivityFeed = ({ above }) => {
    const navigation = useNavigation();
    const session = useSession();
    const list = useActivities();
    const rows = useMemo(
        () =>
            list.rows.map((activity, index, all) => ({
                id: activity.id,
                activity,
                heading: dayHeading(activity, all[index - 1], session),
            })),
        [list.rows, session],
    );
    return (
        <RecordList
            list={{ ...list, rows }}
            renderRow={renderRow}
            header={
                <View style={styles.header}>
                    {above}
                    <Section title="Recent activity" />
                </View>
            }
            empty={{
                icon: 'pulse',
                title: 'A quiet start',
                hint: 'No activity yet – save an account in Scout.',
                action: { title: 'Open Scout', onPress: () => navigation.navigate('Scout') },
            }}
        />
    );
};

const styles = StyleSheet.create({
    header: { gap: 20, paddingTop: 6 },
    day: { paddingTop: 2, paddingBottom: 8 },
});

export default ActivityFeed;
