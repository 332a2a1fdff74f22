import { StyleSheet, View } from 'react-native';
import { AppText, Page, ScrollBody } from '../../components';
import BrandMark from './BrandMark';

/** The frame of the screens that come before the tabs. */
const WelcomePage = ({ title, hint, children }) => (
    <Page>
        <ScrollBody gap={14} style={styles.column} contentContainerStyle={styles.centred}>
            <View style={styles.top}>
                <BrandMark />
                <AppText kind="title" role="heading" aria-level={1} center>
                    {title}
                </AppText>
                <AppText tone="secondary" center>
                    {hint}
                </AppText>
            </View>
            {children}
        </ScrollBody>
    </Page>
);

const styles = StyleSheet.create({
    centred: { flexGrow: 1, justifyContent: 'center' },
    column: { maxWidth: 460, padding: 24 },
    top: { alignItems: 'center', gap: 10, marginBottom: 10 },
});

export default WelcomePage;
