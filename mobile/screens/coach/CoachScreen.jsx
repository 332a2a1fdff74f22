import { StyleSheet, View } from 'react-native';
import { ScrollBody, TabPage } from '../../components';
import { useLayout } from '../../src/hooks/useLayout';
import ActivityFeed from './ActivityFeed';
import DayOverview from './DayOverview';

const TWO_COLUMNS_WIDTH = 900;

const CoachScreen = () => (
    <TabPage title="Coach">
        {useLayout().width >= TWO_COLUMNS_WIDTH ? (
            <View style={styles.columns}>
                <View style={styles.overview}>
                    <ScrollBody>
                        <DayOverview shownActions={5} />
                    </ScrollBody>
                </View>
                <View style={styles.feed}>
                    <ActivityFeed />
                </View>
            </View>
        ) : (
            <ActivityFeed above={<DayOverview shownActions={3} />} />
        )}
    </TabPage>
);

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: 1200, alignSelf: 'center' },
    overview: { flex: 3 },
    feed: { flex: 2 },
});

export default CoachScreen;
