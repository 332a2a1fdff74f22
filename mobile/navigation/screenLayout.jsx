import { ScreenContext } from '../src/context/ScreenContext';

export const screenLayout = ({ navigation, children }) => (
    <ScreenContext value={navigation}>{children}</ScreenContext>
);
