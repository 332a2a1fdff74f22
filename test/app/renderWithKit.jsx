import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import FeedbackHost from '../../mobile/components/FeedbackHost';
import { ServicesContext } from '../../mobile/src/context/ServicesContext';
import LookProvider from '../../mobile/src/theme/LookProvider';
import { createFakeConnectivity, createFakeStorage } from '../fakes/device';

const PHONE_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

/** Renders an element under the theme, toasts and fake services. Gives those services. */
export const renderWithKit = async (element, handedIn) => {
    const services = {
        storage: createFakeStorage(),
        connectivity: createFakeConnectivity(),
        crashes: { report: jest.fn() },
        ...handedIn,
    };
    render(
        <ServicesContext value={services}>
            <SafeAreaProvider initialMetrics={PHONE_METRICS}>
                <LookProvider>
                    <FeedbackHost>{element}</FeedbackHost>
                </LookProvider>
            </SafeAreaProvider>
        </ServicesContext>,
    );
    await act(async () => {});
    return services;
};
