import { ActivityRow, RecordList, Section, TabPage } from '../../components';
import { useActivities } from '../../src/api/activities';
import GreetingCard from './GreetingCard';

const renderActivity = activity => <ActivityRow activity={activity} />;

const CoachScreen = ({ navigation }) => (
    <TabPage title="Coach">
        <RecordList
            list={useActivities()}
            renderRow={renderActivity}
            header={
                <>
                    <GreetingCard />
                    <Section title="Recent activity" />
                </>
            }
            empty={{
                icon: 'pulse',
                title: 'A quiet start',
                hint: 'No activity yet – save an account in Scout.',
                action: { title: 'Open Scout', onPress: () => navigation.navigate('Scout') },
            }}
        />
    </TabPage>
);

export default CoachScreen;
