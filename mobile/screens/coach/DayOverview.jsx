import { StyleSheet, View } from 'react-native';
import { useCoaching } from '../../src/api/coach';
import ConfirmAddressNotice from '../auth/ConfirmAddressNotice';
import FigureTiles from './FigureTiles';
import GreetingCard from './GreetingCard';
import NextActions from './NextActions';
import QuickActions from './QuickActions';

const DayOverview = ({ shownActions }) => {
    const { waiting, actions, figures } = useCoaching();
    return (
        <>
            <View style={styles.top}>
                <GreetingCard waiting={waiting} />
                <ConfirmAddressNotice />
                <FigureTiles figures={figures} />
                <QuickActions />
            </View>
            <NextActions actions={actions} status={waiting.status} shown={shownActions} />
        </>
    );
};

const styles = StyleSheet.create({ top: { gap: 10 } });

export default DayOverview;
