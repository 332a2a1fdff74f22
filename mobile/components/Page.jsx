import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../src/theme';
import OfflineBanner from './OfflineBanner';
import PageFooter from './PageFooter';
import PageHeader from './PageHeader';

/**
 * The frame of every screen: header, offline banner, safe areas and room for the keyboard.
 * `leading` replaces the back button; `actions` are up to two `{ icon, label, onPress }`.
 * `onBack` is for a step that goes back within its screen.
 */
const Page = ({ title, leading, actions, footer, onBack, children }) => {
    const styles = useStyles(stylesFor);
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const sides = { paddingLeft: insets.left, paddingRight: insets.right };

    return (
        <View style={[styles.page, !aboveTabs && { paddingBottom: insets.bottom }]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <View style={[title && styles.top, sides, { paddingTop: insets.top }]}>
                    {Boolean(title) && (
                        <PageHeader
                            title={title}
                            leading={leading}
                            actions={actions}
                            onBack={onBack ?? navigation.goBack}
                        />
                    )}
                </View>
                <OfflineBanner />
                <View style={[styles.fill, sides]}>
                    {children}
                    <PageFooter>{footer}</PageFooter>
                </View>
            </KeyboardAvoidingView>
        </View>
    );
};

const stylesFor = palette => ({
    page: { flex: 1, backgroundColor: palette.page },
    fill: { flex: 1 },
    top: {
        backgroundColor: palette.card,
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderColor: palette.border,
    },
});

export default Page;
