import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, readable, useStyles } from '../src/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import OfflineBanner from './OfflineBanner';

/**
 * The frame of every screen: header, offline banner, safe areas and room for the keyboard.
 * `leading` replaces the back button; `actions` are up to two `{ icon, label, onPress }`.
 */
const Page = ({ title, leading, actions = [], footer, children }) => {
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
                        <View style={styles.header}>
                            {leading === undefined ? (
                                <IconButton
                                    icon="chevron-back"
                                    label="Back"
                                    onPress={navigation.goBack}
                                />
                            ) : (
                                leading
                            )}
                            <AppText
                                kind="section"
                                role="heading"
                                aria-level={1}
                                lines={1}
                                style={[styles.title, leading === null && styles.alone]}
                            >
                                {title}
                            </AppText>
                            {actions.filter(Boolean).map(action => (
                                <IconButton key={action.label} {...action} />
                            ))}
                        </View>
                    )}
                </View>
                <OfflineBanner />
                <View style={[styles.fill, sides]}>
                    {children}
                    {footer && <View style={styles.footer}>{footer}</View>}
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
    header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
    title: { flex: 1, paddingHorizontal: 4 },
    alone: { paddingLeft: 10 },
    footer: { ...readable, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
});

export default Page;
