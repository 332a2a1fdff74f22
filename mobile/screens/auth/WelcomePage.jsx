import { StyleSheet, View } from 'react-native';
import { AppText, IconButton, Page, ScrollBody } from '../../components';
import { useLayout } from '../../src/hooks/useLayout';
import BrandMark from './BrandMark';
import PitchPanel from './PitchPanel';

// A phone on its side is wide enough for the panel, but not high enough.
const PANEL_FROM_HEIGHT = 600;

/** The frame of the screens that come before the tabs. */
const WelcomePage = ({ title, hint, onBack, children }) => {
    const { columns, height } = useLayout();
    return (
        <Page>
            <View style={styles.halves}>
                {columns > 1 && height >= PANEL_FROM_HEIGHT && <PitchPanel />}
                <View style={styles.form}>
                    <ScrollBody
                        gap={14}
                        style={styles.column}
                        contentContainerStyle={styles.centred}
                        hero={
                            onBack && (
                                <View style={styles.back}>
                                    <IconButton icon="chevron-back" label="Back" onPress={onBack} />
                                </View>
                            )
                        }
                    >
                        <View style={styles.top}>
                            <View style={styles.mark}>
                                <BrandMark />
                            </View>
                            <AppText kind="title" role="heading" aria-level={1} center>
                                {title}
                            </AppText>
                            <AppText tone="secondary" center>
                                {hint}
                            </AppText>
                        </View>
                        {children}
                    </ScrollBody>
                </View>
            </View>
        </Page>
    );
};

const styles = StyleSheet.create({
    halves: { flex: 1, flexDirection: 'row' },
    form: { flex: 1 },
    back: { position: 'absolute', top: 6, left: 6, zIndex: 1 },
    centred: { flexGrow: 1, justifyContent: 'center' },
    column: { maxWidth: 460, padding: 24 },
    top: { gap: 10, marginBottom: 10 },
    mark: { alignSelf: 'center' },
});

export default WelcomePage;
