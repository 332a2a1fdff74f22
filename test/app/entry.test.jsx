import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import './nativeModules';

jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

test('mobile/index.js registers the app, which starts on the sign-in screen', async () => {
    jest.useFakeTimers();
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../mobile/index');
    const [name, provide] = register.mock.calls.find(([key]) => key !== 'LogBox');
    const Root = provide();
    render(<Root />);

    expect(name).toBe('Tackline');
    expect(
        await screen.findByText('Sign in to Tackline', {}, { timeout: 60_000 }),
    ).toBeOnTheScreen();
});
