import { StyleSheet, View } from 'react-native';
import { ScrollBody, TabPage } from '../../components';
import { useLayout } from '../../src/hooks/useLayout';
import { spread } from '../../src/theme';
import ActivityFeed from './ActivityFeed';
import DayOverview from './DayOverview';

const CoachScreen = () => (
    <TabPage title="Coach">
        {useLayout().columns > 1 ? (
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
    columns: { ...spread, flex: 1, flexDirection: 'row' },
    overview: { flex: 5, marginRight: -8 },
    feed: { flex: 4 },
});

export default CoachScreen;
