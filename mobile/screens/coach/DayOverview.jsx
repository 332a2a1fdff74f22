import { StyleSheet, View } from 'react-native';
import { useCoaching } from '../../src/api/coach';
import ConfirmAddressNotice from '../auth/ConfirmAddressNotice';
import FigureTiles from './FigureTiles';
import FirstSteps from './FirstSteps';
import GreetingCard from './GreetingCard';
import NextActions from './NextActions';
import QuickActions from './QuickActions';

const DayOverview = ({ shownActions }) => {
    const { waiting, actions, figures } = useCoaching();
    const idle = waiting.status === 'ready' && !actions.length && !figures?.open.length;
    return (
        <>
            <View style={styles.top}>
                <GreetingCard waiting={waiting} />
                <ConfirmAddressNotice />
                <FigureTiles figures={figures} />
                <QuickActions />
            </View>
            {idle ? (
                <FirstSteps />
            ) : (
                <NextActions actions={actions} waiting={waiting} shown={shownActions} />
            )}
        </>
    );
};

const styles = StyleSheet.create({ top: { gap: 10 } });

export default DayOverview;
