import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../src/context/SessionContext';
import { TOUCH_SIZE } from '../src/theme';
import Glyph from './Glyph';
import InitialsBadge from './InitialsBadge';
import OptionsSheet from './OptionsSheet';
import Page from './Page';
import Tappable from './Tappable';

const MENU = [
    {
        label: 'Target',
        icon: 'locate',
        tone: 'purple',
        hint: 'ICPs, solutions, personas and named accounts',
    },
    {
        label: 'Studio',
        icon: 'color-wand',
        tone: 'warning',
        hint: 'Your documents, and content made from them',
    },
    {
        label: 'Import and export',
        route: 'Transfer',
        icon: 'swap-vertical',
        tone: 'success',
        hint: 'Move in from another CRM, or take your data out',
    },
    { label: 'Settings', icon: 'settings', hint: 'Profile, team, mailbox and theme' },
];

/** A tab's page, with the menu on the left. `action` is the tab's own header button. */
const TabPage = ({ action, children, ...page }) => {
    const navigation = useNavigation();
    const { user } = useSession();
    const [menuOpen, setMenuOpen] = useState(false);

    return (
        <Page
            leading={
                <Tappable onPress={() => setMenuOpen(true)}>
                    <View role="img" aria-label="Menu" style={styles.menu}>
                        <Glyph name="menu" size={24} tone="text" />
                        <InitialsBadge name={user.name} size={30} />
                    </View>
                </Tappable>
            }
            actions={[
                action,
                { icon: 'search', label: 'Search', onPress: () => navigation.navigate('Search') },
            ]}
            {...page}
        >
            {children}
            {menuOpen && (
                <OptionsSheet
                    title={user.name}
                    options={MENU.map(item => ({
                        ...item,
                        onPress: () => navigation.navigate(item.route ?? item.label),
                    }))}
                    onClose={() => setMenuOpen(false)}
                />
            )}
        </Page>
    );
};

const styles = StyleSheet.create({
    menu: {
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 8,
    },
});

export default TabPage;
