import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, AppText, Row } from '../../components';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useTask } from '../../src/hooks/useTask';
import { TOUCH_SIZE } from '../../src/theme';

const WAIT_MS = 30_000;

/** Sends another code, at most every 30 s. It goes by the clock, as people leave to read the mail. */
const ResendButton = ({ justSent, onResend }) => {
    const { notify } = useFeedback();
    const [now, setNow] = useState(Date.now);
    const [readyAt, setReadyAt] = useState(justSent ? now + WAIT_MS : 0);
    const seconds = Math.ceil((readyAt - now) / 1000);
    const waiting = seconds > 0;

    const [resend, sending] = useTask(async () => {
        await onResend();
        const sentAt = Date.now();
        setNow(sentAt);
        setReadyAt(sentAt + WAIT_MS);
        notify('A new code is on its way.');
    });

    useEffect(() => {
        const timer = waiting ? setInterval(() => setNow(Date.now()), 1000) : undefined;
        return () => clearInterval(timer);
    }, [waiting]);

    return waiting ? (
        <Row style={styles.countdown}>
            <AppText tone="muted" center grow>
                You can ask for a new code in {seconds} s
            </AppText>
        </Row>
    ) : (
        <ActionButton
            look="quiet"
            compact
            title="Send a new code"
            busy={sending}
            onPress={resend}
        />
    );
};

const styles = StyleSheet.create({ countdown: { minHeight: TOUCH_SIZE } });

export default ResendButton;
