import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CrashBoundary from './components/CrashBoundary';
import FeedbackHost from './components/FeedbackHost';
import AppNavigator from './navigation/AppNavigator';
import { useWaitingLink } from './navigation/useWaitingLink';
import { ServicesContext } from './src/context/ServicesContext';
import SessionProvider from './src/context/SessionProvider';
import LookProvider from './src/theme/LookProvider';

const Screens = () => {
    const link = useWaitingLink();
    return (
        <SessionProvider>
            <AppNavigator link={link} />
        </SessionProvider>
    );
};

const App = ({ services }) => (
    <ServicesContext value={services}>
        <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <LookProvider>
                    <CrashBoundary onError={services.crashes.report}>
                        <FeedbackHost>
                            <Screens />
                        </FeedbackHost>
                    </CrashBoundary>
                </LookProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    </ServicesContext>
);

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
