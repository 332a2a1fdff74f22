import { useState } from 'react';
import { View } from 'react-native';
import { countOf, joinFacts } from '@tackline/domain';
import { useSyncTrouble } from '../src/api/syncState';
import { useSession } from '../src/context/SessionContext';
import { useOnline } from '../src/hooks/useOnline';
import { tint, TOUCH_SIZE, useStyles } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import SyncSheet from './SyncSheet';
import Tappable from './Tappable';

const Banner = ({ detail, onPress }) => {
    const styles = useStyles(stylesFor);
    const online = useOnline();
    const Body = detail ? Tappable : View;
    return online && !detail ? null : (
        <View role="status" aria-live="polite">
            <Body style={styles.banner} {...(detail && { onPress })}>
                <Glyph name={online ? 'cloud-upload' : 'cloud-offline'} size={18} tone="warning" />
                {!online && (
                    <AppText kind="small" tone="text" bold>
                        Offline
                    </AppText>
                )}
                {Boolean(detail) && (
                    <>
                        <AppText kind="small" style={styles.detail}>
                            {detail}
                        </AppText>
                        <Glyph name="chevron-forward" size={14} />
                    </>
                )}
            </Body>
        </View>
    );
};

const BannerWithQueue = () => {
    const { heldUp, notSaved } = useSyncTrouble();
    const [open, setOpen] = useState(false);
    const detail = joinFacts(
        heldUp && `${countOf(heldUp, 'change')} waiting`,
        notSaved && `${countOf(notSaved, 'change')} not saved`,
    );
    return (
        <>
            <Banner detail={detail} onPress={() => setOpen(true)} />
            {open && <SyncSheet onClose={() => setOpen(false)} />}
        </>
    );
};

/** Says that the phone is offline, and leads to the writes that are waiting or were not saved. */
const OfflineBanner = () => (useSession().phase === 'ready' ? <BannerWithQueue /> : <Banner />);

const stylesFor = palette => ({
    banner: {
        minHeight: TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 12,
        backgroundColor: tint(palette.warning),
    },
    detail: { flexShrink: 1 },
});

export default OfflineBanner;
